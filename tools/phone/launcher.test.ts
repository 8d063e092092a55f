import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { rect, tapArea } from '@/scene/shapes';
import { toWidgetTree } from '@/widget/tree/to-widget-tree';
import { bundleOf } from './bundle';
import { Launcher } from './launcher';

async function probe(options) {
  const phone = new Launcher(await bundleOf(path.join(__dirname, 'probe-app.ts')), options);
  onTestFinished(() => phone.close());
  return phone;
}

async function serverUrl() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return { server, url: `ws://127.0.0.1:${server.address().port}` };
}

const heard = (socket, type) => new Promise((resolve) => socket.addEventListener(type, resolve));

test("the launcher's events reach the handler through the library's task", async () => {
  const phone = await probe();
  const widgetId = await phone.placeWidget({ surface: 'cover' });
  await phone.resize(widgetId, 300, 200);
  expect(await phone.app.listPlacedWidgets()).toEqual([
    { widgetId, surface: 'cover', width: 300, height: 200 },
  ]);
  await phone.deleteWidget(widgetId);
  expect(phone.app.events).toMatchObject([
    { type: 'added', widget: { widgetId, surface: 'cover', width: 352 } },
    { type: 'resized', widget: { width: 300 } },
    { type: 'deleted', widget: { widgetId } },
  ]);
});

test('a tap carries its data to the handler, or opens its link', async () => {
  const phone = await probe();
  const id = phone.restoreWidget();
  const nodes = [
    tapArea(rect(0, 0, 99, 99), 'Card', { kind: 'open' }),
    tapArea(rect(9, 9, 20, 20), 'Next', { kind: 'page', page: 2 }),
  ];
  const light = toWidgetTree({ width: 380, height: 500, label: 'Home', nodes }, (tap) =>
    tap.kind === 'open'
      ? { clickAction: 'OPEN_URI', clickActionData: { uri: 'app://card' } }
      : { clickAction: 'TAP', clickActionData: { tap } },
  );
  phone.app.drawWidget(phone.widget(id), { light, dark: null });

  await phone.tap(id, { x: 15, y: 15 });
  await phone.tap(id, { x: 300, y: 300 });
  await phone.tap(id, 'Card');
  expect(phone.app.events).toMatchObject([{ type: 'click', data: { tap: { kind: 'page', page: 2 } } }]);
  expect(phone.openedUris).toEqual(['app://card']);
  await expect(phone.tap(id, 'Previous')).rejects.toThrow('No tap area is labelled Previous');
});

test('an invalid tree is thrown at the test, where the app cannot catch it', async () => {
  const phone = await probe();
  const id = phone.restoreWidget();
  phone.app.drawWidget(phone.widget(id), { light: { type: 'FrameLayoutWidget', props: {} }, dark: null });
  expect(() => phone.picture(id)).toThrow('lacks width');
});

test('moving the clock moves the date and fires the timers that fall due', async () => {
  const phone = await probe({ now: '2030-05-01T12:00:00Z' });
  phone.restoreWidget();
  const task = phone.tick(60);
  phone.clock.advance(10_000);
  await task;
  expect(phone.app.store.getString('update')).toBe('finished');
  expect(phone.app.now().toISOString()).toMatch(/^2030-05-01T13:00:1/);
});

test('a killed process leaves only what it had stored', async () => {
  const [phone, other] = [await probe(), await probe()];
  phone.restoreWidget();
  const task = phone.tick();
  const dead = phone.app;
  phone.kill();
  await task;
  dead.store.set('update', 'written after death');
  phone.clock.advance(10_000);
  expect(phone.app.events).toEqual([]);
  expect(phone.app.store.getString('update')).toBe('started');
  expect(other.app.store.getString('update')).toBeUndefined();
});

test('killing a process drops its sockets', async () => {
  const [phone, { server, url }] = [await probe(), await serverUrl()];
  const socket = phone.app.createSocket(url, { 'x-proxy': 'key' });
  const [[peer, request]] = await Promise.all([once(server, 'connection'), heard(socket, 'open')]);
  expect(request.headers['x-proxy']).toBe('key');
  phone.kill();
  expect(await once(peer, 'close')).toContain(1006);
  expect(phone.connections).toMatchObject([{ url, isOpen: false }]);
});

test('as on Android, a socket that is closed while it connects still opens', async () => {
  const [phone, { url }] = [await probe(), await serverUrl()];
  const socket = phone.app.createSocket(url, {});
  socket.close();
  await heard(socket, 'open');
  expect(phone.connections[0].isOpen).toBe(true);
});

test('without a network a socket fails with its cause in the close event', async () => {
  const [phone, { url }] = [await probe({ network: { type: 'NONE' } }), await serverUrl()];
  expect(await heard(phone.app.createSocket(url, {}), 'close')).toMatchObject({
    code: 1006,
    reason: 'Failed to connect to 127.0.0.1',
  });
});
