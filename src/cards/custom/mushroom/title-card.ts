import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Block } from '@/cards/core/row';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import { controlArea } from '@/cards/kit/actions/control';
import { spokenAction } from '@/cards/kit/actions/spoken-action';
import { blankCard } from '@/cards/kit/layout/blank-card';
import { layered, padded, stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import { rect, whole } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';
import { templated } from './templates';
import { mushroom, WHOLE_CONFIG } from './upstream';

const SIDE = 12;
const CHEVRON = 20;
const MOST_LINES = 8;

export const titleCard: CardKind = mushroom({ followed: WHOLE_CONFIG }, unlessScripted(resolve));

function resolve(config: RawConfig, context: CardContext): Card {
  const { theme, locale } = context;
  const { read, lacks } = templated(config, context);
  const align = config.alignment === 'center' ? 'center' : config.alignment === 'end' ? 'right' : 'left';
  const [title, subtitle] = [read('title'), read('subtitle')];
  if (!title && !subtitle) {
    if (lacks('title') || lacks('subtitle')) throw new LeftToServer();
    return blankCard();
  }

  function heading(content: string, action: unknown, style: TextStyle, width: number): Block {
    const control = content ? spokenAction(context, action, 'none', { name: content }) : undefined;
    const area = rect(0, 0, width - (control ? CHEVRON : 0), style.size + 8);
    const lines = wrap(content, style, area.width, MOST_LINES).map((line) => line.trim());
    const block = stacked(lines.map((line) => ({ ...area, width, nodes: [text(area, line, style)] })));
    if (!control) return block;
    const spare = Math.max(0, area.width - textWidth(lines.at(-1) ?? '', style));
    const end = area.width - spare * { left: 1, center: 0.5, right: 0 }[align];
    const chevron = rect(end, block.height - area.height, CHEVRON, area.height);
    return layered(block, controlArea(whole(block), control, 8), [
      icon(chevron, locale.rightToLeft ? 'chevron-left' : 'chevron-right', style.color, CHEVRON),
    ]);
  }

  function layOut(width: number): Block {
    const inner = Math.max(2 * CHEVRON, width - 2 * SIDE);
    const lines = stacked([
      heading(title, config.title_tap_action, { size: 24, color: theme.text, align }, inner),
      heading(subtitle, config.subtitle_tap_action, { size: 16, color: theme.secondaryText, align }, inner),
    ]);
    return { ...padded(lines, { top: 12, bottom: 4, left: SIDE, right: SIDE }), breaks: [] };
  }
  return { ...blockCard(context, { layOut, bare: true, masonrySize: 1 }), keepWithNext: true };
}
