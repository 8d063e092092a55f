import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { sizes } from '../theme';

/** A button with a frame shares the width of its row. */
export function Button({ mode = 'outlined', ...props }: ButtonProps): ReactElement {
  const style = [styles.button, mode !== 'text' && styles.framed];
  return <PaperButton mode={mode} style={style} contentStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: sizes.corner },
  framed: { flexGrow: 1 },
  content: { minHeight: sizes.touch },
});
