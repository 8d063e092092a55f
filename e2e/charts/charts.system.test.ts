import { isDeepStrictEqual } from 'node:util';
import { expect, inject, test, vi } from 'vitest';
import { connect } from '@/home-assistant/connect';
import { steadyNow } from '@/platform/steady-now';
import { axisReader, barValues, lineOf, marksOf } from '@/scene/chart/testing';
import type { FetchSource, Resource } from '@/snapshot/resource';
import { entityHistory } from '@/snapshot/resources/history';
import { statistics } from '@/snapshot/resources/statistics';
import { lastHours } from '@/time';
import { NodeWebSocket } from '../../tools/demo-server/node-web-socket';
import { DAY, HOUR, TRACKER } from '../../tools/home-assistant/recordings';
import { asAdmin } from '../parity/parity';
import { signedInPhone } from '../setup/signed-in-phone';

// Connecting to an address touches no storage, whose native module Node cannot load.
vi.mock('@/platform/key-value', () => ({}));
vi.mock('@/home-assistant/side-session', () => ({
  openSideSession: () => connect(inject('homeAssistant').url, { token: inject('homeAssistant').userToken }),
}));
vi.stubGlobal('WebSocket', NodeWebSocket);

const [BLUE, YELLOW] = ['#4269d0', '#f4bd4a'];
const iso = (time: number) => new Date(time).toISOString();
const ask = <Reply>(command) => asAdmin((admin) => admin.command<Reply>(command));

/** On a phone whose clock stands at `now`, so that its charts begin at a known moment. */
async function show(name: string, cards: object[], now: number = Date.now()) {
  const dashboardPath = `charts-${name}`;
  await asAdmin((admin) =>
    admin.saveDashboard(dashboardPath, {
      views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }],
    }),
  );
  const phone = await signedInPhone(inject('homeAssistant'), { settings: { timeZone: 'Asia/Tokyo' } });
  phone.clock.stop();
  phone.clock.set(now);
  const widgetId = await phone.addWidget({ width: 400, height: 1200, dashboardPath });
  return { phone, widgetId, cards: phone.report(widgetId).cards };
}

/** With what the server had recorded as they were fetched. Just after the hour it adds a row. */
async function showBeside<Recorded>(name: string, cards: object[], read: (now: number) => Promise<Recorded>) {
  const now = Date.now();
  const given = await read(now);
  const shown = await show(name, cards, now);
  return isDeepStrictEqual(given, await read(now)) ? { ...shown, given } : showBeside(name, cards, read);
}

type Row = Record<'start' | 'change' | 'mean' | 'min' | 'max', number>;

async function recorded(id: string, since: number, period: string, units?: object): Promise<Row[]> {
  const command = { type: 'recorder/statistics_during_period', statistic_ids: [id], period, units };
  return (await ask<Record<string, Row[]>>({ ...command, start_time: iso(since) }))[id]!;
}

/** Paths are drawn to a tenth of a dp, which is under this share of any chart's range here. */
function expectPlotted(plotted: number[], values: number[]) {
  const tolerance = Math.max(...values.map(Math.abs)) / 250;
  expect(values.length).toBeGreaterThan(1);
  expect(
    plotted.map((value, at) => (Math.abs(value - values[at]!) <= tolerance ? values[at] : value)),
  ).toEqual(values);
}

test('Acceptance check 7: Chart settings', async () => {
  const entity = 'sensor.grid_import';
  const configs = [
    {
      type: 'statistics-graph',
      entities: [entity],
      days_to_show: 1,
      chart_type: 'bar',
      stat_types: 'change',
    },
    {
      type: 'custom:mini-graph-card',
      entities: ['sensor.house_power'],
      hours_to_show: 24,
      points_per_hour: 1,
      lower_bound: 0,
      show: { graph: 'bar' },
    },
  ];
  const { cards, given: rows } = await showBeside('settings', configs, (now) =>
    recorded(entity, now - 25 * HOUR, 'hour'),
  );
  expectPlotted(barValues(cards[0]!.nodes, BLUE), rows.map((row) => row.change).filter(Boolean));

  const clock = cards[0]!.texts.filter((text) => /^\d\d:00$|^\w{3} \d+$/.test(text));
  const hours = clock.map((text) => parseInt(text) || 0);
  const stepHours = (hours[1]! - hours[0]! + 24) % 24;
  expect(new Set(hours).size * stepHours).toBeGreaterThanOrEqual(24 - stepHours);
  expect((clock.length - 1) * stepHours).toBeLessThanOrEqual(24);
  expect(marksOf(cards[1]!.nodes).flatMap(({ shapes }) => shapes)).toHaveLength(24);
});

test("daily bars are the server's changes, converted to the first statistic's unit", async () => {
  const config = {
    type: 'statistics-graph',
    chart_type: 'bar-stack',
    stat_types: ['change'],
    period: 'day',
    days_to_show: 7,
  };
  const entities = ['sensor.gas_meter', 'sensor.water_meter'];
  const {
    cards: [card],
    given,
  } = await showBeside('daily', [{ ...config, entities }], (now) =>
    Promise.all(entities.map((id) => recorded(id, now - 169 * HOUR, 'day', { volume: 'm³' }))),
  );
  const changes = given
    .flat()
    .map((row) => row.change)
    .filter(Boolean);
  expect(card!.texts).toContain('m³');
  expectPlotted([...barValues(card!.nodes, BLUE), ...barValues(card!.nodes, YELLOW)], changes);
});

test("a line passes through the server's daily means", async () => {
  const entity = 'sensor.garden_temperature';
  const config = { type: 'statistics-graph', entities: [entity], period: 'day' };
  const {
    cards: [card],
    given,
  } = await showBeside('means', [config], (now) => recorded(entity, now - 30 * DAY - HOUR, 'day'));
  const means = given.map((row) => row.mean);
  const plotted = lineOf(card!.nodes, BLUE)
    .flat()
    .map(({ y }) => axisReader(card!.nodes)(y));
  expectPlotted(plotted.slice(0, means.length), means);
});

test("a history graph steps through the server's states", async () => {
  const entity = 'sensor.house_power';
  const config = { type: 'history-graph', entities: [entity], hours_to_show: 12 };
  const command = { type: 'history/history_during_period', entity_ids: [entity] };
  const {
    cards: [card],
    given: reply,
  } = await showBeside('states', [config], (now) =>
    ask<Record<string, { s: string }[]>>({ ...command, start_time: iso(now - 12 * HOUR) }),
  );
  const changes = (values: number[]) => values.filter((value, at) => value !== values[at - 1]);
  const plotted = lineOf(card!.nodes, BLUE)
    .flat()
    .map(({ y }) => axisReader(card!.nodes)(y));
  expectPlotted(changes(plotted), changes(reply[entity]!.map(({ s }) => Number(s))));
});

test('a week of history refreshed 15 minutes later moves under a twentieth of its bytes', async () => {
  const entities = ['sensor.house_power', 'sensor.garden_temperature', 'sensor.living_room_humidity'];
  async function fetchTwice(name, card) {
    const { phone, widgetId, cards } = await show(name, [card]);
    const received = () => phone.connections.reduce((total, { receivedBytes }) => total + receivedBytes, 0);
    const sent = () => phone.connections.flatMap((connection) => connection.sent);
    const [cold, coldCommands] = [received(), sent().length];
    phone.clock.advance(HOUR / 4);
    await phone.refreshUnasked(widgetId);
    const asked = sent()
      .slice(coldCommands)
      .map(({ type }) => type);
    return { cold, warm: received() - cold, asked, before: cards[0], after: phone.report(widgetId).cards[0] };
  }
  const chart = await fetchTwice('week', { type: 'history-graph', entities, hours_to_show: 168 });
  // The same entities without a series, so that what every refresh costs can be taken off.
  const rest = await fetchTwice('week-plain', { type: 'glance', entities });

  expect(chart.asked.filter((type) => /^(history|recorder)/.test(type))).toEqual([
    'history/history_during_period',
  ]);
  expect(chart.warm - rest.warm).toBeLessThan((chart.cold - rest.cold) / 20);
  expect(chart.after.texts.slice(-2)).toEqual(chart.before.texts.slice(-2));
});

const cases: Record<string, (range: { name: string; start: number; end: number }) => Resource<object>> = {
  states: (range) => entityHistory('sensor.house_power', range),
  attributes: (range) => entityHistory(TRACKER, range, ['latitude', 'longitude']),
  hours: (range) => statistics('sensor.grid_import', { range, period: 'hour', types: ['change', 'sum'] }),
  days: (range) =>
    statistics('sensor.garden_temperature', { range, period: 'day', types: ['min', 'mean', 'max'] }),
};

test.each(Object.keys(cases))('fetching %s bit by bit equals fetching them whole', async (name) => {
  const { url, userToken: token } = inject('homeAssistant');
  const session = await connect(url, { token });
  const last = Math.floor(Date.now() / HOUR) * HOUR - DAY / 2;
  const fetchAt = async (end: number, previous?: object) => {
    const resource = cases[name]!({ ...lastHours(end, 48), end });
    const source = {
      session,
      previous,
      now: end + 1,
      deadline: steadyNow() + 20_000,
      onProgress: () => undefined,
    };
    return JSON.parse(JSON.stringify(await resource.fetch(source as FetchSource<object>)));
  };
  try {
    let stored;
    for (const hoursAgo of [20, 13.3, 13, 4.75, 0.25, 0])
      stored = await fetchAt(last - hoursAgo * HOUR, stored);
    const whole = await fetchAt(last);
    expect((whole.times ?? whole.starts).length).toBeGreaterThan(1);
    const marks = { fetchedWholeAt: 0, completeUntil: 0 };
    expect({ ...stored, ...marks }).toEqual({ ...whole, ...marks });
  } finally {
    session.close();
  }
});
