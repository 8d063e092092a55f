import { expect, test } from 'vitest';
import { World } from '@/demo/model/world';
import { forAnyDashboard } from '../test-home';

const render = (template, options) =>
  forAnyDashboard(options).renderTemplate(new World({ specs: [], now: () => 0 }), template).result;

test.each([
  "{% from 'words.jinja' import spell %}{{ spell('a', 2) }}!",
  '{%- from "words.jinja" import other, spell as say with context -%} {{ say("a") }}{{ other() }}!',
  "{% import 'words.jinja' as words %}{{ words.spell('a', short=true) }}!",
])('a home furnished for a config stands in for its macros: %s', (template) => {
  expect(render(template, { dashboard: {} })).toBe('a!');
  expect(() => render(template, {})).toThrow();
});
