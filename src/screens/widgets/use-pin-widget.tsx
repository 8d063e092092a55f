import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestPinWidget } from '@/platform/widgets';
import { Notice } from '../parts/Notice';
import { SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';

/** The way to ask the launcher for a new widget, and the notice to render if it refuses. */
export function usePinWidget(): [pin: () => void, refusal: ReactNode] {
  const t = useTranslate();
  const pin = useMutation({ mutationFn: () => requestPinWidget() });
  const refusal = (pin.data === false || pin.isError) && (
    <Notice tone="warning" title={t('app.widgets.cannotPin.title')}>
      <SecondaryText>{t('app.widgets.cannotPin.advice')}</SecondaryText>
    </Notice>
  );
  return [() => pin.mutate(), refusal];
}
