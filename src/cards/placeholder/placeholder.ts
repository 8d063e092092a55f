import { clamp } from 'es-toolkit';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { isEntityId } from '@/home-assistant/entity';
import { isKnownIcon } from '@/scene/icon';
import { tapArea, whole } from '@/scene/shapes';
import type { Card, CardContext, RawConfig } from '../card';
import { isRecord } from '../fields';
import { pixelsIn } from '../parts/css-length';
import { listedState } from '../parts/entity-list';
import { isPlainText } from '../parts/plain-text';
import { cardSurface } from '../parts/surface';
import { drawFace, type Face } from './face';
import { kindHint, kindName } from './kinds';

/** One, two and three rows of the section grid. A widget has too little room to hold more open. */
const HEIGHTS = { row: 56, large: 120, most: 184 };

/** Stands in the slot of a card that only the server can draw. */
export function placeholderCard(config: RawConfig, context: CardContext): Card {
  const { theme, locale } = context;
  const type = String(config.type);
  const kind = kindHint(type);
  const entityId = subjectId(config);
  const entity = entityId ? readEntity(context, entityId) : undefined;
  const ownIcon = [config.icon].filter(isPlainText).find(isKnownIcon);
  const face: Face = {
    icon: entity ? entityIcon(context, entity, ownIcon) : (ownIcon ?? kind.icon),
    color: entity ? tileColor(context, entity) : theme.secondaryText,
    title: titleOf(config) ?? (entity ? entityName(context, entity) : kindName(type)),
    state: entity && listedState(context, entity, {}),
    hint: locale.t('card.opensOnServer'),
  };
  const label = [face.title, face.state, face.hint].filter(Boolean).join(', ');
  const wanted = pixelsIn(config.height) ?? (kind.isLarge ? HEIGHTS.large : HEIGHTS.row);
  const height = clamp(wanted, HEIGHTS.row, HEIGHTS.most);
  return {
    drawn: 'placeholder',
    masonrySize: kind.isLarge ? 4 : 1,
    leastWidth: 64,
    height: () => height,
    draw: (size) => [
      cardSurface(size, theme),
      ...drawFace(size, face, theme),
      tapArea(whole(size), label, { kind: 'open', entityId: entity?.entityId }, theme.cardRadius),
    ],
  };
}

function titleOf({ title, name, header, heading }: RawConfig): string | undefined {
  const nested = isRecord(header) ? [header.title, header.name] : [header];
  return [title, name, heading, ...nested].filter(isPlainText).find((words) => !/<\w/.test(words));
}

/** The one entity that the card is about, if there is one. */
function subjectId({ entity, entity_id, camera_image, entities }: RawConfig): string | undefined {
  const only: unknown = Array.isArray(entities) && entities.length === 1 ? entities[0] : undefined;
  return [entity, entity_id, camera_image, isRecord(only) ? only.entity : only].find(isEntityId);
}
