import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, numberField, optional, rawField } from '@/cards/core/fields';
import { controlTile } from '@/cards/custom/shared/control-tile';
import { helperAction } from '@/cards/custom/shared/early-action';
import type { Button, Stepper } from '@/cards/kit/controls/model';
import { callOn, settingControl, type Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';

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

const SECONDS_IN_HOUR = 3600;
const SECONDS_IN_DAY = 24 * SECONDS_IN_HOUR;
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
      const time = hour * SECONDS_IN_HOUR + minute * 60 + second;
      function stepper(shown: number, unit: number, step: number): Stepper {
        const carries = unit === SECONDS_IN_HOUR || config.link_values;
        const moved = (by: number): number => time + unit * (carries ? by : wrapped(shown + by, 60) - shown);
        const isWorded = unit === SECONDS_IN_HOUR && config.hour_mode === 12;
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
            stepper(hour, SECONDS_IN_HOUR, config.hour_step ?? 1),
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
  const { env, entity } = subject;
  const ofDay = wrapped(seconds, SECONDS_IN_DAY);
  const time = [ofDay / SECONDS_IN_HOUR, (ofDay % SECONDS_IN_HOUR) / 60, ofDay % 60].map(twoDigits).join(':');
  const service = entity.entityId.startsWith('time.') ? 'set_value' : 'set_datetime';
  const tap = callOn(entity, service, { time }, { state: entity.state.replace(/[\d:]{8}$/, time) });
  const spoken = formatDate(env.locale, ofDay * 1000, {
    hour: 'numeric',
    minute: '2-digit',
    second: ofDay % 60 ? '2-digit' : undefined,
    timeZone: 'UTC',
  });
  return { icon, ...settingControl(subject, undefined, spoken, tap) };
}
