import type { WidgetTree } from '../widget-types';
import { areaOf, type Area, type Corners, type Sides } from './props';

/** In dp from the widget's top left. */
export interface TapArea extends Area {
  /** The indices of the node's ancestors and its own, joined by dashes. */
  id: string;
  label: string;
  radius: number;
  clickAction: string;
  clickActionData: Record<string, unknown>;
}

/** In the tree's order, in which Android stacks them and a screen reader visits them. No parent clips them. */
export function tapAreasOf(tree: WidgetTree): TapArea[] {
  const found: TapArea[] = [];
  function visit(node: WidgetTree, id: string, left: number, top: number): void {
    const { props, children = [] } = node;
    if (props.clickAction === undefined && children.length === 0) return;
    const { x, y, width, height } = areaOf(node);
    if (typeof props.clickAction === 'string') {
      found.push({
        id,
        x: left + x,
        y: top + y,
        width,
        height,
        label: (props.accessibilityLabel as string | undefined) ?? '',
        radius: (props.borderRadius as Corners | undefined)?.topLeft ?? 0,
        clickAction: props.clickAction,
        clickActionData: props.clickActionData as Record<string, unknown>,
      });
    }
    const border = (props.borderWidth as Sides<number> | undefined) ?? { left: 0, top: 0 };
    children.forEach((child, at) =>
      visit(child, `${id}-${at}`, left + x + border.left, top + y + border.top),
    );
  }
  visit(tree, '0-0', 0, 0);
  return found;
}

/** The area that a finger at this point presses. */
export function tapAreaAt(tree: WidgetTree, x: number, y: number): TapArea | undefined {
  return tapAreasOf(tree)
    .reverse()
    .find((area) => x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height);
}
