import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../parts/Panel';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { Fact, SecondaryText } from '../parts/text';
import { sizes } from '../theme';
import { useTranslate } from '../use-records';
import licences from './licences.json';

export function LicencesScreen({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('app.settings.about.licences')} onBack={onClose}>
      <SecondaryText>{t('app.settings.about.mapData')}</SecondaryText>
      {Object.entries(licences).map(([licence, packages]) => (
        <Section key={licence} label={licence}>
          <Panel>
            <View style={styles.packages}>
              {packages.map((name) => (
                <Fact key={name}>{name}</Fact>
              ))}
            </View>
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ packages: { padding: sizes.margin, gap: 4 } });
