import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '@/libraries/es-toolkit';
import { Panel } from '../parts/Panel';
import { Row } from '../parts/Row';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { Fact, SecondaryText } from '../parts/text';
import { sizes } from '../theme';
import { useTranslate } from '../use-records';
import { notices, type LicenceNotice } from './notices';

export function LicencesScreen({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('app.settings.about.licences')} onBack={onClose}>
      <SecondaryText>{t('app.settings.about.mapData')}</SecondaryText>
      {Object.entries(groupBy(notices, ({ licence }) => licence)).map(([licence, group]) => (
        <Section key={licence} label={licence}>
          <Panel>
            {group.map((notice, position) => (
              <NoticeRow key={position} notice={notice} />
            ))}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}

function NoticeRow({ notice }: { notice: LicenceNotice }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        {notice.packages.map((name) => (
          <Fact key={name}>{name}</Fact>
        ))}
      </Row>
      {isOpen && (
        <View style={styles.text}>
          {notice.paragraphs.map((paragraph, position) => (
            <SecondaryText key={position}>{paragraph}</SecondaryText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { padding: sizes.margin, paddingTop: 0, gap: 8 } });
