/** The phone's time. It runs as real time does, and a test can move it. */
export class Clock {
  private offset = 0;
  private readonly listeners = new Set<() => void>();

  now(): number {
    return Date.now() + this.offset;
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
