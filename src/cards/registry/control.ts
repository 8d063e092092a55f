import { alarmPanelCard } from '../alarm-panel/alarm-panel';
import { buttonCard } from '../button/button';
import type { CardFamily } from '../card';
import { humidifierCard } from '../humidifier/humidifier';
import { lightCard } from '../light/light';
import { mediaControlCard } from '../media-control/media-control';
import { thermostatCard } from '../thermostat/thermostat';

export const controlCards: CardFamily = {
  'alarm-panel': () => alarmPanelCard,
  button: () => buttonCard,
  'entity-button': () => buttonCard,
  humidifier: () => humidifierCard,
  light: () => lightCard,
  'media-control': () => mediaControlCard,
  thermostat: () => thermostatCard,
};
