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
 * React Native fires timers on display frames, and only for an open screen or a task. Samsung's phones withhold
 * even a task's frames. Each timeout therefore also waits on an Android `Handler`, and the first one wins.
 */
export function steadyTimeouts(): void {
  const timers = globalThis as unknown as Timers;
  const { setTimeout: start, clearTimeout: clear } = timers;
  const pending = new Set<number>();

  timers.setTimeout = (callback, ms = 0, ...values) => {
    function fire(): void {
      if (!pending.delete(id)) return;
      clear(id);
      callback(...values);
    }
    const id = start(fire, ms);
    pending.add(id);
    // A library may pass null or text, which the native module would refuse.
    void requireNativeModule<SteadyTimer>('SteadyTimer')
      .wait(Number(ms) || 0)
      .then(fire);
    return id;
  };
  timers.clearTimeout = (id) => {
    pending.delete(id);
    clear(id);
  };
}
