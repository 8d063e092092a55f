import type { CardContext } from '@/cards/core/card';
import { freeTaps, type Target } from '@/cards/kit/actions/free-taps';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { entityIcon } from '@/entities/icon';
import { stateText } from '@/entities/state-text';
import { contains, overlaps } from '@/scene/areas';
import { inkOn } from '@/scene/chart/paint';
import { pill, PILL_HEIGHT } from '@/scene/chart/pill';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { zoneColor } from './overlays';
import type { Point, Viewport } from './projection';
import type { Subject } from './subjects';

const MARKER = 32;
const ZONE_MARKER = 22;
/** Markers on one spot stand side by side, this far apart. */
const FAN = 26;
const MOST_FANNED = 4;

interface Cluster extends Point {
  members: Subject[];
}

interface Caption {
  words: string;
  of: Rect;
}

/** A dot for each subject in view, with its name wherever that covers nothing else. */
export function markers(
  context: CardContext,
  subjects: Subject[],
  viewport: Viewport,
  area: Rect,
): SceneNode[] {
  const { theme } = context;
  const inView = subjects
    .map((subject) => ({ ...viewport.project(subject.place), members: [subject] }))
    .filter(({ x, y }) => contains(area, rect(x, y, 0, 0)));
  const nodes: SceneNode[] = [];
  const targets: Target[] = [];
  const captions: Caption[] = [];
  const taken: Rect[] = [];

  for (const { x, y, members } of clustered(inView.filter(({ members: [first] }) => !first?.isZone))) {
    const shown = members.slice(0, members.length > MOST_FANNED ? MOST_FANNED - 1 : MOST_FANNED);
    const hidden = members.length - shown.length;
    const row = centred(rect(x, y, 0, 0), MARKER + FAN * (shown.length - (hidden ? 0 : 1)), MARKER);
    const spot = (at: number): Rect => ({ ...row, x: row.x + at * FAN, width: MARKER });
    shown.forEach((subject, at) => {
      const { entity, name } = subject;
      const state = stateText(context, entity);
      nodes.push(...dot(context, spot(at), subject.color, faceOf(context, subject)));
      targets.push({
        area: spot(at),
        control: spokenControl(context, undefined, { entityId: entity.entityId, name, state }),
      });
    });
    if (hidden) nodes.push(...dot(context, spot(shown.length), theme.secondaryText, { words: `+${hidden}` }));
    captions.push({ words: shown.map(captionOf).join(', '), of: row });
    taken.push(row);
  }

  const zones = inView.flatMap(({ x, y, members: [zone] }) => {
    const spot = centred(rect(x, y, 0, 0), ZONE_MARKER);
    if (!zone?.isZone) return [];
    // A zone that lies under a marker lends it its name, but only if the marker is really inside.
    const covering = captions.find(({ of }) => overlaps(of, spot));
    if (covering) {
      const middle = centred(covering.of, 0);
      const metres = Math.hypot(middle.x - x, middle.y - y) * viewport.metresPerDp;
      if (metres <= (zone.place.radius ?? 0)) covering.words += ` · ${zone.name}`;
      return [];
    }
    taken.push(spot);
    captions.push({ words: zone.name, of: spot });
    return [
      box(spot, { fill: theme.card, border: zoneColor(zone, theme), radius: ZONE_MARKER / 2 }),
      icon(spot, entityIcon(context, zone.entity), theme.text, 14),
    ];
  });

  const labels = captions.flatMap(({ words, of }) => {
    const reach = (of.height + PILL_HEIGHT) / 2 + 2;
    const sides = [reach, -reach].map((down) =>
      pill(words, of.x + of.width / 2, of.y + of.height / 2 + down, inset(area, 4), theme),
    );
    const free = sides.find(([plate]) => plate && !taken.some((other) => overlaps(other, plate))) ?? [];
    taken.push(...free.slice(0, 1));
    return free;
  });
  return [...zones, ...nodes, ...labels, ...freeTaps(targets, area)];
}

function clustered(singles: Cluster[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const single of singles) {
    const near = clusters.find(({ x, y }) => Math.hypot(x - single.x, y - single.y) < FAN);
    if (near) near.members.push(...single.members);
    else clusters.push({ ...single, members: [...single.members] });
  }
  return clusters;
}

function captionOf({ name, shows }: Subject): string {
  return typeof shows === 'object' ? `${name} · ${shows.reading}` : name;
}

interface Face {
  words?: string;
  icon?: string;
  picture?: (area: Rect) => SceneNode[] | undefined;
}

function faceOf(context: CardContext, { entity, name, shows }: Subject): Face {
  if (shows === 'icon') return { icon: entityIcon(context, entity) };
  const initials = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return {
    words: initials.slice(0, 3).join(''),
    picture: shows ? undefined : (area) => entityPicture(context, entity, area, area.width / 2),
  };
}

function dot({ theme }: CardContext, area: Rect, fill: Color, face: Face): SceneNode[] {
  const inner = inset(area, 2);
  const color = inkOn(fill);
  const style = { size: 12, minSize: 9, weight: 700, color, align: 'center' } as const;
  return [
    box(area, { fill: theme.card, border: theme.divider, radius: MARKER / 2 }),
    box(inner, { fill, radius: inner.width / 2 }),
    ...(face.picture?.(inset(inner, 1.5)) ?? [
      face.icon ? icon(inner, face.icon, color, 18) : text(inner, face.words ?? '', style),
    ]),
  ];
}
