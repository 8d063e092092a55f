import { ofKind, primary, type Rule } from './inventory';

const OPENINGS = 'lock door window garage_door opening';
const HAZARDS = 'carbon_monoxide gas glass_break moisture safety smoke';

export const isHazardSensor: Rule = ofKind('binary_sensor', HAZARDS);

export type TopicName =
  'alerts' | 'light' | 'climate' | 'security' | 'media_players' | 'maintenance' | 'energy' | 'persons';

export interface Topic {
  icon: string;
  color: string;
  /** Its entities, in the order in which they are listed. */
  rules: Rule[];
}

/** What the Overview sums up, and sorts an area's entities by. */
export const TOPICS: Record<TopicName, Topic> = {
  alerts: { icon: 'mdi:alarm-plus', color: 'red', rules: [] },
  light: { icon: 'mdi:lamps', color: 'amber', rules: [primary('light')] },
  climate: {
    icon: 'mdi:home-thermometer',
    color: 'deep-orange',
    rules: [
      ...['climate', 'humidifier', 'fan', 'water_heater'].map((domain) => primary(domain)),
      primary('cover', 'awning blind curtain shade shutter window none'),
      primary('binary_sensor', 'window'),
    ],
  },
  security: {
    icon: 'mdi:security',
    color: 'blue-grey',
    rules: [
      ...['camera', 'alarm_control_panel', 'lock'].map((domain) => primary(domain)),
      primary('cover', 'door garage gate window'),
      primary('binary_sensor', `${OPENINGS} ${HAZARDS} tamper`),
      ofKind('binary_sensor', 'tamper', ({ category }) => category === 'diagnostic'),
    ],
  },
  media_players: { icon: 'mdi:multimedia', color: 'blue', rules: [primary('media_player')] },
  maintenance: {
    icon: 'mdi:wrench',
    color: 'grey',
    rules: [ofKind('sensor', 'battery'), ofKind('binary_sensor', 'battery problem')],
  },
  energy: { icon: 'mdi:lightning-bolt', color: 'amber', rules: [] },
  persons: { icon: 'mdi:account-multiple', color: 'green', rules: [ofKind('person')] },
};
