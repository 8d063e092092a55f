import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';

/** Their state is the time at which something last happened. */
const TIMESTAMP_DOMAINS = new Set([
  'ai_task',
  'button',
  'conversation',
  'datetime',
  'event',
  'image',
  'infrared',
  'input_button',
  'notify',
  'radio_frequency',
  'scene',
  'stt',
  'tag',
  'tts',
  'wake_word',
]);

export function deviceClassOf(entity: EntityState): string | undefined {
  return textAttribute(entity, 'device_class');
}

export function isTimestampDomain(domain: string): boolean {
  return TIMESTAMP_DOMAINS.has(domain);
}

export function hasTimestampState(entity: EntityState): boolean {
  const domain = domainOf(entity.entityId);
  const deviceClass = deviceClassOf(entity);
  return (
    isTimestampDomain(domain) ||
    (domain === 'sensor' && (deviceClass === 'timestamp' || deviceClass === 'uptime'))
  );
}

export function hasNoValue(state: string): state is 'unknown' | 'unavailable' {
  return state === 'unknown' || state === 'unavailable';
}
