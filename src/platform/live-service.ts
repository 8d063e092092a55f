import { AppRegistry } from 'react-native';
import { nativeWidgets } from './native-widgets';
import { runTask, type TaskData } from './task';
import type { LiveState } from './widget-types';

const listeners = new Set<() => void>();

/** Android remembers the wish, and tries again at each tap, tick, reboot and update. */
export function wantLiveService(isWanted: boolean): void {
  nativeWidgets().setLiveWanted(isWanted);
}

export function readLiveState(): LiveState {
  return nativeWidgets().getLiveState();
}

/**
 * Call it once, from the entry file. The handler is a task, for when the service starts, stops or is
 * refused, and when the screen changes while it runs. It must not reject, and should end soon.
 */
export function onLiveEvent(handler: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask('RNWidgetLiveTask', () => (data: TaskData) => {
    listeners.forEach((listener) => listener());
    return runTask(data, handler);
  });
}

/** For screens, at the same moments. Returns the way to stop. */
export function onLiveStateChanged(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
