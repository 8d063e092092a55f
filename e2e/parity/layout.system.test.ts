import { describeParity } from './parity';

const tile = (name: string, options: object = {}) => ({ type: 'tile', entity: 'sun.sun', name, ...options });
const upright = (name: string) => tile(name, { vertical: true });
const stack = (type: string, cards: object[], options: object = {}) => ({ type, cards, ...options });
const sunIs = (state: unknown) => ({ condition: 'state', entity: 'sun.sun', state });
const always = sunIs(['above_horizon', 'below_horizon']);
const never = sunIs('gone');

describeParity('layout', {
  'vertical stack': stack('vertical-stack', [tile('A'), upright('B'), tile('C')]),
  'vertical stack with a title': stack('vertical-stack', [tile('A'), tile('B')], { title: 'Sky' }),
  'horizontal stack': stack('horizontal-stack', [tile('A'), tile('B')]),
  'horizontal stack of unlike heights': stack('horizontal-stack', [tile('A'), upright('B')]),
  'horizontal stack with a hidden card': stack('horizontal-stack', [
    tile('A'),
    tile('B', { visibility: [never] }),
    tile('C'),
  ]),
  'horizontal stack on fixed rows': [
    stack('horizontal-stack', [tile('A'), tile('B')], { grid_options: { rows: 2 } }),
    tile('C'),
  ],
  'nested stacks': stack('horizontal-stack', [
    stack('vertical-stack', [tile('A'), tile('B')]),
    stack('vertical-stack', [stack('horizontal-stack', [upright('C'), upright('D')])]),
  ]),
  'stack beside a tile': [
    stack('vertical-stack', [tile('A'), tile('B')], { grid_options: { columns: 6 } }),
    tile('C'),
    tile('D'),
  ],
  'square grid': stack('grid', ['A', 'B', 'C', 'D'].map(upright)),
  'plain grid': stack('grid', [tile('A'), upright('B'), tile('C')], { columns: 2, square: false }),
  conditional: [
    { type: 'conditional', conditions: [always], card: tile('A') },
    { type: 'conditional', conditions: [never], card: tile('B') },
    { type: 'conditional', conditions: [{ entity: 'sun.sun', state_not: 'gone' }], card: tile('C') },
  ],
  'entity filter that is empty': [
    { type: 'entity-filter', entities: ['sun.sun'], state_filter: ['gone'], show_empty: false },
    tile('A'),
  ],
});

const onBothOutcomes = (holds: object, fails: object) => [
  tile('Holds', { visibility: [holds] }),
  tile('Fails', { visibility: [fails] }),
  tile('Always'),
];
const elevation = { condition: 'numeric_state', entity: 'sun.sun', attribute: 'elevation' };
const template = (value: string) => ({ condition: 'template', value_template: `{{ ${value} }}` });
const asInAutomations = (options: object) => ({
  condition: 'state',
  entity_id: 'sun.sun',
  state: always.state,
  ...options,
});

describeParity('layout-conditions', {
  state: onBothOutcomes(always, never),
  "the card's own entity": onBothOutcomes(
    { condition: 'state', state_not: 'gone' },
    { condition: 'state', state: 'gone' },
  ),
  number: onBothOutcomes({ ...elevation, above: -91 }, { ...elevation, below: -91 }),
  screen: onBothOutcomes(
    { condition: 'screen', media_query: '(min-width: 0px) and (max-width: 767px)' },
    { condition: 'screen', media_query: '(min-width: 768px)' },
  ),
  'view columns': onBothOutcomes(
    { condition: 'view_columns', max: 1 },
    { condition: 'view_columns', min: 2 },
  ),
  user: onBothOutcomes(
    { condition: 'not', conditions: [{ condition: 'user', users: ['nobody'] }] },
    { condition: 'user', users: ['nobody'] },
  ),
  location: onBothOutcomes(always, { condition: 'location', locations: ['Nowhere'] }),
  time: onBothOutcomes(
    { condition: 'time', after: '00:00' },
    { condition: 'not', conditions: [{ condition: 'time', after: '00:00' }] },
  ),
  logic: onBothOutcomes(
    { condition: 'or', conditions: [never, always] },
    { condition: 'and', conditions: [never, always] },
  ),
  'not of several': onBothOutcomes(
    { condition: 'not', conditions: [never, always] },
    { condition: 'not', conditions: [always, always] },
  ),
  template: onBothOutcomes(template('1 < 2'), template('1 > 2')),
  'template that fails': onBothOutcomes(always, template('1 / 0')),
  'state as in automations': onBothOutcomes(asInAutomations({}), asInAutomations({ state: 'gone' })),
  'state for a time': onBothOutcomes(
    asInAutomations({ entity_id: ['sun.sun'] }),
    asInAutomations({ state: 'above_horizon', for: { days: 9 } }),
  ),
  disabled: onBothOutcomes({ ...never, enabled: false }, { ...never, enabled: true }),
});
