import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { followLive } from '@/widget/live/follow-live';
import { askForService } from '@/widget/live/service';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the app is in front the widgets follow their servers, and on its return queries may run again. */
export function useInFront(canFollow: boolean): void {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  useEffect(() => focusManager.setFocused(isInFront), [isInFront]);
  useEffect(() => {
    if (!isInFront || !canFollow) return;
    askForService();
    return followLive();
  }, [isInFront, canFollow]);
}
