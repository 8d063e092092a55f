import { isRecord, recordField } from '@/cards/core/fields';
import { toggleSwitch } from '@/cards/kit/controls/domains/toggle';
import type { Subject } from '@/cards/kit/controls/subject';
import { endFor, toggleEnd } from '@/cards/rows/devices';
import type { RowEnd } from '@/cards/rows/row-layout';
import { actionControl } from '@/entities/actions';
import type { Environment } from '@/entities/environment';
import { toggleAction } from '@/entities/toggle';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

/** A toggle that names an entity of its own, as the call that switches that entity. */
export function aimed({ home }: Environment, action: unknown): unknown {
  if (!isRecord(action) || action.action !== 'toggle' || !isEntityId(action.entity)) return action;
  const entity = home.state(action.entity);
  const toggle = entity && toggleAction(entity);
  if (!toggle) return { ...action, action: 'more-info' };
  const { domain, service, target } = toggle.tap;
  return {
    action: 'perform-action',
    service: `${domain}.${service}`,
    target,
    confirmation: action.confirmation,
  };
}

/** The switch asks first where the `tap_action` beside it does. */
export function switchEnd(subject: Subject, action: unknown): RowEnd {
  const { confirmation } = v.parse(recordField, action) ?? {};
  if (!confirmation) return toggleEnd(subject);
  const { env, entity, name } = subject;
  const control = actionControl(env, { action: 'toggle', confirmation }, entity.entityId, name);
  return endFor(subject, { ...toggleSwitch(subject), tap: control?.tap });
}
