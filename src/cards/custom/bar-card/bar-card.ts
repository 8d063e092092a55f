import type { CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { flagField, isRecord, listField, numberField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { merged } from '@/cards/custom/shared/merged';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { padded, stacked, wrapped } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { barOf, barSchema } from './bar';
import { barBlock } from './bar-block';

const schema = v.object({
  title: textField,
  columns: numberField,
  stack: textField,
  entity_row: flagField,
  entities: listField(v.unknown()),
});

const bar: Options = {
  followed: `entity attribute name icon color complementary decimal height limit_value min max target
    unit_of_measurement positions severity tap_action`,
  // The card draws left and down as it does right.
  choices: { direction: 'right up left down' },
  style: 'width animation hold_action double_tap_action card_mod',
};

const UPSTREAM: Upstream = {
  project: 'custom-cards/bar-card',
  release: '2026.7.0',
  options: { ...bar, followed: `${bar.followed} title columns stack entity_row`, nested: { entities: bar } },
};

const GAP = 8;
const NARROWEST_BAR = 56;

export const barCard = adapt(UPSTREAM, (raw, context: CardContext) => {
  const config = v.parse(schema, raw);
  const { theme } = context;
  const bars = (config.entities ?? [{}])
    .map(withEntityKey)
    .filter(isRecord)
    .map((own) => v.parse(barSchema, merged(raw, own)))
    .flatMap((each) => {
      const bar = barOf(context, each);
      return bar ? { bar, config: each } : [];
    });
  if (bars.length === 0) return null;
  const wanted = config.columns ?? (config.stack === 'horizontal' ? bars.length : 1);

  function grid(width: number): Block {
    const across = clamp(Math.floor(Math.min(wanted, (width + GAP) / (NARROWEST_BAR + GAP))), 1, bars.length);
    const each = (width + GAP) / across - GAP;
    return wrapped(
      bars.map((item) => barBlock(theme, item.bar, item.config, each)),
      width,
      { gap: GAP },
    );
  }
  function layOut(width: number): Block {
    if (config.entity_row) return grid(width);
    const body = padded(grid(width - 2 * CARD_INSET), {
      left: CARD_INSET,
      right: CARD_INSET,
      bottom: CARD_INSET,
    });
    return stacked([cardTop(theme, width, { title: config.title, overlap: 8, page: context.page }), body]);
  }
  return blockCard(context, { layOut, bare: config.entity_row, masonrySize: 1 + bars.length });
});
