import type { SceneNode } from '@/scene/nodes';
import { walk } from '@/scene/transform';
import type { Home } from '@/snapshot/home';
import { verdictOn, type Placement, type Verdict } from './verdict';

/** Judges every tap, so that a refresh fetches what that reads. */
export function rehearseTaps(nodes: SceneNode[], home: Home, placement: Placement): Verdict[] {
  const verdicts: Verdict[] = [];
  walk(nodes, (node) => {
    if (node.kind === 'tap') verdicts.push(verdictOn(node.tap, home, placement));
  });
  return verdicts;
}
