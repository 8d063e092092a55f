import { shortText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { hourlyFlows, isUseKnown } from '@/cards/kit/energy/model/electricity';
import { energyDay } from '@/cards/kit/energy/model/energy-day';
import { totalFlows } from '@/cards/kit/energy/model/flows';
import { calendarRange } from '@/cards/kit/series/calendar-range';
import { caveatText } from '@/cards/kit/series/empty-text';
import type { Environment } from '@/entities/environment';
import { energySetup } from '@/snapshot/resources/energy';
import { HOUR } from '@/time';

/** The electricity that the home has used since midnight. */
export function energyUsedToday(env: Environment): string | undefined {
  const setup = env.home.read(energySetup);
  if (!setup) return undefined;
  const day = energyDay(env, setup, calendarRange(env, 'day'));
  const { used } = totalFlows(hourlyFlows(day));
  // The line has no room to say that a total is behind.
  if (day.lacking.length > 0 || caveatText(env, day.needed)) return undefined;
  // Nothing is counted until the day's first hour is over, which is no fault of the meters.
  const isKnown = env.now < day.range.start + HOUR || isUseKnown(env, day);
  return isKnown ? shortText(env.locale, used, 'kWh') : UNKNOWN;
}
