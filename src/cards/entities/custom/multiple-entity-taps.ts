import { actionControl } from '@/entities/actions';
import type { Surroundings } from '@/entities/surroundings';
import { toggleAction } from '@/entities/toggle';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { toggleSwitch } from '../../controls/domains/toggle';
import type { Subject } from '../../controls/subject';
import { isRecord, recordField } from '../../fields';
import type { RowEnd } from '../row-layout';
import { endFor, toggleEnd } from '../rows/devices';

/** A toggle that names an entity of its own, as the call that switches that entity. */
export function aimed({ home }: Surroundings, action: unknown): unknown {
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
  const { s, entity, name } = subject;
  const control = actionControl(s, { action: 'toggle', confirmation }, entity.entityId, name);
  return endFor(subject, { ...toggleSwitch(subject), tap: control?.tap });
}
