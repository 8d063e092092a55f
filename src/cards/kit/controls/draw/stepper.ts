import { faded } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { columns, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Button, ControlLook, Stepper } from '../model';
import { buttonFace } from './buttons';
import { buttonTap, ground, inkOf } from './style';

const END_WIDTH = 36;
const CLEAR_OF_SIGN = 24;

/** A text between two buttons. Each button takes the taps on its half of the whole. */
export function drawStepper(area: Rect, stepper: Stepper, look: ControlLook): SceneNode[] {
  const besideText = (area.width - textWidth(stepper.text, { size: 14, weight: 500 })) / 2;
  const end = Math.min(END_WIDTH, Math.max(area.width / 4.5, Math.min(area.width / 3, besideText)));
  const [first, second] = columns(area, 2) as [Rect, Rect];
  const { theme } = look;
  const color = look.disabled ? theme.disabledText : look.pending ? theme.secondaryText : theme.text;
  const face = (x: number, button: Button): SceneNode[] =>
    buttonFace(rect(x, area.y, end, area.height), button, inkOf(look, button));
  const middle = rect(area.x + end, area.y, area.width - 2 * end, area.height);
  // Right after the minus, a number would read as negative.
  const fits =
    textWidth(stepper.text, { size: 13, weight: 500 }) <= area.width - 2 * Math.max(end, CLEAR_OF_SIGN);
  const content = fits ? stepper.text : (stepper.shortText ?? stepper.text);
  return [
    look.pending ? { ...ground(area, look, faded(look.color, 0.1)), border: look.color } : ground(area, look),
    ...face(area.x, stepper.down),
    text(middle, content, { size: 14, minSize: 10, weight: 500, color, align: 'center' }),
    ...face(area.x + area.width - end, stepper.up),
    ...buttonTap(first, look, stepper.down),
    ...buttonTap(second, look, stepper.up),
  ];
}

export function stepperRow(area: Rect, steppers: Stepper[], look: ControlLook): SceneNode[] {
  return columns(area, steppers.length, area.width > 240 ? 12 : 4).flatMap((cell, at) =>
    drawStepper(cell, steppers[at] as Stepper, look),
  );
}
