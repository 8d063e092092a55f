import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, recordField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { templatedGauge } from '@/cards/custom/shared/gauge';
import * as v from '@/libraries/valibot';

const PRO_ARC = `needle_color severity_centered severity_color_mode gradient gradient_background
  gradient_background_opacity gradient_resolution round`;

const PRO_TEXT: Options = {
  followed: 'unit_of_measurement',
  style: 'color font_size_reduction unit_before_value hold_action double_tap_action',
  unsupported: 'value tap_action',
};

const PRO: Upstream = {
  project: 'benjamin-dcs/gauge-card-pro',
  release: '3.1.1',
  options: {
    followed: 'entity entity2 attribute header min max needle segments titles tap_action',
    nested: {
      inner: {
        followed: 'attribute',
        style: `${PRO_ARC} min max mode segments`,
        unsupported: 'value setpoint min_indicator max_indicator',
      },
      value_texts: {
        followed: 'primary_unit secondary_unit',
        nested: { primary: PRO_TEXT, secondary: PRO_TEXT },
        style: `primary_color secondary_color primary_font_size_reduction primary_unit_before_value
          secondary_unit_before_value`,
      },
    },
    style: `${PRO_ARC} layout needle_style hide_background shapes animation_speed entity_id log_debug
      feature_entity hold_action double_tap_action`,
    unsupported: `value setpoint min_indicator max_indicator icon icons features primary_value_text_tap_action
      secondary_value_text_tap_action`,
  },
};

/** gauge-card-pro takes a text both as `primary` and as `primary.value`. */
function textOf(texts: unknown, key: 'primary' | 'secondary'): RawConfig {
  const { [key]: own, [`${key}_unit`]: unit } = v.parse(recordField, texts) ?? {};
  return isRecord(own) ? own : { value: own, unit_of_measurement: unit };
}

export const proGaugeCard = adapt(PRO, (config, context: CardContext) => {
  const [first, second] = [textOf(config.value_texts, 'primary'), textOf(config.value_texts, 'secondary')];
  if (first.value || second.value) throw new LeftToServer();
  const inner = isRecord(config.inner) && {
    ...config.inner,
    entity: config.entity2,
    label: textOf(config.titles, 'secondary').value,
    unit: second.unit_of_measurement,
  };
  const name = textOf(config.titles, 'primary').value ?? config.header;
  return templatedGauge({ ...config, name, unit: first.unit_of_measurement }, context, [inner]);
});
