import type { Clock } from './clock';
import type { Lifetime } from './lifetime';

/** A timer this short only lets other work go first, so it fires on a stopped clock too. */
const YIELD_MS = 5;

interface Timer {
  due: number;
  fire: () => void;
  handle?: NodeJS.Timeout;
}

/** A process's timers. They follow the phone's clock and end with the process. */
export class Timers {
  private readonly pending = new Map<number, Timer>();
  private lastId = 0;

  constructor(
    private readonly clock: Clock,
    private readonly lifetime: Lifetime,
    /** While this is false, timers that fall due wait for `resume`. */
    private readonly canFire: () => boolean = () => true,
  ) {
    lifetime.onEnd(clock.onJump(() => this.resume()));
    lifetime.onEnd(() => [...this.pending.keys()].forEach((id) => this.clear(id)));
  }

  get count(): number {
    return this.pending.size;
  }

  resume(): void {
    [...this.pending.values()].sort((one, other) => one.due - other.due).forEach((timer) => this.arm(timer));
  }

  start(callback: () => void, ms: number, repeats: boolean = false): number {
    const id = ++this.lastId;
    const schedule = (): void => {
      const timer = { due: this.clock.steady() + ms, fire };
      this.pending.set(id, timer);
      this.arm(timer);
    };
    const fire = (): void => {
      if (!this.canFire()) return;
      if (repeats) schedule();
      else this.pending.delete(id);
      callback();
    };
    if (this.lifetime.isAlive) schedule();
    return id;
  }

  clear(id: number): void {
    clearTimeout(this.pending.get(id)?.handle);
    this.pending.delete(id);
  }

  private arm(timer: Timer): void {
    clearTimeout(timer.handle);
    const wait = Math.max(0, timer.due - this.clock.steady());
    if (!this.clock.isStopped) timer.handle = setTimeout(timer.fire, wait);
    else if (wait <= YIELD_MS) timer.handle = setTimeout(timer.fire, 0);
  }
}
