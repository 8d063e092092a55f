import { expect, test, vi } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';

const tile = (entity) => ({ type: 'tile', entity });
const view = (path, ...cards) => ({ path, title: path, sections: [{ type: 'grid', cards }] });
const camera = { type: 'picture-entity', entity: 'camera.porch' };
const dashboard = { views: [view('one', tile('switch.pump')), view('two', tile('switch.kettle'), camera)] };
const ONE = { dashboardPath: 'lovelace', viewPath: 'one' };
const TWO = { dashboardPath: 'lovelace', viewPath: 'two' };

async function withWidget(choices = ONE) {
  const served = await servedPhone(dashboard);
  const id = await served.phone.addWidget(choices);
  served.phone.connections.length = 0;
  return { ...served, id };
}

const sizeOf = (tree) => [tree.props.width, tree.props.height];
const keysOf = (phone, store) => [...(phone.disk.stores.get(store)?.keys() ?? [])];
const cachedKeys = (phone, accountId) => keysOf(phone, 'cache').filter((key) => key.startsWith(accountId));

function expectNothingLeft(phone, accountId) {
  expect(keysOf(phone, 'records').sort()).toEqual([`account/${accountId}`, 'format']);
  expect(cachedKeys(phone, accountId)).toEqual([]);
  expect([...phone.disk.files.keys()]).toEqual([]);
}

test('a widget that is not set up offers to be, and costs no connection', async () => {
  const { phone } = await servedPhone(dashboard);
  const id = await phone.placeWidget();
  await phone.tick(60);
  await phone.tap(id, /Choose a dashboard/);
  expect(phone.openedUris).toEqual([`hawidget://configure/${id}`]);
  expect(phone.connections).toEqual([]);
});

test('a cancelled set-up leaves nothing of its preview behind', async () => {
  const { phone, accountId } = await servedPhone(dashboard);
  const widgetId = await phone.placeWidget();
  const { newWidgetConfig, refresh } = phone.app;
  await refresh({
    config: newWidgetConfig({ ...TWO, widgetId, accountId }),
    size: phone.widget(widgetId),
    draw() {},
  });
  expect(cachedKeys(phone, accountId)).not.toEqual([]);
  await phone.deleteWidget(widgetId);
  expectNothingLeft(phone, accountId);
});

test('a widget of size 0 is drawn and fetched once the launcher reports its size', async () => {
  const { phone } = await servedPhone(dashboard);
  const id = await phone.addWidget({ ...ONE, width: 0, height: 0 });
  await phone.tick(5);
  expect([phone.pictures(id), phone.connections]).toEqual([[], []]);
  await phone.resize(id, 300, 200);
  expect(phone.texts(id)).toContain('Pump');
});

test('a set-up screen that opened at size 0 saves at the size that the launcher has by then', async () => {
  const { phone, accountId } = await servedPhone(dashboard);
  const widgetId = phone.restoreWidget();
  const config = phone.app.newWidgetConfig({ ...ONE, widgetId, accountId });
  phone.app.saveWidget(config, { ...phone.widget(widgetId), width: 0, height: 0 });
  await phone.settled();
  expect(sizeOf(phone.picture(widgetId))).toEqual([380, 500]);
  expect(phone.texts(widgetId)).toContain('Pump');
});

test('a resize redraws from storage', async () => {
  const { phone, id } = await withWidget();
  await phone.resize(id, 250, 180);
  expect(sizeOf(phone.picture(id))).toEqual([250, 180]);
  expect(phone.connections).toEqual([]);
});

test('a refresh that began before a resize draws at the new size', async () => {
  const { phone, server, id } = await withWidget();
  server.setFaults({ delayMs: 30 });
  const refresh = phone.refresh(id);
  await phone.resize(id, 250, 180);
  await refresh;
  expect(sizeOf(phone.picture(id))).toEqual([250, 180]);
});

test('a rotated launcher, which sends no event, gets its size at the next tick', async () => {
  const { phone, id } = await withWidget();
  phone.restoreWidget({ widgetId: id, width: 640, height: 260 });
  await phone.tick(5);
  expect(sizeOf(phone.picture(id))).toEqual([640, 260]);
});

test('a reconfigured widget shows its new view, wherever it had been turned to', async () => {
  const { phone, id } = await withWidget(TWO);
  await phone.tap(id, 'Show one');
  await phone.configureWidget(id, TWO);
  expect(phone.texts(id)).toContain('Kettle');
});

test('after a reboot or an update of the app the picture is back without a network', async () => {
  const { phone, id } = await withWidget();
  phone.network.type = 'NONE';
  phone.clock.advance(3_600_000);
  await phone.reboot();
  expect(phone.pictures(id).length).toBeGreaterThan(0);
  expect(phone.texts(id)).toContain('Pump');
});

test('an unchanged picture is sent again only when Android may have lost it', async () => {
  const { phone } = await servedPhone(dashboard);
  const id = await phone.placeWidget();
  await phone.tick(5);
  expect(phone.pictures(id)).toHaveLength(1);
  await phone.systemUpdate();
  await phone.resize(id, 380, 500);
  phone.settings.density = 3;
  await phone.tick(5);
  expect(phone.pictures(id)).toHaveLength(4);
});

test("the launcher follows the system's theme without a task", async () => {
  const { phone, id } = await withWidget();
  const light = phone.picture(id);
  phone.settings.dark = true;
  expect(phone.picture(id)).not.toEqual(light);
  expect(phone.texts(id)).toContain('Pump');
});

test('a new font scale shows at the next tick', async () => {
  const { phone, id } = await withWidget();
  const sizeOfName = ({ props, children = [] }) =>
    props.text === 'Pump' ? props.fontSize : children.map(sizeOfName).find(Boolean);
  const before = sizeOfName(phone.picture(id));
  phone.settings.fontScale = 1.3;
  await phone.tick(5);
  expect(sizeOfName(phone.picture(id))).toBeCloseTo(before * 1.3, 1);
});

test('the cover tile takes its surface from its provider and gives each card the whole width', async () => {
  const { phone, id } = await withWidget();
  const cover = await phone.addWidget({ ...ONE, surface: 'cover' });
  expect(phone.app.widgetConfigs.get(cover).surface).toBe('cover');
  expect(phone.report(id).cards[0].width).toBeLessThan(190);
  expect(phone.report(cover).cards[0].width).toBeGreaterThan(320);
});

test('deleting the last widget leaves no row, cache or picture file', async () => {
  const { phone, id, accountId } = await withWidget();
  await phone.tap(id, 'Show two');
  expect(phone.disk.files.size).toBeGreaterThan(0);
  await phone.deleteWidget(id);
  expectNothingLeft(phone, accountId);
});

test('deleting one widget drops what it alone showed, and the other needs no refresh', async () => {
  const { phone, id, accountId } = await withWidget(TWO);
  const other = await phone.addWidget(ONE);
  await phone.configureWidget(other, { ...ONE, dashboardPath: 'gone' });
  await phone.deleteWidget(id);
  expect(cachedKeys(phone, accountId).join()).not.toMatch(/kettle|porch/);
  expect(phone.disk.files.size).toBe(0);
  phone.connections.length = 0;
  await phone.tick(5);
  expect(phone.connections).toEqual([]);
});

test('deleting one widget keeps the views that another can turn to', async () => {
  const { phone, id } = await withWidget(TWO);
  const other = await phone.addWidget(ONE);
  await phone.deleteWidget(id);
  phone.network.type = 'NONE';
  await phone.tap(other, 'Show two');
  expect(phone.texts(other)).toContain('Kettle');
});

test('a widget that is deleted in the middle of a refresh leaves nothing either', async () => {
  const { phone, server, id, accountId } = await withWidget(TWO);
  server.setFaults({ delayMs: 20 });
  const tick = phone.tick(15);
  await expect.poll(() => phone.connections, { interval: 1 }).toHaveLength(1);
  await Promise.all([phone.deleteWidget(id), tick]);
  expectNothingLeft(phone, accountId);
});

test('a widget that was removed in the app says so, costs nothing, and can be set up again', async () => {
  const { phone, id, accountId } = await withWidget();
  await phone.app.removeWidget(id);
  await phone.reboot();
  await phone.tick(60);
  await phone.tap(id, /removed/i);
  expect([phone.openedUris, phone.connections]).toEqual([[`hawidget://configure/${id}`], []]);

  await phone.configureWidget(id, ONE);
  expect(phone.app.isRemoved(id)).toBe(false);
  await phone.app.removeWidget(id);
  expect(phone.app.isRemoved(id)).toBe(true);
  await phone.deleteWidget(id);
  expectNothingLeft(phone, accountId);
});

test('a fault in drawing replaces the old picture with a message, until the next draw that works', async () => {
  const { phone, id } = await withWidget();
  const { cacheOf, widgetConfigs } = phone.app;
  const broken = vi.spyOn(cacheOf(widgetConfigs.get(id).accountId), 'get').mockImplementation(() => {
    throw new Error('Damaged');
  });
  await expect(phone.tick(5)).rejects.toThrow('Damaged');
  expect(phone.texts(id)).not.toContain('Pump');
  expect(phone.tapAreas(id)).toHaveLength(1);
  broken.mockRestore();
  await phone.tick(5);
  expect(phone.texts(id)).toContain('Pump');
});

test('data from a later release is left alone, and the widget says so', async () => {
  const { phone, id } = await withWidget();
  phone.kill();
  const records = phone.disk.stores.get('records').set('format', '999');
  const before = new Map(records);
  await phone.reboot();
  await phone.refresh(id);
  expect(phone.texts(id).join(' ')).toMatch(/update/i);
  expect(records).toEqual(before);
});

test('a task whose work never ends is over after 25 seconds', async () => {
  const { phone, id } = await withWidget();
  // Storage that never answers has no time limit of its own.
  vi.spyOn(phone.disk.secrets, 'get').mockReturnValue(new Promise(() => {}));
  const ended = vi.fn();
  phone.clock.stop();
  const task = phone.refresh(id).then(ended);
  phone.clock.advance(24_000);
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(ended).not.toHaveBeenCalled();
  phone.clock.advance(1000);
  await task;
});

test('what has arrived is drawn while a picture is still awaited', async () => {
  const forecast = { type: 'weather-forecast', entity: 'weather.home', forecast_type: 'daily' };
  const { phone, server } = await servedPhone({ views: [view('one', forecast, camera)] });
  const weekdays = (id) => phone.texts(id).filter((text) => /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/.test(text));
  server.setFaults({ hangPictures: true });
  const id = await phone.placeWidget();
  phone.clock.stop();
  // Well before the picture's own time limit.
  const latest = phone.clock.now() + 4000;
  void phone.configureWidget(id, ONE);
  const soon = () => {
    phone.clock.advance(Math.min(100, latest - phone.clock.now()));
    return weekdays(id);
  };
  await expect.poll(soon).not.toEqual([]);
});
