import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { startHomeAssistant, type HomeAssistant } from '../../tools/home-assistant/server';
import { OLDEST_VERSION, PINNED_VERSION } from '../../tools/home-assistant/version';
import { dashboardOf, tile } from '../taps/bench';
import { stillPhone } from './rig';

const DASHBOARD = 'real-faults';
const AIR = 'sensor.living_room_temperature';
const TILES = [
  tile('lock.front_door', { name: 'Door' }),
  tile('sensor.precise_temperature', { name: 'Air' }),
  tile('input_boolean.guest_mode', { name: 'Guests' }),
];
const OTHER_CARDS = [
  tile('climate.hvac', { features: [{ type: 'target-temperature' }] }),
  { type: 'history-graph', entities: [AIR] },
  { type: 'statistics-graph', entities: ['sensor.grid_import'] },
  { type: 'weather-forecast', entity: 'weather.demo_weather_north', forecast_type: 'daily' },
  { type: 'markdown', content: 'Sum {{ 1 + 1 }}' },
  { type: 'todo-list', entity: 'todo.groceries' },
  { type: 'calendar', entities: ['calendar.calendar_1'] },
  { type: 'logbook', target: { entity_id: ['binary_sensor.front_door'] } },
  { type: 'picture-entity', entity: 'camera.demo_camera_png' },
];

describe.each([OLDEST_VERSION, PINNED_VERSION])('Home Assistant %s', (version) => {
  let server: HomeAssistant;
  beforeAll(async () => {
    server = await startHomeAssistant({ version });
    const admin = await connectAdmin(server.url, server.adminToken);
    await admin.saveDashboard(DASHBOARD, dashboardOf(TILES, OTHER_CARDS));
    admin.close();
  }, 600_000);
  afterAll(() => server?.stop());

  // With the clock stopped, however slow the server is, nothing times out.
  async function widgetOf(choices) {
    const phone = await stillPhone();
    phone.clock.set(Date.now());
    await phone.addAccount({ url: server.url, token: server.userToken });
    const widget = await phone.addWidget(choices);
    return { phone, widget, shown: () => phone.texts(widget).join(' ') };
  }

  test('gives each kind of data that cards need', async () => {
    const { phone, widget } = await widgetOf({ dashboardPath: DASHBOARD, viewPath: 'v1' });
    const { cards, footer } = phone.report(widget);
    expect(cards.map(({ type, drawn }) => [type, drawn])).toEqual(
      OTHER_CARDS.map(({ type }) => [type, 'native']),
    );
    expect(footer).toMatch(/^updated just now/);
    const texts = cards.flatMap((card) => card.texts).join(' ');
    expect(texts).toContain('Sum 2');
    expect(texts).not.toMatch(/not available|unavailable|couldn’t|not found|no history|no statistics/i);
    phone.app.showPlace(widget, { page: cards.at(-1).page });
    await phone.refresh(widget);
    expect(phone.disk.files.size).toBe(1);
  });

  test('has a default dashboard', async () => {
    const { phone, widget } = await widgetOf({});
    expect(phone.report(widget).cards.filter(({ drawn }) => drawn === 'native').length).toBeGreaterThan(0);
  });

  test('takes a tap', async () => {
    const { phone, widget, shown } = await widgetOf({ dashboardPath: DASHBOARD });
    let isDone = false;
    const tap = phone.tap(widget, /^Turn on Guests/).finally(() => (isDone = true));
    const admin = await connectAdmin(server.url, server.adminToken);
    const state = async () => (await admin.state('input_boolean.guest_mode')).state;
    await expect.poll(state, { timeout: 60_000 }).toBe('on');
    admin.close();
    await phone.refresh(widget);
    while (!isDone) await sleep(1).then(() => phone.clock.advance(100));
    await tap;
    expect(shown()).toContain('Guests On');
  });

  test('restarts, and all that while the widget keeps its last good picture', async () => {
    const { phone, widget, shown } = await widgetOf({ dashboardPath: DASHBOARD });
    const good = /Door Locked Air 21.4 °C Guests (On|Off) /;
    expect(shown()).toMatch(good);
    const footers = new Set();
    let isBack = false;
    const release = server.holdStart();
    const restart = server
      .restart(async () => {
        await phone.refresh(widget);
        footers.add(/offline/.exec(shown())?.[0]);
      })
      .finally(() => (isBack = true));
    while (!isBack) {
      await phone.refresh(widget);
      expect(shown()).toMatch(good);
      if (footers.has('offline') && shown().includes('starting')) {
        footers.add('starting');
        release();
      }
      await sleep(100);
    }
    await restart;
    expect([...footers]).toEqual(expect.arrayContaining(['offline', 'starting']));
    await phone.refresh(widget);
    expect(shown()).toMatch(good);
    expect(shown()).not.toContain('offline');
  }, 300_000);
});
