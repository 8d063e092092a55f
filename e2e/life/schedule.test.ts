import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';

const tile = (entity, more) => ({ type: 'tile', entity, ...more });
const view = (path, ...cards) => ({ path, title: path, sections: [{ type: 'grid', cards }] });
const dashboard = { views: [view('one', tile('switch.pump')), view('two', tile('switch.kettle'))] };

async function withWidget(choices?, config = dashboard) {
  const served = await servedPhone(config);
  const id = await served.phone.addWidget({ dashboardPath: 'lovelace', ...choices });
  served.phone.connections.length = 0;
  return { ...served, id };
}

/** The minutes, of ticks five minutes apart, at which a socket was opened. */
async function connectionMinutes(phone, minutes) {
  const times = [];
  for (let minute = 5; minute <= minutes; minute += 5) {
    const before = phone.connections.length;
    await phone.tick(5);
    if (phone.connections.length > before) times.push(minute);
  }
  return times;
}

test.each([
  [5, [5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]],
  [15, [15, 30, 45, 60]],
  [30, [30, 60]],
  [60, [60]],
  [null, []],
])('an interval of %s minutes fetches at %j and leaves nothing open', async (refreshMinutes, expected) => {
  const { phone } = await withWidget({ refreshMinutes });
  expect(await connectionMinutes(phone, 60)).toEqual(expected);
  expect(phone.connections.filter(({ isOpen }) => isOpen)).toEqual([]);
  expect(phone.pendingTimers).toBe(0);
});

test('a tick that comes a minute early still fetches', async () => {
  const { phone } = await withWidget();
  await phone.tick(14);
  expect(phone.connections).toHaveLength(1);
});

test('a clock that was set back does not stop the refreshes', async () => {
  const { phone } = await withWidget();
  await phone.tick(-600);
  expect(phone.connections).toHaveLength(1);
});

test('a tick with nothing due redraws the footer and opens no socket', async () => {
  const { phone, id } = await withWidget();
  phone.kill();
  await phone.tick(5);
  expect(phone.texts(id).join(' ')).toContain('5 min');
  expect(phone.connections).toEqual([]);
});

test.each([false, true])('widgets that are due together share a socket (in turn: %s)', async (inTurn) => {
  const { phone, home, id } = await withWidget();
  const other = await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'two' });
  phone.connections.length = 0;
  phone.kill();
  for (const entityId of ['switch.pump', 'switch.kettle']) home.setState(entityId, 'unavailable');
  await phone.tick(15, { inTurn });
  expect(phone.connections).toHaveLength(1);
  for (const each of [id, other]) expect(phone.texts(each)).toContain('Unavailable');
});

test('an unreachable server is tried less and less often, and as usual once it is back', async () => {
  const { phone, server } = await withWidget({ refreshMinutes: 5 });
  server.setFaults({ refuse: true });
  expect(await connectionMinutes(phone, 100)).toEqual([5, 10, 20, 40, 70, 100]);
  server.setFaults({});
  expect(await connectionMinutes(phone, 40)).toEqual([30, 35, 40]);
});

test('a tap on refresh does not wait for the back-off, and ends it for the other widgets', async () => {
  const { phone, server, id } = await withWidget({ refreshMinutes: 5 });
  const other = await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'two', refreshMinutes: 5 });
  server.setFaults({ refuse: true });
  await connectionMinutes(phone, 40);
  server.setFaults({});
  await phone.refresh(id);
  await phone.tick(1);
  expect(phone.report(other).footer).toContain('just now');
});

test('a rejected token is never sent again', async () => {
  const { phone, home, id } = await withWidget({ refreshMinutes: 5 });
  home.revokeToken();
  expect(await connectionMinutes(phone, 60)).toEqual([5]);
  await phone.reboot();
  await phone.resize(id, 300, 300);
  expect(phone.connections).toHaveLength(1);
  expect(phone.texts(id)).toContain('Sign-in needed');
});

test('a manual widget fetches once when a new language needs words that it lacks', async () => {
  const { phone } = await withWidget({ refreshMinutes: null });
  phone.settings.languages = ['de-DE'];
  expect(await connectionMinutes(phone, 20)).toEqual([5]);
  expect(phone.connections[0].sent).toContainEqual(expect.objectContaining({ language: 'de' }));
});

test('a manual widget fetches a view that it was turned to while offline', async () => {
  const { phone, server, id } = await withWidget({ refreshMinutes: null });
  server.setFaults({ refuse: true });
  await phone.tap(id, 'Show two');
  server.setFaults({});
  phone.app.accounts.update(phone.app.widgetConfigs.get(id).accountId, { lastStatus: 'ok' });
  await phone.tick(1);
  expect(phone.texts(id)).toContain('Kettle');
});

test('the demo dashboard is not fetched again before its time, on any of its views', async () => {
  const { phone } = await servedPhone();
  const first = await phone.addWidget({ refreshMinutes: null });
  for (const { key } of phone.report(first).views.slice(1))
    await phone.addWidget({ refreshMinutes: null, viewPath: key });
  phone.connections.length = 0;
  expect(await connectionMinutes(phone, 5)).toEqual([]);
});

test('a server that stops answering ends as offline, with its socket closed', async () => {
  const { phone, server, id } = await withWidget();
  server.setFaults({ hangAt: 'subscribe_entities' });
  let ended = false;
  const task = phone.tick(15).then(() => (ended = true));
  await expect.poll(() => phone.connections[0]?.sent.length).toBeGreaterThan(2);
  expect(ended).toBe(false);
  phone.clock.advance(25_000);
  await task;
  await expect.poll(() => phone.connections[0].isOpen).toBe(false);
  expect(phone.texts(id).join(' ')).toContain('offline');
});
