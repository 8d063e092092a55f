import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';

const view = (path, entity) => ({ path, title: path, sections: [{ cards: [{ type: 'tile', entity }] }] });
const dashboard = { views: [view('one', 'switch.pump'), view('two', 'switch.kettle')] };
const FRESH = /^updated just now/;

async function withWidget(choices?, network?) {
  const served = await servedPhone(dashboard, { network });
  const id = await served.phone.addWidget({ dashboardPath: 'lovelace', ...choices });
  served.phone.closeApp();
  return { ...served, id };
}

async function pass(phone, minutes) {
  for (let minute = 0; minute < minutes; minute += 5) {
    await phone.tick(5);
    await phone.settled();
  }
}

const shown = (phone, id) => phone.texts(id).join(' ');

test('after 40 minutes of flight mode, all widgets are right as soon as the network is back', async () => {
  const { phone, home, id } = await withWidget();
  const manual = await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'two', refreshMinutes: null });
  await phone.changeNetwork({ type: 'NONE' });
  await pass(phone, 40);
  expect(phone.report(id).footer).toMatch(/^offline · updated 40 min ago · .* · No network$/);
  expect(phone.app.widgetConfigs.get(id).failures).toBeUndefined();

  for (const entityId of ['switch.pump', 'switch.kettle']) home.setState(entityId, 'unavailable');
  phone.kill();
  phone.connections.length = 0;
  await phone.changeNetwork({ type: 'WIFI' });
  for (const each of [id, manual]) expect(shown(phone, each)).toMatch(/Unavailable updated just now/);
  expect([phone.connections.length, phone.jobs.size]).toEqual([1, 0]);
});

test('a network that Android does not announce is found by the next tick', async () => {
  const { phone, id } = await withWidget();
  phone.network.type = 'NONE';
  await pass(phone, 40);
  phone.network.type = 'WIFI';
  phone.jobs.clear();
  await phone.tick(5);
  expect(phone.report(id).footer).toMatch(FRESH);
});

test.each([/^Refresh/, /^Turn o/])(
  'a manual widget recovers from a tap on %s with no network',
  async (label) => {
    const { phone, id } = await withWidget({ refreshMinutes: null });
    await phone.changeNetwork({ type: 'NONE' });
    await phone.tap(id, label);
    expect(shown(phone, id)).toContain('offline');
    await phone.changeNetwork({ type: 'WIFI' });
    expect(phone.report(id).footer).toMatch(FRESH);
  },
);

test.each([
  [{ type: 'CELLULAR' }, 0],
  [{ type: 'WIFI', ipAddress: '10.0.0.7' }, 5],
])('coming home from %j ends the back-off within %i minutes', async (away, minutes) => {
  const { phone, server, id } = await withWidget();
  await phone.changeNetwork(away);
  server.setFaults({ refuse: true });
  await pass(phone, 85);
  server.setFaults({});
  await phone.changeNetwork({ type: 'WIFI', ipAddress: '192.168.1.20' });
  await pass(phone, minutes);
  expect(phone.report(id).footer).toMatch(FRESH);
});

test('a first failure on a new network waits five minutes, not the thirty of the last one', async () => {
  const { phone, server, id } = await withWidget({}, { type: 'CELLULAR' });
  server.setFaults({ refuse: true });
  await pass(phone, 85);
  await phone.changeNetwork({ type: 'WIFI' });
  server.setFaults({});
  await pass(phone, 5);
  expect(phone.report(id).footer).toMatch(FRESH);
});

test.each(['WIFI', 'CELLULAR', 'VPN'])('a server that is down on %s is still spared', async (type) => {
  const { phone, server } = await withWidget({ refreshMinutes: 5 }, { type });
  server.setFaults({ refuse: true });
  phone.connections.length = 0;
  await pass(phone, 100);
  expect(phone.connections).toHaveLength(6);
});

test('a network that returns in the dark fetches nothing until the screen is on', async () => {
  const { phone, id } = await withWidget({ refreshMinutes: null });
  await phone.changeNetwork({ type: 'NONE' });
  await phone.refresh(id);
  await phone.turnScreen('off');
  const before = [phone.connections.length, phone.drawings.length];
  await phone.changeNetwork({ type: 'WIFI' });
  await pass(phone, 60);
  expect([phone.connections.length, phone.drawings.length]).toEqual(before);
  await phone.turnScreen('on');
  expect(phone.report(id).footer).toMatch(FRESH);
});

test('no change of network sends a rejected token again', async () => {
  const { phone, home } = await withWidget();
  await phone.changeNetwork({ type: 'NONE' });
  await pass(phone, 15);
  home.revokeToken();
  phone.connections.length = 0;
  for (const type of ['CELLULAR', 'WIFI', 'NONE', 'WIFI']) {
    await phone.changeNetwork({ type });
    await pass(phone, 5);
  }
  expect(phone.connections).toHaveLength(1);
});
