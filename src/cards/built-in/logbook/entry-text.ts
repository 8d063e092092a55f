import { attributeText } from '@/entities/attribute-text';
import { isTimestampDomain } from '@/entities/domains';
import type { Environment } from '@/entities/environment';
import { stateText } from '@/entities/state-text';
import { parseTime } from '@/entities/time-text';
import { capitalised } from '@/entities/words';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { LogbookEntry } from '@/snapshot/resources/logbook';

/** The server words these in English alone, and with the ids of entities. */
const RUN = /^(automation triggered( by .*)?|script started)$/;

/** What happened to the entity. */
export function entryText(env: Environment, entry: LogbookEntry, entity: EntityState | undefined): string {
  const { state, message, attributes, when } = entry;
  const domain = domainOf(entry.entity_id ?? '');
  const triggered = env.locale.t('list.logbook.triggered');
  if (state == null && RUN.test(`${domain} ${message}`)) return triggered;
  if (!entity || state == null) return capitalised(message ?? state ?? '');

  const time = isTimestampDomain(domain) && domain !== 'datetime' ? parseTime(state) : undefined;
  // A button that comes back from being unavailable reports its last press again.
  const isEarlierPress = domain.endsWith('button') && Math.abs((time ?? 0) - when * 1000) >= 1000;
  if (time === undefined || isEarlierPress) return stateText(env, entity, state);
  const eventType = attributes?.event_type;
  return eventType ? attributeText(env, entity, 'event_type', eventType) : triggered;
}
