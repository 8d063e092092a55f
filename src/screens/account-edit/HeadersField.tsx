import { useState, type ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { Field } from '../parts/Field';
import { Panel } from '../parts/Panel';
import { Row, RowText } from '../parts/Row';
import { useTranslate } from '../use-records';
import type { AccountEntry, AccountFields } from './account-form';

/** Folded away, since few need it and its values are secret. */
export function HeadersField({
  control,
}: {
  control: Control<AccountFields, unknown, AccountEntry>;
}): ReactElement {
  const t = useTranslate();
  const [isOpen, setOpen] = useState(false);
  const { dirtyFields } = useFormState({ control, name: 'headers' });
  if (!isOpen && !dirtyFields.headers)
    return (
      <Panel>
        <Row icon="shield-key-outline" onPress={() => setOpen(true)}>
          <RowText title={t('app.account.headers.show')} hint={t('app.account.headers.about')} />
        </Row>
      </Panel>
    );
  return (
    <Field
      control={control}
      name="headers"
      label={t('app.account.headers.label')}
      hint={t('app.account.headers.hint')}
      autoFocus={isOpen}
      multiline
      numberOfLines={4}
      isFact
    />
  );
}
