import { expect, test } from 'vitest';
import { translatorFor } from '@/i18n/translator';
import * as v from '@/libraries/valibot';
import { accountSchema, headersText } from './account-form';

const t = translatorFor('en');
const saved = { baseUrl: 'https://home.example', token: 'old' };
const fields = { name: 'Home', address: 'home.example', token: '', headers: '' };
const parse = (change, options = { saved }) =>
  v.safeParse(accountSchema(t, options), { ...fields, ...change });
const faultsOf = (result) => result.issues?.map(v.getDotPath);

test('an empty form names every field, save the token of one who signs in', () => {
  const empty = { name: ' ', address: '', token: '\n' };
  expect(faultsOf(parse(empty, {}))).toEqual(['name', 'address', 'token']);
  expect(faultsOf(parse(empty, { signsIn: true }))).toEqual(['name', 'address']);
});

test('a name has at most 40 characters', () => {
  expect(parse({ name: '🏠'.repeat(40) }).success).toBe(true);
  expect(faultsOf(parse({ name: 'x'.repeat(41) }))).toEqual(['name']);
});

test('a pasted token loses its line breaks and its "Bearer"', () => {
  expect(parse({ token: ' Bearer ab.\ncd\n' }).output.token).toBe('ab.cd');
});

test('an empty token keeps the saved one, and the server is not looked for elsewhere', () => {
  expect(parse({}).output).toMatchObject({ origins: [saved.baseUrl], token: 'old' });
});

test.each(['other.example', 'http://home.example', 'home.example:8123'])(
  'the saved token never follows the account to %s',
  (address) => {
    expect(faultsOf(parse({ address }))).toEqual(['token']);
    expect(parse({ address }, { saved, signsIn: true }).output.token).toBe('');
  },
);

test('headers are read a line each, and written back alike', () => {
  const { headers } = parse({ headers: ' X-Id : a:b \r\n\nX-Secret:c d' }).output;
  expect(headers).toEqual({ 'X-Id': 'a:b', 'X-Secret': 'c d' });
  expect(parse({ headers: headersText(headers) }).output.headers).toEqual(headers);
});

test.each(['secret', 'X-Id:', 'X Id: a', 'X-Id: grün', 'Host: other.example', 'Sec-WebSocket-Key: a'])(
  '"%s" is no header to send',
  (headers) => expect(faultsOf(parse({ headers }))).toEqual(['headers']),
);
