import type { Environment } from '@/entities/environment';
import * as v from '@/libraries/valibot';
import { remembered } from '@/remembered';
import type { BoxNode, CardMark, Rect, SceneNode, Size } from '@/scene/nodes';
import type { BadgeKind } from './badge';
import type { Cell, CellNeeds, CellShape } from './cell';
import type { RowKind } from './row';

export type RawConfig = Record<string, unknown>;

/** A card's wishes for the section grid, in the words of Home Assistant's `grid_options`. */
export interface GridOptions {
  columns?: number | 'full';
  rows?: number | 'auto';
  min_columns?: number;
  max_columns?: number;
  min_rows?: number;
  max_rows?: number;
  /** The widget's own: a picture is cropped to any height that a page leaves it. */
  crops?: boolean;
}

/** A card with its config and data settled, ready to be placed. */
export interface Card {
  /** Twelve columns and automatic height unless it says otherwise. */
  grid?: GridOptions;
  /** Its weight when a masonry view balances columns, in Home Assistant's units of about 50 dp. */
  masonrySize?: number;
  /** The height it takes when no rows are set for it. */
  height(width: number): number;
  /** Nodes from the card's own top left. The size can differ from the one it asked for. */
  draw(size: Cell): SceneNode[];
  /** Heights at which it may continue on the next page. A card without any is drawn shorter. */
  breaks?(width: number): number[];
  /** Another shape of it, if pages of this size are too small for its own. */
  forPage?(page: Size): Card | undefined;
  /** Its shape in a fitted view. Without one it is drawn there as in any view. */
  forCell?(): CellShape;
  /** Set once it has taken that shape. */
  cell?: CellNeeds;
  /** A page never ends with it. */
  keepWithNext?: boolean;
  /** A `bar` stays at the foot of every page, and a row of `badges` never has a page to itself. */
  role?: 'bar' | 'badges';
  /** `native` unless it says otherwise. A container is counted through the cards inside it. */
  drawn?: CardMark['drawn'] | 'container';
  /** A condition decides what it shows, so a tap on any page may change its size. */
  isConditional?: boolean;
  /** An error card. The same config may work in another place, such as less deeply nested. */
  hasFailed?: boolean;
  /** The narrowest that it is legible at, where its `grid` does not tell. Rows of cards wrap by it. */
  leastWidth?: number;
  /**
   * A container's cards at their places. A view draws these in place of the container, so that pages
   * break between them; a wrapper that changes a card's drawing goes through `mapLeaves`.
   */
  arrange?(width: number, leastHeight?: number): CardArea[];
  /** Drawn behind a container's cards, on each page that has some. */
  backdrop?: Backdrop;
}

export interface CardArea extends Rect {
  card: Card;
}

export interface Backdrop extends Pick<BoxNode, 'fill' | 'border' | 'radius'> {
  padding: number;
}

/** Characters of config that templates and generated lists may still make. */
export interface Allowance {
  inView: number;
  /** For the outermost card that is generating, with all inside it. */
  inCard: number;
  /** How many generating cards lie inside one another. */
  depth: number;
}

export interface CardContext extends Environment {
  /** The whole dashboard's config, where custom cards keep their named templates. */
  dashboard: RawConfig;
  /** The widget's size as the dashboard sees it, for `screen` conditions. */
  viewport: Size;
  /** The room for cards on a page. Without it, no card changes its shape. */
  page?: Size;
  /** The cards are an owner's choice, and take their shapes for cells. */
  isFitted?: boolean;
  /** They do not fit as they are, so lists of entities give way to their tiles. */
  splitsLists?: boolean;
  /** Only the shown page's pictures are fetched, so no card's size may depend on its picture. */
  isPaged?: boolean;
  /** No cards lie side by side, not even in a stack or a grid. */
  fullWidth?: boolean;
  /** Section columns across the view, for `view_columns` conditions. 0 in a view without sections. */
  viewColumns: number;
  /** Pixels per dp, for asking for pictures of the right size. */
  density: number;
  /** The tile server's URL template while the map background is on. */
  tileTemplate: string | undefined;
  /** Only a tile's icon acts, and not its whole row. */
  iconOnly: boolean;
  /** The rows and badges of custom projects, which the cards that hold them cannot import. */
  customRow(type: string): RowKind | undefined;
  customBadge(type: string): BadgeKind | undefined;
  /** What the view's cards may still generate. */
  allowance: Allowance;
  /** The context inside a section or card that has this `theme`. */
  themed(name: unknown): CardContext;
  /** Resolves a nested card, which fails alone. Null if it is hidden. */
  card(config: unknown): Card | null;
}

/** Turns a card's config into a card, or null if it shows nothing. Throwing makes an error card. */
export interface CardKind {
  (config: RawConfig, context: CardContext): Card | null;
  /** It has the `theme` option. */
  takesTheme?: boolean;
  /** The tiles that stand for it in a fitted view, if they can do all that it does. */
  asTiles?(config: RawConfig): RawConfig[] | undefined;
  /** A tile of its entity stands for it where it would be cut across pages. */
  asTile?: {
    /** The lowest page that the card itself is legible on, if it has no features. */
    leastHeight: number;
    feature?: string;
    content?: string[];
  };
}

/** Each kind is behind a function, so that its code is evaluated only when a view uses it. */
export type CardFamily = Record<string, () => CardKind>;

export function defineCard<Config>(
  schema: v.Schema<Config>,
  resolve: (config: Config, context: CardContext) => Card | null,
): CardKind {
  // A card is resolved several times for one picture.
  const parsed = new WeakMap<RawConfig, Config>();
  return (config, context) =>
    resolve(
      remembered(parsed, config, () => v.parse(schema, config)),
      context,
    );
}
