import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fontFamilies, usePalette } from '../theme';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { secondaryText } = usePalette();
  return (
    <View style={styles.section}>
      <Text role="heading" style={[styles.label, { color: secondaryText }]}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  label: { fontFamily: fontFamilies.monoMedium, fontSize: 12, letterSpacing: 1, textTransform: 'uppercase' },
});
