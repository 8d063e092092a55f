import type { Card, CardContext } from '@/cards/core/card';
import { entityField } from '@/cards/core/fields';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { missingEntityCard } from '../text/notice';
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
    ? resolve({ env: context, entity, name: entityName(context, entity, config.name) })
    : missingEntityCard(context, config.entity);
  return { ...card, ...sizing };
}
