import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode, Size, VectorPath } from '@/scene/nodes';
import { centred, group, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
import { DIAMETER, drawStation, type Station } from './station';

/** Column and row. The places are those of the frontend's distribution card. */
const PLACES = {
  aboveGrid: [0, 0],
  solar: [1, 0],
  aboveHome: [2, 0],
  grid: [0, 1],
  home: [2, 1],
  battery: [1, 2],
  belowHome: [2, 2],
} as const;

export type Place = keyof typeof PLACES;

export interface Link {
  from: Place;
  to: Place;
  color: Color;
  amount: number;
}

export interface Diagram {
  stations: Partial<Record<Place, Station>>;
  /** Those between places that are both taken are drawn. */
  links: Link[];
}

type Point = { x: number; y: number };

const LABEL = 20;
const GAP = { usual: 30, least: 12 };
const WIDTH = { most: 420, least: 3 * DIAMETER + 32 };
/** Between lines that run side by side. */
const LANE = 9;
const BEND = 30;

function rowsOf({ stations }: Diagram): number[] {
  return [0, 1, 2].filter((row) =>
    Object.entries(PLACES).some(([place, at]) => at[1] === row && stations[place as Place]),
  );
}

function heightAt(diagram: Diagram, gap: number): number {
  const rows = rowsOf(diagram);
  return rows.length * (DIAMETER + gap) - gap + LABEL * (rows.includes(0) ? 2 : 1);
}

export function diagramHeight(diagram: Diagram, width: number): number {
  return heightAt(diagram, GAP.usual) * Math.min(1, width / WIDTH.least);
}

/** Straight, or around a corner from a station above or below the middle row to one in it. */
function course(from: Point, to: Point, turnsAtEnd: boolean): { d: string; middle: Point; heading: Point } {
  const heading = { x: Math.sign(to.x - from.x), y: Math.sign(to.y - from.y) };
  if (!heading.x || !heading.y) {
    // Off the middle, where two long lines cross.
    const share = Math.abs(to.x - from.x + to.y - from.y) > 2 * DIAMETER ? 0.7 : 0.5;
    const middle = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
    return { d: `M${from.x} ${from.y}L${to.x} ${to.y}`, middle, heading };
  }
  const [upright, level] = turnsAtEnd ? [to, from] : [from, to];
  const [right, down] = [Math.sign(level.x - upright.x), Math.sign(level.y - upright.y)];
  const [x, y] = [upright.x + right * LANE, level.y - down * LANE];
  return {
    d: `M${x} ${upright.y}V${y - down * BEND}Q${x} ${y} ${x + right * BEND} ${y}H${level.x}`,
    middle: { x: x + (right * BEND) / 4, y: y - (down * BEND) / 4 },
    heading: { x: heading.x * Math.SQRT1_2, y: heading.y * Math.SQRT1_2 },
  };
}

/** Nothing can move on a widget, so an arrowhead shows which way something flows. */
function linkPaths(link: Link, centre: (place: Place) => Point): VectorPath[] {
  const { d, middle, heading } = course(centre(link.from), centre(link.to), PLACES[link.from][1] === 1);
  if (!(link.amount > 0)) return [{ d, stroke: faded(link.color, 0.25), strokeWidth: 1 }];
  const corner = (ahead: number, aside: number): string =>
    `${(middle.x + heading.x * ahead - heading.y * aside).toFixed(1)} ${(middle.y + heading.y * ahead + heading.x * aside).toFixed(1)}`;
  return [
    { d, stroke: link.color, strokeWidth: 1.5 },
    { d: `M${corner(4.5, 0)}L${corner(-3.5, 4)}L${corner(-3.5, -4)}Z`, fill: link.color },
  ];
}

function layOut(diagram: Diagram, size: Size, theme: Theme): SceneNode[] {
  const { stations, links } = diagram;
  const rows = rowsOf(diagram);
  const gap = (size.height - heightAt(diagram, 0)) / Math.max(1, rows.length - 1);
  const centre = (place: Place): Point => ({
    x: Math.round(DIAMETER / 2 + (PLACES[place][0] * (size.width - DIAMETER)) / 2),
    y: Math.round(
      (rows.includes(0) ? LABEL : 0) + DIAMETER / 2 + rows.indexOf(PLACES[place][1]) * (DIAMETER + gap),
    ),
  });
  const paths = links
    .filter(({ from, to }) => stations[from] && stations[to])
    .flatMap((link) => linkPaths(link, centre));
  const circles = (Object.keys(PLACES) as Place[]).flatMap((place) => {
    const station = stations[place];
    if (!station) return [];
    const { x, y } = centre(place);
    const area = centred(rect(x, y, 0, 0), DIAMETER);
    const circle = drawStation(area, station, theme);
    if (place === 'home' && stations.belowHome) return circle;
    const isAbove = PLACES[place][1] === 0;
    const line = rect(area.x, isAbove ? area.y - LABEL : area.y + DIAMETER, DIAMETER, LABEL);
    const name = text(line, station.name, {
      size: 12,
      minSize: 10,
      color: theme.secondaryText,
      align: 'center',
    });
    return isAbove ? [name, ...circle] : [...circle, name];
  });
  return [...(paths.length > 0 ? [vector(whole(size), paths)] : []), ...circles];
}

/** In a small area the stations move together first, and then all shrinks. */
export function drawDiagram(area: Rect, diagram: Diagram, theme: Theme): SceneNode[] {
  const scale = Math.min(1, area.width / WIDTH.least, area.height / heightAt(diagram, GAP.least));
  if (!(scale > 0)) return [];
  const size = {
    width: Math.min(WIDTH.most, area.width / scale),
    height: Math.min(heightAt(diagram, GAP.usual), area.height / scale),
  };
  const place = centred(area, size.width * scale, size.height * scale);
  return [group(place, scaled(layOut(diagram, size, theme), scale), { leftToRight: true })];
}
