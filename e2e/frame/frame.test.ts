import { afterEach, describe, expect, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { createPhone, type Phone } from '../../tools/phone';
import '../../tools/test/start-at-fixed-time';

const light = (number: number, options: object = {}) => ({
  type: 'tile',
  entity: `light.lamp_${number}`,
  name: `Lamp ${number}`,
  ...options,
});
const lights = (count: number) => Array.from({ length: count }, (_, at) => light(at + 1));
const heading = (text: string, options: object = {}) => ({ type: 'heading', heading: text, ...options });
const toDetails = { tap_action: { action: 'navigate', navigation_path: 'details' } };
const DASHBOARD = {
  views: [
    {
      path: 'home',
      title: 'Home',
      theme: 'Forest',
      sections: [{ cards: [heading('Lamps'), ...lights(30)] }, { cards: [heading('Rest'), light(31)] }],
    },
    {
      title: 'Hall',
      sections: [
        {
          cards: [
            light(32, toDetails),
            light(33, { tap_action: { action: 'none' }, icon_tap_action: { action: 'none' } }),
          ],
        },
      ],
    },
    { path: 'details', title: 'Details', subview: true, cards: [light(34)] },
  ],
};

let phone: Phone;
afterEach(() => phone.close());

async function start(choices: Parameters<Phone['addWidget']>[0] = {}, dashboard: object = DASHBOARD) {
  phone = await createPhone();
  const home = phone.app.startBuiltInHome({ dashboard });
  const accountId = await phone.addAccount();
  return { home, accountId, id: await phone.addWidget({ width: 380, height: 500, ...choices }) };
}

describe('turning', () => {
  test('the page stays put across a tap and a refresh', async () => {
    const { id } = await start();
    await phone.tap(id, 'Next page');
    await phone.tap(id, /^Turn o.* Lamp 14$/);
    await phone.refresh(id);
    expect(phone.texts(id)).toContain('2/3');
  });

  test.each([[500], [150], [72]])('a subview has a way back in a widget %i high', async (height) => {
    const { id } = await start({ height, viewPath: '~Hall' });
    await phone.tap(id, /^Go to Lamp 32/);
    expect(phone.texts(id)).toContain('Lamp 34');
    await phone.tap(id, 'Back');
    expect(phone.texts(id)).toContain('Lamp 32');
  });

  test('a widget that is set to a subview offers no way back', async () => {
    const { id } = await start({ viewPath: 'details' });
    expect(phone.report(id).taps.map(({ tap }) => tap.kind)).toEqual(['call', 'refresh']);
  });

  test('a widget of two cells shows a tile, and turns to the next', async () => {
    const { id } = await start({ width: 150, height: 64 });
    expect(phone.report(id).texts[0]).toBe('Lamp 1');
    await phone.tap(id, 'Next page');
    expect(phone.report(id).texts[0]).toBe('Lamp 2');
  });
});

describe('appearance', () => {
  const ground = (id: number) => nodesOf(phone.report(id).scene.nodes, 'box')[0]?.fill;

  test("the server's theme colours the widget until it is turned off", async () => {
    const { id } = await start();
    expect(ground(id)).toBe('#edf2ecff');
    phone.settings.dark = true;
    expect(ground(id)).toBe('#0f1713ff');
    await phone.configureWidget(id, { appearance: { serverTheme: false } });
    expect(ground(id)).toBe('#111111ff');
  });

  test('on a clear ground every text has something solid behind it', async () => {
    const { id } = await start({ appearance: { backgroundOpacity: 0 } });
    const { nodes } = phone.report(id).scene;
    const solids = nodesOf(nodes, 'box').filter(({ fill }) => fill?.length === 7);
    const bare = nodesOf(nodes, 'text').filter((text) => {
      const [x, y] = [text.x + (text.align === 'center' ? text.width / 2 : 1), text.y + text.height / 2];
      return !solids.some((box) => box.x < x && x < box.x + box.width && box.y < y && y < box.y + box.height);
    });
    expect(ground(id)).toMatch(/00$/);
    expect(bare).toEqual([]);
  });

  test('sections and tabs can be left out, and all can be enlarged', async () => {
    const { id } = await start({ appearance: { hiddenSections: ['Lamps'], showTabs: false, scale: 1.25 } });
    expect(phone.report(id).cards).toMatchObject([
      { texts: ['Rest'], y: 10 },
      { type: 'tile', height: 70 },
    ]);
  });

  test('the cover tile has every card at full width', async () => {
    const { id } = await start({ surface: 'cover', width: 352, height: 339 });
    const { cards } = phone.report(id);
    expect(cards.map(({ width }) => width)).toEqual(Array(33).fill(336));
  });
});

describe('what stands in place of cards', () => {
  const onlyTap = (id: number) =>
    phone.report(id).taps.map(({ label, tap }) => [label.split('.')[0], tap.kind]);

  test('a view that is gone', async () => {
    const { id, home } = await start({ viewPath: '~Hall' });
    home.setDashboard({ views: DASHBOARD.views.filter(({ title }) => title !== 'Hall') });
    await phone.refresh(id);
    expect(onlyTap(id)).toEqual([['View not found', 'configure']]);
  });

  test('a dashboard without views', async () => {
    expect(onlyTap((await start({}, { views: [] })).id)).toEqual([['This dashboard is empty', 'open']]);
  });

  test('a rejected token', async () => {
    const { id, home } = await start();
    home.revokeToken();
    await phone.refresh(id);
    expect(onlyTap(id)).toEqual([['Sign-in needed', 'edit-account']]);
  });

  test('an offline widget keeps its cards and says why', async () => {
    const { id, accountId } = await start();
    phone.app.accounts.update(accountId, { lastStatus: 'unreachable' });
    phone.app.widgetConfigs.update(id, { lastError: 'wrong-network' });
    expect(phone.report(id).footer).toMatch(/^offline · updated just now · .* · Not on an approved network$/);
    expect(phone.report(id).texts).toContain('Lamp 1');
  });
});

test('a screen reader hears a card that has no tap, and the time', async () => {
  const { id } = await start({ viewPath: '~Hall' });
  expect(phone.report(id).scene.label).toMatch(/^Hall, Lamp 33, .+, updated just now/);
});

test('a new process reads no more states for a page of 300 cards than for one of 30', async () => {
  async function statesRead(count: number) {
    const { id, accountId } = await start({}, { views: [{ sections: [{ cards: lights(count) }] }] });
    phone.kill();
    const cache = phone.app.cacheOf(accountId);
    const { get } = cache;
    const keys = new Set<string>();
    cache.get = (key) => (keys.add(key), get(key));
    await phone.tap(id, 'Next page');
    phone.close();
    return [...keys].filter((key) => key.includes('light.lamp')).length;
  }
  const few = await statesRead(30);
  expect(few).toBeGreaterThan(0);
  expect(await statesRead(300)).toBe(few);
});
