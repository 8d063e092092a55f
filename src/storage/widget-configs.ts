import * as z from '@/libraries/zod';
import { table } from './table';

const appearanceSchema = z.object({
  theme: z._default(z.enum(['system', 'light', 'dark']), 'system'),
  /** Use the colours of the theme that the server has set for this view. */
  serverTheme: z._default(z.boolean(), true),
  backgroundOpacity: z._default(z.number().check(z.gte(0), z.lte(1)), 1),
  scale: z._default(z.number().check(z.gte(0.5), z.lte(2)), 1),
  showTabs: z._default(z.boolean(), true),
  /** Keys of the configured view's sections that are left out. */
  hiddenSections: z._default(z.array(z.string()), []),
  /** Only a tile's icon acts, as on the server, and not its whole row. */
  iconOnly: z._default(z.boolean(), false),
  /** Scripts and buttons run from the cover screen, which may be locked. */
  coverRunsScripts: z._default(z.boolean(), false),
});

const widgetConfigSchema = z.object({
  widgetId: z.int(),
  accountId: z.string(),
  /** Null is the user's default dashboard. */
  dashboardPath: z.nullable(z.string()),
  /** The view's key: see `viewKey`. Empty is the dashboard's first view. */
  viewPath: z.string(),
  /** Null is manual. */
  refreshMinutes: z._default(z.nullable(z.int()), 15),
  surface: z._default(z.enum(['home', 'cover']), 'home'),
  lastUpdated: z._default(z.nullable(z.string()), null),
  /** The name of the cause of the last refresh's failure. */
  lastError: z._default(z.nullable(z.string()), null),
  /** The refreshes that have failed in a row, and when the last one did. */
  failures: z.optional(z.lazy(() => z.object({ count: z.int(), lastAt: z.number() }))),
  appearance: z.prefault(appearanceSchema, {}),
  /** Every visibility condition counts as met. Only the render command sets it. */
  ignoreConditions: z.optional(z.boolean()),
});

export type Appearance = z.output<typeof appearanceSchema>;
export type WidgetConfig = z.output<typeof widgetConfigSchema>;

export const widgetConfigs = table('widget', widgetConfigSchema);

/** Widgets whose config the owner has removed in the app. An app cannot take one off the launcher. */
export const removedWidgets = table(
  'removed',
  z.lazy(() => z.object({ widgetId: z.int() })),
);

/** A config with the defaults filled in. */
export function newWidgetConfig(choices: z.input<typeof widgetConfigSchema>): WidgetConfig {
  return widgetConfigSchema.parse(choices);
}
