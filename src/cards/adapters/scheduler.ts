import { friendlyName } from '@/entities/name';
import { relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { domainOf, textAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { defineCard, type CardContext, type CardKind } from '../card';
import { toggleSwitch } from '../controls/domains/toggle';
import type { Row } from '../entities/row';
import { rowLayout } from '../entities/row-layout';
import { endFor } from '../entities/rows/devices';
import { flagField, listField, numberField, textField } from '../fields';
import { patternTest } from '../parts/pattern';
import { stateBadge } from '../parts/state-badge';
import { spokenControl } from '../picture/spoken-control';
import { rowListCard } from './row-list';

const texts = listField(v.string());
const actionsField = listField(v.object({ service: v.string() }));

const schema = v.object({
  title: textField,
  discover_existing: flagField,
  include: texts,
  exclude: texts,
  tags: texts,
  exclude_tags: texts,
});

type SchedulerConfig = v.InferOutput<typeof schema>;

const nextTrigger = (schedule: EntityState): number =>
  (schedule.state !== 'off' && Date.parse(textAttribute(schedule, 'next_trigger') ?? '')) || Infinity;

/** scheduler-card: what each schedule does next and when, with its switch. They are edited on the server. */
export const schedulerCard: CardKind = defineCard(schema, (config, context) => {
  const schedules = context.home
    .allStates()
    .filter(({ entityId, attributes }) => entityId.startsWith('switch.') && 'timeslots' in attributes)
    .filter((schedule) => config.discover_existing !== false || belongs(schedule, config));
  const rows = sortBy(schedules, [nextTrigger]).map((schedule) => scheduleRow(context, schedule));
  return rowListCard(context, config.title, rows);
});

function belongs(schedule: EntityState, { include, exclude = [], ...config }: SchedulerConfig): boolean {
  const isIn = (patterns: string[], id: string): boolean =>
    patterns.some((each) => patternTest(each)?.(id) ?? [id, domainOf(id)].includes(each));
  const own = textListAttribute(schedule, 'tags');
  const tags = [...(own.length > 0 ? own : ['none']), schedule.state === 'off' ? 'disabled' : 'enabled'];
  const hasTag = (wanted: string[] = []): boolean => wanted.some((tag) => tags.includes(tag));
  return (
    textListAttribute(schedule, 'entities').every(
      (id) => (!include || isIn(include, id)) && !isIn(exclude, id),
    ) &&
    (!config.tags?.length || hasTag(config.tags)) &&
    !hasTag(config.exclude_tags)
  );
}

function scheduleRow(context: CardContext, schedule: EntityState): Row {
  const targets = textListAttribute(schedule, 'entities').flatMap((id) => context.home.state(id) ?? []);
  const name = scheduleName(context, schedule, targets);
  const next = nextTrigger(schedule);
  const state = next < Infinity ? relativeTime(context, next) : stateText(context, schedule);
  const subject = { s: context, entity: schedule, name };
  return rowLayout(context.theme, {
    badge: (area) => stateBadge(context, targets[0] ?? schedule, { color: 'none' }, area),
    name,
    secondary: state,
    end: endFor(subject, toggleSwitch(subject)),
    control: spokenControl(context, undefined, { name, state }),
  });
}

/** A schedule that has no name of its own is called by a number, which tells nothing. */
function scheduleName({ locale }: CardContext, schedule: EntityState, targets: EntityState[]): string {
  const own = friendlyName(schedule).replace(/^Scheduler /, '');
  if (!own.startsWith('Schedule #') || targets.length === 0) return own;
  const slot = v.parse(numberField, schedule.attributes.next_slot) ?? 0;
  const service = v.parse(actionsField, schedule.attributes.actions)?.[slot]?.service.split('.')[1] ?? '';
  const name = targets.map((target) => friendlyName(target)).join(', ');
  if (service === 'turn_on') return locale.t('action.turnOn', { name });
  return service === 'turn_off'
    ? locale.t('action.turnOff', { name })
    : `${name}: ${service.replace(/_/g, ' ')}`;
}
