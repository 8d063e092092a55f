import { steadyNow } from '@/platform/steady-now';
import type { Change, Watch } from '@/snapshot/watch';
import { MINUTE } from '@/time';
import { isIdle, isReading } from './pace';

/** With fewer changes in a minute, a subscription costs no more bytes than asking does. */
const BUSY_CHANGES = 12;

export interface SampledMeters {
  /** Must be shown every change. Says whether it is a sample, which has been paced already. */
  hear(change: Change): boolean;
  /** Does what is due, and says when to call it again, by `steadyNow`. */
  advance(): number;
  /** A draw that can wait should, as new readings are on their way. */
  isSampling(): boolean;
}

/** While nobody looks, a meter is drawn once a minute. So a busy one is asked for then, and not heard between. */
export function sampledMeters(
  watch: Watch,
  onSampled: () => void,
  onFault: (error: unknown) => void,
): SampledMeters {
  /** Since `countedFrom`. */
  const changes = new Map<string, number>();
  let countedFrom = steadyNow();
  let muted = new Set<string>();
  let isSampling = false;

  /** A muted meter that has come to rest, or has gone, is heard again. */
  function choose(): void {
    const busy = [...changes].filter(([key, count]) => isIdle() && (muted.has(key) || count >= BUSY_CHANGES));
    watch.mute((muted = new Set(busy.map(([key]) => key))));
    changes.clear();
    [countedFrom, isSampling] = [steadyNow(), false];
  }

  return {
    isSampling: () => isSampling,
    hear(change) {
      if (isReading(change)) changes.set(change.key, (changes.get(change.key) ?? 0) + 1);
      return muted.has(change.key);
    },
    advance() {
      if (muted.size > 0 && !isIdle()) choose();
      if (!isSampling && steadyNow() >= countedFrom + MINUTE) {
        if (muted.size === 0) choose();
        else {
          isSampling = true;
          watch.sample().then(choose).then(onSampled, onFault);
        }
      }
      return muted.size > 0 && !isSampling ? countedFrom + MINUTE : Infinity;
    },
  };
}
