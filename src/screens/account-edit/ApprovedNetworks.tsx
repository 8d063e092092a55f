import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { onNetworkChanged, readNetwork } from '@/platform/network-state';
import { accounts, type Account } from '@/storage/accounts';
import { setApprovedNetworks } from '../accounts/manage-accounts';
import { IconAction } from '../parts/IconAction';
import { Panel } from '../parts/Panel';
import { Row, RowText } from '../parts/Row';
import { Section } from '../parts/Section';
import { SecondaryText } from '../parts/text';
import { sizes } from '../theme';
import { useRecords, useTranslate } from '../use-records';
import { networkName } from './use-approval';

/** Of a saved plain-http account. A change holds at once. */
export function ApprovedNetworks({
  account,
  onApprove,
}: {
  account: Account;
  onApprove: () => void;
}): ReactElement {
  const t = useTranslate();
  const approved = useRecords(() => accounts.get(account.id)?.approvedNetworks) ?? [];
  const { data: network, refetch } = useQuery({ queryKey: ['network'], queryFn: readNetwork });
  useEffect(() => onNetworkChanged(() => void refetch()), [refetch]);
  const unapproved = network?.kind === 'local' && !approved.includes(network.id) ? network.id : undefined;
  return (
    <Section label={t('app.account.networks.title')}>
      <SecondaryText>{t('app.account.networks.text')}</SecondaryText>
      {(approved.length > 0 || unapproved) && (
        <Panel>
          {approved.map((id) => (
            <View key={id} style={styles.network}>
              <Text variant="bodyLarge" style={styles.name}>
                {networkName(id, t)}
              </Text>
              <IconAction
                icon="close"
                label={t('app.account.networks.withdraw', { network: networkName(id, t) })}
                onPress={() =>
                  setApprovedNetworks(
                    account,
                    approved.filter((each) => each !== id),
                  )
                }
              />
            </View>
          ))}
          {unapproved && (
            <Row icon="plus" onPress={onApprove}>
              <RowText title={t('app.account.networks.approve')} hint={networkName(unapproved, t)} />
            </Row>
          )}
        </Panel>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  network: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  name: { flex: 1, paddingHorizontal: sizes.margin - 4 },
});
