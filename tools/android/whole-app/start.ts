import { runInContext } from 'node:vm';
import { Clock } from '../../phone/clock';
import { hermesIntl } from '../../phone/fakes/intl';
import { createHermesRealm } from '../../phone/hermes-realm';
import { Lifetime } from '../../phone/lifetime';
import { Timers } from '../../phone/timers';
import { dateFollowing } from '../../test/date-following';
import { FIXED_TIME } from '../../test/fixed-clock';
import { WholeApp } from './whole-app';

/** React Native's level for `console.error`. */
const ERROR = 3;

/** Runs the bundle with none of its modules replaced. Time stands still, so no time limit is ever met. */
export function startWholeApp(bundle: string): { app: WholeApp; end(): void } {
  const [clock, lifetime] = [new Clock(), new Lifetime()];
  clock.stop();
  clock.set(FIXED_TIME);
  const timers = new Timers(clock, lifetime);
  const clear = (id: number): void => timers.clear(id);
  const realm = createHermesRealm({
    setTimeout: (callback: () => void, ms: number = 0) => timers.start(callback, ms),
    setInterval: (callback: () => void, ms: number) => timers.start(callback, ms, true),
    requestAnimationFrame: (callback: () => void) => timers.start(callback, 16),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    Date: dateFollowing(() => clock.now()),
    Intl: hermesIntl(),
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message: string, level: number) => level >= ERROR && app.state.faults.push(message),
  });
  const app: WholeApp = new WholeApp(realm);
  runInContext(bundle, realm, { filename: 'index.android.bundle', displayErrors: false });
  return { app, end: () => lifetime.end() };
}
