import { centred, group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
import { visibleColor } from '../entities/visible-color';
import { TILE_ICON_SIZE, tileIcon, type TileIcon } from '../tile/tile-icon';
import type { Drawing } from './gist';

/** A tile's icon at any size. It always has its disc, which gives a cell its edge to align on. */
export function iconEmblem(theme: Theme, parts: Omit<TileIcon, 'disc'>): Drawing {
  const own = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);
  // A badge's characters would be too small to read.
  const badge = parts.badge?.text ? undefined : parts.badge;
  return (area) => {
    const nodes = tileIcon(own, { ...parts, badge, disc: true, color: visibleColor(theme, parts.color) });
    const side = Math.min(area.width, area.height);
    return [group(centred(area, side), scaled(nodes, side / TILE_ICON_SIZE))];
  };
}
