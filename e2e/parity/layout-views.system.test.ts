import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { launchChromium } from '../../tools/browser/chromium';
import { createPhone, type Phone } from '../../tools/phone';
import { readBadges } from '../frontend/badges';
import { readCards } from '../frontend/cards';
import { openFrontend } from '../frontend/open';
import { asAdmin } from './parity';

const DASHBOARD = 'parity-layout-views';
const [PHONE, TABLET] = [400, 1100];

const tile = (name: string, options: object = {}) => ({ type: 'tile', entity: 'sun.sun', name, ...options });
const tiles = (names: string, options: object = {}) => [...names].map((name) => tile(name, options));
const section = (names: string, options: object = {}) => ({ type: 'grid', cards: tiles(names), ...options });
const never = [{ condition: 'state', entity: 'sun.sun', state: 'gone' }];
const sun = (options: object = {}) => ({ type: 'entity', entity: 'sun.sun', ...options });

const spanning = [section('ABC', { column_span: 2 }), section('DE', { column_span: 2 }), section('F')];
const VIEWS = {
  masonry: {
    cards: [...tiles('ABCDEF'), { type: 'vertical-stack', cards: tiles('GHIJKL') }, ...tiles('MNOPQRS')],
  },
  panel: { type: 'panel', cards: [{ type: 'horizontal-stack', cards: tiles('AB') }, tile('C')] },
  sidebar: {
    type: 'sidebar',
    cards: [tile('A'), tile('B', { view_layout: { position: 'sidebar' } }), tile('C')],
  },
  sections: {
    sections: [
      section('ABC'),
      section('D', { visibility: never }),
      section('E'),
      section('FG'),
      section('H'),
    ],
  },
  'two-columns': { max_columns: 2, sections: [section('ABC'), section('D'), section('E')] },
  spans: { sections: spanning },
  dense: { dense_section_placement: true, sections: spanning },
  'row-span': {
    sections: [section('ABCDEFGH', { row_span: 2 }), ...[...'IJKL'].map((name) => section(name))],
  },
  backgrounds: { sections: [section('ABC', { background: true }), section('D'), section('E'), section('F')] },
};
const SIDEBAR = {
  sections: [section('A'), section('B'), section('C')],
  sidebar: { sections: [section('DE'), section('F')] },
};
const BADGES = [
  sun(),
  'sun.sun',
  sun({ show_name: true, name: 'Sky' }),
  sun({ show_name: true, show_state: false }),
  sun({ show_state: false }),
  sun({ show_icon: false }),
  sun({ display_type: 'complete' }),
  sun({ state_content: ['name', 'state'], name: 'Sky' }),
  sun({ visibility: never }),
  { entity: 'zone.home', color: 'purple' },
  { entity: 'sensor.nowhere' },
  { type: 'state-label', entity: 'sun.sun' },
  {
    type: 'entity-filter',
    entities: ['sun.sun', 'zone.home'],
    state_filter: ['above_horizon', 'below_horizon'],
  },
  { type: 'alert', entity: 'binary_sensor.movement_backyard', alert_color: 'pink', clear_color: 'teal' },
  { type: 'alert', entity: 'binary_sensor.basement_floor_wet' },
  {
    type: 'shortcut',
    text: 'Away',
    icon: 'mdi:walk',
    color: 'green',
    tap_action: { action: 'navigate', navigation_path: '/map' },
  },
  { type: 'shortcut', tap_action: { action: 'navigate', navigation_path: `/${DASHBOARD}/panel` } },
];

let browser: Browser;
let phone: Phone;

beforeAll(async () => {
  const all = { ...VIEWS, 'with-sidebar': SIDEBAR, badges: { badges: BADGES, sections: [section('A')] } };
  const views = Object.entries(all).map(([path, view]) => ({ path, title: path, ...view }));
  await asAdmin((admin) => admin.saveDashboard(DASHBOARD, { views }));
  [browser, phone] = await Promise.all([launchChromium(), createPhone()]);
  const { url, userToken: token } = inject('homeAssistant');
  await phone.addAccount({ url, token });
});

afterAll(async () => {
  phone.close();
  await browser.close();
});

async function show<T>(view: string, width: number, read: (page: Page) => Promise<T>) {
  const { url, userToken: token } = inject('homeAssistant');
  const page = await openFrontend(browser, { url, token, dashboard: DASHBOARD, view, width });
  const frontend = await read(page).finally(() => page.close());
  const widgetId = await phone.addWidget({ width, height: 4000, dashboardPath: DASHBOARD, viewPath: view });
  return { frontend, widget: phone.report(widgetId) };
}

/** The widget's margins are narrower, so cards are compared by which edges they share and in what order. */
function arrangement(cards: { name?: string; x: number; y: number }[]): string[] {
  const rank = (value: number, all: number[]) =>
    new Set(all.map(Math.round).filter((each) => each < value - 1.5)).size;
  const [xs, ys] = [cards.map(({ x }) => x), cards.map(({ y }) => y)];
  return cards.map(({ name, x, y }) => `${name}: column ${rank(x, xs)}, row ${rank(y, ys)}`).sort();
}

describe('parity with the frontend: views', () => {
  const cases = Object.keys(VIEWS).flatMap((view) => [PHONE, TABLET].map((width) => ({ view, width })));

  const secondColumn = [735, 736].map((width) => ({ view: 'sections', width }));

  test.each([...cases, ...secondColumn, { view: 'with-sidebar', width: TABLET }])(
    '$view at $width',
    async ({ view, width }) => {
      const { frontend, widget } = await show(view, width, readCards);
      expect(frontend.length).toBeGreaterThan(1);
      expect(arrangement(widget.cards.map((card) => ({ ...card, name: card.texts[0] })))).toEqual(
        arrangement(frontend.map((card) => ({ ...card.corner, name: card.texts[0] }))),
      );
    },
  );

  test('badges', async () => {
    const { frontend, widget } = await show('badges', TABLET, readBadges);
    const drawn = nodesOf(widget.scene.nodes, 'group').filter(({ role }) => role === 'badge');
    expect(frontend).toHaveLength(BADGES.length - 1);
    expect(
      drawn.map(({ children }) => ({
        texts: textsOf(children),
        color: nodesOf(children, 'icon')[0]?.color ?? null,
      })),
    ).toEqual(frontend.map(({ texts, color }) => ({ texts, color })));
    // The frontend spaces its letters by a tenth of a pixel.
    drawn.forEach(({ width }, at) => expect(Math.abs(width - (frontend[at]?.width ?? 0))).toBeLessThan(3));
  });
});
