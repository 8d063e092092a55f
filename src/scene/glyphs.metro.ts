import { remembered } from '@/remembered';
import { partFor } from './glyph-parts';

const parts = new Map<string, ReturnType<typeof partFor>>();

/** Each build splits the map by first letters, so that a widget task evaluates only its own icons' parts. */
export function glyphsNear(name: string): Record<string, unknown> | undefined {
  const start = name.slice(0, 2);
  return remembered(parts, start, () => partFor(start));
}
