import { escaped } from '@/platform/tree-html/markup';
import { opacityOf } from '@/scene/color';
import { hexIn, type Mode } from '@/scene/modes';
import type { Color, Gradient, Hex, VectorNode, VectorPath } from '@/scene/nodes';
import { rounded } from './areas';

/** Android rounds an SVG's own size up to whole units before it fits the view, so the units are small. */
const UNITS_PER_DP = 8;

/** Commands and numbers only, which leaves out a path with NaN or Infinity in it. */
const PATH_DATA = /^\s*m[mlhvcsqtaze\d\s.,+-]+$/i;

type Attributes = Record<string, string | number | undefined>;

/** Undefined if no path can be drawn. */
export function svgOf(
  { width, height, zoom = 1, paths }: VectorNode,
  mode: Mode = 'light',
): string | undefined {
  const gradients: string[] = [];
  function paint(name: 'fill' | 'stroke', value: Color | Gradient | undefined): Attributes {
    if (!value) return { [name]: 'none' };
    if (!isGradient(value)) return colorAttributes(name, `${name}-opacity`, hexIn(mode, value));
    const id = `g${gradients.length}`;
    gradients.push(gradientTag(id, value, mode));
    return { [name]: `url(#${id})` };
  }

  const drawn = paths.filter(isFinitePath).map((path) =>
    tag('path', {
      d: path.d,
      ...paint('fill', path.fill),
      ...(path.stroke && { ...paint('stroke', path.stroke), ...strokeAttributes(path) }),
    }),
  );
  if (drawn.length === 0 || !(zoom > 0)) return undefined;
  return tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: Math.ceil(width * UNITS_PER_DP),
      height: Math.ceil(height * UNITS_PER_DP),
      viewBox: `0 0 ${rounded(width / zoom)} ${rounded(height / zoom)}`,
      preserveAspectRatio: 'none',
    },
    (gradients.length > 0 ? tag('defs', {}, gradients.join('')) : '') + drawn.join(''),
  );
}

export function isGradient(paint: VectorPath['fill']): paint is Gradient {
  return typeof paint === 'object' && 'stops' in paint;
}

function isFinitePath({ d, fill, stroke, strokeWidth = 1, dash = [] }: VectorPath): boolean {
  const numbersOf = (paint: VectorPath['fill']): number[] =>
    isGradient(paint)
      ? [paint.from.x, paint.from.y, paint.to.x, paint.to.y, ...paint.stops.map((stop) => stop.offset)]
      : [];
  return (
    PATH_DATA.test(d) &&
    [strokeWidth, ...dash, ...numbersOf(fill), ...numbersOf(stroke)].every(Number.isFinite)
  );
}

function strokeAttributes({ strokeWidth, cap, dash }: VectorPath): Attributes {
  return {
    'stroke-width': strokeWidth,
    'stroke-linecap': cap,
    'stroke-linejoin': 'round',
    'stroke-dasharray': dash?.length ? dash.join(' ') : undefined,
  };
}

function gradientTag(id: string, { from, to, stops }: Gradient, mode: Mode): string {
  const ends = { x1: rounded(from.x), y1: rounded(from.y), x2: rounded(to.x), y2: rounded(to.y) };
  const content = stops.map(({ offset, color }) =>
    tag('stop', { offset, ...colorAttributes('stop-color', 'stop-opacity', hexIn(mode, color)) }),
  );
  return tag('linearGradient', { id, gradientUnits: 'userSpaceOnUse', ...ends }, content.join(''));
}

/** SVG 1.1, which Android's renderer follows, keeps the opacity apart from the colour. */
function colorAttributes(colorName: string, opacityName: string, color: Hex): Attributes {
  const opacity = color.length === 9 ? opacityOf(color).toFixed(3) : undefined;
  return { [colorName]: color.slice(0, 7), [opacityName]: opacity };
}

function tag(name: string, attributes: Attributes, content: string = ''): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${escaped(String(value))}"`,
  );
  return `<${name}${written.join('')}${content ? `>${content}</${name}>` : '/>'}`;
}
