import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back gesture to the handler, if there is one. */
export function useBackButton(handler: (() => void) | undefined): void {
  // The latest subscriber is asked first, so a screen that only renders again must keep its place.
  const onBack = useEffectEvent(() => handler?.());
  const isTaken = handler !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!isTaken) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
