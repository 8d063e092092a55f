import { controlArea } from '@/cards/kit/actions/control';
import { drawControl } from '@/cards/kit/controls/draw-control';
import { buttonTap, FINGER, inkOf } from '@/cards/kit/controls/draw/style';
import type { Button, ControlLook, ControlModel } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import type { FlowItem } from '@/cards/kit/layout/flow';
import { iconLabel } from '@/cards/kit/text/icon-label';
import type { Control } from '@/entities/actions';
import type { Color } from '@/scene/nodes';
import { box, centred, inset } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { accentColor } from './colors';

/** An item is drawn this much lower, on each side, than its tap area. */
const MARGIN = 2;
const RADIUS = FINGER / 2 - MARGIN;
const PADDING = 10;

export interface Capsule {
  icon?: string;
  label?: string;
  fill?: Color;
  ink?: Color;
  border?: Color;
  grows?: boolean;
  control?: Control;
}

export function capsuleItem(
  theme: Theme,
  { icon, label, fill, ink, border, grows, control }: Capsule,
): FlowItem {
  const style = { size: 12, minSize: 11, weight: 500, color: ink ?? theme.text } as const;
  const face = iconLabel({ icon, label, style, iconSize: label ? 16 : 20, gap: 4 });
  return {
    width: Math.max(FINGER, face.width + 2 * (label ? PADDING + MARGIN : 0)),
    height: FINGER,
    grows,
    draw: (area) => [
      ...(fill ? [box(inset(area, MARGIN), { fill, border, radius: RADIUS })] : []),
      ...face.draw(centred(area, Math.min(face.width, area.width - PADDING), area.height)),
      ...controlArea(area, control, FINGER / 2),
    ],
  };
}

/** Controls stand on the ground of a bubble, so theirs is that of an ordinary card. */
function bubbleLook(subject: Subject, color?: Color): ControlLook {
  const { theme } = subject.env;
  return {
    ...lookOf(subject, color ?? accentColor(theme)),
    theme: { ...theme, control: theme.card },
    radius: RADIUS,
  };
}

export function buttonItem(subject: Subject, button: Button, fill?: Color): FlowItem {
  const look = bubbleLook(subject);
  const item = capsuleItem(look.theme, { icon: button.icon, fill, ink: inkOf(look, button) });
  return { ...item, draw: (area) => [...item.draw(area), ...buttonTap(area, look, button)] };
}

export function controlItem(subject: Subject, model: ControlModel, color?: Color): FlowItem {
  // A slider's zones can reach past its end.
  const overhang = model.kind === 'slider' ? 6 : 0;
  return {
    width: model.kind === 'slider' ? 4 * FINGER + 2 * MARGIN : model.kind === 'steppers' ? 112 : 136,
    height: FINGER,
    grows: true,
    draw: (area) =>
      drawControl(
        inset({ ...area, width: area.width - overhang }, MARGIN),
        model,
        bubbleLook(subject, color),
      ),
  };
}
