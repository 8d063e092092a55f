import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, listField, rawField } from '@/cards/core/fields';
import { controlTile } from '@/cards/custom/shared/control-tile';
import { joined } from '@/cards/custom/shared/joined';
import { choiceSelect } from '@/cards/kit/controls/choices';
import {
  brightnessSlider,
  colorSlider,
  colorTemperatureSlider,
  LIGHT_EFFECT,
} from '@/cards/kit/controls/domains/light';
import type { ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { readEntity } from '@/entities/read';
import { textListAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const lightSchema = v.object({
  entity: entityField,
  header: rawField,
  hide_header: flagField,
  force_features: flagField,
  consolidate_entities: flagField,
  persist_features: flagField,
  brightness: flagField,
  color_temp: flagField,
  color_picker: flagField,
  effects_list: rawField,
});

type LightConfig = v.InferOutput<typeof lightSchema>;

/** The card's switch is in its header. */
const HEADLESS = { hidesName: true, actions: { icon_tap_action: { action: 'none' } } };

const effectsField = listField(v.string());

const LIGHT_ENTITY: Upstream = {
  project: 'ljmerza/light-entity-card',
  release: '7.0.1',
  options: {
    followed: `entity header hide_header consolidate_entities persist_features force_features brightness
      color_temp color_picker effects_list`,
    choices: { transition: '0' },
    style: `shorten_cards group child_card full_width_sliders show_header_icon color_temp_in_kelvin
      show_slider_percent show_brightness_percent show_color_temp_percent white_value warm_white_value speed
      intensity brightness_icon temperature_icon white_icon warm_white_icon speed_icon intensity_icon`,
  },
};

/** A light, or each light of a group. It has no sliders for white, speed and intensity. */
export const lightEntityCard = adapt(
  LIGHT_ENTITY,
  defineCard(lightSchema, (config, context) => {
    const group = config.consolidate_entities ? undefined : readEntity(context, config.entity);
    const members = group ? textListAttribute(group, 'entity_id') : [];
    const tiles = (members.length > 0 ? members : [config.entity]).map((entity, _, all) =>
      subjectCard(context, { entity, name: all.length === 1 ? config.header : undefined }, {}, (subject) =>
        controlTile(context, subject, {
          controls: lightControls(subject, config),
          ...(config.hide_header && HEADLESS),
        }),
      ),
    );
    return joined(context, tiles);
  }),
);

function lightControls(subject: Subject, config: LightConfig): (ControlModel | undefined | false)[] {
  if (subject.entity.state !== 'on' && !config.persist_features && !config.force_features) return [];
  const { effects_list: effects } = config;
  const helper = typeof effects === 'string' ? subject.env.home.state(effects) : undefined;
  const own = helper
    ? textListAttribute(helper, 'options')
    : Array.isArray(effects) && v.parse(effectsField, effects);
  return [
    config.brightness !== false && brightnessSlider(subject),
    config.color_temp !== false && colorTemperatureSlider(subject),
    config.color_picker !== false && colorSlider(subject, 'hue'),
    effects !== false && choiceSelect(subject, own ? { ...LIGHT_EFFECT, list: own } : LIGHT_EFFECT),
  ];
}
