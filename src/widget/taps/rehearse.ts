import type { Surroundings } from '@/entities/surroundings';
import type { SceneNode } from '@/scene/nodes';
import { walk } from '@/scene/transform';
import { verdictOn } from './verdict';

/** Judges every tap for nothing but what that reads, so that a refresh fetches it. */
export function rehearseTaps(nodes: SceneNode[], { home }: Surroundings): void {
  walk(nodes, (node) => {
    if (node.kind === 'tap') verdictOn(node.tap, home, { onCover: false, coverRunsScripts: false });
  });
}
