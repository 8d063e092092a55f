import type { Subject } from '@/cards/kit/controls/subject';
import { listedState } from '@/cards/kit/entities/entity-list';
import { summaryFact } from '@/cards/kit/weather/facts';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { BY_DAY, isNightNow, readOutlook } from '@/cards/kit/weather/outlook';
import { attributeText } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import { parseTime, timeText, wallClockText } from '@/entities/time-text';
import { textEnd } from './ends';
import type { ContentOf } from './entity-row';

/** Undefined where the entity lacks the attribute. */
function attributeOf({ env, entity }: Subject, attribute: string): string | undefined {
  return entity.attributes[attribute] == null ? undefined : attributeText(env, entity, attribute);
}

export const stateRow: ContentOf = ({ env, entity }, config) => ({
  end: textEnd(env.theme, listedState(env, entity, config)),
});

/** For timers and updates, whose rows say what their tiles do. */
export const progressRow: ContentOf = ({ env, entity }) => ({
  end: textEnd(env.theme, stateContent(env, entity)),
});

export const eventRow: ContentOf = (subject, config) => {
  const { env, entity } = subject;
  const what = hasNoValue(entity.state) ? undefined : attributeOf(subject, 'event_type');
  return { end: textEnd(env.theme, listedState(env, entity, config), what) };
};

/** Typing is left to the server's dialog, which a tap on the row opens. */
export const textValueRow: ContentOf = ({ env, entity }) => {
  const isSecret = entity.attributes.mode === 'password' && !hasNoValue(entity.state);
  const value = isSecret && entity.state ? '••••••••' : stateText(env, entity);
  return { end: textEnd(env.theme, value || env.locale.t('list.row.emptyValue')) };
};

export const dateTimeRow: ContentOf = ({ env, entity }) => {
  const time = entity.state.includes('T') ? parseTime(entity.state) : undefined;
  const value =
    time === undefined
      ? (wallClockText(env.locale, entity.state, 'short') ?? stateText(env, entity))
      : timeText(env, time, { type: 'datetime', style: 'short' });
  return { end: textEnd(env.theme, value) };
};

/** "Cooling (Cool) 21 °C" over "Eco · Currently: 22 °C". */
function regulatorRow(
  subject: Subject,
  action: string,
  preset: string | undefined,
  target: string | undefined,
  currents: string[],
): ReturnType<ContentOf> {
  const { env, entity } = subject;
  const state = stateText(env, entity);
  if (hasNoValue(entity.state)) return { end: textEnd(env.theme, state) };
  const doing = entity.state === 'off' ? undefined : attributeOf(subject, action);
  const mode = doing ? env.locale.t('list.row.doing', { doing, state }) : state;
  const value = currents.flatMap((attribute) => attributeOf(subject, attribute) ?? []).join(' / ');
  // On the first line a preset would push the target out of a narrow row.
  const detail = [preset, value && env.locale.t('list.row.currently', { value })].filter(Boolean).join(' · ');
  return { end: textEnd(env.theme, [mode, target].filter(Boolean).join(' '), detail) };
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
  const { env, entity } = subject;
  const temperature = hasNoValue(entity.state) ? undefined : attributeOf(subject, 'temperature');
  const [summary] = summaryFact(context, entity, readOutlook(context, entity, BY_DAY)?.slots ?? []);
  const detail = [summary?.name, summary?.text].filter(Boolean).join(' ');
  const condition = stateText(env, entity);
  const isDrawn = temperature !== undefined && !config.icon;
  return {
    badge: isDrawn ? (area) => [weatherIcon(area, entity.state, isNightNow(context), env.theme)] : undefined,
    end: textEnd(env.theme, temperature ?? condition, hasNoValue(entity.state) ? undefined : detail),
  };
};
