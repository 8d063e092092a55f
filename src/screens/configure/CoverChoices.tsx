import type { ReactElement } from 'react';
import { EVERY_SCRIPT } from '@/storage/appearance';
import { Button } from '../parts/Button';
import { CheckRow } from '../parts/CheckRow';
import { FaultNotice } from '../parts/FaultNotice';
import { Loading } from '../parts/Loading';
import { Notice } from '../parts/Notice';
import { Panel } from '../parts/Panel';
import { Section } from '../parts/Section';
import { SecondaryText } from '../parts/text';
import { Toggle } from '../parts/Toggle';
import { useTranslate } from '../use-records';
import type { WidgetDraft } from './use-widget-draft';

export function CoverNotice(): ReactElement {
  const t = useTranslate();
  return (
    <Notice tone="warning" title={t('app.cover.seen.title')}>
      <SecondaryText>{t('app.cover.seen.text')}</SecondaryText>
    </Notice>
  );
}

/** What a cover tile may do while the phone is locked. */
export function CoverChoices({ draft }: { draft: WidgetDraft }): ReactElement {
  const t = useTranslate();
  const { allowances, chooseAppearance: choose } = draft;
  const { coverAllows, coverNavigates } = draft.config.appearance;
  const offered: { id: string; name?: string }[] = allowances.data ?? [];
  // What is allowed can be taken back, also while its card has no control.
  const absent = coverAllows.filter((id) => id !== EVERY_SCRIPT && !offered.some((each) => each.id === id));
  const rows = offered.concat(absent.map((id) => ({ id })));
  return (
    <Section label={t('app.cover.title')}>
      {draft.config.content?.kind !== 'devices' && (
        <Panel>
          <Toggle
            label={t('app.cover.navigates')}
            hint={t('app.cover.navigatesHint')}
            value={coverNavigates}
            onChange={(value) => choose({ coverNavigates: value })}
          />
        </Panel>
      )}
      <SecondaryText>{t('app.cover.harmless')}</SecondaryText>
      {allowances.isPending && <Loading />}
      {allowances.error && !draft.views.error && (
        <FaultNotice error={allowances.error}>
          <Button onPress={() => void allowances.refetch()}>{t('app.retry')}</Button>
        </FaultNotice>
      )}
      {allowances.isSuccess && rows.length === 0 && <SecondaryText>{t('app.cover.none')}</SecondaryText>}
      {!allowances.isPending && rows.length > 0 && (
        <Panel>
          {rows.map(({ id, name }) => (
            <CheckRow
              key={id}
              title={name ?? id}
              hint={name && id}
              value={coverAllows.includes(id)}
              onChange={(isAllowed) =>
                choose({
                  coverAllows: isAllowed ? [...coverAllows, id] : coverAllows.filter((each) => each !== id),
                })
              }
            />
          ))}
        </Panel>
      )}
    </Section>
  );
}
