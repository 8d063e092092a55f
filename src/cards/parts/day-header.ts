import type { Dayjs } from 'dayjs';
import type { Surroundings } from '@/entities/surroundings';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Block } from './block';
import { CARD_INSET } from './block-card';
import { dayHeading } from './day-text';

/** Stands above one day's entries, in a card that is so wide. */
export function dayHeader(s: Surroundings, day: Dayjs, width: number): Block {
  const style = { size: 13, minSize: 11, weight: 500, color: s.theme.text } as const;
  const nodes = [text(rect(CARD_INSET, 6, width - 2 * CARD_INSET, 22), dayHeading(s, day), style)];
  return { width, height: 28, nodes, keepWithNext: true };
}
