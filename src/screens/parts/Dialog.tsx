import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { sizes, usePalette } from '../theme';
import { useTranslate } from '../use-records';
import { CoverContext } from './Coverable';
import { useGuardedPress } from './PressGuard';
import { useDialogKeys } from './use-dialog-keys';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

/** Paper's own dialog has no role, and names its backdrop in English. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactElement {
  const t = useTranslate();
  const { panel, rule } = usePalette();
  const setCovered = useContext(CoverContext);
  useDialogKeys(onDismiss);
  useLayoutEffect(() => {
    // The keyboard would lie over the buttons.
    Keyboard.dismiss();
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered]);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={useGuardedPress(onDismiss)}
        overlayAccessibilityLabel={t('app.close')}
        contentContainerStyle={[styles.sheet, { backgroundColor: panel, borderColor: rule }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '85%',
    alignSelf: 'center',
    borderRadius: sizes.corner,
    borderWidth: 1,
    shadowColor: 'transparent',
  },
  dialog: { flexShrink: 1 },
  title: { margin: 24, marginBottom: sizes.margin },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    paddingBottom: 8,
    paddingHorizontal: 12,
  },
});
