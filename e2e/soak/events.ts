import { expect } from 'vitest';
import { NUISANCES, OUTAGES } from '../faults/catalogue';
import { finish } from '../faults/still-time';
import type { Chance } from './chance';
import { addWidget, editDashboard, type House, type Household } from './household';

type Event = (household: Household, chance: Chance, widgetId: number, house: House) => unknown;

const tap: Event = async ({ phone, houses }, chance, widgetId, house) => {
  const { x, y, width, height } = chance(phone.tapAreas(widgetId));
  houses.forEach(({ home }) => (home.log.calls.length = 0));
  await finish(phone, phone.tap(widgetId, { x: x + width / 2, y: y + height / 2 }));
  for (const each of houses) expect(each.home.log.calls.length).toBeLessThanOrEqual(each === house ? 1 : 0);
};

const EVENTS = {
  tap,
  edit: (_household, _chance, _widgetId, house) => editDashboard(house),
  fault: (_household, chance, _widgetId, { server }) =>
    server.setFaults(chance([...OUTAGES, ...NUISANCES])[1]),
  mend: ({ houses }) => houses.forEach(({ server }) => server.setFaults({})),
  resize: ({ phone }, chance, widgetId) =>
    finish(phone, phone.resize(widgetId, chance([250, 380, 600]), chance([200, 340, 500]))),
  death({ phone }, _chance, widgetId) {
    const refresh = phone.refresh(widgetId);
    phone.kill();
    return refresh;
  },
  async replace(household, chance, widgetId, house) {
    const { phone, widgets } = household;
    await finish(phone, phone.deleteWidget(widgetId));
    widgets.delete(widgetId);
    phone.drawings.splice(0, Infinity, ...phone.drawings.filter((each) => each.widgetId !== widgetId));
    await finish(phone, addWidget(household, house, chance));
  },
} satisfies Record<string, Event>;

const WEIGHTS = { tap: 14, edit: 10, fault: 4, mend: 4, resize: 2, death: 2, replace: 3 };
const LOTS = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array<string>(weight).fill(name));

/** Lets one thing happen to some widget or its house, and says what. */
export async function happen(household: Household, chance: Chance, except?: string): Promise<string> {
  const name = chance(LOTS.filter((lot) => lot !== except)) as keyof typeof EVENTS;
  const [widgetId, house] = chance([...household.widgets]);
  await EVENTS[name](household, chance, widgetId, house);
  return name;
}
