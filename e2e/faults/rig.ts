import { expect, onTestFinished } from 'vitest';
import type { DemoHome } from '@/demo/demo-home';
import { serveDemoHome, type DemoServer } from '../../tools/demo-server';
import { createTestHome } from '../../tools/demo-server/test-home';
import { createPhone, type Phone } from '../../tools/phone';
import { Lifetime } from '../../tools/phone/lifetime';
import { Timers } from '../../tools/phone/timers';
import { dashboardOf, tile } from '../taps/bench';
import { finish, quiet } from './still-time';

export const TOKEN = 'invented-token-4f9c1b7e2a6d';
export const LAMP = 'light.kitchen';
export const NOON = '2027-01-06T12:00:00Z';

export const CARDS = [tile(LAMP, { name: 'Lamp' }), tile('binary_sensor.hall_motion', { name: 'Hall' })];

export interface ServedHome {
  home: DemoHome;
  server: DemoServer;
}

export interface Rig extends ServedHome {
  phone: Phone;
  widget: number;
  /** The lines that the launcher shows. */
  shown(): string;
  /** Runs tasks to their end, and checks that they leave no timer and no socket. Gives the time taken. */
  run(...tasks: Promise<unknown>[]): Promise<number>;
  refresh(): Promise<number>;
  /** What the owner entered, without what refreshes write beside it. */
  entries(): unknown;
}

/** A phone whose clock stands still. It ends with the test. */
export async function stillPhone(): Promise<Phone> {
  const phone = await createPhone();
  phone.clock.stop();
  phone.clock.set(NOON);
  onTestFinished(() => phone.close());
  return phone;
}

/** A demo home on loopback whose delays pass on the phone's clock. It ends with the test. */
export async function homeFor(phone: Phone, dashboard: object, token: string = TOKEN): Promise<ServedHome> {
  const home = createTestHome({ dashboard, token, now: () => phone.clock.steady() });
  const lifetime = new Lifetime();
  const timers = new Timers(phone.clock, lifetime);
  const server = await serveDemoHome(home, { after: (ms, work) => timers.start(work, ms) });
  onTestFinished(async () => {
    lifetime.end();
    await server.close();
  });
  return { home, server };
}

export function entriesOf({ app }: Phone): unknown {
  return [
    app.accounts.all().map(({ lastStatus, outage, ...entered }) => entered),
    app.widgetConfigs
      .all()
      .map(({ lastUpdated, lastError, failures, memos, memoStamp, ...entered }) => entered),
  ];
}

/** One account and one widget of these cards, which has been fetched at noon unless `isFetched` is false. */
export async function rigWith(cards: object[] = CARDS, { isFetched = true } = {}): Promise<Rig> {
  const phone = await stillPhone();
  const { home, server } = await homeFor(phone, dashboardOf(cards));
  const accountId = await phone.addAccount({ url: server.url, token: TOKEN });
  const widget = phone.restoreWidget();
  const { widgetConfigs, newWidgetConfig } = phone.app;
  const choices = { widgetId: widget, accountId, dashboardPath: 'lovelace', viewPath: '' };
  widgetConfigs.put(widget, newWidgetConfig({ ...choices, appearance: { theme: 'light' } }));

  async function run(...tasks: Promise<unknown>[]): Promise<number> {
    const took = await finish(phone, ...tasks);
    await quiet(phone);
    const sockets = phone.connections.filter(({ isOpen }) => isOpen).length;
    expect({ timers: phone.pendingTimers, sockets }).toEqual({ timers: 0, sockets: 0 });
    return took;
  }

  if (isFetched) await run(phone.systemUpdate());
  return {
    phone,
    home,
    server,
    widget,
    run,
    shown: () => phone.texts(widget).join(' '),
    refresh: () => run(phone.refresh(widget)),
    entries: () => entriesOf(phone),
  };
}
