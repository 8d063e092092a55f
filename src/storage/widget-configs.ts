import * as v from '@/libraries/valibot';
import { appearanceSchema } from './appearance';
import { contentSchema } from './content';
import { viewMemosSchema } from './memo';
import { table } from './table';

export const USUAL_REFRESH_MINUTES = 15;

const widgetConfigSchema = v.object({
  widgetId: v.int(),
  accountId: v.string(),
  /** Null is the user's default dashboard. */
  dashboardPath: v.nullable(v.string()),
  /** The view's key: see `configuredView`. Empty is the dashboard's first view. */
  viewPath: v.string(),
  /** Without it, the whole view is shown. */
  content: v.optional(contentSchema),
  /** Null is manual. */
  refreshMinutes: v.optional(v.nullable(v.int()), USUAL_REFRESH_MINUTES),
  /** Follows changes while the screen is on. Where Android refuses that, the interval holds. */
  live: v.optional(v.boolean(), false),
  surface: v.optional(v.picklist(['home', 'cover']), 'home'),
  lastUpdated: v.optional(v.nullable(v.string()), null),
  /** The name of the cause of the last refresh's failure. */
  lastError: v.optional(v.nullable(v.string()), null),
  /** The refreshes that have failed in a row, and when the last one did. */
  failures: v.optional(v.object({ count: v.int(), lastAt: v.number() })),
  /** By which the view and its hidden sections are found after the dashboard is edited. */
  memos: v.optional(viewMemosSchema),
  /** Of the dashboard and the choices when the memos were last renewed. */
  memoStamp: v.optional(v.string()),
  appearance: v.optional(appearanceSchema, {}),
});

export type Appearance = v.InferOutput<typeof appearanceSchema>;
export type WidgetConfig = v.InferOutput<typeof widgetConfigSchema>;

export const widgetConfigs = table('widget', widgetConfigSchema, 'memos');

/** Widgets whose config the owner has removed in the app. An app cannot take one off the launcher. */
export const removedWidgets = table('removed', v.object({ widgetId: v.int() }));

/** Anyone who holds the phone can see its cover screen. */
export function mayLeaveView({ surface, appearance }: WidgetConfig): boolean {
  return surface !== 'cover' || appearance.coverNavigates;
}

/** A config with the defaults filled in. */
export function newWidgetConfig(choices: v.InferInput<typeof widgetConfigSchema>): WidgetConfig {
  return v.parse(widgetConfigSchema, choices);
}
