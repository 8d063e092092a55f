import { readEntity } from '@/entities/read';
import { domainOf } from '@/home-assistant/entity';
import { entityName } from '@/entities/name';
import * as v from '@/libraries/valibot';
import type { Card, CardContext } from '../card';
import { entityField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import type { Subject } from './subject';

export function entityOfDomain(...domains: string[]): v.Schema<string> {
  return v.pipe(
    entityField,
    v.check((entityId) => domains.includes(domainOf(entityId))),
  );
}

/** A card of one entity, or the notice that it is missing in the same room. */
export function subjectCard(
  context: CardContext,
  config: { entity: string; name?: unknown },
  sizing: Pick<Card, 'grid' | 'masonrySize'>,
  resolve: (subject: Subject) => Card,
): Card {
  const entity = readEntity(context, config.entity);
  const card = entity
    ? resolve({ s: context, entity, name: entityName(context, entity, config.name) })
    : missingEntityCard(context, config.entity);
  return { ...card, ...sizing };
}
