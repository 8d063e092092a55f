import type { Tap } from './tap';

export interface Size {
  width: number;
  height: number;
}

/** In dp, from the top left of the enclosing group. */
export interface Rect extends Size {
  x: number;
  y: number;
}

/** `#rrggbb` or `#rrggbbaa`. Anything from a config goes through `parseColor` first. */
export type Hex = string;

/** It has two values only in a scene that is drawn for both modes at once: see `modes.ts`. */
export type Color = Hex | { light: Hex; dark: Hex };

export type FontWeight = 400 | 500 | 700;

export interface BoxNode extends Rect {
  kind: 'box';
  fill?: Color;
  /** Drawn 1 dp wide, inside the box. */
  border?: Color;
  radius?: number;
}

/** One line that fits its box, centred vertically in it. Made by `text` and `paragraph`. */
export interface TextNode extends Rect {
  kind: 'text';
  text: string;
  /** What the line said before it was shortened, for screen readers and reports. */
  fullText?: string;
  size: number;
  weight: FontWeight;
  italic?: boolean;
  color: Color;
  align: 'left' | 'center' | 'right';
}

export interface IconNode extends Rect {
  kind: 'icon';
  /** A Material Design Icons name without its prefix, known to the bundled font. */
  name: string;
  color: Color;
}

export interface Gradient {
  from: { x: number; y: number };
  to: { x: number; y: number };
  stops: { offset: number; color: Color }[];
}

export interface VectorPath {
  /** SVG path data in dp from the node's top left. */
  d: string;
  fill?: Color | Gradient;
  stroke?: Color | Gradient;
  strokeWidth?: number;
  cap?: 'butt' | 'round';
  dash?: number[];
}

/** Paths are clipped to the node's box and never mirrored. */
export interface VectorNode extends Rect {
  kind: 'vector';
  paths: VectorPath[];
  /** How much the paths are enlarged; set when the whole scene is scaled. */
  zoom?: number;
}

/** Stretched to its box: keep the picture's ratio, and crop with a clipping group. */
export interface ImageNode extends Rect {
  kind: 'image';
  /** `data:` or `file://` only. */
  uri: string;
}

/** A tap area lies wholly inside an earlier one, which it then covers, or clear of it. */
export interface TapNode extends Rect {
  kind: 'tap';
  /** What a screen reader says: a control's effect, or a card's name and state. */
  label: string;
  tap: Tap;
  radius?: number;
}

export interface CardMark {
  type: string;
  drawn: 'native' | 'placeholder' | 'error';
}

export interface GroupNode extends Rect {
  kind: 'group';
  children: SceneNode[];
  /** Clips the children to the group, with this corner radius. */
  clip?: number;
  /** Keeps the children in place in right-to-left languages, as time axes and maps must be. */
  leftToRight?: boolean;
  card?: CardMark;
  /** Names a part of the frame or the view for reports. */
  role?: 'content' | 'footer' | 'section' | 'badge';
}

export type SceneNode = BoxNode | TextNode | IconNode | VectorNode | ImageNode | TapNode | GroupNode;

/** A whole widget, already mirrored and scaled. Later nodes lie above earlier ones. */
export interface Scene extends Size {
  /** What a screen reader says for the widget as a whole. */
  label: string;
  nodes: SceneNode[];
}
