import { CommandError } from '@/home-assistant/errors';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';
import type { PresentationCategory } from './translations';

export interface IconChoice {
  default?: string;
  state?: Record<string, string>;
  /** Each icon by the lowest value that it stands for. */
  range?: Record<string, string>;
}

export interface IconSet extends IconChoice {
  state_attributes?: Record<string, IconChoice>;
}

type IconSets = Record<string, IconSet>;

const names = v.optional(v.record(v.string(), v.string()));
const choice = v.object({ default: v.optional(v.string()), state: names, range: names });
const iconSet: v.Schema<IconSet> = v.fallback(
  v.object({ ...choice.entries, state_attributes: v.optional(v.record(v.string(), choice)) }),
  {},
);
const iconSets = v.record(v.string(), iconSet);

function icons<T>(
  category: PresentationCategory,
  integration: string,
  entry: v.Schema<T>,
): Resource<Record<string, T>> {
  return {
    key: `icons/${category}/${integration}`,
    request: [category === 'entity' ? 'integrationIcons' : 'domainIcons', integration],
    keep: 'server-version',
    async fetch({ session }) {
      try {
        const { resources } = await session.command(
          { type: 'frontend/get_icons', category, integration: [integration] },
          v.object({ resources: v.object({ [integration]: v.optional(v.record(v.string(), entry)) }) }),
        );
        return resources[integration] ?? {};
      } catch (error) {
        // A domain with no integration behind it fails this way, and logs an error on the server
        // each time. Storing "no icons" keeps that to once.
        if (error instanceof CommandError && error.code === 'unknown_error') return {};
        throw error;
      }
    },
  };
}

/** By device class, with `_` for the domain's default. */
export function domainIcons(domain: string): Resource<IconSets> {
  return icons('entity_component', domain, iconSet);
}

/** By domain, then by translation key. */
export function integrationIcons(integration: string): Resource<Record<string, IconSets>> {
  return icons('entity', integration, iconSets);
}
