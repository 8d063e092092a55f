import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';
import { dashboardOf, tile } from './bench';

const DASHBOARD = 'owner-intent';
const server = setUpOwnServer();

async function widgetOf(cards, options = {}) {
  await server.admin.saveDashboard(DASHBOARD, dashboardOf(cards));
  const phone = await signedInPhone(server);
  const widget = await phone.addWidget({ dashboardPath: DASHBOARD, ...options });
  const sent = (type) => phone.connections.flatMap(({ sent }) => sent).filter((each) => each.type === type);
  const kinds = (label) =>
    phone.report(widget).taps.flatMap((each) => (label.test(each.label) ? each.tap.kind : []));
  return { phone, widget, sent, kinds };
}

const performing = (name, perform_action, more = {}) =>
  tile('sun.sun', { name, tap_action: { action: 'perform-action', perform_action, ...more } });
const on = (entity_id) => ({ target: { entity_id } });

async function saveScript(name, fields) {
  const write = { action: 'input_text.set_value', ...on('input_text.note'), data: { value: '{{ text }}' } };
  await server.admin.rest(`config/script/config/${name}`, { alias: name, fields, sequence: [write] });
  // The server answers before it has reloaded its scripts.
  await server.admin.callService('script', 'reload');
}

const TEXT = { text: { required: true, selector: { text: {} } } };
const note = async () => (await server.admin.state('input_text.note')).state;

beforeAll(async () => {
  const folder = path.dirname(server.logFile);
  writeFileSync(path.join(folder, 'scripts.yaml'), '{}');
  appendFileSync(path.join(folder, 'configuration.yaml'), 'script edited: !include scripts.yaml\n');
  await saveScript('write', TEXT);
  await saveScript('optional', { text: { required: false } });
});

test('a script that lacks a required field opens its dialog, and runs where the field is given', async () => {
  const { phone, widget, sent } = await widgetOf([
    { type: 'entities', entities: ['script.write', 'script.optional'].map((entity) => ({ entity })) },
    tile('script.write', { name: 'Tile', features: [{ type: 'button' }] }),
    performing('Given', 'script.write', { data: { text: 'Given' } }),
  ]);
  const acting = phone.report(widget).taps.filter(({ tap }) => ['call', 'ask'].includes(tap.kind));
  expect(acting.map(({ label }) => label)).toEqual([expect.stringMatching(/^Run Given/)]);
  await phone.tap(widget, /^Run Given/);
  expect([await note(), sent('get_services').length]).toEqual(['Given', 1]);
});

test('a script is known by its fields after its entity has been renamed', async () => {
  await saveScript('before', TEXT);
  const rename = { entity_id: 'script.before', new_entity_id: 'script.after' };
  await server.admin.command({ type: 'config/entity_registry/update', ...rename });
  await expect.poll(async () => (await server.admin.state('script.after')).state).toBe('off');
  const { kinds } = await widgetOf([
    performing('Bare', 'script.turn_on', on('script.after')),
    performing('Named', 'script.before'),
    performing('Filled', 'script.turn_on', { ...on('script.after'), data: { variables: { text: 'x' } } }),
  ]);
  expect(kinds(/^Run/)).toEqual(['open', 'open', 'call']);
});

test('services are downloaded after an edit, hourly for a script that runs, and else never', async () => {
  await saveScript('edited', {});
  const { phone, widget, sent, kinds } = await widgetOf([performing('It', 'script.edited')]);
  async function afterRefresh(minutes = 0) {
    phone.clock.advance(minutes * 60_000);
    await phone.refreshUnasked(widget);
    return [sent('get_services').length, ...kinds(/^Run It/)];
  }
  expect(await afterRefresh(3 * 24 * 60)).toEqual([1, 'call']);
  await saveScript('edited', TEXT);
  expect(await afterRefresh()).toEqual([2, 'open']);
  await server.admin.callService('script', 'edited', { text: 'Ran' });
  expect(await afterRefresh(15)).toEqual([2, 'open']);
  expect(await afterRefresh(60)).toEqual([3, 'open']);
  expect(await afterRefresh(120)).toEqual([3, 'open']);
});

test('a view without scripts never downloads the services', async () => {
  const { sent } = await widgetOf([tile('light.bed_light'), tile('input_button.doorbell')]);
  expect([sent('subscribe_entities').length > 0, sent('get_services')]).toEqual([true, []]);
});

test('changing an armed mode and opening a plain cover ask at home, and open the app on the cover screen', async () => {
  const alarm = 'alarm_control_panel.open_panel';
  await server.admin.setState(alarm, 'armed_away', { code_arm_required: false, code_format: 'number' });
  const cards = [
    performing('Lower', 'alarm_control_panel.alarm_arm_home', on(alarm)),
    performing('Relay', 'cover.open_cover', on('cover.kitchen_window')),
    performing('Silence', 'siren.turn_off', on('siren.siren')),
    performing('Disable', 'automation.turn_off', on('automation.doorbell_lights')),
    performing('Lamps', 'homeassistant.turn_on', on('group.downstairs')),
  ];
  const home = await widgetOf(cards);
  const cover = await widgetOf(cards, { surface: 'cover', height: 500 });
  expect(home.kinds(/^Run/)).toEqual(['ask', 'ask', 'call', 'call', 'call']);
  expect(cover.kinds(/^Run/)).toEqual(['open', 'open', 'open', 'open', 'call']);
});

test('a picture that still shows the alarm disarmed does not lower it', async () => {
  const alarm = 'alarm_control_panel.stale_panel';
  await server.admin.setState(alarm, 'disarmed');
  const { phone, widget, sent, kinds } = await widgetOf([
    performing('Home', 'alarm_control_panel.alarm_arm_home', on(alarm)),
  ]);
  expect(kinds(/^Run/)).toEqual(['call']);
  await server.admin.setState(alarm, 'armed_away');
  await phone.tap(widget, /^Run Home/);
  expect([sent('call_service'), kinds(/^Run/)]).toEqual([[], ['ask']]);
});
