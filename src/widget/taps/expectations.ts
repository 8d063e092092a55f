import { namedEntities, TARGET_KEYS } from '@/entities/call-target';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import type { Expectation, ServiceCall } from '@/scene/tap';

type Outcome = Omit<Expectation, 'entityId'>;
type Data = Record<string, unknown>;

/** The services of `homeassistant` that call an entity's own. */
const PASSED_ON = ['turn_on', 'turn_off', 'toggle'];

const ON_OFF = [
  'light',
  'switch',
  'fan',
  'input_boolean',
  'automation',
  'humidifier',
  'siren',
  'remote',
  'group',
];
/** These come on in a mode that only they know. */
const ONLY_OFF = ['climate', 'water_heater', 'media_player', 'script'];
/** Each start changes these, whatever their state. */
const RESTAMPED = ['script', 'scene'];

const STATE_AFTER: Record<string, string | undefined> = {
  open_cover: 'opening',
  close_cover: 'closing',
  open_valve: 'opening',
  close_valve: 'closing',
  lock: 'locking',
  unlock: 'unlocking',
  alarm_disarm: 'disarmed',
  media_play: 'playing',
  media_pause: 'paused',
};

/** The field of a service's data that becomes the state. */
const STATE_FIELD: Record<string, string | undefined> = {
  set_hvac_mode: 'hvac_mode',
  set_temperature: 'hvac_mode',
  set_operation_mode: 'operation_mode',
  select_option: 'option',
  set_value: 'value',
};

/** Fields that come back as an attribute of the same name. */
const ECHOED =
  'preset_mode fan_mode swing_mode mode oscillating direction is_volume_muted source sound_mode fan_speed effect'.split(
    ' ',
  );
/** As do these, as numbers, though a config may write them as text. */
const ECHOED_NUMBERS =
  'temperature target_temp_low target_temp_high humidity percentage volume_level brightness'.split(' ');

/** What a call should do to the entities that it names. Where that is unclear they only look pending. */
export function expectationsOf(call: ServiceCall): Expectation[] {
  const entries = Object.entries(call.data ?? {});
  const data = Object.fromEntries(entries.filter(([key]) => !TARGET_KEYS.includes(key)));
  return namedEntities(call)
    .filter(isEntityId)
    .map((entityId) => {
      const domain = domainOf(entityId);
      const isOwn =
        call.domain === domain || (call.domain === 'homeassistant' && PASSED_ON.includes(call.service));
      return { entityId, ...(isOwn ? outcomeOf(domain, call.service, data) : { isIndirect: true }) };
    });
}

function outcomeOf(domain: string, service: string, data: Data): Outcome {
  // A group's members can change places and leave its own state as it was.
  if (service === 'toggle') return { changes: domain !== 'group' };
  if (service === 'turn_off') return [...ON_OFF, ...ONLY_OFF].includes(domain) ? { state: 'off' } : {};
  if (service === 'turn_on')
    return ON_OFF.includes(domain) ? turnedOn(data) : RESTAMPED.includes(domain) ? { changes: true } : {};
  const given = data[STATE_FIELD[service] ?? ''];
  const state = typeof given === 'string' || typeof given === 'number' ? String(given) : STATE_AFTER[service];
  return /^(set_|select_|volume_|oscillate)/.test(service) ? { state, attributes: echoed(data) } : { state };
}

function turnedOn(data: Data): Outcome {
  // A step down can switch a lamp off.
  if ('brightness_step' in data || 'brightness_step_pct' in data) return {};
  const percent = data.brightness_pct;
  const attributes = echoed(
    percent == null ? data : { ...data, brightness: Math.round(Number(percent) * 2.55) },
  );
  return attributes.brightness === 0 || attributes.percentage === 0
    ? { state: 'off' }
    : { state: 'on', attributes };
}

function echoed(data: Data): Data {
  const entries = Object.entries(data).flatMap(([key, value]) => {
    if (ECHOED.includes(key)) return [[key, value]];
    const number = ECHOED_NUMBERS.includes(key) ? parseFloat(String(value)) : NaN;
    return Number.isFinite(number) ? [[key, number]] : [];
  });
  return Object.fromEntries(entries);
}
