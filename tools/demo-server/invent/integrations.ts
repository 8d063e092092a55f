import type { EntityDetails } from '@/demo/devices/describe';
import type { Attributes } from '@/demo/model/entity-spec';
import { isoTime, nextAtHour, STEP } from '@/demo/time/clock';
import { range } from '@/libraries/es-toolkit';
import { DAY } from '@/time';

const NOWCAST_STEPS = 24;

/** A shower within the next two hours, on the services' scale, where 109 is 1 mm/h and 32 more is ten times that. */
const shower = (peak: number): number[] =>
  range(NOWCAST_STEPS).map((step) => Math.max(0, Math.round(124 - 0.9 * (step - peak) ** 2)));

const dutchClock = (time: number): string =>
  new Date(time).toLocaleTimeString('en-GB', { timeZone: 'Europe/Amsterdam', timeStyle: 'short' });

const watering = (name: string, attributes: Attributes): EntityDetails => ({
  name,
  state: 'off',
  attributes: { index: 0, enabled: true, status: 'off', next_name: 'Morning', ...attributes },
  attributesAt: (time) => ({ next_start: isoTime(nextAtHour(time, 6)), next_duration: '0:20:00' }),
});

/** The first item says what the lines of the others are. */
const episodes = (time: number): Attributes[] => [
  {
    title_default: '$title',
    line1_default: '$episode',
    line2_default: '$release',
    line3_default: '$number - $runtime',
  },
  ...['The Crossing', 'Low Tide'].map((episode, at) => ({
    title: 'Harbour Lights',
    episode,
    number: `S02E0${at + 4}`,
    runtime: 48,
    release: '$day, $time',
    airdate: isoTime(nextAtHour(time, 21) + at * DAY),
  })),
];

const FIXED_IDS: [RegExp, EntityDetails][] = [
  [
    /^sensor\.neerslag_buienalarm/,
    {
      attributesAt: (time) => ({
        data: { start: time / 1000, delta: STEP / 1000, precip: shower(9) },
      }),
    },
  ],
  [
    /^sensor\.neerslag_buienradar/,
    {
      attributesAt: (time) => ({
        data: shower(12)
          .map((level, step) => `${level}|${dutchClock(time + step * STEP)}`)
          .join(' '),
      }),
    },
  ],
  [/^sensor\..*(upcoming_media|recently_added)/, { attributesAt: (time) => ({ data: episodes(time) }) }],
  [
    /^binary_sensor\.irrigation_unlimited_c\d+_m$/,
    watering('Controller', { zone_count: 1, icon: 'mdi:water-off' }),
  ],
  [
    /^binary_sensor\.irrigation_unlimited_c\d+_z\d+$/,
    watering('Zone', { zone_id: '1', schedule_count: 1, icon: 'mdi:valve-closed' }),
  ],
];

/** Some integrations fix their entities' ids, so such an id tells which attributes the entity has. */
export function behaviourOfIntegration(id: string): EntityDetails | undefined {
  return FIXED_IDS.find(([pattern]) => pattern.test(id))?.[1];
}
