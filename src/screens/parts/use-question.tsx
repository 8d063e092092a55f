import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslate } from '../use-records';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row, RowText } from './Row';
import { SecondaryText } from './text';

export interface Question {
  title: string;
  text: string;
  /** The button that agrees. */
  yes?: string;
  /** Rows to choose from, in place of that button. */
  answers?: { id: string; icon: string; label: string; hint?: string }[];
}

/** Resolves with `yes` or an answer's id, and with undefined if the dialog is cancelled. */
export type Ask = (question: Question) => Promise<string | undefined>;

/** The way to ask, and the dialog, which the screen must render. */
export function useQuestion(): [ask: Ask, dialog: ReactNode] {
  const t = useTranslate();
  const [open, setOpen] = useState<Question & { resolve: (answer?: string) => void }>();
  const ask: Ask = (question) => new Promise((resolve) => setOpen({ ...question, resolve }));
  const answer = (id?: string) => (): void => {
    setOpen(undefined);
    open?.resolve(id);
  };
  const dialog = open && (
    <Dialog
      title={open.title}
      onDismiss={answer()}
      buttons={
        <>
          <Button mode="text" onPress={answer()}>
            {t('app.cancel')}
          </Button>
          {open.yes && (
            <Button mode="text" onPress={answer('yes')}>
              {open.yes}
            </Button>
          )}
        </>
      }
    >
      <ScrollView>
        <View style={styles.text}>
          <SecondaryText>{open.text}</SecondaryText>
        </View>
        <View style={styles.answers}>
          {open.answers?.map(({ id, icon, label, hint }) => (
            <Row key={id} icon={icon} onPress={answer(id)}>
              <RowText title={label} hint={hint} />
            </Row>
          ))}
        </View>
      </ScrollView>
    </Dialog>
  );
  return [ask, dialog];
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 24, paddingBottom: 12 },
  answers: { paddingHorizontal: 8 },
});
