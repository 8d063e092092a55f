import type { Control } from '@/entities/actions';
import type { Rect, TapNode } from '@/scene/nodes';
import { tapArea } from '@/scene/shapes';

/** The control's tap area, or nothing where there is no control. */
export function controlArea(area: Rect, control: Control | undefined, radius?: number): TapNode[] {
  return control ? [tapArea(area, control.label, control.tap, radius)] : [];
}
