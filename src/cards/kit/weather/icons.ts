import { lookUp } from '@/look-up';
import { icon } from '@/scene/icon';
import type { Color, Gradient, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { centred, vector } from '@/scene/shapes';
import { byMode, type Theme } from '@/scene/theme';

/** The side of the square on which every icon is drawn. */
const GRID = 48;

type Shades = [top: Color, bottom: Color];

interface Paints {
  cloud: Shades;
  backCloud: Shades;
  moon: Shades;
  snow: Color;
  air: Color;
}

function paintsOf(theme: Theme): Paints {
  return {
    cloud: [byMode(theme, '#d3dfec', '#f6f9fc'), byMode(theme, '#a7bacf', '#c2cfde')],
    backCloud: [byMode(theme, '#93a6bc', '#94a5ba'), byMode(theme, '#73879f', '#687b93')],
    moon: [byMode(theme, '#9db4f5', '#fff3c2'), byMode(theme, '#6c80dc', '#f2d77e')],
    snow: byMode(theme, '#5bb8ea', '#cdebff'),
    air: byMode(theme, '#7f9bb8', '#b4c7db'),
  };
}

const SUN: Shades = ['#ffd84a', '#ffa318'];
const RAIN = '#2f9bf4';

/** Numbers in a path, rounded so that the SVG stays short. */
const path = (parts: TemplateStringsArray, ...values: number[]): string =>
  parts.map((part, at) => part + (at < values.length ? Number(values[at]?.toFixed(2)) : '')).join('');

function shaded([from, to]: Shades, top: number, bottom: number): Gradient {
  const stops = [from, to].map((color, offset) => ({ offset, color }));
  return { from: { x: 0, y: top }, to: { x: 0, y: bottom }, stops };
}

const disc = (x: number, y: number, r: number): string =>
  path`M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const line = (d: string, stroke: Color, strokeWidth: number = 2.6): VectorPath => ({
  d,
  stroke,
  strokeWidth,
  cap: 'round',
});

function spokes(x: number, y: number, inner: number, outer: number, count: number): string {
  return Array.from({ length: count }, (_, at) => {
    const [sin, cos] = [Math.sin((2 * Math.PI * at) / count), Math.cos((2 * Math.PI * at) / count)];
    return path`M${x + inner * sin} ${y - inner * cos}L${x + outer * sin} ${y - outer * cos}`;
  }).join('');
}

const sun = (x: number, y: number, r: number): VectorPath[] => [
  line(spokes(x, y, 1.45 * r, 1.85 * r, 8), '#ffb728', 0.27 * r),
  { d: disc(x, y, r), fill: shaded(SUN, y - r, y + r) },
];

const moon = (x: number, y: number, r: number, paints: Paints): VectorPath => ({
  d: path`M${x - 0.1 * r} ${y - r}a${r} ${r} 0 1 0 ${1.1 * r} ${1.1 * r}a${0.8 * r} ${0.8 * r} 0 0 1 ${-1.1 * r} ${-1.1 * r}z`,
  fill: shaded(paints.moon, y - r, y + r),
});

const star = (x: number, y: number, r: number, paints: Paints): VectorPath => ({
  d: path`M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`,
  fill: paints.moon[0],
});

/** From the left end of its flat base. At scale 1 it is 38 wide and 26 high. */
const cloud = (x: number, y: number, k: number, shades: Shades): VectorPath => ({
  d: path`M${x} ${y}a${7.5 * k} ${7.5 * k} 0 0 1 ${-0.8 * k} ${-15 * k}a${11 * k} ${11 * k} 0 0 1 ${21.4 * k} ${-2.6 * k}a${8.8 * k} ${8.8 * k} 0 0 1 ${1.4 * k} ${17.6 * k}z`,
  fill: shaded(shades, y - 26 * k, y),
});

const overhead = (shades: Shades): VectorPath => cloud(13, 31, 1, shades);
const drops = (xs: number[], length: number): VectorPath =>
  line(xs.map((x) => path`M${x} 35.5l${-0.32 * length} ${length}`).join(''), RAIN);
const flakes = (points: [number, number][], paints: Paints): VectorPath =>
  line(points.map(([x, y]) => spokes(x, y, 0, 3.2, 6)).join(''), paints.snow, 1.4);
const BOLT: VectorPath = { d: 'M24.5 23l-6.5 12h5.2l-2.2 11 10-14.5h-5.6l4-8.5z', fill: shaded(SUN, 23, 46) };

const clearNight = (p: Paints): VectorPath[] => [
  moon(23, 25, 15, p),
  star(34, 13, 4.5, p),
  star(41, 20, 2.6, p),
];

const DRAWINGS: Record<string, (paints: Paints, isNight: boolean) => VectorPath[]> = {
  sunny: (p, isNight) => (isNight ? clearNight(p) : sun(24, 24, 10.5)),
  'clear-night': clearNight,
  partlycloudy: (p, isNight) => [
    ...(isNight ? [moon(32, 18, 11, p)] : sun(31, 18, 7.6)),
    cloud(11, 39, 0.9, p.cloud),
  ],
  cloudy: (p) => [cloud(23, 29, 0.72, p.backCloud), cloud(11, 38, 0.95, p.cloud)],
  fog: (p) => [cloud(13, 30, 1, p.cloud), line('M8 35.5h22M35 35.5h5M13 41.5h4M22 41.5h14', p.air)],
  rainy: (p) => [overhead(p.cloud), drops([17, 25, 33], 5.5)],
  pouring: (p) => [overhead(p.backCloud), drops([15, 22, 29, 36], 9)],
  snowy: (p) => [
    overhead(p.cloud),
    flakes(
      [
        [14.5, 38],
        [24, 41],
        [33.5, 38],
      ],
      p,
    ),
  ],
  'snowy-rainy': (p) => [overhead(p.cloud), drops([15.5, 34], 5.5), flakes([[24, 39.5]], p)],
  hail: (p) => [
    overhead(p.backCloud),
    { d: [15, 20, 25, 30, 35].map((x, at) => disc(x - 1, at % 2 ? 42.5 : 36.5, 2)).join(''), fill: p.snow },
  ],
  lightning: (p) => [overhead(p.backCloud), BOLT],
  'lightning-rainy': (p) => [overhead(p.backCloud), drops([14, 36], 6), BOLT],
  windy: (p) => [
    line('M6 19h20a5 5 0 1 0-4.7-6.7M6 26h31a5 5 0 1 0-4.7-6.7M10 33h17a4.2 4.2 0 1 1-4 5.6', p.air, 3),
  ],
  'windy-variant': (p) => [
    cloud(13, 29, 0.95, p.cloud),
    line('M6 34.5h30a3.6 3.6 0 1 1-3.4 4.8M11 40.5h14', p.air),
  ],
};

/** A condition's icon, as large as fits the area. `exceptional` and unknown conditions get a plain sign. */
export function weatherIcon(
  area: Rect,
  condition: string | undefined,
  isNight: boolean,
  theme: Theme,
): SceneNode {
  const side = Math.min(area.width, area.height);
  const draw = lookUp(DRAWINGS, condition ?? '');
  if (draw)
    return {
      ...vector(centred(area, side), draw(paintsOf(theme), isNight)),
      zoom: side / GRID,
    };
  return condition === 'exceptional'
    ? icon(area, 'alert-circle-outline', theme.warning, 0.75 * side)
    : icon(area, 'cloud-question-outline', theme.secondaryText, 0.75 * side);
}
