import { expect, it } from 'vitest';
import { furnishFor } from './furnish';

const invented = (card) => furnishFor({ cards: [card] }, []).specs[0].attributes;

it('gives a sensor the kind of statistics that a config asks of it', () => {
  expect(invented({ entity: 'sensor.bike_distance', stat_type: 'change' })).toMatchObject({
    state_class: 'total_increasing',
    unit_of_measurement: 'km',
  });
  expect(invented({ entities: ['sensor.oven_energy'], stat_types: ['max'] }).state_class).toBe('measurement');
});

it.each([
  ['sensor.roof_wind_chill', 'temperature'],
  ['sensor.oven_started_at', 'timestamp'],
])('takes %s for a %s', (entity, deviceClass) => {
  expect(invented({ entity }).device_class).toBe(deviceClass);
});

const stops = "state_attr('sensor.bus', 'stops')";
const [text, number] = [expect.any(String), expect.any(Number)];

it.each([
  [`{{ ${stops} + 1 }}`, number],
  [`{{ ${stops}.split(',') }}`, text],
  [`{{ (${stops} or []) | join }}`, [text]],
  [`{{ ${stops}[0].delay }}`, [{ delay: number }]],
  [`{% for key, each in ${stops}.items() %}{% endfor %}`, {}],
  [
    `{% set all = ${stops} %}{% for s in all[:3] %}{{ s.line[:2] }}{{ s['delay'] }}{% endfor %}`,
    [{ line: text, delay: number }],
  ],
  ['{% for s in states.sensor.bus.attributes.stops %}{{ s.name }}{% endfor %}', [{ name: text }]],
])('gives an attribute the shape that %s expects', (content, value) => {
  const [bus] = furnishFor({ content }, []).specs;
  expect(bus.attributesAt(0).stops).toEqual(value);
});

it('names an area whose id says nothing', () => {
  const area = 'ab12'.repeat(8);
  expect(furnishFor({ area }, []).specs[0]).toMatchObject({ area: 'Room 1', areaId: area });
});

it('gives a group members, so that it can be switched', () => {
  const group = furnishFor({ entity: 'group.lamps' }, []).specs.find(({ id }) => id === 'group.lamps');
  expect(group.attributes.entity_id).toEqual(['light.kitchen_lamps', 'light.office_lamps']);
});

it('gives an entity whose icon a template reads the usual one of its kind', () => {
  const [sensor] = furnishFor({ icon: "{{ state_attr('sensor.roof_temperature', 'icon') }}" }, []).specs;
  expect(sensor.attributesAt(0).icon).toBe('mdi:thermometer');
});
