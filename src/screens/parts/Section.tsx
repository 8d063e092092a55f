import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fontFamilies, usePalette } from '../theme';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { secondaryText } = usePalette();
  // Spaced and monospaced, the joined letters of Arabic and Hindi fall apart.
  const hasCapitals = label.toUpperCase() !== label.toLowerCase();
  return (
    <View style={styles.section}>
      <Text role="heading" style={[hasCapitals ? styles.capitals : styles.plain, { color: secondaryText }]}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  plain: { fontFamily: fontFamilies.medium, fontSize: 14, letterSpacing: 0 },
  capitals: {
    fontFamily: fontFamilies.monoMedium,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
