import fc from 'fast-check';
import { expect, test } from 'vitest';
import { picturePath } from './picture-path';

const OWN = 'https://home.example:8123';

test.each([
  ['/local/a.png?v=2#top', '/local/a.png?v=2'],
  ['local/a.png', '/local/a.png'],
  [
    '/api/media_player_proxy/media_player.tv?token=abc&cache=1f',
    '/api/media_player_proxy/media_player.tv?cache=1f',
  ],
  ['/media/local/a.png?authSig=abc', '/media/local/a.png'],
  ['HTTPS://Home.example:8123/local/a.png', '/local/a.png'],
  ['media-source://image_upload/1f', 'media-source://image_upload/1f'],
])('%s is %s', (address, path) => expect(picturePath(address, OWN)).toBe(path));

test.each([
  '',
  'https://home.example/a.png',
  'http://home.example:8123/a.png',
  'https://home.example:8123@other.example/a.png',
  '//other.example/a.png',
  '/\\other.example/a.png',
  'file:///a.png',
  'data:image/png;base64,AAAA',
  '{{ picture }}',
])('%s is not on the server', (address) => expect(picturePath(address, OWN)).toBeUndefined());

test('whatever is accepted stays on the server, without a token', () => {
  const pieces = fc.constantFrom(
    OWN,
    'http:',
    '/',
    '\\',
    '@',
    '.',
    '?',
    '&',
    '#',
    '\t',
    'token=1',
    'other.example',
  );
  const property = fc.property(fc.array(pieces, { maxLength: 7 }), (parts) => {
    const url = new URL(OWN + (picturePath(parts.join(''), OWN) ?? '/'));
    return url.origin === OWN && !url.searchParams.has('token');
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
