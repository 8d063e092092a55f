import type { Control } from '@/entities/actions';
import { attributeName, attributeText } from '@/entities/attribute-text';
import { stateText } from '@/entities/state-text';
import { numberAttribute, supports } from '@/home-assistant/entity';
import { stepAttribute } from '../amounts';
import type { Choice } from '../choices';
import { commandButton } from '../commands';
import type { Button, SelectModel, SliderModel } from '../model';
import { callOn, settingControl, stepsOn, type Subject } from '../subject';
import { modeChoice } from './climate';

export const FAN_PRESET = modeChoice('preset_mode', 8);

export const FAN_DIRECTION: Choice = {
  ...modeChoice('direction', 4),
  list: ['forward', 'reverse'],
  icons: { forward: 'rotate-right', reverse: 'rotate-left' },
  prefersIcons: true,
};

const MOST_SPEED_BUTTONS = 3;

/** Buttons for a fan with few speeds, and else a slider. */
export function fanSpeed(subject: Subject, style?: string): SelectModel | SliderModel | undefined {
  const { env, entity } = subject;
  if (!supports(entity, 1)) return undefined;
  const step = stepAttribute(subject, 'percentage_step') ?? 1;
  const speeds = Math.round(100 / step);
  const value = entity.state === 'on' ? numberAttribute(entity, 'percentage') : undefined;
  const set = (exact: number): Button & Control => {
    const percentage = wholePercent(exact);
    const text = percentage
      ? attributeText(env, entity, 'percentage', percentage)
      : stateText(env, entity, 'off');
    const becomes = { state: percentage ? 'on' : 'off', attributes: { percentage } };
    const tap = callOn(entity, 'set_percentage', { percentage }, becomes);
    return { ...settingControl(subject, 'percentage', text, tap), text };
  };
  const hasButtons = style ? style === 'buttons' && speeds <= 10 : speeds <= MOST_SPEED_BUTTONS;
  if (!hasButtons) return { kind: 'slider', value: value || undefined, min: 0, max: 100, step, set };

  const current = entity.state === 'off' ? 0 : value && Math.round(value / step);
  const options = Array.from({ length: speeds + 1 }, (_, speed) => ({
    ...set(speed * step),
    icon: speedIcon(speed, speeds),
    selected: speed === current,
  }));
  const steps = stepsOn(entity, {
    attribute: 'percentage',
    service: 'set_percentage',
    field: 'percentage',
    wakes: 'on',
    shown: wholePercent((current ?? 0) * step),
    options: options.map((_, speed) => wholePercent(speed * step)),
  });
  return { kind: 'segments', title: attributeName(env, entity, 'percentage'), options, steps };
}

/** The server rounds up to the next speed, so 67% of three speeds would be the third. */
function wholePercent(exact: number): number {
  return Math.floor(exact + 0.001);
}

function speedIcon(speed: number, speeds: number): string {
  if (speed === 0) return 'fan-off';
  if (speeds === 1) return 'fan';
  return speeds <= MOST_SPEED_BUTTONS ? `fan-speed-${speed}` : `numeric-${speed}`;
}

export function fanOscillation(subject: Subject): SelectModel | undefined {
  const { env, entity } = subject;
  if (!supports(entity, 2)) return undefined;
  const options = [false, true].map((oscillating) =>
    commandButton(subject, {
      icon: oscillating ? 'arrow-oscillating' : 'arrow-oscillating-off',
      phrase: oscillating ? 'control.do.oscillate' : 'control.do.standStill',
      service: 'oscillate',
      data: { oscillating },
      becomes: { attributes: { oscillating } },
      selected: entity.attributes.oscillating === oscillating,
    }),
  );
  return { kind: 'segments', title: attributeName(env, entity, 'oscillating'), options };
}
