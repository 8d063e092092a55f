import type { RawConfig } from '@/cards/core/card';
import { controlFeatures } from '@/cards/features/control-features';
import { subjectOf } from '@/cards/kit/controls/subject';
import { BY_DAY, offeredForecast } from '@/cards/kit/weather/outlook';
import { LOST_CARD } from '@/cards/registry/lost-card';
import type { Environment } from '@/entities/environment';
import { hasNumericState } from '@/entities/state-text';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';

/** The domains that have a card made for them. */
const OWN_CARDS: Record<string, (entity: string, state: EntityState | undefined) => RawConfig> = {
  calendar: (entity) => ({ type: 'calendar', entities: [entity], initial_view: 'listWeek' }),
  camera: (entity) => ({ type: 'picture-entity', entity, show_state: false }),
  climate: (entity) => ({ type: 'thermostat', entity }),
  humidifier: (entity) => ({ type: 'humidifier', entity }),
  image: (entity) => ({ type: 'picture-entity', entity, show_state: false }),
  media_player: (entity) => ({ type: 'media-control', entity }),
  plant: (entity) => ({ type: 'plant-status', entity }),
  todo: (entity) => ({ type: 'todo-list', entity }),
  weather: (entity, state) => ({
    type: 'weather-forecast',
    entity,
    forecast_type: state && offeredForecast(state, BY_DAY),
    forecast_slots: 7,
  }),
};

/** Before their first use these would say "Unknown", as if they were at fault. */
const LAST_USE_AS_STATE = ['button', 'input_button', 'scene'];

/** A tile gets the first of these that its entity supports. One that only switches is its own control. */
const MAIN_CONTROLS = [
  'alarm-modes',
  'counter-actions',
  'cover-open-close',
  'cover-tilt',
  'fan-speed',
  'lawn-mower-commands',
  'light-brightness',
  'lock-commands',
  'numeric-input',
  'select-options',
  'target-temperature',
  'timer-actions',
  'vacuum-commands',
  'valve-open-close',
];

/** The card and main control that suit an entity. */
export function deviceCard(env: Environment, entityId: string): RawConfig {
  const entity = env.home.state(entityId);
  if (!entity && env.home.isFetched(entityId)) return { type: LOST_CARD, entity: entityId };
  const domain = domainOf(entityId);
  const own = lookUp(OWN_CARDS, domain);
  if (own) return own(entityId, entity);
  const tile = { type: 'tile', entity: entityId };
  if (!entity) return tile;
  if (LAST_USE_AS_STATE.includes(domain) && entity.state === 'unknown') return { ...tile, hide_state: true };
  if (domain === 'sensor' && hasNumericState(entity)) return { ...tile, type: 'sensor', graph: 'line' };
  const type = MAIN_CONTROLS.find((name) => {
    const feature = controlFeatures[name];
    return feature?.domains.includes(domain) && feature.control(subjectOf(env, entity, entityId), {});
  });
  return type ? { ...tile, features: [{ type }] } : tile;
}
