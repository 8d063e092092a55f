import type { RawConfig } from '@/cards/core/card';
import { controlFeatures } from '@/cards/features/control-features';
import { subjectOf } from '@/cards/kit/controls/subject';
import type { Environment } from '@/entities/environment';
import type { Listed } from '@/entities/inventory';
import type { Area } from '@/snapshot/resources/registries';
import { anyOf } from './configs';

/** A tile gets the first of these that its entity supports. */
const MAIN_FEATURES = [
  'light-brightness',
  'cover-open-close',
  'target-temperature',
  'fan-speed',
  'alarm-modes',
  'lock-commands',
];

export function plainCard({ id: entity, domain }: Listed): RawConfig {
  if (domain !== 'camera') return { type: 'tile', entity };
  return {
    type: 'picture-entity',
    entity,
    show_name: false,
    show_state: false,
    grid_options: { columns: 6, rows: 2 },
  };
}

export function cardWithControl(env: Environment, item: Listed): RawConfig {
  const entity = env.home.state(item.id);
  const type = MAIN_FEATURES.find((name) => {
    const feature = controlFeatures[name];
    return (
      entity && feature?.domains.includes(item.domain) && feature.control(subjectOf(env, entity, item.id), {})
    );
  });
  return { ...plainCard(item), ...(type && { features: [{ type }] }) };
}

export function favoriteCard(item: Listed): RawConfig {
  if (item.domain === 'camera') return plainCard(item);
  return { ...plainCard(item), state_content: ['state', 'area_name'], show_entity_picture: true };
}

/** Two heading badges that switch an area's lights, of which the one that fits their state is visible. */
export function lightSwitches(
  { locale: { t } }: Environment,
  area: Area,
  lights: Listed[],
  when: RawConfig[] = [],
): RawConfig[] {
  const anyOn = anyOf(lights.map(({ id }) => ({ condition: 'state', entity: id, state: 'on' })));
  const button = (service: string, condition: RawConfig): RawConfig => ({
    type: 'button',
    icon: 'mdi:power',
    tap_action: { action: 'perform-action', perform_action: service, target: { area_id: area.id } },
    visibility: [...when, condition],
  });
  return [
    {
      ...button('light.turn_on', { condition: 'not', conditions: [anyOn] }),
      text: t('generated.lights.off'),
      label: t('generated.lights.turnOn', { area: area.name }),
    },
    {
      ...button('light.turn_off', anyOn),
      color: 'orange',
      text: t('generated.lights.on'),
      label: t('generated.lights.turnOff', { area: area.name }),
    },
  ];
}

export function batteryBadge({ id }: Listed): RawConfig {
  return { type: 'entity', entity: id, tap_action: { action: 'more-info' } };
}
