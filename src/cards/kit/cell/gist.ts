import type { Control } from '@/entities/actions';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';

export type Drawing = (area: Rect) => SceneNode[];

/** A chart, dial, list or picture that a card adds to its words where there is room. */
export interface Visual {
  least: Size;
  /** What it asks for among other cards, if that is not half as much again as its least. */
  wishedHeight?: number;
  /** It gains nothing from more. */
  mostHeight?: number;
  /** `square` stands beside the words in a wide cell, and `edge` reaches the cell's edges. */
  fit?: 'square' | 'edge';
  /** It shows the figure and the state itself. */
  tellsAll?: boolean;
  /** It is the emblem writ large, and takes its place. */
  isEmblem?: boolean;
  /** It has tap areas of its own. */
  acts?: boolean;
  /** Its legend says what the card's name would. */
  tellsName?: boolean;
  /** Stands as the state where the visual has no room. */
  brief?: string;
  draw: Drawing;
}

/** What a card has to say, without a layout. The smaller its cell, the more of it is shed. */
export interface Gist {
  name?: string;
  /** Fills a square of any size. */
  emblem?: Drawing;
  /** The one value that the card is looked at for. */
  figure?: { value: string; unit?: string; text: string };
  state?: string;
  /** The first that has room is shown. */
  visuals?: Visual[];
  /** Each fills a slot of a finger's height. The last are shed first. */
  controls?: Drawing[];
  /** Washes the card of a device that is on. */
  tint?: Color;
  /** A tap anywhere, on the emblem and the words, and on the emblem. Each lies above the one before. */
  body?: Control;
  row?: Control;
  iconControl?: Control;
}

export function plainFigure(text: string | undefined): Gist['figure'] {
  if (!text) return undefined;
  const [, value = text, unit] = /^(\S*\p{Nd})\s(\P{Nd}+)$/u.exec(text) ?? [];
  return { value, unit, text };
}
