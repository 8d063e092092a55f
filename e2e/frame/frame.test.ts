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
    expect(phone.report(id).taps.map(({ tap }) => tap.kind)).toEqual(['call', 'index', 'refresh']);
  });

  test('a widget of two cells shows a tile, and turns to the next', async () => {
    const { id } = await start({ width: 150, height: 64 });
    expect(phone.report(id).texts[0]).toBe('Lamp 1');
    await phone.tap(id, 'Next page');
    expect(phone.report(id).texts[0]).toBe('Lamp 2');
  });

  test('a widget of one row tells its age beside the cards, and a tap on that refreshes', async () => {
    const { home, id } = await start({ height: 84, refreshMinutes: null });
    home.setState('light.lamp_1', 'unavailable');
    await phone.tick(120);
    expect(phone.report(id).footer).toMatch(/^updated 2 h ago/);
    await phone.tap(id, /^Refresh/);
    expect(phone.texts(id).join()).toMatch(/^Lamp 1,Unavailable,/);
    expect(phone.report(id).footer).toMatch(/^updated just now/);
  });

  test('the smallest widget shrinks its tile, and cuts neither name nor state', async () => {
    const { home, id } = await start({ width: 110, height: 48 });
    home.setState('light.lamp_1', 'on', { brightness: 255 });
    await phone.tick(15);
    expect(phone.texts(id).slice(0, 2)).toEqual(['Lamp 1', '100%']);
  });

  test.each([48, 64, 90, 110])(
    'a widget %i high gives each feature of a tile a page, under its name',
    async (height) => {
      const features = [{ type: 'light-brightness' }, { type: 'toggle' }];
      const tile = light(1, { features, vertical: true, grid_options: { rows: 4 } });
      const { id } = await start({ width: 180, height }, { views: [{ sections: [{ cards: [tile] }] }] });
      const pages = [1, 2, 3].map((page) => phone.report(id, { page }));
      const isOnPage = ({ y, height: own }) => y >= 0 && y + own <= height;
      const names = pages.map(({ scene }) =>
        nodesOf(scene.nodes, 'text').filter((each) => each.text === 'Lamp 1' && isOnPage(each)),
      );
      const calls = pages.map(({ taps }) => taps.filter(({ tap }) => tap.kind === 'call'));
      expect(pages[0].pages).toBe(3);
      expect(names.map((lines) => lines[0]?.size)).toEqual([14, 11, 11]);
      expect(calls.map((areas) => areas.length)).toEqual([1, 3, 1]);
      expect(calls.flat().filter((area) => area.height < Math.min(38, height - 15))).toEqual([]);
    },
  );

  test.each([
    ['thermostat', 'climate.hall', /^Raise|^Increase/],
    ['light', 'light.desk', /^Set Brightness/i],
    ['media-control', 'media_player.radio', /^Pause|^Play/],
    ['button', 'switch.pump', /^Turn o/],
    ['gauge', 'sensor.battery', /%$/],
    ['sensor', 'sensor.temperature', /°C$/],
    ['weather-forecast', 'weather.home', /°C/],
    ['history-graph', 'sensor.temperature', /./],
    ['glance', 'sensor.temperature', /°C$/],
    ['entities', 'sensor.temperature', /°C$/],
  ])('a widget of two cells cuts no text of a %s card, and keeps its tap', async (type, entity, label) => {
    const cards = [{ type, entity, entities: [entity] }];
    const { id } = await start({ width: 180, height: 72 }, { views: [{ sections: [{ cards }] }] });
    const pages = Array.from({ length: phone.report(id).pages }, (_, at) =>
      phone.report(id, { page: at + 1 }),
    );
    const crosses = (edge: number) => (text: { y: number; height: number }) =>
      text.y < edge - 1 && text.y + text.height > edge + 1;
    const texts = pages.flatMap(({ scene }) => nodesOf(scene.nodes, 'text'));
    expect(pages.length).toBeLessThanOrEqual(2);
    const { y, height } = pages[0].layout.areas.content;
    expect([...texts.filter(crosses(y)), ...texts.filter(crosses(y + height))]).toEqual([]);
    expect(pages.flatMap(({ taps }) => taps.map((tap) => tap.label))).toContainEqual(
      expect.stringMatching(label),
    );
  });

  test('a narrow widget puts an inline feature below its tile, where all its buttons fit', async () => {
    const features = [{ type: 'cover-open-close' }];
    const cards = [{ type: 'tile', entity: 'cover.blind', features, features_position: 'inline' }];
    const { id } = await start({ width: 180, height: 180 }, { views: [{ sections: [{ cards }] }] });
    const [{ nodes }] = phone.report(id).cards;
    expect(nodesOf(nodes, 'tap').filter(({ y }) => y >= 56)).toHaveLength(3);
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

  test("a section's or card's own theme colours the cards inside it, also after a restart", async () => {
    const stack = { type: 'vertical-stack', cards: [light(1)] };
    const sections = [
      { theme: 'Forest', cards: [stack] },
      { cards: [light(1), { type: 'button', entity: 'light.lamp_1', theme: 'Forest' }] },
    ];
    const { id } = await start({}, { views: [{ sections }] });
    const surfaces = () => phone.report(id).cards.map(({ nodes }) => nodesOf(nodes, 'box')[0]?.fill);
    expect(surfaces()).toEqual(['#fbfdfa', '#ffffff', '#fbfdfa']);
    phone.kill();
    phone.settings.dark = true;
    expect(surfaces()).toEqual(['#1a2620', '#1c1c1c', '#1a2620']);
    phone.app.startBuiltInHome({ dashboard: { views: [{ sections }] } });
    await phone.configureWidget(id, { appearance: { serverTheme: false } });
    expect(surfaces()).toEqual(Array(3).fill('#1c1c1c'));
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
      { texts: ['Rest'], y: 8 },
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
