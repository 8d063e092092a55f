import { stateColor } from '@/entities/color';
import { deviceClassOf } from '@/entities/domains';
import { lookUp } from '@/look-up';
import { domainOf, numberAttribute, supports, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { amountSlider, amountText, type Amount } from '../amounts';
import { commandButtons, type Commands } from '../commands';
import { entityOption } from '../entity-options';
import type { ControlModel, SelectModel, SliderModel } from '../model';
import { isAssumed, stepsOn, type Subject } from '../subject';
import { toggleSwitch } from './toggle';

// Covers and valves share their states and feature bits, and name their services alike.

const SIDEWAYS = ['awning', 'curtain', 'door', 'gate'];
const USUAL_FAVORITES = [0, 25, 75, 100];
const PERCENT = { min: 0, max: 100, step: 1 };

type MotorIcons = [open: string, close: string];

const CLASS_ICONS: Record<string, MotorIcons> = {
  awning: ['arrow-down', 'arrow-up'],
  door: ['door-open', 'door-closed'],
  gate: ['gate-open', 'gate'],
};

function motorIcons(entity: EntityState): MotorIcons {
  return lookUp(CLASS_ICONS, deviceClassOf(entity)) ?? plainMotorIcons(entity);
}

/** Custom cards tell only whether a cover moves sideways. */
export function plainMotorIcons(entity: EntityState): MotorIcons {
  if (domainOf(entity.entityId) === 'valve') return ['valve-open', 'valve-closed'];
  return SIDEWAYS.includes(deviceClassOf(entity) ?? '')
    ? ['arrow-expand-horizontal', 'arrow-collapse-horizontal']
    : ['arrow-up', 'arrow-down'];
}

export function motorCommands(
  entity: EntityState,
  [openIcon, closeIcon]: MotorIcons = motorIcons(entity),
): Commands {
  const noun = domainOf(entity.entityId);
  const position = numberAttribute(entity, 'current_position');
  const canMove = (moving: string, endState: string, endPosition: number): boolean =>
    isAssumed(entity) ||
    (entity.state !== moving &&
      (position === undefined ? entity.state !== endState : position !== endPosition));
  return {
    open: {
      icon: openIcon,
      phrase: 'action.open',
      service: `open_${noun}`,
      supported: supports(entity, 1),
      enabled: canMove('opening', 'open', 100),
      becomes: { state: 'opening' },
    },
    stop: {
      icon: 'stop',
      phrase: 'control.do.stop',
      service: `stop_${noun}`,
      supported: supports(entity, 8),
    },
    close: {
      icon: closeIcon,
      phrase: 'action.close',
      service: `close_${noun}`,
      supported: supports(entity, 2),
      enabled: canMove('closing', 'closed', 0),
      becomes: { state: 'closing' },
    },
  };
}

export function tiltCommands(entity: EntityState): Commands {
  const isOff = (end: number): boolean =>
    isAssumed(entity) || entity.attributes.current_tilt_position !== end;
  return {
    open: {
      icon: 'arrow-top-right',
      phrase: 'control.do.openTilt',
      service: 'open_cover_tilt',
      supported: supports(entity, 16),
      enabled: isOff(100),
    },
    stop: {
      icon: 'stop',
      phrase: 'control.do.stopTilt',
      service: 'stop_cover_tilt',
      supported: supports(entity, 64),
    },
    close: {
      icon: 'arrow-bottom-left',
      phrase: 'control.do.closeTilt',
      service: 'close_cover_tilt',
      supported: supports(entity, 32),
      enabled: isOff(0),
    },
  };
}

/** A valve at rest whose state is known is a switch. */
export function valveOpenClose(subject: Subject): ControlModel | undefined {
  const { entity } = subject;
  const isPlain = ['open', 'closed'].includes(entity.state) && !isAssumed(entity);
  return isPlain && supports(entity, 1) && supports(entity, 2)
    ? toggleSwitch(subject)
    : commandButtons(subject, motorCommands(entity), ['close', 'stop', 'open']);
}

export function positionAmount(entity: EntityState): Amount | undefined {
  if (!supports(entity, 4)) return undefined;
  const service = `set_${domainOf(entity.entityId)}_position`;
  return { ...PERCENT, attribute: 'current_position', service, field: 'position' };
}

export function tiltAmount(entity: EntityState): Amount | undefined {
  if (!supports(entity, 128)) return undefined;
  return {
    ...PERCENT,
    attribute: 'current_tilt_position',
    service: 'set_cover_tilt_position',
    field: 'tilt_position',
  };
}

/** The bar is the part that is closed, as a curtain drawn across the track. */
export function positionSlider(subject: Subject): SliderModel | undefined {
  const amount = positionAmount(subject.entity);
  if (!amount) return undefined;
  const slider = amountSlider(subject, amount);
  return {
    ...slider,
    value: 100 - (slider.value ?? 0),
    color: subject.entity.state === 'closed' ? stateColor(subject.env, subject.entity, 'open') : undefined,
    set: (closed) => slider.set(100 - closed),
  };
}

export function favoritePositions(subject: Subject, amount: Amount | undefined): SelectModel | undefined {
  if (!amount) return undefined;
  const slider = amountSlider(subject, amount);
  const stored = entityOption(
    subject,
    `favorite_${amount.field}s`,
    v.array(v.pipe(v.number(), v.minValue(0), v.maxValue(100))),
  );
  const positions = [...new Set(stored ?? USUAL_FAVORITES)];
  const options = positions.map((position) => ({
    ...slider.set(position),
    text: amountText(subject, amount, position).text,
    selected: position === slider.value,
  }));
  const title = amountText(subject, amount, slider.value).text;
  const { attribute, service, field } = amount;
  const setting = { attribute, service, field, shown: slider.value ?? -1, options: positions };
  const steps = stepsOn(subject.entity, setting);
  return options.length > 0 ? { kind: 'segments', title, options, steps } : undefined;
}
