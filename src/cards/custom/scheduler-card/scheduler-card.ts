import { defineCard, type CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, listField, numberField, recordField, textField } from '@/cards/core/fields';
import type { Row } from '@/cards/core/row';
import { patternTest } from '@/cards/custom/shared/pattern';
import { rowListCard } from '@/cards/custom/shared/row-list';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { toggleSwitch } from '@/cards/kit/controls/domains/toggle';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import { endFor } from '@/cards/rows/devices';
import { rowLayout } from '@/cards/rows/row-layout';
import { inDomain, statesOf } from '@/entities/inventory';
import { entityName, friendlyName } from '@/entities/name';
import { relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { domainOf, textAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

const texts = listField(v.string());
const actionsField = listField(v.object({ service: v.string() }));

const schema = v.object({
  title: textField,
  show_toggle_switches: flagField,
  customize: recordField,
  sort_by: texts,
  include: texts,
  exclude: texts,
  tags: texts,
  exclude_tags: texts,
});

type SchedulerConfig = v.InferOutput<typeof schema>;

const nextTrigger = (schedule: EntityState): number =>
  (schedule.state !== 'off' && Date.parse(textAttribute(schedule, 'next_trigger') ?? '')) || Infinity;

const UPSTREAM: Upstream = {
  project: 'nielsfaber/scheduler-card',
  release: 'c4cca54',
  options: {
    followed: 'title include exclude customize tags exclude_tags show_toggle_switches',
    choices: { sort_by: 'relative-time state title' },
    nested: {
      display_options: {
        choices: { primary_info: 'default name', secondary_info: 'relative-time' },
        style: 'icon',
      },
    },
    // These shape the editor, or the button that unfolds the schedules which the config leaves out.
    style: 'time_step default_editor show_add_button discover_existing',
    unsupported: 'show_header_toggle',
  },
};

/** What each schedule does next and when, with its switch. Schedules are edited on the server. */
export const schedulerCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) => {
    const { sort_by: order = ['relative-time', 'state'] } = config;
    const schedules = statesOf(context.home, inDomain(context.home, 'switch'))
      .filter(({ attributes }) => 'timeslots' in attributes)
      .filter((schedule) => belongs(schedule, config));
    const sorted = sortBy(schedules, [
      ({ state }) => Number(order.includes('state') && state === 'off'),
      (schedule) => (order.includes('title') ? scheduleName(context, schedule, config).toLowerCase() : ''),
      (schedule) => (order.includes('relative-time') ? nextTrigger(schedule) : 0),
    ]);
    return rowListCard(
      context,
      config.title,
      sorted.map((schedule) => scheduleRow(context, schedule, config)),
    );
  }),
);

function belongs(schedule: EntityState, { include, exclude = [], ...config }: SchedulerConfig): boolean {
  const wanted = include && [...include, ...Object.keys(config.customize ?? {})];
  const isIn = (patterns: string[], id: string): boolean =>
    patterns.some((each) => patternTest(each)?.(id) ?? [id, domainOf(id)].includes(each));
  const own = textListAttribute(schedule, 'tags');
  const tags = [...(own.length > 0 ? own : ['none']), schedule.state === 'off' ? 'disabled' : 'enabled'];
  const hasTag = (listed: string[] = []): boolean => listed.some((tag) => tags.includes(tag));
  return (
    textListAttribute(schedule, 'entities').every(
      (id) => (!wanted || isIn(wanted, id)) && !isIn(exclude, id),
    ) &&
    (!config.tags?.length || hasTag(config.tags)) &&
    !hasTag(config.exclude_tags)
  );
}

const targetsOf = ({ home }: CardContext, schedule: EntityState): EntityState[] =>
  textListAttribute(schedule, 'entities').flatMap((id) => home.state(id) ?? []);

function scheduleRow(context: CardContext, schedule: EntityState, config: SchedulerConfig): Row {
  const [target = schedule] = targetsOf(context, schedule);
  const name = scheduleName(context, schedule, config);
  const next = nextTrigger(schedule);
  const state = next < Infinity ? relativeTime(context, next) : stateText(context, schedule);
  const subject = { env: context, entity: schedule, name };
  return rowLayout(context.theme, {
    badge: (area) => stateBadge(context, target, { color: 'none' }, area),
    name,
    secondary: state,
    end: config.show_toggle_switches === false ? undefined : endFor(subject, toggleSwitch(subject)),
    control: spokenControl(context, undefined, { name, state }),
  });
}

/** A schedule that has no name of its own is called by a number, which tells nothing. */
function scheduleName(context: CardContext, schedule: EntityState, { customize }: SchedulerConfig): string {
  const { locale } = context;
  const targets = targetsOf(context, schedule);
  const own = friendlyName(schedule).replace(/^Scheduler /, '');
  if (!own.startsWith('Schedule #') || targets.length === 0) return own;
  const slot = v.parse(numberField, schedule.attributes.next_slot) ?? 0;
  const service = v.parse(actionsField, schedule.attributes.actions)?.[slot]?.service.split('.')[1] ?? '';
  const name = targets
    .map((target) => entityName(context, target, v.parse(recordField, customize?.[target.entityId])?.name))
    .join(', ');
  if (!service) return name;
  if (service === 'turn_on') return locale.t('action.turnOn', { name });
  return service === 'turn_off'
    ? locale.t('action.turnOff', { name })
    : `${name}: ${service.replace(/_/g, ' ')}`;
}
