import { listField, textField } from '@/cards/core/fields';
import { namedItems } from '@/entities/inventory';
import { isHazardSensor } from '@/entities/topics';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import type { Home } from '@/snapshot/home';

const ALERT_STATES: Record<string, string[]> = {
  alarm_control_panel: ['triggered'],
  binary_sensor: ['on'],
  cover: ['open'],
  lock: ['jammed', 'unlocked', 'open'],
};

/** The entities that the owner has chosen to be told about, in the security page's settings. */
export const alertEntitiesField = listField(v.object({ entity: v.string(), severity: textField }));

export type AlertEntity = NonNullable<v.InferOutput<typeof alertEntitiesField>>[number];

/** None for an entity that cannot raise an alert. */
export function alertStates(entityId: string): string[] {
  return lookUp(ALERT_STATES, domainOf(entityId)) ?? [];
}

export function isAlerting(entity: EntityState | undefined): boolean {
  return !!entity && alertStates(entity.entityId).includes(entity.state);
}

/** An alert proper, and not just a warning. */
export function isUrgent(home: Home, { entity, severity }: AlertEntity): boolean {
  if (severity) return severity === 'alert';
  return namedItems(home, [entity]).some(
    (item) => item.domain === 'alarm_control_panel' || isHazardSensor(item),
  );
}
