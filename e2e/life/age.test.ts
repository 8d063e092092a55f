import { expect, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { DAY, HOUR, MINUTE } from '@/time';
import { servedPhone } from '../../tools/phone/served-phone';

const lamps = (count) => Array.from({ length: count }, (_, at) => `light.lamp_${at + 1}`);
const view = (path, count) => ({
  path,
  title: path,
  sections: [{ cards: lamps(count).map((entity) => ({ type: 'tile', entity })) }],
});

async function withWidget(choices?, views = [view('one', 1)]) {
  const served = await servedPhone({ views });
  const id = await served.phone.addWidget({ dashboardPath: 'lovelace', ...choices });
  served.phone.closeApp();
  served.phone.connections.length = 0;
  return { ...served, id };
}

const looksOverdue = (report) =>
  nodesOf(report.scene.nodes, 'box').some(({ fill }) => /^#ffa600/.test(String(fill)));

test('a manual widget is drawn only when its age reads differently, though each tick has a new process', async () => {
  const { phone, id } = await withWidget({ refreshMinutes: null });
  const drawsByDay = [];
  for (let day = 0; day < 2; day++) {
    const before = phone.drawings.length;
    // Ticks between the half hours would find the same picture after the first two hours.
    for (let time = 0; time < DAY;) {
      const minutes = day === 0 && time < 2 * HOUR ? 5 : 30;
      phone.kill();
      await phone.tick(minutes);
      time += minutes * MINUTE;
    }
    drawsByDay.push(phone.drawings.length - before);
  }
  expect(drawsByDay).toEqual([26, 1]);
  expect(phone.texts(id).join()).toContain('updated 2 days ago');
  expect(phone.connections).toEqual([]);
});

test('a picture is sent again if another has come between, or Android has lost it', async () => {
  const { phone, id } = await withWidget({ refreshMinutes: null }, [view('one', 60)]);
  await phone.tick(300);
  const shown = phone.texts(id);
  await phone.tap(id, /Index$/);
  expect(phone.texts(id)).not.toEqual(shown);
  phone.kill();
  await phone.tick(5);
  expect(phone.texts(id)).toEqual(shown);
  await phone.reboot();
  expect(phone.texts(id)).toEqual(shown);
});

test('a picture that died with its process is sent again', async () => {
  const { phone, id } = await withWidget({ refreshMinutes: null });
  phone.clock.stop();
  phone.settings.drawMs = 200;
  const drawn = phone.drawings.length;
  const tick = phone.tick(300);
  await new Promise((resolve) => setImmediate(resolve));
  phone.kill();
  await tick;
  expect(phone.drawings).toHaveLength(drawn);
  phone.settings.drawMs = 0;
  await phone.tick(5);
  expect(phone.texts(id).join()).toContain('updated 5 h ago');
});

test.each([
  [50_000, 0],
  [70_000, 1],
])('a page turned to after %i ms is drawn at once, and fetches %i times', async (age, fetches) => {
  const { phone, home, id } = await withWidget({ refreshMinutes: null }, [view('one', 60)]);
  const second = phone.report(id, { page: 2 }).texts.find((text) => text.startsWith('Lamp'));
  for (const entityId of lamps(60)) home.setState(entityId, 'unavailable');
  phone.clock.advance(age);
  const before = phone.pictures(id).length;
  await phone.tap(id, 'Next page');
  const first = JSON.stringify(phone.pictures(id)[before]);
  expect([first.includes(`"${second}"`), first.includes('Unavailable')]).toEqual([true, false]);
  expect(phone.connections).toHaveLength(fetches);
  expect(phone.texts(id).includes('Unavailable')).toBe(fetches > 0);
  expect(phone.report(id).page).toBe(2);
});

test.each([
  [5, 15],
  [15, 25],
  [60, 70],
  [null, 70],
])('at an interval of %s it looks overdue after %i minutes', async (refreshMinutes, minutes) => {
  const { phone, id } = await withWidget({ refreshMinutes });
  phone.clock.advance((minutes - 1) * MINUTE);
  expect(looksOverdue(phone.report(id))).toBe(false);
  phone.clock.advance(MINUTE);
  expect(looksOverdue(phone.report(id))).toBe(true);
});

test('after a night, a slow server does not leave the picture looking fresh', async () => {
  const { phone, server, id } = await withWidget();
  server.setFaults({ hangAt: 'subscribe_entities' });
  const tick = phone.tick(8 * 60);
  await expect.poll(() => phone.texts(id).join()).toMatch(/,updated 8 h ago/);
  phone.clock.advance(25_000);
  await tick;
});

const KINDS = {
  'one page': [{}, [view('one', 1)]],
  'other views': [{}, [view('one', 1), view('two', 1)]],
  pages: [{}, [view('one', 60)]],
  'a device': [{ content: { kind: 'devices', entityIds: lamps(1) } }, [view('one', 4)]],
  devices: [{ content: { kind: 'devices', entityIds: lamps(4) } }, [view('one', 4)]],
};

test.each(Object.entries(KINDS))(
  'with %s, every size tells its age and can be refreshed',
  async (_, [choices, views]) => {
    const { phone, id } = await withWidget({ refreshMinutes: null, ...choices }, views);
    const flaws = [];
    for (const age of [2 * HOUR, 3 * DAY]) {
      phone.clock.advance(age);
      for (const width of [110, 170, 240, 350]) {
        for (const height of [48, 64, 76, 80, 90, 110, 170, 300]) {
          phone.restoreWidget({ widgetId: id, width, height });
          const report = phone.report(id);
          const told = nodesOf(report.scene.nodes, 'group')
            .filter(({ role }) => role === 'footer')
            .flatMap(({ children }) => nodesOf(children, 'text').map(({ text }) => text))
            .join(' ');
          const canRefresh = report.taps.some(({ tap }) => tap.kind === 'refresh');
          if (!/\d/.test(told) || told.includes('…') || !canRefresh || !looksOverdue(report))
            flaws.push({ width, height, told, canRefresh });
        }
      }
    }
    expect(flaws).toEqual([]);
  },
);

test('a widget is refreshed after its set-up screen has closed', async () => {
  const { phone, accountId } = await servedPhone({ views: [view('one', 1)] });
  const widgetId = phone.restoreWidget();
  const config = phone.app.newWidgetConfig({ widgetId, accountId, dashboardPath: 'lovelace', viewPath: '' });
  phone.app.saveWidget(config, phone.widget(widgetId));
  phone.closeApp();
  await phone.settled();
  expect(phone.texts(widgetId).join()).toMatch(/^Lamp 1,.*updated just now/);
  expect(phone.pendingTimers).toBe(0);
});
