import { requireNativeModule } from 'expo';

interface SteadyTimer {
  wait(milliseconds: number): Promise<void>;
}

type Callback = (...values: unknown[]) => void;

interface Timers {
  setTimeout(callback: Callback, ms?: number, ...values: unknown[]): number;
  clearTimeout(id: number): void;
}

/**
 * React Native fires timers on display frames, which Samsung's phones withhold from an app in the background.
 * A timeout that starts while `isNeeded` therefore also waits on an Android `Handler`, and the first one wins.
 */
export function steadyTimeouts(isNeeded: () => boolean): void {
  const timers = globalThis as unknown as Timers;
  const { setTimeout: start, clearTimeout: clear } = timers;
  const pending = new Set<number>();

  timers.setTimeout = (callback, ms = 0, ...values) => {
    if (!isNeeded()) return start(callback, ms, ...values);
    function fire(): void {
      if (!pending.delete(id)) return;
      clear(id);
      callback(...values);
    }
    const id = start(fire, ms);
    pending.add(id);
    void requireNativeModule<SteadyTimer>('SteadyTimer').wait(ms).then(fire);
    return id;
  };
  timers.clearTimeout = (id) => {
    pending.delete(id);
    clear(id);
  };
}
