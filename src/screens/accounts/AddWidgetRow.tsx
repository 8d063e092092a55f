import type { ReactElement } from 'react';
import { Panel } from '../parts/Panel';
import { Row, RowText } from '../parts/Row';
import { useTranslate } from '../use-records';
import { usePinWidget } from '../widgets/use-pin-widget';

export function AddWidgetRow(): ReactElement {
  const t = useTranslate();
  const [pin, refusal] = usePinWidget();
  return (
    <>
      <Panel>
        <Row icon="view-grid-plus-outline" onPress={pin}>
          <RowText title={t('app.widgets.add')} hint={t('app.widgets.addHint')} />
        </Row>
      </Panel>
      {refusal}
    </>
  );
}
