import { CommandError, ConnectionError } from '@/home-assistant/errors';
import { LimitError } from '@/limits';
import { noteStatus } from '@/storage/accounts';
import { StorageFullError } from '@/storage/store';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { renewMemos } from './renew-memos';
import { markViewUpdated } from './view-updates';

/** `view` is the one that was fetched, if it was found. */
export function recordSuccess(config: WidgetConfig, view: string | undefined): void {
  const now = Date.now();
  if (view !== undefined) markViewUpdated(config, view, now);
  noteStatus(config.accountId, 'ok');
  const lastError = view === undefined ? 'view-not-found' : null;
  if (!isStored(config)) return;
  const lastUpdated = new Date(now).toISOString();
  widgetConfigs.update(config.widgetId, { lastUpdated, lastError, failures: undefined });
  renewMemos(config);
}

export function recordFailure(config: WidgetConfig, error: unknown): void {
  if (error instanceof StorageFullError) throw error;
  const lastError = causeOf(error);
  if (lastError === 'failed') console.warn('A refresh failed:', error);
  const count = (widgetConfigs.get(config.widgetId)?.failures?.count ?? 0) + 1;
  // No server was troubled, so there is nothing to back off from.
  const failures = lastError === 'no-network' ? undefined : { count, lastAt: Date.now() };
  if (isStored(config)) widgetConfigs.update(config.widgetId, { lastError, failures });
}

function causeOf(error: unknown): string {
  if (error instanceof ConnectionError) return error.fault;
  if (error instanceof LimitError) return error.excess;
  if (!(error instanceof CommandError)) return 'failed';
  return error.code === 'unauthorized' ? 'forbidden' : 'refused';
}

/** A preview refreshes a config that is not the stored one, and must not write its outcome there. */
function isStored(config: WidgetConfig): boolean {
  const stored = widgetConfigs.get(config.widgetId);
  return stored !== undefined && sourceOf(stored) === sourceOf(config);
}

function sourceOf({ accountId, dashboardPath, viewPath, content }: WidgetConfig): string {
  const chosen = content?.kind === 'cards' ? content.id : content;
  return JSON.stringify([accountId, dashboardPath, viewPath, chosen]);
}
