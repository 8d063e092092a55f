import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { fontFamilies, usePalette } from '../theme';

export function SecondaryText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="bodyMedium" style={{ color: usePalette().secondaryText }}>
      {children}
    </Text>
  );
}

/** An address, id, version or size. */
export function Fact({ lines = 3, children }: { lines?: number; children: string }): ReactElement {
  return (
    <Text
      variant="bodyMedium"
      numberOfLines={lines}
      style={[styles.fact, { color: usePalette().secondaryText }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  fact: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 20, writingDirection: 'auto' },
});
