import { isActive } from '@/entities/active';
import { attributeText } from '@/entities/attribute-text';
import { numberAttribute } from '@/home-assistant/entity';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { amountText, amountValue, type Amount } from '../controls/amounts';
import { drawDial, type DialArc } from '../controls/draw/dial';
import type { ControlLook } from '../controls/model';
import { shareOf } from '../controls/slider-stops';
import type { Subject } from '../controls/subject';
import { iconLabel } from '../text/icon-label';

export interface Target {
  amount: Amount;
  color: Color;
  /** The side of the target on which the device works: below it when it heats or humidifies. */
  works: 'below' | 'above' | 'both';
}

/** What a thermostat or a humidifier shows on its dial. */
export interface TargetDial {
  scale: { min: number; max: number };
  targets: Target[];
  /** What the device is doing, in its colour while it is at work. */
  status: { text: string; color?: Color };
  measured: { attribute: string; icon: string };
  /** The measured value takes the large place, and the target the small one. */
  measuredFirst?: boolean;
}

export function measuredText({ env, entity }: Subject, { measured }: TargetDial): string | undefined {
  const isKnown = numberAttribute(entity, measured.attribute) !== undefined;
  return isKnown ? attributeText(env, entity, measured.attribute) : undefined;
}

export function drawTargetDial(
  square: Rect,
  subject: Subject,
  dial: TargetDial,
  look: ControlLook,
): SceneNode[] {
  return [ring(square, subject, dial, look), ...readout(square, subject, dial, look)];
}

function ring(square: Rect, subject: Subject, dial: TargetDial, { theme, pending }: ControlLook): SceneNode {
  const measured = numberAttribute(subject.entity, dial.measured.attribute);
  const now = measured === undefined ? undefined : shareOf(dial.scale, measured);
  const isOn = isActive(subject.entity);
  const placed = dial.targets.flatMap(({ amount, color, works }) => {
    const value = amountValue(subject, amount);
    return value === undefined
      ? []
      : [{ at: shareOf(dial.scale, value), color: isOn ? color : theme.disabledText, works }];
  });
  const arcs = placed.flatMap(({ at, color, works }): DialArc[] => {
    const zone = {
      from: works === 'above' ? at : 0,
      to: works === 'below' ? at : 1,
      color: faded(color, pending ? 0.25 : 0.5),
    };
    const hasWork = now !== undefined && !pending && now >= zone.from && now <= zone.to;
    return hasWork ? [zone, { from: Math.min(at, now), to: Math.max(at, now), color }] : [zone];
  });
  return drawDial(square, {
    track: faded(theme.disabledText, 0.3),
    arcs: isOn ? arcs : [],
    handles: placed,
    marker: now === undefined ? undefined : { at: now, color: faded(theme.text, 0.5) },
  });
}

function readout(
  square: Rect,
  subject: Subject,
  dial: TargetDial,
  { theme, pending }: ControlLook,
): SceneNode[] {
  const side = square.width;
  const quantities = dial.targets.map(({ amount }) =>
    amountText(subject, amount, amountValue(subject, amount)),
  );
  const target = quantities
    .map((each, at) => (at < quantities.length - 1 ? each.value : each.text))
    .join(' – ');
  const measured = measuredText(subject, dial);
  const swaps = measured !== undefined && (dial.measuredFirst || !target);
  const [large, small] = swaps ? [measured, target] : [target, measured];

  const largeSize = Math.round(side * 0.19);
  const smallSize = Math.min(16, Math.max(12, Math.round(side * 0.075)));
  const middle = centred(square, side * 0.7, largeSize * 1.3);
  const line = (y: number): Rect => rect(square.x + side * 0.17, y, side * 0.66, smallSize * 1.4);
  const style = { size: smallSize, minSize: 10, weight: 500, color: theme.text, align: 'center' } as const;
  const footnote = iconLabel({
    icon: swaps ? 'target' : dial.measured.icon,
    label: small,
    iconSize: smallSize,
    gap: 2,
    style,
  });
  const below = line(middle.y + middle.height);
  return [
    text(line(middle.y - smallSize * 1.4), dial.status.text, {
      ...style,
      color: dial.status.color ?? theme.text,
    }),
    ...(large
      ? [
          text(middle, large, {
            size: largeSize,
            minSize: 10,
            color: pending ? theme.secondaryText : theme.text,
            align: 'center',
          }),
        ]
      : []),
    ...(small ? footnote.draw(centred(below, Math.min(below.width, footnote.width), below.height)) : []),
  ];
}
