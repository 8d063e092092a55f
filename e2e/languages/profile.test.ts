import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';

const PROFILE = { number_format: 'decimal_comma', time_format: '12', time_zone: 'server' };
const CARDS = [
  { type: 'tile', entity: 'sensor.load' },
  { type: 'tile', entity: 'sensor.due', time_format: 'time' },
  { type: 'history-graph', entities: ['sensor.load'] },
  { type: 'calendar', entities: ['calendar.family'] },
  { type: 'clock' },
];

async function widgetOn(settings) {
  const { phone, home } = await servedPhone({ views: [{ sections: [{ cards: CARDS }] }] }, { settings });
  home.setState('sensor.load', '12345.678', { unit_of_measurement: 'W' });
  home.setState('sensor.due', '2026-03-04T15:30:00+00:00', { device_class: 'timestamp' });
  const id = await phone.addWidget({ dashboardPath: 'lovelace', height: 2000 });
  return { phone, id, texts: () => phone.texts(id).map((text) => text.replace(/\s/g, ' ')) };
}

test('a changed profile shows at the next refresh, and later ones ask for it in their one round trip', async () => {
  const { phone, id, texts } = await widgetOn({ timeZone: 'Asia/Shanghai' });
  expect(texts()).toEqual(expect.arrayContaining(['12,346 W', '23:30']));
  const heardBefore = new Map();
  phone.network.answer = ({ type }) => {
    heardBefore.set(type, phone.connections.at(-1).receivedBytes);
    return type === 'frontend/get_user_data' ? { value: PROFILE } : undefined;
  };
  await phone.refresh(id);
  expect(texts()).toEqual(expect.arrayContaining(['12.346 W', '3:30 PM']));

  phone.kill();
  await phone.refreshUnasked(id);
  const first = heardBefore.get('lovelace/config');
  expect(
    ['frontend/get_user_data', 'get_config', 'subscribe_entities'].map((type) => heardBefore.get(type)),
  ).toEqual([first, first, first]);
});

test('a phone whose zone is an offset draws every card by that offset', async () => {
  const { phone, id, texts } = await widgetOn({ timeZone: 'GMT+05:30' });
  expect(phone.report(id).cards.map(({ drawn }) => drawn)).toEqual(CARDS.map(() => 'native'));
  expect(texts()).toContain('21:00');
});
