import { hasNoValue } from '@/entities/domains';
import type { Environment } from '@/entities/environment';
import type { Item, Rule } from '@/entities/inventory';
import { isNumeric, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { hasNumericState, stateText } from '@/entities/state-text';
import { numberAttribute, textAttribute } from '@/home-assistant/entity';
import { formatNumber } from '@/i18n/format';
import { median, sum } from '@/libraries/d3-array';
import { lookUp } from '@/look-up';
import type { Area } from '@/snapshot/resources/registries';
import { serverConfig } from '@/snapshot/resources/server';

/** These add up over an area. Of any other class the median is shown. */
const ADDITIVE =
  'power apparent_power reactive_power energy reactive_energy current gas monetary volume water'.split(' ');

/** The devices that report a class in their `current_…` attribute. */
const ALSO_MEASURED_BY: Record<string, string[]> = {
  temperature: ['climate'],
  humidity: ['climate', 'humidifier'],
};

/** The area's chosen sensor of a class, or else one figure for all that measure it there. */
export function areaReading(
  env: Environment,
  area: Area,
  deviceClass: string,
  members: (rule: Rule) => Item[],
): string | undefined {
  const chosenId = lookUp(
    { temperature: area.temperatureEntityId, humidity: area.humidityEntityId },
    deviceClass,
  );
  if (!chosenId) return combined(env, deviceClass, members);
  const chosen = readEntity(env, chosenId);
  return chosen && !hasNoValue(chosen.state) ? stateText(env, chosen) : undefined;
}

function combined(
  { home, locale }: Environment,
  deviceClass: string,
  members: (rule: Rule) => Item[],
): string | undefined {
  const unitOf = ({ entity }: Item): string | undefined => textAttribute(entity, 'unit_of_measurement');
  const working = members((each) => each.domain === 'sensor' && each.deviceClass === deviceClass).filter(
    ({ entity }) => hasNumericState(entity) && isNumeric(entity.state),
  );
  const sensorUnit = working.map(unitOf).find(Boolean);
  const sensors = working.filter((item) => unitOf(item) === sensorUnit);
  // A thermostat that also offers its reading as a sensor counts once.
  const heard = new Set(sensors.flatMap(({ deviceId }) => deviceId ?? []));
  const values = [
    ...sensors.map(({ entity }) => Number(entity.state)),
    ...members(({ domain }) => !!lookUp(ALSO_MEASURED_BY, deviceClass)?.includes(domain))
      .filter(({ deviceId }) => !deviceId || !heard.has(deviceId))
      .flatMap(({ entity }) => numberAttribute(entity, `current_${deviceClass}`) ?? []),
  ];
  const value = values.length > 0 && ADDITIVE.includes(deviceClass) ? sum(values) : median(values);
  if (value === undefined) return undefined;
  const deviceUnit = (): string | undefined =>
    deviceClass === 'humidity' ? '%' : home.read(serverConfig)?.temperatureUnit;
  const unit = sensors.length > 0 ? sensorUnit : deviceUnit();
  return quantity(locale, formatNumber(locale, value, { maximumFractionDigits: 1 }), unit).text;
}
