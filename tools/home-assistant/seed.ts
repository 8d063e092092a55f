import {
  HISTORY_DAYS,
  HISTORY_STEP,
  HOUR,
  RECORDED_SENSORS,
  RECORDED_STATES,
  SHORT_TERM_DAYS,
  SHORT_TERM_STEP,
  STATISTICS_DAYS,
  statisticRow,
  stepsUntil,
  TRACKER,
  type RecordedSensor,
  type RecordedState,
  type StatisticRow,
} from './recordings';

/** The admin comes first, because Home Assistant makes its first user the owner. */
export const USERS = {
  admin: { name: 'Admin', username: 'admin', password: 'admin-password' },
  user: { name: 'Resident', username: 'resident', password: 'resident-password' },
} as const;

function changesUntil(now: number, stateAt: (time: number) => RecordedState): object[] {
  return stepsUntil(now, HISTORY_DAYS, HISTORY_STEP)
    .filter(
      (time, index) =>
        index === 0 || JSON.stringify(stateAt(time)) !== JSON.stringify(stateAt(time - HISTORY_STEP)),
    )
    .map((time) => ({ time, ...stateAt(time) }));
}

function finishedPeriods(sensor: RecordedSensor, now: number, days: number, period: number): StatisticRow[] {
  return stepsUntil(now, days, period)
    .slice(0, -1)
    .map((start) => statisticRow(sensor, start, period, now));
}

/** What the test_home integration reads from seed.json. */
export function buildSeed(now: number, extraEntities: number): object {
  const lastStep = now - (now % HISTORY_STEP);
  const sensors = Object.entries(RECORDED_SENSORS);
  const thermometer = { unit: '°C', deviceClass: 'temperature' };
  return {
    users: USERS,
    sensors: [
      ...sensors.map(([entityId, sensor]) => ({
        entityId,
        ...sensor,
        // A meter below its last statistic would count as running backwards.
        value: sensor.valueAt(sensor.stateClass === 'measurement' ? lastStep : now),
      })),
      {
        ...thermometer,
        entityId: 'sensor.precise_temperature',
        name: 'Precise temperature',
        value: 21.437,
      },
      ...Array.from({ length: extraEntities }, (_, index) => ({
        ...thermometer,
        entityId: `sensor.extra_${index + 1}`,
        name: `Extra ${index + 1}`,
        value: 15 + (index % 100) / 10,
      })),
    ],
    states: (['binary_sensor.front_door', TRACKER] as const).map((entityId) => ({
      entityId,
      ...RECORDED_STATES[entityId](lastStep),
    })),
    history: Object.fromEntries([
      ...sensors.map(([entityId, sensor]) => [
        entityId,
        changesUntil(now, (time) => ({ state: String(sensor.valueAt(time)) })),
      ]),
      ...Object.entries(RECORDED_STATES).map(([entityId, stateAt]) => [entityId, changesUntil(now, stateAt)]),
    ]),
    statistics: sensors.map(([entityId, sensor]) => ({
      entityId,
      unit: sensor.unit,
      hasSum: sensor.stateClass === 'total_increasing',
      hourly: finishedPeriods(sensor, now, STATISTICS_DAYS, HOUR),
      fiveMinute: finishedPeriods(sensor, now, SHORT_TERM_DAYS, SHORT_TERM_STEP),
    })),
  };
}
