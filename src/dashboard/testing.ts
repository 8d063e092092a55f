import type { CardContext, RawConfig } from '@/cards/core/card';
import { createCardContext, type Deferral } from '@/cards/registry/resolve-card';
import { testContext, testEntity, type TestHomeContents } from '@/cards/testing';
import type { Rect } from '@/scene/nodes';
import { textsOf } from '@/scene/transform';
import { layoutView, viewColumnsOf } from './layout-view';
import type { PlacedCard } from './placed';
import type { LayoutOptions } from './view-types/options';

export const tile = (name: string, options: RawConfig = {}): RawConfig => ({
  type: 'tile',
  entity: 'light.lamp',
  name,
  ...options,
});

/** One tile for each letter. */
export const tiles = (names: string, options?: RawConfig): RawConfig[] =>
  [...names].map((name) => tile(name, options));

/** A context that resolves nested cards, in a home with a lamp that is on. */
function viewContext(
  contents: TestHomeContents = {},
  overrides: Partial<CardContext> = {},
  defer?: Deferral,
): CardContext {
  const entities = [...(contents.entities ?? []), testEntity('light.lamp', 'on')];
  return createCardContext({ ...testContext({ ...contents, entities }), ...overrides }, defer);
}

export type TestLayout = Partial<LayoutOptions> & { home?: TestHomeContents; defer?: Deferral };

export function laidOut(view: RawConfig, { home, defer, ...chosen }: TestLayout = {}): PlacedCard[] {
  const options = { width: 364, pageHeight: 412, fullWidth: false, hiddenSections: [], ...chosen };
  const viewport = { width: options.width + 16, height: 500 };
  const viewColumns = viewColumnsOf(view, viewport.width, options.fullWidth);
  return layoutView(view, viewContext(home, { viewport, viewColumns }, defer), options);
}

export function nameOf(placed: PlacedCard): string {
  return textsOf(placed.card.draw(placed))[0] ?? '';
}

/** The cards' names, with a space between rows: "AB C" has C below A and B. */
export function rowsOf(cards: PlacedCard[]): string {
  const inOrder = [...cards].sort((one, other) => one.y - other.y || one.x - other.x);
  return inOrder
    .map((each, at) => (at > 0 && inOrder[at - 1]?.y !== each.y ? ' ' : '') + nameOf(each))
    .join('');
}

export function overlap(one: Rect, other: Rect): boolean {
  const shared = (start: 'x' | 'y', length: 'width' | 'height'): number =>
    Math.min(one[start] + one[length], other[start] + other[length]) - Math.max(one[start], other[start]);
  return shared('x', 'width') > 0.6 && shared('y', 'height') > 0.6;
}
