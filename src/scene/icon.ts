import { glyphsNear } from './glyphs';
import type { Color, IconNode, Rect } from './nodes';
import { centred } from './shapes';

const FALLBACK = 'bookmark';

function bareName(name: string): string {
  const bare = name.trim().replace(/^(mdi|hass):/, '');
  // The frontend draws nothing for a name that it lacks, and people use this one to that end.
  return bare === 'none' ? 'blank' : bare;
}

function codePointOf(name: string): number | undefined {
  const found = glyphsNear(name)?.[name];
  return typeof found === 'number' ? found : undefined;
}

/** False for custom icon sets and for names that the bundled font lacks. */
export function isKnownIcon(name: string | undefined): name is string {
  return name !== undefined && codePointOf(bareName(name)) !== undefined;
}

/** An icon such as `mdi:lightbulb`, centred in the area. */
export function icon(area: Rect, name: string, color: Color, size: number = 24): IconNode {
  return { kind: 'icon', ...centred(area, size), name: isKnownIcon(name) ? bareName(name) : FALLBACK, color };
}

export function glyphOf(node: IconNode): string {
  return String.fromCodePoint(codePointOf(node.name) ?? 0);
}
