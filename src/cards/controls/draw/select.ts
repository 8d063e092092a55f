import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { columns, group, whole } from '@/scene/shapes';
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
export function optionCycler(area: Rect, { title, options }: SelectModel, look: ControlLook): SceneNode[] {
  const at = options.findIndex((option) => option.selected);
  const previous = options.at(Math.max(at, 0) - 1);
  const next = options[(at + 1) % options.length];
  if (!previous || !next) return [];
  const stepper = {
    text: options[at]?.text ?? title,
    down: { icon: 'chevron-left', label: previous.label, tap: previous.tap },
    up: { icon: 'chevron-right', label: next.label, tap: next.tap },
  };
  return [group(area, drawStepper(whole(area), stepper, look), { leftToRight: true })];
}
