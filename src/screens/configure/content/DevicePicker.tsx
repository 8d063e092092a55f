import { useQuery } from '@tanstack/react-query';
import { memo, useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sortBy } from '@/libraries/es-toolkit';
import type { Account } from '@/storage/accounts';
import { devicesMatching, loadDevices, type DeviceChoice } from '@/widget/content-choices';
import { Button } from '../../parts/Button';
import { FaultNotice } from '../../parts/FaultNotice';
import { Field } from '../../parts/Field';
import { Loading } from '../../parts/Loading';
import { Row } from '../../parts/Row';
import { Fact, SecondaryText } from '../../parts/text';
import { sizes, usePalette } from '../../theme';
import { useTranslate } from '../../use-records';
import { PickerScreen } from './PickerScreen';
import { usePicks } from './use-picks';

interface DevicePickerProps {
  account: Account;
  entityIds: string[];
  onDone: (entityIds: string[]) => void;
}

export function DevicePicker({ account, entityIds, onDone }: DevicePickerProps): ReactElement {
  const t = useTranslate();
  const { rule, panel } = usePalette();
  const devices = useQuery({ queryKey: ['devices', account.id], queryFn: () => loadDevices(account) });
  const [picks, toggle] = usePicks(() => entityIds.map((entityId) => [entityId, entityId]));
  const { control } = useForm({ defaultValues: { search: '' } });
  const search = useWatch({ control, name: 'search' });
  // Those that were chosen before come first. A tick moves no row from under the finger.
  const listed = useMemo(
    () => sortBy(devices.data ?? [], [({ entityId }) => Number(!entityIds.includes(entityId))]),
    [devices.data, entityIds],
  );
  const matches = useMemo(() => devicesMatching(listed, search), [listed, search]);
  return (
    <PickerScreen
      title={t('app.content.choose.devices')}
      count={picks.size}
      onDone={() => onDone([...picks.values()])}
    >
      <Field
        control={control}
        name="search"
        label={t('app.content.search')}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {devices.isPending && <Loading />}
      {devices.error && (
        <FaultNotice error={devices.error}>
          <Button onPress={() => void devices.refetch()}>{t('app.retry')}</Button>
        </FaultNotice>
      )}
      {devices.isSuccess && matches.length === 0 && <SecondaryText>{t('app.content.noMatch')}</SecondaryText>}
      {matches.length > 0 && (
        <FlatList
          // A new search starts at the top, with one screenful of rows.
          key={search}
          data={matches}
          extraData={picks}
          keyExtractor={({ entityId }) => entityId}
          renderItem={({ item }) => (
            <DeviceRow device={item} isChosen={picks.has(item.entityId)} onToggle={toggle} />
          )}
          ItemSeparatorComponent={Rule}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          style={[styles.list, { borderColor: rule, backgroundColor: panel }]}
        />
      )}
    </PickerScreen>
  );
}

interface DeviceRowProps {
  device: DeviceChoice;
  isChosen: boolean;
  onToggle: (id: string, entityId: string) => void;
}

const DeviceRow = memo(function DeviceRow({ device, isChosen, onToggle }: DeviceRowProps): ReactElement {
  const { entityId, name, place } = device;
  return (
    <Row
      role="checkbox"
      aria-checked={isChosen}
      icon={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
      onPress={() => onToggle(entityId, entityId)}
    >
      <View style={styles.names}>
        <Text variant="bodyLarge" style={styles.name}>
          {name}
        </Text>
        {place ? <SecondaryText>{place}</SecondaryText> : null}
      </View>
      <Fact lines={1}>{entityId}</Fact>
    </Row>
  );
});

function Rule(): ReactElement {
  return <View style={[styles.rule, { backgroundColor: usePalette().rule }]} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderWidth: 1, borderRadius: sizes.corner },
  rule: { height: 1 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1 },
});
