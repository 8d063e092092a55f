import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { isEntityId } from '@/home-assistant/entity';
import { uniq } from '@/libraries/es-toolkit';
import { isKnownIcon } from '@/scene/icon';
import { withEntityKey } from '../entities/entity-list';
import { isPlainText } from '../text/plain-text';

/** What a config says in plain words about a card whose options are not known. */
export interface Clues {
  title?: string;
  icon?: string;
  /** The template that it is made from. */
  template?: string;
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
      config.header_title,
      config.card_title,
      config.card_header,
      ...variablesLike(config, /(^|_)(name|title)$/),
      hostOf(url),
    ]),
    icon: [icon, ...variablesLike(config, /(^|_)icon$/)].filter(isPlainText).find(isKnownIcon),
    template: [config.template]
      .flat()
      .filter(isPlainText)
      .filter((each) => /^[\w-]+$/.test(each))
      .at(-1),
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

function entityIdsIn(config: RawConfig): string[] {
  const { entity, entity_id, camera_image, entities, series } = config;
  const subject = [entity, entity_id, camera_image, ...variablesLike(config, /^entity(_id)?$/)].find(
    isEntityId,
  );
  if (subject) return [subject];
  const items = [entities, series].flat().map(withEntityKey).filter(isRecord);
  const listed = items.map((item) => item.entity);
  // One option such as `weather_entity` is an aside, but several are what the card is about.
  const inRoles = Object.keys(config).flatMap((key) => (key.endsWith('_entity') ? [config[key]] : []));
  const others = uniq(inRoles.filter(isEntityId));
  return uniq([...listed, ...(others.length > 1 ? others : [])].filter(isEntityId));
}
