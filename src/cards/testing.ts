import type { Card, CardContext } from '@/cards/core/card';
import type { EntityDisplay, EntityState } from '@/home-assistant/entity';
import type { Language } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { once } from '@/libraries/es-toolkit';
import type { Rect, SceneNode } from '@/scene/nodes';
import { lightTheme } from '@/scene/theme';
import { walk } from '@/scene/transform';
import type { Home } from '@/snapshot/home';
import type { Resource } from '@/snapshot/resource';
import { catalogue, listedFrom } from '@/snapshot/resources/catalogue';

/** A Wednesday, at noon in the test context's zone. */
export const TEST_NOW = Date.parse('2026-06-17T12:00:00Z');

export interface TestHomeContents {
  entities?: EntityState[];
  displays?: (Partial<EntityDisplay> & Pick<EntityDisplay, 'entityId'>)[];
  /** Resources that are not listed read as not yet fetched. */
  resources?: [Resource<unknown>, unknown][];
  pending?: string[];
}

export interface TestHome extends Home {
  /** The keys of the resources that were read, which a refresh would fetch. */
  readKeys: Set<string>;
}

export function testEntity(
  entityId: string,
  state: string,
  attributes: Record<string, unknown> = {},
): EntityState {
  const fiveMinutesAgo = new Date(TEST_NOW - 5 * 60_000).toISOString();
  return { entityId, state, attributes, lastChanged: fiveMinutesAgo, lastUpdated: fiveMinutesAgo };
}

export function testHome(contents: TestHomeContents = {}): TestHome {
  const { entities = [], displays = [], resources = [], pending = [] } = contents;
  const readKeys = new Set<string>();
  const state = (entityId: string): EntityState | undefined =>
    entities.find((entity) => entity.entityId === entityId);
  const listed = once(() => entities.map((entity) => listedFrom(entity, home.display(entity.entityId))));
  const home: TestHome = {
    readKeys,
    state,
    bareState: state,
    display(entityId) {
      const display = displays.find((entry) => entry.entityId === entityId);
      return display && { platform: 'test', displayPrecision: null, name: null, icon: null, ...display };
    },
    isFetched: () => true,
    isPending: (entityId) => pending.includes(entityId),
    read<T>({ key, request }: Resource<T>) {
      readKeys.add(key);
      if (key === catalogue.key) return listed() as T;
      if (request[0] === 'present')
        return listed().flatMap(({ id, domain }) => (domain === request[1] ? id : [])) as T;
      return resources.find(([resource]) => resource.key === key)?.[1] as T | undefined;
    },
    failure: () => undefined,
  };
  return home;
}

export function testLocale(language: Language = 'en'): CardContext['locale'] {
  return createLocale(language, { tags: ['en-US'], hour12: false, timeZone: 'UTC' });
}

export function testContext(
  contents: TestHomeContents = {},
  overrides: Partial<Omit<CardContext, 'home'>> = {},
): CardContext & { home: TestHome } {
  return {
    home: testHome(contents),
    locale: testLocale(),
    theme: lightTheme,
    now: TEST_NOW,
    dashboard: {},
    viewport: { width: 380, height: 500 },
    viewColumns: 1,
    density: 1,
    tileTemplate: undefined,
    iconOnly: false,
    customRow: () => undefined,
    customBadge: () => undefined,
    allowance: { inView: Infinity, inCard: 0, depth: 0 },
    themed() {
      return this;
    },
    card() {
      throw new Error('Give testContext a `card` to resolve nested cards with.');
    },
    ...overrides,
  };
}

/** The card's nodes at a width, and at its own height unless one is given. */
export function drawCard(card: Card | null, width: number = 178, height?: number): SceneNode[] {
  if (!card) throw new Error('The card is hidden.');
  return card.draw({ width, height: height ?? card.height(width) });
}

/** The nodes of one kind at any depth, placed from the card's top left. */
export function nodesOf<Kind extends SceneNode['kind']>(
  nodes: SceneNode[],
  kind: Kind,
): Extract<SceneNode, { kind: Kind }>[] {
  const found: SceneNode[] = [];
  walk(nodes, (node, area: Rect) => node.kind === kind && found.push({ ...node, ...area }));
  return found as Extract<SceneNode, { kind: Kind }>[];
}

/** The topmost tap area under a finger. */
export function tapAt(
  nodes: SceneNode[],
  x: number,
  y: number,
): Extract<SceneNode, { kind: 'tap' }> | undefined {
  return nodesOf(nodes, 'tap')
    .filter((area) => x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height)
    .at(-1);
}
