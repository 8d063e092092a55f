import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, usePalette } from '../theme';
import { useTranslate } from '../use-records';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  /** `HeaderAction`s. */
  actions?: ReactNode;
  /** Buttons that stay in view below the content, the main one last. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, onBack, actions, footer, children }: ScreenProps): ReactElement {
  const t = useTranslate();
  const { ground, rule } = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: ground }]}>
      <View style={[styles.header, { borderColor: rule }]}>
        <Appbar.Header mode="small" style={styles.column}>
          {onBack && <HeaderAction icon="arrow-left" label={t('app.back')} onPress={onBack} />}
          <Appbar.Content title={title} />
          {actions}
        </Appbar.Header>
      </View>
      <View style={[styles.fill, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { borderColor: rule }]}>
            <View style={[styles.column, styles.buttons]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface HeaderActionProps {
  icon: string;
  label: string;
  onPress: () => void;
}

export function HeaderAction({ icon, label, onPress }: HeaderActionProps): ReactElement {
  return <Appbar.Action icon={icon} accessibilityLabel={label} onPress={onPress} style={styles.action} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  action: { width: sizes.touch, height: sizes.touch, margin: 2, borderRadius: sizes.corner },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: sizes.margin, gap: sizes.margin },
  footer: { borderTopWidth: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: sizes.margin,
    paddingVertical: 12,
  },
});
