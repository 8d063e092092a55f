import { expect, test } from 'vitest';
import { walk } from '@/scene/transform';
import { cardsAt } from '../../tools/render/chosen-cards';
import { benchWith, tile } from '../taps/bench';

const SIZE = { width: 380, height: 900 };
const note = (content, more = {}) => ({ type: 'markdown', content, ...more });
const whileOn = (entity) => [{ condition: 'state', entity, state: 'on' }];
const devices = (...entityIds) => ({ content: { kind: 'devices', entityIds } });

/** A widget of the cards at these places of the views, as `[view's path, place from 1]`. */
async function choosing(views, places, prepare = () => {}) {
  const bench = await benchWith([[]], SIZE);
  const { phone, home, widget } = bench;
  prepare(home);
  home.setDashboard({ views });
  const chosen = [];
  for (const [viewPath, place] of places) {
    await phone.configureWidget(widget, { viewPath, memos: undefined });
    chosen.push(cardsAt(phone, widget, [place]));
  }
  await phone.configureWidget(widget, {
    content: { ...chosen[0], cards: chosen.flatMap(({ cards }) => cards) },
  });
  const names = () => phone.report(widget).cards.map(({ texts }) => texts[0]);
  async function edit(edited) {
    home.setDashboard({ views: edited });
    await phone.refresh(widget);
    return names();
  }
  return { ...bench, names, edit };
}

const hall = (...cards) => ({ path: 'hall', cards });
const yard = (...cards) => ({ path: 'yard', cards });

test('cards of several views and depths are shown in the chosen order, and follow their configs', async () => {
  const stack = (name) => ({ type: 'vertical-stack', cards: [note('Note'), tile('light.hall', { name })] });
  const garden = tile('light.garden');
  const { names, edit } = await choosing(
    [hall(stack('Lamp')), yard(garden)],
    [
      ['yard', 1],
      ['hall', 2],
    ],
  );
  expect(names()).toEqual(['Garden', 'Lamp']);
  expect(await edit([yard(note('New'), garden), hall(tile('light.kitchen'), stack('Pendant'))])).toEqual([
    'Garden',
    'Pendant',
  ]);
});

test('a section’s title and a header’s text can be chosen as cards', async () => {
  const view = {
    path: 'hall',
    header: { card: note('Hello') },
    sections: [{ title: 'Attic', cards: [note('Dust')] }],
  };
  const { names } = await choosing(
    [view],
    [
      ['hall', 2],
      ['hall', 1],
    ],
  );
  expect(names()).toEqual(['Attic', 'Hello']);
});

test('a card that is gone says so in its place and opens set-up, until it is back', async () => {
  const [first, second] = [tile('light.hall'), tile('light.garden')];
  const { phone, widget, edit } = await choosing(
    [hall(first, second)],
    [
      ['hall', 1],
      ['hall', 2],
    ],
  );
  expect(await edit([hall(tile('light.kitchen'), second)])).toEqual(['Card not found', 'Garden']);
  await phone.tap(widget, /^Card not found/);
  expect(phone.openedUris).toEqual([`hawidget://configure/${widget}`]);
  expect(await edit([hall(first, second)])).toEqual(['Hall', 'Garden']);
});

test.each([
  ['section', (card, visibility) => ({ sections: [{ visibility, cards: [card] }] })],
  ['stack', (card, visibility) => ({ cards: [{ type: 'vertical-stack', visibility, cards: [card] }] })],
  ['conditional card', (card, conditions) => ({ cards: [{ type: 'conditional', conditions, card }] })],
  [
    'state switch',
    (card) => ({ cards: [{ type: 'custom:state-switch', entity: 'light.hall', states: { on: card } }] }),
  ],
])('a card keeps the condition of its %s', async (_, around) => {
  const view = { path: 'hall', ...around(tile('light.garden'), whileOn('light.hall')) };
  const { phone, home, widget, names } = await choosing([view], [['hall', 1]], (each) =>
    each.setState('light.hall', 'on'),
  );
  expect(names()).toEqual(['Garden']);
  home.setState('light.hall', 'off');
  await phone.refresh(widget);
  expect(names()).toEqual([]);
});

test.each([
  ['view', { theme: 'Forest', cards: [note('Green')] }],
  ['section', { sections: [{ theme: 'Forest', cards: [note('Green')] }] }],
])('a card keeps the theme of its %s, and lends it to no other', async (_, themed) => {
  const { phone, widget } = await choosing(
    [{ path: 'hall', ...themed }, yard(note('Plain'))],
    [
      ['hall', 1],
      ['yard', 1],
    ],
  );
  const grounds = phone.report(widget).cards.map(({ nodes }) => {
    const fills = [];
    walk(nodes, (node) => node.kind === 'box' && fills.push(node.fill));
    return fills[0];
  });
  expect(grounds).toEqual(['#fbfdfa', '#ffffff']);
});

test('one of the cards that a filter makes is shown alone, while the filter makes it', async () => {
  const include = ['light.hall', 'light.garden'].map((entity_id) => ({
    entity_id,
    state: 'on',
    options: { type: 'tile' },
  }));
  const filter = {
    type: 'custom:auto-entities',
    card: { type: 'grid' },
    card_param: 'cards',
    filter: { include },
  };
  const { phone, home, widget, names } = await choosing([hall(filter)], [['hall', 2]], (each) =>
    include.forEach(({ entity_id }) => each.setState(entity_id, 'on')),
  );
  expect(names()).toEqual(['Garden']);
  home.setState('light.garden', 'off');
  await phone.refresh(widget);
  expect(names()).toEqual([]);
});

test('one of the cards that a template makes follows the template', async () => {
  const views = [
    hall({ type: 'custom:decluttering-card', template: 'room', variables: [{ lamp: 'light.hall' }] }),
  ];
  const dashboard = (...cards) => ({
    views,
    decluttering_templates: { room: { card: { type: 'vertical-stack', cards } } },
  });
  const { phone, home, widget } = await benchWith([[]], SIZE);
  home.setDashboard(dashboard(note('Room'), tile('[[lamp]]')));
  await phone.configureWidget(widget, { viewPath: 'hall', memos: undefined });
  await phone.configureWidget(widget, { content: cardsAt(phone, widget, [2]) });
  async function namesWith(...cards) {
    home.setDashboard(dashboard(...cards));
    await phone.refresh(widget);
    return phone.report(widget).cards.map(({ texts }) => texts[0]);
  }
  expect(await namesWith(tile('[[lamp]]', { name: 'Lamp' }), note('Room'))).toEqual(['Lamp']);
  expect(await namesWith(note('Room'), tile('light.kitchen'))).toEqual(['Card not found']);
});

test('a chosen card navigates to a view of its dashboard, and Back returns to the chosen cards', async () => {
  const link = {
    type: 'button',
    name: 'Outside',
    tap_action: { action: 'navigate', navigation_path: '/lovelace/yard' },
  };
  const { shown, tap } = await choosing([hall(note('Other'), link), yard(note('Roses'))], [['hall', 2]]);
  await tap(/Outside/);
  expect(shown()).toContain('Roses');
  await tap(/^Back/);
  expect(shown()).toContain('Outside');
  expect(shown()).not.toContain('Other');
});

test('chosen devices are drawn and switched on a server without any dashboard', async () => {
  const { phone, home, widget, tap, calls } = await benchWith([[]], SIZE);
  home.setDashboard(null);
  await phone.configureWidget(widget, devices('light.hall', 'sensor.outside_temperature', 'light.gone'));
  const { cards } = phone.report(widget);
  expect(cards.map(({ texts }) => texts)).toEqual(
    ['Hall', 'Outside temperature', 'Entity not found'].map((name) => expect.arrayContaining([name])),
  );
  await tap('Turn on Hall');
  expect(calls()).toEqual(['light.turn_on']);
});

test.each(['light.gone', 'climate.gone', 'camera.gone'])(
  'the deleted device %s offers set-up',
  async (id) => {
    const { phone, widget } = await benchWith([[]], { ...SIZE, ...devices('light.hall', id) });
    await phone.tap(widget, /^Entity not found/);
    expect(phone.openedUris).toEqual([`hawidget://configure/${widget}`]);
  },
);

test('a chosen lock asks first, and on the cover screen opens the app until it is allowed', async () => {
  const { phone, widget, shown, calls, finish } = await benchWith([[]], {
    ...SIZE,
    ...devices('lock.front_door'),
  });
  const asking = phone.tap(widget, /^Unlock/);
  expect(shown()).toContain('Unlock Front door?');
  await finish(asking);

  const cover = await phone.addWidget({ surface: 'cover', ...devices('lock.front_door') });
  await finish(phone.tap(cover, /^Unlock/));
  expect(phone.openedUris).toEqual([expect.stringContaining('entity=lock.front_door')]);
  expect(calls()).toEqual([]);
  const { accounts, loadAllowances, widgetConfigs } = phone.app;
  const offered = await loadAllowances(accounts.all()[0], widgetConfigs.get(cover));
  expect(offered.map(({ id }) => id)).toEqual(['lock.front_door']);
});
