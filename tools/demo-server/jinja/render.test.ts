import { expect, it } from 'vitest';
import { describeEntity } from '@/demo/devices/describe';
import { World } from '@/demo/model/world';
import { renderTemplate } from './render';

const world = new World({ specs: [describeEntity('light.desk', { device: 'Desk lamp' })], now: () => 0 });

it.each([
  ["{{ '0930' < '1000' }}", true],
  ['{{ (2, 10) >= (2, 9) }}', true],
  ["{{ none not in [none, 'unknown'] }}", false],
  ["{{ 7 in {7: 'blocked'} }}", true],
  ["{{ {7: 'blocked'}.get(7) }} {{ {}.get(7, 'fine') }}", 'blocked fine'],
  ["{% for name, count in [('a', 1), ('b', 2)] %}{{ name * count }}{% endfor %}", 'abb'],
  ["{{ device_attr(device_id('light.desk'), 'name') }}", 'Desk lamp'],
  ["{{ [1.5, none, 'a', 2] | select('number') | sum }}", 3.5],
])('%s gives %j', (template, result) => {
  expect(renderTemplate(world, template).result).toBe(result);
});
