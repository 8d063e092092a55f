import type { Control } from '@/entities/actions';
import { attributeName } from '@/entities/attribute-text';
import { tileColor } from '@/entities/color';
import type { Environment } from '@/entities/environment';
import { entityName } from '@/entities/name';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { Color } from '@/scene/nodes';
import type { CallTap, Expectation, StepTap } from '@/scene/tap';
import type { Button, ControlLook } from './model';

/** The entity that a control acts on, with the name by which its labels call it. */
export interface Subject {
  env: Environment;
  entity: EntityState;
  name: string;
}

export type Outcome = Omit<Expectation, 'entityId'>;

export function subjectOf(env: Environment, entity: EntityState, name?: string): Subject {
  return { env, entity, name: name || entityName(env, entity) };
}

export function lookOf(subject: Subject, color: Color = tileColor(subject.env, subject.entity)): ControlLook {
  const { env, entity } = subject;
  return {
    theme: env.theme,
    color,
    pending: env.home.isPending(entity.entityId),
    disabled: entity.state === 'unavailable',
    more: () => serverButton(subject, '', 'dots-horizontal'),
  };
}

/** A service of the entity's own domain. Where the outcome cannot be known, it only looks pending. */
export function callOn(
  { entityId }: EntityState,
  service: string,
  data?: Record<string, unknown>,
  becomes?: Outcome,
): CallTap {
  return {
    kind: 'call',
    domain: domainOf(entityId),
    service,
    data,
    target: { entity_id: entityId },
    expect: [{ entityId, ...becomes }],
  };
}

/** What the presses on a setting have in common, whichever way they go. */
export function stepsOn(
  { entityId }: EntityState,
  setting: Omit<StepTap, 'kind' | 'entityId' | 'domain' | 'by'>,
): Omit<StepTap, 'by'> {
  return { kind: 'step', entityId, domain: domainOf(entityId), ...setting };
}

/** "Brightness of Kitchen", or just "Kitchen" where the state itself is set. */
export function settingName({ env, entity, name }: Subject, attribute?: string): string {
  return attribute
    ? env.locale.t('control.setting', { name, setting: attributeName(env, entity, attribute) })
    : name;
}

export function settingControl(
  subject: Subject,
  attribute: string | undefined,
  value: string,
  tap: CallTap,
): Control {
  return {
    tap,
    label: subject.env.locale.t('control.set', { name: settingName(subject, attribute), value }),
  };
}

/** For what takes a keyboard or a dialog. */
export function serverButton(
  { env, entity, name }: Subject,
  text: string,
  icon: string = 'open-in-new',
): Button {
  return {
    icon,
    text,
    label: env.locale.t('action.details', { name }),
    tap: { kind: 'open', entityId: entity.entityId },
  };
}

/** The device does not report back, so every command stays on offer. */
export function isAssumed(entity: EntityState): boolean {
  return entity.attributes.assumed_state === true;
}
