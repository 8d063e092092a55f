import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Command, Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { LIMITS } from '@/limits';
import { DAY, HOUR, lastHours, MINUTE } from '@/time';
import type { FetchSource, Resource } from '../../resource';
import { entityHistory, type History } from '../history';
import { statistics, type Statistics } from '../statistics';

const NOON = Date.UTC(2026, 5, 17, 12);

function sessionOf(answer: (command: Command, start: number) => unknown) {
  const commands: Command[] = [];
  const command: Session['command'] = async (sent, reply) => {
    commands.push(sent);
    return v.parse(reply, answer(sent, Date.parse(sent.start_time as string)));
  };
  const session = { command };
  const fetch = <T>(resource: Resource<T>, now: number, previous?: T) =>
    resource.fetch({ session, now, previous } as FetchSource<T>);
  return { commands, fetch };
}

/** Like the real recorder, it leaves out a row at the very start and stamps the state before it with the start. */
function recorder(rows: [time: number, state: string][]) {
  const clock = { now: NOON };
  const session = sessionOf(({ entity_ids }, start) => {
    const before = rows.filter(([time]) => time < start).at(-1);
    const sent = [
      ...(before ? [[start, before[1]] as const] : []),
      ...rows.filter(([time]) => time > start && time <= clock.now),
    ];
    const series = start > clock.now ? [] : sent.map(([time, s]) => ({ s, lu: time / 1000 }));
    return Object.fromEntries((entity_ids as string[]).map((id) => [id, series]));
  });
  const day = (phoneTime: number, previous?: History, id = 'sensor.a') =>
    session.fetch(entityHistory(id, lastHours(phoneTime, 24)), phoneTime, previous);
  return { ...session, clock, day };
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
      { seed: 5, numRuns: 150 },
    );
  });

  test('series of one round trip share a command, also when they are refreshed', async () => {
    const { clock, day, commands } = recorder(every(HOUR, (at) => at));
    const ids = ['sensor.a', 'sensor.b', 'sensor.c'];
    const stored = await Promise.all(ids.map((id, at) => day(NOON + at, undefined, id)));
    clock.now += HOUR;
    await Promise.all(ids.map((id, at) => day(clock.now, stored[at], id)));
    expect(commands.map((command) => command.entity_ids)).toEqual([ids, ids]);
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
