import { z } from 'zod';
import { CommandError } from '@/home-assistant/errors';
import type { Resource } from '../resource';
import type { PresentationCategory } from './translations';

const iconChoice = z.object({
  default: z.string().optional(),
  state: z.record(z.string(), z.string()).optional(),
  /** Each icon by the lowest value that it stands for. */
  range: z.record(z.string(), z.string()).optional(),
});
const iconSet = iconChoice
  .extend({ state_attributes: z.record(z.string(), iconChoice).optional() })
  .catch({});
const iconSets = z.record(z.string(), iconSet);

export type IconChoice = z.infer<typeof iconChoice>;
export type IconSet = z.infer<typeof iconSet>;
type IconSets = Record<string, IconSet>;

function icons<T>(
  category: PresentationCategory,
  integration: string,
  entry: z.ZodType<T>,
): Resource<Record<string, T>> {
  return {
    key: `icons/${category}/${integration}`,
    keep: 'server-version',
    async fetch({ session }) {
      try {
        const { resources } = await session.command(
          { type: 'frontend/get_icons', category, integration: [integration] },
          z.object({ resources: z.object({ [integration]: z.record(z.string(), entry).optional() }) }),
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
