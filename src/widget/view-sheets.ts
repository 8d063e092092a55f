import { conditionsOf, rememberChoice, type FoundCard } from '@/dashboard/chosen/chosen-cards';
import { drawPage } from '@/dashboard/draw-page';
import type { PageItem } from '@/dashboard/pieces';
import { once } from '@/libraries/es-toolkit';
import type { WidgetTree } from '@/platform/widget-types';
import { intersection } from '@/scene/areas';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, group, rect, whole } from '@/scene/shapes';
import { mirrored, scaled, walk } from '@/scene/transform';
import type { ChosenCard } from '@/storage/content';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { cardLabel } from './content-choices';
import { tracedLayout } from './drawn-cards';
import { environmentOf, storedHome } from './environment';
import { taskClick } from './tree/tap-views';
import { toWidgetTree } from './tree/to-widget-tree';

const MARGIN = 4;
/** Such conditions choose between two arrangements of the same cards. */
const BY_WIDTH: unknown[] = ['screen', 'view_columns'];

/** A card that can be ticked. */
export interface Offer {
  /** See `offerId`. */
  id: string;
  name: string;
  remember(): ChosenCard;
}

/** A stretch of a view, drawn without the widget's frame. */
export interface Sheet extends Size {
  tree: WidgetTree;
  offers: (Offer & { area: Rect })[];
}

export interface ViewSheets {
  /** Each is drawn when it is first asked for. */
  sheets: (() => Sheet)[];
  /** The cards that a condition keeps off the sheets for now. */
  hidden: Offer[];
}

/** Tells cards apart for as long as the dashboard is not edited. */
export function offerId({ stored, shown }: FoundCard): string {
  return `${stored.key} ${shown?.key}`;
}

/** A picture of the config's view to choose cards in, from storage. Undefined if it has no such view. */
export function viewSheets(config: WidgetConfig, size: Size, mode: 'light' | 'dark'): ViewSheets | undefined {
  const env = environmentOf(storedHome(config.accountId), mode);
  const canvas = canvasFor(size);
  const traced = tracedLayout(config, canvas, env);
  if (!traced) return undefined;
  const { layout, sourceOf, leftOut } = traced;
  const { dashboard, theme, areas } = layout;
  const offer = (found: FoundCard): Offer => ({
    id: offerId(found),
    name: cardLabel(found, env).name,
    remember: once(() => rememberChoice(found, dashboard, env)),
  });

  function sheetOf(items: PageItem[]): Sheet {
    const bottom = Math.max(0, ...items.map(({ y, height }) => y + height));
    const area = rect(0, 0, canvas.width, bottom + 2 * MARGIN);
    const content = group({ ...areas.content, y: MARGIN, height: bottom }, drawPage(items, theme));
    const drawn: SceneNode[] = [box(area, { fill: theme.background }), content];
    const nodes = scaled(env.locale.rightToLeft ? mirrored(drawn, canvas.width) : drawn, canvas.scale);
    const sheet = { width: size.width, height: area.height * canvas.scale };
    const offers = new Map<string, Sheet['offers'][number]>();
    walk(nodes, (node, place) => {
      const found = node.kind === 'group' && node.card && sourceOf(node.card);
      if (found && !offers.has(offerId(found)))
        offers.set(offerId(found), { ...offer(found), area: intersection(place, whole(sheet)) });
    });
    return {
      ...sheet,
      tree: toWidgetTree({ ...sheet, label: '', nodes }, taskClick),
      offers: [...offers.values()],
    };
  }

  const absent = leftOut();
  const holders = new Set(absent.flatMap((card) => card.holders));
  const hidden = absent.filter(
    (card) =>
      !holders.has(card.config) &&
      conditionsOf([...card.holders, card.config]).some(({ condition }) => !BY_WIDTH.includes(condition)),
  );
  return {
    sheets: layout.pages.map((items) => once(() => sheetOf(items))),
    hidden: hidden.map((stored) => offer({ stored, shown: stored })),
  };
}
