import { useState, type ReactNode } from 'react';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useTranslate } from '../use-records';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { SecondaryText } from './text';

export interface Question {
  title: string;
  text: string;
  /** The button that agrees. Without one the dialog only informs. */
  yes?: string;
}

export type Ask = (question: Question) => Promise<boolean>;

/** The way to ask, and the dialog, which the screen must render. */
export function useQuestion(): [ask: Ask, dialog: ReactNode] {
  const t = useTranslate();
  const [open, setOpen] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const ask: Ask = (question) => new Promise((resolve) => setOpen({ ...question, resolve }));
  const answer = (agreed: boolean) => (): void => {
    setOpen(undefined);
    open?.resolve(agreed);
  };
  const dialog = open && (
    <Dialog
      title={open.title}
      onDismiss={answer(false)}
      buttons={[
        <Button key="no" mode="text" onPress={answer(false)}>
          {open.yes ? t('app.cancel') : t('app.close')}
        </Button>,
        open.yes && (
          <Button key="yes" mode="text" onPress={answer(true)}>
            {open.yes}
          </Button>
        ),
      ]}
    >
      <PaperDialog.Content>
        <SecondaryText>{open.text}</SecondaryText>
      </PaperDialog.Content>
    </Dialog>
  );
  return [ask, dialog];
}
