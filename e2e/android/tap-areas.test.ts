import { expect, test } from 'vitest';
import { throughBundle } from '../../tools/phone/click-data';
import { benchWith, tile } from '../taps/bench';

const HALL = 'light.hall';
const data = { message: 'Home', target: [-1001234567890], data: { second: 2, first: [2 ** 40, 1.5] } };
const message = tile(HALL, { tap_action: { action: 'perform-action', perform_action: 'notify.chat', data } });

test('a call reaches the server with its large numbers and the order of its keys, which a Bundle loses', async () => {
  expect(JSON.stringify(throughBundle(data))).toBe(
    '{"data":{"first":[2147483647,1.5],"second":2},"message":"Home","target":[-2147483648]}',
  );
  const { phone, tap } = await benchWith([[message]]);
  await tap(/^Run Hall/);
  const call = phone.connections.flatMap(({ sent }) => sent).find(({ type }) => type === 'call_service');
  expect(JSON.stringify(call.service_data)).toBe(JSON.stringify(data));
});

test('a tap area that an earlier release left on the launcher sends nothing, and is replaced', async () => {
  const { phone, widget, deliver, finish, shown, calls, tap } = await benchWith([[tile(HALL)]]);
  phone.kill();
  const drawn = phone.pictures(widget).length;
  const call = { kind: 'call', domain: 'light', service: 'turn_on', target: { entity_id: HALL }, turn: 0 };
  const task = deliver({ tap: call });
  expect([shown(), phone.pictures(widget).length]).toEqual([
    expect.stringContaining('Nothing was sent'),
    drawn + 1,
  ]);
  await finish(task);
  expect(calls()).toEqual([]);
  await tap('Turn on Hall');
  expect(calls()).toEqual(['light.turn_on']);
});

test.each([
  ['outlasts a draw that leaves its control in place', 'light.kitchen', ['light.turn_on']],
  ['is cancelled by a draw that puts another control there', 'switch.coffee_machine', []],
])('a press %s', async (_, changed, expected) => {
  const visibility = [{ condition: 'state', entity: 'switch.coffee_machine', state: 'on' }];
  const cards = [tile('switch.coffee_machine', { visibility }), tile(HALL), tile('light.kitchen')];
  const { phone, home, widget, finish, calls } = await benchWith([cards]);
  for (const entityId of ['switch.coffee_machine', 'light.kitchen']) home.setState(entityId, 'off');
  await finish(phone.refresh(widget));

  const [lift, drawn] = [phone.press(widget, 'Turn on Hall'), phone.pictures(widget).length];
  home.setState(changed, 'on');
  await finish(phone.refresh(widget));
  expect(phone.pictures(widget).length).toBeGreaterThan(drawn);
  phone.look(widget);
  await finish(lift());
  expect(calls()).toEqual(expected);
});

test.each(['Turn on Hall', /^Raise/, 'Next page'])(
  '%s keeps its view, and so the focus of a screen reader, when it acts',
  async (label) => {
    const thermostat = tile('climate.thermostat', { features: [{ type: 'target-temperature' }] });
    const plugs = Array.from({ length: 30 }, (_, at) => tile(`switch.plug_${at}`));
    const { phone, widget, finish, tap } = await benchWith([[tile(HALL), thermostat, ...plugs]]);
    const activateFocused = phone.press(widget, label);
    await tap(label);
    const drawn = phone.pictures(widget).length;
    await finish(activateFocused());
    expect(phone.pictures(widget).length).toBeGreaterThan(drawn);
  },
);

test('tap areas come in reading order: the tabs, each card in turn, the footer', async () => {
  const numbers = Array.from({ length: 12 }, (_, at) => at);
  const plugs = numbers.map((at) => tile(`switch.plug_${at}`));
  const { phone, widget } = await benchWith([plugs, [tile(HALL)]]);
  const names = phone.tapAreas(widget).map(({ label }) => /View \d|Plug \d+|^Refresh/.exec(label)?.[0]);
  expect([...new Set(names)]).toEqual(['View 0', 'View 1', ...numbers.map((at) => `Plug ${at}`), 'Refresh']);
});
