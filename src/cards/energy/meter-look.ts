import type { Surroundings } from '@/entities/surroundings';
import type { Color } from '@/scene/nodes';
import type { EnergySetup, Meter } from '@/snapshot/resources/energy';
import { statisticName } from '../series/statistic-name';
import { sourceColor } from './colors';
import { metersOf } from './model/energy-day';

/** A source that both gives and takes has one name for two meters, so a word tells them apart. */
export function meterLook(s: Surroundings, setup: EnergySetup, meter: Meter): { name: string; color: Color } {
  const { id, type, takes, name } = meter;
  const color = sourceColor(s.theme, type, takes, metersOf(setup, type, takes).indexOf(meter));
  if (!name || meter.route) return { name: statisticName(s, id), color };
  const isTwoWay = type === 'battery' || (type === 'grid' && metersOf(setup, type, !takes).length > 0);
  if (!isTwoWay) return { name, color };
  return { name: s.locale.t(`energy.${takes ? 'taken' : 'given'}.${type}`, { name }), color };
}
