import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin, type Admin } from '../../tools/home-assistant/admin';
import { addServer, choose, firstWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const DOOR = 'binary_sensor.live_garage';
const DASHBOARD = 'app-live';

let admin: Admin;
const setDoor = (state) =>
  admin.setState(DOOR, state, { device_class: 'garage_door', friendly_name: 'Garage' });

beforeAll(async () => {
  const { url, adminToken } = inject('homeAssistant');
  admin = await connectAdmin(url, adminToken);
  await admin.saveDashboard(DASHBOARD, {
    views: [{ sections: [{ cards: [{ type: 'tile', entity: DOOR }] }] }],
  });
});
afterAll(() => admin?.close());

test('a widget that is set to live follows while the screen is on, and is silent while it is off', async () => {
  await setDoor('off');
  const page = await visit('/');
  const sockets = [];
  page.on('websocket', (socket) => sockets.push(socket));
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Dashboard', DASHBOARD);
  await button(page, 'Refresh: Every 15 minutes').click();
  const first = page.getByRole('dialog').getByRole('radio').first();
  expect(await first.innerText()).toMatch(/Live while the screen is on\s+Shows changes as they happen/);
  await first.click();
  await button(page, 'Save').click();

  const widget = firstWidget(page);
  await text(widget, /^live · \d/).waitFor();
  expect(await storedRecord(page, 'widget/1')).toMatchObject({ live: true, refreshMinutes: 15 });
  await setDoor('on');
  await text(widget, 'Open').waitFor();

  await button(page, 'Screen off').click();
  await expect.poll(() => sockets.filter((socket) => !socket.isClosed())).toEqual([]);
  await setDoor('off');
  expect(await widget.textContent()).toContain('Open');

  await button(page, 'Screen on').click();
  await text(widget, 'Closed').waitFor();
  await page.reload();
  await text(widget, /^live · \d/).waitFor();
});
