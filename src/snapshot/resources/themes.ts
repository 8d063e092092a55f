import * as z from '@/libraries/zod';
import type { Resource } from '../resource';

/** Longer values are pictures and style sheets, which make up most of a theme's size. */
const LONGEST_VALUE = 120;

const variables = z.mapped(z.record(z.string(), z.unknown()), (all): Record<string, string> =>
  Object.fromEntries(
    Object.entries(all).flatMap(([name, value]) =>
      typeof value === 'string' && value.length <= LONGEST_VALUE ? [[name, value]] : [],
    ),
  ),
);

const modes = z.lazy(() =>
  z.catch(z.object({ light: z.optional(variables), dark: z.optional(variables) }), {}),
);

const themesReply = z.lazy(() =>
  z.object({
    themes: z.record(
      z.string(),
      z.mapped(z.record(z.string(), z.unknown()), (theme) => ({
        shared: variables.parse(theme),
        ...modes.parse(theme.modes),
      })),
    ),
    default_theme: z.nullish(z.string()),
    default_dark_theme: z.nullish(z.string()),
  }),
);

export type ServerThemes = z.output<typeof themesReply>;

/** The server sends all its themes or none, so they are not fetched at every refresh. */
export const serverThemes: Resource<ServerThemes> = {
  key: 'themes',
  keep: { ms: 30 * 60_000 },
  fetch: ({ session }) => session.command({ type: 'frontend/get_themes' }, themesReply),
};
