import type { Rect, SceneNode } from '@/scene/nodes';
import type { ControlLook, PairModel, SliderModel } from '../model';
import { sliderStops } from '../slider-stops';
import { drawSlider } from './slider';
import { FINGER, OVERHANG } from './style';

const SECOND_SHARE = 0.35;
const CYCLED_STOPS = 4;

const widthOfZones = (count: number): number => count * FINGER - OVERHANG;

/** Two sliders side by side. Where they cannot both have three zones, the second keeps one. */
export function sliderPair(
  area: Rect,
  { sliders: [first, second] }: PairModel,
  look: ControlLook,
): SceneNode[] {
  const room = area.width - OVERHANG;
  if (room < widthOfZones(2) + widthOfZones(1)) return drawSlider(area, first, look);
  const isRoomy = room >= 2 * widthOfZones(3);
  const width = isRoomy ? Math.max(widthOfZones(3), room * SECOND_SHARE) : widthOfZones(1);
  return [
    ...drawSlider({ ...area, width: room - width }, first, look),
    ...drawSlider(
      { ...area, x: area.x + area.width - width, width },
      isRoomy ? second : cycling(second),
      look,
    ),
  ];
}

/** Each tap moves on to the next stop, and from the last to the first. */
function cycling(slider: SliderModel): SliderModel {
  const stops = sliderStops({ ...slider, skipsMin: true }, CYCLED_STOPS);
  const next =
    stops.find((stop) => stop > (slider.value ?? slider.min) + slider.step) ?? stops[0] ?? slider.max;
  return { ...slider, set: () => slider.set(next) };
}
