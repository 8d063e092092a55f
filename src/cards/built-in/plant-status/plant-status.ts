import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, isRecord, rawField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { plainIconColor } from '@/cards/kit/entities/state-badge';
import { stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { asText } from '@/cards/kit/templates/template';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { BODY_LINE } from '@/cards/kit/text/text-block';
import type { Control } from '@/entities/actions';
import { attributeName } from '@/entities/attribute-text';
import { entityName } from '@/entities/name';
import { isNumeric, numberText } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import { stateText } from '@/entities/state-text';
import { isEntityId, textAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, columns, group, rect, tapArea, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

const schema = v.object({ entity: entityField, name: rawField });

const ICONS: Record<string, string> = {
  moisture: 'water-percent',
  temperature: 'thermometer',
  brightness: 'white-balance-sunny',
  conductivity: 'sprout',
  battery: 'battery',
};
const READING_HEIGHT = 32 + 2 * BODY_LINE;
const CAPTION_HEIGHT = 48;

export const plantStatusCard: CardKind = defineCard(schema, (config, context) => {
  const plant = readEntity(context, config.entity);
  if (!plant) return missingEntityCard(context, config.entity);
  const name = entityName(context, plant, config.name);
  const kinds = Object.keys(ICONS).filter((kind) => kind in plant.attributes);
  const layOut = (width: number): Block => {
    const cells = columns(rect(8, 16, width - 16, READING_HEIGHT), kinds.length);
    const nodes = kinds.flatMap((kind, at) => reading(context, plant, kind, cells[at] as Rect));
    const readings = { width, height: READING_HEIGHT + 41, nodes };
    return { ...stacked([banner(context, plant, name, width), readings]), breaks: [] };
  };
  const label = context.locale.t('action.details', { name });
  const body: Control = { label, tap: { kind: 'open', entityId: plant.entityId } };
  return blockCard(context, {
    layOut,
    masonrySize: 3,
    body,
    forCell() {
      const { theme } = context;
      const draw = (area: Rect): SceneNode[] => {
        const shown = kinds.slice(0, area.width / 44);
        const cells = columns(centred(area, area.width, READING_HEIGHT), shown.length);
        return shown.flatMap((kind, at) => reading(context, plant, kind, cells[at] as Rect));
      };
      const color = plant.state === 'problem' ? theme.error : theme.success;
      return gistShape(theme, {
        name,
        emblem: iconEmblem(theme, { icon: 'flower', color }),
        state: stateText(context, plant),
        visuals: [
          {
            least: { width: 120, height: READING_HEIGHT + 8 },
            mostHeight: READING_HEIGHT + 24,
            acts: true,
            draw,
          },
        ],
        body,
      });
    },
  });
});
plantStatusCard.takesTheme = true;

function banner(context: CardContext, plant: EntityState, name: string, width: number): Block {
  const { theme } = context;
  const area = rect(0, 0, width, 0.3 * width + CAPTION_HEIGHT);
  const picture = entityPicture(context, plant, area, 0);
  const title = (y: number, height: number): Rect => rect(CARD_INSET, y, width - 2 * CARD_INSET, height);
  if (!picture) {
    const heading = text(title(21, 38.4), name, { size: 24, minSize: 18, color: theme.text });
    return { width, height: 67.4, nodes: [heading] };
  }
  const caption = rect(0, area.height - CAPTION_HEIGHT, width, CAPTION_HEIGHT);
  const nodes = [
    ...picture,
    box(caption, { fill: '#0000008a' }),
    text(title(caption.y, CAPTION_HEIGHT), name, { size: 16, weight: 500, color: '#ffffff' }),
  ];
  // The clip reaches below the picture, so that only its upper corners are round.
  const clip = whole({ width, height: area.height + theme.cardRadius });
  return { ...area, nodes: [group(clip, nodes, { clip: theme.cardRadius })] };
}

function reading(context: CardContext, plant: EntityState, kind: string, area: Rect): SceneNode[] {
  const { theme } = context;
  const entryOf = (table: unknown): unknown => (isRecord(table) ? lookUp(table, kind) : undefined);
  const sensorId = entryOf(plant.attributes.sensors);
  const sensor = isEntityId(sensorId) ? readEntity(context, sensorId) : undefined;
  const own = asText(plant.attributes[kind]) ?? '';
  const ownText = isNumeric(own) ? numberText(context.locale, Number(own)) : own;
  const value = sensor ? stateParts(context, sensor).value : ownText;
  const unit = asText(entryOf(plant.attributes.unit_of_measurement_dict)) ?? '';
  const isProblem = textAttribute(plant, 'problem')?.includes(kind);
  const line = (at: number): Rect => ({ ...area, y: area.y + 32 + at * BODY_LINE, height: BODY_LINE });
  const style = { size: 14, minSize: 10, align: 'center' } as const;
  const glyph = kind === 'battery' ? batteryIcon(Number(plant.attributes.battery)) : (ICONS[kind] ?? '');
  const label = `${sensor ? entityName(context, sensor) : attributeName(context, plant, kind)}, ${value} ${unit}`;
  return [
    icon({ ...area, height: 24 }, glyph, plainIconColor(theme)),
    text(line(0), value, {
      ...style,
      ...(isProblem ? { color: theme.error, weight: 700 } : { color: theme.text }),
    }),
    text(line(1), unit, { ...style, color: theme.secondaryText }),
    tapArea(area, label, { kind: 'open', entityId: (sensor ?? plant).entityId }, theme.cardRadius),
  ];
}

function batteryIcon(level: number): string {
  if (Number.isNaN(level)) return 'battery-unknown';
  if (level <= 5) return 'battery-alert-variant-outline';
  return level >= 95 ? 'battery' : `battery-${Math.round(level / 10) * 10}`;
}
