import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { sizes, usePalette } from '../theme';
import { useGuardedPress } from './PressGuard';
import { SecondaryText } from './text';

interface RowProps extends Pick<
  TouchableRippleProps,
  'disabled' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  icon?: string;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'switch' | 'checkbox';
  trailing?: ReactNode;
  children: ReactNode;
}

export function Row({
  icon,
  role = 'button',
  trailing,
  children,
  onPress,
  ...touchable
}: RowProps): ReactElement {
  const { ink } = usePalette();
  return (
    <TouchableRipple role={role} onPress={useGuardedPress(onPress)} {...touchable}>
      <View style={styles.row}>
        {icon && (
          <View aria-hidden>
            <Icon source={icon} size={24} color={ink} />
          </View>
        )}
        <View style={styles.body}>{children}</View>
        {trailing}
      </View>
    </TouchableRipple>
  );
}

export function RowText({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <>
      <Text variant="bodyLarge">{title}</Text>
      {hint ? <SecondaryText>{hint}</SecondaryText> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.row,
    paddingHorizontal: sizes.margin,
    paddingVertical: 8,
  },
  body: { flex: 1 },
});
