import type { Rect, SceneNode } from '@/scene/nodes';
import { buttonRow, drawButton, swatchRow } from './draw/buttons';
import { optionCycler, segmentedSelect } from './draw/select';
import { drawSlider } from './draw/slider';
import { sliderPair } from './draw/slider-pair';
import { stepperRow } from './draw/stepper';
import { FINGER } from './draw/style';
import { wideSwitch } from './draw/switch';
import type { ControlLook, ControlModel, RowModel } from './model';

const GAP = 12;

/**
 * Fills the area with a control, or with nothing where there is none. Tap areas are 40 dp high
 * around a lower area, and reach up to 8 dp past its end: leave that room free.
 */
export function drawControl(area: Rect, model: ControlModel | undefined, look: ControlLook): SceneNode[] {
  if (!model || area.width < FINGER / 2) return [];
  switch (model.kind) {
    case 'switch':
      return wideSwitch(area, model, look);
    case 'buttons':
      return buttonRow(area, model.buttons, look);
    case 'swatches':
      return swatchRow(area, model.buttons, look);
    case 'segments':
      return segmentedSelect(area, model, look);
    case 'cycler':
      return optionCycler(area, model, look);
    case 'slider':
      return drawSlider(area, model, { ...look, color: model.color ?? look.color });
    case 'steppers':
      return stepperRow(area, model.steppers, look);
    case 'pair':
      return sliderPair(area, model, look);
    case 'row':
      return drawRow(area, model, look);
  }
}

function drawRow(area: Rect, { main, trailing }: RowModel, look: ControlLook): SceneNode[] {
  const side = Math.max(FINGER, area.height);
  const width = area.width - side - GAP;
  if (width < 2 * FINGER) return drawControl(area, main, look);
  return [
    ...drawControl({ ...area, width }, main, look),
    ...drawButton({ ...area, x: area.x + width + GAP, width: side }, trailing, look),
  ];
}
