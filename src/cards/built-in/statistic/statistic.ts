import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, rawField, recordField, textField } from '@/cards/core/fields';
import { failureText } from '@/cards/kit/text/failure-text';
import { shownDay } from '@/cards/kit/series/calendar-range';
import { READING_GRID, readingCard } from '@/cards/kit/series/reading-card';
import { statisticName } from '@/cards/kit/series/statistic-name';
import { noticeCard } from '@/cards/kit/text/notice';
import { headerFooter } from '@/cards/rows/header-footer';
import { actionControl } from '@/entities/actions';
import { firstWeekday } from '@/entities/first-weekday';
import { entityIcon } from '@/entities/icon';
import { numberText } from '@/entities/quantity';
import * as v from '@/libraries/valibot';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';
import { statisticSummary, SUMMARY_TYPES, type SummaryPeriod } from '@/snapshot/resources/statistics-summary';
import { isoTime } from '@/time';

const schema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  unit: textField,
  footer: rawField,
  stat_type: v.picklist(SUMMARY_TYPES),
  period: v.union([
    v.literal('energy_date_selection'),
    v.object({
      calendar: recordField,
      rolling_window: v.optional(v.looseObject({ duration: v.looseObject({}) })),
      fixed_period: v.optional(v.object({ start: textField, end: textField })),
    }),
  ]),
  energy_date_selection: flagField,
});

/** Undefined while it is not known when the user's week begins. */
function periodOf(
  { period, energy_date_selection: followsPicker }: v.InferOutput<typeof schema>,
  context: CardContext,
): SummaryPeriod | undefined {
  if (followsPicker || typeof period === 'string') {
    const { start, end } = shownDay(context);
    return { fixed_period: { start_time: isoTime(start), end_time: isoTime(end - 1) } };
  }
  const { fixed_period: fixed, calendar } = period;
  if (calendar?.period === 'week' && !calendar.first_weekday) {
    const day = firstWeekday(context);
    return day ? { calendar: { ...calendar, first_weekday: day } } : undefined;
  }
  return { ...period, fixed_period: fixed && { start_time: fixed.start, end_time: fixed.end } };
}

export const statisticCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale, theme } = context;
  const period = periodOf(config, context);
  const summary = period && statisticSummary(config.entity, config.stat_type, period);
  const [value, failure] = summary ? [home.read(summary), home.failure(summary)] : [];
  const metadata = home.read(statisticMetadata(config.entity));
  const entity = home.state(config.entity);
  const name = statisticName(context, config.entity, config.name);
  const precision = home.display(config.entity)?.displayPrecision ?? undefined;
  if (failure) {
    const notice = {
      icon: 'alert-circle-outline',
      color: theme.error,
      title: name,
      detail: failureText(locale, failure),
    };
    return { ...noticeCard(context, notice), grid: READING_GRID };
  }
  return readingCard(context, {
    name,
    icon: entity ? entityIcon(context, entity, config.icon) : config.icon,
    value: value === undefined ? '…' : value === null ? '?' : numberText(locale, value, precision),
    unit: config.unit || metadata?.unit,
    footer: headerFooter(context, config.footer, 'footer'),
    body: actionControl(context, undefined, entity?.entityId, name),
  });
});
statisticCard.takesTheme = true;
