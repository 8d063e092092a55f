import { actionControl } from '@/entities/actions';
import { readEntity } from '@/entities/read';
import { textListAttribute } from '@/home-assistant/entity';
import { chunk, omit } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { parseColor } from '@/scene/css-color';
import { rect } from '@/scene/shapes';
import { defineCard, type CardContext, type RawConfig } from '../card';
import { choiceSelect } from '../controls/choices';
import {
  brightnessSlider,
  colorSlider,
  colorTemperatureSlider,
  LIGHT_EFFECT,
} from '../controls/domains/light';
import { favoriteSchema, shownColor } from '../controls/domains/light-colors';
import { drawControl } from '../controls/draw-control';
import type { Button, ControlModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { adapt, type Upstream } from '../declared-options';
import { entityField, flagField, listField, numberField, rawField, textField } from '../fields';
import { stacked } from '../parts/block';
import { blockCard } from '../parts/block-card';
import { cssColor } from '../series/custom-colors';
import { controlTile } from './control-tile';
import { joined } from './joined';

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
  const helper = typeof effects === 'string' ? subject.s.home.state(effects) : undefined;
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

const colorsSchema = v.object({
  entity: textField,
  hide_when_off: flagField,
  colors: listField(v.anyRecord),
});

const SWATCH = 44;

const RGB_LIGHT: Upstream = {
  project: 'bokub/rgb-light-card',
  release: '1.14.0',
  options: { followed: 'entity colors hide_when_off', style: 'size label_size justify' },
};

/** A row of colours without a card around it, since it usually stands among rows. Labels are only spoken. */
export const rgbLightCard = adapt(
  RGB_LIGHT,
  defineCard(colorsSchema, (config, context) => {
    const { theme, home, ignoreConditions } = context;
    const isDark = ['off', 'unavailable'].includes(home.state(config.entity ?? '')?.state ?? '');
    const buttons = (config.colors ?? []).map((color, at) => swatchOf(context, config.entity, color, at));
    if (buttons.length === 0 || (config.hide_when_off && isDark && !ignoreConditions)) return null;
    return blockCard(context, {
      bare: true,
      layOut: (width) =>
        stacked(
          chunk(buttons, Math.max(1, Math.floor(width / SWATCH))).map((row) => {
            const area = rect(0, 0, Math.min(width, row.length * SWATCH), 36);
            const nodes = drawControl(
              area,
              { kind: 'swatches', buttons: row },
              { theme, color: theme.primary },
            );
            return { ...area, nodes };
          }),
          8,
        ),
    });
  }),
);

function swatchOf(context: CardContext, entityId: string | undefined, color: RawConfig, at: number): Button {
  const { theme, locale } = context;
  const name = v.parse(textField, color.label) ?? locale.t('control.favoriteColor', { number: at + 1 });
  const data = { entity_id: entityId, ...omit(color, ['type', 'label', 'icon_color']) };
  const call =
    color.type === 'action' || color.type === 'call-service'
      ? { service: color.action ?? color.service, data: color.data ?? color.service_data }
      : { service: 'light.turn_on', data };
  const mireds = v.parse(numberField, color.color_temp);
  const asked = v.parsed(favoriteSchema, {
    color_temp_kelvin: mireds ? 1e6 / mireds : color.kelvin,
    ...color,
  });
  const ofLight = Object.values(asked ?? {}).some(Boolean) && shownColor(asked ?? {});
  return {
    label: name,
    ...actionControl(context, { action: 'perform-action', ...call }, undefined, name),
    color:
      cssColor(theme, color.icon_color) ??
      (ofLight || parseColor(String(color.color_name)) || theme.disabledText),
  };
}
