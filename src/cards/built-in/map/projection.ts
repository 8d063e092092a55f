import { extent } from '@/libraries/d3-array';
import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import type { TileAddress } from '@/snapshot/resources/tile';

export interface Place {
  latitude: number;
  longitude: number;
  /** Metres around it that belong to it. */
  radius?: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A window on the Web Mercator map, at one of the zooms that tiles come in. */
export interface Viewport {
  zoom: number;
  project(place: Place): Point;
  metresPerDp: number;
  tiles: (TileAddress & { area: Rect })[];
}

const TILE = 256;
const EQUATOR_METRES = 40_075_017;
const FURTHEST_LATITUDE = 85.0511;
const DEEPEST_ZOOM = 19;

const radians = (latitude: number): number =>
  (Math.max(-FURTHEST_LATITUDE, Math.min(FURTHEST_LATITUDE, latitude)) * Math.PI) / 180;
const parallelMetres = (place: Place): number => EQUATOR_METRES * Math.cos(radians(place.latitude));

/** As shares of the world's width, on the copy of the world that lies nearest to `nearX`. */
function onWorld({ latitude, longitude }: Place, nearX: number = 0.5): Point {
  const x = longitude / 360 + 0.5;
  return { x: x + Math.round(nearX - x), y: 0.5 - Math.asinh(Math.tan(radians(latitude))) / (2 * Math.PI) };
}

/** The closest view, down to `mostZoom`, that has every place a margin away from its edges. */
export function fitViewport(
  places: [Place, ...Place[]],
  size: Size,
  mostZoom: number,
  margin: number,
): Viewport {
  const anchor = onWorld(places[0]).x;
  const corners = places.flatMap((place) => {
    const { x, y } = onWorld(place, anchor);
    const reach = (place.radius ?? 0) / parallelMetres(place);
    return [-reach, reach].map((offset) => ({ x: x + offset, y: y + offset }));
  });
  const [west = 0, east = 0] = extent(corners, (corner) => corner.x);
  const [north = 0, south = 0] = extent(corners, (corner) => corner.y);
  const fitting = (side: number, span: number): number =>
    Math.log2(Math.max(side / 3, side - 2 * margin) / (TILE * span));
  const closest = Math.min(
    DEEPEST_ZOOM,
    mostZoom,
    fitting(size.width, east - west),
    fitting(size.height, south - north),
  );
  const zoom = Math.max(0, Math.floor(closest));

  const world = TILE * 2 ** zoom;
  const middle = (west + east) / 2;
  const left = Math.round(middle * world - size.width / 2);
  const top = Math.round(((north + south) / 2) * world - size.height / 2);
  return {
    zoom,
    project(place) {
      const { x, y } = onWorld(place, middle);
      return { x: x * world - left, y: y * world - top };
    },
    metresPerDp: parallelMetres(places[0]) / world,
    tiles: tilesUnder({ ...size, x: left, y: top }, zoom),
  };
}

function tilesUnder(window: Rect, zoom: number): Viewport['tiles'] {
  const count = 2 ** zoom;
  const tiles: Viewport['tiles'] = [];
  for (
    let row = Math.max(0, Math.floor(window.y / TILE));
    row < count && row * TILE < window.y + window.height;
    row += 1
  ) {
    for (let column = Math.floor(window.x / TILE); column * TILE < window.x + window.width; column += 1) {
      const area = rect(column * TILE - window.x, row * TILE - window.y, TILE, TILE);
      tiles.push({ zoom, x: ((column % count) + count) % count, y: row, area });
    }
  }
  return tiles;
}
