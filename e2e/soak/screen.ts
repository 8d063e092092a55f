import { expect } from 'vitest';
import { MINUTE } from '@/time';
import { wasRefused } from '@/widget/frame/trouble';
import type { Phone } from '../../tools/phone';
import { LAMP } from '../faults/rig';
import { finish, quiet } from '../faults/still-time';
import type { Chance } from './chance';
import { mishap } from './events';
import type { Household } from './household';

/** Enough to notice a half-open socket, or to outlast the longest wait before connecting again. */
const NOTICE_MS = 75_000;
const STEP_MS = 5000;

const saysLive = (phone: Phone, widgetId: number): boolean =>
  phone.texts(widgetId).some((text) => /^live\b/.test(text));

/** Gives the lamps names that no picture has had, and returns what those end in. */
function renameLamps({ phone, houses }: Household): string {
  const ending = ` lamp ${phone.clock.now().toString(36)}`;
  for (const { home, name } of houses) home.setState(LAMP, 'off', { friendly_name: name + ending });
  return ending;
}

/** A widget says "live" only if changes reach it, and does if nothing is in the way. Counts those that showed one. */
export async function checkLive(household: Household): Promise<number> {
  const { phone, widgets } = household;
  const ending = renameLamps(household);
  for (let passed = 0; passed < NOTICE_MS; passed += STEP_MS) {
    await quiet(phone);
    phone.clock.advance(STEP_MS);
  }
  await quiet(phone);
  let followed = 0;
  for (const [widgetId, { name, hasFaults }] of widgets) {
    const { live, lastError } = phone.app.widgetConfigs.get(widgetId);
    const mayBeLive = live && phone.service.state === 'running' && phone.network.type !== 'NONE';
    const what = `widget ${widgetId}: ${phone.texts(widgetId).join(' | ')}`;
    // A dashboard that was refused is asked for again only after the back-off.
    const isHindered = hasFaults || wasRefused(lastError);
    if (!mayBeLive || !isHindered) expect(saysLive(phone, widgetId), what).toBe(mayBeLive);
    const picture = JSON.stringify(phone.picture(widgetId));
    if (!saysLive(phone, widgetId) || !picture.includes(`${name} lamp`)) continue;
    expect(picture.includes(name + ending), what).toBe(true);
    followed += 1;
  }
  return followed;
}

/** In the dark the app does nothing by itself, and fetches nothing whatever Android does. */
export async function sleepFor(household: Household, chance: Chance, minutes: number): Promise<void> {
  const { phone, widgets } = household;
  const reach = (): object => ({ sockets: phone.connections.length, requests: phone.requests.length });
  function checkRest(when: string): void {
    const live = [...widgets.keys()].filter((widgetId) => saysLive(phone, widgetId));
    const sockets = phone.connections.filter(({ isOpen }) => isOpen).length;
    expect({ live, sockets, timers: phone.pendingTimers }, when).toEqual({ live: [], sockets: 0, timers: 0 });
  }
  await finish(phone, phone.turnScreen('off'));
  await quiet(phone);
  checkRest('at screen off');

  const [reached, draws, writes] = [reach(), phone.drawings.length, []];
  phone.disk.beforeWrite = (place) => writes.push(place);
  renameLamps(household);
  phone.clock.advance(minutes * MINUTE);
  await finish(phone, phone.tick());
  phone.disk.beforeWrite = undefined;
  expect({ draws: phone.drawings.length, writes }).toEqual({ draws, writes: [] });

  if (chance([true, true, false])) return;
  const when = `after a ${await mishap(household, chance)} in the dark`;
  await quiet(phone);
  checkRest(when);
  expect(reach(), when).toEqual(reached);
}
