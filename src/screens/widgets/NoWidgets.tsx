import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../parts/Panel';
import { RowText } from '../parts/Row';
import { sizes } from '../theme';
import { useTranslate } from '../use-records';

export function NoWidgets(): ReactElement {
  const t = useTranslate();
  return (
    <Panel>
      <View style={styles.words}>
        <RowText title={t('app.widgets.empty.title')} hint={t('app.widgets.empty.text')} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ words: { padding: sizes.margin } });
