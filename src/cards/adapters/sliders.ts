import { lookUp } from '@/entities/lookup';
import { domainOf } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { entityField, isRecord, recordField, textField } from '../fields';
import { withEntityKey } from '../parts/entity-list';
import { tileCard } from '../tile/tile';
import { joined } from './joined';

const BY_DOMAIN: Record<string, string> = {
  light: 'light-brightness',
  cover: 'cover-position',
  valve: 'valve-position',
  fan: 'fan-speed',
  media_player: 'media-player-volume-slider',
  climate: 'target-temperature',
  humidifier: 'target-humidity',
  lock: 'lock-commands',
  number: 'numeric-input',
  input_number: 'numeric-input',
};
const BY_ATTRIBUTE: Record<string, string> = {
  tilt: 'cover-tilt-position',
  color_temp: 'light-color-temp',
  temperature: 'light-color-temp',
  hue: 'light-color',
  saturation: 'light-color',
};

/** A tile as wide as its place and as high as its content, as a custom card is. */
function freeTile(config: RawConfig, context: CardContext): Card | null {
  const tile = tileCard(config, context);
  return tile && { ...tile, grid: { min_columns: 6 } };
}

/** slider-button-card and my-slider. The slider is the whole card there, and a row of the tile here. */
export const sliderCard: CardKind = (config, context) => {
  const { icon, slider, action_button: button } = config;
  const domain = domainOf(z.catch(entityField, '').parse(config.entity));
  const attribute = textField.parse(isRecord(slider) ? slider.attribute : config.mode);
  const isSwitch = isRecord(slider) && slider.toggle_on_click === true;
  const type = isSwitch
    ? 'toggle'
    : (lookUp(BY_ATTRIBUTE, attribute) ?? lookUp(BY_DOMAIN, domain) ?? 'toggle');
  const ownAction = isRecord(button) && button.mode === 'custom' ? button.tap_action : { action: 'toggle' };
  const hasButton = !(isRecord(button) && button.show === false) && type !== 'numeric-input';
  return freeTile(
    {
      entity: config.entity,
      name: config.name,
      icon: recordField.parse(icon)?.icon,
      hide_state: config.show_state === false,
      icon_tap_action: hasButton ? ownAction : { action: 'none' },
      features: [{ type, style: 'slider', controls: [attribute] }],
    },
    context,
  );
};

/** shutter-card and enhanced-shutter-card, without their drawing of a window. */
export const shutterCard: CardKind = (config, context) => {
  const covers = [config.entities].flat().map(withEntityKey).filter(isRecord);
  const features = [{ type: 'cover-open-close' }, { type: 'cover-position' }];
  const tiles = (covers.length > 0 ? covers : [config]).flatMap(
    ({ entity, name }) => freeTile({ entity, name, features }, context) ?? [],
  );
  return joined(context, tiles);
};
