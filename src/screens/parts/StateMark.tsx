import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../theme';

export type Tone = 'good' | 'warning' | 'error' | 'secondaryText';

export function StateMark({ tone, children }: { tone: Tone; children: string }): ReactElement {
  const color = usePalette()[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.mark, { backgroundColor: color }]} />
      <Text variant="labelLarge" style={[styles.word, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  mark: { width: 8, height: 8 },
  word: { flexShrink: 1 },
});
