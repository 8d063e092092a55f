import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sourceColor } from '@/cards/kit/energy/colors';
import { flowsOf, solarShareUsed, SUPPLIERS } from '@/cards/kit/energy/model/flows';
import { seriesContext } from '@/cards/kit/series/testing';
import { cardKind, cardTypes } from '@/cards/registry';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import * as v from '@/libraries/valibot';
import { axisReader, barValues, lineOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { energySetup, solarForecasts } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';
import { HOUR } from '@/time';

const MIDNIGHT = TEST_NOW - 12 * HOUR;
const SEED = { seed: 7, numRuns: 100 };

const setupOf = (prefs, cost_sensors = {}) =>
  energySetup.fetch({
    session: {
      command: async ({ type }, reply) => v.parse(reply, type === 'energy/info' ? { cost_sensors } : prefs),
    },
  });

const hours = (change, from = MIDNIGHT) => ({
  starts: change.map((_, at) => from + at * HOUR),
  minutes: change.map(() => 60),
  values: { change },
});

async function homeWith(prefs, series, more = {}) {
  const resources = [
    [energySetup, await setupOf(prefs)],
    [serverConfig, { unitSystem: { length: 'km' }, currency: 'EUR', locationName: 'Home' }],
    ...(more.resources ?? []),
  ];
  const stored = Object.entries(series).map(([id, each]) => [`statistics/${id}`, each]);
  return {
    ...seriesContext({ resources, entities: more.entities }, Object.fromEntries(stored)),
    now: more.now ?? TEST_NOW,
  };
}

const draw = (type, context, config = {}) => drawCard(cardKind(type)(config, context), 364);
const GRID = { type: 'grid', stat_energy_from: 'in', stat_energy_to: 'out' };

describe('preferences', () => {
  test('a grid of lists, from before 2026.3, reads as a present one does', async () => {
    const old = {
      type: 'grid',
      flow_from: [{ stat_energy_from: 'in', stat_cost: null }],
      flow_to: [{ stat_energy_to: 'out', stat_compensation: 'earned' }],
      power: [{ stat_rate: 'watts' }],
    };
    const present = { ...GRID, stat_cost: null, stat_compensation: 'earned', stat_rate: 'watts' };
    const setup = await setupOf({ energy_sources: [old], device_consumption: [] }, { in: 'paid' });
    expect(setup).toEqual(await setupOf({ energy_sources: [present] }, { in: 'paid' }));
    expect(setup.meters.map(({ id, takes, cost }) => [id, takes, cost])).toEqual([
      ['in', false, 'paid'],
      ['out', true, 'earned'],
    ]);
    expect(setup.rates).toMatchObject([{ id: 'watts', type: 'grid' }]);
  });

  test('two tariffs of an old grid are two rows', async () => {
    const flow_from = [{ stat_energy_from: 'peak' }, { stat_energy_from: 'night' }];
    const context = await homeWith(
      { energy_sources: [{ type: 'grid', flow_from }] },
      { peak: hours([1, 2]), night: hours([4]) },
    );
    expect(textsOf(draw('energy-sources-table', context)).slice(2).join()).toBe(
      'peak,3 kWh,night,4 kWh,Grid total,7 kWh',
    );
  });

  test.each([
    ['never set up', { code: 'not_found', message: '' }, 'Energy is not set up'],
    ['not fetched yet', undefined, 'Energy'],
  ])('a server whose energy is %s', (_, failure, title) => {
    const context = testContext();
    context.home.failure = () => failure;
    expect(textsOf(draw('energy-usage-graph', context))[0]).toBe(title);
  });

  test('preferences that were emptied count as not set up', async () => {
    const context = await homeWith({ energy_sources: [] }, {});
    expect(textsOf(draw('energy-distribution', context))[0]).toBe('Energy is not set up');
  });
});

describe('the day', () => {
  const yesterday = { in: hours([2, 3], MIDNIGHT - 2 * HOUR), out: hours([1], MIDNIGHT - HOUR) };

  test('no total is shown while one of its meters is missing', async () => {
    const context = await homeWith({ energy_sources: [GRID] }, { in: hours([2]) });
    expect(textsOf(draw('energy-grid-balance', context)).join()).not.toMatch(/\d/);
  });

  test('is yesterday until one o’clock, and says so', async () => {
    const context = await homeWith({ energy_sources: [GRID] }, yesterday, { now: MIDNIGHT + HOUR - 1 });
    expect(textsOf(draw('energy-date-selection', context))[0]).toBe('Yesterday · Tue, Jun 16');
    expect(textsOf(draw('energy-grid-balance', context)).at(-1)).toBe('4 kWh');
  });

  test('stored hours of yesterday never count for today', async () => {
    const context = await homeWith({ energy_sources: [GRID] }, yesterday, { now: MIDNIGHT + HOUR });
    expect(textsOf(draw('energy-date-selection', context))[0]).toBe('Today · Wed, Jun 17');
    expect(textsOf(draw('energy-grid-balance', context)).at(-1)).toBe('—');
  });

  test('the solar forecast is a line through the day’s hours', async () => {
    const wh_hours = {
      '2026-06-17T10:00:00Z': 500,
      '2026-06-17T11:00:00Z': 900,
      '2026-06-18T10:00:00Z': 700,
    };
    const solar = { type: 'solar', stat_energy_from: 'sun', config_entry_solar_forecast: ['roof'] };
    const resources = [[solarForecasts, { roof: { wh_hours } }]];
    const context = await homeWith({ energy_sources: [solar] }, { sun: hours([0.2]) }, { resources });
    const [[first, second, ...rest]] = lineOf(draw('energy-solar-graph', context), context.theme.text);
    expect(second.y).toBeLessThan(first.y);
    expect(rest).toEqual([]);
  });
});

describe('graphs', () => {
  const rounded = (values) => values.map((value) => Math.round(value * 10) / 10 + 0);
  const means = (mean) => ({
    starts: mean.flatMap((value, at) => (value === null ? [] : MIDNIGHT + at * HOUR)),
    minutes: mean.flatMap((value) => (value === null ? [] : 60)),
    values: { mean: mean.filter((value) => value !== null) },
  });
  const RATES = ['grid', 'solar', 'battery'].map((type) => ({
    type,
    stat_energy_from: type,
    stat_rate: `sensor.${type}`,
  }));
  const POWER = {
    'sensor.grid': means([2, 2, 2]),
    'sensor.solar': means([-1, 1, 1]),
    'sensor.battery': means([-1, null, -1]),
  };
  const levels = (nodes, color) => rounded(lineOf(nodes, color)[0].map(({ y }) => axisReader(nodes)(y)));

  test('the use is unknown where the battery has no statistic, and solar power is never negative', async () => {
    const context = await homeWith({ energy_sources: RATES }, POWER);
    const nodes = draw('power-sources-graph', context);
    expect(levels(nodes, sourceColor(context.theme, 'battery'))).toEqual([-1, 0, -1]);
    const runs = lineOf(nodes, context.theme.text);
    expect(rounded(runs.map(([{ y }]) => axisReader(nodes)(y)))).toEqual([1, 2]);
  });

  test('the sources stand in where the home’s own sensor has no statistic', async () => {
    const energy_sources = [...RATES, { type: 'home', stat_rate: 'sensor.home' }];
    const context = await homeWith(
      { energy_sources },
      { ...POWER, 'sensor.battery': means([0, 0, 0]), 'sensor.home': means([4, null, 4]) },
    );
    expect(levels(draw('power-sources-graph', context), context.theme.text)).toEqual([4, 3, 4]);
  });

  test('the power legend keeps a sign, and has no figure for an unavailable sensor', async () => {
    const entities = Object.entries({ grid: '300', solar: '-5', battery: 'unavailable' }).map(([id, state]) =>
      testEntity(`sensor.${id}`, state, { unit_of_measurement: 'W' }),
    );
    const context = await homeWith({ energy_sources: RATES }, POWER, { entities });
    expect(textsOf(draw('power-sources-graph', context)).slice(-6).join()).toBe(
      'Solar,-5 W,Grid,300 W,Battery,Consumption',
    );
  });

  test('tariffs stay apart beside a battery, except in an hour in which both may have charged it', async () => {
    const energy_sources = [
      { type: 'grid', stat_energy_from: 'peak' },
      { type: 'grid', stat_energy_from: 'night' },
      { type: 'battery', stat_energy_from: 'drawn', stat_energy_to: 'stored' },
    ];
    const series = {
      peak: hours([1, 0, 3]),
      night: hours([2, 5, 3]),
      drawn: hours([]),
      stored: hours([0, 1, 1]),
    };
    const context = await homeWith({ energy_sources }, series);
    const nodes = draw('energy-usage-graph', context);
    const layer = (at) => rounded(barValues(nodes, sourceColor(context.theme, 'grid', false, at)));
    expect([0, 1, 2].map(layer)).toEqual([[1], [2, 4], [5]]);
    expect(textsOf(nodes)).toContain('peak');
    expect(textsOf(draw('energy-usage-graph', context, { show_legend: false }))).not.toContain('peak');
  });

  test('the ring’s total and shares count the devices that `max_devices` leaves out', async () => {
    const prefs = {
      energy_sources: [GRID],
      device_consumption: [{ stat_consumption: 'a' }, { stat_consumption: 'b' }],
    };
    const context = await homeWith(prefs, { in: hours([10]), out: hours([]), a: hours([6]), b: hours([3]) });
    expect(textsOf(draw('energy-devices-graph', context, { modes: ['pie'], max_devices: 1 })).join()).toBe(
      '60%,40%,10 kWh,a,6 kWh',
    );
  });
});

describe('flows', () => {
  const amount = fc.integer({ min: 0, max: 50 });
  const metered = fc.record({
    given: fc.record({ grid: amount, solar: amount, battery: amount }),
    taken: fc.record({ grid: amount, battery: amount }),
  });

  test('no source sends more than it gave, and the home gets what it used', () => {
    fc.assert(
      fc.property(metered, (hour) => {
        const { sent, used } = flowsOf(hour);
        for (const from of SUPPLIERS) {
          expect(sent(from, 'home') + sent(from, 'grid') + sent(from, 'battery')).toBeLessThanOrEqual(
            hour.given[from],
          );
        }
        expect(SUPPLIERS.reduce((all, from) => all + sent(from, 'home'), 0)).toBe(Math.max(0, used));
      }),
      SEED,
    );
  });

  test('a battery gives its newest charge first', () => {
    const hour = (given, taken = {}) =>
      flowsOf({
        given: { grid: 0, solar: 0, battery: 0, ...given },
        taken: { grid: 0, battery: 0, ...taken },
      });
    const day = [
      hour({ solar: 4 }, { battery: 3, grid: 1 }),
      hour({ grid: 2 }, { battery: 2 }),
      hour({ battery: 3 }),
    ];
    expect(solarShareUsed(day, true)).toBe(0.5);
  });

  test('every card draws finite shapes for any day and size', async () => {
    const ids = ['in', 'out', 'sun', 'drawn', 'stored', 'a', 'b', 'c'];
    const prefs = {
      energy_sources: [
        GRID,
        { type: 'solar', stat_energy_from: 'sun' },
        { type: 'battery', stat_energy_from: 'drawn', stat_energy_to: 'stored' },
      ],
      device_consumption: [
        { stat_consumption: 'a' },
        { stat_consumption: 'b', included_in_stat: 'a' },
        { stat_consumption: 'c', included_in_stat: 'c' },
      ],
    };
    const days = fc.tuple(...ids.map(() => fc.array(fc.integer({ min: -1, max: 9 }), { maxLength: 3 })));
    await fc.assert(
      fc.asyncProperty(
        days,
        fc.integer({ min: 90, max: 700 }),
        fc.integer({ min: 56, max: 500 }),
        async (all, width, height) => {
          const context = await homeWith(
            prefs,
            Object.fromEntries(ids.map((id, at) => [id, hours(all[at])])),
          );
          for (const type of cardTypes()
            .filter((type) => /^(energy|power|gas|water)-|power-flow/.test(type))
            .filter((each) => !each.startsWith('custom:'))) {
            const drawing = cardKind(type)({ title: 'Day' }, context)?.draw({ width, height }) ?? [];
            expect(JSON.stringify(drawing), type).not.toMatch(/NaN|Infinity|:null|"(width|height)":-/);
          }
        },
      ),
      { ...SEED, numRuns: 25 },
    );
  });
});

describe('power-flow-card-plus', () => {
  const power = (id, state, unit = 'W') => testEntity(`sensor.${id}`, state, { unit_of_measurement: unit });
  const context = testContext({
    entities: [
      power('grid', '-200'),
      power('sun', '1.5', 'kW'),
      power('in', '300'),
      power('out', '0'),
      power('car', '400'),
      power('idle', '0'),
    ],
  });

  test('shares out signed and split sensors, and shows the devices that draw power', () => {
    const nodes = draw('custom:power-flow-card-plus', context, {
      entities: {
        grid: { entity: 'sensor.grid', name: 'Mains' },
        solar: { entity: 'sensor.sun', icon: 'mdi:weather-sunny' },
        battery: { entity: { consumption: 'sensor.out', production: 'sensor.in' } },
        individual: [{ entity: 'sensor.idle' }, { entity: 'sensor.car', name: 'Car' }],
      },
    });
    expect(textsOf(nodes).join()).toBe('Solar,1.5 kW,Car,400 W,200 W,0 W,Mains,1 kW,Home,300 W,0 W,Battery');
    expect(nodesOf(nodes, 'icon')[0].name).toBe('weather-sunny');
  });

  test('reads the original card’s bare sensors, and inverts them', () => {
    const config = { inverted_entities: 'grid', entities: { grid: 'sensor.grid' } };
    expect(textsOf(draw('custom:power-flow-card', context, config)).join()).toBe(
      '0 kW,0.2 kW,Grid,0.2 kW,Home',
    );
  });

  test('names a sensor that the server lacks', () => {
    expect(textsOf(draw('custom:power-flow-card', context, { entities: { grid: 'sensor.gone' } }))).toContain(
      'sensor.gone',
    );
  });
});
