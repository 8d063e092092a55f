import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeWidget } from '@/widget/save-widget';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Loading } from '../parts/Loading';
import { Screen } from '../parts/Screen';
import { useQuestion } from '../parts/use-question';
import { sizes } from '../theme';
import { useTranslate } from '../use-records';
import { NoWidgets } from './NoWidgets';
import { usePinWidget } from './use-pin-widget';
import { useWidgetEntries } from './use-widget-entries';
import type { WidgetEntry } from './widget-entries';
import { WidgetPanel } from './WidgetPanel';

interface WidgetListScreenProps {
  onEdit: (widgetId: number) => void;
  onEditAccount: (accountId: string) => void;
  onClose: () => void;
}

export function WidgetListScreen({ onEdit, onEditAccount, onClose }: WidgetListScreenProps): ReactElement {
  const t = useTranslate();
  const { entries, error, retry } = useWidgetEntries();
  const [pin, refusal] = usePinWidget();
  const [ask, dialog] = useQuestion();
  const removal = useMutation({
    async mutationFn({ widgetId, config, placed }: WidgetEntry) {
      const question = {
        title: t('app.widgets.remove.title', { widgetId }),
        text: t('app.widgets.remove.text'),
        yes: t('app.widgets.remove.action'),
      };
      // Only a widget that is in use has anything to lose.
      if (!(config && placed) || (await ask(question))) await removeWidget(widgetId);
    },
  });
  return (
    <Screen
      title={t('app.widgets.title')}
      onBack={onClose}
      outcome={refusal}
      footer={
        <Button mode="contained" onPress={pin}>
          {t('app.widgets.add')}
        </Button>
      }
    >
      {removal.error && <FaultNotice error={removal.error} />}
      {error && (
        <FaultNotice error={error}>
          <Button onPress={retry}>{t('app.retry')}</Button>
        </FaultNotice>
      )}
      {!entries && !error && <Loading />}
      {entries?.length === 0 && <NoWidgets />}
      <View role="list" style={styles.list}>
        {entries?.map((entry) => (
          <WidgetPanel
            key={entry.widgetId}
            entry={entry}
            onEdit={() => onEdit(entry.widgetId)}
            onEditAccount={onEditAccount}
            onRemove={() => removal.mutate(entry)}
          />
        ))}
      </View>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: sizes.margin } });
