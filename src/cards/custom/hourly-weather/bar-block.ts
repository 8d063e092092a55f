import type { CardContext } from '@/cards/core/card';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { noForecast, type Block } from '@/cards/kit/weather/layout';
import type { Slot } from '@/cards/kit/weather/outlook';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import { isDarkGround } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import { inBothModes } from '@/scene/modes';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, group, inset, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

export interface Caption {
  color: Color;
  /** `covered` runs from the slot up to the next that has a label, and `previous` had the last one. */
  textOf(slot: Slot, covered: Slot[], previous: Slot | undefined): string;
}

export interface ConditionBar {
  slots: Slot[];
  /** Undefined leaves the bar out. */
  colorOf?: (condition: string) => Color;
  preferIcons?: boolean;
  /** Lines under the bar, for every `spacing`-th slot, or fewer where they would collide. */
  captions: Caption[];
  spacing: number;
}

const BAR_HEIGHT = 32;
const LINE = 18;
const FONT = { size: 12 };

/** The conditions ahead as one bar, in which slots with the same condition run together. */
export function barBlock(context: CardContext, entity: EntityState, bar: ConditionBar): Block {
  const { slots, colorOf, captions } = bar;
  const captionTop = colorOf ? BAR_HEIGHT + 4 : 0;

  function run(area: Rect, { condition = '', isNight }: Slot, fill: Color): SceneNode[] {
    const isDark = inBothModes(context.theme, [fill], isDarkGround);
    const label = condition && stateText(context, entity, condition);
    const content =
      !bar.preferIcons && textWidth(label, FONT) + 8 <= area.width
        ? text(area, label, { ...FONT, color: isDark ? '#ffffff' : '#000000', align: 'center' })
        : weatherIcon(inset(area, 1, 3), condition, isNight, {
            ...context.theme,
            mode: isDark ? 'dark' : 'light',
          });
    return [box({ ...area, width: area.width + 0.5 }, { fill }), ...(area.width >= 16 ? [content] : [])];
  }

  function draw(area: Rect): SceneNode[] {
    if (slots.length === 0) return noForecast(context, area);
    const pitch = area.width / slots.length;
    const starts = slots.flatMap((slot, at) =>
      at > 0 && slot.condition === slots[at - 1]?.condition ? [] : { slot, at },
    );
    const runs = starts.flatMap(({ slot, at }, index) => {
      const length = (starts[index + 1]?.at ?? slots.length) - at;
      return colorOf
        ? run(rect(at * pitch, 0, length * pitch, BAR_HEIGHT), slot, colorOf(slot.condition ?? ''))
        : [];
    });
    const textAt = ({ textOf }: Caption, slot: Slot, at: number, every: number): string =>
      textOf(slot, slots.slice(at, at + every), slots[at - every]);
    const spacing = Math.max(1, Math.round(bar.spacing));
    const widest = Math.max(
      0,
      ...captions.flatMap((caption) =>
        slots.map((slot, at) => textWidth(textAt(caption, slot, at, spacing), FONT)),
      ),
    );
    const step = Math.max(spacing, Math.ceil((widest + 10) / pitch));
    const labels = slots.flatMap((slot, at) => {
      const room = Math.min(step * pitch - 4, area.width - at * pitch);
      if (at % step !== 0 || room < widest) return [];
      return captions.map((caption, row) =>
        text(rect(at * pitch, captionTop + row * LINE, room, LINE), textAt(caption, slot, at, step), {
          ...FONT,
          color: caption.color,
        }),
      );
    });
    return [group(area, [group({ ...whole(area), height: BAR_HEIGHT }, runs, { clip: 10 }), ...labels])];
  }
  return { height: Math.max(LINE, captionTop + LINE * captions.length), draw };
}
