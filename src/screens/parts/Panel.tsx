import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, usePalette } from '../theme';

/** A ruled box, whose children are parted by rules. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  const { panel, rule } = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: panel, borderColor: rule }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.rule, { backgroundColor: rule }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: sizes.corner, overflow: 'hidden' },
  rule: { height: 1 },
});
