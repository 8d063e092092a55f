import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { clamp } from '@/libraries/es-toolkit';
import { tapArea, whole } from '@/scene/shapes';
import { listedState } from '../entities/entity-list';
import { pixelsIn } from '../layout/css-length';
import { cardSurface } from '../layout/surface';
import { cluesIn } from './clues';
import { drawFace, listHeight, type Face } from './face';
import { kindHint, kindName } from './kinds';

/** One, two and three rows of the section grid. A widget has too little room to hold more open. */
const HEIGHTS = { row: 56, large: 120, most: 184 };
const MOST_READINGS = 4;

/** Stands in the slot of a card that only the server can draw. */
export function placeholderCard(config: RawConfig, context: CardContext): Card {
  const { theme, locale } = context;
  const type = String(config.type);
  const kind = kindHint(type);
  const { title, icon, template, entityIds } = cluesIn(config);
  const entities = entityIds.slice(0, MOST_READINGS).flatMap((id) => readEntity(context, id) ?? []);
  const [entity, listed] = entityIds.length === 1 ? [entities[0], []] : [undefined, entities];
  const face: Face = {
    icon: entity ? entityIcon(context, entity, icon) : (icon ?? kind.icon),
    color: entity ? tileColor(context, entity) : theme.secondaryText,
    title: title ?? (entity ? entityName(context, entity) : kindName(template ?? type)),
    state: entity && listedState(context, entity, {}),
    hint: locale.t('card.opensOnServer'),
    // A config's own name for an entity may be that of a sum or a script's result, and not of its state.
    readings: listed.map((each) => ({
      name: entityName(context, each),
      state: listedState(context, each, {}),
    })),
  };
  const spokenReadings = face.readings.map(({ name, state }) => locale.t('entity.spoken', { name, state }));
  const label = [face.title, face.state, ...spokenReadings, face.hint].filter(Boolean).join(', ');
  const wanted = pixelsIn(config.height) ?? (kind.isLarge ? HEIGHTS.large : HEIGHTS.row);
  const height = listed.length > 0 ? listHeight(listed.length) : clamp(wanted, HEIGHTS.row, HEIGHTS.most);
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
placeholderCard.takesTheme = true;
