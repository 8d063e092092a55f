import { z } from 'zod';
import { defineCard, type CardKind } from '../card';
import { entitiesCard } from '../entities/entities';
import { listField, rawField, textField } from '../fields';
import { headingCard } from '../heading/heading';
import { entityList } from '../parts/entity-list';
import { LeftToServer, orPlaceholder } from '../placeholder/left-to-server';

const schema = z.object({
  heading: listField(z.string()),
  link: textField,
  entities: entityList(
    z.looseObject({ entity: z.string(), attribute: textField, name: rawField, unit: textField }),
  ),
});

/** These decide, in the card's own terms, what an entry shows or does. */
const OWN_RULES = ['when', 'map_state', 'value', 'action', 'type'];

/** banner-card: a heading that may link to a view, above entities with their controls. */
export const bannerCard: CardKind = orPlaceholder(
  defineCard(schema, ({ heading = [], link, entities = [] }, context) => {
    if (entities.some((entry) => OWN_RULES.some((key) => key in entry))) throw new LeftToServer();
    const icon = heading.find((part) => part.startsWith('mdi:'));
    const title = heading.filter((part) => !part.startsWith('mdi:')).join(' ');
    const tap_action = link && { action: 'navigate', navigation_path: link };
    const rows = entities.map(({ entity, name, attribute, unit }) => ({
      entity,
      name,
      ...(attribute && { type: 'attribute', attribute, suffix: unit }),
    }));
    if (rows.length === 0) return headingCard({ heading: title, icon, tap_action }, context);
    return entitiesCard({ title, icon, entities: rows, show_header_toggle: false }, context);
  }),
);
