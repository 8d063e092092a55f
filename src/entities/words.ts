import { domainOf, type EntityState } from '@/home-assistant/entity';
import { stateWordsIn } from '@/i18n/state-words';
import { serverLanguage, translations } from '@/snapshot/resources/translations';
import { deviceClassOf } from './domains';
import type { Environment } from './environment';

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** What the entity's own integration says at a path such as `unit_of_measurement`. */
export function integrationWords(
  { home, locale }: Environment,
  entity: EntityState,
  path: string,
): string | undefined {
  const display = home.display(entity.entityId);
  if (!display?.translationKey) return undefined;
  const words = home.read(translations(serverLanguage(locale), 'entity', display.platform));
  return words?.[`${domainOf(entity.entityId)}.${display.translationKey}.${path}`];
}

/** The server's words at a path such as `state.on`: the integration's, the device class's, the domain's. */
export function serverWords(env: Environment, entity: EntityState, path: string): string | undefined {
  const shared = env.home.read(
    translations(serverLanguage(env.locale), 'entity_component', domainOf(entity.entityId)),
  );
  return (
    integrationWords(env, entity, path) ||
    shared?.[`${deviceClassOf(entity)}.${path}`] ||
    shared?.[`_.${path}`]
  );
}

/** A value in words, found under `path`. One that the server has no words for is shown as it is. */
export function valueWords(env: Environment, entity: EntityState, path: string, value: string): string {
  const words = serverWords(env, entity, `${path}.${value}`);
  // The server answers in English for each word that a language lacks.
  if (words) return stateWordsIn(env.locale.language, words);
  const isFetched = env.home.read(
    translations(serverLanguage(env.locale), 'entity_component', domainOf(entity.entityId)),
  );
  if (isFetched || !/^[a-z_]+$/.test(value)) return value;
  return stateWordsIn(env.locale.language, capitalised(value.replace(/_/g, ' ')));
}

export function deviceClassName(
  env: Environment,
  entity: EntityState,
  deviceClass: string,
): string | undefined {
  return env.home.read(
    translations(serverLanguage(env.locale), 'entity_component', domainOf(entity.entityId)),
  )?.[`${deviceClass}.name`];
}
