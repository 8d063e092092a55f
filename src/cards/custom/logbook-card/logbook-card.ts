import { logbookCard } from '@/cards/built-in/logbook/logbook';
import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, listField, numberField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { patternTest } from '@/cards/custom/shared/pattern';
import { readEntity } from '@/entities/read';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Resource } from '@/snapshot/resource';
import { logbookEntries, type LogbookEntry } from '@/snapshot/resources/logbook';

const UPSTREAM: Upstream = {
  project: 'royto/logbook-card',
  release: '2.5.6',
  options: {
    followed: 'entity title history hours_to_show max_items collapse custom_logs',
    choices: { desc: 'true', show_history: 'true', minimal_duration: '0' },
    nested: {
      hidden_state: { followed: 'state', unsupported: 'attribute' },
      show: {
        choices: { state: 'true', start_date: 'true' },
        style: 'duration end_date icon separator entity_name',
      },
      tap_action: { choices: { action: 'more-info none' } },
    },
    style: `date_format duration duration_labels no_event group_by_day scroll separator_style allow_copy
      hold_action double_tap_action`,
    unsupported: 'state_map attributes custom_log_map',
  },
};

const schema = v.object({
  entity: entityField,
  title: textField,
  history: numberField,
  hours_to_show: numberField,
  max_items: numberField,
  collapse: numberField,
  custom_logs: v.optional(v.unknown()),
  hidden_state: listField(
    v.union([v.string(), v.mapped(v.object({ state: v.string() }), ({ state }) => state)]),
  ),
});

const MOST_HOURS = 24 * 365;

/** The built-in logbook, which tells when each state began and not how long it lasted. */
export const entityLogbookCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) => {
    const { home } = context;
    const { unit_of_measurement: unit, state_class } = readEntity(context, config.entity)?.attributes ?? {};
    const domain = domainOf(config.entity);
    // The card reads the history. The server's logbook leaves out what is measured, so it would seem empty.
    if (['counter', 'image', 'proximity'].includes(domain) || (domain === 'sensor' && (unit || state_class)))
      throw new LeftToServer();
    const hours = Math.min(MOST_HOURS, Math.abs(config.hours_to_show || 24 * (config.history || 5)));
    const { key } = logbookEntries({ entityIds: [config.entity], hours, states: [] });
    const isListed = ({ state }: LogbookEntry): boolean =>
      state == null
        ? Boolean(config.custom_logs)
        : !config.hidden_state?.some((hidden) => patternTest(hidden)?.(state) ?? hidden === state);
    const most = Math.min(
      ...[config.max_items, config.collapse].map((limit = 0) => (limit > 0 ? limit : Infinity)),
    );
    function read<T>(resource: Resource<T>): T | undefined {
      const value = home.read(resource);
      return value && resource.key === key
        ? ((value as unknown as LogbookEntry[]).filter(isListed).slice(0, most) as T)
        : value;
    }
    return logbookCard(
      { title: config.title, entities: [config.entity], hours_to_show: hours },
      { ...context, home: { ...home, read } },
    );
  }),
);
