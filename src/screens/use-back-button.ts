import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back gesture to the handler, if there is one. */
export function useBackButton(handler: (() => void) | undefined): void {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  }, [handler]);
}
