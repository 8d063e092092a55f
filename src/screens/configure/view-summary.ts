import { LOST_CARD } from '@/cards/registry/lost-card';
import type { CardMark, SceneNode, Size } from '@/scene/nodes';
import type { WidgetConfig } from '@/storage/widget-configs';
import { composeWidget } from '@/widget/compose';
import { storedHome } from '@/widget/environment';
import { fitOf, type Fit } from '@/widget/fit';

export interface ViewSummary {
  /** The cards that only open the server. */
  onServer: number;
  hasMap: boolean;
  /** Set for chosen content, which is meant for one page. A cover tile has no other size. */
  fit?: Fit;
}

/** Of all the view's pages. Undefined while it shows no card. */
export function summaryOf(config: WidgetConfig, size: Size): ViewSummary | undefined {
  const home = storedHome(config.accountId);
  const first = composeWidget(config, size, { mode: 'light', page: 1, home });
  const compose = (page: number): typeof first =>
    composeWidget(config, size, { mode: 'light', page, home, layout: first.layout });
  const pages = Array.from({ length: first.pages }, (_, at) => (at === 0 ? first : compose(at + 1)));
  const cards = pages.flatMap(({ scene }) => cardsIn(scene.nodes));
  if (cards.length === 0) return undefined;
  return {
    onServer: cards.filter(({ drawn, type }) => drawn !== 'native' && type !== LOST_CARD).length,
    hasMap: cards.some(({ type }) => type === 'map'),
    fit: config.content && (config.surface === 'cover' ? { pages: first.pages } : fitOf(config, size, home)),
  };
}

function cardsIn(nodes: SceneNode[]): CardMark[] {
  return nodes.flatMap((node) =>
    node.kind === 'group' ? [...(node.card ? [node.card] : []), ...cardsIn(node.children)] : [],
  );
}
