import type { Rect, Size } from '@/scene/nodes';
import { columns, rect } from '@/scene/shapes';

const FEATURE_HEIGHT = 42;
const COMPACT_FEATURE_HEIGHT = 36;
const GAP = 12;
/** Two columns of features line up with two cards side by side, padding and all. */
const COLUMN_GAP = 8 + 2 * GAP;

export interface FeatureArrangement {
  count: number;
  /** The first feature stands beside the card's header, and the others below it in pairs. */
  inline: boolean;
}

export interface FeatureSlots {
  /** What is left for the card's own content. */
  header: Rect;
  /** One for each feature, in order. */
  slots: Rect[];
  /** The lines between features that share a row. */
  dividers: Rect[];
}

/** Rows of features below the header. */
export function featureRows({ count, inline }: FeatureArrangement): number {
  return inline ? Math.floor(count / 2) : count;
}

export function featuresHeight(features: FeatureArrangement): number {
  return featureRows(features) * (FEATURE_HEIGHT + GAP);
}

/** Features keep to the bottom. `onGrid` says that the card's height is a number of grid rows. */
export function featureSlots(size: Size, features: FeatureArrangement, onGrid: boolean): FeatureSlots {
  const top = size.height - featuresHeight(features);
  const rowAt = (at: number): Rect =>
    rect(GAP, top + at * (FEATURE_HEIGHT + GAP), size.width - 2 * GAP, FEATURE_HEIGHT);
  const rows = Array.from({ length: featureRows(features) }, (_, at) => rowAt(at));
  if (!features.inline || features.count === 0) {
    return { header: rect(0, 0, size.width, top), slots: rows, dividers: [] };
  }

  const header = rect(0, 0, (size.width + COLUMN_GAP) / 2, top);
  const height = onGrid && rows.length > 0 ? FEATURE_HEIGHT : COMPACT_FEATURE_HEIGHT;
  const beside = rect(header.width, (top - height) / 2, size.width - header.width - GAP, height);
  const paired = rows.slice(0, Math.floor((features.count - 1) / 2));
  return {
    header,
    slots: [beside, ...paired.flatMap((row) => columns(row, 2, COLUMN_GAP)), ...rows.slice(paired.length)],
    dividers: paired.map((row) => rect(size.width / 2, row.y, 1, row.height)),
  };
}
