import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

/** Code points by name, among them this name's if the font has it. Metro takes `glyphs.metro.ts` instead. */
export function glyphsNear(_name: string): Record<string, unknown> | undefined {
  return glyphs;
}
