import type { CardContext, RawConfig } from '@/cards/core/card';
import { serverPicture } from '@/cards/kit/pictures/picture';
import { asText, isTemplate, rendered } from '@/cards/kit/templates/template';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { entityIcon } from '@/entities/icon';
import { readEntity } from '@/entities/read';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { isKnownIcon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';

export interface Templated {
  entity?: EntityState;
  /** An option's text, which is empty where there is none. */
  read(option: string): string;
  /** The option is a template that failed or has not been rendered yet. */
  lacks(option: string): boolean;
}

/** The options of a template card, chip or badge, with the variables that Mushroom gives them. */
export function templated(config: RawConfig, context: CardContext): Templated {
  const variables = { config, entity: config.entity, area: config.area };
  const valueOf = (option: string): unknown => rendered(context, config[option], variables).value;
  return {
    entity: isEntityId(config.entity) ? readEntity(context, config.entity) : undefined,
    read(option) {
      const value = valueOf(option);
      return asText(Array.isArray(value) ? value.join() : value)?.trim() ?? '';
    },
    lacks: (option) => isTemplate(config[option]) && valueOf(option) === undefined,
  };
}

export interface TemplatedSymbol {
  /** Undefined where the config asks for neither icon nor picture. */
  icon?: string;
  picture(area: Rect, radius?: number): SceneNode[] | undefined;
}

/** An icon named `weather-` and a condition is the frontend's drawing of that condition. */
export function symbolOf(context: CardContext, { entity, read, lacks }: Templated): TemplatedSymbol {
  const [name, address] = [read('icon'), read('picture')];
  const isOfFont = name.includes(':') && isKnownIcon(name);
  const condition = isOfFont ? undefined : /^(?:mdi:)?weather-(.+)/.exec(name)?.[1];
  const standIn = entity ? entityIcon(context, entity) : address ? 'image-outline' : 'circle-medium';
  return {
    icon: isKnownIcon(name) ? name : name || address || lacks('icon') ? standIn : undefined,
    picture(area, radius) {
      if (address) return serverPicture(context, address, area, { radius });
      return condition ? [weatherIcon(area, condition, false, context.theme)] : undefined;
    },
  };
}
