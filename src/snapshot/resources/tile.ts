import type { Resource } from '../resource';
import type { StoredPicture } from './picture';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export function mapTile(template: string, { zoom, x, y }: TileAddress): Resource<StoredPicture> {
  const values: Record<string, string | number> = { z: zoom, x, y, s: 'a', r: '' };
  const url = template.replace(/\{([zxysr])\}/g, (_, name: string) => String(values[name]));
  const key = `tile/${url}`;
  return {
    key,
    request: ['tile', template, { zoom, x, y }],
    late: true,
    fetch: async (source) => (await import('./picture-download')).downloadTile(key, url, source),
  };
}
