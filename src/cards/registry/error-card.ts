import type { Card, CardContext } from '@/cards/core/card';
import { noticeCard } from '@/cards/kit/text/notice';
import type { Translate } from '@/i18n/translator';
import { getDotPath, isValiError } from '@/libraries/valibot';
import { LimitError } from '@/limits';

/** What concerns the whole view is no fault of the card that met it, so it is thrown on. */
export function errorCard(context: CardContext, error: unknown): Card {
  if (error instanceof LimitError) throw error;
  const { t } = context.locale;
  const notice = {
    icon: 'alert-circle-outline',
    color: context.theme.error,
    title: t('card.configError'),
    detail: detailOf(error, t),
  };
  return { ...noticeCard(context, notice), drawn: 'error', hasFailed: true };
}

/** Cards throw plain errors with words for the owner. The engine's own would mean nothing to them. */
function detailOf(error: unknown, t: Translate): string {
  if (isValiError(error)) return t('card.badOption', { option: getDotPath(error.issues[0]) ?? '' });
  if (error instanceof Error && error.name === 'Error') return error.message;
  console.warn('A card failed:', error);
  return t('card.cannotDraw');
}
