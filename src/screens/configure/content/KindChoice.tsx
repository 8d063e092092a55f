import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useGuardedPress } from '../../parts/PressGuard';
import { sizes, usePalette } from '../../theme';
import { useTranslate } from '../../use-records';
import type { ContentKind } from '../use-widget-draft';

const ICONS: Record<ContentKind, string> = {
  view: 'view-dashboard-outline',
  cards: 'checkbox-multiple-marked-outline',
  devices: 'lightbulb-group-outline',
};

/** All three are in sight, so that choosing one takes one tap. */
export function KindChoice({
  value,
  onChange,
}: {
  value: ContentKind;
  onChange: (kind: ContentKind) => void;
}): ReactElement {
  const t = useTranslate();
  return (
    <View role="radiogroup" aria-label={t('app.content.title')} style={styles.kinds}>
      {(Object.keys(ICONS) as ContentKind[]).map((kind) => (
        <Kind key={kind} kind={kind} isChosen={kind === value} onPress={() => onChange(kind)} />
      ))}
    </View>
  );
}

function Kind({
  kind,
  isChosen,
  onPress,
}: {
  kind: ContentKind;
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useTranslate();
  const { ink, onInk, panel, rule, text } = usePalette();
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isChosen}
      borderless
      onPress={useGuardedPress(onPress)}
      style={[styles.kind, { backgroundColor: isChosen ? ink : panel, borderColor: isChosen ? ink : rule }]}
    >
      <View style={styles.content}>
        <View aria-hidden>
          <Icon source={ICONS[kind]} size={24} color={isChosen ? onInk : ink} />
        </View>
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { color: isChosen ? onInk : text }]}
        >
          {t(`app.content.kinds.${kind}`)}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: 8 },
  kind: { flex: 1, borderWidth: 1, borderRadius: sizes.corner },
  content: { alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 8 },
  label: { textAlign: 'center' },
});
