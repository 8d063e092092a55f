import { domainOf, numberAttribute, supports } from '@/home-assistant/entity';
import { serverConfig } from '@/snapshot/resources/server';
import { stepAttribute, type Amount } from '../amounts';
import type { Choice } from '../choices';
import type { Subject } from '../subject';

const HVAC_ICONS = {
  off: 'power',
  fan_only: 'fan',
  dry: 'water-percent',
  cool: 'snowflake',
  heat: 'fire',
  heat_cool: 'sun-snowflake-variant',
  auto: 'thermostat-auto',
};

export const HVAC_MODE: Choice = {
  list: 'hvac_modes',
  service: 'set_hvac_mode',
  field: 'hvac_mode',
  order: Object.keys(HVAC_ICONS),
  icons: HVAC_ICONS,
  prefersIcons: true,
};

/** Most modes name their list, their service and its field after their attribute. */
export function modeChoice(attribute: string, feature: number, list: string = `${attribute}s`): Choice {
  return { attribute, list, service: `set_${attribute}`, field: attribute, feature };
}

export const CLIMATE_FAN_MODE = modeChoice('fan_mode', 8);
export const CLIMATE_PRESET = modeChoice('preset_mode', 16);
export const CLIMATE_SWING = modeChoice('swing_mode', 32);
export const CLIMATE_HORIZONTAL_SWING = modeChoice('swing_horizontal_mode', 512);
export const HUMIDIFIER_MODE = modeChoice('mode', 1, 'available_modes');

export const WATER_HEATER_MODE: Choice = {
  list: 'operation_list',
  service: 'set_operation_mode',
  field: 'operation_mode',
  order: ['off', 'high_demand', 'performance', 'eco', 'heat_pump', 'gas', 'electric'],
  prefersIcons: true,
};

/** Of a thermostat or water heater: its target, both ends of its range, or none. */
export function temperatureTargets(subject: Subject): Amount[] {
  const { env, entity } = subject;
  const isFahrenheit = env.home.read(serverConfig)?.temperatureUnit === '°F';
  const [lowest, highest] = isFahrenheit ? [45, 95] : [7, 35];
  const min = numberAttribute(entity, 'min_temp') ?? lowest;
  const max = numberAttribute(entity, 'max_temp') ?? highest;
  const step = stepAttribute(subject, 'target_temp_step') ?? (isFahrenheit ? 1 : 0.5);
  const target = (attribute: string): Amount => ({
    attribute,
    field: attribute,
    service: 'set_temperature',
    min,
    max,
    step,
  });

  const low = numberAttribute(entity, 'target_temp_low');
  const high = numberAttribute(entity, 'target_temp_high');
  const hasSingle = supports(entity, 1);
  const hasRange = domainOf(entity.entityId) === 'climate' && supports(entity, 2);
  const singleIsSet = hasSingle && numberAttribute(entity, 'temperature') !== undefined;
  if (hasRange && !singleIsSet && low !== undefined && high !== undefined) {
    return [
      { ...target('target_temp_low'), max: Math.min(max, high), alongside: ['target_temp_high'] },
      { ...target('target_temp_high'), min: Math.max(min, low), alongside: ['target_temp_low'] },
    ];
  }
  return hasSingle || hasRange ? [target('temperature')] : [];
}

export function humidityTarget(subject: Subject): Amount | undefined {
  const { entity } = subject;
  if (domainOf(entity.entityId) === 'climate' && !supports(entity, 4)) return undefined;
  return {
    attribute: 'humidity',
    service: 'set_humidity',
    field: 'humidity',
    min: numberAttribute(entity, 'min_humidity') ?? 0,
    max: numberAttribute(entity, 'max_humidity') ?? 100,
    step: stepAttribute(subject, 'target_humidity_step') ?? 1,
  };
}
