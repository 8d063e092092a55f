import { useCallback, useState } from 'react';

/** What is ticked in a picker, in the order of ticking. `toggle` never changes, so that a list's rows need not. */
export function usePicks<Pick>(
  initial: () => [id: string, pick: Pick][],
): [picks: Map<string, Pick>, toggle: (id: string, pick: Pick) => void] {
  const [picks, setPicks] = useState(() => new Map(initial()));
  const toggle = useCallback(
    (id: string, pick: Pick) =>
      setPicks((before) => {
        const after = new Map(before);
        return after.delete(id) ? after : after.set(id, pick);
      }),
    [],
  );
  return [picks, toggle];
}
