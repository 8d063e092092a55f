import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { commandButtons } from '../controls/commands';
import { timerCommands, USUAL_TIMER_COMMANDS } from '../controls/domains/helpers';
import type { Button, Stepper } from '../controls/model';
import { callOn, settingControl, type Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { entityField, flagField, numberField, rawField, textField } from '../fields';
import { controlTile } from './control-tile';

const timerSchema = v.object({ entity: entityField, name: rawField, duration: textField });

/** flipdown-timer-card. Its rotors set a duration, so here a timer starts with the config's or its own. */
export const flipdownTimerCard: CardKind = defineCard(timerSchema, ({ duration, ...config }, context) =>
  subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const commands = timerCommands(entity);
    if (commands.start && duration && entity.state === 'idle') commands.start.data = { duration };
    const isTimer = entity.entityId.startsWith('timer.');
    return controlTile(context, subject, {
      controls: [isTimer && commandButtons(subject, commands, USUAL_TIMER_COMMANDS)],
    });
  }),
);

const pickerSchema = v.object({
  entity: entityField,
  name: rawField,
  hour_step: numberField,
  minute_step: numberField,
  link_values: flagField,
  tap_action: rawField,
});

const MINUTES_IN_DAY = 24 * 60;
const wrapped = (value: number, limit: number): number => ((Math.round(value) % limit) + limit) % limit;
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** time-picker-card: steppers for the hour and the minute of a date and time helper. */
export const timePickerCard: CardKind = defineCard(pickerSchema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const [, hours, minutes] = /(\d\d):(\d\d):\d\d$/.exec(subject.entity.state) ?? [];
    const [hour, minute] = [Number(hours), Number(minutes)];
    const stepper = (shown: number, step: number, moved: (by: number) => number): Stepper => ({
      text: twoDigits(shown),
      down: timeButton(subject, 'minus', moved(-step)),
      up: timeButton(subject, 'plus', moved(step)),
    });
    const steppers = (): Stepper[] => [
      stepper(hour, config.hour_step ?? 1, (by) => (hour + by) * 60 + minute),
      stepper(
        minute,
        config.minute_step ?? 5,
        (by) => hour * 60 + (config.link_values ? minute + by : wrapped(minute + by, 60)),
      ),
    ];
    // The hour stands left of the minute in every language, and the row will be mirrored.
    const ordered = (): Stepper[] => (context.locale.rightToLeft ? steppers().reverse() : steppers());
    return controlTile(context, subject, {
      actions: config,
      controls: [hours !== undefined && { kind: 'steppers', steppers: ordered() }],
    });
  }),
);

function timeButton(subject: Subject, icon: string, minutes: number): Button {
  const { s, entity } = subject;
  const ofDay = wrapped(minutes, MINUTES_IN_DAY);
  const time = `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}:${entity.state.slice(-2)}`;
  const service = entity.entityId.startsWith('time.') ? 'set_value' : 'set_datetime';
  const tap = callOn(entity, service, { time }, { state: entity.state.replace(/[\d:]{8}$/, time) });
  const spoken = formatDate(s.locale, ofDay * 60_000, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return { icon, ...settingControl(subject, undefined, spoken, tap) };
}
