/** The phone's time. It runs as real time does, and a test can move it. */
export class Clock {
  private offset = 0;
  private error = 0;
  private stoppedAt?: number;
  private readonly listeners = new Set<() => void>();

  now(): number {
    return this.steady() + this.error;
  }

  /** What timers go by. Setting the time of day does not move it. */
  steady(): number {
    return (this.stoppedAt ?? Date.now()) + this.offset;
  }

  get isStopped(): boolean {
    return this.stoppedAt !== undefined;
  }

  /** From now on time passes only by `advance`, so a busy machine cannot make anything time out. */
  stop(): void {
    this.stoppedAt ??= Date.now();
    this.advance(0);
  }

  /** No time passes while the work runs. */
  heldFor<T>(work: () => T): T {
    const { stoppedAt } = this;
    this.stoppedAt ??= Date.now();
    try {
      return work();
    } finally {
      this.stoppedAt = stoppedAt;
    }
  }

  /** Changes the time of day while no time passes, as its owner or the network can. */
  skew(ms: number): void {
    this.error += ms;
  }

  /** Lets time pass: timers that fall due in it fire. */
  advance(ms: number): void {
    this.offset += ms;
    this.listeners.forEach((listener) => listener());
  }

  set(time: Date | number | string): void {
    this.advance(new Date(time).getTime() - this.now());
  }

  /** Returns the way to stop listening. */
  onJump(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
