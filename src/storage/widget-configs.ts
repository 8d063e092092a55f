import { z } from 'zod';
import { table } from './table';

const appearanceSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** Use the colours of the theme that the server has set for this view. */
  serverTheme: z.boolean().default(true),
  backgroundOpacity: z.number().min(0).max(1).default(1),
  scale: z.number().min(0.5).max(2).default(1),
  showTabs: z.boolean().default(true),
  /** Keys of the configured view's sections that are left out. */
  hiddenSections: z.array(z.string()).default([]),
  /** Only a tile's icon acts, as on the server, and not its whole row. */
  iconOnly: z.boolean().default(false),
  /** Scripts and buttons run from the cover screen, which may be locked. */
  coverRunsScripts: z.boolean().default(false),
});

const widgetConfigSchema = z.object({
  widgetId: z.number().int(),
  accountId: z.string(),
  /** Null is the user's default dashboard. */
  dashboardPath: z.string().nullable(),
  /** The view's key: see `viewKey`. Empty is the dashboard's first view. */
  viewPath: z.string(),
  /** Null is manual. */
  refreshMinutes: z.number().int().nullable().default(15),
  surface: z.enum(['home', 'cover']).default('home'),
  lastUpdated: z.string().nullable().default(null),
  /** The name of the cause of the last refresh's failure. */
  lastError: z.string().nullable().default(null),
  /** The refreshes that have failed in a row, and when the last one did. */
  failures: z.object({ count: z.number().int(), lastAt: z.number() }).optional(),
  appearance: appearanceSchema.prefault({}),
  /** Every visibility condition counts as met. Only the render command sets it. */
  ignoreConditions: z.boolean().optional(),
});

export type Appearance = z.infer<typeof appearanceSchema>;
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

export const widgetConfigs = table('widget', widgetConfigSchema);

/** Widgets whose config the owner has removed in the app. An app cannot take one off the launcher. */
export const removedWidgets = table('removed', z.object({ widgetId: z.number().int() }));

/** A config with the defaults filled in. */
export function newWidgetConfig(choices: z.input<typeof widgetConfigSchema>): WidgetConfig {
  return widgetConfigSchema.parse(choices);
}
