import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { defineCard } from '../card';
import { commandButtons } from '../controls/commands';
import { timerCommands, USUAL_TIMER_COMMANDS } from '../controls/domains/helpers';
import type { Button, Stepper } from '../controls/model';
import { callOn, settingControl, type Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { adapt, type Upstream } from '../declared-options';
import { entityField, flagField, numberField, optional, rawField, textField } from '../fields';
import { controlTile } from './control-tile';
import { helperAction } from './early-action';

const timerSchema = v.object({ entity: entityField, duration: textField, show_title: flagField });

const FLIPDOWN: Upstream = {
  project: 'pmongloid/flipdown-timer-card',
  release: '0.4',
  options: {
    followed: 'entity duration show_title',
    style: 'theme styles show_header show_hour localize',
    unsupported: 'show_warning show_error',
  },
};

/** Its rotors set a duration, so here a timer starts with the config's or its own. */
export const flipdownTimerCard = adapt(
  FLIPDOWN,
  defineCard(timerSchema, ({ duration, ...config }, context) =>
    subjectCard(context, config, {}, (subject) => {
      const { entity } = subject;
      const commands = timerCommands(entity);
      if (commands.start && duration && entity.state === 'idle') commands.start.data = { duration };
      const isTimer = entity.entityId.startsWith('timer.');
      return controlTile(context, subject, {
        hidesName: !config.show_title,
        controls: [isTimer && commandButtons(subject, commands, USUAL_TIMER_COMMANDS)],
      });
    }),
  ),
);

const pickerSchema = v.object({
  entity: entityField,
  name: rawField,
  hour_step: numberField,
  minute_step: numberField,
  second_step: numberField,
  hour_mode: numberField,
  link_values: flagField,
  hide: optional(v.object({ name: flagField, seconds: flagField })),
  tap_action: rawField,
});

const PICKER: Upstream = {
  project: 'GeorgeSG/lovelace-time-picker-card',
  release: '1.4.0',
  options: {
    followed: 'entity name hour_step minute_step second_step link_values tap_action',
    choices: { hour_mode: '12 24' },
    nested: { hide: { followed: 'name seconds', style: 'icon' } },
    style: 'layout delay hold_action double_tap_action',
  },
};

const HOUR = 3600;
const DAY = 24 * HOUR;
const wrapped = (value: number, limit: number): number => ((Math.round(value) % limit) + limit) % limit;
const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

/** Steppers for the time of a date and time helper. */
export const timePickerCard = adapt(
  PICKER,
  defineCard(pickerSchema, (config, context) =>
    subjectCard(context, { ...config, name: config.name || undefined }, {}, (subject) => {
      const { locale } = context;
      const [, hour = NaN, minute = 0, second = 0] =
        /(\d\d):(\d\d):(\d\d)$/.exec(subject.entity.state)?.map(Number) ?? [];
      const time = hour * HOUR + minute * 60 + second;
      function stepper(shown: number, unit: number, step: number): Stepper {
        const carries = unit === HOUR || config.link_values;
        const moved = (by: number): number => time + unit * (carries ? by : wrapped(shown + by, 60) - shown);
        const isWorded = unit === HOUR && config.hour_mode === 12;
        return {
          text: isWorded
            ? formatDate({ ...locale, hour12: true }, time * 1000, { hour: 'numeric', timeZone: 'UTC' })
            : twoDigits(shown),
          down: timeButton(subject, 'minus', moved(-step)),
          up: timeButton(subject, 'plus', moved(step)),
        };
      }
      const steppers = Number.isNaN(time)
        ? []
        : [
            stepper(hour, HOUR, config.hour_step ?? 1),
            stepper(minute, 60, config.minute_step ?? 5),
            ...(config.hide?.seconds === false ? [stepper(second, 1, config.second_step ?? 5)] : []),
          ];
      // The hour stands left of the minute in every language, and the row will be mirrored.
      if (locale.rightToLeft) steppers.reverse();
      return controlTile(context, subject, {
        actions: { tap_action: helperAction(config.tap_action) },
        hidesName: config.hide?.name,
        controls: [steppers.length > 0 && { kind: 'steppers', steppers }],
      });
    }),
  ),
);

function timeButton(subject: Subject, icon: string, seconds: number): Button {
  const { s, entity } = subject;
  const ofDay = wrapped(seconds, DAY);
  const time = [ofDay / HOUR, (ofDay % HOUR) / 60, ofDay % 60].map(twoDigits).join(':');
  const service = entity.entityId.startsWith('time.') ? 'set_value' : 'set_datetime';
  const tap = callOn(entity, service, { time }, { state: entity.state.replace(/[\d:]{8}$/, time) });
  const spoken = formatDate(s.locale, ofDay * 1000, {
    hour: 'numeric',
    minute: '2-digit',
    second: ofDay % 60 ? '2-digit' : undefined,
    timeZone: 'UTC',
  });
  return { icon, ...settingControl(subject, undefined, spoken, tap) };
}
