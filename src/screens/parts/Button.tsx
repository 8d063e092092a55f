import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, TouchableRipple } from 'react-native-paper';
import { sizes, usePalette } from '../theme';
import { useGuardedPress } from './PressGuard';

interface ButtonProps {
  mode?: 'contained' | 'tonal' | 'outlined' | 'text';
  loading?: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: string;
}

/** A button with a frame shares the width of its row. Unlike Paper's, its label wraps when it is long. */
export function Button({
  mode = 'outlined',
  loading,
  disabled,
  onPress,
  children,
}: ButtonProps): ReactElement {
  const { ink, onInk, wash, secondaryText } = usePalette();
  const color = mode === 'contained' ? onInk : ink;
  const frames = {
    contained: [styles.framed, { backgroundColor: ink, borderColor: ink }],
    tonal: [styles.framed, { backgroundColor: wash, borderColor: wash }],
    outlined: [styles.framed, { borderColor: secondaryText }],
    text: [],
  };
  return (
    <TouchableRipple
      role="button"
      aria-label={children}
      aria-busy={loading}
      borderless
      disabled={disabled}
      onPress={useGuardedPress(onPress)}
      rippleColor={`${color}1f`}
      style={[styles.button, frames[mode], disabled && styles.disabled]}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator size={16} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { borderRadius: sizes.corner, minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  framed: { flexGrow: 1, borderWidth: 1 },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: sizes.margin,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
