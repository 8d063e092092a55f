import * as v from '@/libraries/valibot';
import { table } from './table';

const appearanceSchema = v.object({
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** Use the colours of the theme that the server has set for this view. */
  serverTheme: v.optional(v.boolean(), true),
  backgroundOpacity: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 1),
  scale: v.optional(v.pipe(v.number(), v.minValue(0.5), v.maxValue(2)), 1),
  showTabs: v.optional(v.boolean(), true),
  /** Keys of the configured view's sections that are left out. */
  hiddenSections: v.optional(v.array(v.string()), []),
  /** Only a tile's icon acts, as on the server, and not its whole row. */
  iconOnly: v.optional(v.boolean(), false),
  /** Scripts and buttons run from the cover screen, which may be locked. */
  coverRunsScripts: v.optional(v.boolean(), false),
});

const widgetConfigSchema = v.object({
  widgetId: v.int(),
  accountId: v.string(),
  /** Null is the user's default dashboard. */
  dashboardPath: v.nullable(v.string()),
  /** The view's key: see `viewKey`. Empty is the dashboard's first view. */
  viewPath: v.string(),
  /** Null is manual. */
  refreshMinutes: v.optional(v.nullable(v.int()), 15),
  surface: v.optional(v.picklist(['home', 'cover']), 'home'),
  lastUpdated: v.optional(v.nullable(v.string()), null),
  /** The name of the cause of the last refresh's failure. */
  lastError: v.optional(v.nullable(v.string()), null),
  /** The refreshes that have failed in a row, and when the last one did. */
  failures: v.optional(v.object({ count: v.int(), lastAt: v.number() })),
  appearance: v.optional(appearanceSchema, {}),
  /** Every visibility condition counts as met. Only the render command sets it. */
  ignoreConditions: v.optional(v.boolean()),
});

export type Appearance = v.InferOutput<typeof appearanceSchema>;
export type WidgetConfig = v.InferOutput<typeof widgetConfigSchema>;

export const widgetConfigs = table('widget', widgetConfigSchema);

/** Widgets whose config the owner has removed in the app. An app cannot take one off the launcher. */
export const removedWidgets = table('removed', v.object({ widgetId: v.int() }));

/** A config with the defaults filled in. */
export function newWidgetConfig(choices: v.InferInput<typeof widgetConfigSchema>): WidgetConfig {
  return v.parse(widgetConfigSchema, choices);
}
