import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { sizes, usePalette } from '../theme';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactElement {
  const { rule } = usePalette();
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { borderColor: rule }]}>
        <PaperDialog.Title style={styles.title}>{title}</PaperDialog.Title>
        {children}
        <View style={styles.buttons}>{buttons}</View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '85%',
    alignSelf: 'center',
    borderRadius: sizes.corner,
    borderWidth: 1,
    shadowColor: 'transparent',
  },
  title: { fontSize: 22, lineHeight: 28 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    paddingBottom: 8,
    paddingHorizontal: 12,
  },
});
