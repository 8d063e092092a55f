import type { WidgetTree } from '../widget-types';
import { cssColor, type Style } from './markup';
import type { Corners, Sides } from './props';

export function frameStyle({ props, children = [] }: WidgetTree): Style {
  const corners = props.borderRadius as Corners | undefined;
  const radius = corners && uniform(corners, 'borderRadius');
  const widths = props.borderWidth as Sides<number> | undefined;
  if ((widths || (radius && props.overflow !== 'hidden')) && children.some(isVisible)) {
    throw new Error(
      'The browser does not reproduce children of a bordered frame, or of an unclipped round one.',
    );
  }
  return {
    // A parent clips each child to the child's own bounds, whatever `overflow` says.
    overflow: 'hidden',
    'background-color': props.backgroundColor === undefined ? undefined : cssColor(props.backgroundColor),
    // The library fills a rounded frame only inside its border.
    'background-clip': widths && radius ? 'padding-box' : undefined,
    'border-radius': radius && Number(radius),
    border:
      widths &&
      `${Number(uniform(widths, 'borderWidth'))}px solid ${cssColor(uniform(props.borderColor as Sides<string>, 'borderColor'))}`,
  };
}

function isVisible({ type, props, children = [] }: WidgetTree): boolean {
  return (
    type !== 'FrameLayoutWidget' ||
    'backgroundColor' in props ||
    'borderWidth' in props ||
    children.some(isVisible)
  );
}

function uniform<T>(parts: Record<string, T> | undefined, name: string): T {
  const values = Object.values(parts ?? {});
  if (values.length !== 4 || new Set(values).size !== 1) {
    throw new Error(`The browser reproduces only a ${name} that is the same all round.`);
  }
  return values[0] as T;
}
