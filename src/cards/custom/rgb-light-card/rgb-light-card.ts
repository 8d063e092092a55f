import { defineCard, type CardContext, type RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, listField, numberField, textField } from '@/cards/core/fields';
import { favoriteSchema, shownColor } from '@/cards/kit/controls/domains/light-colors';
import { drawControl } from '@/cards/kit/controls/draw-control';
import type { Button } from '@/cards/kit/controls/model';
import { stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { actionControl } from '@/entities/actions';
import { chunk, omit } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { parseColor } from '@/scene/css-color';
import { rect } from '@/scene/shapes';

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
    const { theme, home } = context;
    const isDark = ['off', 'unavailable'].includes(home.state(config.entity ?? '')?.state ?? '');
    const buttons = (config.colors ?? []).map((color, at) => swatchOf(context, config.entity, color, at));
    if (buttons.length === 0 || (config.hide_when_off && isDark)) return null;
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
