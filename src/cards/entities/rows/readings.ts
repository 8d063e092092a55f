import { attributeText } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import { parseTime, timeText } from '@/entities/time-text';
import type { Subject } from '../../controls/subject';
import { listedState } from '../../parts/entity-list';
import { weatherIcon } from '../../weather/icons';
import { isNightNow, readOutlook, temperaturesOf } from '../../weather/outlook';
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
  const time = /\d[T ]\d/.test(entity.state) ? parseTime(entity.state) : undefined;
  const hasZone = entity.state.includes('T');
  const value =
    time !== undefined && hasZone
      ? timeText(s, time, { type: 'datetime', style: 'short' })
      : stateText(s, entity);
  return { end: textEnd(s.theme, value) };
};

/** "Cooling (Cool) 21 °C" over "Currently: 22 °C". */
function regulatorRow(
  subject: Subject,
  action: string,
  target: string | undefined,
  currents: string[],
): ReturnType<ContentOf> {
  const { s, entity } = subject;
  const state = stateText(s, entity);
  if (hasNoValue(entity.state)) return { end: textEnd(s.theme, state) };
  const doing = entity.state === 'off' ? undefined : attributeOf(subject, action);
  const mode = doing ? s.locale.t('list.row.doing', { doing, state }) : state;
  const value = currents.flatMap((attribute) => attributeOf(subject, attribute) ?? []).join(' / ');
  const detail = value && s.locale.t('list.row.currently', { value });
  return { end: textEnd(s.theme, [mode, target].filter(Boolean).join(' '), detail) };
}

export const climateRow: ContentOf = (subject) => {
  const range = ['target_temp_low', 'target_temp_high'].flatMap((end) => attributeOf(subject, end) ?? []);
  const target = range.join('–') || (attributeOf(subject, 'temperature') ?? attributeOf(subject, 'humidity'));
  return regulatorRow(subject, 'hvac_action', target, ['current_temperature', 'current_humidity']);
};

export const humidifierRow: ContentOf = (subject) =>
  regulatorRow(subject, 'action', attributeOf(subject, 'humidity'), ['current_humidity']);

/** Today's high and low stand under the temperature, or the condition while there is no forecast. */
export const weatherRow: ContentOf = (subject, config, context) => {
  const { s, entity } = subject;
  const temperature = hasNoValue(entity.state) ? undefined : attributeOf(subject, 'temperature');
  const today = readOutlook(context, entity, ['daily'])?.slots[0];
  const extremes = temperaturesOf(today ? [today] : []).map((value) =>
    attributeText(s, entity, 'temperature', value),
  );
  const condition = stateText(s, entity);
  const isDrawn = temperature !== undefined && !config.icon;
  return {
    badge: isDrawn ? (area) => [weatherIcon(area, entity.state, isNightNow(context), s.theme)] : undefined,
    end: textEnd(s.theme, temperature ?? condition, temperature && (extremes.join(' / ') || condition)),
  };
};
