import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SETTLE_MS } from '@/widget/taps/reaction-times';
import { sizes } from '../theme';
import { Direction } from './Direction';

interface Spot {
  pageX: number;
  pageY: number;
}

type Press = (event?: GestureResponderEvent) => void;

const GuardContext = createContext<(spot: Spot) => void>(() => undefined);

/**
 * A press may bring another screen, dialog or button under the finger. So its spot is covered for a moment,
 * and the second half of a double tap lands on nothing.
 */
export function PressGuard({ children }: { children: ReactNode }): ReactElement {
  const [spot, setSpot] = useState<Spot>();
  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(undefined), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    <GuardContext value={setSpot}>
      {children}
      {spot && (
        <Direction aria-hidden style={styles.layer}>
          <View
            collapsable={false}
            onStartShouldSetResponder={() => true}
            style={[styles.cover, { start: spot.pageX, top: spot.pageY }]}
          />
        </Direction>
      )}
    </GuardContext>
  );
}

/** For a control's `onPress`. A press by a key or a screen reader has no spot, and covers none. */
export function useGuardedPress(onPress: (() => void) | undefined): Press | undefined {
  const cover = useContext(GuardContext);
  return (
    onPress &&
    ((event) => {
      const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
      if (pageX > 0 || pageY > 0) cover({ pageX, pageY });
      onPress();
    })
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    margin: -sizes.touch / 2,
  },
});
