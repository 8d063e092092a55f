import type { ReactElement, ReactNode } from 'react';
import { formatNumber } from '@/i18n/format';
import { Button } from '../../parts/Button';
import { Screen } from '../../parts/Screen';
import { useBackButton } from '../../use-back-button';
import { useLocale } from '../../use-records';

interface PickerScreenProps {
  title: string;
  count: number;
  onDone: () => void;
  /** They end with a list, which does the scrolling. */
  children: ReactNode;
}

/** Going back keeps what was ticked, as Done does. */
export function PickerScreen({ title, count, onDone, children }: PickerScreenProps): ReactElement {
  const locale = useLocale();
  useBackButton(onDone);
  return (
    <Screen
      title={title}
      onBack={onDone}
      holdsList
      footer={
        <Button mode="contained" onPress={onDone}>
          {locale.t('app.content.done', { number: formatNumber(locale, count) })}
        </Button>
      }
    >
      {children}
    </Screen>
  );
}
