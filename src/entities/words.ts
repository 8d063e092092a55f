import { domainOf, type EntityState } from '@/home-assistant/entity';
import { stateWordsIn } from '@/i18n/state-words';
import { translations } from '@/snapshot/resources/translations';
import { deviceClassOf } from './domains';
import type { Surroundings } from './surroundings';

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** What the entity's own integration says at a path such as `unit_of_measurement`. */
export function integrationWords(
  { home, locale }: Surroundings,
  entity: EntityState,
  path: string,
): string | undefined {
  const display = home.display(entity.entityId);
  if (!display?.translationKey) return undefined;
  const words = home.read(translations(locale, 'entity', display.platform));
  return words?.[`${domainOf(entity.entityId)}.${display.translationKey}.${path}`];
}

/** The server's words at a path such as `state.on`: the integration's, the device class's, the domain's. */
export function serverWords(s: Surroundings, entity: EntityState, path: string): string | undefined {
  const shared = s.home.read(translations(s.locale, 'entity_component', domainOf(entity.entityId)));
  return (
    integrationWords(s, entity, path) || shared?.[`${deviceClassOf(entity)}.${path}`] || shared?.[`_.${path}`]
  );
}

/** A value in words, found under `path`. One that the server has no words for is shown as it is. */
export function valueWords(s: Surroundings, entity: EntityState, path: string, value: string): string {
  const words = serverWords(s, entity, `${path}.${value}`);
  // The server answers in English for each word that a language lacks.
  if (words) return stateWordsIn(s.locale.language, words);
  const isFetched = s.home.read(translations(s.locale, 'entity_component', domainOf(entity.entityId)));
  if (isFetched || !/^[a-z_]+$/.test(value)) return value;
  return stateWordsIn(s.locale.language, capitalised(value.replace(/_/g, ' ')));
}

export function deviceClassName(
  s: Surroundings,
  entity: EntityState,
  deviceClass: string,
): string | undefined {
  return s.home.read(translations(s.locale, 'entity_component', domainOf(entity.entityId)))?.[
    `${deviceClass}.name`
  ];
}
