import * as v from '@/libraries/valibot';

/**
 * In `coverAllows`, stands for all scripts, buttons and services of unknown effect. A tile that had them
 * allowed before there was a list keeps it until its set-up is saved, which names them one by one.
 */
export const EVERY_SCRIPT = '*';

const choices = v.object({
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** Use the colours of the theme that the server has set for this view. */
  serverTheme: v.optional(v.boolean(), true),
  backgroundOpacity: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 1),
  scale: v.optional(v.pipe(v.number(), v.minValue(0.5), v.maxValue(2)), 1),
  showTabs: v.optional(v.boolean(), true),
  showBadges: v.optional(v.boolean(), true),
  showHeader: v.optional(v.boolean(), true),
  /** Keys of the configured view's sections that are left out. */
  hiddenSections: v.optional(v.array(v.string()), []),
  /** Only a tile's icon acts, as on the server, and not its whole row. */
  iconOnly: v.optional(v.boolean(), false),
  /** Ids of the entities and services that act on the cover screen, besides those known to be harmless. */
  coverAllows: v.optional(v.array(v.string()), []),
  /** The cover screen can be turned to other views than the chosen one. */
  coverNavigates: v.optional(v.boolean(), false),
});

export const appearanceSchema = v.mapped(
  v.object({ ...choices.entries, coverRunsScripts: v.optional(v.boolean()) }),
  ({ coverRunsScripts, ...appearance }) =>
    coverRunsScripts ? { ...appearance, coverAllows: [EVERY_SCRIPT] } : appearance,
);
