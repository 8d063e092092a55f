import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../parts/Button';
import { Detail } from '../parts/Detail';
import { Panel } from '../parts/Panel';
import { StateMark, type Tone } from '../parts/StateMark';
import { Fact, SecondaryText } from '../parts/text';
import { sizes } from '../theme';
import { useLocale } from '../use-records';
import { connectionAdvice, moment, widgetDetails } from './widget-details';
import type { WidgetEntry, WidgetState } from './widget-entries';

const tones: Record<WidgetState, Tone> = {
  working: 'good',
  failing: 'error',
  notLive: 'warning',
  stale: 'warning',
  ghost: 'warning',
  unconfigured: 'warning',
  removed: 'secondaryText',
};

interface WidgetPanelProps {
  entry: WidgetEntry;
  onEdit: () => void;
  onEditAccount: (accountId: string) => void;
  onRemove: () => void;
}

export function WidgetPanel({ entry, onEdit, onEditAccount, onRemove }: WidgetPanelProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { widgetId, surface, state, config, placed, refusedAt } = entry;
  const advice = config && state === 'failing' ? connectionAdvice(config, t) : '';
  return (
    <View role="listitem" aria-label={t('app.widgets.label', { widgetId })}>
      <Panel>
        <View style={styles.body}>
          <View>
            <View style={styles.heading}>
              <Text variant="titleMedium">{t(`app.widgets.surface.${surface}`)}</Text>
              <StateMark tone={tones[state]}>{t(`app.widgets.state.${state}`)}</StateMark>
            </View>
            <Fact>{t('app.widgets.id', { widgetId })}</Fact>
          </View>
          {config &&
            widgetDetails(config, locale).map(([label, value]) => (
              <Detail key={label} label={label}>
                {value}
              </Detail>
            ))}
          {state !== 'working' && state !== 'failing' && state !== 'notLive' && (
            <SecondaryText>{t(`app.widgets.about.${state}`)}</SecondaryText>
          )}
        </View>
        {config && advice !== '' && (
          <View style={[styles.body, styles.advice]}>
            <SecondaryText>{advice}</SecondaryText>
            <Button mode="tonal" onPress={() => onEditAccount(config.accountId)}>
              {t('app.account.editTitle')}
            </Button>
          </View>
        )}
        {refusedAt !== undefined && (
          <View style={[styles.body, styles.advice]}>
            <SecondaryText>{t('app.widgets.liveRefused', { time: moment(locale, refusedAt) })}</SecondaryText>
            <Button mode="tonal" onPress={() => void Linking.openSettings()}>
              {t('app.widgets.openSettings')}
            </Button>
          </View>
        )}
        <View style={styles.buttons}>
          {state !== 'removed' && (
            <Button mode="text" onPress={onRemove}>
              {t('app.widgets.remove.action')}
            </Button>
          )}
          {placed && (
            <Button mode="text" onPress={onEdit}>
              {config ? t('app.widgets.edit') : t('app.widgets.setUp')}
            </Button>
          )}
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: sizes.margin, gap: 6 },
  advice: { gap: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
