import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../parts/Button';
import { Direction } from '../parts/Direction';
import { FaultNotice } from '../parts/FaultNotice';
import { Panel } from '../parts/Panel';
import { Screen } from '../parts/Screen';
import { SecondaryText } from '../parts/text';
import { fontFamilies, sizes } from '../theme';
import { useTranslate } from '../use-records';
import { useWidgetEntries } from '../widgets/use-widget-entries';
import { diagnosticsReport } from './diagnostics';

export function DiagnosticsScreen({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { entries = [], error } = useWidgetEntries();
  const report = diagnosticsReport(entries);
  const copy = useMutation({ mutationFn: () => setStringAsync(report) });
  const failure = copy.error ?? error;
  return (
    <Screen
      title={t('app.settings.diagnostics.title')}
      onBack={onClose}
      footer={
        <Button mode="contained" onPress={() => copy.mutate()}>
          {copy.data ? t('app.settings.diagnostics.copied') : t('app.settings.diagnostics.copy')}
        </Button>
      }
    >
      <SecondaryText>{t('app.settings.diagnostics.hint')}</SecondaryText>
      {failure && <FaultNotice error={failure} />}
      <Panel>
        <Direction>
          <Text selectable style={styles.report}>
            {report}
          </Text>
        </Direction>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: {
    padding: sizes.margin,
    fontFamily: fontFamilies.mono,
    fontSize: 13,
    lineHeight: 20,
    textAlign: 'left',
  },
});
