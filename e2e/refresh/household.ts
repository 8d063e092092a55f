import { expect } from 'vitest';
import type { Phone } from '../../tools/phone';
import { homeFor, stillPhone, TOKEN, type ServedHome } from '../faults/rig';
import { finish, quiet } from '../faults/still-time';

export interface Household extends ServedHome {
  phone: Phone;
  /** Places a widget, and runs its first refresh. */
  add(choices?: Parameters<Phone['addWidget']>[0]): Promise<number>;
  /** Runs tasks to their end, and checks that they leave no timer and no socket. */
  run(...tasks: Promise<unknown>[]): Promise<void>;
  /** Lets time pass for the tasks that are under way. */
  wait(ms: number): Promise<void>;
  shown(widgetId: number): string;
}

/** A phone whose clock stands still, with no widget yet, and a home that serves this dashboard. */
export async function household(dashboard: object): Promise<Household> {
  const phone = await stillPhone();
  const { home, server } = await homeFor(phone, dashboard);
  await phone.addAccount({ url: server.url, token: TOKEN });

  async function run(...tasks: Promise<unknown>[]): Promise<void> {
    await finish(phone, ...tasks);
    await quiet(phone);
    expect([phone.pendingTimers, phone.connections.filter(({ isOpen }) => isOpen)]).toEqual([0, []]);
  }

  return {
    phone,
    home,
    server,
    run,
    async add(choices) {
      const added = phone.addWidget({ dashboardPath: 'lovelace', ...choices });
      await run(added);
      return added;
    },
    async wait(ms) {
      await quiet(phone);
      for (let passed = 0; passed < ms; passed += 100) {
        phone.clock.advance(100);
        await quiet(phone);
      }
    },
    shown: (widgetId) => phone.texts(widgetId).join(' '),
  };
}
