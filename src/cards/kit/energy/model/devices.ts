import type { Environment } from '@/entities/environment';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { Bar } from '@/scene/chart/chart';
import { seriesColor } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { EnergyDevice } from '@/snapshot/resources/energy';
import { statisticName } from '../../series/statistic-name';
import { total, type EnergyDay } from './energy-day';
import { mapBars, negated, sumBars } from './sum-bars';

export interface NamedDevice extends EnergyDevice {
  name: string;
  color: Color;
}

export interface DeviceUse {
  name: string;
  color: Color;
  bars: Bar[];
  amount: number;
  hasChildren?: boolean;
}

/** A device goes by the owner's name for it, else by the appliance's unless two share that. */
export function namedDevices(
  env: Environment,
  devices: EnergyDevice[],
  sensorOf: (device: EnergyDevice) => string = ({ id }) => id,
): NamedDevice[] {
  const appliances = devices.map((device) => {
    const entity = readEntity(env, sensorOf(device));
    return entity && entityName(env, entity, [{ type: 'device' }]);
  });
  return devices.map((device, at) => {
    const isOwn = appliances.filter((name) => name === appliances[at]).length === 1;
    const name = device.name || (isOwn && appliances[at]) || statisticName(env, sensorOf(device));
    return { ...device, name, color: seriesColor(env.theme, at) };
  });
}

/** Each device's hours without those of the devices that it feeds, the largest first. */
export function deviceUses(env: Environment, day: EnergyDay): DeviceUse[] {
  const devices = namedDevices(env, day.setup.devices.electricity);
  return devices
    .map(({ id, name, color }) => {
      const children = devices.filter(({ parent }) => parent === id);
      const hasChildren = children.length > 0;
      const own = sumBars([...day.hours(id), ...children.flatMap((child) => negated(day.hours(child.id)))]);
      return {
        name: hasChildren ? env.locale.t('energy.untrackedPart', { name }) : name,
        color,
        hasChildren,
        bars: mapBars(own, (value) => Math.max(0, value)),
        amount: Math.max(0, total(own)),
      };
    })
    .sort((one, other) => other.amount - one.amount);
}
