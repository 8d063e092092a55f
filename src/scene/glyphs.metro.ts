import { remembered } from '@/remembered';
import { partFor } from './glyph-parts';

const parts = new Map<string, ReturnType<typeof partFor>>();

/** Each build splits the map, so that a widget task evaluates only its own icons' parts. */
export function glyphsNear(name: string): Record<string, unknown> | undefined {
  return remembered(parts, name, () => partFor(name));
}
