import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { motorCommands } from './cover';

test.each([
  ['awning', 'arrow-down', 'arrow-up'],
  ['curtain', 'arrow-expand-horizontal', 'arrow-collapse-horizontal'],
  ['door', 'door-open', 'door-closed'],
  ['gate', 'gate-open', 'gate'],
  ['shutter', 'arrow-up', 'arrow-down'],
])('the class %s opens by %s and closes by %s', (device_class, open, close) => {
  expect(motorCommands(testEntity('cover.it', 'open', { device_class }))).toMatchObject({
    open: { icon: open, service: 'open_cover' },
    close: { icon: close, service: 'close_cover' },
  });
});
