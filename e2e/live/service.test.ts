import { expect, test } from 'vitest';
import { HOUR } from '@/time';
import { benchWith, dashboardOf, tile } from '../taps/bench';
import { liveBench } from './live-bench';

const HALL = [[tile('light.hall')]];

test('the service is asked for with the first live widget, and ends with the last', async () => {
  const { phone, widget, until, finish } = await benchWith(HALL);
  expect(phone.service.isWanted).toBe(false);
  await phone.configureWidget(widget, { live: true });
  const second = await phone.addWidget({ dashboardPath: 'lovelace', live: true });
  await until(() => phone.app.isLive(widget) && phone.app.isLive(second));
  await phone.configureWidget(widget, { live: false });
  expect([phone.service.state, phone.app.isLive(widget)]).toEqual(['running', false]);
  await finish(phone.app.removeWidget(second), phone.settled());
  expect([phone.service.isWanted, phone.service.state]).toEqual([false, 'off']);
});

test('it is silent in the dark, and catches up with states and edits in the light', async () => {
  const { phone, home, server, shown, until, finish, cost } = await liveBench(HALL);
  expect(shown()).toMatch(/Hall Off .*live/);
  await finish(phone.turnScreen('off'));
  expect(shown()).not.toContain('live');
  const sockets = server.connections.total;
  const night = await cost(async () => {
    home.setState('light.hall', 'on', { brightness: 255 });
    await phone.changeNetwork({ ipAddress: '192.168.1.21' });
    for (let hour = 0; hour < 8; hour += 1) await phone.tick(60);
  });
  expect([night, server.connections.total]).toEqual([{ draws: 0, writes: [], commands: [] }, sockets]);
  await phone.turnScreen('on');
  await until(() => /Hall 100% .*live/.test(shown()));

  await finish(phone.turnScreen('off'));
  home.setDashboard(dashboardOf([tile('light.bedroom')]));
  await phone.turnScreen('on');
  await until(() => /Bedroom Off .*live/.test(shown()));
});

test('an unlock takes one round trip after the sign-in, and one draw', async () => {
  const { phone, home, server, shown, until, finish, pass, cost } = await liveBench([
    [tile('light.hall'), { type: 'markdown', content: "Says {{ states('light.hall') }}" }],
  ]);
  await finish(phone.turnScreen('off'));
  home.setState('light.hall', 'on', { brightness: 255 });
  const { draws, commands } = await cost(async () => {
    await phone.turnScreen('on');
    await until(() => /Hall 100% .*Says on .*live/.test(shown()));
    await pass(5);
  });
  expect([draws, server.connections.open]).toEqual([1, 1]);
  expect(commands.filter((type) => type !== 'supported_features')).toEqual([
    'subscribe_events',
    'get_config',
    'subscribe_entities',
    'render_template',
    'lovelace/config',
  ]);
});

test('the open app and the service share a socket, and each leaves the other its widgets', async () => {
  const { phone, home, server, widget, shown, until, pass } = await liveBench(HALL);
  const other = await phone.addWidget({ dashboardPath: 'lovelace' });
  const stop = phone.app.followLive();
  await until(() => phone.app.isLive(other));
  stop();
  await pass(1);
  home.setState('light.hall', 'on', { brightness: 255 });
  await until(() => /Hall 100% .*live/.test(shown(widget)));
  expect([phone.app.isLive(other), server.connections.open]).toEqual([false, 1]);
  expect(shown(other)).not.toContain('live');
});

test('it follows again after its process has died, and stops saying live when Android refuses', async () => {
  const { phone, home, shown, until, finish } = await liveBench(HALL);
  phone.kill();
  home.setState('light.hall', 'on', { brightness: 255 });
  await phone.restartService();
  await until(() => /Hall 100% .*live/.test(shown()));
  phone.kill();
  await finish(phone.restartService({ isRefused: true }));
  expect(shown()).not.toContain('live');
  await phone.reboot();
  await until(() => shown().includes('live'));
  await finish(phone.stopService());
  expect(shown()).not.toContain('live');
});

test('a half-open socket is noticed within 40 seconds', async () => {
  const { home, server, shown, pass, until } = await liveBench(HALL);
  server.setFaults({ rewrite: () => [] });
  home.setState('light.hall', 'on', { brightness: 255 });
  await pass(41);
  expect(shown()).not.toContain('live');
  server.setFaults({});
  await until(() => /Hall 100% .*live/.test(shown()));
});

test('a new network is used at once, also after a long wait without one', async () => {
  const { phone, home, widget, shown, pass, until } = await liveBench(HALL);
  const drawn = phone.pictures(widget).length;
  await phone.changeNetwork({ ipAddress: '192.168.1.21' });
  home.setState('light.hall', 'on', { brightness: 255 });
  expect(await until(() => /Hall 100% .*live/.test(shown()))).toBeLessThan(2000);
  expect(JSON.stringify(phone.pictures(widget).slice(drawn))).not.toContain('offline');

  await phone.changeNetwork({ type: 'NONE' });
  await pass(130);
  expect(shown()).not.toContain('live');
  home.setState('light.hall', 'off');
  await phone.changeNetwork({ type: 'WIFI' });
  expect(await until(() => /Hall Off .*live/.test(shown()))).toBeLessThan(2000);
});

test('a rejected token is not sent again, whatever the screen and the network do', async () => {
  const { phone, home, shown, until, pass, finish } = await liveBench(HALL);
  home.revokeToken();
  await until(() => shown().includes('Sign-in needed'));
  await finish(phone.turnScreen('off'));
  phone.clock.advance(HOUR);
  await phone.turnScreen('on');
  await phone.changeNetwork({ ipAddress: '192.168.1.21' });
  await pass(5);
  expect(home.log.signIns.filter((each) => each === 'rejected')).toHaveLength(1);
});

test('what no subscription brings is renewed at the interval, without a tick', async () => {
  const { phone, widget, pass, cost } = await liveBench([
    [{ type: 'history-graph', entities: ['sensor.house_power'] }],
  ]);
  const isHistory = (type) => type.startsWith('history/');
  const lapse = (minutes) =>
    cost(async () => {
      for (let step = 0; step < 2 * minutes; step += 1) await pass(1, () => phone.clock.advance(29_000));
    });
  expect((await lapse(12)).commands.filter(isHistory)).toEqual([]);
  expect((await lapse(4)).commands.filter(isHistory)).toHaveLength(1);
  expect(phone.app.isLive(widget)).toBe(true);
});

test("a refresh's subscriptions do not pile up on the socket that stays open", async () => {
  const { phone, widget, pass, cost } = await liveBench(HALL);
  const { commands } = await cost(() => phone.refreshUnasked(widget).then(() => pass(31)));
  expect(commands.filter((type) => /subscribe_/.test(type))).toEqual([
    'subscribe_entities',
    'unsubscribe_events',
  ]);
});
