import type { Rect, TapNode } from '@/scene/nodes';
import { tapArea } from '@/scene/shapes';

/** What a tap does, and what a screen reader calls it. */
export type Control = Pick<TapNode, 'tap' | 'label'>;

/** The control's tap area, or nothing where there is no control. */
export function controlArea(area: Rect, control: Control | undefined, radius?: number): TapNode[] {
  return control ? [tapArea(area, control.label, control.tap, radius)] : [];
}
