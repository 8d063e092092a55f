import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import type { Phone } from '../../tools/phone';
import { UPGRADE_TIMEOUT_MS } from '../../tools/phone/fakes/web-socket';
import { entriesOf } from '../faults/rig';
import { finish } from '../faults/still-time';
import { seeded } from './chance';
import { happen, WEIGHTS } from './events';
import { HOUSES, setFaults, settleIn, type Household } from './household';
import { checkLive, sleepFor } from './screen';

const DAYS = 30;
const SEED = Number(process.env.SOAK_SEED ?? 1);
/** The phone sleeps in between. 288 is the five-minute alarm around the clock. */
const WAKES_PER_DAY = Number(process.env.SOAK_WAKES_PER_DAY ?? 2);

function footprintOf({ disk }: Phone): Record<string, number> {
  const values = [...disk.stores.values()].flatMap((store) => [...store]);
  // A widget's latest taps take weeks to fill their list, so they are held to its length and not to a trend.
  const isTaps = ([key]) => key.startsWith('taps/');
  for (const [, row] of values.filter(isTaps)) expect(JSON.parse(row).claims.length).toBeLessThanOrEqual(12);
  return {
    keys: values.length,
    characters: values
      .filter((entry) => !isTaps(entry))
      .reduce((sum, [key, value]) => sum + key.length + value.length, 0),
    secrets: disk.secrets.size,
  };
}

/** Checks every picture since the last call, and forgets it. */
function checkPictures({ phone, widgets }: Household): void {
  for (const { widgetId, light } of phone.drawings) {
    const own = widgets.get(widgetId)?.name;
    const tree = JSON.stringify(light);
    expect(
      HOUSES.filter((name) => name !== own && tree.includes(name)),
      `widget ${widgetId}`,
    ).toEqual([]);
  }
  const latest = new Map(phone.drawings.map((drawing) => [drawing.widgetId, drawing]));
  phone.drawings.splice(0, Infinity, ...latest.values());
}

function checkConnections({ phone, houses }: Household): void {
  for (const { url, sent, isOpen } of phone.connections.splice(0)) {
    const house = houses.find(({ server }) => url.replace('ws', 'http').startsWith(`${server.url}/`));
    expect(isOpen).toBe(false);
    for (const { type, access_token } of sent) if (type === 'auth') expect(access_token).toBe(house.token);
  }
  for (const { url, headers } of phone.requests.splice(0)) {
    const house = houses.find(({ server }) => url.startsWith(`${server.url}/`));
    expect([undefined, `Bearer ${house.token}`]).toContain(headers.authorization);
  }
}

test(
  `${DAYS} days of 10 widgets on 3 accounts, with seed ${SEED}`,
  { timeout: WAKES_PER_DAY * 300_000 },
  async () => {
    const chance = seeded(SEED);
    const household = await settleIn(chance);
    const { phone, houses, widgets } = household;
    const entered = entriesOf(phone);
    const happened = new Set<string>();
    const footprints = [];
    const editsByDay = [];
    let followed = 0;

    for (let day = 0; day < DAYS; day += 1) {
      for (let wake = 0; wake < WAKES_PER_DAY; wake += 1) {
        await finish(phone, phone.turnScreen('on'));
        // Deleting a widget sweeps the caches, which would hide their growth and lower the first ten days' mark.
        const except = day < 5 ? undefined : 'replace';
        for (let event = 0; event < 4; event += 1) happened.add(await happen(household, chance, except));
        if (wake === 0) followed += await checkLive(household);
        await sleepFor(household, chance, (24 * 60) / WAKES_PER_DAY);
        checkPictures(household);
        checkConnections(household);
        // Storage rises until each sweep, whose hour drifts, so one reading a day could fall anywhere on that slope.
        footprints.push({ day, sizes: footprintOf(phone) });
      }
      // Too few for a trend. Each edit names one picture, and the last sweep was less than two days ago. It
      // kept a house's stored picture, and the house may have had one more that was not yet fetched.
      editsByDay.push(sumBy(houses, ({ edits }) => edits));
      const recentEdits = editsByDay[day] - (editsByDay[day - 2] ?? 0);
      expect(phone.disk.files.size, `files on day ${day}`).toBeLessThanOrEqual(
        recentEdits + 2 * houses.length,
      );
    }

    // Each edit names entities, templates and pictures that no earlier one did, so what is not swept grows.
    const most = (from, measure) =>
      Math.max(
        ...footprints.filter(({ day }) => day >= from && day < from + 10).map(({ sizes }) => sizes[measure]),
      );
    for (const measure of Object.keys(footprints[0].sizes))
      expect(most(20, measure), measure).toBeLessThanOrEqual(1.25 * most(0, measure));
    expect([...happened].sort()).toEqual(Object.keys(WEIGHTS).sort());
    expect(followed).toBeGreaterThan(DAYS / 2);
    expect(phone.log.filter((line) => /^(A refresh|Live updates have) failed/.test(line))).toEqual([]);

    houses.forEach((house) => setFaults(house));
    await finish(phone, phone.changeNetwork({ type: 'WIFI' }), phone.turnScreen('on'));
    for (const [widgetId, { name }] of widgets) {
      await finish(phone, phone.refresh(widgetId));
      const { footer, cards } = phone.report(widgetId);
      expect(footer).toMatch(/^(updated just now|live)/);
      expect(JSON.stringify(cards)).toContain(`${name} lamp`);
    }
    await finish(phone, phone.turnScreen('off'));
    phone.clock.advance(UPGRADE_TIMEOUT_MS);
    for (const { server } of houses)
      await expect.poll(() => server.connections.open, { timeout: 30_000 }).toBe(0);
    expect(entriesOf(phone)[0]).toEqual(entered[0]);
    expect(
      phone.app.widgetConfigs
        .all()
        .map(({ widgetId }) => widgetId)
        .sort(),
    ).toEqual([...widgets.keys()].sort());
  },
);
