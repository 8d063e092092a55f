import type { CardContext } from '@/cards/core/card';
import { parseTime } from '@/entities/time-text';
import { supports, type EntityState } from '@/home-assistant/entity';
import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { greatest, groups, max, min, sum } from '@/libraries/d3-array';
import { forecast, type ForecastSlot, type ForecastType } from '@/snapshot/resources/forecast';
import { DAY, HOUR } from '@/time';

export interface Slot extends ForecastSlot {
  isNight: boolean;
}

export interface Outlook {
  type: ForecastType;
  /** Empty until the forecast has been fetched. */
  slots: Slot[];
}

const FEATURES: Record<ForecastType, number> = { daily: 1, hourly: 2, twice_daily: 4 };
const SLOT_MS: Record<ForecastType, number> = { daily: DAY, hourly: HOUR, twice_daily: DAY / 2 };

export const BY_DAY: ForecastType[] = ['daily', 'twice_daily', 'hourly'];
export const BY_HOUR: ForecastType[] = ['hourly', 'twice_daily', 'daily'];

/** The first of these kinds of forecast that the entity offers. */
export function offeredForecast(entity: EntityState, types: ForecastType[]): ForecastType | undefined {
  return types.find((each) => supports(entity, FEATURES[each]));
}

export function readOutlook(
  context: CardContext,
  entity: EntityState,
  types: ForecastType[],
): Outlook | undefined {
  const type = offeredForecast(entity, types);
  if (!type) return undefined;
  const { slots = [], fetchedAt = 0 } = context.home.read(forecast(entity.entityId, type)) ?? {};
  // While the widget is offline, the slots that have passed give way to those that follow.
  const isOld = context.now - fetchedAt > HOUR;
  const ahead = slots.filter(
    ({ time }, at) => !isOld || (slots[at + 1]?.time ?? time + SLOT_MS[type]) > context.now,
  );
  const isNight = ({ time, is_daytime }: ForecastSlot): boolean =>
    is_daytime === undefined ? type === 'hourly' && isNightAt(context, time) : !is_daytime;
  return { type, slots: ahead.map((slot) => ({ ...slot, isNight: isNight(slot) })) };
}

export function isNightNow({ home }: CardContext, sunId: string = 'sun.sun'): boolean {
  return home.state(sunId)?.state === 'below_horizon';
}

/** Takes the sun to rise and set at the same times each day, which is close enough for a forecast's length. */
function isNightAt(context: CardContext, time: number): boolean {
  const sun = context.home.state('sun.sun');
  const [rising, setting] = [parseTime(sun?.attributes.next_rising), parseTime(sun?.attributes.next_setting)];
  // Near the poles the next of either can be weeks away.
  if (!rising || !setting || Math.abs(rising - setting) > DAY) return isNightNow(context);
  const sinceRising = (moment: number): number => (((moment - rising) % DAY) + DAY) % DAY;
  return sinceRising(time) >= sinceRising(setting);
}

export function dayOf(locale: Locale, time: number): string {
  return formatDate(locale, time, { year: 'numeric', month: 'numeric', day: 'numeric' });
}

export function weekday(locale: Locale, time: number): string {
  return formatDate(locale, time, { weekday: 'short' });
}

export function slotLabel(locale: Locale, type: ForecastType, slot: Slot): string {
  if (type === 'twice_daily') return locale.t(slot.isNight ? 'picture.weather.night' : 'picture.weather.day');
  return type === 'hourly' ? formatTime(locale, slot.time) : weekday(locale, slot.time);
}

export function temperaturesOf(slots: ForecastSlot[]): number[] {
  return slots.flatMap(({ temperature, templow }) => [temperature ?? [], templow ?? []].flat());
}

/** The highest and lowest temperature of a day's slots. Neither stands in for the other. */
export function extremesOf(slots: Slot[]): Pick<Slot, 'temperature' | 'templow'> {
  // A lone temperature is a day's high, and tells nothing of its low.
  const hasSeveral = slots.filter(({ temperature }) => temperature !== undefined).length > 1;
  return {
    temperature: max(slots, (slot) => slot.temperature),
    templow: min(slots, (slot) => slot.templow ?? (hasSeveral ? slot.temperature : undefined)),
  };
}

/** One slot for each day, with its extremes, its rain and its commonest condition by daylight. */
export function byDay(locale: Locale, { type, slots }: Outlook): Outlook {
  if (type === 'daily') return { type, slots };
  const merged = groups(slots, (slot) => dayOf(locale, slot.time)).map(([, day]): Slot => {
    const daylight = day.filter((slot) => !slot.isNight);
    // Of two halves of a day, the night's temperature is the low.
    const halves = day.map((slot) =>
      slot.isNight ? { ...slot, temperature: undefined, templow: slot.templow ?? slot.temperature } : slot,
    );
    return {
      ...(daylight[0] ?? (day[0] as Slot)),
      ...extremesOf(type === 'twice_daily' ? halves : day),
      isNight: false,
      condition: commonestCondition(daylight) ?? commonestCondition(day),
      precipitation: totalRain(day),
      precipitation_probability: max(day, (slot) => slot.precipitation_probability),
    };
  });
  return { type: 'daily', slots: merged };
}

function commonestCondition(slots: Slot[]): string | undefined {
  const conditions = slots.flatMap(({ condition }) => condition ?? []);
  return greatest(groups(conditions, String), ([, same]) => same.length)?.[0];
}

/** Undefined if a slot has no amount, since the sum of the rest would pass for the whole. */
export function totalRain(slots: Slot[]): number | undefined {
  return slots.some(({ precipitation }) => precipitation === undefined)
    ? undefined
    : sum(slots, (slot) => slot.precipitation);
}
