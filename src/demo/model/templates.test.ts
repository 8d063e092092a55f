import { expect, test } from 'vitest';
import { renderTemplate } from '../../../tools/demo-server/jinja/render';
import { DEMO_DASHBOARD } from '../dashboard';
import { houseEntities } from '../house';
import { renderDemoTemplate } from './templates';
import { World } from './world';

const templates = [];
JSON.stringify(DEMO_DASHBOARD, (_, value) => {
  if (typeof value === 'string' && /\{[{%]/.test(value)) templates.push(value);
  return value;
});

test.each(['on', 'off'])(
  "the demo's templates read as with the whole of Jinja while a window is %s",
  (state) => {
    const world = new World({ specs: houseEntities(), now: () => 0 });
    world.change(world.find('binary_sensor.kitchen_window'), [{ state }]);
    // The library drops the line break after a tag.
    const lines = (render) =>
      templates.map((each) => render(world, each, { user: 'Demo' }).result.split(/\n+/));
    expect(lines(renderDemoTemplate)).toEqual(lines(renderTemplate));
    expect(String(lines(renderDemoTemplate)).includes('window is open')).toBe(state === 'on');
  },
);
