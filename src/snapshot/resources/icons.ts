import { CommandError } from '@/home-assistant/errors';
import * as z from '@/libraries/zod';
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

const iconSet: z.ZodMiniType<IconSet> = z.lazy(() => {
  const names = z.optional(z.record(z.string(), z.string()));
  const choice = z.object({ default: z.optional(z.string()), state: names, range: names });
  return z.catch(z.extend(choice, { state_attributes: z.optional(z.record(z.string(), choice)) }), {});
});
const iconSets = z.lazy(() => z.record(z.string(), iconSet));

function icons<T>(
  category: PresentationCategory,
  integration: string,
  entry: z.ZodMiniType<T>,
): Resource<Record<string, T>> {
  return {
    key: `icons/${category}/${integration}`,
    keep: 'server-version',
    async fetch({ session }) {
      try {
        const { resources } = await session.command(
          { type: 'frontend/get_icons', category, integration: [integration] },
          z.object({ resources: z.object({ [integration]: z.optional(z.record(z.string(), entry)) }) }),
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
