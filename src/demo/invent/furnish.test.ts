import { expect, it } from 'vitest';
import { furnishFor } from './furnish';

const invented = (card) => furnishFor({ cards: [card] }, []).specs[0].attributes;

it('gives a sensor the kind of statistics that a config asks of it', () => {
  expect(invented({ entity: 'sensor.bike_distance', stat_type: 'change' })).toMatchObject({
    state_class: 'total_increasing',
    unit_of_measurement: 'km',
  });
  expect(invented({ entities: ['sensor.oven_energy'], stat_types: ['max'] }).state_class).toBe('measurement');
});

it.each([
  ['sensor.roof_wind_chill', 'temperature'],
  ['sensor.oven_started_at', 'timestamp'],
])('takes %s for a %s', (entity, deviceClass) => {
  expect(invented({ entity }).device_class).toBe(deviceClass);
});
