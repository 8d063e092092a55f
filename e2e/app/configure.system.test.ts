import { beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { addServer, choose, demoWidget, placeWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const DASHBOARD = 'app-configure';
const SENSOR = 'sensor.precise_temperature';

const section = (heading, ...cards) => ({ type: 'grid', cards: [{ type: 'heading', heading }, ...cards] });
const preview = (page) => page.getByRole('img', { name: /^Preview/ });

beforeAll(async () => {
  const { url, adminToken } = inject('homeAssistant');
  const admin = await connectAdmin(url, adminToken);
  const tiles = Array.from({ length: 20 }, () => ({ type: 'tile', entity: SENSOR }));
  const sections = [
    section('Attic', { type: 'custom:unknown-one' }),
    section('Cellar', ...tiles, { type: 'custom:unknown-two' }),
  ];
  await admin.saveDashboard(DASHBOARD, {
    views: [
      { type: 'sections', title: 'Rooms', path: 'rooms', sections },
      { title: 'Places', path: 'places', cards: [{ type: 'map', entities: ['zone.work'] }] },
    ],
  });
  admin.close();
});

async function configure(page, view) {
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Dashboard', DASHBOARD);
  await choose(page, 'View', view);
}

test("a new widget starts with the owner's server, though the demo came first", async () => {
  const { page } = await demoWidget(visit);
  await button(page, 'Open app').click();
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  expect(await button(page, /^Account: /).getAttribute('aria-label')).toBe('Account: Test home');
});

test('the preview counts the cards of all pages that open on the server, and follows the appearance', async () => {
  const page = await visit('/');
  await configure(page, 'Rooms');
  await text(page, '2 cards open on the server instead.').waitFor();
  await page.getByRole('checkbox', { name: 'Attic' }).click();
  await text(page, '1 card opens on the server instead.').waitFor();
  expect(await text(preview(page), 'Attic').count()).toBe(0);

  await choose(page, 'Theme', 'Dark');
  await choose(page, 'Size of cards', '80%');
  await choose(page, 'Background opacity', '70%');
  for (const name of [/^Server’s colours/, /^Tab strip/, /^Only a tile’s icon/])
    await page.getByRole('switch', { name }).click();
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
  expect((await storedRecord(page, 'widget/1')).appearance).toEqual({
    theme: 'dark',
    scale: 0.8,
    backgroundOpacity: 0.7,
    serverTheme: false,
    showTabs: false,
    showBadges: true,
    showHeader: true,
    iconOnly: true,
    coverAllows: [],
    coverNavigates: false,
    hiddenSections: [expect.any(String)],
  });
});

test('a view with a map offers the background', async () => {
  const { url } = inject('homeAssistant');
  const page = await visit('/');
  const settings = { tileTemplate: `${url}/no-tiles/{z}/{x}/{y}.png` };
  await page.evaluate(
    (json) => localStorage.setItem('records\\settings/app', json),
    JSON.stringify(settings),
  );
  await configure(page, 'Places');
  await text(page, new RegExp(`comes from ${new URL(url).host}`)).waitFor();
  await button(page, 'Show map background').click();
  expect(await storedRecord(page, 'settings/app')).toMatchObject({ ...settings, mapEnabled: true });
});

test('the built-in dashboard has its proper title', async () => {
  const page = await visit('/');
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Dashboard', '/home');
  await button(page, 'Dashboard: Overview').waitFor();
});

test("the owner's dashboards come before the built-in ones", async () => {
  const page = await visit('/');
  await configure(page, 'Rooms');
  await button(page, /^Dashboard: /).click();
  const listed = await page.getByRole('dialog', { name: 'Dashboard' }).innerText();
  expect(listed.match(/^(Default dashboard|\/app-configure|\/home|\/light)$/gm)).toEqual([
    'Default dashboard',
    '/app-configure',
    '/home',
    '/light',
  ]);
});

test('a widget is set up offline, from what was fetched', async () => {
  const page = await visit('/');
  await text(await placeWidget(page, DASHBOARD, 'Rooms'), 'Attic').waitFor();
  await page.routeWebSocket(/api\/websocket/, (socket) => socket.close());
  await page.goto('/configure/1');
  await button(page, 'View: Rooms').waitFor();
  await text(preview(page), /offline/).waitFor();
  expect(await text(preview(page), 'Attic').count()).toBe(1);
});

test('the demo’s full dashboard is drawn by the app, and its controls act', async () => {
  const { page } = await demoWidget(visit);
  await page.goto('/dashboard/1?view=lights');
  const light = button(page, /^Turn on /).first();
  const name = (await light.getAttribute('aria-label')).replace('Turn on ', '');
  await light.click();
  await button(page, `Turn off ${name}`).waitFor();
  await button(page, 'Close').click();
  await button(page, /^Demo home/).waitFor();
  expect(page.context().pages()).toHaveLength(1);
});
