import type { TapArea } from '@/platform/tree-html';

/**
 * What becomes of a tap area's view at the next picture, from Android 12: the area that it shows then, or
 * undefined if it is removed. `RemoteViews.addStableView` looks for each id only among the views after the
 * last one that it kept.
 */
export function keptView(view: TapArea, before: TapArea[], after: TapArea[]): TapArea | undefined {
  let next = 0;
  for (const area of after) {
    const { id } = area.clickActionData;
    const at = before.findIndex(
      (old, index) => index >= next && id !== undefined && old.clickActionData.id === id,
    );
    if (before[at]?.id === view.id) return area;
    if (at >= 0) next = at + 1;
  }
  return undefined;
}
