/** The test home's past, as pure functions of time (Unix milliseconds) that tests can call too. */

const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** States are recorded at every multiple of this step, where they changed. */
export const HISTORY_STEP = 15 * MINUTE;
export const HISTORY_DAYS = 4;
export const STATISTICS_DAYS = 35;
export const SHORT_TERM_STEP = 5 * MINUTE;
export const SHORT_TERM_DAYS = 2;

export const HOME = { latitude: 52.3731, longitude: 4.8922 };
export const TRACKER = 'device_tracker.phone';

export interface RecordedSensor {
  name: string;
  unit: string;
  deviceClass: string;
  stateClass: 'measurement' | 'total_increasing';
  valueAt(time: number): number;
}

export interface RecordedState {
  state: string;
  attributes?: Record<string, unknown>;
}

export type StatisticRow =
  { start: number; mean: number; min: number; max: number } | { start: number; state: number; sum: number };

const round = (value: number, digits: number): number => Number(value.toFixed(digits));
const hourOfDay = (time: number): number => (time % DAY) / HOUR;
const wave = (time: number, period: number, peak: number = 0): number =>
  Math.cos((2 * Math.PI * (time - peak)) / period);

function measurement(
  name: string,
  deviceClass: string,
  unit: string,
  formula: (time: number) => number,
): RecordedSensor {
  const valueAt = (time: number): number => round(formula(time), 1);
  return { name, deviceClass, unit, stateClass: 'measurement', valueAt };
}

const METERS_INSTALLED = Date.UTC(2024, 0, 1);
/**
 * No sum of these ends in exactly a half at two decimals or fewer. The noise of floating point would round
 * such a sum one way in the frontend and the other in the widget.
 */
const METER_STEP = 0.008;

/** Reads the integral of a rate that averages `perHour` and peaks daily at `peakHour` UTC. */
function meter(
  name: string,
  deviceClass: string,
  unit: string,
  perHour: number,
  peakHour: number,
): RecordedSensor {
  const valueAt = (time: number): number => {
    const daily = ((0.7 * 24) / (2 * Math.PI)) * wave(time, DAY, (peakHour + 6) * HOUR);
    const weekly = ((0.25 * 168) / (2 * Math.PI)) * wave(time, 7 * DAY);
    const reading = perHour * ((time - METERS_INSTALLED) / HOUR + daily + weekly);
    return round(Math.round(reading / METER_STEP) * METER_STEP, 3);
  };
  return { name, deviceClass, unit, stateClass: 'total_increasing', valueAt };
}

/** Each has history and statistics. */
export const RECORDED_SENSORS = {
  'sensor.living_room_temperature': measurement(
    'Living room temperature',
    'temperature',
    '°C',
    (time) => 21 + 1.5 * wave(time, DAY, 17 * HOUR) + 0.5 * wave(time, 5 * DAY),
  ),
  'sensor.garden_temperature': measurement(
    'Garden temperature',
    'temperature',
    '°C',
    (time) => 6 + 5 * wave(time, DAY, 14 * HOUR) + 4 * wave(time, 9 * DAY),
  ),
  'sensor.living_room_humidity': measurement(
    'Living room humidity',
    'humidity',
    '%',
    (time) => 48 + 8 * wave(time, DAY, 6 * HOUR) + 3 * wave(time, 3 * DAY),
  ),
  'sensor.house_power': measurement(
    'House power',
    'power',
    'W',
    (time) => 650 + 350 * wave(time, DAY, 19 * HOUR) + 180 * wave(time, 3 * HOUR),
  ),
  'sensor.grid_import': meter('Grid import', 'energy', 'kWh', 0.45, 19),
  'sensor.grid_export': meter('Grid export', 'energy', 'kWh', 0.1, 12),
  'sensor.solar_production': meter('Solar production', 'energy', 'kWh', 0.3, 12),
  'sensor.dishwasher_energy': meter('Dishwasher energy', 'energy', 'kWh', 0.05, 21),
  'sensor.gas_meter': meter('Gas meter', 'gas', 'm³', 0.12, 7),
  'sensor.water_meter': meter('Water meter', 'water', 'L', 11, 8),
} satisfies Record<string, RecordedSensor>;

/** Each has history only. */
export const RECORDED_STATES = {
  'binary_sensor.front_door': (time: number): RecordedState => ({
    state: hourOfDay(time) % 5 < 0.5 ? 'on' : 'off',
    attributes: { friendly_name: 'Front door', device_class: 'door' },
  }),
  'climate.heatpump': (time: number): RecordedState => {
    const target = hourOfDay(time) >= 6 && hourOfDay(time) < 22 ? 21 : 17;
    const current = round(19.5 + 2 * wave(time, DAY, 16 * HOUR), 1);
    return {
      state: 'heat',
      attributes: {
        temperature: target,
        current_temperature: current,
        hvac_action: current < target ? 'heating' : 'idle',
      },
    };
  },
  // Leaves home at 08:00 UTC for one lap of an ellipse, and is back at 18:00.
  [TRACKER]: (time: number): RecordedState => {
    const lap = Math.min(Math.max((hourOfDay(time) - 8) / 10, 0), 1) % 1;
    const angle = 2 * Math.PI * lap;
    return {
      state: lap === 0 ? 'home' : 'not_home',
      attributes: {
        friendly_name: 'Phone',
        source_type: 'gps',
        gps_accuracy: 10,
        latitude: round(HOME.latitude - 0.01 * (1 - Math.cos(angle)), 5),
        longitude: round(HOME.longitude + 0.02 * Math.sin(angle), 5),
      },
    };
  },
} satisfies Record<string, (time: number) => RecordedState>;

/** The multiples of `step` in the `days` up to `now`, oldest first. */
export function stepsUntil(now: number, days: number, step: number): number[] {
  const count = (days * DAY) / step;
  const last = now - (now % step);
  return Array.from({ length: count + 1 }, (_, index) => last - (count - index) * step);
}

/** The seeded statistic for the period that begins at `start`. Sums begin with the statistics. */
export function statisticRow(
  sensor: RecordedSensor,
  start: number,
  period: number,
  seededAt: number,
): StatisticRow {
  if (sensor.stateClass === 'total_increasing') {
    const firstReading = sensor.valueAt(seededAt - (seededAt % HOUR) - STATISTICS_DAYS * DAY);
    const reading = sensor.valueAt(start + period);
    return { start, state: reading, sum: round(reading - firstReading, 3) };
  }
  const values = Array.from({ length: period / SHORT_TERM_STEP }, (_, index) =>
    sensor.valueAt(start + index * SHORT_TERM_STEP),
  );
  const mean = values.reduce((total, value) => total + value) / values.length;
  return { start, mean, min: Math.min(...values), max: Math.max(...values) };
}
