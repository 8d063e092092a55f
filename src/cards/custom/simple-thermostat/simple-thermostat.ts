import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { recordOf, recordsOf, thermostatTile } from '@/cards/custom/shared/thermostat-tile';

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
