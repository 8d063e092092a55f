import * as v from '@/libraries/valibot';
import { MINUTE } from '@/time';
import type { Resource } from '../resource';

/** Longer values are pictures and style sheets, which make up most of a theme's size. */
const LONGEST_VALUE = 120;

const variables = v.mapped(v.anyRecord, (all): Record<string, string> =>
  Object.fromEntries(
    Object.entries(all).flatMap(([name, value]) =>
      typeof value === 'string' && value.length <= LONGEST_VALUE ? [[name, value]] : [],
    ),
  ),
);

const modes = v.fallback(v.object({ light: v.optional(variables), dark: v.optional(variables) }), {});

const themesReply = v.object({
  themes: v.record(
    v.string(),
    v.mapped(v.anyRecord, (theme) => ({
      shared: v.parse(variables, theme),
      ...v.parse(modes, theme.modes),
    })),
  ),
  default_theme: v.nullish(v.string()),
  default_dark_theme: v.nullish(v.string()),
});

export type ServerThemes = v.InferOutput<typeof themesReply>;

/** The server sends all its themes or none, so they are not fetched at every refresh. */
export const serverThemes: Resource<ServerThemes> = {
  key: 'themes',
  request: ['themes'],
  keep: { ms: 30 * MINUTE },
  fetch: ({ session }) => session.command({ type: 'frontend/get_themes' }, themesReply),
};
