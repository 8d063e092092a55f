import { namedColor } from '@/entities/color';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, columns, rect } from '@/scene/shapes';
import type { ControlLook, SwitchModel } from '../model';
import { buttonFace } from './buttons';
import { buttonTap, ground, inkOn, valueBox } from './style';

function trackColor({ on }: SwitchModel, look: ControlLook): Color {
  return on && !look.disabled ? faded(look.color, 0.2) : look.theme.control;
}

/** Fills the area, with a handle half as wide. */
export function wideSwitch(area: Rect, model: SwitchModel, look: ControlLook): SceneNode[] {
  const handle = columns(area, 2)[model.on ? 1 : 0] as Rect;
  const color = model.on ? look.color : (namedColor(look.theme, 'state-inactive') ?? look.theme.disabledText);
  return [
    ground(area, look, trackColor(model, look)),
    valueBox(handle, look, color),
    ...buttonFace(handle, model, inkOn(look, color, 1.5)),
    ...buttonTap(area, look, model),
  ];
}

/** The small switch of a list row, centred in the area, all of which takes the tap. */
export function smallSwitch(area: Rect, model: SwitchModel, look: ControlLook): SceneNode[] {
  const track = centred(area, Math.min(44, area.width), 24);
  const thumb = rect(model.on ? track.x + track.width - 21 : track.x + 3, track.y + 3, 18, 18);
  const color = model.on && !look.disabled ? look.color : look.theme.secondaryText;
  return [
    box(track, {
      fill: trackColor(model, look),
      border: faded(color, look.disabled ? 0.2 : 0.6),
      radius: 12,
    }),
    valueBox(thumb, { ...look, radius: 9 }, color),
    ...buttonTap(area, look, model),
  ];
}
