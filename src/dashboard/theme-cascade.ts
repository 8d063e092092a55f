import { paletteColor } from '@/entities/palette';
import type { Hex } from '@/scene/nodes';
import { substituted, type Variables } from '@/scene/server-theme';
import { isDark, type Theme } from '@/scene/theme';

/** Colours that default to design tokens: the first of these that a theme sets. */
const FROM_TOKENS: Record<string, string[]> = {
  'primary-color': ['ha-color-primary-40'],
  'primary-text-color': ['ha-color-text-primary', 'ha-color-neutral-05'],
  'secondary-text-color': ['ha-color-text-secondary', 'ha-color-neutral-40'],
};
/** What every theme sets back to its default, besides the state colours. */
const RESET = /^((primary|secondary)-text-color|ha-color-text-\w+|history-unknown-color)$/;
/** What the frontend's dark palette sets back as well. */
const RESET_IN_THE_DARK =
  /^((primary|secondary|card)-background|disabled(-text)?|divider|energy-grid-return)-color$/;
/** The state colours whose defaults are no references. */
const PLAIN_STATE_COLORS = /^state-(icon|weather-snowy-color)/;

/**
 * The variables in force inside themes that lie within one another, the outermost first. As in CSS, a
 * reference is resolved where it is set. And the frontend sets many defaults anew along with each theme.
 */
export function cascaded(layers: Variables[], base: Theme<Hex>): Variables {
  return layers.reduce((outer, layer) => {
    const kept = Object.entries(outer).filter(([name]) => !isReset(name, base));
    const inherited = Object.fromEntries(kept);
    const own = { ...fromTokens({ ...inherited, ...layer }, layer, base), ...layer };
    const values = { ...inherited, ...own };
    const theme = { ...base, variables: values };
    const resolved = Object.entries(own).map(([name, value]) => [
      name,
      substituted(value, (wanted) => (Object.hasOwn(values, wanted) ? values[wanted] : usual(wanted, theme))),
    ]);
    return { ...inherited, ...Object.fromEntries(resolved) };
  }, {});
}

function isReset(name: string, base: Theme<Hex>): boolean {
  if (RESET.test(name) || (isDark(base) && RESET_IN_THE_DARK.test(name))) return true;
  return name.startsWith('state-') && !PLAIN_STATE_COLORS.test(name) && usual(name, base) !== undefined;
}

function fromTokens(values: Variables, layer: Variables, base: Theme<Hex>): Variables {
  const colors = Object.entries(FROM_TOKENS).flatMap(([name, tokens]) => {
    // The frontend makes the primary tokens from a theme's primary colour, so an inherited token is outdated.
    const token = tokens.find((each) => (name === 'primary-color' ? layer : values)[each]);
    // The dark palette's text colours are no references.
    return token && (name === 'primary-color' || !isDark(base)) ? [[name, `var(--${token})`]] : [];
  });
  return Object.fromEntries(colors);
}

/** The frontend's default for a variable. */
function usual(name: string, theme: Theme<Hex>): string | undefined {
  if (name === 'secondary-background-color') return isDark(theme) ? '#282828' : '#e5e5e5';
  return name.endsWith('-color') ? paletteColor(theme, name.slice(0, -'-color'.length)) : undefined;
}
