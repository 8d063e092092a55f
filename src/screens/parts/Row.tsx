import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { sizes, usePalette } from '../theme';

interface RowProps extends Pick<
  TouchableRippleProps,
  'onPress' | 'disabled' | 'aria-label' | 'aria-checked'
> {
  icon?: string;
  role?: 'button' | 'radio';
  trailing?: ReactNode;
  children: ReactNode;
}

export function Row({ icon, role = 'button', trailing, children, ...touchable }: RowProps): ReactElement {
  const { ink } = usePalette();
  return (
    <TouchableRipple role={role} {...touchable}>
      <View style={styles.row}>
        {icon && <Icon source={icon} size={24} color={ink} />}
        <View style={styles.body}>{children}</View>
        {trailing}
      </View>
    </TouchableRipple>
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
