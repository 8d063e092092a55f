import { z } from 'zod';
import type { Resource } from '../resource';

/** Longer values are pictures and style sheets, which make up most of a theme's size. */
const LONGEST_VALUE = 120;

const variables = z
  .record(z.string(), z.unknown())
  .transform((all): Record<string, string> =>
    Object.fromEntries(
      Object.entries(all).flatMap(([name, value]) =>
        typeof value === 'string' && value.length <= LONGEST_VALUE ? [[name, value]] : [],
      ),
    ),
  );

const modes = z.object({ light: variables.optional(), dark: variables.optional() }).catch({});

const themesReply = z.object({
  themes: z.record(
    z.string(),
    z
      .record(z.string(), z.unknown())
      .transform((theme) => ({ shared: variables.parse(theme), ...modes.parse(theme.modes) })),
  ),
  default_theme: z.string().nullish(),
  default_dark_theme: z.string().nullish(),
});

export type ServerThemes = z.output<typeof themesReply>;

/** The server sends all its themes or none, so they are not fetched at every refresh. */
export const serverThemes: Resource<ServerThemes> = {
  key: 'themes',
  keep: { ms: 30 * 60_000 },
  fetch: ({ session }) => session.command({ type: 'frontend/get_themes' }, themesReply),
};
