import { range } from '@/libraries/es-toolkit';
import type { TimeSpan } from '@/scene/chart/chart';
import type { History } from '@/snapshot/resources/history';
import type { UptimeConfig } from './config';

export type Status = 'ok' | 'ko' | 'none';

/** The parts of a period, from 0 to 1, in which the entity was up and down. The rest is unknown. */
export type Shares = Record<'ok' | 'ko', number>;

export function statusOf({ entity, ok, ko, none }: UptimeConfig, value: unknown): Status {
  const state = String(value);
  if (ok?.includes(state)) return 'ok';
  if (ko?.includes(state)) return 'ko';
  if (value == null || none?.includes(state)) return 'none';
  if (ok || ko) return ok ? 'ko' : 'ok';
  if (!/^(binary_sensor|switch|input_boolean)\./.test(entity)) return 'none';
  return state === 'on' ? 'ok' : state === 'off' ? 'ko' : 'none';
}

export function sharesOver(config: UptimeConfig, history: History, span: TimeSpan, count: number): Shares[] {
  const { times, until } = history;
  const values = config.attribute ? (history.attributes[config.attribute] ?? []) : history.states;
  const length = (span.end - span.start) / count;
  const periods = range(count).map(() => ({ ok: 0, ko: 0 }));
  times.forEach((time, at) => {
    const status = statusOf(config, values[at]);
    if (status === 'none') return;
    const [from, to] = [(time - span.start) / length, ((times[at + 1] ?? until) - span.start) / length];
    for (let index = Math.max(0, Math.floor(from)); index < Math.min(count, to); index += 1)
      (periods[index] as Shares)[status] += Math.min(to, index + 1) - Math.max(from, index);
  });
  return periods;
}
