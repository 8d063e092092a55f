import { once } from 'node:events';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket, { WebSocketServer } from 'ws';
import { openLink } from '../../tools/bench/link';
import { HOUR } from '../../tools/home-assistant/recordings';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';

// Writing a meter's past holds up the recorder.
const own = setUpOwnServer();

const PARTIAL = 'Partly loaded';
const lamp = { type: 'tile', entity: 'light.ceiling_lights' };
const unique = (name) => `${name}_${Date.now().toString(36)}`;
const secondsAgo = (hours) => Math.floor((Date.now() - hours * HOUR) / 1000);

async function rig(url = own.url) {
  const { admin } = own;
  const link = await openLink(url);
  onTestFinished(() => link.close());
  const phone = await signedInPhone({ ...own, url: link.url });
  const save = (path, cards) =>
    admin.saveDashboard(path, { views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }] });
  /** The widget starts with a lamp alone, and meets the cards at its next refresh. */
  async function widgetOf(...cards) {
    const dashboardPath = unique('long-series');
    await save(dashboardPath, [lamp]);
    const id = await phone.addWidget({ width: 400, height: 900, dashboardPath });
    await save(dashboardPath, [lamp, ...cards]);
    return id;
  }
  const stored = (entityId) => {
    const entry = [...phone.disk.stores.get('cache')].find(([key]) => key.includes(`/history/${entityId}/`));
    return entry && JSON.parse(entry[1]).value;
  };
  const isOnline = (id) => phone.texts(id).some((text) => text.startsWith('updated just now'));
  return { admin, link, phone, widgetOf, stored, isOnline };
}

/** Stands before the server, and keeps back its answers about history until they are released. */
async function holdingHistory() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const proxy = new WebSocketServer({ host: '127.0.0.1', port: 0 }).on('connection', (client) => {
    const server = new WebSocket(`${own.url.replace('http', 'ws')}/api/websocket`);
    const held = new Set();
    client.on('message', (data) => {
      const { id, type } = JSON.parse(String(data));
      if (type.startsWith('history/')) held.add(id);
      server.send(String(data));
    });
    server.on('message', (data) => {
      for (const message of [JSON.parse(String(data))].flat())
        void (held.has(message.id) ? released : Promise.resolve()).then(() =>
          client.send(JSON.stringify(message)),
        );
    });
    server.on('error', () => client.close());
    client.on('close', () => server.close());
  });
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  return { url: `http://127.0.0.1:${proxy.address().port}`, release };
}

test('a lamp is drawn beside a graph whose history first answers after 12 s, and then the graph', async () => {
  const { url, release } = await holdingHistory();
  const { phone, widgetOf, isOnline } = await rig(url);
  const id = await widgetOf({ type: 'history-graph', entities: ['sensor.garden_temperature'] });
  phone.clock.stop();
  const refreshed = phone.refreshUnasked(id);
  await expect.poll(() => phone.connections.at(-1).sent.at(-1)?.type).toMatch(/^(history|frontend)/);
  await expect.poll(() => (phone.clock.advance(50), phone.texts(id))).toContain('Loading…');
  expect([isOnline(id), phone.texts(id)]).toEqual([true, expect.arrayContaining(['Ceiling Lights'])]);
  phone.clock.advance(12_000);
  release();
  await refreshed;
  expect(phone.texts(id)).toContain('°C');
  expect(phone.texts(id).join()).not.toMatch(/Load|loaded|no history|up to date/);
});

test('a day of two busy meters comes bit by bit at 1 Mbit/s, and holds up no call and no other widget', async () => {
  const { admin, link, phone, widgetOf, stored, isOnline } = await rig();
  const meters = [unique('sensor.raw_a'), unique('sensor.raw_b')];
  for (const meter of meters) await admin.addMeter(meter, { hours: 24, spike: secondsAgo(20) });
  const thermostat = { type: 'tile', entity: 'climate.heatpump', features: [{ type: 'target-temperature' }] };
  const target = async () => (await admin.state(thermostat.entity)).attributes.temperature;
  const healthy = await widgetOf(thermostat);
  await phone.refreshUnasked(healthy);
  const id = await widgetOf({ type: 'custom:mini-graph-card', entities: meters, show: { extrema: true } });
  const knownSince = () => stored(meters[0])?.missing?.at(-1)[1] ?? Infinity;
  const hasSpike = () => phone.texts(id).some((text) => /^9,?000/.test(text));
  Object.assign(link, { bitsPerSecond: 1e6, roundTripMs: 100 });

  void phone.refreshUnasked(id);
  await expect.poll(knownSince).toBeLessThan(Date.now() - HOUR);
  await expect.poll(() => phone.texts(id)).toContain(PARTIAL);
  expect(isOnline(id)).toBe(true);
  phone.kill();
  const reached = knownSince();

  const refreshed = phone.refreshUnasked(id);
  await expect.poll(knownSince).toBeLessThan(reached);
  // What is now on its way would take minutes.
  link.bitsPerSecond = 50_000;
  const before = await target();
  await phone.refreshUnasked(healthy);
  expect(isOnline(healthy)).toBe(true);
  const tapped = phone.tap(healthy, /^Raise/);
  await expect.poll(target).toBeGreaterThan(before);
  expect([knownSince() < Infinity, hasSpike()]).toEqual([true, false]);

  Object.assign(link, { bitsPerSecond: Infinity, roundTripMs: 0 });
  await Promise.all([refreshed, tapped]);
  await phone.refreshUnasked(id);
  expect([phone.texts(id).includes(PARTIAL), hasSpike()]).toEqual([false, true]);
  phone.kill();
  const connections = phone.connections.length;
  await phone.refreshUnasked(id);
  expect(
    phone.connections
      .slice(connections)
      .map(({ sent }) => sent.filter(({ entity_ids, start_time }) => entity_ids && start_time).length),
  ).toEqual([1]);
});

test('statistics bring a busy meter in a twentieth of the bytes, with its spike, its gap and its latest value', async () => {
  const { admin, link, phone, widgetOf, stored } = await rig();
  const [entity, gap] = [unique('sensor.outlined'), [secondsAgo(9), secondsAgo(8.7)]];
  const past = { hours: 24, statistics: true, spike: secondsAgo(20), gap_start: gap[0], gap_end: gap[1] };
  await admin.addMeter(entity, past);
  async function bytesOf(card) {
    const id = await widgetOf(card);
    const before = link.bytesBetween(0);
    await phone.refreshUnasked(id);
    expect(phone.texts(id)).not.toContain(PARTIAL);
    return link.bytesBetween(0) - before;
  }
  const plain = await bytesOf({ type: 'sensor', entity });
  const outlined = await bytesOf({ type: 'sensor', entity, graph: 'line' });
  const { times, states } = stored(entity);
  const at = states.indexOf('unavailable');
  expect(times.slice(at, at + 2).map((time) => Math.floor(time / 1000))).toEqual(gap);
  expect([Math.max(...states.map(Number).filter(Boolean)), states.at(-1)]).toEqual([9000, '555.5']);
  const raw = await bytesOf({ type: 'custom:mini-graph-card', entities: [entity], show: { average: true } });
  expect(outlined - plain).toBeLessThan((raw - plain) / 20);
});

test.each(['refreshUnasked', 'refresh'])(
  '%s shows statistics that were corrected days ago',
  async (refresh) => {
    const { admin, phone, widgetOf } = await rig();
    const [meter, level] = [unique('test:meter'), unique('sensor.level')];
    const first = Math.floor(Date.now() / HOUR) * HOUR - 120 * HOUR;
    const hours = range(110).map((at) => ({ start: first + at * HOUR, sum: at, mean: 10 }));
    const metadata = { statistic_id: meter, source: 'test', name: 'Meter', has_sum: true, mean_type: 0 };
    await admin.command({
      type: 'recorder/import_statistics',
      metadata: { ...metadata, unit_class: 'energy', unit_of_measurement: 'kWh' },
      stats: hours.map(({ start, sum }) => ({ start: new Date(start), sum })),
    });
    await admin.importWatts(level, hours);
    const graph = { type: 'statistics-graph', days_to_show: 7 };
    const id = await widgetOf(
      { ...graph, entities: [meter], stat_types: 'change', chart_type: 'bar' },
      { ...graph, entities: [level], stat_types: 'mean' },
    );
    const highest = () =>
      phone
        .report(id)
        .cards.slice(1)
        .map(({ texts }) => Math.max(...texts.filter((text) => /^[\d.]+$/.test(text)).map(Number)) >= 500);
    await phone.refreshUnasked(id);
    expect(highest()).toEqual([false, false]);
    await phone.refreshUnasked(id);
    const asked = phone.connections.at(-1).sent.filter(({ period }) => period === 'hour');
    expect(asked.map(({ start_time }) => Date.parse(start_time))).toEqual(Array(2).fill(hours.at(-1).start));

    const start_time = new Date(hours[40].start);
    const adjustment = {
      statistic_id: meter,
      start_time,
      adjustment: 500,
      adjustment_unit_of_measurement: 'kWh',
    };
    await admin.command({ type: 'recorder/adjust_sum_statistics', ...adjustment });
    await admin.importWatts(level, [{ ...hours[40], mean: 600 }]);
    // The recorder works in order, so this returns once both corrections are written.
    await admin.importWatts(unique('sensor.marker'), [hours[0]]);
    await phone[refresh](id);
    expect(highest()).toEqual([true, true]);
  },
);
