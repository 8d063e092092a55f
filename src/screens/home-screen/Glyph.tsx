import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An icon in the colour of the text around it. */
export function Glyph({ name, size = 20 }: { name: GlyphName; size?: number }): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color="currentColor" />;
}
