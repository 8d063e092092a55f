import { controlArea } from '@/cards/kit/actions/control';
import { FINE_ENOUGH } from '@/cards/kit/controls/draw/slider';
import { fingersAcross } from '@/cards/kit/controls/draw/style';
import type { SliderModel } from '@/cards/kit/controls/model';
import { markScale, sliderStops } from '@/cards/kit/controls/slider-stops';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, columns, group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';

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
const END_ROOM = 16;

/** The values of the zones from the start of the track, if there is room for enough of them. */
function stopsOf(track: Rect, slider: SliderModel): number[] {
  const stops = sliderStops(slider, fingersAcross(track.width));
  return stops.length < (slider.whenCramped ? FINE_ENOUGH : 2) ? [] : stops;
}

/** How far along the track a value is drawn, which is within the zone that sets it. */
function distanceScale(track: Rect, slider: SliderModel): (value: number) => number {
  const stops = stopsOf(track, slider);
  return markScale(slider, stops, {
    start: 0,
    end: track.width - END_ROOM,
    zoneWidth: track.width / stops.length,
  });
}

/** The fill ends within `track`, under the zone that sets it, and takes the whole card when it is full. */
export function levelFill(
  card: Rect,
  track: Rect,
  { share, color, slider, fromRight }: Level,
  radius: number,
): SceneNode[] {
  const before = fromRight ? card.width - track.x - track.width : track.x;
  const hasZones = slider && stopsOf(track, slider).length > 0;
  const distance = hasZones ? distanceScale(track, slider)(slider.value ?? slider.min) : share * track.width;
  const width = share >= 1 ? card.width : before + distance;
  const fill = box({ ...card, x: fromRight ? card.width - width : card.x, width }, { fill: color });
  return share > 0 ? [group(card, [fill], { clip: radius })] : [];
}

/** Tap zones across the track, with a dot for the value of each. */
export function levelZones(track: Rect, { slider, fromRight }: Level, theme: Theme): SceneNode[] {
  if (!slider) return [];
  const stops = stopsOf(track, slider);
  const distanceOf = distanceScale(track, slider);
  const zones = columns(track, stops.length);
  return (fromRight ? zones.reverse() : zones).flatMap((zone, at) => {
    const stop = stops[at] as number;
    const x = track.x + (fromRight ? track.width - distanceOf(stop) : distanceOf(stop));
    return [
      box(rect(x - DOT / 2, track.y + track.height - 7, DOT, DOT), {
        fill: faded(theme.text, 0.35),
        radius: DOT / 2,
      }),
      ...controlArea(zone, slider.set(stop), 8),
    ];
  });
}
