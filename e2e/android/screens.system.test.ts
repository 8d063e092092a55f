import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { startWholeApp } from '../../tools/android/whole-app/start';
import { readMetroBundle } from '../../tools/phone/metro-bundle';

const widgetInfo = { widgetName: 'Dashboard', widgetId: 7, width: 380, height: 500, screenInfo: {} };

let bundle;
let app;
let end;
beforeAll(async () => void (bundle = (await readMetroBundle()).text), 600_000);
beforeEach(() => {
  ({ app, end } = startWholeApp(bundle));
  app.state.widgets.push(widgetInfo);
});
afterEach(() => {
  end();
  expect(app.state.faults).toEqual([]);
});

// The first render of a screen compiles much of the bundle, on the thread that waits for it.
const eventually = (read) => expect.poll(read, { timeout: 80_000 });
const shows = (activity, text) => eventually(activity.texts).toContain(text);
const picture = () => JSON.stringify(app.state.pictures.get(7));
const openSetUp = () => app.startActivity('RNWidgetConfigurationScreen', { widgetInfo });

async function setUpDemoWidget(choose?) {
  const setUp = openSetUp();
  await shows(setUp, 'Try demo');
  setUp.press('Try demo');
  await shows(setUp, 'Every card is drawn in the widget.');
  await choose?.(setUp);
  setUp.press('Save');
  await eventually(() => app.state.results).toEqual(['ok']);
  setUp.destroy();
  await eventually(picture).toContain('Turn on Kitchen');
}

test("a new install's first widget is set up in the process that its first task started", async () => {
  await app.runTask({ ...widgetInfo, widgetAction: 'WIDGET_ADDED' });
  expect(picture()).toContain('Choose a dashboard');
  await setUpDemoWidget();
});

test("a widget's link starts the app at its screen", async () => {
  await setUpDemoWidget();
  app.state.initialUrl = 'hawidget://configure/7';
  await shows(app.startActivity('main'), 'Sections shown');
});

test('the widget list says why a live widget is not, while Android refuses the service', async () => {
  await setUpDemoWidget(async (setUp) => {
    setUp.press('Refresh: Every 15 minutes');
    await shows(setUp, 'Live while the screen is on');
    setUp.press('Live while the screen is on');
    await eventually(setUp.texts).not.toContain('Manually');
  });
  app.state.live = { service: 'refused', isScreenOn: true, refusedAt: Date.now() };
  app.state.initialUrl = 'hawidget://widgets';
  const main = app.startActivity('main');
  await shows(main, 'Not live');
  expect(main.texts().join()).toMatch(/Android last refused live updates.*Unrestricted.*Open app settings/);
});

test('the screens render, and going back passes through them all before it leaves the app', async () => {
  await setUpDemoWidget();
  const main = app.startActivity('main');
  await shows(main, 'Accounts');
  const screens = Object.entries({
    widgets: 'Last update',
    settings: 'Map background',
    'settings/diagnostics': 'Copy',
    'settings/licences': 'home-assistant-dashboard-widget',
    'account/new': 'Long-lived access token',
    'configure/7': 'Sections shown',
  });
  for (const [path, text] of screens) {
    expect(main.texts()).not.toContain(text);
    app.emit('url', { url: `hawidget://${path}` });
    await shows(main, text);
  }
  for (const [, text] of screens.reverse()) {
    app.emit('hardwareBackPress');
    await eventually(main.texts).not.toContain(text);
  }
  app.emit('hardwareBackPress');
  expect(app.state.results).toEqual(['ok', 'exit']);
});

test('going back cancels the set-up screen, and leaves the app behind it as it is', async () => {
  const main = app.startActivity('main');
  await shows(main, 'Try demo');
  main.press('Settings');
  await shows(main, 'Map background');
  await shows(openSetUp(), 'Set up widget');
  app.emit('hardwareBackPress');
  expect(app.state.results).toEqual(['cancel']);
  expect(main.texts()).toContain('Map background');
});
