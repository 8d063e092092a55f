import { expect, test } from 'vitest';
import { benchWith, tile } from './bench';

const HALL = 'light.hall';
const hall = [[tile(HALL)]];
const LIT = /Hall (On|\d+%)/;
const performs = (perform_action: string, more: object = {}) => ({
  tap_action: { action: 'perform-action', perform_action, ...more },
});

test('the new state is drawn before any network, and the call is the first command', async () => {
  const { phone, widget, shown, finish, calls } = await benchWith(hall);
  const before = phone.connections.length;
  const task = phone.tap(widget, 'Turn on Hall');
  expect([shown(), phone.connections.length]).toEqual([expect.stringMatching(LIT), before]);
  const pending = phone.picture(widget);
  await finish(task);
  const sent = phone.connections.at(-1)!.sent.map(({ type }) => type);
  expect(sent.slice(0, 3)).toEqual(['auth', 'supported_features', 'call_service']);
  expect(calls()).toEqual(['light.turn_on']);
  expect(shown()).toMatch(LIT);
  expect(phone.picture(widget)).not.toEqual(pending);
});

test.each([
  ['light.porch', { brightness: 181 }],
  ['fan.porch', { percentage: 71 }],
])('%s reads Off at once, and not its last level', async (entityId, level) => {
  const { phone, home, widget, shown, finish } = await benchWith([[tile(entityId)]]);
  home.setState(entityId, 'on', { friendly_name: 'Porch', ...level });
  await finish(phone.refresh(widget));
  expect(shown()).toContain('Porch 71%');
  const task = phone.tap(widget, 'Turn off Porch');
  const atOnce = shown();
  await finish(task);
  expect(atOnce).toContain('Porch Off');
});

test('a slow bulb does not flicker back, and a refresh meanwhile does not undo the tap', async () => {
  const { phone, server, widget, finish, until, calls, home } = await benchWith(hall);
  server.setFaults({ slowDeviceMs: 4000 });
  const first = phone.pictures(widget).length;
  const task = phone.tap(widget, 'Turn on Hall');
  await until(() => calls().length > 0);
  await finish(task, phone.refresh(widget));
  expect(home.state(HALL)?.state).toBe('on');
  expect(JSON.stringify(phone.pictures(widget).slice(first))).not.toContain('Turn on Hall');
});

test('on and off in quick succession end off, with no return to on', async () => {
  const { phone, server, widget, finish, calls, shown } = await benchWith(hall);
  server.setFaults({ slowDeviceMs: 1000 });
  const tasks = [phone.tap(widget, 'Turn on Hall'), phone.tap(widget, 'Turn off Hall')];
  const first = phone.pictures(widget).length - 1;
  await finish(...tasks);
  expect(calls()).toEqual(['light.turn_on', 'light.turn_off']);
  expect(JSON.stringify(phone.pictures(widget).slice(first))).not.toContain('Turn off Hall');
  expect(shown()).toContain('Hall Off');
});

test("a scene's effects appear in the widgets that show them, and no other is drawn", async () => {
  const { phone, tap, shown } = await benchWith([
    [tile('scene.movie_night')],
    [tile('light.living_room')],
    [tile(HALL)],
  ]);
  const [lamp, other] = [
    await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'v1' }),
    await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'v2' }),
  ];
  const drawn = phone.pictures(other).length;
  expect(shown(lamp)).not.toContain('Off');
  await tap(/^Run Movie/);
  expect(shown(lamp)).toContain('Living room Off');
  expect(phone.pictures(other)).toHaveLength(drawn);
});

test('a refused call reverts with a toast that names the cause and clears itself', async () => {
  const { phone, server, widget, shown, until, finish } = await benchWith(hall);
  server.setFaults({ fail: { call_service: { code: 'home_assistant_error', message: 'Bulb is away' } } });
  const task = phone.tap(widget, 'Turn on Hall');
  await until(() => shown().includes('Bulb is away'));
  expect(shown()).toContain('Hall Off');
  await finish(task);
  expect(shown()).not.toMatch(/Bulb is away|offline/);
});

test.each(['upgrade', 'greeting', 'auth', 'call_service'])(
  'silence at %s reverts after 10 s, and nothing is sent later',
  async (hangAt) => {
    const { phone, server, widget, shown, until, finish, calls } = await benchWith(hall);
    server.setFaults({ hangAt });
    const start = phone.clock.now();
    const task = phone.tap(widget, 'Turn on Hall');
    await until(() => shown().includes('did not answer'));
    expect(phone.clock.now() - start).toBeGreaterThan(9900);
    expect(phone.clock.now() - start).toBeLessThan(12_000);
    expect(shown()).toContain('Hall Off');
    await until(() => !shown().includes('did not answer'));
    // Android ignores a close while a socket is connecting, so only the server can end that one.
    server.dropConnections();
    await finish(task);
    server.setFaults({});
    await phone.tick(15);
    expect(calls()).toEqual([]);
  },
);

test('a socket that opens after the limit does not get the call', async () => {
  const { phone, widget, finish, calls, shown } = await benchWith(hall);
  const task = phone.tap(widget, 'Turn on Hall');
  phone.clock.advance(10_001);
  await finish(task);
  expect([calls(), shown()]).toEqual([[], expect.stringContaining('Hall Off')]);
});

test.each(['silently', 'by-dropping'] as const)(
  'a call that succeeds but whose reply is lost %s ends in the true state',
  async (loseCallReply) => {
    const { phone, server, widget, tap, shown, calls } = await benchWith(hall);
    server.setFaults({ loseCallReply });
    await tap('Turn on Hall');
    expect(calls()).toEqual(['light.turn_on']);
    expect(shown()).toMatch(LIT);
    expect(JSON.stringify(phone.pictures(widget))).not.toMatch(/result is unknown|offline/);
  },
);

test('a connection that breaks under a call says that the result is unknown', async () => {
  const { phone, server, widget, tap, shown } = await benchWith(hall);
  server.setFaults({ dropAt: 'call_service' });
  await tap('Turn on Hall');
  expect(JSON.stringify(phone.pictures(widget))).toContain('The connection was lost');
  expect(shown()).toContain('Hall Off');
  expect(
    phone.connections.flatMap(({ sent }) => sent).filter(({ type }) => type === 'call_service'),
  ).toHaveLength(1);
});

test('two taps with the process dead before each', async () => {
  const { phone, tap, calls, shown } = await benchWith(hall);
  phone.kill();
  await tap('Turn on Hall');
  phone.kill();
  await tap('Turn off Hall');
  expect([calls(), shown()]).toEqual([
    ['light.turn_on', 'light.turn_off'],
    expect.stringContaining('Hall Off'),
  ]);
});

test('the next draw after a death mid-tap drops the unconfirmed state, and a toast', async () => {
  const { phone, server, widget, shown, until, calls } = await benchWith(hall);
  void phone.tap(widget, 'Turn on Hall');
  phone.kill();
  expect(shown()).toMatch(LIT);
  await phone.tick();
  expect([shown(), calls()]).toEqual([expect.stringContaining('Hall Off'), []]);

  server.setFaults({ refuse: true });
  void phone.tap(widget, 'Turn on Hall');
  await until(() => shown().includes('reach the server'));
  phone.kill();
  server.setFaults({});
  await phone.tick(5);
  expect(shown()).not.toContain('reach the server');
});

test('a task that WorkManager runs again sends nothing, and shows what the first run did', async () => {
  const { phone, server, clickData, deliver, until, finish, calls, shown } = await benchWith(hall);
  const click = clickData('Turn on Hall');
  server.setFaults({ hangAt: 'subscribe_entities' });
  void deliver(click);
  await until(() => calls().length > 0);
  phone.kill();
  server.setFaults({});
  await finish(deliver(click));
  expect([calls(), shown()]).toEqual([['light.turn_on'], expect.stringMatching(LIT)]);
});

test('Acceptance check 9: Offline', async () => {
  const { phone, widget, shown, tap } = await benchWith([[tile(HALL), tile('light.living_room')]]);
  const { cards } = phone.report(widget);
  phone.network.type = 'NONE';
  phone.clock.advance(2 * 3_600_000);
  await tap(/^Refresh/);
  expect(phone.report(widget).cards.map(({ texts }) => texts)).toEqual(cards.map(({ texts }) => texts));
  expect(shown()).toMatch(/Hall Off Living room 80%.*offline · updated 2 h ago/);
});

test('with background data blocked a tap reverts, says why, and is not sent when data is back', async () => {
  const { phone, server, widget, shown, until, finish, calls } = await benchWith(hall);
  // Android keeps reporting a network, and fails the app's connections.
  server.setFaults({ refuse: true });
  const task = phone.tap(widget, 'Turn on Hall');
  await until(() => shown().includes('Can’t reach the server'));
  server.setFaults({});
  await finish(task);
  expect(shown()).toMatch(/Hall Off.*offline/);
  await phone.tick(15);
  expect([calls(), shown()]).toEqual([[], expect.not.stringContaining('offline')]);
});

test('a revoked token is tried once over a tap and a day of ticks', async () => {
  const { phone, home, widget, tap, shown } = await benchWith(hall);
  home.revokeToken();
  await tap('Turn on Hall');
  for (let tick = 0; tick < 24 * 12; tick += 1) {
    if (tick % 100 === 0) phone.kill();
    await phone.tick(5);
  }
  expect(home.log.signIns.filter((each) => each === 'rejected')).toHaveLength(1);
  expect(shown()).toContain('Sign-in needed');
  await phone.tap(widget, /^Sign-in needed/);
  expect(phone.openedUris).toEqual(['hawidget://account/account-1']);
});

test('a toggle service on a stale picture does what the picture promised', async () => {
  const action = performs('light.toggle', { target: { entity_id: HALL }, data: { brightness_pct: 40 } });
  const { phone, home, widget, finish, shown, calls } = await benchWith([[tile(HALL, action)]]);
  home.setState(HALL, 'on');
  const task = phone.tap(widget, 'Turn on Hall, Off');
  expect(shown()).toContain('Hall 40%');
  await finish(task);
  expect([calls(), home.state(HALL)?.state]).toEqual([['light.turn_on'], 'on']);
});

test('a script is called by its name, which tells of a failure, with its variables', async () => {
  const target = { entity_id: 'script.good_night' };
  const { home, tap } = await benchWith([
    [tile(HALL, performs('script.turn_on', { target, data: { variables: { minutes: 5 } } }))],
  ]);
  await tap(/^Run Hall/);
  expect(home.log.calls).toEqual([{ domain: 'script', service: 'good_night', data: { minutes: 5 } }]);
});

test.each([
  ['https://example.org/a', 'https://example.org/a'],
  ['spotify:album:1', 'spotify:album:1'],
  ...[
    'javascript:alert(1)',
    ' Java\tScript:alert(1)',
    'intent://x#Intent;end',
    'file:///data',
    'hawidget://configure/1',
    '//example.org',
  ].map((url) => [url, undefined]),
])('a link to %j leads to %s', async (url_path, target) => {
  const { phone, widget } = await benchWith([[tile(HALL, { tap_action: { action: 'url', url_path } })]]);
  await phone.tap(widget, /^Open the link/);
  const link = new URL(phone.openedUris[0]!).searchParams.get('link')!;
  expect(phone.app.linkTarget(widget, link)).toBe(target);
});
