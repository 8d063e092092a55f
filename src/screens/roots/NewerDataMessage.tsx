import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Translate } from '@/i18n/translator';
import { Notice } from '../parts/Notice';
import { SecondaryText } from '../parts/text';
import { sizes, usePalette } from '../theme';

/** Stands in for the whole app, every screen of which would read the storage. */
export function NewerDataMessage({ t }: { t: Translate }): ReactElement {
  return (
    <ScrollView style={{ backgroundColor: usePalette().ground }} contentContainerStyle={styles.content}>
      <Notice tone="warning" title={t('app.newerData.title')}>
        <SecondaryText>{t('app.newerData.text')}</SecondaryText>
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: sizes.column,
    padding: sizes.margin,
  },
});
