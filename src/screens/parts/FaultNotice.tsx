import type { ReactElement, ReactNode } from 'react';
import { ConnectionError } from '@/home-assistant/errors';
import { useTranslate } from '../use-records';
import { ButtonRow } from './Button';
import { Notice } from './Notice';
import { Fact, SecondaryText } from './text';

/** Any failure in words, with the buttons that may mend it as children. */
export function FaultNotice({ error, children }: { error: Error; children?: ReactNode }): ReactElement {
  const t = useTranslate();
  const fault = error instanceof ConnectionError ? error.fault : 'other';
  const detail = error instanceof ConnectionError ? error.detail : error.message;
  return (
    <Notice tone="error" title={t(`app.fault.${fault}.title`)}>
      <SecondaryText>{t(`app.fault.${fault}.advice`)}</SecondaryText>
      {detail ? <Fact>{detail}</Fact> : null}
      {children && <ButtonRow>{children}</ButtonRow>}
    </Notice>
  );
}
