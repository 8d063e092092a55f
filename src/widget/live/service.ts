import { onLiveEvent, readLiveState, wantLiveService } from '@/platform/live-service';
import { accounts } from '@/storage/accounts';
import { onRecordsChanged } from '@/storage/table';
import { widgetConfigs } from '@/storage/widget-configs';
import { redrawAll } from '../draw';
import { reportFault } from '../life/faults';
import { followingEnded, followLive } from './follow-live';

let wish: boolean | undefined;
let stopFollowing: (() => void) | undefined;

/** Call it once, from the entry file. The service runs while there is a live widget, and follows in the light. */
export function serveLiveWidgets(): void {
  onLiveEvent(() => followTheScreen().catch((error: unknown) => void reportFault(error)));
  onRecordsChanged((table) => {
    if (['widget', 'account'].includes(table) && wish !== hasLiveWidget()) askForService();
  });
}

/** An app that is in front may start it even where Android has refused before. */
export function askForService(): void {
  wantLiveService((wish = hasLiveWidget()));
}

function hasLiveWidget(): boolean {
  return widgetConfigs.all().some(({ live, accountId }) => live && accounts.get(accountId));
}

async function followTheScreen(): Promise<void> {
  const { service, isScreenOn } = readLiveState();
  if (service !== 'off' && !hasLiveWidget()) askForService();
  const stopLast = stopFollowing;
  stopFollowing = service === 'running' && isScreenOn ? followLive(({ live }) => live) : undefined;
  stopLast?.();
  if (stopFollowing) return;
  // Without a claim this may be a new process, and the last one's pictures may still say "live".
  await (stopLast ? followingEnded() : redrawAll());
}
