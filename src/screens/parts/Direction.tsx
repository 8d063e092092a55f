import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Lays its children out in a direction. React Native's own switch follows the phone's language and
 * needs a restart. Android reads the style, and a browser the attribute.
 */
export function Direction({
  rightToLeft = false,
  style,
  ...view
}: ViewProps & { rightToLeft?: boolean }): ReactElement {
  const direction = rightToLeft ? 'rtl' : 'ltr';
  return <View {...view} {...{ dir: direction }} style={[style, { direction }]} />;
}
