import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { FORGED } from '../android/forged-values';
import { placeWidget } from './steps';
import { button, setUpVisits, text } from './visitor';

// The browser version has the phone's routes, so its addresses stand in for `hawidget://` links.
const visit = setUpVisits();

const { url, adminToken } = inject('homeAssistant');
const DASHBOARD = 'app-forged-links';
const SENSOR = 'sensor.precise_temperature';

let admin;
beforeAll(async () => {
  admin = await connectAdmin(url, adminToken);
  const cards = [{ type: 'tile', entity: SENSOR, name: 'Air' }];
  await admin.saveDashboard(DASHBOARD, { views: [{ title: 'One', path: 'one', cards }] });
});
afterAll(() => admin?.close());

/** A list gives each parameter more than once. */
const query = (names, value) =>
  new URLSearchParams(names.flatMap((name) => [value].flat().map((each) => [name, each])));

async function installedApp() {
  const page = await visit('/');
  await button(await placeWidget(page, DASHBOARD, 'One'), /^Air/).waitFor();
  // What the app would hand to another one is noted, and not opened.
  await page.addInitScript('window.opened = []; window.open = (address) => void opened.push(address)');
  const sent = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(String(payload))));
  const entered = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('records\\'))
        .map(([key, json]) => {
          const { lastUpdated, lastStatus, ...record } = JSON.parse(json);
          return [key, record];
        })
        .sort(),
    );
  const before = await entered();
  expect(JSON.stringify(before)).toContain(DASHBOARD);
  return {
    page,
    opened: () => page.evaluate('opened'),
    async expectNothingDone() {
      expect(sent.filter((frame) => frame.includes('call_service'))).toEqual([]);
      expect(await entered()).toEqual(before);
    },
  };
}

test("a forged view or entity opens only the widget's own view", async () => {
  const { page, opened, expectNothingDone } = await installedApp();
  await page.goto(`/dashboard/1?view=one&entity=${SENSOR}`);
  await expect.poll(opened).toEqual([`${url}/${DASHBOARD}/one?more-info-entity-id=${SENSOR}`]);
  for (const forged of FORGED) {
    await page.goto(`/dashboard/1?${query(['view', 'entity', 'url', 'account', 'onClose'], forged)}`);
    await expect.poll(opened, { message: String(forged) }).toEqual([`${url}/${DASHBOARD}/one`]);
  }
  await expectNothingDone();
}, 240_000);

test('a forged link, widget or account leads nowhere', async () => {
  const { page, opened, expectNothingDone } = await installedApp();
  const links = [
    ...FORGED.map((forged) => `/dashboard/1?${query(['link'], forged)}`),
    ...['dashboard', 'configure', 'account'].flatMap((route) =>
      ['__proto__', '//stranger.example'].map((forged) => `/${route}/${encodeURIComponent(forged)}`),
    ),
  ];
  for (const link of links) {
    await page.goto(link);
    await text(page, 'Not found').waitFor();
    expect(await opened(), link).toEqual([]);
  }
  await expectNothingDone();
}, 240_000);

test('a link cannot fill in the form for a new account', async () => {
  const page = await visit(
    `/account/new?${query(['name', 'url', 'baseUrl', 'address', 'token'], FORGED[0])}`,
  );
  await button(page, 'Save').waitFor();
  const values = await page.locator('input').evaluateAll((inputs) => inputs.map(({ value }) => value));
  expect(values.length).toBeGreaterThan(2);
  expect(values.join()).not.toContain('stranger');
});
