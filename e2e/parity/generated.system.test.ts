import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { launchChromium } from '../../tools/browser/chromium';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { startHomeAssistant } from '../../tools/home-assistant/server';
import { createPhone } from '../../tools/phone';
import { zoneAtHour } from '../../tools/test/zone-at-hour';
import { readCards } from '../frontend/cards';
import { openFrontend } from '../frontend/open';
import { frontendFacts, snapped, widgetFacts } from './facts';
import { HABIT, HIDDEN_LIGHT, moveIn, scatter } from './generated-home';

let server, admin, browser, phone;

const inSections = (...strategies) => ({
  views: [{ type: 'sections', sections: strategies.map((strategy) => ({ strategy })) }],
});

beforeAll(async () => {
  [server, browser, phone] = await Promise.all([
    // The server keeps habits by the part of its day, and its afternoon lasts until 18:00.
    startHomeAssistant({ timeZone: zoneAtHour(13) }),
    launchChromium(),
    createPhone({ settings: { languages: ['en'], hour12: true } }),
  ]);
  admin = await connectAdmin(server.url, server.adminToken);
  await moveIn(server, admin);
  const { device_id } = await admin.command({
    type: 'config/entity_registry/get',
    entity_id: 'sensor.outside_temperature',
  });
  const dashboards = {
    'by-areas': {
      strategy: {
        type: 'areas',
        areas_display: { hidden: ['office'], order: ['hall', 'kitchen'] },
        floors_display: { order: ['upstairs'] },
        areas_options: {
          garden: { card_size: 'large' },
          living_room: {
            groups_options: {
              lights: { order: ['light.living_room_rgbww_lights'] },
              others: { hidden: [HABIT] },
            },
          },
        },
      },
    },
    'all-states': { strategy: { type: 'original-states' } },
    'some-states': {
      strategy: {
        type: 'original-states',
        hide_entities_without_area: true,
        hide_energy: true,
        areas: { hidden: ['hall'], order: ['office'] },
      },
    },
    'own-home': {
      strategy: {
        type: 'home',
        hide_welcome_message: true,
        hide_suggested_entities: true,
        favorite_entities: ['lock.front_door'],
      },
    },
    'a-map': { strategy: { type: 'map' } },
    'made-sections': inSections(
      { type: 'common-controls', title: 'Usual', icon: 'mdi:star', include_entities: ['light.bed_light'] },
      { type: 'common-controls', limit: 1, include_entities: ['lock.front_door'] },
      { type: 'common-controls', include_entities: ['lock.front_door'], exclude_entities: [HABIT] },
      { type: 'device', device_id, heading: 'area' },
      {
        type: 'device',
        device_id,
        heading: 'none',
        display: 'list',
        categories: ['sensor', 'diagnostic'],
        group_by_category: true,
      },
      {
        type: 'entities',
        title: 'Lamps',
        entity_types: ['light'],
        target: { floor_id: ['ground_floor', 'upstairs'] },
        group_by: 'area',
      },
      {
        type: 'entities',
        entity_types: ['sensor/temperature', 'light'],
        target: { area_id: 'living_room', entity_id: HIDDEN_LIGHT },
        group_by: 'type',
      },
      {
        type: 'entities',
        entity_types: ['cover'],
        target: { area_id: ['garden', 'hall'] },
        group_by: 'floor',
      },
    ),
  };
  for (const [path, config] of Object.entries(dashboards)) await admin.saveDashboard(path, config);
  await phone.addAccount({ url: server.url, token: server.userToken });
});

afterAll(async () => {
  admin?.close();
  phone?.close();
  await Promise.all([browser?.close(), server?.stop()]);
});

/** They steer the frontend's own editor, history and screen reader, or are its defaults. */
const WITHOUT_MEANING = ['strategy', 'home_panel', 'content_label', 'sidebar_label', 'subview', 'path'];

function comparable(config) {
  return JSON.parse(
    JSON.stringify(config, function (key, value) {
      if (WITHOUT_MEANING.includes(key) || value?.action === 'none') return undefined;
      if (key === 'badges' && value?.length === 0) return undefined;
      if (key === 'max_columns' && this.type === 'grid') return undefined;
      if (key === 'navigation_path') return value.replace(/\?.*/, '');
      const isOwnWording =
        (key === 'label' && this.type === 'button') ||
        (['title', 'content'].includes(key) && this.type === 'empty-state');
      return isOwnWording ? typeof value : value;
    }),
  );
}

/** A view's title and icon are compared with the list of views. */
const content = ({ title, icon, ...view }) => comparable(view);

async function showBoth(dashboard, view, use, dark = false) {
  phone.settings.dark = dark;
  const page = await openFrontend(browser, {
    url: server.url,
    token: server.userToken,
    dashboard,
    view,
    width: 400,
    dark,
  });
  try {
    const inSection = (await readCards(page)).find(({ section }) => section !== null);
    const width = (inSection?.sectionWidth ?? 384) + 16;
    const widgetId = await phone.addWidget({
      width,
      height: 60_000,
      dashboardPath: dashboard,
      viewPath: String(view),
    });
    const s = phone.app.environmentOf(phone.app.storedHome('account-1'));
    await use({ page, widgetId, s, ours: phone.app.loadDashboard(s, dashboard) });
  } finally {
    phone.settings.dark = false;
    await page.close();
  }
}

function expandedView(page) {
  return page.locator('hui-view').evaluate((view) => {
    const made = view._sections.map((section) => section._config);
    return { ...view._config, ...(view._config.sections && { sections: made }) };
  });
}

async function expectSameConfig({ page, s, ours }, path) {
  const stored = ours.views.find((view) => [view.path, view.index].includes(path));
  const view = phone.app.generatedView(stored.config, s);
  const sections = phone.app.sectionsOf(view, s).filter(({ inSidebar }) => !inSidebar);
  const expanded = { ...view, ...(view.sections && { sections: sections.map(({ config }) => config) }) };
  const theirs = await expandedView(page);
  // The frontend notes the type that it has settled on.
  expect(content({ type: 'masonry', ...expanded })).toEqual(content({ type: 'masonry', ...theirs }));
}

/** Those of the sections. Heights are left to each card's own parity test. */
async function expectSameCards({ page, widgetId }, extras) {
  const outline = (sections, like = sections) =>
    sections.flat().map(({ type, box, texts, color }, at) => {
      const { x, width } = snapped(box, like.flat()[at]?.box);
      const hasOwnTest = !['area', 'heading', 'home-summary', 'shortcut', 'tile'].includes(type);
      return {
        type,
        x,
        width,
        color,
        texts: hasOwnTest ? [] : texts.slice(0, type === 'tile' ? 1 : undefined),
      };
    });
  await vi.waitFor(
    async () => {
      await phone.tap(widgetId, /^Refresh/);
      const cards = (await readCards(page)).filter(({ section }) => section !== null);
      const frontend = [...new Set(cards.map(({ section }) => section))].map((at) =>
        frontendFacts(cards.filter(({ section }) => section === at)),
      );
      const all = widgetFacts(phone.report(widgetId).scene);
      const widget = all.slice(extras.header ? 1 : 0, extras.sidebar ? -extras.sidebar : undefined);
      expect(outline(widget, frontend)).toEqual(outline(frontend));
    },
    { timeout: 20_000, interval: 1000 },
  );
}

/** Each card of a view without sections, by its place, its title and the entities that it names. */
async function expectSameColumn({ page, widgetId }) {
  const states = await admin.command({ type: 'get_states' });
  const names = new Set(states.map(({ attributes }) => attributes.friendly_name));
  const frontend = await readCards(page);
  const widget = phone.report(widgetId).cards;
  const outline = (type, { x, width }, texts) => ({
    type,
    x,
    width,
    title: ['entities', 'energy-distribution'].includes(type) ? texts[0] : undefined,
    // The frontend's markers have initials alone.
    names: type === 'map' ? [] : texts.filter((text) => names.has(text)),
  });
  const expected = frontend.map(({ type, box, texts }) => outline(type, box, texts));
  expect(expected.flatMap((card) => card.names).length).toBeGreaterThan(10);
  expect(widget.map((card) => outline(card.type, card, card.texts))).toEqual(expected);
  expect(widget.filter(({ drawn }) => drawn !== 'native')).toEqual([]);
}

async function expectSameColors({ page, widgetId }) {
  const theirs = await page.locator('hui-view').evaluate((view) => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    return ['primary-background', 'card-background', 'primary-text'].map((name) => {
      canvas.fillStyle = getComputedStyle(view).getPropertyValue(`--${name}-color`);
      return canvas.fillStyle;
    });
  });
  const { scene, cards } = phone.report(widgetId);
  const { nodes } = cards.find(({ type }) => ['tile', 'area', 'entities'].includes(type));
  const ground = nodesOf(scene.nodes, 'box')[0].fill.slice(0, 7);
  expect([ground, nodesOf(nodes, 'box')[0].fill, nodesOf(nodes, 'text')[0].color]).toEqual(theirs);
}

describe('generates the frontend’s config and draws its cards', () => {
  test.for([
    ['home', 'overview', { header: true }],
    ['home', 'areas-living_room', {}],
    ['home', 'areas-hall', {}],
    ['home', 'areas-garden', {}],
    ['home', 'media-players', {}],
    ['home', 'other-devices', {}],
    ['light', 0, {}],
    ['climate', 0, {}],
    // On a phone the frontend keeps the alerts and the activity behind a switch.
    ['security', 0, { sidebar: 2 }],
    ['maintenance', 0, {}],
    ['own-home', 'overview', {}],
    ['by-areas', 'home', {}],
    ['by-areas', 'areas-living_room', {}],
    ['by-areas', 'areas-hall', {}],
    ['made-sections', 0, {}],
  ])('%s/%s', ([dashboard, view, extras]) =>
    showBoth(dashboard, view, async (sides) => {
      await expectSameConfig(sides, view);
      await expectSameCards(sides, extras);
    }),
  );

  test.for(['all-states', 'some-states'])('%s', (dashboard) =>
    showBoth(dashboard, 0, async (sides) => {
      await expectSameConfig(sides, 0);
      await expectSameColumn(sides);
    }),
  );

  test('a-map, with the markers of both of the frontend’s tabs', async () => {
    await scatter(admin);
    await showBoth('a-map', 0, async (sides) => {
      const { page, widgetId } = sides;
      await expectSameConfig(sides, 0);
      const markers = (domain) => page.locator(`ha-entity-marker[entity-id^="${domain}."]`);
      const idsOf = async (domain) => {
        await markers(domain).first().waitFor({ state: 'attached' });
        return markers(domain).evaluateAll((all) => all.map((marker) => marker.getAttribute('entity-id')));
      };
      const people = await idsOf('person');
      await page.locator('#tab-devices').click();
      const devices = await idsOf('device_tracker');

      const { cards, taps } = phone.report(widgetId);
      // The demo integration's events come and go at random.
      const shown = taps.map(({ tap }) => tap.entityId).filter((id) => /^(person|device_tracker)\./.test(id));
      expect(cards).toMatchObject([{ type: 'map', drawn: 'native', width: 384 }]);
      expect(shown.sort()).toEqual([...people, ...devices].sort());
    });
  });
});

test.for([
  ['home', 'overview', { header: true }],
  ['home', 'areas-living_room', {}],
  ['security', 0, { sidebar: 2 }],
  ['by-areas', 'home', {}],
  ['some-states', 0, undefined],
])('%s/%s has the frontend’s cards and colours in the dark', ([dashboard, view, extras]) =>
  showBoth(
    dashboard,
    view,
    async (sides) => {
      await (extras ? expectSameCards(sides, extras) : expectSameColumn(sides));
      await expectSameColors(sides);
    },
    true,
  ),
);

test('generates the frontend’s config for an empty area', () =>
  showBoth('home', 'areas-attic', (sides) => expectSameConfig(sides, 'areas-attic')));

test.for([
  ['home', 'overview', ['/light', '/climate', '/security', '/maintenance', '/energy']],
  ['by-areas', 'home', []],
])('lists the frontend’s views of %s', ([dashboard, view, panels]) =>
  showBoth(dashboard, view, async ({ page, ours }) => {
    const theirs = await page.locator('hui-root').evaluate((root) => root.lovelace.config.views);
    const tab = ({ path, title = 'Overview', icon, subview }) => ({ path, title, icon, subview });
    expect(ours.config.views.slice(0, theirs.length).map(tab)).toEqual(theirs.map(tab));
    expect(ours.views.slice(theirs.length).map(({ path }) => path)).toEqual(panels);
  }),
);

test('a new user gets the Overview, and moves through it inside the widget', async () => {
  const widgetId = await phone.addWidget({ width: 380, height: 3000 });
  const shown = () => phone.report(widgetId);
  expect(shown().texts).toEqual(expect.arrayContaining(['Decorative Lights', 'Living room', 'Other areas']));
  expect(shown().texts.join()).not.toContain('Entrance');

  await phone.tap(widgetId, /^Go to Lights/);
  expect(shown().view).toBe('/light');
  expect(phone.app.serverPageUrl(widgetId, { view: '/light' })).toBe(`${server.url}/light`);
  await phone.tap(widgetId, /^Go to Bedroom/);
  expect(shown().view).toBe('areas-bedroom');
  await phone.tap(widgetId, /^Back/);
  await phone.tap(widgetId, /^Back/);
  expect(shown().view).toBe('overview');
});

test('an admin sees what waits to be done', async () => {
  const cards = ['repairs', 'updates', 'discovered-devices'].map((type) => ({ type }));
  await admin.saveDashboard('the-chores', {
    views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }],
  });
  const token = server.adminToken;
  const page = await openFrontend(browser, {
    url: server.url,
    token,
    dashboard: 'the-chores',
    view: 0,
    width: 400,
  });
  const accountId = await phone.addAccount({ url: server.url, token });
  const widgetId = await phone.addWidget({ accountId, dashboardPath: 'the-chores' });
  const words = (list) => list.map(({ texts, icons }) => ({ texts, icons }));
  expect(words(widgetFacts(phone.report(widgetId).scene).flat())).toEqual(words(await readCards(page)));
  expect(phone.report(await phone.addWidget({ dashboardPath: 'the-chores' })).cards).toEqual([]);
});
