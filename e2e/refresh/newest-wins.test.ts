import { expect, test } from 'vitest';
import { textsOfTree } from '../../tools/phone/read-tree';
import { dashboardOf, tile } from '../taps/bench';
import { household } from './household';

const LAMP = 'light.kitchen';
const lamp = tile(LAMP, { name: 'Lamp' });
const sentence = { type: 'markdown', content: `It is {{ states('${LAMP}') }}` };
const graph = { type: 'history-graph', entities: ['sensor.living_room_co2'] };
const list = { type: 'todo-list', entity: 'todo.shopping_list' };
const HISTORY = 'history/history_during_period';

/** A widget that has seen both its tabs, and is back on the first. */
async function twoTabs(cards) {
  const house = await household(dashboardOf([tile('switch.pump')], cards));
  house.home.setState(LAMP, 'off');
  const widget = await house.add({ height: 900 });
  for (const tab of ['Show View 1', 'Show View 0']) await house.run(house.phone.tap(widget, tab));
  return { ...house, widget };
}

test.each([
  [HISTORY, 1500],
  [HISTORY, 6000],
  ['render_template', 1500],
  ['render_template', 4000],
  ['lovelace/config', 3000],
  ['subscribe_entities', 3000],
])('a tap after a change of tab outlasts an answer to %s that takes %d ms', async (type, ms) => {
  const { phone, server, widget, run, wait, shown } = await twoTabs([lamp, sentence, graph]);
  server.setFaults({ slow: { [type]: ms } });
  const turn = phone.tap(widget, 'Show View 1');
  await wait(100);
  server.setFaults({});
  await run(turn, phone.tap(widget, /^Turn on Lamp/));
  expect(shown(widget)).toMatch(/Lamp (On|\d+%) It is on .*updated just now/);
  const pictures = phone.pictures(widget).map((tree) => textsOfTree(tree).join(' '));
  const since = pictures.slice(pictures.findIndex((texts) => texts.includes('It is on')));
  expect(since.filter((texts) => !/Lamp (On|\d+%) It is on/.test(texts))).toEqual([]);
});

test.each([HISTORY, 'todo/item/list'])(
  'a ticked item stays ticked when %s is answered late',
  async (type) => {
    const { phone, server, widget, run, wait } = await twoTabs([list, graph]);
    const labels = () => phone.tapAreas(widget).map(({ label }) => label);
    server.setFaults({ slow: { [type]: 4000 } });
    const turn = phone.tap(widget, 'Show View 1');
    await wait(100);
    server.setFaults({});
    const before = labels();
    const item = before.find((label) => /^(Complete|Mark|Tick|Check)/.test(label));
    await run(turn, phone.tap(widget, item));
    const after = labels();
    expect(after).not.toContain(item);
    await run(phone.refresh(widget));
    expect(labels()).toEqual(after);
  },
);

test.each([false, true])('what one widget learns, the other shows (new process: %s)', async (isNew) => {
  const { phone, home, add, run, shown } = await household(dashboardOf([lamp, sentence], [sentence, lamp]));
  home.setState(LAMP, 'off');
  const [one, other] = [await add(), await add({ viewPath: 'v1', refreshMinutes: null })];
  if (isNew) phone.kill();
  home.setState(LAMP, 'on');
  phone.connections.length = 0;
  await run(phone.refresh(one));
  expect(shown(other)).toMatch(/It is on Lamp (On|\d+%)/);
  expect(phone.connections).toHaveLength(1);
});

test.each([0, 4000])(
  'the other widget’s template, which takes %d ms, never contradicts such a state',
  async (ms) => {
    const { phone, home, server, add, run, shown } = await household(dashboardOf([lamp], [sentence, lamp]));
    home.setState(LAMP, 'off');
    const [one, other] = [await add(), await add({ viewPath: 'v1' })];
    home.setState(LAMP, 'on');
    server.setFaults({ slow: { render_template: ms } });
    await run(phone.refresh(one));
    expect(shown(other)).toMatch(/It is on Lamp (On|\d+%)/);
    const pictures = phone.pictures(other).map((tree) => textsOfTree(tree).join(' '));
    expect(pictures.filter((texts) => /It is off Lamp (On|\d+%)/.test(texts))).toEqual([]);
  },
);

const garage = (more) =>
  tile('switch.garage_opener', {
    name: 'Garage',
    tap_action: { action: 'toggle', ...more },
    icon_tap_action: { action: 'none' },
  });

test.each(['v0', 'v1'])(
  'a new confirmation holds on a widget of view %s that did not fetch it',
  async (viewPath) => {
    const dashboard = (more) => dashboardOf([garage(more)], [lamp, garage(more)]);
    const { phone, home, add, run, shown } = await household(dashboard({}));
    home.setState('switch.garage_opener', 'off');
    const [one, other] = [await add(), await add({ viewPath, refreshMinutes: null })];
    home.setDashboard(dashboard({ confirmation: { text: 'Really?' } }));
    phone.kill();
    await run(phone.refresh(one));
    const tap = phone.tap(other, /^Turn on Garage/);
    expect(shown(other)).toContain('Really?');
    await run(tap);
    expect(home.log.calls).toEqual([]);
  },
);

test('an edit that one widget fetches brings the other its new cards, with their states', async () => {
  const { phone, home, add, run, shown } = await household(dashboardOf([lamp], [tile('switch.pump')]));
  home.setState(LAMP, 'off');
  const [one, other] = [await add(), await add({ viewPath: 'v1', refreshMinutes: null })];
  home.setDashboard(dashboardOf([lamp], [tile('lock.front_door', { name: 'Door' }), sentence]));
  await run(phone.refresh(one));
  expect(shown(other)).toMatch(/Door Locked It is off/);
});

test('a view that one widget finds deleted, and then back, is so for the other', async () => {
  const both = dashboardOf([lamp], [tile('switch.pump', { name: 'Pump' })]);
  const { phone, home, add, run, shown } = await household(both);
  const [one, other] = [await add(), await add({ viewPath: 'v1', refreshMinutes: null })];
  home.setDashboard(dashboardOf([lamp]));
  await run(phone.refresh(one));
  expect(shown(other)).not.toContain('Pump');
  home.setDashboard(both);
  await run(phone.refresh(one));
  expect(shown(other)).toContain('Pump');
});
