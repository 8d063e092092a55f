import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import type { Freshness } from './freshness';

const OVERDUE_TINT = 0.3;

export interface FreshnessLook {
  /** Of the control that refreshes. */
  glyph: string;
  ink: Color;
  /** Behind the time, if the picture is not to be trusted. */
  ground?: Color;
}

/** What a glance tells before the time is read, alike at every size. */
export function freshnessLook({ offline, isOverdue, isLive }: Freshness, theme: Theme): FreshnessLook {
  const ground = isOverdue ? faded(theme.warning, OVERDUE_TINT) : theme.control;
  if (offline) return { glyph: 'cloud-off-outline', ink: theme.text, ground };
  if (isOverdue) return { glyph: 'sync-alert', ink: theme.text, ground };
  return { glyph: isLive ? 'access-point' : 'refresh', ink: theme.secondaryText };
}
