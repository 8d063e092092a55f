import type { DrawFeature } from '@/cards/features/draw-feature';
import { drawControl } from '@/cards/kit/controls/draw-control';
import { FINGER } from '@/cards/kit/controls/draw/style';
import type { ControlModel } from '@/cards/kit/controls/model';
import { lookOf, serverButton, type Subject } from '@/cards/kit/controls/subject';
import { linesOf, lineWidth } from '@/cards/kit/layout/block';
import { flowLine, type FlowItem } from '@/cards/kit/layout/flow';
import type { Color, Rect, SceneNode } from '@/scene/nodes';

const GAP = 8;
/** Four zones, with the overhang that a slider takes. */
const SLIDER_WIDTH = 152;
const STEPPER_WIDTH = 100;

function leastWidth(model: ControlModel): number {
  switch (model.kind) {
    case 'buttons':
      return lineWidth(
        model.buttons.map(({ text }) => ({ width: text ? 2 * FINGER : FINGER })),
        4,
      );
    case 'segments':
      return Math.min(SLIDER_WIDTH, model.options.length * FINGER);
    case 'steppers':
      return model.steppers.length * STEPPER_WIDTH;
    case 'slider':
      return model.whenCramped ? STEPPER_WIDTH : SLIDER_WIDTH;
    default:
      return SLIDER_WIDTH;
  }
}

/**
 * Mushroom shows one control at a time, with a button that turns to the next. A widget keeps no such
 * state, so it shows as many as fit, and that button opens the entity's dialog for the others.
 */
export function controlStrip(subject: Subject, models: ControlModel[], color: Color): DrawFeature {
  const look = lookOf(subject, color);
  const more: ControlModel = { kind: 'buttons', buttons: [serverButton(subject, '', 'dots-horizontal')] };
  return (area: Rect): SceneNode[] => {
    const itemOf = (model: ControlModel): FlowItem => ({
      width: leastWidth(model),
      height: area.height,
      grows: model.kind !== 'buttons' || model.buttons.length > 1 || models[0] === model,
      draw: (place) => drawControl(place, model, look),
    });
    const [fitting = []] = linesOf(models.map(itemOf), area.width, GAP);
    const [shown = []] = linesOf(
      fitting.length < models.length ? [...fitting, itemOf(more)] : fitting,
      area.width,
      GAP,
    );
    return flowLine(area, shown, { gap: GAP });
  };
}
