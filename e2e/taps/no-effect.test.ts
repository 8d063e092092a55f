import { expect, test } from 'vitest';
import { benchWith, tile, type Bench } from './bench';

const PLUG = 'switch.plug';
const GARAGE = 'cover.garage_door';
const NEVER = { slowDeviceMs: 3_600_000 };
const TROUBLE = /unavailable|not responded|Failed|unknown|Nothing was sent/;

const performs = (perform_action: string, entity_id: string | string[], data?: object) =>
  tile('sun.sun', {
    name: 'It',
    tap_action: { action: 'perform-action', perform_action, target: { entity_id }, data },
  });

type States = Record<string, [state: string, attributes?: Record<string, unknown>]>;

async function showing(cards: object[], states: States): Promise<Bench> {
  const bench = await benchWith([cards]);
  for (const [entityId, [state, attributes]] of Object.entries(states))
    bench.home.setState(entityId, state, attributes);
  await bench.phone.refresh(bench.widget);
  return bench;
}

/** Taps, and gives the time until the words appear, and all that is shown then. */
async function told({ phone, widget, shown, until, finish }: Bench, label: RegExp, words: string) {
  const task = phone.tap(widget, label);
  const after = await until(() => shown().includes(words));
  const beside = shown();
  await finish(task);
  return { after, beside };
}

/** Taps in turn, and gives every line that was drawn until the tasks ended. */
async function allSaid({ phone, widget, finish, until, calls }: Bench, ...labels: RegExp[]): Promise<string> {
  const first = phone.pictures(widget).length;
  const tasks = [];
  for (const [at, label] of labels.entries()) {
    tasks.push(phone.tap(widget, label));
    await until(() => calls().length > at);
  }
  await finish(...tasks);
  return JSON.stringify(phone.pictures(widget).slice(first));
}

test('a plug that has become unavailable says so at once', async () => {
  const bench = await showing([tile(PLUG)], { [PLUG]: ['off'] });
  bench.home.setState(PLUG, 'unavailable');
  const { after, beside } = await told(bench, /^Turn on Plug/, 'Plug is unavailable');
  expect([after < 3000, beside]).toEqual([true, expect.stringContaining('Plug Unavailable')]);
});

test('so does one of several, and the others go on', async () => {
  const cards = [performs('homeassistant.turn_on', [PLUG, 'light.hall'])];
  const several = await showing(cards, { [PLUG]: ['off'] });
  several.home.setState(PLUG, 'unavailable');
  expect((await told(several, /^Run It/, 'Plug is unavailable')).after).toBeLessThan(4000);
  expect(several.home.state('light.hall')?.state).toBe('on');
});

test('a vacuum that has been removed says so', async () => {
  const bench = await showing([performs('vacuum.start', 'vacuum.robot')], { 'vacuum.robot': ['docked'] });
  bench.home.removeEntity('vacuum.robot');
  expect((await told(bench, /^Run It/, 'is unavailable')).after).toBeLessThan(3000);
});

test('a stepper on a thermostat that has become unavailable says so, and sends nothing', async () => {
  const bench = await showing(
    [tile('climate.thermostat', { features: [{ type: 'target-temperature' }] })],
    {},
  );
  bench.home.setState('climate.thermostat', 'unavailable');
  await told(bench, /^Raise/, 'Thermostat is unavailable');
  expect(bench.calls()).toEqual([]);
});

test.each<[string, object, States, RegExp]>([
  [
    'Garage door',
    tile(GARAGE, { features: [{ type: 'cover-open-close' }] }),
    { [GARAGE]: ['open'] },
    /^Close/,
  ],
  ['Plug', tile(PLUG), { [PLUG]: ['off'] }, /^Turn on/],
  ['Hall', performs('light.toggle', 'light.hall'), {}, /^Run It/],
  ['Hall', performs('light.turn_on', 'light.hall', { brightness: 9 }), { 'light.hall': ['on'] }, /^Run It/],
])('case %#: %s ignores the call, which is said when the wait ends', async (name, card, states, label) => {
  const bench = await showing([card], states);
  bench.server.setFaults(NEVER);
  const { after, beside } = await told(bench, label, `${name} has not responded`);
  expect([after > 7900, beside.includes('Closing')]).toEqual([true, false]);
});

test.each<[string, object, States]>([
  ['closes a closed door', performs('cover.close_cover', GARAGE), { [GARAGE]: ['closed'] }],
  ['switches off what is off', performs('switch.turn_off', PLUG), { [PLUG]: ['off'] }],
  ['updates what is unavailable', performs('homeassistant.update_entity', PLUG), { [PLUG]: ['unavailable'] }],
  [
    'goes to a device that never reports',
    performs('cover.close_cover', GARAGE),
    { [GARAGE]: ['open', { assumed_state: true }] },
  ],
])('a call that %s has nothing to say', async (_, card, states) => {
  const bench = await showing([card], states);
  bench.server.setFaults(NEVER);
  expect(await allSaid(bench, /^Run It/)).not.toMatch(TROUBLE);
});

test('nor has a tap that the next overrules', async () => {
  const bench = await showing([tile(PLUG)], { [PLUG]: ['off'] });
  bench.server.setFaults(NEVER);
  expect(await allSaid(bench, /^Turn on/, /^Turn off/)).not.toMatch(TROUBLE);
});

test('nor has a thermostat that rounds its target', async () => {
  const bench = await showing(
    [performs('climate.set_temperature', 'climate.thermostat', { temperature: 23.3 })],
    {},
  );
  bench.server.setFaults(NEVER);
  bench.home.setState('climate.thermostat', 'heat', { temperature: 23.5 });
  expect(await allSaid(bench, /^Run It/)).not.toMatch(TROUBLE);
});

test.each<[string, string, string, object | undefined, string[]]>([
  ['a radio that stops for a pause', 'media_player.media_pause', 'playing', undefined, ['idle']],
  ['a slow blind', 'cover.set_cover_position', 'open', { position: 100 }, ['opening']],
  ['a switch that resets itself at once', 'switch.turn_on', 'off', undefined, ['on', 'off']],
])('nor has %s', async (_, action, state, data, then) => {
  const entityId = `${action.split('.')[0]}.blind`;
  const bench = await showing([performs(action, entityId, data)], {
    [entityId]: [state, { current_position: 40 }],
  });
  bench.server.setFaults(NEVER);
  bench.phone.clock.advance(60_000);
  for (const each of then) {
    bench.home.setState(entityId, each);
    bench.phone.clock.advance(1);
  }
  expect(await allSaid(bench, /^Run It/)).not.toMatch(TROUBLE);
});

test('nor has a vacuum that goes home when it is stopped', async () => {
  const features = [{ type: 'vacuum-commands', commands: ['stop'] }];
  const bench = await showing([tile('vacuum.robot', { features })], { 'vacuum.robot': ['cleaning'] });
  bench.server.setFaults(NEVER);
  bench.home.setState('vacuum.robot', 'returning');
  expect(await allSaid(bench, /^Stop/)).not.toMatch(TROUBLE);
});

test('a plug that was last used since the picture was drawn has still not responded', async () => {
  const bench = await showing([tile(PLUG)], { [PLUG]: ['off'] });
  for (const state of ['on', 'off']) {
    bench.home.setState(PLUG, state);
    bench.phone.clock.advance(60_000);
  }
  bench.server.setFaults(NEVER);
  expect(await allSaid(bench, /^Turn on/)).toContain('has not responded');
});

const CHORES = 'todo.chores';
const chores = () => showing([{ type: 'todo-list', entity: CHORES }], { [CHORES]: ['3'] });

test('ticking an item and unticking it have nothing to say', async () => {
  expect(await allSaid(await chores(), /Water the plants/, /Water the plants/)).not.toMatch(TROUBLE);
});

test('an item that someone has deleted is named, and the list is read again', async () => {
  const bench = await chores();
  bench.home.setState(CHORES, '1', { items: [{ uid: 'a', summary: 'Mow', status: 'needs_action' }] });
  const { beside } = await told(bench, /Water the plants/, 'no item Water the plants');
  expect(beside).toContain('Mow');
  expect(bench.shown()).not.toContain('Water the plants');
});

test.each(['silently', 'by-dropping'] as const)(
  'a tick whose reply is lost %s ends with the list as it is',
  async (loseCallReply) => {
    const bench = await chores();
    bench.server.setFaults({ loseCallReply });
    await bench.tap(/Water the plants/);
    expect(bench.shown()).toMatch(/Completed.*Water the plants/);
  },
);
