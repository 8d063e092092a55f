import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type { Color, IconNode, Rect } from './nodes';
import { centred } from './shapes';

const codePoints: Record<string, number | undefined> = glyphs;
const FALLBACK = 'bookmark';

function bareName(name: string): string {
  return name.trim().replace(/^(mdi|hass):/, '');
}

/** False for custom icon sets and for names that the bundled font lacks. */
export function isKnownIcon(name: string | undefined): name is string {
  return name !== undefined && typeof codePoints[bareName(name)] === 'number';
}

/** An icon such as `mdi:lightbulb`, centred in the area. */
export function icon(area: Rect, name: string, color: Color, size: number = 24): IconNode {
  return { kind: 'icon', ...centred(area, size), name: isKnownIcon(name) ? bareName(name) : FALLBACK, color };
}

export function glyphOf(node: IconNode): string {
  return String.fromCodePoint(codePoints[node.name] ?? 0);
}
