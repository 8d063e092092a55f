import { expect, test } from 'vitest';
import { hoursAgo, onBothServers } from './servers';

const HOUR = 3_600_000;
const keysOf = (row) => Object.keys(row).sort();

onBothServers((server) => {
  const { thermometer, thermostat, meter, door } = server.ids;
  const history = (options) =>
    server.ask({ type: 'history/history_during_period', start_time: hoursAgo(24), ...options });
  const statistics = (options) =>
    server.ask({
      type: 'recorder/statistics_during_period',
      start_time: hoursAgo(48),
      period: 'hour',
      ...options,
    });

  test('history begins with the state at the start, rises in seconds, and ends at the present state', async () => {
    const start_time = hoursAgo(24);
    const reply = await history({ start_time, entity_ids: [thermometer, 'sensor.missing'] });
    const times = reply[thermometer].map(({ lu }) => lu);
    expect(Object.keys(reply)).toEqual([thermometer]);
    expect(times[0]).toBeCloseTo(Date.parse(start_time) / 1000, 2);
    expect(times.length).toBeGreaterThan(10);
    expect(times).toEqual(times.toSorted((one, other) => one - other));
    const { a } = await server.firstEvent({ type: 'subscribe_entities', entity_ids: [thermometer] });
    expect(Number(reply[thermometer].at(-1).s)).toBeCloseTo(Number(a[thermometer].s), 0);
  });

  test.each([
    [{}, ['a', 'lu', 's'], ['a', 'lu', 's']],
    [{ minimal_response: true }, ['a', 'lu', 's'], ['lu', 's']],
    [{ minimal_response: true, no_attributes: true }, ['lu', 's'], ['lu', 's']],
  ])('history rows with %j', async (options, first, later) => {
    const rows = (await history({ entity_ids: [thermometer], ...options }))[thermometer];
    expect(rows.slice(0, 2).map(keysOf)).toEqual([first, later]);
  });

  test('a thermostat’s history follows its attributes, even in a minimal response', async () => {
    const rows = (await history({ entity_ids: [thermostat], minimal_response: true }))[thermostat];
    expect(new Set(rows.map(({ a }) => a.current_temperature)).size).toBeGreaterThan(5);
    expect(keysOf(rows[3])).toEqual(['a', 'lu', 's']);
  });

  test('history of the future is empty, and a bad time is refused', async () => {
    expect(await history({ entity_ids: [thermometer], start_time: hoursAgo(-1) })).toEqual({});
    const command = { type: 'history/history_during_period', entity_ids: [thermometer], start_time: 'soon' };
    expect(await server.refusal(command)).toBe('invalid_start_time');
  });

  test('statistics are whole hours in milliseconds, and change is the rise of the sum', async () => {
    const reply = await statistics({ statistic_ids: [thermometer, meter, 'sensor.missing'] });
    expect(keysOf(reply)).toEqual([thermometer, meter].sort());
    const [first, second] = reply[meter];
    expect([first.start % HOUR, first.end - first.start, second.start]).toEqual([0, HOUR, first.end]);
    expect(first.start).toBeGreaterThanOrEqual(Date.now() - 48 * HOUR - 60_000);
    expect(second).toMatchObject({ mean: null, change: expect.closeTo(second.sum - first.sum, 5) });
    const { min, mean, max, sum } = reply[thermometer][0];
    expect([min <= mean + 1e-6, mean <= max + 1e-6, sum]).toEqual([true, true, null]);
    expect(reply[meter].at(-1).end).toBeLessThanOrEqual(Date.now());
  });

  test.each([
    ['a thermometer', [thermometer], undefined],
    ['a meter', [meter], undefined],
    ['a meter', [meter], ['mean', 'change']],
    ['a thermometer', [thermometer], ['mean', 'sum', 'change']],
  ])(
    'statistics of %s %j with the types %j hold the columns that it has',
    async (kind, statistic_ids, types) => {
      const has =
        kind === 'a meter' ? ['change', 'last_reset', 'state', 'sum'] : ['last_reset', 'max', 'mean', 'min'];
      const [row] = (await statistics({ statistic_ids, types }))[statistic_ids[0]];
      expect(keysOf(row)).toEqual(
        [...has.filter((type) => types?.includes(type) ?? true), 'start', 'end'].sort(),
      );
    },
  );

  test('a day’s change is the sum of its hours, and the day of the start time is whole', async () => {
    const [day] = (await statistics({ statistic_ids: [meter], period: 'day', start_time: hoursAgo(72) }))[
      meter
    ];
    const [start_time, end_time] = [day.start, day.end].map((time) => new Date(time).toISOString());
    const hours = (await statistics({ statistic_ids: [meter], start_time, end_time }))[meter];
    expect(day.start).toBeLessThanOrEqual(Date.now() - 72 * HOUR);
    expect(hours.reduce((total, { change }) => total + change, 0)).toBeCloseTo(day.change, 2);
  });

  test('sums up one period', async () => {
    const yesterday = { type: 'recorder/statistic_during_period', calendar: { period: 'day', offset: -1 } };
    const number = expect.any(Number);
    expect(await server.ask({ ...yesterday, statistic_id: meter })).toEqual({
      change: number,
      mean: null,
      min: null,
      max: null,
    });
    expect(await server.ask({ ...yesterday, statistic_id: thermometer })).toEqual({
      change: null,
      mean: number,
      min: number,
      max: number,
    });
  });

  test('describes statistics', async () => {
    const metadata = await server.ask({
      type: 'recorder/get_statistics_metadata',
      statistic_ids: [thermometer, meter, door],
    });
    expect(Object.fromEntries(metadata.map((each) => [each.statistic_id, each]))).toEqual({
      [thermometer]: expect.objectContaining({ has_sum: false, mean_type: 1, unit_class: 'temperature' }),
      [meter]: expect.objectContaining({
        has_sum: true,
        mean_type: 0,
        statistics_unit_of_measurement: 'kWh',
      }),
    });
  });

  test('the logbook holds a sensor’s switching, but no measurements', async () => {
    const query = { start_time: hoursAgo(24), entity_ids: [door, thermometer] };
    const events = await server.ask({ type: 'logbook/get_events', ...query });
    expect(new Set(events.map(({ entity_id }) => entity_id))).toEqual(new Set([door]));
    expect(events[0]).toEqual({
      entity_id: door,
      state: expect.stringMatching(/^o(n|ff)$/),
      when: expect.any(Number),
    });
    expect((await server.firstEvent({ type: 'logbook/event_stream', ...query })).events[0]).toEqual(
      events[0],
    );
  });
});
