import { neighbour } from '@/entities/neighbour';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { columns, group, whole } from '@/scene/shapes';
import type { StepValue } from '@/scene/tap';
import type { Button, ControlLook, SelectModel } from '../model';
import { buttonFace, drawButton, sharedTextSize } from './buttons';
import { drawStepper } from './stepper';
import { buttonTap, ground, inkOf, inkOn, placesAcross, tapZones, valueBox } from './style';

/** Options show their icon if all have one, and else their text. */
export function segmentedSelect(area: Rect, model: SelectModel, look: ControlLook): SceneNode[] {
  const { options } = model;
  const hasIcons = options.every((option) => option.icon);
  const width = area.width / options.length;
  const isTooLong = ({ text = '' }: Button): boolean =>
    textWidth(text, { size: 12, weight: 500 }) + 8 > width;
  if (options.length > placesAcross(area.width) || (!hasIcons && options.some(isTooLong))) {
    return model.overflow ? drawButton(area, model.overflow, look) : optionCycler(area, model, look);
  }

  const zones = tapZones(area, options.length);
  const size = hasIcons ? undefined : sharedTextSize(options, width);
  const segments = columns(area, options.length).flatMap((cell, at) => {
    const option = options[at] as Button;
    const ink = option.selected ? inkOn(look, option.color, hasIcons ? 1.5 : 3) : inkOf(look, option);
    return [
      ...(option.selected ? [valueBox(cell, look, option.color)] : []),
      ...buttonFace(cell, hasIcons ? { icon: option.icon } : { text: option.text }, ink, size),
      ...buttonTap(zones[at] as Rect, look, option),
    ];
  });
  return [ground(area, look), ...segments];
}

/** Stands for a dropdown, which a widget cannot open: arrows choose the neighbours of the selected option. */
export function optionCycler(area: Rect, model: SelectModel, look: ControlLook): SceneNode[] {
  const { title, options } = model;
  if (options.length === 0) return [];
  const stepper = {
    text: options.find((option) => option.selected)?.text ?? title,
    down: { icon: 'chevron-left', ...arrow(model, -1) },
    up: { icon: 'chevron-right', ...arrow(model, 1) },
  };
  return [group(area, drawStepper(whole(area), stepper, look), { leftToRight: true })];
}

function arrow({ title, options, steps }: SelectModel, by: number): Button {
  const values: StepValue[] = steps?.options ?? options.map((_, at) => String(at));
  const shown = steps?.shown ?? String(options.findIndex((option) => option.selected));
  const next = neighbour(shown, by, values);
  const { label = title, tap } = options[values.indexOf(next ?? shown)] ?? {};
  return { label, tap: steps ? { ...steps, by } : tap, atLimit: next === undefined };
}
