import type { Surroundings } from '@/entities/surroundings';
import { energySetup } from '@/snapshot/resources/energy';
import { HOUR } from '@/snapshot/resources/series/range';
import { shortText, UNKNOWN } from '../energy/amounts';
import { hourlyFlows, isUseKnown } from '../energy/model/electricity';
import { energyDay } from '../energy/model/energy-day';
import { totalFlows } from '../energy/model/flows';
import { calendarRange } from '../series/calendar-range';

/** The electricity that the home has used since midnight. */
export function energyUsedToday(s: Surroundings): string | undefined {
  const setup = s.home.read(energySetup);
  if (!setup) return undefined;
  const day = energyDay(s, setup, calendarRange(s, 'day'));
  const { used } = totalFlows(hourlyFlows(day));
  if (day.lacking.length > 0) return undefined;
  // Nothing is counted until the day's first hour is over, which is no fault of the meters.
  const isKnown = s.now < day.range.start + HOUR || isUseKnown(s, day);
  return isKnown ? shortText(s.locale, used, 'kWh') : UNKNOWN;
}
