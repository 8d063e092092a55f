import { expect } from 'vitest';
import { NUISANCES, OUTAGES } from '../faults/catalogue';
import { finish } from '../faults/still-time';
import type { Chance } from './chance';
import { addWidget, editDashboard, setFaults, type House, type Household } from './household';

type Event = (household: Household, chance: Chance, widgetId: number, house: House) => unknown;

const tap: Event = async ({ phone, houses }, chance, widgetId, house) => {
  const { x, y, width, height } = chance(phone.tapAreas(widgetId));
  houses.forEach(({ home }) => (home.log.calls.length = 0));
  await finish(phone, phone.tap(widgetId, { x: x + width / 2, y: y + height / 2 }));
  for (const each of houses) expect(each.home.log.calls.length).toBeLessThanOrEqual(each === house ? 1 : 0);
};

/** What Android does by itself, also in the dark. */
const MISHAPS = {
  network({ phone }, chance) {
    const type = chance(['WIFI', 'WIFI', 'WIFI', 'CELLULAR', 'CELLULAR', 'NONE'] as const);
    return finish(phone, phone.changeNetwork({ type, ipAddress: `192.168.${chance([1, 2])}.20` }));
  },
  restart({ phone }, chance) {
    phone.kill();
    return finish(phone, phone.restartService({ isRefused: chance([false, false, true]) }));
  },
  refusal: ({ phone }) => finish(phone, phone.stopService()),
  reboot: ({ phone }) => finish(phone, phone.reboot()),
} satisfies Record<string, (household: Household, chance: Chance) => Promise<unknown>>;

export async function mishap(household: Household, chance: Chance): Promise<string> {
  const name = chance(Object.keys(MISHAPS)) as keyof typeof MISHAPS;
  await MISHAPS[name](household, chance);
  return name;
}

const EVENTS = {
  /** The screen comes back before the last turn has been dealt with. */
  blink: ({ phone }, chance) =>
    finish(phone, phone.turnScreen(chance(['off', 'cover'] as const)), phone.turnScreen('on')),
  tap,
  edit: (_household, _chance, _widgetId, house) => editDashboard(house),
  fault: (_household, chance, _widgetId, house) => setFaults(house, chance([...OUTAGES, ...NUISANCES])[1]),
  mend: ({ houses }) => houses.forEach((house) => setFaults(house)),
  resize: ({ phone }, chance, widgetId) =>
    finish(phone, phone.resize(widgetId, chance([250, 380, 600]), chance([200, 340, 500]))),
  async death(household, chance, widgetId) {
    const refresh = household.phone.refresh(widgetId);
    await MISHAPS.restart(household, chance);
    await refresh;
  },
  ...MISHAPS,
  async replace(household, chance, widgetId, house) {
    const { phone, widgets } = household;
    await finish(phone, phone.deleteWidget(widgetId));
    widgets.delete(widgetId);
    phone.drawings.splice(0, Infinity, ...phone.drawings.filter((each) => each.widgetId !== widgetId));
    await finish(phone, addWidget(household, house, chance));
  },
} satisfies Record<string, Event>;

export const WEIGHTS = {
  ...{ tap: 14, edit: 10, fault: 4, mend: 4, resize: 2, death: 2, replace: 3 },
  ...{ blink: 3, network: 4, restart: 1, refusal: 2, reboot: 1 },
} satisfies Record<keyof typeof EVENTS, number>;
const LOTS = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array<string>(weight).fill(name));

/** Lets one thing happen to some widget or its house, and says what. */
export async function happen(household: Household, chance: Chance, except?: string): Promise<string> {
  const name = chance(LOTS.filter((lot) => lot !== except)) as keyof typeof EVENTS;
  const [widgetId, house] = chance([...household.widgets]);
  await EVENTS[name](household, chance, widgetId, house);
  return name;
}
