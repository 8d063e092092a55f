import { expect, onTestFinished, test } from 'vitest';
import { cardsContent } from '@/storage/content';
import { createPhone } from '../../tools/phone';
import '../../tools/test/start-at-fixed-time';
import { homeFor } from '../faults/rig';
import { finish } from '../faults/still-time';
import { phoneFromFixture } from '../storage/fixture';

const lamp = { type: 'tile', entity: 'light.kitchen', name: 'Lamp' };
const motion = { type: 'tile', entity: 'binary_sensor.hall_motion', name: 'Motion' };
const first = { title: 'First', path: 'first', cards: [lamp] };
const second = { title: 'Second', path: 'second', cards: [motion] };

async function phoneWith(...views) {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  const home = phone.app.startBuiltInHome({ dashboard: { views } });
  const accountId = await phone.addAccount();
  return { phone, home, accountId };
}

test('a widget of the first format keeps its view, and is protected from its next refresh on', async () => {
  const phone = await phoneFromFixture(1);
  onTestFinished(() => phone.close());
  const { home, server } = await homeFor(phone, { views: [first, second] }, 'invented-token');
  phone.app.accounts.update('house', { baseUrl: server.url });
  phone.network.type = 'WIFI';
  await finish(phone, phone.reboot());
  const shownAfter = async (...views) => {
    home.setDashboard({ views });
    await finish(phone, phone.refresh(2));
    return phone.texts(2).join(' ');
  };
  expect(await shownAfter(first, second)).toContain('Lamp');
  expect(await shownAfter(second)).toContain('View not found');
  expect(await shownAfter(second, { ...first, path: 'moved' })).toContain('Lamp');
});

test("a widget without memos gets them from another's refresh", async () => {
  const { phone, home, accountId } = await phoneWith(first, second);
  const { newWidgetConfig, widgetConfigs } = phone.app;
  const widgetId = phone.restoreWidget();
  const choices = { widgetId, accountId, dashboardPath: 'lovelace', viewPath: '', refreshMinutes: null };
  widgetConfigs.put(widgetId, newWidgetConfig(choices));
  const other = await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'second' });
  home.setDashboard({ views: [second, first] });
  await phone.refresh(other);
  await phone.refresh(widgetId);
  expect(phone.report(widgetId).view).toBe('first');
});

test('a chosen card is followed through edits that together leave nothing of it', async () => {
  const list = (title, ...entities) => ({ cards: [{ type: 'entities', title, entities }] });
  const { phone, home, accountId } = await phoneWith(list('One', lamp.entity), second);
  await phone.addWidget({ dashboardPath: 'lovelace' });
  const { cardsOf, environmentOf, loadDashboard, rememberChoice, storedHome } = phone.app;
  const env = environmentOf(storedHome(accountId));
  const dashboard = loadDashboard(env, 'lovelace');
  const [card] = cardsOf(dashboard.views[0]);
  const content = cardsContent([rememberChoice({ stored: card, shown: card }, dashboard, env)]);
  const id = await phone.addWidget({ dashboardPath: 'lovelace', content });
  for (const view of [list('Two', lamp.entity, motion.entity), list('Three', motion.entity)]) {
    home.setDashboard({ views: [second, view] });
    await phone.refresh(id);
  }
  expect(phone.texts(id)).toContain('Three');
});

test('a widget that is turned to a view whose path is a number does not pass to the view at that index', async () => {
  const third = { title: 'Third', cards: [motion] };
  const { phone, home } = await phoneWith(first, { ...second, path: '1' }, third);
  const id = await phone.addWidget({ dashboardPath: 'lovelace' });
  await phone.tap(id, 'Show Second');
  home.setDashboard({ views: [first, third] });
  await phone.refresh(id);
  expect(phone.report(id).view).toBe('first');
});

test('a link to the server follows the view to its new path', async () => {
  const { phone, home } = await phoneWith(first, second);
  const id = await phone.addWidget({ dashboardPath: 'lovelace' });
  home.setDashboard({ views: [second, { ...first, path: 'moved' }] });
  await phone.refresh(id);
  expect(phone.app.serverPageUrl(id, { view: 'first' })).toMatch(/\/lovelace\/moved$/);
});
