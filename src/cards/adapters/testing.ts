import type { SceneNode } from '@/scene/nodes';
import type { Tap } from '@/scene/tap';
import { textsOf } from '@/scene/transform';
import type { RawConfig } from '../card';
import { createCardContext } from '../resolve-card';
import { drawCard, nodesOf, testContext, type TestHomeContents } from '../testing';

export interface Shown {
  nodes: SceneNode[];
  texts: string[];
  taps: Tap[];
  /** How each leaf card is drawn. */
  drawn: string[];
}

/** What a config of any type comes to in a section. All is empty if the card is hidden. */
export function shown(config: RawConfig, contents: TestHomeContents = {}, dashboard: RawConfig = {}): Shown {
  const card = createCardContext(testContext(contents, { dashboard })).card(config);
  const nodes = card ? drawCard(card, 364) : [];
  return {
    nodes,
    texts: textsOf(nodes),
    taps: nodesOf(nodes, 'tap').map(({ tap }) => tap),
    drawn: nodesOf(nodes, 'group').flatMap((each) => each.card?.drawn ?? []),
  };
}
