import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Size } from '@/scene/nodes';
import type { Account } from '@/storage/accounts';
import { cardsContent, type Content } from '@/storage/content';
import { saveWidget } from '@/widget/save-widget';
import { AccountEditScreen } from '../account-edit/AccountEditScreen';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Loading } from '../parts/Loading';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';
import { AppearanceChoices } from './AppearanceChoices';
import { CardPicker } from './content/CardPicker';
import { ChosenList } from './content/ChosenList';
import { DevicePicker } from './content/DevicePicker';
import { KindChoice } from './content/KindChoice';
import { CopyChoice } from './CopyChoice';
import { CoverChoices, CoverNotice } from './CoverChoices';
import { Preview } from './Preview';
import { kindOf, useWidgetDraft, type ContentKind } from './use-widget-draft';
import { WidgetChoices } from './WidgetChoices';

/** Four cells by four, for as long as the launcher has not told the size. */
const LIKELY_SIZE: Size = { width: 360, height: 400 };
const NO_DEVICES: string[] = [];

interface WidgetFormProps {
  widget: PlacedWidget;
  accounts: [Account, ...Account[]];
  onSaved: () => void;
  onCancel: () => void;
}

export function WidgetForm({ widget, accounts, onSaved, onCancel }: WidgetFormProps): ReactElement {
  const t = useTranslate();
  const size = widget.width > 0 && widget.height > 0 ? widget : LIKELY_SIZE;
  const draft = useWidgetDraft(widget, size, accounts);
  const { config } = draft;
  const { content } = config;
  const [opened, open] = useState<'account' | 'picker' | 'empty picker'>();
  const [wasRefused, setRefused] = useState(false);
  const save = useMutation({
    mutationFn: async () => saveWidget(config, widget),
    onSuccess: onSaved,
  });
  const isCover = widget.surface === 'cover';
  const loadError = draft.dashboards.error ?? (content?.kind === 'devices' ? null : draft.views.error);

  function reload(): void {
    open(undefined);
    draft.reload();
  }

  function chooseKind(kind: ContentKind): void {
    // Whoever asks to choose devices should not have to untick ours first.
    if (kind === 'devices' && draft.isProposed) return open('empty picker');
    draft.chooseKind(kind);
    if (kind !== 'view') open('picker');
  }

  /** An unchanged choice keeps what was fetched for it. */
  function closePicker<Pick>(before: Pick[], after: Pick[], picked: Content): void {
    if (JSON.stringify(before) !== JSON.stringify(after)) draft.chooseContent(picked);
    open(undefined);
  }

  if (opened === 'account') return <AccountEditScreen accountId={draft.account.id} onClose={reload} />;
  if (opened === 'picker' && content?.kind === 'cards')
    return (
      <CardPicker
        draft={draft}
        cards={content.cards}
        onDone={(cards) => closePicker(content.cards, cards, cardsContent(cards))}
      />
    );
  if (opened && content?.kind === 'devices') {
    const before = opened === 'picker' ? content.entityIds : NO_DEVICES;
    return (
      <DevicePicker
        account={draft.account}
        entityIds={before}
        onDone={(entityIds) => closePicker(before, entityIds, { ...content, entityIds })}
      />
    );
  }
  return (
    <Screen
      title={t('app.configure.title')}
      onBack={onCancel}
      objection={wasRefused && draft.isBlank ? t(`app.content.needs.${kindOf(config)}`) : undefined}
      footer={
        <Button
          mode="contained"
          disabled={save.isSuccess || draft.awaitsProposal}
          onPress={() => (draft.isBlank ? setRefused(true) : save.mutate())}
        >
          {t('app.save')}
        </Button>
      }
    >
      {save.error && <FaultNotice error={save.error} />}
      {isCover && <CoverNotice />}
      <Section label={t('app.content.title')}>
        <KindChoice value={kindOf(config)} onChange={chooseKind} />
        <WidgetChoices draft={draft} accounts={accounts} />
        <CopyChoice draft={draft} />
      </Section>
      {loadError ? (
        <FaultNotice error={loadError}>
          <Button onPress={() => open('account')}>{t('app.account.editTitle')}</Button>
          <Button onPress={reload}>{t('app.retry')}</Button>
        </FaultNotice>
      ) : (
        !(content && draft.isBlank) && (
          <Section label={t('app.configure.preview')}>
            {draft.awaitsProposal ? <Loading /> : <Preview config={config} size={size} />}
          </Section>
        )
      )}
      {content && (
        <Section label={t(`app.content.kinds.${content.kind}`)}>
          {draft.isProposed && <SecondaryText>{t('app.content.proposed')}</SecondaryText>}
          <ChosenList draft={draft} content={content} onChoose={() => open('picker')} />
        </Section>
      )}
      {isCover && <CoverChoices draft={draft} />}
      <AppearanceChoices draft={draft} />
    </Screen>
  );
}
