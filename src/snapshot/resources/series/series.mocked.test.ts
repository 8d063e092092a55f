import { groupBy, mean, sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import type { Command, Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { LIMITS } from '@/limits';
import { DAY, floorTo, HOUR, lastHours, MINUTE } from '@/time';
import type { FetchSource, Resource } from '../../resource';
import { entityHistory, type History } from '../history';
import { statistics, type Statistics } from '../statistics';

vi.mock('@/home-assistant/side-session', () => ({
  openSideSession: async (_, shared) => ({ command: shared.side, close: () => undefined }),
}));

const NOON = Date.UTC(2026, 5, 17, 12);

function sessionOf(answer: (command: Command, start: number, end: number) => unknown) {
  const commands: Command[] = [];
  /** `budget` is the number of commands that are answered before the link breaks. */
  const link = { budget: Infinity, parts: [], sharedRows: 0, largestReply: 0 };
  const side: Session['command'] = async (sent, reply) => {
    if ((link.budget -= 1) < 0) throw new Error('lost');
    commands.push(sent);
    const [start, end] = [sent.start_time, sent.end_time].map((time) => Date.parse(time) || Infinity);
    const answered = v.parse(reply, answer(sent, start, end));
    link.largestReply = Math.max(link.largestReply, Object.values(answered).flat().length);
    return answered;
  };
  async function command(sent, reply) {
    const answered = await side(sent, reply);
    link.sharedRows += Object.values(answered).flat().length;
    return answered;
  }
  const session = { command, side };
  const onProgress = (part) => link.parts.push(part);
  const fetch = <T>(resource: Resource<T>, now: number, previous?: T, isForced?: boolean) =>
    resource.fetch({ session, now, previous, isForced, onProgress, deadline: Infinity } as FetchSource<T>);
  return { commands, link, fetch };
}

/** Like the real recorder, it leaves out a row at the very start and stamps the state before it with the start. */
function recorder(rows: [time: number, state: string][]) {
  const clock = { now: NOON };
  const session = sessionOf(({ entity_ids, statistic_ids }, start, end) => {
    if (statistic_ids)
      return { [statistic_ids[0]]: summaries(rows, start, Math.min(end, clock.now - 5 * MINUTE)) };
    const before = rows.filter(([time]) => time < start).at(-1);
    const sent = [
      ...(before ? [[start, before[1]] as const] : []),
      ...rows.filter(([time]) => time > start && time < end && time <= clock.now),
    ];
    const series = start > clock.now ? [] : sent.map(([time, s]) => ({ s, lu: time / 1000 }));
    return Object.fromEntries((entity_ids as string[]).map((id) => [id, series]));
  });
  const day = (phoneTime: number, previous?: History, id = 'sensor.a') =>
    session.fetch(entityHistory(id, lastHours(phoneTime, 24)), phoneTime, previous);
  return { ...session, clock, day };
}

/** Like the real ones, they pass over rows that are no number, and lack a period without one. */
function summaries(rows: [time: number, state: string][], from: number, end: number) {
  const periods = groupBy(rows, ([time]) => floorTo(time, 5 * MINUTE));
  return Object.entries(periods).flatMap(([key, own]) => {
    const start = Number(key);
    const values = own.map(([, state]) => Number(state)).filter(Number.isFinite);
    if (start < from || start >= end || values.length === 0) return [];
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { start, end: start + 5 * MINUTE, mean: mean(values), min, max };
  });
}

const every = (step: number, state: (at: number) => number | string): [number, string][] =>
  Array.from({ length: (3 * DAY) / step }, (_, at) => [NOON - 30 * HOUR + at * step, String(state(at))]);
const rowsIn = ({ times, states }: History) => ({ times, states });

describe('history', () => {
  test('refreshes add up to a whole fetch, however the clock of the phone jumps', async () => {
    const rows = every(5 * MINUTE, (at) => (at % 50 === 0 ? 'unavailable' : at % 7));
    const refreshes = fc.array(fc.tuple(fc.nat(200), fc.constantFrom(0, 0, 3, -3, 30, -30)), {
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(refreshes, async (steps) => {
        const { clock, day } = recorder(rows);
        let stored = await day(clock.now);
        for (const [minutes, hoursWrong] of steps) {
          clock.now += minutes * MINUTE;
          stored = await day(clock.now + hoursWrong * HOUR, stored);
        }
        expect(rowsIn(await day(clock.now, stored))).toEqual(rowsIn(await day(clock.now)));
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('series of one round trip share a command, also when they are refreshed', async () => {
    const { clock, day, commands } = recorder(every(HOUR, (at) => at));
    const ids = ['sensor.a', 'sensor.b', 'sensor.c'];
    const stored = await Promise.all(ids.map((id, at) => day(NOON + at, undefined, id)));
    const first = commands.length;
    clock.now += HOUR;
    await Promise.all(ids.map((id, at) => day(clock.now, stored[at], id)));
    expect(commands).toHaveLength(first + 1);
    for (const command of commands) expect(command.entity_ids).toEqual(ids);
  });

  test.each([
    ['another entity takes its id', every(HOUR, (at) => at), every(HOUR, (at) => -at)],
    ['an entity takes an id that had no past', [], every(HOUR, (at) => at)],
    ['its past is purged', every(HOUR, (at) => at), []],
  ])('a series is fetched whole again once %s', async (_, before, after) => {
    // The other series of a command move this mark for one that has no rows.
    const stored = { ...(await recorder(before).day(NOON)), completeUntil: NOON - HOUR };
    const { day, commands } = recorder(after);
    const renewed = await day(NOON, stored);
    expect(rowsIn(renewed)).toEqual(rowsIn(await day(NOON)));
    commands.length = 0;
    await day(NOON, renewed);
    expect(commands).toHaveLength(1);
  });

  test('a busy sensor is capped, and keeps its spike, its gap, its count and its total', async () => {
    const rows = every(10_000, (at) => (at === 8000 ? 9000 : at === 9001 ? 'unavailable' : at % 11));
    const { clock, day } = recorder(rows);
    let stored = await day(NOON);
    for (let refresh = 0; refresh < 30; refresh += 1) stored = await day((clock.now += 17 * MINUTE), stored);
    const numbers = (states: string[]) => states.map(Number).filter(Number.isFinite);
    const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
    const recorded = numbers(
      rows.filter(([time]) => time >= stored.from && time <= clock.now).map(([, state]) => state),
    );

    expect(stored.times.length).toBeLessThanOrEqual(LIMITS.historyPoints);
    expect(stored.states).toEqual(expect.arrayContaining(['9000', 'unavailable']));
    expect(numbers(stored.states).length + total(stored.thinned!.counts)).toBe(recorded.length);
    expect(total(numbers(stored.states)) + total(stored.thinned!.sums)).toBe(total(recorded));
  });

  const busy = (at: number) =>
    at === 30_000 ? 9000 : at >= 20_017 && at < 20_500 ? 'unavailable' : (at * 7) % 11;
  const totals = ({ states, thinned }: History) => {
    const numbers = states.map(Number).filter(Number.isFinite);
    return [numbers.length + sum(thinned?.counts ?? []), sum(numbers) + sum(thinned?.sums ?? [])];
  };

  test('attempts that break off, sleep and Refresh in any order, add up to what was recorded', async () => {
    const rows = every(4000, busy);
    const attempts = fc.array(
      fc.tuple(fc.constantFrom(0, 7, 15, 200, 14 * 60), fc.integer({ min: 1, max: 4 }), fc.boolean()),
      { minLength: 1, maxLength: 3 },
    );
    await fc.assert(
      fc.asyncProperty(attempts, async (steps) => {
        const { clock, link, fetch } = recorder(rows);
        let stored: History;
        async function attempt(budget: number, isForced?: boolean) {
          Object.assign(link, { budget, sharedRows: 0 });
          const resource = entityHistory('sensor.a', lastHours(clock.now, 24));
          stored = await fetch(resource, clock.now, stored, isForced).catch(() => link.parts.at(-1));
          expect(stored.until).toBe(clock.now);
          expect(link.sharedRows).toBeLessThan(2500);
        }
        for (const [minutes, budget, isForced] of steps) {
          clock.now += minutes * MINUTE;
          await attempt(budget, isForced);
        }
        for (let left = 40; stored.missing || stored.doubted; left -= 1) {
          expect(left).toBeGreaterThan(0);
          await attempt(2);
        }
        const recorded = rows.filter(([time]) => time >= stored.from && time <= clock.now);
        expect(totals(stored)).toEqual(totals({ states: recorded.map(([, state]) => state) }));
        expect(link.largestReply).toBeLessThan(7000);
      }),
      { seed: 3, numRuns: 8 },
    );
  });

  test('slices come newest first, and no line leads across what is missing', async () => {
    const { clock, link, day } = recorder(every(4000, busy));
    const stored = await day(NOON);
    const ends = link.parts.splice(0).map(({ missing }) => missing.at(-1)[1]);
    expect(ends.length).toBeGreaterThan(3);
    expect(ends).toEqual(ends.toSorted().reverse());
    await day((clock.now += 14 * HOUR), stored);
    const [{ missing, times, states }] = link.parts;
    expect(missing).toEqual([[NOON - 5 * MINUTE, clock.now - 5 * MINUTE]]);
    expect(states[times.indexOf(missing[0][0])]).toBe('unavailable');
    expect(times[1]).toBeLessThan(NOON - 9 * HOUR);
  });

  test('Refresh replaces a corrected past, and shows the old one meanwhile', async () => {
    const stored = await recorder(every(4000, busy)).day(NOON);
    const { link, fetch, day } = recorder(every(4000, (at) => (at === 10_000 ? -5 : busy(at))));
    const renewed = await fetch(entityHistory('sensor.a', lastHours(NOON, 24)), NOON, stored, true);
    expect(renewed.states).toContain('-5');
    expect(link.parts.length).toBeGreaterThan(3);
    expect(link.parts.filter(({ missing, times }) => missing || times.length < 1000)).toEqual([]);
    expect(totals(renewed)).toEqual(totals(await day(NOON)));
  });

  test('statistics stand in for a dense sensor, but for its latest value and the edges of its gaps', async () => {
    const rows = every(4000, (at) => (at === 9000 ? 9000 : busy(at)));
    const { commands, fetch, day } = recorder(rows);
    const outline = await fetch(entityHistory('sensor.a', lastHours(NOON, 24), [], true), NOON);
    const lengths = commands.map((each) =>
      each.entity_ids ? (Date.parse(each.end_time) || NOON) - Date.parse(each.start_time) : 0,
    );
    expect(sum(lengths)).toBeLessThan(HOUR);
    expect(outline.missing).toBeUndefined();
    const gap = outline.states.indexOf('unavailable');
    expect(outline.times.slice(gap, gap + 2)).toEqual([rows[20_017][0], rows[20_500][0]]);
    expect(outline.states).toContain('9000');
    const exact = await day(NOON);
    expect([outline.times.at(-1), outline.states.at(-1)]).toEqual([exact.times.at(-1), exact.states.at(-1)]);
    const average = ([count, total]) => total / count;
    expect(average(totals(outline))).toBeCloseTo(average(totals(exact)), 1);
  });

  test('a reply of the wrong shape is refused', async () => {
    const { fetch } = sessionOf(() => ({ 'sensor.a': [{ s: '1' }] }));
    await expect(fetch(entityHistory('sensor.a', lastHours(NOON, 1)), NOON)).rejects.toThrow();
  });
});

describe('statistics', () => {
  function meter() {
    const server = { now: NOON, unit: 'kWh', perHour: 2 };
    const { fetch, commands } = sessionOf(({ type }, since) => {
      if (type === 'recorder/get_statistics_metadata')
        return [{ statistic_id: 'a:b', display_unit_of_measurement: server.unit }];
      const starts = Array.from({ length: 200 }, (_, at) => NOON + (at - 100) * HOUR);
      const rows = starts.filter((start) => start >= since && start + HOUR <= server.now);
      return { 'a:b': rows.map((start) => ({ start, end: start + HOUR, change: server.perHour })) };
    });
    const day = (now: number, previous?: Statistics) =>
      fetch(
        statistics('a:b', { range: lastHours(now, 25), period: 'hour', types: ['change', 'mean'] }),
        now,
        previous,
      );
    return { server, day, commands };
  }

  test('a refresh asks from the last period on', async () => {
    const { server, day, commands } = meter();
    const stored = await day(NOON);
    const refreshed = await day((server.now += 2 * HOUR), stored);
    expect(commands.at(-1)?.start_time).toBe('2026-06-17T11:00:00.000Z');
    expect(refreshed).toEqual({ ...(await day(server.now)), fetchedWholeAt: NOON });
  });

  test('a changed unit replaces the whole series', async () => {
    const { server, day } = meter();
    const stored = await day(NOON);
    Object.assign(server, { unit: 'Wh', perHour: 2000 });
    expect(await day(NOON + MINUTE, stored)).toMatchObject({
      unit: 'Wh',
      values: { change: Array(24).fill(2000) },
    });
  });

  test.each([-5, 5, 40])('a clock that was %d hours wrong leaves no trace', async (hours) => {
    const { day } = meter();
    const stored = await day(NOON + hours * HOUR, await day(NOON));
    expect((await day(NOON, stored)).starts).toEqual((await day(NOON)).starts);
  });
});
