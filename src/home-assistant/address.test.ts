import { expect, test } from 'vitest';
import { parseAddress, travelsInClear } from './address';

test.each([
  [' HTTP://HomeAssistant.local:8123/ ', 'http://homeassistant.local:8123'],
  ['home.example.org', 'https://home.example.org'],
  ['192.168.1.4:8123', 'https://192.168.1.4:8123'],
  ['http://[fd00::4]:8123', 'http://[fd00::4]:8123'],
  ['https://home.example.org:443/lovelace/kitchen?edit=1', 'https://home.example.org'],
])('%s is the origin %s', (typed, origin) => {
  expect(parseAddress(typed)).toBe(origin);
});

test.each([
  '',
  'my home',
  'ftp://home.example',
  'http://192.168..132:8123',
  'a..b',
  'https://a.example@b.example',
])('"%s" is no address', (typed) => {
  expect(parseAddress(typed)).toBeUndefined();
});

test.each([
  ['http://192.168.1.4:8123', true],
  ['http://127.0.0.1.example.org', true],
  ['http://localhost.example.org', true],
  ['http://127.0.0.1:8123', false],
  ['http://localhost:8123', false],
  ['http://[::1]:8123', false],
  ['https://192.168.1.4', false],
])('a token for %s travels in the clear: %s', (origin, clear) => {
  expect(travelsInClear(origin)).toBe(clear);
});
