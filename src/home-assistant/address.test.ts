import fc from 'fast-check';
import { expect, test } from 'vitest';
import { originsOf, travelsInClear } from './address';

test.each([
  [' HTTP://Home.Example:8123/ ', ['http://home.example:8123']],
  ['home.example:8123', ['https://home.example:8123', 'http://home.example:8123']],
  ['192. 0.2.4 : 8123', ['https://192.0.2.4:8123', 'http://192.0.2.4:8123']],
  ['192.0.2.4', ['https://192.0.2.4', 'https://192.0.2.4:8123', 'http://192.0.2.4', 'http://192.0.2.4:8123']],
  ['http://[2001:DB8::4]:8123', ['http://[2001:db8::4]:8123']],
  ['http://2001:db8::4', ['http://[2001:db8::4]', 'http://[2001:db8::4]:8123']],
  ['https://home.example:443/lovelace/kitchen?edit=1', ['https://home.example']],
  ['https://home.example/a?next=http://b.example', ['https://home.example', 'https://home.example:8123']],
  ['home.example:1?next=http://b.example', ['https://home.example:1', 'http://home.example:1']],
])('%s may mean %j', (typed, origins) => {
  expect(originsOf(typed)).toEqual(origins);
});

test.each([
  '',
  'my home',
  'http://',
  'ftp://home.example',
  'http://192.168..132:8123',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.010',
  '8123',
  'home.example:99999',
  'a..b',
  'https://a.example@b.example',
  'https://a.example\\@b.example',
])('"%s" is no address', (typed) => {
  expect(originsOf(typed)).toEqual([]);
});

test('whatever is typed yields only origins, and each of them means itself first', () => {
  const piece = fc.constantFrom(
    'http://',
    'HTTPS://',
    'a',
    'Home',
    '.',
    ':',
    '::',
    '/',
    '1',
    '8123',
    '@',
    ' ',
    '[',
    ']',
  );
  const property = fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
    for (const origin of originsOf(pieces.join(''))) {
      expect(new URL(origin).origin).toBe(origin);
      expect(originsOf(origin)[0]).toBe(origin);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
});

test.each([
  ['http://192.0.2.4:8123', true],
  ['http://127.0.0.1.example.org', true],
  ['http://localhost.example.org', true],
  ['http://localhost:8123@example.org', true],
  ['http://127.0.0.1:8123', false],
  ['http://localhost:8123', false],
  ['http://[::1]:8123', false],
  ['https://192.0.2.4', false],
])('a token for %s travels in the clear: %s', (origin, clear) => {
  expect(travelsInClear(origin)).toBe(clear);
});
