import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import { flagField, listField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { padded, placed, stacked, wrapped } from '@/cards/kit/layout/block';
import { blockCard, CARD_BORDER, CARD_INSET } from '@/cards/kit/layout/block-card';
import { pill, type Pill } from '@/cards/kit/text/pill';
import { textBlock } from '@/cards/kit/text/text-block';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { icon } from '@/scene/icon';
import { rect } from '@/scene/shapes';

const buttonSchema = v.object({
  text: textField,
  icon: textField,
  appearance: textField,
  variant: textField,
  tap_action: rawField,
});

const schema = v.object({
  content_only: flagField,
  icon: textField,
  icon_color: rawField,
  title: textField,
  content: textField,
  buttons: listField(buttonSchema),
});

const ICON_SIZE = 64;
const LOOKS: Record<string, Pill['look']> = { filled: 'tinted', outlined: 'tinted', plain: 'plain' };

export const emptyStateCard: CardKind = defineCard(schema, (config, context) => {
  const { theme } = context;
  const color = namedColor(theme, config.icon_color) ?? theme.secondaryText;
  function layOut(cardWidth: number): Block {
    const width = cardWidth - 2 * CARD_INSET;
    const top = rect(0, 0, width, ICON_SIZE);
    const buttons = (config.buttons ?? []).map((button) => pill(theme, pillOf(context, button), width));
    const parts = [
      ...(config.icon ? [{ ...top, nodes: [icon(top, config.icon, color, ICON_SIZE)] }] : []),
      textBlock(config.title ?? '', { size: 20, weight: 500, color: theme.text, align: 'center' }, width),
      textBlock(config.content ?? '', { size: 14, color: theme.secondaryText, align: 'center' }, width),
      wrapped(buttons, width, { gap: 8, align: 0.5 }),
    ].filter((part) => part.height > 0);
    const margin = 32 + (config.content_only ? 0 : CARD_BORDER);
    // Without breaks it is drawn smaller on a low page, and its message stays whole.
    return { ...padded(stacked(parts, 16), { left: CARD_INSET, top: margin, bottom: margin }), breaks: [] };
  }
  const forCell = (): CellShape =>
    gistShape(theme, {
      name: config.title,
      emblem: config.icon ? iconEmblem(theme, { icon: config.icon, color }) : undefined,
      state: config.content,
      controls: config.buttons?.map((button) => (slot) => {
        const face = pill(theme, pillOf(context, button), slot.width);
        return [
          placed(face, slot.x + (slot.width - face.width) / 2, slot.y + (slot.height - face.height) / 2),
        ];
      }),
    });
  return blockCard(context, { layOut, forCell, bare: config.content_only, masonrySize: 2 });
});

function pillOf(context: CardContext, button: v.InferOutput<typeof buttonSchema>): Pill {
  const { error, warning, success, secondaryText } = context.theme;
  return {
    label: button.text,
    icon: button.icon,
    large: true,
    look: lookUp(LOOKS, button.appearance) ?? 'solid',
    color: lookUp({ danger: error, warning, success, neutral: secondaryText }, button.variant),
    control: actionControl(context, button.tap_action, undefined, button.text),
  };
}
