import { actionControl } from '@/entities/actions';
import { entityIcon } from '@/entities/icon';
import { numberText } from '@/entities/quantity';
import * as z from '@/libraries/zod';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';
import { statisticSummary, SUMMARY_TYPES, type SummaryPeriod } from '@/snapshot/resources/statistics-summary';
import { defineCard, type CardKind } from '../card';
import { headerFooter } from '../entities/header-footer';
import { entityField, flagField, rawField, recordField, textField } from '../fields';
import { noticeCard } from '../parts/notice';
import { READING_GRID, readingCard } from '../series/reading-card';
import { statisticName } from '../series/statistic-name';

const schema = z.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  unit: textField,
  footer: rawField,
  stat_type: z.enum(SUMMARY_TYPES),
  period: z.union([
    z.literal('energy_date_selection'),
    z.object({
      calendar: recordField,
      rolling_window: z.optional(z.looseObject({ duration: z.looseObject({}) })),
      fixed_period: z.optional(z.object({ start: textField, end: textField })),
    }),
  ]),
  energy_date_selection: flagField,
});

/** A widget has no date picker, which on the server opens at today. */
const TODAY: SummaryPeriod = { calendar: { period: 'day' } };

function periodOf({ period, energy_date_selection: followsPicker }: z.output<typeof schema>): SummaryPeriod {
  if (followsPicker || typeof period === 'string') return TODAY;
  const { fixed_period: fixed, ...others } = period;
  return { ...others, fixed_period: fixed && { start_time: fixed.start, end_time: fixed.end } };
}

export const statisticCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale, theme } = context;
  const summary = statisticSummary(config.entity, config.stat_type, periodOf(config));
  const [value, failure] = [home.read(summary), home.failure(summary)];
  const metadata = home.read(statisticMetadata(config.entity));
  const entity = home.state(config.entity);
  const name = statisticName(context, config.entity, config.name);
  const precision = home.display(config.entity)?.displayPrecision ?? undefined;
  if (failure) {
    const notice = { icon: 'alert-circle-outline', color: theme.error, title: name, detail: failure.message };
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
