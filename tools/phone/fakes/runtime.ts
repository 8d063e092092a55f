import { format } from 'node:util';
import { dateFollowing } from '../../test/date-following';
import type { Fake } from './fake';
import { hermesIntl } from './intl';

type Callback = (...values: unknown[]) => void;

/** The globals in which Hermes differs from Node, and those that follow the phone's clock. */
export const runtime: Fake = ({ device, timers }) => {
  const starter =
    (repeats: boolean) =>
    (callback: Callback, ms: number = 0, ...values: unknown[]): number =>
      timers.start(() => device.settings.withholdsFrames || callback(...values), ms, repeats);
  const clear = (id: number): void => timers.clear(id);
  const log: Callback = (...values) => void device.log.push(format(...values));
  const error: Callback = (...values) => {
    log(...values);
    // The app turns its own faults into a message on the widget, which a test must not overlook.
    if (values[0] === 'Widget fault:') device.faults.push(values[1] as Error);
  };
  return {
    setTimeout: starter(false),
    setInterval: starter(true),
    setImmediate: (callback: Callback) => timers.start(callback, 0),
    clearTimeout: clear,
    clearInterval: clear,
    clearImmediate: clear,
    Date: dateFollowing(() => device.clock.now()),
    performance: { now: () => device.clock.steady() },
    Intl: hermesIntl(),
    console: { debug: log, log, info: log, warn: log, error },
    process: { env: {} },
    Buffer: undefined,
    crypto: undefined,
  };
};
