import { adapt } from '@/cards/core/declared-options';
import { flagField, recordField, textField } from '@/cards/core/fields';
import type { RowKind } from '@/cards/core/row';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import { textEnd } from '@/cards/rows/ends';
import { entityRow, entityRowSchema } from '@/cards/rows/entity-row';
import { defineRow } from '@/cards/rows/row';
import type { RowEnd } from '@/cards/rows/row-layout';
import { stateText } from '@/entities/state-text';
import { capitalised } from '@/entities/words';
import { formatTime } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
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
  { env, entity }: Subject,
  config: Config,
  { mode, remaining, duration, start }: Countdown,
): RowEnd {
  const time = remaining === undefined ? undefined : remainingText(env.locale, remaining, config);
  if (mode === 'active' && time) {
    const gone = duration && remaining !== undefined ? 1 - remaining / duration : undefined;
    return countdownEnd(env.theme, time, gone !== undefined && config.invert ? 1 - gone : gone);
  }
  const state = config.state?.fixed?.replace(/^pause$/, 'paused') ?? entity.state;
  const words =
    v.parse(textField, lookUp(config.translations, state)) || capitalised(stateText(env, entity, state));
  const when =
    mode === 'pause' ? time : mode === 'waiting' && start !== undefined && formatTime(env.locale, start);
  return textEnd(env.theme, [words, when].filter(Boolean).join(' · '));
}
