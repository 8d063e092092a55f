import { thermostatCard } from '@/cards/built-in/thermostat/thermostat';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, numberField, recordField, textField } from '@/cards/core/fields';
import { lockedCard } from '@/cards/custom/shared/locked';
import { readingOf, withReadings, type Reading } from '@/cards/custom/shared/readings';
import { thermostatTile } from '@/cards/custom/shared/thermostat-tile';
import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { textListAttribute } from '@/home-assistant/entity';
import { attempt } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

const project = 'KartoffelToby/better-thermostat-ui-card';

const SHARED = {
  followed: `entity name disable_all_buttons disable_presets disable_eco disable_humidity humidity_sensor
    window_sensor low_battery_threshold disable_battery_warning`,
  style: `colors show_secondary disable_menu prevent_interaction_on_scroll disable_connection_lost_warning
    disable_degraded_warning hold_action double_tap_action`,
  unsupported: 'debug_battery debug_connection debug_degraded',
} satisfies Options;

/** The card above the sensors that the config names, and the batteries that run low. */
function withSensors(card: Card | null, config: RawConfig, context: CardContext): Card | null {
  const listed = context.home.state(String(config.entity))?.attributes.batteries;
  const [, batteries] = attempt<unknown, Error>(() => JSON.parse(String(listed)));
  const least = v.parse(numberField, config.low_battery_threshold) ?? 10;
  const low = Object.entries(isRecord(batteries) && !config.disable_battery_warning ? batteries : {}).flatMap(
    ([id, each]): Reading[] => {
      const { battery } = v.parse(recordField, each) ?? {};
      const level = v.parse(numberField, battery);
      if (battery !== 'on' && (level ?? least) >= least) return [];
      const device = readEntity(context, id);
      const { locale } = context;
      const value =
        level === undefined
          ? locale.t('custom.batteryLow')
          : locale.t('custom.battery', { level: quantity(locale, numberText(locale, level), '%').text });
      return [{ name: device ? entityName(context, device) : id, value }];
    },
  );
  const readings = [!config.disable_humidity && config.humidity_sensor, config.window_sensor].flatMap(
    (entity) => readingOf(context, undefined, { entity: v.parse(textField, entity) }),
  );
  return card && withReadings(context, card, [...readings, ...low]);
}

function offered({ home }: CardContext, { entity }: RawConfig, list: string, hidden: unknown[]): string[] {
  const climate = home.state(String(entity));
  return (climate ? textListAttribute(climate, list) : []).filter((value) => !hidden.includes(value));
}

const NORMAL: Upstream = {
  project,
  release: '3.4.0',
  options: {
    ...SHARED,
    followed: `${SHARED.followed} features show_current_as_primary disable_buttons disable_slider`,
  },
};

/** Where neither its dial nor its buttons set the target, every tap opens the server. */
export const betterDialCard = adapt(NORMAL, (config, context: CardContext) => {
  const preset_modes = config.disable_presets
    ? []
    : offered(context, config, 'preset_modes', [config.disable_eco && 'eco']);
  const usual = [
    ...(config.disable_all_buttons ? [] : [{ type: 'climate-hvac-modes' }]),
    ...(preset_modes.length > 0 ? [{ type: 'climate-preset-modes', preset_modes }] : []),
  ];
  const features = Array.isArray(config.features) && config.features.length > 0 ? config.features : usual;
  const card = withSensors(thermostatCard({ ...config, features }, context), config, context);
  return config.disable_slider && config.disable_buttons !== false ? lockedCard(card, context) : card;
});

const MINI: Upstream = {
  project,
  release: '3.4.0',
  options: {
    ...SHARED,
    followed: `${SHARED.followed} icon tap_action show_temperature_control collapsible_controls`,
    choices: { primary_info: 'name', secondary_info: 'state' },
    style: `${SHARED.style} layout fill_container icon_type`,
  },
};

export const betterMiniClimateCard = adapt(MINI, (config, context: CardContext) => {
  const isFolded = config.collapsible_controls && context.home.state(String(config.entity))?.state === 'off';
  const hasControls = !config.disable_all_buttons && !isFolded;
  const setpoints = hasControls && config.show_temperature_control === true;
  const presets = offered(context, config, 'preset_modes', [config.disable_eco && 'eco']);
  const preset =
    !config.disable_presets && !isFolded && Object.fromEntries(presets.map((each) => [each, true]));
  const tile = thermostatTile({ ...config, setpoints, control: { hvac: hasControls, preset } }, context);
  return withSensors(tile, config, context);
});

/** The last release that has this type. */
const EARLIER: Upstream = {
  project,
  release: '2.2.1',
  options: {
    followed: 'entity name set_current_as_main disable_heat disable_off disable_battery_warning',
    style: 'disable_buttons disable_menu disable_window disable_summer disable_eco eco_temperature',
  },
};

/** Without its button for the eco temperature. */
export const earlierBetterDialCard = adapt(EARLIER, (config, context: CardContext) => {
  const hidden = [config.disable_off && 'off', config.disable_heat && ['heat', 'heat_cool']].flat();
  const hvac_modes = offered(context, config, 'hvac_modes', hidden);
  const features = hvac_modes.length > 0 ? [{ type: 'climate-hvac-modes', hvac_modes }] : [];
  const dial = thermostatCard(
    { ...config, show_current_as_primary: config.set_current_as_main, features },
    context,
  );
  return withSensors(dial, config, context);
});
