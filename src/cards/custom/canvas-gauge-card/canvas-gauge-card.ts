import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { recordField, textField } from '@/cards/core/fields';
import { gaugeWith } from '@/cards/custom/shared/gauge';
import * as v from '@/libraries/valibot';

const CANVAS: Upstream = {
  project: 'custom-cards/canvas-gauge-card',
  release: 'd0cb1ba',
  options: {
    followed: 'entity name',
    // Its library has a hundred more, all for the drawing.
    nested: {
      gauge: { followed: 'minValue maxValue units title highlights valueDec', unsupported: 'valueText' },
    },
    style: `card_width card_height card_top card_left shadow_height shadow_bottom dropshadow font_size
      background_color`,
    unsupported: 'show_warning show_error',
  },
};

export const canvasGaugeCard = adapt(CANVAS, ({ entity, name, gauge }, context: CardContext) => {
  const {
    minValue: min,
    maxValue: max,
    units,
    title,
    highlights,
    valueDec,
  } = v.parse(recordField, gauge) ?? {};
  const reading = { unit: v.parse(textField, units) || undefined, decimals: valueDec };
  return gaugeWith(
    { entity, name: name ?? (title || undefined), min, max, ...reading, needle: true, segments: highlights },
    context,
  );
});
