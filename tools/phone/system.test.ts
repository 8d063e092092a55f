import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { rect, tapArea } from '@/scene/shapes';
import { toWidgetTree } from '@/widget/tree/to-widget-tree';
import { bundleOf } from './bundle';
import { Launcher } from './launcher';

/** With one widget, the app closed and the clock stopped. */
async function probe(options) {
  const phone = new Launcher(await bundleOf(path.join(__dirname, 'probe-app.ts')), options);
  onTestFinished(() => phone.close());
  phone.clock.stop();
  phone.closeApp();
  return { phone, id: phone.restoreWidget() };
}

async function liveProbe() {
  const { phone, id } = await probe();
  phone.openApp();
  phone.app.wantLiveService(true);
  phone.closeApp();
  await phone.settled();
  return { phone, id };
}

async function pass(phone, ms) {
  await sleep(2);
  phone.clock.advance(ms);
  await sleep(5);
}

/** The probe's tick lasts ten seconds. */
const withTick = (phone, event) => Promise.all([event, pass(phone, 10_000)]);

function pictureOf(label) {
  const scene = { width: 380, height: 500, label: 'Home', nodes: [tapArea(rect(0, 0, 99, 99), label, {})] };
  return { light: toWidgetTree(scene, () => ({ clickAction: 'TAP', clickActionData: {} })), dark: null };
}

test('with the app closed, a timer waits for the next task', async () => {
  const [{ phone }, fired] = [await probe(), vi.fn()];
  phone.app.later(fired, 1000);
  await pass(phone, 60_000);
  expect(fired).not.toHaveBeenCalled();
  await withTick(phone, phone.tick());
  expect(fired).toHaveBeenCalledOnce();
});

test('the service keeps timeouts firing, and not intervals', async () => {
  const [{ phone }, timeout, interval] = [await liveProbe(), vi.fn(), vi.fn()];
  phone.app.later(timeout, 1000);
  phone.app.every(interval, 1000);
  await pass(phone, 1000);
  expect(timeout).toHaveBeenCalledOnce();
  expect(interval).not.toHaveBeenCalled();
});

test('a task lasts until its pictures are drawn, and the newest that waits wins', async () => {
  const [{ phone, id }, ended] = [await probe({ settings: { drawMs: 300 } }), vi.fn()];
  void phone.app.drawWidget(phone.widget(id), pictureOf('first'));
  await sleep(0);
  phone.app.toDraw.push(pictureOf('second'), pictureOf('third'));
  const task = phone.resize(id, 380, 500).then(ended);
  await pass(phone, 300);
  expect(phone.tapAreas(id)).toMatchObject([{ label: 'first' }]);
  expect(ended).not.toHaveBeenCalled();
  await Promise.all([task, pass(phone, 300)]);
  expect(phone.tapAreas(id)).toMatchObject([{ label: 'third' }]);
  expect(phone.drawings).toHaveLength(2);
});

test('the service sends a task as it starts, for each change of the screen, and as it stops', async () => {
  const { phone } = await liveProbe();
  await phone.turnScreen('off');
  await phone.turnScreen('on');
  phone.app.wantLiveService(false);
  await phone.settled();
  await phone.turnScreen('off');
  expect(phone.app.liveEvents.map(({ service, isScreenOn }) => [service, isScreenOn])).toEqual([
    ['running', true],
    ['running', false],
    ['running', true],
    ['off', true],
  ]);
});

test('a killed service is refused at a tick, and starts at a tap or a reboot', async () => {
  const { phone, id } = await liveProbe();
  phone.kill();
  const killedAt = phone.clock.now();
  await withTick(phone, phone.tick());
  expect(phone.app.liveEvents).toEqual([{ service: 'refused', isScreenOn: true, refusedAt: killedAt }]);
  await phone.refresh(id);
  expect(phone.app.readLiveState()).toMatchObject({ service: 'running', refusedAt: killedAt });
  await phone.reboot();
  expect(phone.app.liveEvents).toMatchObject([{ service: 'running' }]);
});

test.each(['on', 'cover'])('no tick runs in the dark, and one is overdue at "%s"', async (screen) => {
  const { phone } = await probe();
  await phone.turnScreen('off');
  await phone.tick(5);
  await phone.tick(5);
  expect(phone.tasks).toEqual([]);
  await withTick(phone, phone.turnScreen(screen));
  expect(phone.tasks).toEqual(['WIDGET_TICK']);
});

test('an update in the dark waits for the screen', async () => {
  const { phone } = await probe();
  await phone.turnScreen('off');
  await phone.systemUpdate();
  expect(phone.tasks).toEqual([]);
  await phone.turnScreen('on');
  await withTick(phone, phone.tick(5));
  expect(phone.tasks).toEqual(['WIDGET_UPDATE', 'WIDGET_TICK']);
});

test('a job waits for its kind of network, outlives the process and runs once', async () => {
  const { phone, id } = await probe({ network: { type: 'NONE' } });
  phone.app.requestTask(phone.widget(id), 'unmetered');
  phone.app.requestTask(phone.widget(id), 'unmetered');
  phone.kill();
  await phone.changeNetwork({ type: 'CELLULAR' });
  expect(phone.tasks).toEqual([]);
  await phone.changeNetwork({ type: 'WIFI' });
  await phone.changeNetwork({ ipAddress: '10.0.0.2' });
  expect(phone.app.events).toMatchObject([{ type: 'network', widget: { widgetId: id } }]);
});

test('a bucket rations ticks, which leave the expedited quota to taps', async () => {
  const { phone, id } = await probe();
  phone.standby.bucket = 'frequent';
  for (let count = 0; count < 6; count += 1) await withTick(phone, phone.tick(5));
  expect(phone.tasks).toHaveLength(2);
  expect(phone.standby.expeditedMsLeft).toBe(600_000);

  phone.standby.spendExpedited(600_000);
  await phone.refresh(id);
  expect(phone.clock.now() - phone.app.events.at(-1).tappedAt).toBe(phone.standby.overQuotaDelayMs);
});
