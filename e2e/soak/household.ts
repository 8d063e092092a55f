import type { Faults } from '../../tools/demo-server';
import type { Phone } from '../../tools/phone';
import { homeFor, LAMP, stillPhone, type ServedHome } from '../faults/rig';
import { dashboardOf, tile } from '../taps/bench';
import type { Chance } from './chance';

/** The houses share their entity ids and paths, and each writes its name into all that it serves. */
export const HOUSES = ['Alder', 'Birch', 'Cedar'];

export interface House extends ServedHome {
  name: string;
  token: string;
  accountId: string;
  edits: number;
  hasFaults: boolean;
}

export interface Household {
  phone: Phone;
  houses: House[];
  /** Each placed widget's house. */
  widgets: Map<number, House>;
}

/** Replaces the house's dashboard with one of the same size, whose passing cards are all new. */
export function editDashboard(house: House): void {
  const { home, name } = house;
  const edit = (house.edits += 1);
  const [sensor, image] = [`sensor.passing_${edit}`, `image.passing_${edit}`];
  home.addEntity(sensor, {
    state: '7',
    attributes: { friendly_name: `${name} ${edit}`, unit_of_measurement: 'W' },
  });
  home.addEntity(image);
  home.setDashboard(
    dashboardOf(
      [
        tile(LAMP),
        tile(sensor, { tap_action: { action: 'url', url_path: '/history' } }),
        tile('climate.thermostat', { features: [{ type: 'target-temperature' }] }),
        { type: 'markdown', content: `{{ state_attr('${sensor}', 'friendly_name') }}` },
      ],
      [
        tile(LAMP),
        tile('lock.front_door', { name: `${name} door`, features: [{ type: 'lock-commands' }] }),
        { type: 'sensor', entity: sensor, graph: 'line', hours_to_show: 2 },
        tile(image, { show_entity_picture: true }),
      ],
    ),
  );
}

export function setFaults(house: House, faults: Faults = {}): void {
  house.server.setFaults(faults);
  house.hasFaults = Object.keys(faults).length > 0;
}

export async function addWidget({ phone, widgets }: Household, house: House, chance: Chance): Promise<void> {
  const widgetId = phone.restoreWidget({ surface: chance(['home', 'home', 'cover'] as const) });
  widgets.set(widgetId, house);
  phone.openApp();
  await phone.configureWidget(widgetId, {
    accountId: house.accountId,
    dashboardPath: 'lovelace',
    viewPath: chance(['v0', 'v1']),
    refreshMinutes: chance([5, 15, 30, 60, null]),
    live: widgetId % 3 === 1,
    appearance: { theme: 'light' },
  });
  phone.closeApp();
}

export async function settleIn(chance: Chance): Promise<Household> {
  const phone = await stillPhone();
  const household: Household = { phone, houses: [], widgets: new Map() };
  for (const name of HOUSES) {
    const token = `invented-token-${household.houses.length}`;
    const served = await homeFor(phone, { views: [] }, token);
    const accountId = await phone.addAccount({ url: served.server.url, token });
    const house = { ...served, name, token, accountId, edits: 0, hasFaults: false };
    house.home.setState(LAMP, 'off', { friendly_name: `${name} lamp` });
    editDashboard(house);
    household.houses.push(house);
  }
  for (const house of [0, 0, 0, 0, 1, 1, 1, 2, 2, 2])
    await addWidget(household, household.houses[house] as House, chance);
  return household;
}
