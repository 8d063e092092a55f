import type { CardContext } from '@/cards/core/card';
import { TEST_NOW, testContext, type TestHomeContents } from '@/cards/testing';
import type { Resource } from '@/snapshot/resource';
import type { History } from '@/snapshot/resources/history';
import { HOUR } from '@/time';

/** Rows are hours before the test's present, and states. */
export function testHistory(
  rows: [hoursAgo: number, state: string | number][],
  until: number = TEST_NOW,
): History {
  const times = rows.map(([hoursAgo]) => TEST_NOW - hoursAgo * HOUR);
  const states = rows.map(([, state]) => String(state));
  return { times, states, attributes: {}, from: times[0] ?? until, until, completeUntil: until };
}

/** Answers for any range: series are given by the start of their keys, such as `history/sensor.a`. */
export function seriesContext(
  contents: TestHomeContents,
  series: Record<string, unknown>,
): ReturnType<typeof testContext> {
  const context = testContext(contents);
  const { read } = context.home;
  const answer: CardContext['home']['read'] = <T>(resource: Resource<T>) =>
    read(resource) ?? (series[resource.key.split('/').slice(0, 2).join('/')] as T | undefined);
  return { ...context, home: { ...context.home, read: answer } };
}
