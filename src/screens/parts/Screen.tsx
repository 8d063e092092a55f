import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, usePalette } from '../theme';
import { useLocale } from '../use-records';
import { ButtonRow } from './Button';
import { Coverable } from './Coverable';
import { IconAction } from './IconAction';
import { StateMark } from './StateMark';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  /** `IconAction`s. */
  actions?: ReactNode;
  /** How the main action turned out. It follows the content, and is scrolled into view as it appears. */
  outcome?: ReactNode;
  /** Why the main action was not taken. It stands above the buttons. */
  objection?: string;
  /** The content has a long list, which scrolls in its place. */
  holdsList?: boolean;
  /** Buttons that stay in view below the content, the main one last. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  outcome,
  objection,
  holdsList,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t, rightToLeft } = useLocale();
  const { rule } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const header = (
    <View style={[styles.column, styles.header]}>
      {onBack && (
        <IconAction
          icon={rightToLeft ? 'arrow-right' : 'arrow-left'}
          label={t('app.back')}
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant="titleLarge"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
  return (
    <Frame header={header}>
      {holdsList ? (
        <View style={[styles.column, styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
          {outcome && <Outcome onAppear={() => scroller.current?.scrollToEnd()}>{outcome}</Outcome>}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { borderColor: rule }]}>
          <View style={[styles.column, styles.buttons]}>
            {objection && (
              <View role="alert" aria-live="polite">
                <StateMark tone="error">{objection}</StateMark>
              </View>
            )}
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </View>
      )}
    </Frame>
  );
}

/** Android reports a layout whenever a view moves, as it does while someone types in a field above. */
function Outcome({ onAppear, children }: { onAppear: () => void; children: ReactNode }): ReactElement {
  const hasAppeared = useRef(false);
  function onLayout(): void {
    if (!hasAppeared.current) onAppear();
    hasAppeared.current = true;
  }
  return <View onLayout={onLayout}>{children}</View>;
}

interface FullScreenProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Gives all the room below a thin bar to its content, which does not scroll. */
export function FullScreen({ title, onClose, children }: FullScreenProps): ReactElement {
  const { t } = useLocale();
  const header = (
    <View style={[styles.header, styles.thin]}>
      <IconAction icon="close" label={t('app.close')} onPress={onClose} />
      <Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  );
  return <Frame header={header}>{children}</Frame>;
}

function Frame({ header, children }: { header: ReactNode; children: ReactNode }): ReactElement {
  const { ground, rule } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The same on both sides, since a right-to-left layout may swap them.
  const clear = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: ground }]}>
      <Coverable style={[styles.fill, clear]}>
        <View style={[styles.headerRule, { borderColor: rule }]}>{header}</View>
        {children}
      </Coverable>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerRule: { borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: 4 },
  thin: { minHeight: sizes.touch },
  // Arabic marks rise above the line's box, which clips them.
  title: { flex: 1, paddingHorizontal: 12, paddingVertical: 4 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: sizes.margin, gap: sizes.margin },
  footer: { borderTopWidth: 1 },
  buttons: { paddingHorizontal: sizes.margin, paddingVertical: 12, gap: 12 },
});
