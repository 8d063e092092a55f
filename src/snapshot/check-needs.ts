import { enforce } from '@/limits';
import type { Needs } from './open-home';

/** Throws for a view that would flood the server or the picture store, before any of it is asked for. */
export function checkNeeds({ resources }: Needs): void {
  const keys = [...resources.keys()];
  const countOf = (kind: RegExp): number => keys.filter((key) => kind.test(key)).length;
  enforce('templates', countOf(/^template\//));
  enforce('pictures', countOf(/^(picture|tile)\//));
  enforce('requests', keys.length);
}
