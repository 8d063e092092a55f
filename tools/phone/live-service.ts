import type { LiveState } from '@/platform/widget-types';
import type { Clock } from './clock';

/** `RNWidgetLiveService`, and Android's rules for starting it. */
export class LiveService {
  /**
   * When Android lets it start. By default that is from the open app, a tap, a reboot or an update.
   * `always` is with battery optimisation off, and `never` a maker's own restriction.
   */
  allowed: 'byDefault' | 'always' | 'never' = 'byDefault';
  /** Unlike the state, these two outlive the process. */
  isWanted = false;
  refusedAt = 0;
  state: LiveState['service'] = 'off';

  constructor(
    private readonly clock: Clock,
    private readonly sendTask: () => void,
  ) {}

  want(isWanted: boolean, isExempt: boolean): void {
    this.isWanted = isWanted;
    if (isWanted) return this.start(isExempt);
    this.refusedAt = 0;
    this.become('off');
  }

  start(isExempt: boolean): void {
    if (!this.isWanted || this.state === 'running') return;
    const isAllowed = this.allowed === 'always' || (this.allowed === 'byDefault' && isExempt);
    this.become(isAllowed ? 'running' : 'refused');
  }

  become(state: LiveState['service']): void {
    if (state === this.state) return;
    this.state = state;
    if (state === 'refused') this.refusedAt = this.clock.now();
    this.sendTask();
  }
}
