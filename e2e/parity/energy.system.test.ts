import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { barValues } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { HOUR } from '../../tools/home-assistant/recordings';
import { startHomeAssistant } from '../../tools/home-assistant/server';
import { zoneAtHour } from '../../tools/test/zone-at-hour';
import { readBadges } from '../frontend/badges';
import { onBothSides } from './both-sides';
import { addCarbonSensor, extendEnergy, WITH_BATTERY, WITH_DIRECTIONS } from './energy-home';

const WORDED = [
  'energy-distribution',
  'energy-grid-balance',
  'energy-sources-table',
  'energy-grid-neutrality-gauge',
  'energy-solar-consumed-gauge',
  'energy-self-sufficiency-gauge',
  'energy-carbon-consumed-gauge',
];
const BARRED = [
  'energy-usage-graph',
  'energy-solar-graph',
  'energy-gas-graph',
  'energy-water-graph',
  'energy-devices-detail-graph',
];
const SANKEYS = [
  'energy-sankey',
  'power-sankey',
  'water-sankey',
  'water-flow-sankey',
  'gas-sankey',
  'gas-flow-sankey',
];
const TYPES = [
  'energy-date-selection',
  ...WORDED,
  ...BARRED,
  'power-sources-graph',
  'energy-devices-graph',
  ...SANKEYS,
];

const options = (type) => ({
  title: 'Day',
  link_dashboard: true,
  expand_legend: true,
  group_by_area: false,
  group_by_floor: false,
  // A tall chart has room for its whole legend, and its bars can be read back closely.
  ...(BARRED.includes(type) && { grid_options: { rows: 9 } }),
});
const VIEW = {
  type: 'sections',
  badges: ['power-total', 'gas-total', 'water-total'].map((type) => ({ type })),
  sections: [
    {
      type: 'grid',
      cards: [{ type: 'energy-compare' }, ...TYPES.map((type) => ({ type, ...options(type) }))],
    },
  ],
};

let server;
let admin;

async function stopServer() {
  admin?.close();
  await server?.stop();
}

async function startServer() {
  await stopServer();
  server = await startHomeAssistant();
  await addCarbonSensor(server);
  admin = await connectAdmin(server.url, server.adminToken);
  await extendEnergy(admin);
  await admin.saveDashboard('parity-energy', { views: [VIEW] });
}

afterAll(stopServer);

/** The server compiles an hour's statistics ten seconds after its end. */
const COMPILED_AFTER_MS = 15_000;
const isSeededThisHour = () =>
  server && Math.floor((server.seededAt - COMPILED_AFTER_MS) / HOUR) === Math.floor(Date.now() / HOUR);

/** Each hour adds to the day, so a reading in a later hour than the seeding is made again on a new server. */
async function readWith(preferences, hour) {
  while (!isSeededThisHour()) await startServer();
  await admin.command({ type: 'energy/save_prefs', ...preferences });
  const sides = await readBothSides(zoneAtHour(hour));
  return isSeededThisHour() ? sides : readWith(preferences, hour);
}

/** What the frontend hands to its canvas for a card. */
const plotted = (page, type, tag) =>
  page.locator(`hui-${type}-card ${tag}`).evaluate((chart) => JSON.parse(JSON.stringify(chart.data)));

async function readBothSides(timeZone) {
  return onBothSides('parity-energy', { server, timeZone }, async (read, { page, scene }) => {
    await page.locator('hui-energy-sources-table-card table').waitFor();
    const { frontend, widget } = await read();
    const groups = nodesOf(scene().nodes, 'group');
    const charts = {};
    for (const type of [...BARRED, 'energy-devices-graph'])
      charts[type] = await plotted(page, type, 'ha-chart-base');
    for (const type of SANKEYS) charts[type] = await plotted(page, type, 'ha-sankey-chart');
    return {
      frontend: frontend.flat(),
      widget: widget.flat(),
      charts,
      // The frontend's own label is a day early where the browser's zone is east of the server's.
      frontendDay: await page
        .locator('hui-energy-sources-table-card')
        .evaluate((card) =>
          card._data.start.toLocaleDateString('en', { weekday: 'short', month: 'short', day: 'numeric' }),
        ),
      nodes: (type) => groups.find(({ card }) => card?.type === type).children,
      frontendBadges: await readBadges(page),
      widgetBadges: groups.filter(({ role }) => role === 'badge').map(({ children }) => textsOf(children)),
    };
  });
}

const amountsIn = (texts) =>
  texts.flatMap((text) => {
    const [, digits, unit] = /^([\d,.]+) (\S+)$/.exec(text) ?? [];
    return digits ? Number(digits.replace(/,/g, '')) * (unit === 'kW' ? 1000 : 1) : [];
  });
const sorted = (numbers) => [...numbers].sort((one, other) => one - other);
const near = (numbers, tolerance) =>
  numbers.map((number) =>
    expect.toSatisfy((other) => Math.abs(other - number) <= tolerance, `near ${number}`),
  );

/** Seeded sums often end in exactly a half, which the noise of floating point rounds either way. */
function toLastDigit(text) {
  const parts = (each) => /^(-?€?)(\d[\d,]*(?:\.\d+)?)( ?\S*)$/.exec(each)?.slice(1) ?? [];
  const [sign, digits, unit] = parts(text);
  if (!digits) return text;
  const step = (shown) => 10 ** -(shown.split('.')[1]?.length ?? 0);
  return expect.toSatisfy((other) => {
    const [otherSign, otherDigits, otherUnit] = parts(other);
    if (otherSign !== sign || otherUnit !== unit) return false;
    const apart = Math.abs(otherDigits.replace(/,/g, '') - digits.replace(/,/g, ''));
    return other === text || (apart > 0 && apart <= 1.001 * Math.min(step(digits), step(otherDigits)));
  }, text);
}

describe.each([
  ['a battery, costs and nested devices', WITH_BATTERY, 13],
  ['yesterday’s figures in the first hour', WITH_BATTERY, 0],
  ['a home meter and a battery metered by direction', WITH_DIRECTIONS, 20],
])('parity with the frontend: energy with %s', (_, preferences, hour) => {
  let sides;
  const textsOn = (side, type) => sides[side].find((card) => card.type === type).texts;

  beforeAll(async () => {
    sides = await readWith(preferences, hour);
  }, 600_000);

  test('the same cards are shown, as wide', () => {
    const outline = (cards) => cards.map(({ type, box }) => [type, Math.round(box.width)]);
    expect(sides.widget.map(({ type }) => type)).toEqual(TYPES);
    expect(outline(sides.widget)).toEqual(outline(sides.frontend));
  });

  test('the date is the one that the frontend opens at', () => {
    expect(textsOn('widget', 'energy-date-selection')[0]).toContain(sides.frontendDay);
  });

  test.each(WORDED)('%s has the same texts', (type) => {
    expect(textsOn('frontend', type).join()).toMatch(/\d/);
    expect(textsOn('widget', type)).toEqual(textsOn('frontend', type).map(toLastDigit));
  });

  test.each([...BARRED, 'power-sources-graph'])('%s has the same totals and legend', (type) => {
    expect(textsOn('frontend', type).join()).toMatch(/\d/);
    const given = textsOn('frontend', type).filter((text) => text !== 'Less');
    expect(textsOn('widget', type)).toEqual(expect.arrayContaining(given.map(toLastDigit)));
  });

  test.each(BARRED)('%s has bars of the same lengths', (type) => {
    const nodes = sides.nodes(type);
    const colors = new Set(
      nodesOf(nodes, 'vector').flatMap(({ paths }) => paths.flatMap(({ fill }) => fill ?? [])),
    );
    const drawn = [...colors].flatMap((color) => barValues(nodes, color));
    const given = sides.charts[type]
      .filter((series) => series.type === 'bar')
      .flatMap(({ data }) => data.map((bar) => (bar.value ?? bar)[1]));
    const tolerance = Math.max(...given.map(Math.abs)) / 50;
    // Bars too short to be read back are left out by taking as many of the longest from each side.
    const count = given.filter((value) => Math.abs(value) > 2 * tolerance).length;
    const longest = (values) => sorted(values.map(Math.abs)).slice(-count);
    const net = (values) => values.reduce((all, value) => all + value, 0);
    expect(count).toBeGreaterThan(0);
    expect(longest(drawn)).toEqual(near(longest(given), tolerance));
    expect([net(drawn)]).toEqual(near([net(given)], tolerance * Math.sqrt(given.length)));
  });

  test('energy-devices-graph has the same amounts', () => {
    const given = sides.charts['energy-devices-graph'][0].data.map(({ value }) => value[0]);
    expect(given).toHaveLength(2);
    expect(amountsIn(textsOn('widget', 'energy-devices-graph'))).toEqual(near(given, 0.0051));
  });

  test.each(SANKEYS)('%s has the same amounts', (type) => {
    // The widget always draws the home, where the frontend may lead a lone source straight to its devices.
    const distinct = (values) => sorted(new Set(values.filter(Boolean)));
    const digits = type === 'power-sankey' ? 0 : 2;
    const given = sides.charts[type].nodes.map(({ value }) => Number(value.toFixed(digits)));
    expect(distinct(given).length).toBeGreaterThan(0);
    expect(distinct(amountsIn(textsOn('widget', type)))).toEqual(near(distinct(given), 1.1 * 10 ** -digits));
  });

  test('the badges have the same texts', () => {
    expect(sides.frontendBadges).toHaveLength(3);
    expect(sides.widgetBadges).toEqual(sides.frontendBadges.map(({ texts }) => texts));
  });
});
