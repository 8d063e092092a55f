import type { RawConfig } from '@/cards/core/card';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, testContext, type TestHomeContents } from '@/cards/testing';
import type { SceneNode } from '@/scene/nodes';
import type { CallTap, Tap } from '@/scene/tap';
import { textsOf } from '@/scene/transform';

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

/** The service calls among the taps, or those of one service. */
export function callsOf({ taps }: Shown, service?: string): CallTap[] {
  return taps.filter((tap): tap is CallTap => tap.kind === 'call' && (!service || tap.service === service));
}

export function servicesOf(card: Shown): string[] {
  return [...new Set(callsOf(card).map(({ service }) => service))];
}
