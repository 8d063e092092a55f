import type { Home } from './home';

export interface WatchedHome {
  home: Home;
  /** Goes on with another home, if that gives the very same answers to all that has been read so far. */
  movesTo(other: Home): boolean;
}

/** Notes what is read, so that work which was derived from it can be kept for as long as it is true. */
export function watchHome(first: Home): WatchedHome {
  let source = first;
  const checks = new Map<string, (other: Home) => boolean>();
  // Checking what a generated list read would cost as much as generating it again.
  let hasListedAll = false;
  function noted<T>(question: string, ask: (home: Home) => T): T {
    const answer = ask(source);
    if (!hasListedAll && !checks.has(question)) checks.set(question, (other) => ask(other) === answer);
    return answer;
  }
  return {
    home: {
      state: (id) => noted(`state ${id}`, (home) => home.state(id)),
      isFetched: (id) => noted(`isFetched ${id}`, (home) => home.isFetched(id)),
      display: (id) =>
        hasListedAll ? source.display(id) : noted(`display ${id}`, (home) => home.display(id)),
      allStates() {
        hasListedAll = true;
        return source.allStates();
      },
      isPending: (id) => noted(`isPending ${id}`, (home) => home.isPending(id)),
      read: (resource) => noted(`read ${resource.key}`, (home) => home.read(resource)),
      failure: (resource) => noted(`failure ${resource.key}`, (home) => home.failure(resource)),
    },
    movesTo(other) {
      const agrees = !hasListedAll && [...checks.values()].every((check) => check(other));
      if (agrees) source = other;
      return agrees;
    },
  };
}
