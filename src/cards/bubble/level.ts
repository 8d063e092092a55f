import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, columns, group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { FINE_ENOUGH } from '../controls/draw/slider';
import { fingersAcross } from '../controls/draw/style';
import type { SliderModel } from '../controls/model';
import { shareOf, sliderStops } from '../controls/slider-stops';
import { controlArea } from '../parts/control';

/** A slider that fills the whole card. */
export interface Level {
  /** From 0 to 1. */
  share: number;
  color: Color;
  /** Absent where the level is only shown. */
  slider?: SliderModel;
  /** It starts at the right edge. */
  fromRight?: boolean;
}

const DOT = 3;

/** The fill ends within `track`, under the zone that sets it, and takes the whole card when it is full. */
export function levelFill(
  card: Rect,
  track: Rect,
  { share, color, fromRight }: Level,
  radius: number,
): SceneNode[] {
  const before = fromRight ? card.width - track.x - track.width : track.x;
  const width = share >= 1 ? card.width : before + share * track.width;
  const fill = box({ ...card, x: fromRight ? card.width - width : card.x, width }, { fill: color });
  return share > 0 ? [group(card, [fill], { clip: radius })] : [];
}

/** Tap zones across the track, with a dot for the value of each. */
export function levelZones(track: Rect, { slider, fromRight }: Level, theme: Theme): SceneNode[] {
  const stops = slider ? sliderStops(slider, fingersAcross(track.width)) : [];
  if (!slider || stops.length < (slider.whenCramped ? FINE_ENOUGH : 2)) return [];
  const ordered = fromRight ? [...stops].reverse() : stops;
  return columns(track, stops.length).flatMap((zone, at) => {
    const stop = ordered[at] as number;
    const share = shareOf(slider, stop);
    const x = track.x + Math.min(track.width - 16, (fromRight ? 1 - share : share) * track.width);
    return [
      box(rect(x - DOT / 2, track.y + track.height - 7, DOT, DOT), {
        fill: faded(theme.text, 0.35),
        radius: DOT / 2,
      }),
      ...controlArea(zone, slider.set(stop), 8),
    ];
  });
}
