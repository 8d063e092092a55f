import type { LiveState } from './widget-types';

const listeners = new Set<() => void>();
let state: LiveState = { service: 'off', isScreenOn: true, refusedAt: 0 };

/** A browser never refuses. */
export function wantLiveService(isWanted: boolean): void {
  const service = isWanted ? 'running' : 'off';
  if (service !== state.service) change({ service });
}

export function readLiveState(): LiveState {
  return state;
}

export function onLiveEvent(handler: () => Promise<void>): void {
  let last = state;
  onLiveStateChanged(() => {
    if (state.service === 'running' || last.service === 'running') void handler();
    last = state;
  });
}

export function onLiveStateChanged(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The switch on the browser's home screen. */
export function turnScreen(isScreenOn: boolean): void {
  if (isScreenOn !== state.isScreenOn) change({ isScreenOn });
}

function change(changed: Partial<LiveState>): void {
  state = { ...state, ...changed };
  // As on Android, no listener runs inside the call that caused it.
  queueMicrotask(() => listeners.forEach((listener) => listener()));
}
