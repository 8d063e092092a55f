/** In em. A `TextView` makes room for the font's whole bounding box, not just its ascent and descent. */
export interface FontMetrics {
  ascent: number;
  descent: number;
  /** From the top of a `TextView`'s line to its baseline. */
  top: number;
  /** From the baseline to the bottom of the line. */
  bottom: number;
}

const roboto: FontMetrics = {
  ascent: 1900 / 2048,
  descent: 500 / 2048,
  top: 2163 / 2048,
  bottom: 555 / 2048,
};

/** By family name, which on Android is the name of the font's file. */
export const widgetFonts = {
  Roboto_400Regular: roboto,
  Roboto_500Medium: roboto,
  Roboto_700Bold: roboto,
  MaterialCommunityIcons: { ascent: 448 / 512, descent: 64 / 512, top: 453 / 512, bottom: 66 / 512 },
} satisfies Record<string, FontMetrics>;

export type FontFamily = keyof typeof widgetFonts;

export function isFontFamily(name: unknown): name is FontFamily {
  return typeof name === 'string' && Object.hasOwn(widgetFonts, name);
}
