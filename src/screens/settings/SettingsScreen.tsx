import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { languageNames, type Language } from '@/i18n/languages';
import { readSettings, type AppSettings } from '@/storage/settings';
import { Choice } from '../parts/Choice';
import type { Option } from '../parts/OptionList';
import { Panel } from '../parts/Panel';
import { Row, RowText } from '../parts/Row';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { Fact, SecondaryText } from '../parts/text';
import { sizes } from '../theme';
import { useRecords, useTranslate } from '../use-records';
import { WidgetsRow } from '../widgets/WidgetsRow';
import { changeSettings } from './change-settings';
import { DemoRow } from './DemoRow';
import { APP_VERSION } from './diagnostics';
import { MapSettings } from './MapSettings';

interface SettingsScreenProps {
  onWidgets: () => void;
  onLicences: () => void;
  onDiagnostics: () => void;
  onClose: () => void;
}

export function SettingsScreen({
  onWidgets,
  onLicences,
  onDiagnostics,
  onClose,
}: SettingsScreenProps): ReactElement {
  const t = useTranslate();
  const settings = useRecords(readSettings);
  const languages: Option<AppSettings['language']>[] = [
    { value: 'system', label: t('app.settings.systemLanguage') },
    ...Object.entries(languageNames).map(([code, label]) => ({ value: code as Language, label })),
  ];
  return (
    <Screen title={t('app.settings.title')} onBack={onClose}>
      <Section label={t('app.settings.general')}>
        <Panel>
          <Choice
            label={t('app.settings.language')}
            options={languages}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
          <WidgetsRow onPress={onWidgets} />
          <DemoRow />
        </Panel>
      </Section>
      <MapSettings />
      <Section label={t('app.settings.about.title')}>
        <Panel>
          <View style={styles.about}>
            <View>
              <Text variant="titleMedium">{t('app.name')}</Text>
              <Fact>{t('app.settings.about.version', { version: APP_VERSION })}</Fact>
            </View>
            <SecondaryText>{t('app.settings.about.privacy')}</SecondaryText>
            <SecondaryText>{t('app.settings.about.independent')}</SecondaryText>
          </View>
          <Row icon="scale-balance" onPress={onLicences}>
            <RowText title={t('app.settings.about.licences')} hint={t('app.settings.about.licencesHint')} />
          </Row>
          <Row icon="stethoscope" onPress={onDiagnostics}>
            <RowText title={t('app.settings.diagnostics.title')} hint={t('app.settings.diagnostics.hint')} />
          </Row>
        </Panel>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { padding: sizes.margin, gap: 8 } });
