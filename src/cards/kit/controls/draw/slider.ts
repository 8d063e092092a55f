import { sumBy } from '@/libraries/es-toolkit';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, group, rect, vector, whole } from '@/scene/shapes';
import type { ControlLook, SliderModel } from '../model';
import { markScale, sliderStops } from '../slider-stops';
import { stepperRow } from './stepper';
import { buttonTap, fingersAcross, ground, OVERHANG, radiusOf, tapZones, valueBox } from './style';

const HANDLE_ROOM = 14;
const CURSOR_WIDTH = 11;
export const FINE_ENOUGH = 6;

type PlaceOf = (value: number) => number;

/** A bar of tap zones, each of which sets the value that its dot marks. */
export function drawSlider(area: Rect, model: SliderModel, look: ControlLook): SceneNode[] {
  const stops = sliderStops(model, fingersAcross(area.width + OVERHANG));
  if (model.whenCramped && stops.length < FINE_ENOUGH)
    return stepperRow(area, model.whenCramped.steppers, look);
  const bar = whole(area);
  const zones = tapZones(bar, stops.length);
  const start = (model.gradient ? CURSOR_WIDTH : HANDLE_ROOM) / 2;
  const placeOf = markScale(model, stops, { start, end: bar.width - start, zoneWidth: zones[0]?.width ?? 0 });
  const drawn = model.gradient
    ? gradientBar(bar, model, placeOf, model.gradient, look)
    : filledBar(bar, model, placeOf, stops, look);
  const taps = zones.flatMap((zone, at) => buttonTap(zone, look, model.set(stops[at] as number)));
  const direction = { leftToRight: !!model.gradient };
  // The zones' group holds their overhang, so that mirroring takes it to the other end.
  const reach = { ...area, width: sumBy(zones, ({ width }) => width) };
  return [group(area, drawn, direction), group(reach, taps, direction)];
}

function filledBar(
  bar: Rect,
  model: SliderModel,
  placeOf: PlaceOf,
  stops: number[],
  look: ControlLook,
): SceneNode[] {
  const endOf = (value: number): number => placeOf(value) + HANDLE_ROOM / 2;
  const markAt = (value: number): Rect => rect(endOf(value) - HANDLE_ROOM, 0, HANDLE_ROOM, bar.height);
  const { value } = model;
  const filled = value === undefined ? 0 : endOf(value);
  const radius = radiusOf(look, bar);
  const dots = stops
    .filter((stop) => !look.disabled && Math.abs(endOf(stop) - filled) > HANDLE_ROOM / 2)
    .map((stop) => {
      const fill = endOf(stop) < filled ? '#ffffff99' : faded(look.color, 0.6);
      return box(centred(markAt(stop), 4), { fill, radius: 2 });
    });
  const fill = (shown: number): SceneNode[] => [
    valueBox({ ...bar, width: filled }, { ...look, radius: Math.min(radius, 8) }),
    box(centred(markAt(shown), 4, bar.height / 2), { fill: '#ffffff', radius: 2 }),
  ];
  return [
    ground(bar, look, look.disabled ? undefined : faded(look.color, 0.2)),
    ...(value === undefined ? [] : [group(bar, fill(value), { clip: radius })]),
    ...dots,
  ];
}

function gradientBar(
  bar: Rect,
  model: SliderModel,
  placeOf: PlaceOf,
  colors: Color[],
  look: ControlLook,
): SceneNode[] {
  const opacity = look.disabled ? 0.2 : look.pending ? 0.5 : 1;
  const stops = colors.map((color, at) => ({
    offset: at / (colors.length - 1),
    color: faded(color, opacity),
  }));
  const fill = { from: { x: 0, y: 0 }, to: { x: bar.width, y: 0 }, stops };
  const track = vector(bar, [{ d: `M0 0H${bar.width}V${bar.height}H0Z`, fill }]);
  const cursor = (value: number): SceneNode[] => {
    const area = rect(placeOf(value) - CURSOR_WIDTH / 2, 0, CURSOR_WIDTH, bar.height);
    return [
      box(area, { fill: '#ffffff', border: '#00000033', radius: 4 }),
      box(centred(area, 3, bar.height / 2), { fill: '#5e5e5e', radius: 1.5 }),
    ];
  };
  return [
    group(bar, [track, ...(model.value === undefined ? [] : cursor(model.value))], {
      clip: radiusOf(look, bar),
    }),
  ];
}
