import { ZodError } from 'zod';
import type { Card, CardContext } from '../card';
import { noticeCard } from '../parts/notice';

export function errorCard(context: CardContext, error: unknown): Card {
  const { t } = context.locale;
  const detail =
    error instanceof ZodError
      ? t('card.badOption', { option: error.issues[0]?.path.join('.') })
      : error instanceof Error
        ? error.message
        : String(error);
  const notice = {
    icon: 'alert-circle-outline',
    color: context.theme.error,
    title: t('card.configError'),
    detail,
  };
  return { ...noticeCard(context, notice), drawn: 'error' };
}
