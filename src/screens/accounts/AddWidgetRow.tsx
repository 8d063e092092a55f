import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { requestPinWidget } from '@/platform/widgets';
import { Notice } from '../parts/Notice';
import { Panel } from '../parts/Panel';
import { Row } from '../parts/Row';
import { SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';

export function AddWidgetRow(): ReactElement {
  const t = useTranslate();
  const pin = useMutation({ mutationFn: () => requestPinWidget() });
  return (
    <>
      <Panel>
        <Row icon="view-grid-plus-outline" onPress={() => pin.mutate()}>
          <Text variant="titleMedium">{t('app.widgets.add')}</Text>
          <SecondaryText>{t('app.widgets.addHint')}</SecondaryText>
        </Row>
      </Panel>
      {(pin.data === false || pin.isError) && (
        <Notice tone="warning" title={t('app.widgets.cannotPin.title')}>
          <SecondaryText>{t('app.widgets.cannotPin.advice')}</SecondaryText>
        </Notice>
      )}
    </>
  );
}
