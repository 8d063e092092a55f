/** Whether a process still runs. Promise callbacks cannot be stopped, so each fake asks before it acts. */
export class Lifetime {
  private readonly controller = new AbortController();
  private readonly cleanUps = new Set<() => void>();
  readonly signal = this.controller.signal;

  get isAlive(): boolean {
    return !this.signal.aborted;
  }

  /** Returns the way to withdraw the clean-up. */
  onEnd(cleanUp: () => void): () => void {
    this.cleanUps.add(cleanUp);
    return () => this.cleanUps.delete(cleanUp);
  }

  end(): void {
    this.controller.abort();
    this.cleanUps.forEach((cleanUp) => cleanUp());
    this.cleanUps.clear();
  }

  /** An asynchronous native call. A dead process neither starts one nor hears its outcome. */
  call<T>(work: () => T | Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (!this.isAlive) return;
      new Promise<T>((done) => done(work())).then(
        (value) => this.isAlive && resolve(value),
        (error: unknown) => this.isAlive && reject(error),
      );
    });
  }
}
