import { expect, inject, onTestFinished, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { choose, demoWidget, firstWidget, placeWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const DASHBOARD = 'app-edited';
const TITLE = 'Upper floor';
const viewOf = (title, entity) => ({ title, cards: [{ type: 'tile', entity, name: `${title} lamp` }] });
const bedroom = viewOf('Bedroom', 'light.bed_light');
const kitchen = viewOf('Kitchen', 'light.kitchen_lights');
const entry = (page, widgetId) => page.getByRole('listitem', { name: `Widget ${widgetId}` });

async function bedroomWidget() {
  const { url, adminToken } = inject('homeAssistant');
  const admin = await connectAdmin(url, adminToken);
  const { id } = await admin.command({
    type: 'lovelace/dashboards/create',
    url_path: DASHBOARD,
    title: TITLE,
  });
  onTestFinished(() =>
    admin.command({ type: 'lovelace/dashboards/delete', dashboard_id: id }).then(admin.close),
  );
  await admin.saveDashboard(DASHBOARD, { views: [bedroom, kitchen] });
  const page = await visit('/');
  const widget = await placeWidget(page, TITLE, 'Bedroom');
  await text(widget, 'Bedroom lamp').waitFor();
  return { admin, page, widget };
}

test('a widget whose view is deleted leads to set-up, where another can be chosen', async () => {
  const { admin, page, widget } = await bedroomWidget();
  await admin.saveDashboard(DASHBOARD, { views: [kitchen] });
  await button(widget, 'Refresh').click();
  await button(widget, /View not found/).click();
  await choose(page, 'View', 'Kitchen');
  await button(page, 'Save').click();
  await text(widget, 'Kitchen lamp').waitFor();
});

test('after another widget is removed, the list and set-up name the dashboard and show it offline', async () => {
  const { page } = await bedroomWidget();
  await button(page, 'Open app').click();
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Dashboard', TITLE);
  await choose(page, 'View', 'Kitchen');
  await button(page, 'Save').click();
  await text(page.getByRole('region', { name: 'Widget 2' }), 'Kitchen lamp').waitFor();

  await page.routeWebSocket(/\/api\/websocket/, (socket) => socket.close());
  await page.goto('/widgets');
  await button(entry(page, 2), 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await text(entry(page, 2), 'Removed').waitFor();
  await page.reload();
  await text(entry(page, 1), 'Bedroom').waitFor();
  expect(await entry(page, 1).innerText()).toContain(TITLE);

  await button(entry(page, 1), 'Edit').click();
  await button(page, `Dashboard: ${TITLE}`).waitFor();
  await button(page, 'View: Bedroom').waitFor();
  await text(page.getByRole('img', { name: /^Preview/ }), 'Bedroom lamp').waitFor();
});

test("switching views in the demo's full dashboard leaves the widget as it was", async () => {
  const { page, widget } = await demoWidget(visit);
  const tabsOf = (within) => button(within, /^Show /).filter({ visible: true });
  const labels = (within) => tabsOf(within).evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));
  const before = await labels(widget);
  await page.goto('/dashboard/1');
  const tab = await tabsOf(page).first().getAttribute('aria-label');
  await button(page, tab).click();
  await button(page, tab).waitFor({ state: 'detached' });
  await button(page, 'Close').click();

  await page.goto('/home-screen');
  await text(firstWidget(page), /^updated/).waitFor();
  expect(await labels(widget)).toEqual(before);
  expect(await storedRecord(page, 'place/1')).toBeNull();
});
