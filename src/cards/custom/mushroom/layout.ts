import type { Card, GridOptions } from '@/cards/core/card';
import { featuresHeight } from '@/cards/kit/tile/feature-slots';
import { tileLayout, type TileParts } from '@/cards/kit/tile/tile-layout';
import type { Theme } from '@/scene/theme';

/** Below this, a name and a control side by side are both too narrow. */
const NARROWEST_INLINE = 250;
const BARE_TOP = 12;

function gridOf(parts: TileParts, isHorizontal: boolean): GridOptions {
  const { vertical, hidesIcon, primary, secondary, features = [] } = parts;
  const hasText = Boolean(primary || secondary);
  const featureRows = parts.inlineFeatures ? Math.floor(features.length / 2) : features.length;
  const rows = (vertical && hasText && !hidesIcon ? 2 : 1) + featureRows;
  if (!hasText && features.length === 0) return { columns: 3, rows: 1, min_columns: 2 };
  return {
    columns: isHorizontal ? 12 : 6,
    rows: parts.wrapsSecondary || isHorizontal ? 'auto' : rows,
    min_rows: rows,
    min_columns: vertical ? 2 : 4,
  };
}

function leastWidthOf({ vertical, hidesIcon, primary, secondary, features = [] }: TileParts): number {
  if (features.length > 0) return 140;
  if (!primary && !secondary) return 48;
  return vertical || hidesIcon ? 64 : 110;
}

/** With no icon and no words, nothing stands above the controls. */
function bareControls(theme: Theme, parts: TileParts): Card {
  const { draw } = tileLayout(theme, {
    ...parts,
    inlineFeatures: false,
    row: undefined,
    iconControl: undefined,
  });
  const height = BARE_TOP + featuresHeight({ count: parts.features?.length ?? 0, inline: false });
  return {
    grid: { columns: 6, rows: 'auto', min_columns: 4 },
    masonrySize: 1,
    leastWidth: leastWidthOf(parts),
    height: () => height,
    draw,
  };
}

/** A tile with Mushroom's sizes. `inlineFeatures` is its horizontal layout. */
export function mushroomLayout(theme: Theme, parts: TileParts): Card {
  if (parts.hidesIcon && !parts.primary && !parts.secondary && parts.features?.length)
    return bareControls(theme, parts);
  const isBareIcon = !parts.primary && !parts.secondary && !parts.features?.length;
  const own = tileLayout(theme, parts);
  const upright = tileLayout(theme, {
    ...parts,
    inlineFeatures: false,
    vertical: parts.vertical || isBareIcon,
  });
  const withoutFeatures = tileLayout(theme, { ...parts, features: [] });
  const isWide = (width: number): boolean => !isBareIcon && width >= NARROWEST_INLINE;
  return {
    grid: gridOf(parts, Boolean(parts.inlineFeatures)),
    masonrySize: own.masonrySize,
    forPage: own.forPage,
    forCell: own.forCell,
    leastWidth: leastWidthOf(parts),
    height: (width) => (isWide(width) ? own : upright).height(width),
    draw(size) {
      if (isWide(size.width)) return own.draw(size);
      const fits = !parts.inlineFeatures || size.height >= upright.height(size.width) - 0.5;
      return (fits ? upright : withoutFeatures).draw(size);
    },
  };
}
