import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';

// A page cannot change the system's theme, so the home screen's switch stands in for it.
const KEY = 'dark';
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsDark(): boolean {
  const chosen = useSyncExternalStore(subscribe, () => sessionStorage.getItem(KEY));
  const system = useColorScheme();
  return chosen === null ? system === 'dark' : chosen === 'true';
}

export function setDark(dark: boolean): void {
  sessionStorage.setItem(KEY, String(dark));
  listeners.forEach((listener) => listener());
}
