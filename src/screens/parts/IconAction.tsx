import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { sizes } from '../theme';
import { useGuardedPress } from './PressGuard';

interface IconActionProps {
  icon: string;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconAction({ icon, label, disabled, onPress }: IconActionProps): ReactElement {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={useGuardedPress(onPress)}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.touch, height: sizes.touch, margin: 0, borderRadius: sizes.corner },
});
