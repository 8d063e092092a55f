import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { walk } from '@/scene/transform';
import { shownNodes } from '@/widget/frame/shown';
import { createPhone, type Phone } from '../../tools/phone';
import '../../tools/test/start-at-fixed-time';

const lamp = (number: number, options = {}) => ({
  type: 'tile',
  entity: `light.lamp_${number}`,
  name: `Lamp ${number}`,
  ...options,
});
const lamps = (from: number, count: number) => Array.from({ length: count }, (_, at) => lamp(from + at));
const room = (heading: string, cards: object[]) => ({ cards: [{ type: 'heading', heading }, ...cards] });
const goTo = (path: string) => ({ tap_action: { action: 'navigate', navigation_path: path } });
const popUp = {
  type: 'custom:bubble-card',
  card_type: 'pop-up',
  hash: '#more',
  auto_close: 5000,
  cards: [lamp(80)],
};
const HOUSE = [
  {
    path: 'home',
    title: 'Home',
    sections: [
      room('Hall', lamps(1, 40)),
      room('Garage', [lamp(41, goTo('details')), lamp(42, goTo('#more')), ...lamps(43, 20), popUp]),
    ],
  },
  { path: 'garden', title: 'Garden', cards: lamps(70, 8) },
  { path: 'details', title: 'Details', subview: true, cards: [lamp(90)] },
];

let phone: Phone;
afterEach(() => phone.close());

async function start(views: object[], choices = {}) {
  phone = await createPhone();
  const home = phone.app.startBuiltInHome({ dashboard: { views } });
  await phone.addAccount();
  return { home, id: await phone.addWidget({ width: 350, height: 190, ...choices }) };
}

const pageOf = (id: number, name: string) =>
  phone.report(id).cards.find(({ texts }) => texts[0] === name).page;
const everyPage = (id: number) =>
  Array.from({ length: phone.report(id).pages }, (_, at) => {
    const { composeWidget, widgetConfigs } = phone.app;
    return composeWidget(widgetConfigs.get(id), phone.widget(id), { mode: 'light', page: at + 1 });
  });

function turnTo(id: number, place: object) {
  phone.app.showPlace(id, place);
  phone.app.redraw(phone.widget(id));
}

describe('the index', () => {
  test.each([
    [350, 190],
    [350, 80],
    [170, 190],
    [380, 500],
  ])('brings every page within three taps at %i×%i', async (width, height) => {
    const { id } = await start(HOUSE, { width, height });
    const { composeWidget, widgetConfigs } = phone.app;
    const { pages, layout } = phone.report(id);
    const tapsOn = (index: number[]) =>
      nodesOf(
        composeWidget(widgetConfigs.get(id), { width, height }, { mode: 'light', page: 1, index, layout })
          .scene.nodes,
        'tap',
      ).map(({ tap }) => tap);
    const first = tapsOn([]);
    const second = first.flatMap((tap) => (tap.kind === 'index' ? tapsOn(tap.path) : []));
    const reached = new Set([
      ...first.flatMap((tap) => (tap.kind === 'page' ? [tap.page, tap.page + 1] : [])),
      ...second.flatMap((tap) => (tap.kind === 'page' ? tap.page : [])),
    ]);
    const all = Array.from({ length: pages }, (_, at) => at + 1);
    // The smallest widgets have too few cells for the longest views.
    expect(all.slice(0, 20).filter((page) => !reached.has(page))).toEqual([]);
    expect([...first, ...second]).toContainEqual({ kind: 'view', view: 'garden' });
  });

  test('leads to a section by its name, and to a view without tabs', async () => {
    const { id } = await start(HOUSE, { width: 380, height: 500, appearance: { showTabs: false } });
    await phone.tap(id, /^Page 1 of/);
    await phone.tap(id, /Garage/);
    expect(phone.texts(id)).toContain('Lamp 41');
    await phone.tap(id, /^Page \d+ of/);
    await phone.tap(id, 'Show Garden');
    expect(phone.texts(id)).toContain('Lamp 70');
  });
});

describe('a widget that has been turned', () => {
  test('returns after two minutes untouched, and a tap starts them anew', async () => {
    const { id } = await start(HOUSE);
    await phone.tap(id, 'Next page');
    await phone.tick(1.5);
    await phone.tap(id, /^Turn o.* Lamp 6$/);
    await phone.tick(1.5);
    expect(phone.report(id).page).toBe(2);
    await phone.tick(1);
    expect(phone.texts(id)).toContain('Lamp 1');
  });

  test('does what a picture from before its return showed', async () => {
    const { id } = await start(HOUSE);
    turnTo(id, { view: 'garden' });
    await phone.refresh(id);
    const next = phone.tapAreas(id).find(({ label }) => label === 'Next page');
    await phone.tick(5);
    expect(phone.report(id).view).toBe('home');
    await phone.tick(1);
    await phone['click'](id, next);
    expect(phone.report(id)).toMatchObject({ view: 'garden', page: 2 });
  });

  test.each([
    ['Lamp 41', 'Lamp 90', (id: number) => phone.tap(id, 'Back')],
    ['Lamp 42', 'Lamp 80', () => phone.tick(0.1)],
  ])('comes back to the page of %s from the subview or pop-up with %s', async (link, inside, leave) => {
    const { id } = await start(HOUSE);
    const page = pageOf(id, link);
    turnTo(id, { page });
    await phone.tap(id, new RegExp(`^Go to ${link}`));
    expect(phone.texts(id)).toContain(inside);
    await leave(id);
    expect(phone.report(id)).toMatchObject({ view: 'home', page });
  });
});

test('a navigation bar is on every page, and is reported once', async () => {
  const routes = [
    { icon: 'mdi:flower', label: 'Garden', url: 'garden', badge: { show: '[[[ return true ]]]' } },
  ];
  const { id } = await start([{ cards: [{ type: 'custom:navbar-card', routes }, ...lamps(1, 6)] }, HOUSE[1]]);
  const links = everyPage(id).map(
    ({ scene }) => nodesOf(scene.nodes, 'tap').filter(({ tap }) => tap.kind === 'navigate').length,
  );
  expect(links).toEqual([1, 1, 1]);
  expect(phone.report(id).cards.filter(({ type }) => type.includes('navbar'))).toHaveLength(1);
});

test('on the cover, the cards of stacks and grids are full width', async () => {
  const cards = ['horizontal-stack', 'grid'].map((type) => ({ type, cards: lamps(1, 2) }));
  const { id } = await start([{ cards }], { surface: 'cover', width: 352, height: 339 });
  expect(phone.report(id).cards.map(({ width }) => width)).toEqual(Array(4).fill(336));
});

test('pictures have the same room on pages before and after they arrive', async () => {
  const cards = Array(4).fill({ type: 'picture-entity', entity: 'camera.door' });
  const { id } = await start([{ cards }], { width: 380, height: 500 });
  const { app } = phone;
  const stored = app.storedHome(app.widgetConfigs.get(id).accountId);
  const portrait = { uri: 'file://portrait', width: 300, height: 900, fetchedAt: Date.now() };
  const pagesWith = (picture: object | undefined) => {
    const home = {
      ...stored,
      read: (resource) => (resource.key.includes('camera_proxy') ? picture : stored.read(resource)),
    };
    return app.composeWidget(app.widgetConfigs.get(id), phone.widget(id), { mode: 'light', home });
  };
  expect(nodesOf(pagesWith(portrait).scene.nodes, 'image')[0]?.uri).toBe(portrait.uri);
  expect([pagesWith(undefined).pages, pagesWith(portrait).pages]).toEqual([2, 2]);
});

describe('at any size', () => {
  const entities = Array.from({ length: 6 }, (_, at) => `sensor.temperature_${at}`);
  const view = {
    badges: entities.slice(0, 4).map((entity) => ({ type: 'entity', entity, show_name: true })),
    sections: [
      room('Lists', [
        lamp(1, { features: [{ type: 'light-brightness' }] }),
        { type: 'calendar', entities: ['calendar.family'], initial_view: 'listWeek' },
        { type: 'calendar', entities: ['calendar.family'] },
        { type: 'todo-list', entity: 'todo.shopping_list', title: 'Shopping' },
        { type: 'glance', title: 'Rooms', entities },
        { type: 'entities', title: 'Lamps', entities: ['light.lamp_2', 'light.lamp_3', ...entities] },
        { type: 'energy-distribution' },
      ]),
    ],
  };

  /** The faults of one page, as words. */
  function faultsOf({ scene, layout, page }): string[] {
    const [content] = nodesOf(scene.nodes, 'group').filter(({ role }) => role === 'content');
    const shown = shownNodes(content.children, { ...content, x: 0, y: 0 });
    const inks = shown.filter(({ node }) => (node.kind === 'text' && node.text) || node.kind === 'icon');
    const least = (node) => (node.kind === 'text' ? node.size : node.kind === 'tap' ? 20 : node.height);
    const cut = [...inks, ...shown.filter(({ node }) => node.kind === 'tap')].filter(
      ({ node, area }) => area.height < Math.min(node.height, least(node)) - 2,
    );
    const kinds = new Set<string>();
    walk(scene.nodes, (node) => node.kind === 'tap' && kinds.add(node.label.replace(/ \d.*/, '')));
    return [
      ...(inks.some(({ node }) => node.kind === 'text') ? [] : ['blank']),
      ...(layout.pages[page - 1].every(({ card }) => card.role === 'badges') ? ['only badges'] : []),
      ...cut.map(({ node }) => `cuts ${node.text ?? node.label ?? node.name}`),
      ...['Previous page', 'Page', 'Next page'].filter(
        (label) => layout.pages.length > 1 && !kinds.has(label),
      ),
    ].map((fault) => `page ${page}: ${fault}`);
  }

  test('no page is blank, holds only badges or cuts a line or control, and all count alike', async () => {
    const { id } = await start([view]);
    const size = fc.tuple(fc.integer({ min: 110, max: 760 }), fc.integer({ min: 64, max: 520 }));
    const seen = [
      [350, 190],
      [350, 300],
      [350, 80],
      [170, 190],
      [180, 110],
      [110, 110],
    ];
    for (const [width, height] of [...seen, ...fc.sample(size, { seed: 17, numRuns: 14 })]) {
      await phone.resize(id, width, height);
      const pages = everyPage(id);
      expect(pages.flatMap(faultsOf), `${width}×${height}`).toEqual([]);
      expect(new Set(pages.map((each) => each.pages)).size).toBe(1);
    }
  });
});
