import * as v from '@/libraries/valibot';
import { MINUTE } from '@/time';
import type { Resource } from '../resource';

export const FORECAST_TYPES = ['daily', 'hourly', 'twice_daily'] as const;
export type ForecastType = (typeof FORECAST_TYPES)[number];

/** Three days by the hour. Some providers send weeks. */
const MOST_SLOTS = 72;

// Providers leave out what they like, or send null for it.
const figure = v.fallback(v.optional(v.number()), undefined);
const slot = v.mapped(
  v.object({
    datetime: v.fallback(v.string(), ''),
    condition: v.fallback(v.optional(v.string()), undefined),
    is_daytime: v.fallback(v.optional(v.boolean()), undefined),
    temperature: figure,
    templow: figure,
    precipitation: figure,
    precipitation_probability: figure,
    wind_speed: figure,
    wind_bearing: v.fallback(v.optional(v.union([v.number(), v.string()])), undefined),
  }),
  ({ datetime, ...figures }) => ({ time: Date.parse(datetime), ...figures }),
);
const forecastEvent = v.object({ forecast: v.nullable(v.array(slot)) });

export type ForecastSlot = v.InferOutput<typeof slot>;

export function forecast(
  entityId: string,
  type: ForecastType,
): Resource<{ slots: ForecastSlot[]; fetchedAt: number }> {
  return {
    key: `forecast/${type}/${entityId}`,
    request: ['forecast', entityId, type],
    keep: { ms: 10 * MINUTE },
    // The server may have to ask its provider first.
    late: true,
    async fetch({ session, now }) {
      const command = { type: 'weather/subscribe_forecast', entity_id: entityId, forecast_type: type };
      const slots = (await session.firstEvent(command, forecastEvent)).forecast ?? [];
      return { slots: slots.filter(({ time }) => !Number.isNaN(time)).slice(0, MOST_SLOTS), fetchedAt: now };
    },
  };
}
