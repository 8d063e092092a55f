import { isEntityId } from '@/home-assistant/entity';
import { uniq } from '@/libraries/es-toolkit';
import { isKnownIcon } from '@/scene/icon';
import type { RawConfig } from '../card';
import { isRecord } from '../fields';
import { withEntityKey } from '../parts/entity-list';
import { isPlainText } from '../parts/plain-text';

/** What a config says in plain words about a card whose options are not known. */
export interface Clues {
  title?: string;
  icon?: string;
  entityIds: string[];
}

export function cluesIn(config: RawConfig): Clues {
  const { title, name, header, heading, icon, url } = config;
  const inHeader = isRecord(header) ? [header.title, header.name] : [header];
  return {
    title: firstWords([
      title,
      name,
      heading,
      ...inHeader,
      ...variablesLike(config, /(^|_)(name|title)$/),
      hostOf(url),
    ]),
    icon: [icon, ...variablesLike(config, /(^|_)icon$/)].filter(isPlainText).find(isKnownIcon),
    entityIds: entityIdsIn(config),
  };
}

/** A card made from a template is told from its siblings by what it passes to the template. */
function variablesLike({ variables }: RawConfig, key: RegExp): unknown[] {
  const given = [variables].flat().filter(isRecord).flatMap(Object.entries);
  return given.filter(([name]) => key.test(name)).map(([, value]) => value);
}

function firstWords(candidates: unknown[]): string | undefined {
  return candidates.filter(isPlainText).find((words) => !/<\w|^\$(ex|fn)\b/.test(words));
}

/** Without the password or the token that the rest of an address may hold. */
function hostOf(url: unknown): string | undefined {
  return /^https?:\/\/(?:[^/]*@)?(?:www\.)?([\w.-]+)(?::\d+)?(?:[/?#]|$)/.exec(String(url))?.[1];
}

function entityIdsIn({ entity, entity_id, camera_image, entities, series }: RawConfig): string[] {
  const subject = [entity, entity_id, camera_image].find(isEntityId);
  if (subject) return [subject];
  const items = [entities, series].flat().map(withEntityKey).filter(isRecord);
  return uniq(items.map((item) => item.entity).filter(isEntityId));
}
