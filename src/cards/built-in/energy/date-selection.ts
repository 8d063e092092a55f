import type { CardKind } from '@/cards/core/card';
import { shownDay } from '@/cards/kit/series/calendar-range';
import { noticeCard } from '@/cards/kit/text/notice';
import { formatDate } from '@/i18n/format';

export const dateSelectionCard: CardKind = (_, context) => {
  const { locale, now } = context;
  const { start, end } = shownDay(context);
  const date = formatDate(locale, start, { weekday: 'short', month: 'short', day: 'numeric' });
  const title = locale.t(now < end ? 'energy.today' : 'energy.yesterday', { date });
  const card = noticeCard(context, { icon: 'calendar', title, detail: locale.t('energy.otherPeriods') });
  return { ...card, grid: { columns: 12, rows: 1 } };
};

/** It shows only while two periods are compared, which a widget never does. */
export const compareCard: CardKind = () => null;
