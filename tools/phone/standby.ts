import { DAY, HOUR, MINUTE } from '@/time';
import type { Clock } from './clock';

/** From Android's table of power management limits. Expedited time is for a rolling day. */
const BUCKETS = {
  active: { expeditedMs: 30 * MINUTE, alarms: Infinity, per: HOUR },
  workingSet: { expeditedMs: 15 * MINUTE, alarms: 10, per: HOUR },
  frequent: { expeditedMs: 10 * MINUTE, alarms: 2, per: HOUR },
  rare: { expeditedMs: 10 * MINUTE, alarms: 1, per: HOUR },
  restricted: { expeditedMs: 5 * MINUTE, alarms: 1, per: DAY },
};

/** What Android rations by how much the app is used. */
export class Standby {
  bucket: keyof typeof BUCKETS = 'active';
  /** How long a tap waits once the quota is spent. Android promises no time, so this is an assumption. */
  overQuotaDelayMs = MINUTE;
  private alarms: number[] = [];
  private spent: { at: number; ms: number }[] = [];

  constructor(private readonly clock: Clock) {}

  get expeditedMsLeft(): number {
    this.spent = this.spent.filter(({ at }) => this.clock.steady() - at < DAY);
    return BUCKETS[this.bucket].expeditedMs - this.spent.reduce((sum, { ms }) => sum + ms, 0);
  }

  spendExpedited(ms: number): void {
    this.spent.push({ at: this.clock.steady(), ms });
  }

  /** Counts an alarm, if the bucket has room for it. */
  admitAlarm(): boolean {
    const [{ alarms, per }, now] = [BUCKETS[this.bucket], this.clock.steady()];
    this.alarms = this.alarms.filter((at) => now - at < per);
    return this.alarms.length < alarms && this.alarms.push(now) > 0;
  }
}
