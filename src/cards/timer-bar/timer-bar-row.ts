import { lookUp } from '@/entities/lookup';
import { stateText } from '@/entities/state-text';
import { capitalised } from '@/entities/words';
import { formatTime } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { subjectOf, type Subject } from '../controls/subject';
import { adapt } from '../declared-options';
import { textEnd } from '../entities/ends';
import { entityRow, entityRowSchema } from '../entities/entity-row';
import { defineRow, type RowKind } from '../entities/row';
import type { RowEnd } from '../entities/row-layout';
import { flagField, recordField, textField } from '../fields';
import { countdownOf, countdownSchema, type Countdown } from './countdown';
import { countdownEnd, remainingText } from './countdown-end';
import { rowUpstream } from './upstream';

const schema = v.object({
  ...entityRowSchema.entries,
  ...countdownSchema.entries,
  active_icon: textField,
  pause_icon: textField,
  waiting_icon: textField,
  idle_icon: textField,
  format: textField,
  resolution: textField,
  translations: recordField,
  invert: flagField,
  layout: textField,
  full_row: flagField,
});

type Config = v.InferOutput<typeof schema>;

export const timerBarRow: RowKind = adapt(
  rowUpstream,
  defineRow(schema, (config, context) => {
    const entity = context.home.state(config.entity);
    const countdown: Countdown = entity ? countdownOf(subjectOf(context, entity), config) : { mode: 'idle' };
    const icons = { ...config, pause_icon: config.pause_icon ?? config.active_icon };
    const hidesName = config.full_row || ['hide_name', 'full_row'].includes(config.layout ?? '');
    const face = { icon: icons[`${countdown.mode}_icon`] ?? config.icon, name: hidesName ? '' : config.name };
    return entityRow(context, { ...config, ...face }, (subject) => ({
      end: endOf(subject, config, countdown),
    }));
  }),
);

function endOf(
  { s, entity }: Subject,
  config: Config,
  { mode, remaining, duration, start }: Countdown,
): RowEnd {
  const time = remaining === undefined ? undefined : remainingText(s.locale, remaining, config);
  if (mode === 'active' && time) {
    const gone = duration && remaining !== undefined ? 1 - remaining / duration : undefined;
    return countdownEnd(s.theme, time, gone !== undefined && config.invert ? 1 - gone : gone);
  }
  const state = config.state?.fixed?.replace(/^pause$/, 'paused') ?? entity.state;
  const words =
    v.parse(textField, lookUp(config.translations, state)) || capitalised(stateText(s, entity, state));
  const when =
    mode === 'pause' ? time : mode === 'waiting' && start !== undefined && formatTime(s.locale, start);
  return textEnd(s.theme, [words, when].filter(Boolean).join(' · '));
}
