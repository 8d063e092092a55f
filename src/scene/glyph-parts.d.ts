// Each build writes the module itself: see tools/metro/glyph-parts.cjs.

export function partFor(name: string): Record<string, unknown> | undefined;
