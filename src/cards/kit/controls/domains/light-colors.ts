import { colord } from 'colord';
import { scaleLinear } from '@/libraries/d3';
import * as v from '@/libraries/valibot';
import type { Color } from '@/scene/nodes';

const channels = v.optional(v.array(v.number()));

/** The data of a `light.turn_on` call, of which a favourite has one field. */
export const favoriteSchema = v.object({
  color_temp_kelvin: v.optional(v.number()),
  hs_color: channels,
  rgb_color: channels,
  rgbw_color: channels,
  rgbww_color: channels,
});

type Favorite = v.InferOutput<typeof favoriteSchema>;

const whites = scaleLinear(
  [1500, 2000, 2700, 4000, 6500, 10_000],
  ['#ff6c00', '#ff8912', '#ffa757', '#ffcea6', '#fffefa', '#cadaff'],
).clamp(true);

export function kelvinColor(kelvin: number): Color {
  return colord(whites(kelvin)).toHex();
}

export function hueColor(hue: number, saturation: number = 100): Color {
  return colord({ h: hue, s: saturation, v: 100 }).toHex();
}

export function shownColor(favorite: Favorite): Color {
  if (favorite.color_temp_kelvin) return kelvinColor(favorite.color_temp_kelvin);
  if (favorite.hs_color) return hueColor(favorite.hs_color[0] ?? 0, favorite.hs_color[1]);
  const [r = 0, g = 0, b = 0, ...white] =
    favorite.rgb_color ?? favorite.rgbw_color ?? favorite.rgbww_color ?? [];
  const lift = Math.max(0, ...white);
  const scale = 255 / (Math.max(r, g, b) + lift || 1);
  return colord({ r: (r + lift) * scale, g: (g + lift) * scale, b: (b + lift) * scale }).toHex();
}

/** The colours that Home Assistant offers for a light until its owner chooses some. */
const TINTS = [
  [127, 172, 255],
  [215, 150, 255],
  [255, 158, 243],
  [255, 110, 84],
];

/** The server turns a colour temperature into a colour for a light that has only those. */
export function defaultFavorites(kelvins: number[], hasColors: boolean): Favorite[] {
  return [
    ...kelvins.map((kelvin) => ({ color_temp_kelvin: Math.round(kelvin) })),
    ...(hasColors ? TINTS.map((rgb_color) => ({ rgb_color })) : []),
  ];
}
