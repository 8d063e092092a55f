import { expect, test, vi } from 'vitest';
import { dashboardOf, tile } from '../taps/bench';
import { STARTING } from './catalogue';
import { CARDS, LAMP, rigWith } from './rig';
import { quiet } from './still-time';

const AIR = 'sensor.living_room_temperature';
const refusing = (code, ...types) => ({
  fail: Object.fromEntries(types.map((type) => [type, { code, message: 'Not here.' }])),
});

test('without a recorder the charts say so, and the rest of the view is up to date', async () => {
  const charts = [
    { type: 'history-graph', entities: [AIR] },
    // Days are asked for at each refresh, and hours only when one has ended.
    { type: 'statistics-graph', entities: [AIR], period: 'day' },
  ];
  const { phone, home, server, widget, refresh } = await rigWith([...CARDS, ...charts]);
  const chartTexts = () =>
    phone
      .report(widget)
      .cards.slice(2)
      .map(({ texts }) => texts.join(' '));
  const drawn = chartTexts();
  const recorder = [
    'history/history_during_period',
    'recorder/statistics_during_period',
    'recorder/get_statistics_metadata',
  ];
  server.setFaults(refusing('unknown_command', ...recorder));
  home.setState(LAMP, 'on');
  await refresh();
  expect(phone.report(widget).cards[0].texts).toEqual(['Lamp', '100%']);
  expect(phone.report(widget).footer).toMatch(/^updated just now/);
  expect(chartTexts()).toEqual([
    expect.stringMatching(/history|record/i),
    expect.stringMatching(/history|record|statistics/i),
  ]);

  server.setFaults({});
  await refresh();
  expect(chartTexts()).toEqual(drawn);
});

test('any one command of the demo dashboard may be missing, but for those of states and dashboards', async () => {
  const { phone, home, server, widget, shown, refresh } = await rigWith([
    ...CARDS,
    tile('climate.thermostat', { features: [{ type: 'target-temperature' }] }),
    { type: 'weather-forecast', entity: 'weather.home', forecast_type: 'daily' },
    { type: 'markdown', content: '{{ 1 + 1 }}' },
    { type: 'todo-list', entity: 'todo.shopping_list' },
    { type: 'calendar', entities: ['calendar.household'] },
    { type: 'logbook', target: { entity_id: [LAMP] } },
    tile(AIR, { visibility: [{ condition: 'template', value_template: '{{ true }}' }] }),
  ]);
  const types = new Set(home.log.commands.map(({ type }) => type));
  const optional = [...types].filter(
    (type) => !['subscribe_entities', 'lovelace/config', 'get_panels'].includes(type),
  );
  expect(optional.length).toBeGreaterThan(10);
  for (const type of optional) {
    phone.app.cacheOf('account-1').clear();
    server.setFaults(refusing('unknown_command', type));
    await refresh();
    expect(shown(), type).toMatch(/^Lamp off .* updated just now/i);
    expect(
      phone.report(widget).cards.filter(({ drawn }) => drawn === 'error'),
      type,
    ).toEqual([]);
  }
});

test('registry entries that are refused leave the precision as it was', async () => {
  const { home, server, shown, refresh } = await rigWith([tile(AIR, { name: 'Air' })]);
  home.setState(AIR, '21.4567');
  server.setFaults(refusing('unauthorized', 'config/entity_registry/get_entries'));
  await refresh();
  expect(shown()).toContain('Air 21.5 °C');
});

test.each([null, 7, { s: 7 }, { s: 'on', a: null, lc: 'noon' }])(
  'the state %j fails alone',
  async (state) => {
    const { home, server, shown, refresh } = await rigWith();
    const spoil = (key, value) => (key === 'binary_sensor.hall_motion' ? state : value);
    server.setFaults({ rewrite: (frame) => [JSON.stringify(JSON.parse(frame, spoil))] });
    home.setState(LAMP, 'on');
    await refresh();
    expect(shown()).toMatch(/^Lamp 100% Hall Unavailable updated just now/);
  },
);

test('a dashboard that is refused concerns its own widget, which then backs off', async () => {
  const { phone, home, server, shown, run } = await rigWith();
  home.setDashboard(dashboardOf(CARDS), 'second-board');
  const other = await phone.addWidget({ dashboardPath: 'second-board', refreshMinutes: null });
  server.setFaults(refusing('error', 'lovelace/config'));
  await run(phone.tick(15));
  expect(shown()).toContain('refused');
  expect(phone.texts(other).join(' ')).not.toContain('offline');
  const before = server.connections.total;
  for (let tick = 0; tick < 12; tick += 1) await run(phone.tick(5));
  expect(server.connections.total - before).toBeLessThanOrEqual(4);
});

test('a dashboard that is gone is said to be', async () => {
  const { phone, home, widget, shown, refresh } = await rigWith();
  home.setDashboard(dashboardOf(CARDS), 'second-board');
  await phone.configureWidget(widget, { dashboardPath: 'second-board' });
  home.setDashboard(null, 'second-board');
  await refresh();
  expect(shown()).toContain('View not found');
});

test('asking whether the server has started costs a warm refresh no round trip', async () => {
  const { phone, server, widget, run } = await rigWith();
  server.setFaults({ delayMs: 1000 });
  // The greeting, the verdict on the token, and one round trip.
  expect(await run(phone.refreshUnasked(widget))).toBe(3000);
});

test('the open app does not follow a starting server into showing its entities as unavailable', async () => {
  const { phone, home, server, widget, shown } = await rigWith();
  const stop = phone.app.followLive();
  await quiet(phone);
  server.setFaults(STARTING);
  server.dropConnections();
  const pass = async (seconds) => {
    for (let second = 0; second < seconds; second += 1)
      await quiet(phone).then(() => phone.clock.advance(1000));
  };
  await pass(20);
  expect(shown()).toMatch(/^Lamp Off .* Home Assistant is starting/);
  home.setState(LAMP, 'on');
  server.setFaults({});
  await pass(65);
  expect(shown()).toMatch(/^Lamp 100% .* live/);
  expect(JSON.stringify(phone.pictures(widget))).not.toContain('Unavailable');
  stop();
  await vi.waitFor(() => expect(server.connections.open).toBe(0), 30_000);
});
