import type { RawConfig } from '@/cards/core/card';
import { alertStates, type AlertEntity } from '@/cards/kit/entities/alert-entities';
import { anyOf } from '../configs';

export function whileAlerting({ entity }: AlertEntity): RawConfig[] {
  const states = alertStates(entity);
  return [{ condition: 'state', entity, state: states.length === 1 ? states[0] : states }];
}

export function whileAnyAlerts(alerts: AlertEntity[]): RawConfig[] {
  return [anyOf(alerts.map((alert) => ({ condition: 'and', conditions: whileAlerting(alert) })))];
}
