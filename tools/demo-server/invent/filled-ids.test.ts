import { expect, it } from 'vitest';
import { filledIds } from './filled-ids';

it('fills gaps with the values of keys of their name', () => {
  const shelf = ['sensor.[[room]]_humidity', '[[base]]_lamp', '[[room]]', 'light.[[unset]]'];
  const uses = [{ room: 'attic' }, { room: 'cellar', base: 'light.porch' }];
  expect(filledIds({ shelf, uses })).toEqual([
    'sensor.attic_humidity',
    'sensor.cellar_humidity',
    'light.porch_lamp',
  ]);
});
