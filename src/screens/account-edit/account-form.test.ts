import { expect, test } from 'vitest';
import { translatorFor } from '@/i18n/translator';
import { accountSchema } from './account-form';

const t = translatorFor('en');
const saved = { baseUrl: 'https://home.example', token: 'old', headers: { 'X-Proxy': 'secret' } };
const fields = { name: 'Home', address: 'home.example', token: '' };
const faultsOf = (result) => result.error?.issues.map((issue) => issue.path[0]);

test('an empty form names every field', () => {
  const result = accountSchema(t).safeParse({ name: ' ', address: '', token: '\n' });
  expect(faultsOf(result)).toEqual(['name', 'address', 'token']);
});

test('a name has at most 40 characters', () => {
  expect(accountSchema(t, saved).safeParse({ ...fields, name: 'x'.repeat(40) }).success).toBe(true);
  expect(faultsOf(accountSchema(t, saved).safeParse({ ...fields, name: 'x'.repeat(41) }))).toEqual(['name']);
});

test('a pasted token loses its line breaks and its "Bearer"', () => {
  expect(accountSchema(t).parse({ ...fields, token: ' Bearer ab.\ncd\n' }).access.token).toBe('ab.cd');
});

test('an empty token keeps the saved one for the same address', () => {
  expect(accountSchema(t, saved).parse(fields).access).toEqual(saved);
});

test.each(['other.example', 'http://home.example', 'home.example:8123'])(
  'saved credentials never follow the account to %s',
  (address) => {
    expect(faultsOf(accountSchema(t, saved).safeParse({ ...fields, address }))).toEqual(['token']);
    const { access } = accountSchema(t, saved).parse({ ...fields, address, token: 'new' });
    expect(access).toEqual({ baseUrl: expect.any(String), token: 'new' });
  },
);
