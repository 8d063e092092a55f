import { lookUp } from '@/entities/lookup';
import { domainOf } from '@/home-assistant/entity';
import { choiceSelect, type Choice } from '../controls/choices';
import * as climate from '../controls/domains/climate';
import { FAN_PRESET } from '../controls/domains/fan';
import { SELECT_OPTION } from '../controls/domains/helpers';
import { LIGHT_EFFECT } from '../controls/domains/light';
import { MEDIA_SOUND_MODE, MEDIA_SOURCE } from '../controls/domains/media-player';
import { VACUUM_FAN_SPEED } from '../controls/domains/robots';
import type { SelectModel } from '../controls/model';
import type { Subject } from '../controls/subject';

const CHOICES: Record<string, Choice[]> = {
  climate: [
    climate.HVAC_MODE,
    climate.CLIMATE_FAN_MODE,
    climate.CLIMATE_PRESET,
    climate.CLIMATE_SWING,
    climate.CLIMATE_HORIZONTAL_SWING,
  ],
  fan: [FAN_PRESET],
  humidifier: [climate.HUMIDIFIER_MODE],
  input_select: [SELECT_OPTION],
  light: [LIGHT_EFFECT],
  media_player: [MEDIA_SOURCE, MEDIA_SOUND_MODE],
  select: [SELECT_OPTION],
  vacuum: [VACUUM_FAN_SPEED],
  water_heater: [climate.WATER_HEATER_MODE],
};

/** `list` is the config's `select_attribute`: the attribute that holds the options. */
export function selectOf(subject: Subject, list: string = 'options'): SelectModel | undefined {
  const choice = lookUp(CHOICES, domainOf(subject.entity.entityId))?.find(
    (each) => each.list === (list || 'options'),
  );
  return choice && choiceSelect(subject, choice);
}
