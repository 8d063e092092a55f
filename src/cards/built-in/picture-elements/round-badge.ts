import type { CardContext } from '@/cards/core/card';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import type { Quantity } from '@/entities/quantity';
import type { EntityState } from '@/home-assistant/entity';
import { faded } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Element } from './elements';
import type { ElementStyle } from './style';

const DISC = 48;
const NAME_LINE = 16;
const WIDEST_NAME = 96;

/** A disc with a reading or the entity's icon, above its name. */
export function roundBadge(
  context: CardContext,
  entity: EntityState,
  { scale }: ElementStyle,
  { reading, name }: { reading?: Quantity; name: string },
): Element {
  const { theme } = context;
  const nameStyle = { size: 11 * scale, color: theme.text, align: 'center' } as const;
  const nameWidth = Math.min(WIDEST_NAME * scale, textWidth(name, nameStyle) + 10);
  const [side, nameLine] = [DISC * scale, name ? NAME_LINE * scale : 0];

  function figures(disc: Rect, { value, unit }: Quantity): SceneNode[] {
    const line = (top: number, height: number): Rect => ({
      ...inset(disc, 0.08 * side),
      y: disc.y + top * side,
      height: height * side,
    });
    const valueStyle = { ...nameStyle, size: 15 * scale, minSize: 8 * scale, weight: 500 } as const;
    const unitStyle = { ...nameStyle, size: 10 * scale, color: theme.secondaryText };
    return [
      text(line(unit ? 0.22 : 0.3, 0.4), value, valueStyle),
      ...(unit ? [text(line(0.6, 0.24), unit, unitStyle)] : []),
    ];
  }

  function draw(area: Rect): SceneNode[] {
    const disc = centred({ ...area, height: side }, side);
    const plate = centred(
      { ...area, y: area.y + area.height - nameLine, height: nameLine },
      nameWidth,
      nameLine,
    );
    return [
      box(disc, { fill: theme.card, border: theme.primary, radius: side / 2 }),
      ...(reading
        ? figures(disc, reading)
        : stateBadge(context, entity, { state_color: true }, inset(disc, 2))),
      ...(name
        ? [
            box(plate, { fill: faded(theme.card, 0.85), radius: 5 }),
            text(inset(plate, 4, 0), name, nameStyle),
          ]
        : []),
    ];
  }
  return { width: Math.max(side, name ? nameWidth : 0), height: side + (name ? nameLine + 2 : 0), draw };
}
