import { expect, test } from 'vitest';
import * as v from '@/libraries/valibot';
import { listField, numberField, optional, recordField } from './fields';

test('a list does not pass for a mapping', () => {
  const mappings = [recordField, optional(v.object({})), optional(v.looseObject({}))];
  expect(mappings.map((field) => v.parse(field, ['a']))).toEqual([undefined, undefined, undefined]);
  expect(mappings.map((field) => v.parse(field, { a: 1 }))).toEqual([{ a: 1 }, {}, { a: 1 }]);
});

test.each([Infinity, -Infinity, NaN, 'Infinity', ' '])('%s is no number', (value) => {
  expect(v.parse(numberField, value)).toBeUndefined();
});

test('an option that is left out is still changed, or refused', () => {
  const hours = v.mapped(numberField, (given) => given ?? 24);
  const show = v.preprocess((given) => given ?? {}, v.object({ lines: listField(v.string()) }));
  expect(v.parse(v.object({ hours, show }), {})).toEqual({ hours: 24, show: {} });
  expect(v.parsed(v.object({ name: v.mapped(v.string(), (name) => name.length) }), {})).toBeUndefined();
});

test('a mapping keeps every key but the one that would replace its prototype', () => {
  const given = JSON.parse('{"prototype": 1, "constructor": 2, "__proto__": {"polluted": 3}}');
  expect(JSON.stringify(v.parse(recordField, given))).toBe('{"prototype":1,"constructor":2}');
});
