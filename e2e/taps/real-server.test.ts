import { expect, test } from 'vitest';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';
import { dashboardOf, tile } from './bench';

const DASHBOARD = 'tap-rules';
const server = setUpOwnServer();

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
