import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from '@/libraries/valibot';
import { DEFAULT_TILE_TEMPLATE, isTileTemplate, readSettings } from '@/storage/settings';
import { Button, ButtonRow } from '../parts/Button';
import { Field } from '../parts/Field';
import { Panel } from '../parts/Panel';
import { Section } from '../parts/Section';
import { Toggle } from '../parts/Toggle';
import { useRecords, useTranslate } from '../use-records';
import { changeSettings } from './change-settings';

export function MapSettings(): ReactElement {
  const t = useTranslate();
  const { mapEnabled, tileTemplate } = useRecords(readSettings);
  const schema = v.object({
    tileTemplate: v.pipe(v.string(), v.trim(), v.check(isTileTemplate, t('app.settings.map.templateError'))),
  });
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { tileTemplate },
    shouldFocusError: false,
  });

  function apply(fields: v.InferOutput<typeof schema>): void {
    reset(fields);
    if (fields.tileTemplate !== tileTemplate) changeSettings(fields);
  }

  // Not at each key, which would ask every half-typed host for tiles.
  const submit = (): void => void handleSubmit(apply)();
  return (
    <Section label={t('app.settings.map.title')}>
      <Panel>
        <Toggle
          label={t('app.settings.map.background')}
          hint={t('app.settings.map.backgroundHint')}
          value={mapEnabled}
          onChange={(value) => changeSettings({ mapEnabled: value })}
        />
      </Panel>
      <Field
        control={control}
        name="tileTemplate"
        label={t('app.settings.map.template')}
        hint={t('app.settings.map.templateHint')}
        onSubmitEditing={submit}
        onBlur={submit}
        multiline
        numberOfLines={2}
        blurOnSubmit
        returnKeyType="done"
        isFact
      />
      {(formState.isDirty || tileTemplate !== DEFAULT_TILE_TEMPLATE) && (
        <ButtonRow>
          <Button onPress={() => apply({ tileTemplate: DEFAULT_TILE_TEMPLATE })}>
            {t('app.settings.map.reset')}
          </Button>
          {formState.isDirty && <Button onPress={submit}>{t('app.save')}</Button>}
        </ButtonRow>
      )}
    </Section>
  );
}
