import { attributeText } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import { parseTime, timeText, wallClockText } from '@/entities/time-text';
import type { Subject } from '../../controls/subject';
import { listedState } from '../../parts/entity-list';
import { summaryFact } from '../../weather/facts';
import { weatherIcon } from '../../weather/icons';
import { BY_DAY, isNightNow, readOutlook } from '../../weather/outlook';
import { textEnd } from '../ends';
import type { ContentOf } from '../entity-row';

/** Undefined where the entity lacks the attribute. */
function attributeOf({ s, entity }: Subject, attribute: string): string | undefined {
  return entity.attributes[attribute] == null ? undefined : attributeText(s, entity, attribute);
}

export const stateRow: ContentOf = ({ s, entity }, config) => ({
  end: textEnd(s.theme, listedState(s, entity, config)),
});

/** For timers and updates, whose rows say what their tiles do. */
export const progressRow: ContentOf = ({ s, entity }) => ({ end: textEnd(s.theme, stateContent(s, entity)) });

export const eventRow: ContentOf = (subject, config) => {
  const { s, entity } = subject;
  const what = hasNoValue(entity.state) ? undefined : attributeOf(subject, 'event_type');
  return { end: textEnd(s.theme, listedState(s, entity, config), what) };
};

/** Typing is left to the server's dialog, which a tap on the row opens. */
export const textValueRow: ContentOf = ({ s, entity }) => {
  const isSecret = entity.attributes.mode === 'password' && !hasNoValue(entity.state);
  const value = isSecret && entity.state ? '••••••••' : stateText(s, entity);
  return { end: textEnd(s.theme, value || s.locale.t('list.row.emptyValue')) };
};

export const dateTimeRow: ContentOf = ({ s, entity }) => {
  const time = entity.state.includes('T') ? parseTime(entity.state) : undefined;
  const value =
    time === undefined
      ? (wallClockText(s.locale, entity.state, 'short') ?? stateText(s, entity))
      : timeText(s, time, { type: 'datetime', style: 'short' });
  return { end: textEnd(s.theme, value) };
};

/** "Cooling (Cool) 21 °C" over "Eco · Currently: 22 °C". */
function regulatorRow(
  subject: Subject,
  action: string,
  preset: string | undefined,
  target: string | undefined,
  currents: string[],
): ReturnType<ContentOf> {
  const { s, entity } = subject;
  const state = stateText(s, entity);
  if (hasNoValue(entity.state)) return { end: textEnd(s.theme, state) };
  const doing = entity.state === 'off' ? undefined : attributeOf(subject, action);
  const mode = doing ? s.locale.t('list.row.doing', { doing, state }) : state;
  const value = currents.flatMap((attribute) => attributeOf(subject, attribute) ?? []).join(' / ');
  // On the first line a preset would push the target out of a narrow row.
  const detail = [preset, value && s.locale.t('list.row.currently', { value })].filter(Boolean).join(' · ');
  return { end: textEnd(s.theme, [mode, target].filter(Boolean).join(' '), detail) };
}

/** Undefined unless both ends are known. */
function rangeOf(subject: Subject, prefix: string): string | undefined {
  const [low, high] = ['low', 'high'].map((end) => attributeOf(subject, `${prefix}_${end}`));
  return low && high && `${low}–${high}`;
}

export const climateRow: ContentOf = (subject) => {
  const target =
    rangeOf(subject, 'target_temp') ??
    attributeOf(subject, 'temperature') ??
    rangeOf(subject, 'target_humidity') ??
    attributeOf(subject, 'humidity');
  const preset =
    subject.entity.attributes.preset_mode === 'none' ? undefined : attributeOf(subject, 'preset_mode');
  return regulatorRow(subject, 'hvac_action', preset, target, ['current_temperature', 'current_humidity']);
};

export const humidifierRow: ContentOf = (subject) =>
  regulatorRow(subject, 'action', attributeOf(subject, 'mode'), attributeOf(subject, 'humidity'), [
    'current_humidity',
  ]);

export const weatherRow: ContentOf = (subject, config, context) => {
  const { s, entity } = subject;
  const temperature = hasNoValue(entity.state) ? undefined : attributeOf(subject, 'temperature');
  const [summary] = summaryFact(context, entity, readOutlook(context, entity, BY_DAY)?.slots ?? []);
  const detail = [summary?.name, summary?.text].filter(Boolean).join(' ');
  const condition = stateText(s, entity);
  const isDrawn = temperature !== undefined && !config.icon;
  return {
    badge: isDrawn ? (area) => [weatherIcon(area, entity.state, isNightNow(context), s.theme)] : undefined,
    end: textEnd(s.theme, temperature ?? condition, hasNoValue(entity.state) ? undefined : detail),
  };
};
