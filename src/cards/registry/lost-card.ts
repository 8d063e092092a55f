import type { CardKind } from '@/cards/core/card';
import { noticeCard } from '@/cards/kit/text/notice';

export const LOST_CARD = 'lost-card';

/** Stands in the place of a chosen card that is no longer in the dashboard, or of an `entity` that the server no longer has. */
export const lostCard: CardKind = ({ entity }, context) => {
  const { locale, theme } = context;
  const notice = noticeCard(context, {
    icon: 'map-marker-question-outline',
    color: theme.warning,
    title: locale.t(entity ? 'card.entityNotFound' : 'app.content.cardNotFound'),
    detail: locale.t('widget.viewNotFoundHint'),
    tap: { kind: 'configure' },
  });
  return { ...notice, drawn: 'error' };
};
