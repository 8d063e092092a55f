import { expect, test } from 'vitest';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';
import type { Phone } from '../../tools/phone';
import { dashboardOf, tile } from './bench';

const DASHBOARD = 'tap-rules';
const count = { action: 'counter.increment', target: { entity_id: 'counter.coffees' } };
const held = { wait_template: "{{ is_state('input_text.note', 'go') }}" };
const server = setUpOwnServer({
  scripts: {
    broken: { sequence: [{ action: 'notify.nobody', data: { message: 'Hello' } }] },
    lasting: { sequence: [held, count] },
    renamed: {
      sequence: [
        { action: 'input_text.set_value', data: { entity_id: 'input_text.note', value: '{{ word }}' } },
      ],
    },
  },
});

async function widgetOf(...cards: object[]) {
  await server.admin.saveDashboard(DASHBOARD, dashboardOf(cards));
  const phone = await signedInPhone(server);
  const widget = await phone.addWidget({ dashboardPath: DASHBOARD });
  return { phone, widget, shown: () => phone.texts(widget).join(' ') };
}

const performing = (name: string, perform_action: string, more: object = {}) =>
  tile('sun.sun', { name, tap_action: { action: 'perform-action', perform_action, ...more } });

test('a label is judged by what it holds, and Confirm opens the garage door', async () => {
  for (const [name, entity_id, device_class] of [
    ['gates', 'cover.garage_door', 'garage'],
    ['panes', 'cover.kitchen_window', 'window'],
  ]) {
    await server.admin.command({ type: 'config/label_registry/create', name });
    await server.admin.command({
      type: 'config/entity_registry/update',
      entity_id,
      labels: [name],
      device_class,
    });
  }
  const { phone, widget } = await widgetOf(
    ...['gates', 'panes'].map((label_id) =>
      performing(label_id, 'cover.open_cover', { target: { label_id } }),
    ),
  );
  const runs = phone.report(widget).taps.filter(({ label }) => label.startsWith('Run'));
  expect(runs.map(({ tap }) => tap.kind)).toEqual(['ask', 'call']);
  const asking = phone.tap(widget, /^Run gates/);
  expect((await server.admin.state('cover.garage_door')).state).toBe('closed');
  await Promise.all([asking, phone.tap(widget, /^Confirm/)]);
  expect((await server.admin.state('cover.garage_door')).state).toBe('open');
});

test('a script called by name runs, and its effect appears', async () => {
  const { phone, widget, shown } = await widgetOf(
    performing('Guests', 'script.toggle_guest_mode', { data: { note: 'hello' } }),
    tile('input_boolean.guest_mode', { name: 'Mode' }),
  );
  expect(shown()).toContain('Mode Off');
  await phone.tap(widget, /^Run Guests/);
  expect(shown()).toContain('Mode On');
});

test('three presses move the thermostat with one call', async () => {
  const { phone, widget } = await widgetOf(
    tile('climate.hvac', { features: [{ type: 'target-temperature' }] }),
  );
  const target = async () => Number((await server.admin.state('climate.hvac')).attributes.temperature);
  const before = await target();
  await Promise.all([1, 2, 3].map(() => phone.tap(widget, /^Raise/)));
  expect(await target()).toBe(before + 1.5);
  expect(
    phone.connections.flatMap(({ sent }) => sent).filter(({ type }) => type === 'call_service'),
  ).toHaveLength(1);
});

test('an ordinary user follows states and edits live', async () => {
  const { phone, shown } = await widgetOf(tile('switch.ac', { name: 'Before' }));
  const stop = phone.app.followLive();
  await server.admin.saveDashboard(DASHBOARD, dashboardOf([tile('switch.ac', { name: 'After' })]));
  await expect.poll(shown).toContain('After Off');
  await server.admin.callService('switch', 'turn_on', { entity_id: 'switch.ac' });
  await expect.poll(shown).toContain('After On');
  stop();
  await expect.poll(() => phone.connections.some(({ isOpen }) => isOpen)).toBe(false);
});

test('a condition that the server judges follows a tap', async () => {
  const visibility = [{ condition: 'template', value_template: "{{ is_state('light.bed_light', 'on') }}" }];
  await server.admin.callService('light', 'turn_off', { entity_id: 'light.bed_light' });
  const { phone, widget, shown } = await widgetOf(
    tile('light.bed_light'),
    tile('sun.sun', { name: 'Revealed', visibility }),
  );
  expect(shown()).not.toContain('Revealed');
  await phone.tap(widget, /^Turn on Bed/);
  expect(shown()).toContain('Revealed');
});

const stateOf = async (entityId: string) => (await server.admin.state(entityId)).state;
const note = (value: string) =>
  server.admin.callService('input_text', 'set_value', { entity_id: 'input_text.note', value });
const running = (script: string, data?: object) =>
  performing('It', 'script.turn_on', { target: { entity_id: script }, data });
const drawn = (phone: Phone, widget: number) => JSON.stringify(phone.pictures(widget));

test('a script that fails at once says why', async () => {
  const { phone, widget } = await widgetOf(running('script.broken'));
  await phone.tap(widget, /^Run It/);
  expect(drawn(phone, widget)).toMatch(/Failed:.*notify\.nobody/);
});

test('a script whose entity was renamed runs, with its variables', async () => {
  const names = { entity_id: 'script.renamed', new_entity_id: 'script.other' };
  await server.admin.command({ type: 'config/entity_registry/update', ...names });
  await expect.poll(() => stateOf('script.other')).toBe('off');
  const { phone, widget } = await widgetOf(running('script.other', { variables: { word: 'hello' } }));
  await phone.tap(widget, /^Run It/);
  expect(await stateOf('input_text.note')).toBe('hello');
  expect(drawn(phone, widget)).not.toMatch(/Failed|responded/);
});

test('a long script is followed to its end, outlasts the socket, and runs again from a stale picture', async () => {
  const card = tile('script.lasting', { name: 'It', tap_action: { action: 'toggle' } });
  const { phone, widget, shown } = await widgetOf(card, running('script.lasting'));
  const before = Number(await stateOf('counter.coffees'));
  const runs = async () => Number(await stateOf('counter.coffees')) - before;
  async function start(label: RegExp, heldMs: number) {
    await note('wait');
    const task = phone.tap(widget, label);
    await expect.poll(() => stateOf('script.lasting')).toBe('on');
    await expect.poll(shown).toContain('It On');
    phone.clock.advance(heldMs);
    return { task };
  }

  const followed = await start(/^Run It$/, 12_000);
  await note('go');
  await followed.task;
  expect([await runs(), shown()]).toEqual([1, expect.stringContaining('It Off')]);

  await (
    await start(/^Run It$/, 20_000)
  ).task;
  await expect.poll(() => phone.connections.some(({ isOpen }) => isOpen)).toBe(false);
  expect(drawn(phone, widget)).not.toMatch(/Failed|responded|unknown/);
  await phone.tap(widget, /^Run It, /);
  expect(drawn(phone, widget)).toMatch(/still running/);
  await note('go');
  await expect.poll(runs).toBe(2);

  expect(shown()).toContain('It On');
  await phone.tap(widget, /^Toggle It/);
  expect([await runs(), shown()]).toEqual([3, expect.stringContaining('It Off')]);
});

test('a toggle whose way only the server knows is not sent from a stale picture', async () => {
  const entity_id = 'cover.probe';
  await server.admin.callService('test_home', 'add_probe', {
    id: entity_id,
    features: 15,
    position: 40,
    states: ['open'],
  });
  const { phone, widget } = await widgetOf(tile(entity_id, { name: 'It', tap_action: { action: 'toggle' } }));
  await server.admin.callService('cover', 'close_cover', { entity_id });
  await Promise.all([phone.tap(widget, /^Toggle It/), phone.tap(widget, /^Confirm/)]);
  expect((await server.admin.state(entity_id)).attributes.orders).toEqual(['close']);
  expect(drawn(phone, widget)).toContain('Nothing was sent');
});

test('an item that someone has deleted is named, not its id, and leaves the list', async () => {
  const all = await server.admin.command<{ entity_id: string }[]>({ type: 'get_states' });
  const { entity_id } = all.find((each) => each.entity_id.startsWith('todo.'))!;
  await server.admin.callService('todo', 'add_item', { entity_id, item: 'Yeast' });
  const { phone, widget, shown } = await widgetOf({
    type: 'todo-list',
    entity: entity_id,
    display_order: 'alpha_desc',
  });
  await server.admin.callService('todo', 'remove_item', { entity_id, item: 'Yeast' });
  const task = phone.tap(widget, /Yeast/);
  await expect.poll(shown).toContain('Failed: Unable to find to-do list item: Yeast');
  await task;
  expect(shown()).not.toContain('Yeast');
});
