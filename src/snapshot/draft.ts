import { partition } from '@/libraries/es-toolkit';
import { snapshotKeys, type SnapshotSource } from './keys';
import type { SnapshotStore } from './store';

/** Answers over the stored snapshot. They are stored together, so that a refresh that breaks off leaves it whole. */
export interface Draft extends SnapshotSource {
  set(key: string, value: unknown, askedAt: number): void;
  /** Stores the answers, and from then on each as it comes. */
  commit(): void;
  /** The keys whose stored values it has changed. Whoever draws them clears it. */
  changed: Set<string>;
}

export function openDraft(store: SnapshotStore): Draft {
  let answers: Map<string, { value: unknown; askedAt: number }> | undefined = new Map();
  const draft: Draft = {
    changed: new Set(),
    get<T>(key: string) {
      const answer = answers?.get(key);
      const holds = answer && !store.isOutdated(key, answer.value, answer.askedAt);
      return holds ? (answer.value as T) : store.get<T>(key);
    },
    set(key, value, askedAt) {
      if (answers) answers.set(key, { value, askedAt });
      else if (store.set(key, value, askedAt)) draft.changed.add(key);
    },
    commit() {
      // If the process dies in between, a new config never names an entity that is not stored.
      const held = partition([...(answers ?? [])], ([key]) => !key.startsWith(snapshotKeys.resource('')));
      answers = undefined;
      for (const [key, { value, askedAt }] of held.flat()) draft.set(key, value, askedAt);
    },
  };
  return draft;
}
