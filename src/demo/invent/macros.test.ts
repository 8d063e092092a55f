import { expect, test } from 'vitest';
import { World } from '../model/world';
import { renderTemplate } from '../templates/render';
import { furnishFor } from './furnish';

const render = (template, options) =>
  renderTemplate(new World({ ...options, now: () => 0 }), template).result;

test.each([
  "{% from 'words.jinja' import spell %}{{ spell('a', 2) }}!",
  '{%- from "words.jinja" import other, spell as say with context -%} {{ say("a") }}{{ other() }}!',
  "{% import 'words.jinja' as words %}{{ words.spell('a', short=true) }}!",
])('a home furnished for a config stands in for its macros: %s', (template) => {
  expect(render(template, furnishFor({}, []))).toBe('a!');
  expect(() => render(template, { specs: [] })).toThrow();
});
