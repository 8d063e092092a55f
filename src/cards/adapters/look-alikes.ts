import { isEntityId } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import { clamp } from '@/libraries/es-toolkit';
import { agendaCard, calendarCard } from '../calendar/calendar';
import type { CardKind } from '../card';
import { clockCard } from '../clock/clock';
import { holdsScript } from '../decluttering/scripted';
import { entityCard } from '../entity/entity';
import { isRecord, numberField, recordField, textField } from '../fields';
import { gaugeCard } from '../gauge/gauge';
import { headingCard } from '../heading/heading';
import { historyGraphCard } from '../history-graph/history-graph';
import { logbookCard } from '../logbook/logbook';
import { isPlainText } from '../parts/plain-text';
import { renderedValue } from '../parts/template';
import { placeholderCard } from '../placeholder/placeholder';

// Each of these shows what a built-in card shows, and needs only its options renamed.

export const digitalClockCard: CardKind = (config, context) => {
  const title = formatDate(context.locale, context.now, { weekday: 'short', day: 'numeric', month: 'short' });
  return clockCard({ title, time_zone: config.timeZone }, context);
};

export const textDividerCard: CardKind = ({ text }, context) =>
  headingCard({ heading: renderedValue(context, text), heading_style: 'subtitle' }, context);

export const bigNumberCard: CardKind = (config, context) =>
  entityCard({ ...config, name: config.title }, context);

export const entityLogbookCard: CardKind = ({ entity, title, history, hours_to_show }, context) => {
  const hours = numberField.parse(hours_to_show) ?? 24 * (numberField.parse(history) ?? 5);
  return logbookCard({ title, entities: [entity], hours_to_show: hours }, context);
};

/** The cards that list events. Their filters could hide private events, so those stay there. */
export const eventListCard: CardKind = (config, context) => {
  if (
    holdsScript(config, (value, key) => !!value && /(block|allow|black|white)list|^ignoreEvents/i.test(key))
  )
    return placeholderCard(config, context);
  const shared = { entities: config.entities, title: [config.title, config.name].find(isPlainText) };
  if (config.defaultMode === 'Calendar') return calendarCard(shared, context);
  const days =
    numberField.parse(config.days_to_show ?? config.maxDaysToShow ?? config.numberOfDays ?? config.days) ?? 7;
  return agendaCard(clamp(Math.round(days), 1, 62))(shared, context);
};

/** modern-circular-gauge and gauge-card-pro, most of whose options may be Jinja. */
export const templatedGaugeCard: CardKind = (config, context) => {
  const showsOther =
    config.value !== undefined || config.state_text || config.inverted_mode || config.combine_gauges;
  if (!isPlainText(config.entity) || showsOther) return placeholderCard(config, context);
  const options = Object.fromEntries(
    ['min', 'max', 'name', 'segments'].map((key) => [key, renderedValue(context, config[key])]),
  );
  // The usual scale in place of one that is not known would put the needle anywhere.
  const lacksScale = ['min', 'max'].some(
    (key) => config[key] != null && numberField.parse(options[key]) === undefined,
  );
  return lacksScale ? placeholderCard(config, context) : gaugeCard({ ...config, ...options }, context);
};

export const canvasGaugeCard: CardKind = ({ entity, name, gauge }, context) => {
  const { minValue: min, maxValue: max, units: unit, title, highlights } = recordField.parse(gauge) ?? {};
  return gaugeCard(
    { entity, name: name ?? title, min, max, unit, needle: true, segments: highlights },
    context,
  );
};

/** The World Health Organization's bands of exposure. */
const UV_BANDS = Object.entries({ green: 0, yellow: 3, orange: 6, red: 8, purple: 11 });

export const uvIndexCard: CardKind = (config, context) => {
  const segments = UV_BANDS.map(([color, from]) => ({ color, from }));
  return gaugeCard({ ...config, max: 12, needle: true, segments }, context);
};

export const rainGaugeCard: CardKind = (config, context) =>
  gaugeCard({ ...config, max: config.max_level ?? (config.is_imperial ? 1.6 : 40) }, context);

const PLAIN_TRACE = new Set(['entity', 'name', 'line', 'fill', 'fillcolor', 'showlegend', 'show_value']);
const HOURS: Record<string, number> = { m: 1 / 60, '': 1, h: 1, d: 24, w: 168 };

/** plotly-graph, where it only plots histories. Its filters and functions are JavaScript. */
export const plotlyCard: CardKind = (config, context) => {
  const traces = [config.entities].flat();
  const [, amount, unit = ''] =
    /^([\d.]+)([mhdw]?)$/.exec(textField.parse(config.hours_to_show) ?? '1') ?? [];
  const isPlain = [...traces, recordField.parse(config.defaults)?.entity ?? {}].every((trace) =>
    isRecord(trace) ? Object.keys(trace).every((key) => PLAIN_TRACE.has(key)) : isEntityId(trace),
  );
  if (!amount || !isPlain || holdsScript(config, (value) => /^\$(fn|ex)/.test(textField.parse(value) ?? '')))
    return placeholderCard(config, context);
  return historyGraphCard(
    { title: config.title, entities: traces, hours_to_show: Number(amount) * (HOURS[unit] ?? 1) },
    context,
  );
};

/** `custom:hui-markdown-card` is the built-in card under the name of its element. */
export const builtInByElement: CardKind = (config, context) =>
  context.card({ ...config, type: String(config.type).replace(/^custom:hui-|-card$/g, '') });
