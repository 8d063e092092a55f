import { readEntity } from '@/entities/read';
import { isEntityId } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { alarmPanelCard } from '../alarm-panel/alarm-panel';
import { membersOf } from '../auto-entities/rules';
import type { CardKind } from '../card';
import { clockCard } from '../clock/clock';
import { wrapped } from '../conditional/conditional';
import { holdsScript } from '../decluttering/scripted';
import { entityField, isRecord, numberField, recordField, textField, timeZoneField } from '../fields';
import { headingCard } from '../heading/heading';
import { historyGraphCard } from '../history-graph/history-graph';
import { logbookCard } from '../logbook/logbook';
import { missingEntityCard } from '../parts/notice';
import { renderedValue } from '../parts/template';
import { placeholderCard } from '../placeholder/placeholder';

// Each of these shows what a built-in card shows, and needs only its options renamed.

export const digitalClockCard: CardKind = (config, context) => {
  const timeZone = v.parse(timeZoneField, config.timeZone) ?? context.locale.timeZone;
  const title = formatDate(context.locale, context.now, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });
  return clockCard({ title, time_zone: timeZone }, context);
};

export const simpleClockCard: CardKind = ({ use_military }, context) =>
  clockCard({ clock_size: 'medium', time_format: use_military === false ? '12' : '24' }, context);

export const textDividerCard: CardKind = ({ text }, context) =>
  headingCard({ heading: renderedValue(context, text), heading_style: 'subtitle' }, context);

/** The options of logbook-card that leave entries out or call states by other names. */
const CHANGES_ENTRIES = ['hidden_state', 'hiddenState', 'state_map', 'minimal_duration'];

export const entityLogbookCard: CardKind = (config, context) => {
  if (CHANGES_ENTRIES.some((key) => [config[key]].flat().some(Boolean)))
    return placeholderCard(config, context);
  const hours =
    v.parse(numberField, config.hours_to_show) ?? 24 * (v.parse(numberField, config.history) ?? 5);
  return logbookCard({ title: config.title, entities: [config.entity], hours_to_show: hours }, context);
};

const PLAIN_TRACE = new Set(['entity', 'name', 'line', 'fill', 'fillcolor', 'showlegend', 'show_value']);
/** These move the period, or bring options from a script. */
const CHANGES_PLOT = ['time_offset', 'offset', 'visible_range', 'preset'];
/** A template's trace for which the card gave no entity. It plots nothing. */
const UNFILLED = /^\[\[\w+\]\]$/;
const HOURS: Record<string, number> = { m: 1 / 60, '': 1, h: 1, d: 24, w: 168 };

/** plotly-graph, where it only plots histories. Its filters and functions are JavaScript. */
export const plotlyCard: CardKind = (config, context) => {
  const traces = [config.entities]
    .flat()
    .filter((trace) => !(isRecord(trace) && UNFILLED.test(v.parse(textField, trace.entity) ?? '')));
  const [, amount, unit = ''] =
    /^([\d.]+)([mhdw]?)$/.exec(v.parse(textField, config.hours_to_show) ?? '1') ?? [];
  const isPlain =
    traces.every((trace) => isEntityId(isRecord(trace) ? trace.entity : trace)) &&
    [...traces, v.parse(recordField, config.defaults)?.entity]
      .filter(isRecord)
      .every((trace) => Object.keys(trace).every((key) => PLAIN_TRACE.has(key))) &&
    !CHANGES_PLOT.some((key) => config[key]);
  if (
    !amount ||
    !isPlain ||
    holdsScript(config, (value) => /^\$(fn|ex)/.test(v.parse(textField, value) ?? ''))
  )
    return placeholderCard(config, context);
  return historyGraphCard(
    { title: config.title, entities: traces, hours_to_show: Number(amount) * (HOURS[unit] ?? 1) },
    context,
  );
};

const ALARM_MODES = ['armed_away', 'armed_home', 'armed_night', 'armed_vacation', 'armed_custom_bypass'];

/** It offers every mode that the alarm has, but for those that `states` hides. */
export const alarmoCard: CardKind = ({ entity, name, states }, context) => {
  const isHidden = (mode: string): boolean => {
    const { hide = false } = v.parse(recordField, v.parse(recordField, states)?.[mode]) ?? {};
    return hide !== false && hide !== 'never';
  };
  const offered = ALARM_MODES.filter((mode) => !isHidden(mode));
  return alarmPanelCard({ entity, name: name || undefined, states: offered }, context);
};

export const groupCard: CardKind = ({ card, group, row }, context) => {
  const groupId = v.parse(entityField, group);
  if (!readEntity(context, groupId)) return missingEntityCard(context, groupId);
  const entities = membersOf(groupId, context).map((entity) => ({ ...v.parse(recordField, row), entity }));
  return wrapped(context.card({ type: 'entities', ...v.parse(recordField, card), entities }));
};
