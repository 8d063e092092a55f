import * as v from '@/libraries/valibot';
import type { CardContext, RawConfig } from '../card';
import { adapt, followedOptions, type Options, type Upstream } from '../declared-options';
import { isRecord, listField, recordField } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';
import { earlyAction } from './early-action';
import { thermostatTile } from './thermostat-tile';

const recordOf = (value: unknown): RawConfig => v.parse(recordField, value) ?? {};
const recordsOf = (value: unknown): RawConfig[] => v.parse(listField(v.anyRecord), value) ?? [];

const SENSOR: Options = {
  followed: 'entity id attribute name label unit decimals show hide_when_off _hide_when_off',
  choices: { display: 'row auto' },
  style: 'icon',
  // Its templates are in a language of their own.
  unsupported: 'template type',
};
const TOGGLE: Options = { followed: 'entity name icon hide_when_off' };

const SIMPLE: Upstream = {
  project: 'Wheemer/simple-thermostat',
  release: '4.6.1',
  options: {
    followed: `entity current_value_entity current_temperature_entity control setpoints step_size decimals
      fallback state_labels hide_setpoint hide_setpoint_when_off hide_current_value_when_off
      disable_setpoint_change disable_setpoint_change_when_off tap_action`,
    choices: { unit: 'true' },
    nested: {
      header: {
        followed: 'name icon',
        nested: {
          toggle: TOGGLE,
          toggles: TOGGLE,
          faults: { followed: 'entity hide_inactive', style: 'icon' },
        },
      },
      footer: TOGGLE,
      entities: SENSOR,
      sensors: SENSOR,
      hide: {
        followed: 'state temperature temperature_when_off current_value_when_off setpoint_when_off',
        style: 'setpoint_label',
      },
      label: { followed: 'state temperature', unsupported: 'setpoint' },
    },
    style: `layout enhanced_visuals embedded styles version variables setpoint_debounce_ms
      setpoint_hold_repeat hold_action double_tap_action`,
    // A stepper can only call the entity's own service.
    unsupported: 'service',
  },
};

/** Only for a climate entity. Its `entities` are values, also those that the card lets you switch. */
export const simpleThermostatCard = adapt(SIMPLE, (config, context: CardContext) => {
  const { home } = context;
  const climate = home.state(String(config.entity));
  const isOff = climate?.state === 'off';
  const [header, hide, label] = [recordOf(config.header), recordOf(config.hide), recordOf(config.label)];
  const isShown = (each: RawConfig): boolean =>
    each.show !== false && !(isOff && (each.hide_when_off || each._hide_when_off));
  const listed = recordsOf(config.entities ?? config.sensors);
  // The card's own two lines may be listed among the sensors, by an id.
  const line = (id: string): RawConfig => listed.find((each) => each.id === id) ?? {};
  const hides = (id: string): boolean => config.entities === false || Boolean(hide[id]) || !isShown(line(id));
  const whenOff = (...options: unknown[]): boolean => isOff && options.includes(true);
  const faults = recordsOf(header.faults).filter(
    ({ entity, hide_inactive }) => !hide_inactive || home.state(String(entity))?.state === 'on',
  );
  const hidesTarget =
    config.hide_setpoint === true || whenOff(config.hide_setpoint_when_off, hide.setpoint_when_off);
  return thermostatTile(
    {
      ...config,
      name: header.name || undefined,
      icon: header.icon,
      hide: {
        name: config.header === false || header.name === false,
        state: hides('state'),
        temperature:
          hides('temperature') ||
          whenOff(config.hide_current_value_when_off, hide.current_value_when_off, hide.temperature_when_off),
      },
      label: {
        state: line('state').label ?? label.state,
        temperature: line('temperature').label ?? label.temperature,
      },
      measured: {
        entity: config.current_value_entity ?? config.current_temperature_entity,
        decimals: config.decimals,
      },
      setpoints: hidesTarget ? false : config.setpoints,
      isReadOnly: config.disable_setpoint_change === true || whenOff(config.disable_setpoint_change_when_off),
      step_size: config.step_size ?? climate?.attributes.target_temp_step ?? 0.5,
      toggles: recordsOf([header.toggle, header.toggles, config.footer].flat()).filter(isShown),
      sensors: [...listed.filter(isShown).map((each) => ({ name: each.label, ...each })), ...faults],
    },
    context,
  );
});

/** Where the card takes a flag it takes a function too. */
const FLAG = 'true false';
const SOURCE: Options = { followed: 'entity attribute', unsupported: 'mapper' };
const MODE: Options = {
  choices: { hide: FLAG },
  style: 'icon style active order location',
  unsupported: 'source state disabled change_action',
};

const MINI: Upstream = {
  project: 'artem-sedykh/mini-climate-card',
  release: '3.4.0',
  options: {
    followed: 'entity name icon tap_action indicators buttons',
    choices: { hide_current_temperature: FLAG },
    nested: {
      temperature: {
        followed: 'unit round fixed',
        nested: { source: SOURCE },
        unsupported: 'tap_action',
      },
      target_temperature: {
        followed: 'unit min max step',
        style: 'icons',
        unsupported: 'source change_action tap_action',
      },
      hvac_mode: MODE,
      fan_mode: MODE,
      toggle: { followed: 'default', style: 'icon hide' },
      secondary_info: {
        choices: { type: 'fan-mode fan-mode-dropdown hvac-mode hvac-action' },
        style: 'icon hide source',
      },
    },
    style: 'group scale swap_temperatures hide_icon',
  },
};

const INDICATOR: Options = {
  followed: 'unit round fixed',
  choices: { hide: FLAG },
  nested: { source: SOURCE },
};

function readingFrom({ source, unit, round, fixed }: RawConfig): RawConfig {
  if (isRecord(unit) || String(unit).includes('=>')) throw new LeftToServer();
  return { ...recordOf(source), unit, decimals: fixed ?? round };
}

/** Its `buttons` run JavaScript. They stay folded away, and a card that shows them at once is not drawn. */
export const miniClimateCard = adapt(MINI, (config, context: CardContext) => {
  const buttons = recordsOf(Object.values(recordOf(config.buttons)));
  if (buttons.some(({ location }) => location === 'main' || recordOf(config.toggle).default))
    throw new LeftToServer();
  const target = recordOf(config.target_temperature);
  const measured = recordOf(config.temperature);
  const indicators = recordsOf(Object.values(recordOf(config.indicators)))
    .map((each) => followedOptions(INDICATOR, each))
    .filter(({ hide }) => !hide);
  return thermostatTile(
    {
      ...config,
      tap_action: earlyAction(config.tap_action),
      hide: { temperature: config.hide_current_temperature },
      measured: readingFrom({ unit: target.unit, ...measured }),
      step_size: target.step ?? context.home.state(String(config.entity))?.attributes.target_temp_step ?? 1,
      limits: target,
      control: { hvac: !recordOf(config.hvac_mode).hide, fan: !recordOf(config.fan_mode).hide },
      sensors: indicators.map(readingFrom),
    },
    context,
  );
});
