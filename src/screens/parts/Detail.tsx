import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';
import { SecondaryText } from './text';

interface DetailProps {
  label: string;
  variant?: TextProps<never>['variant'];
  children: string;
}

/** A label and its value, which moves to a line of its own if both do not fit on one. */
export function Detail({ label, variant = 'bodyMedium', children }: DetailProps): ReactElement {
  return (
    <View style={styles.line}>
      <SecondaryText>{label}</SecondaryText>
      <Text variant={variant} numberOfLines={3} style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  value: { flexShrink: 1 },
});
