import { useEffect, useState } from 'react';
import { onLiveStateChanged, readLiveState } from '@/platform/live-service';
import type { LiveState } from '@/platform/widget-types';

export function useLiveState(): LiveState {
  const [state, setState] = useState(readLiveState);
  useEffect(() => {
    const read = (): void => setState(readLiveState());
    // It may have changed since the first render.
    read();
    return onLiveStateChanged(read);
  }, []);
  return state;
}
