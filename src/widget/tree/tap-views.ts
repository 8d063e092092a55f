import type { WidgetTree } from '@/platform/widget-types';
import type { Rect, TapNode } from '@/scene/nodes';
import type { Tap } from '@/scene/tap';
import { areaId } from './area-id';
import { frame, shapeProps } from './props';

export interface Click {
  clickAction: string;
  clickActionData: Record<string, unknown>;
}

export type ClickOf = (tap: Tap) => Click;

/** One string, since on the way through Android an object's keys lose their order and its lists their large numbers. */
export function taskClick(tap: Tap): Click {
  return { clickAction: 'TAP', clickActionData: { tap: JSON.stringify(tap) } };
}

/** Undefined for a link, and for a picture that an earlier release has left on the launcher. */
export function tapIn({ tap }: Click['clickActionData']): Tap | undefined {
  return typeof tap === 'string' ? (JSON.parse(tap) as Tap) : undefined;
}

/**
 * An empty frame that takes the taps in `area`, which is measured from the widget's top left. Android keeps
 * the view of an id that it already shows, and with it a press and a screen reader's focus.
 */
export function tapView({ tap, label, radius }: TapNode, area: Rect, clickOf: ClickOf): WidgetTree {
  const { clickAction, clickActionData } = clickOf(tap);
  return frame(
    Object.assign(shapeProps(area, radius), {
      clickAction,
      clickActionData: { ...clickActionData, id: areaId(tap, area) },
      accessibilityLabel: label,
    }),
  );
}

/** The lowest first. */
export function areaIdsOf({ children = [] }: WidgetTree): string[] {
  return children.flatMap(({ props }) => (props.clickActionData as { id: string } | undefined)?.id ?? []);
}
