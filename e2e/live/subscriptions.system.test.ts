import { expect, test } from 'vitest';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';
import { dashboardOf, tile } from '../taps/bench';

const DASHBOARD = 'live-rules';
const server = setUpOwnServer({});
const markdown = (content: string) => ({ type: 'markdown', content });

/** Of a user who is no administrator, with the app closed. */
async function liveWidgetOf(...cards: object[]) {
  await server.admin.saveDashboard(DASHBOARD, dashboardOf(cards));
  const phone = await signedInPhone(server);
  const widget = await phone.addWidget({ dashboardPath: DASHBOARD, live: true, height: 600 });
  phone.closeApp();
  // A socket that the set-up's refresh has not used.
  await phone.turnScreen('off');
  phone.connections.length = 0;
  await phone.turnScreen('on');
  const sent = () => phone.connections.flatMap((each) => each.sent.map(({ type }) => type));
  await expect.poll(() => phone.app.isLive(widget) && sent()).toContain('lovelace/config');
  return { phone, sent, shown: () => phone.texts(widget).join(' ') };
}

test('templates, lists and conditions follow without a command', async () => {
  await server.admin.setState('sensor.word', 'first');
  const visibility = [{ condition: 'template', value_template: "{{ is_state('sensor.word', 'second') }}" }];
  const { sent, shown } = await liveWidgetOf(
    markdown("Strict {{ states('sensor.word') }}"),
    { type: 'heading', heading: 'Revealed', visibility },
    { type: 'todo-list', entity: 'todo.groceries' },
  );
  const count = sent().length;
  await server.admin.setState('sensor.word', 'second');
  await expect.poll(shown).toMatch(/Strict second Revealed/);
  await server.admin.callService('todo', 'add_item', { entity_id: 'todo.groceries', item: 'Quinces' });
  await expect.poll(shown).toMatch(/Quinces.*live/);
  expect(sent().slice(count)).toEqual([]);
});

test('a careless template follows, and one that fails says so until it recovers', async () => {
  await server.admin.setState('sensor.figure', '2');
  const { shown } = await liveWidgetOf(
    markdown("Careless {{ nothing }}{{ states('sensor.figure') }}"),
    markdown("Twice {{ states('sensor.figure') | int * 2 }}"),
  );
  await server.admin.setState('sensor.figure', 'unavailable');
  await expect.poll(shown).toMatch(/Careless unavailable .*ValueError/);
  await server.admin.setState('sensor.figure', '4');
  await expect.poll(shown).toMatch(/Careless 4 Twice 8/);
});

test('a change and an edit in the dark are there in the light', async () => {
  await server.admin.setState('cover.gate', 'closed');
  const { phone, shown } = await liveWidgetOf(tile('cover.gate', { name: 'Gate' }));
  await phone.turnScreen('off');
  expect([phone.pendingTimers, phone.connections.some(({ isOpen }) => isOpen)]).toEqual([0, false]);
  await server.admin.setState('cover.gate', 'open');
  await server.admin.saveDashboard(DASHBOARD, dashboardOf([tile('cover.gate', { name: 'Drive' })]));
  await phone.turnScreen('on');
  await expect.poll(shown).toMatch(/Drive Open .*live/);
});

test('a list is followed again after its integration has been reloaded', async () => {
  const list = { entity_id: 'todo.groceries' };
  const { sent, shown } = await liveWidgetOf({ type: 'todo-list', entity: list.entity_id });
  await server.admin.callService('homeassistant', 'reload_config_entry', list);
  await expect.poll(() => sent().filter((type) => type === 'todo/item/subscribe').length).toBeGreaterThan(1);
  await server.admin.callService('todo', 'add_item', { ...list, item: 'Medlars' });
  await expect.poll(shown).toMatch(/Medlars.*live/);
});

test('a careless template that fails without a word keeps its last number for a minute at most', async () => {
  await server.admin.setState('sensor.count', '2');
  const { phone, sent, shown } = await liveWidgetOf(
    markdown("Is {{ nothing }}{{ states('sensor.count') | int }}"),
  );
  await expect.poll(() => sent().filter((type) => type === 'unsubscribe_events')).not.toEqual([]);
  await server.admin.setState('sensor.count', 'unavailable');
  phone.clock.advance(61_000);
  await expect.poll(shown).not.toContain('Is 2');
  await phone.turnScreen('off');
  expect(phone.pendingTimers).toBe(0);
});
