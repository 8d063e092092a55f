import type { BoxNode, Size } from '@/scene/nodes';
import { box, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';

export function cardSurface(size: Size, theme: Theme): BoxNode {
  return box(whole(size), { fill: theme.card, border: theme.divider, radius: theme.cardRadius });
}
