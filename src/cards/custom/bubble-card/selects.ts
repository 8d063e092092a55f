import { choiceSelect, type Choice } from '@/cards/kit/controls/choices';
import { alarmModes } from '@/cards/kit/controls/domains/alarm';
import * as climate from '@/cards/kit/controls/domains/climate';
import { FAN_DIRECTION, FAN_PRESET } from '@/cards/kit/controls/domains/fan';
import { SELECT_OPTION } from '@/cards/kit/controls/domains/helpers';
import { LIGHT_EFFECT } from '@/cards/kit/controls/domains/light';
import { MEDIA_SOUND_MODE, MEDIA_SOURCE } from '@/cards/kit/controls/domains/media-player';
import { VACUUM_FAN_SPEED } from '@/cards/kit/controls/domains/robots';
import type { ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { domainOf } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';

const CHOICES: Record<string, Choice[]> = {
  climate: [
    climate.HVAC_MODE,
    climate.CLIMATE_FAN_MODE,
    climate.CLIMATE_PRESET,
    climate.CLIMATE_SWING,
    climate.CLIMATE_HORIZONTAL_SWING,
  ],
  fan: [FAN_PRESET, FAN_DIRECTION],
  humidifier: [climate.HUMIDIFIER_MODE],
  light: [LIGHT_EFFECT],
  media_player: [MEDIA_SOURCE, MEDIA_SOUND_MODE],
  remote: [
    {
      attribute: 'current_activity',
      list: 'activity_list',
      service: 'turn_on',
      field: 'activity',
      wakes: 'on',
    },
  ],
  vacuum: [VACUUM_FAN_SPEED],
  water_heater: [climate.WATER_HEATER_MODE],
};

export const SELECT_CHOICES = {
  select_attribute: `activity_list alarm_modes available_modes direction effect_list fan_modes fan_speed_list
    hvac_modes operation_list options preset_modes sound_mode_list source_list swing_horizontal_modes swing_modes`,
};

/** `list` is the config's `select_attribute`, which mostly names the attribute that holds the options. */
export function selectOf(subject: Subject, list?: string): ControlModel | undefined {
  const domain = domainOf(subject.entity.entityId);
  if (domain.endsWith('select')) return choiceSelect(subject, SELECT_OPTION);
  if (domain === 'alarm_control_panel' && list === 'alarm_modes') return alarmModes(subject);
  const choice = lookUp(CHOICES, domain)?.find(
    (each) => (typeof each.list === 'string' ? each.list : each.attribute) === list,
  );
  return choice && choiceSelect(subject, choice);
}
