import { range } from 'es-toolkit';
import { LIMITS } from '@/limits';

const tile = { type: 'tile', entity: 'light.kitchen' };
const stack = (cards: unknown[]): object => ({ type: 'vertical-stack', cards });
/** In stacks, so that no one list is too long. */
const many = (count: number, card: (at: number) => object): object[] =>
  range(0, count, 1000).map((first) => stack(range(first, Math.min(count, first + 1000)).map(card)));
const withCards = (cards: unknown[], more?: object): object => ({
  ...more,
  views: [
    { title: 'Big', cards },
    { title: 'Small', cards: [tile] },
  ],
});
const nested = (depth: number, wrap: (inner: object) => object, core: object = tile): object =>
  range(depth).reduce<object>(wrap, core);
const graph = (hours: number): object => ({
  type: 'history-graph',
  hours_to_show: hours,
  entities: ['sensor.outside_temperature'],
});
const fromTemplate = { type: 'custom:decluttering-card', template: 'own' };
const doubling = range(60).map((at) => ({ [`v${at}`]: `[[v${at + 1}]][[v${at + 1}]]` }));

/** Dashboards that ask for too much, each with words that the widget must then show. */
export const excesses: Record<string, [dashboard: () => object, shown: string]> = {
  'a huge config': [
    () => withCards([{ ...tile, name: 'x'.repeat(LIMITS.configCharacters) }]),
    'The limit is 4,000,000 characters in a dashboard',
  ],
  'a deep config': [
    () => withCards([nested(1000, (inner) => stack([inner]))]),
    'The limit is 128 levels of nesting',
  ],
  'a long list': [
    () => withCards([{ type: 'entities', entities: Array(100_000).fill(tile.entity) }]),
    'The limit is 2,000 items in a list',
  ],
  'too many cards': [() => withCards(many(50_000, () => tile)), 'The limit is 5,000 cards in a view'],
  'too many pages': [
    () =>
      withCards(
        many(3000, () => ({ ...tile, type: 'gauge', grid_options: { rows: 100 } })).map((each) => ({
          ...each,
          type: 'section',
        })),
      ),
    'The limit is 5,000 pages in a view',
  ],
  'too many templates': [
    () => withCards(many(LIMITS.templates + 1, (at) => ({ type: 'markdown', content: `{{ ${at} }}` }))),
    'The limit is 2,000 templates in a view',
  ],
  'too many pictures': [
    () => withCards(many(LIMITS.pictures + 1, (at) => ({ type: 'picture', image: `/local/${at}.png` }))),
    'The limit is 300 pictures in a view',
  ],
  'too many requests': [
    () => withCards(many(LIMITS.requests + 1, (at) => graph(at + 1))),
    'The limit is 4,000 requests for a view',
  ],
  'too much on a page': [
    () => {
      const elements = range(2000).map(() => ({
        type: 'state-badge',
        entity: tile.entity,
        tap_action: { action: 'none' },
        style: { top: '50%', left: '50%' },
      }));
      return withCards([{ type: 'picture-elements', image: '/local/plan.png', elements }]);
    },
    'The limit is 5,000 shapes and texts on a page',
  ],
  'deeply nested cards': [
    () => withCards([nested(40, (inner) => stack([inner]))]),
    'Cards are nested too deeply',
  ],
  'rows that each halve their width': [
    () => withCards([nested(22, (inner) => ({ type: 'grid', columns: 2, cards: [inner, tile] }))]),
    'Kitchen',
  ],
  'a tall card': [
    () => withCards([{ type: 'markdown', content: 'a\n'.repeat(9000) }]),
    'The card is taller than 100,000 dp',
  ],
  'a card of two hundred pages': [
    () => withCards([{ type: 'entities', entities: Array(LIMITS.listItems).fill(tile.entity) }]),
    'Kitchen',
  ],
  'a template that holds itself': [
    () =>
      withCards([fromTemplate], {
        decluttering_templates: { own: { card: stack(Array(9).fill(fromTemplate)) } },
      }),
    'The template repeats itself or is too large',
  ],
  'many templates that each multiply': [
    () =>
      withCards(
        many(2000, () => fromTemplate),
        { decluttering_templates: { own: { default: doubling, card: { ...tile, name: '[[v0]]' } } } },
      ),
    'The template repeats itself or is too large',
  ],
  'button templates that extend one another': [
    () =>
      withCards([{ type: 'custom:button-card', template: 'a' }], {
        button_card_templates: { a: { template: ['a', 'b'] }, b: { template: ['a', 'b'] } },
      }),
    'The template repeats itself or is too large',
  ],
  'generated lists inside one another': [
    () => {
      const everything = (options: object): object => ({
        type: 'custom:auto-entities',
        card: { type: 'vertical-stack' },
        card_param: 'cards',
        filter: { include: [{ entity_id: '*', options }] },
      });
      return withCards([nested(6, everything)]);
    },
    'The template repeats itself or is too large',
  ],
  'a pattern that backtracks': [
    () =>
      withCards([
        {
          type: 'custom:auto-entities',
          card: { type: 'entities', title: 'Matches' },
          filter: { include: [{ name: '/^((.*)*)*(.*)*!$/' }, { entity_id: `${'*'.repeat(200)}!` }] },
        },
      ]),
    'Matches',
  ],
  'a million points an hour for a million hours': [
    () => withCards([{ ...graph(1e6), type: 'custom:mini-graph-card', name: 'Ages', points_per_hour: 1e6 }]),
    'Ages',
  ],
  'tables inside tables': [
    () =>
      withCards([{ type: 'markdown', title: 'Tables', content: '<table><tr><td>a</td><td>'.repeat(800) }]),
    'Tables',
  ],
  'quotes inside quotes': [
    () => withCards([{ type: 'markdown', title: 'Quotes', content: `${'>'.repeat(15_000)} a` }]),
    'Quotes',
  ],
};
