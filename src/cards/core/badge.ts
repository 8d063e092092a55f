import type { Control } from '@/entities/actions';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import type { CardContext, RawConfig } from './card';

/** What a badge shows. Every kind has the same shape. */
export interface Badge {
  icon?: string;
  /** Of the icon. */
  color?: Color;
  /** Stands in place of the icon once it gives nodes. */
  picture?: (area: Rect, radius: number) => SceneNode[] | undefined;
  /** The small line above the content. */
  label?: string;
  content?: string;
  /** Laid over the badge's ground. */
  tint?: Color;
  control?: Control;
}

/** A config can stand for any number of badges. Throwing makes an error badge. */
export type BadgeKind = (config: RawConfig, context: CardContext) => Badge[];
