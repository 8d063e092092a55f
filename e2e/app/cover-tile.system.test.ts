import { beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { addServer, changeLauncher, choose, firstWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const DASHBOARD = 'app-cover-tile';
const SCRIPT = 'script.toggle_guest_mode';
const tile = (entity, more = {}) => ({ type: 'tile', entity, ...more });

beforeAll(async () => {
  const { url, adminToken } = inject('homeAssistant');
  const admin = await connectAdmin(url, adminToken);
  const hidden = { visibility: [{ condition: 'state', entity: 'sun.sun', state: 'never' }] };
  const cards = [
    tile('light.bed_light'),
    tile('input_boolean.guest_mode'),
    tile(SCRIPT),
    tile('lock.front_door', { features: [{ type: 'lock-commands' }], ...hidden }),
  ];
  await admin.saveDashboard(DASHBOARD, {
    views: [
      { title: 'Hall', path: 'hall', sections: [{ cards }] },
      { title: 'Yard', path: 'yard', sections: [{ cards: [tile('automation.doorbell_lights')] }] },
    ],
  });
  admin.close();
});

async function setUpTile() {
  const page = await visit('/');
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await button(page, 'Save').waitFor();
  await changeLauncher(page, (widgets) =>
    widgets.map((widget) => ({ ...widget, surface: 'cover', width: 352, height: 339 })),
  );
  await page.goto('/configure/1');
  await choose(page, 'Dashboard', DASHBOARD);
  await page.getByRole('checkbox', { name: /^Guest mode/ }).waitFor();
  return page;
}

async function save(page) {
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
  return (await storedRecord(page, 'widget/1')).appearance;
}

const listed = async (page, checked?) =>
  (await page.getByRole('checkbox', { checked }).allInnerTexts()).map((row) => row.split('\n').at(-1));

test('set-up warns of the locked phone, and offers all that the tile would refuse', async () => {
  const page = await setUpTile();
  await text(page, 'Visible while the phone is locked').waitFor();
  expect(await listed(page, false)).toEqual(['input_boolean.guest_mode', SCRIPT, 'lock.front_door']);
  expect(await page.getByRole('switch', { name: /^Tab strip/ }).count()).toBe(0);

  await page.getByRole('checkbox', { name: /^Guest mode/ }).click();
  await page.getByRole('switch', { name: /^Other views/ }).click();
  await page.getByRole('checkbox', { name: /^Doorbell lights/ }).waitFor();
  expect(await save(page)).toMatchObject({ coverAllows: ['input_boolean.guest_mode'], coverNavigates: true });
  await page.goto('/home-screen');
  await button(firstWidget(page), /^Turn (on|off) Guest mode$/).waitFor();
  await button(firstWidget(page), /^Run Toggle guest mode, in the app$/).waitFor();
});

test('a tile that had all scripts allowed has each ticked, and another view starts with none', async () => {
  const page = await setUpTile();
  await save(page);
  const row = { ...(await storedRecord(page, 'widget/1')), appearance: { coverRunsScripts: true } };
  await page.evaluate((json) => localStorage.setItem('records\\widget/1', json), JSON.stringify(row));
  await page.goto('/configure/1');
  await expect.poll(() => listed(page, true)).toEqual([SCRIPT]);
  expect(await save(page)).toMatchObject({ coverAllows: [SCRIPT] });

  await page.goto('/configure/1');
  await choose(page, 'View', 'Yard');
  await expect.poll(() => listed(page)).toEqual(['automation.doorbell_lights']);
  expect(await save(page)).toMatchObject({ coverAllows: [] });
});
