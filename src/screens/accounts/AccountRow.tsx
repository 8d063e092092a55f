import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BUILT_IN_DEMO_URL } from '@/demo/address';
import type { Translate } from '@/i18n/translator';
import type { Account } from '@/storage/accounts';
import { Row } from '../parts/Row';
import { StateMark, type Tone } from '../parts/StateMark';
import { Fact, SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';

const tones: Record<Account['lastStatus'], Tone> = {
  ok: 'good',
  unauthorized: 'error',
  unreachable: 'warning',
  unknown: 'secondaryText',
};

export function shownAddress({ baseUrl }: Account, t: Translate): string {
  return baseUrl === BUILT_IN_DEMO_URL ? t('app.accounts.builtIn') : baseUrl;
}

export function AccountRow({ account, onPress }: { account: Account; onPress: () => void }): ReactElement {
  const t = useTranslate();
  const Address = account.baseUrl === BUILT_IN_DEMO_URL ? SecondaryText : Fact;
  return (
    <Row icon={account.isDemo ? 'flask-outline' : 'home-outline'} onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="titleMedium" style={styles.name}>
          {account.name}
        </Text>
        <StateMark tone={tones[account.lastStatus]}>{t(`app.status.${account.lastStatus}`)}</StateMark>
      </View>
      <Address>{shownAddress(account, t)}</Address>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 4,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
