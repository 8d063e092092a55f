import { expect } from 'vitest';
import { describeParity, type Difference } from './parity';

const sensor = (options: object = {}) => ({ type: 'sensor', entity: 'sensor.house_power', ...options });
const statistic = (options: object = {}) => ({
  type: 'statistic',
  entity: 'sensor.garden_temperature',
  stat_type: 'mean',
  period: { calendar: { period: 'day', offset: -1 } },
  ...options,
});

const graph = (card: { type: string } & Record<string, unknown>): Difference => ({
  card: { ...card, grid_options: { rows: 5, ...(card.grid_options as object) } },
  because: 'the frontend paints its axes on a canvas, and its legend has check boxes',
  widget: ({ texts }) => ({ icons: [], texts: expect.arrayContaining(texts) }),
});

describeParity('chart', {
  sensor: [sensor(), sensor({ graph: 'line' })],
  'sensor with options': sensor({ graph: 'line', detail: 2, name: 'Load', icon: 'mdi:cat', unit: 'watts' }),
  'wide sensor': sensor({ graph: 'line', grid_options: { columns: 12, rows: 3 } }),
  'statistic types': ['mean', 'min', 'max'].map((stat_type) => statistic({ stat_type })),
  'statistic of a meter': statistic({ entity: 'sensor.water_meter', stat_type: 'change' }),
  'statistic with options': statistic({ name: 'Out', icon: 'mdi:cat', unit: 'degrees' }),
  'statistic of an empty period': statistic({ period: { calendar: { period: 'year', offset: -5 } } }),
  'trend graph': { type: 'tile', entity: 'sensor.house_power', features: [{ type: 'trend-graph' }] },
  'history graph': graph({
    type: 'history-graph',
    title: 'Warmth',
    entities: ['sensor.garden_temperature', { entity: 'sensor.living_room_temperature', name: 'In' }],
  }),
  'history graph of a thermostat': graph({ type: 'history-graph', entities: ['climate.heatpump'] }),
  'narrow history graph': graph({
    type: 'history-graph',
    entities: ['sensor.house_power'],
    grid_options: { columns: 3 },
  }),
  'statistics graph': graph({
    type: 'statistics-graph',
    title: 'Meters',
    entities: ['sensor.grid_import', 'sensor.grid_export'],
    chart_type: 'bar',
    period: 'day',
  }),
});
