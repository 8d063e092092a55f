import type { Dayjs } from 'dayjs';
import type { Block } from '@/cards/core/row';
import type { Environment } from '@/entities/environment';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { CARD_INSET } from '../layout/block-card';
import { dayHeading } from './day-text';

/** Stands above one day's entries, in a card that is so wide. */
export function dayHeader(env: Environment, day: Dayjs, width: number): Block {
  const style = { size: 13, minSize: 11, weight: 500, color: env.theme.text } as const;
  const nodes = [text(rect(CARD_INSET, 6, width - 2 * CARD_INSET, 22), dayHeading(env, day), style)];
  return { width, height: 28, nodes, keepWithNext: true };
}
