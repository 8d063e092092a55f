/**
 * The entry point of a process on the virtual phone: what `index.ts` does on Android, without the screens.
 * What it exports is `phone.app`. Export a module here when a test needs to reach it.
 */
import { BUILT_IN_DEMO_URL } from '@/demo/address';
import type { DemoHome, DemoHomeOptions } from '@/demo/demo-home';
import { storedDemoHome } from '@/demo/in-process';
import { localServers } from '@/home-assistant/local-server';
import { onWidgetEvent } from '@/platform/widgets';
import { handleWidgetEvent } from '@/widget/handle-event';
import { serveLiveWidgets } from '@/widget/live/service';
import { forAnyDashboard } from '../demo-server/test-home';

export * from '@/dashboard/chosen/chosen-cards';
export * from '@/dashboard/load-dashboard';
export * from '@/dashboard/sections';
export * from '@/dashboard/view-cards';
export * from '@/home-assistant/external-auth';
export * from '@/home-assistant/find-server';
export * from '@/home-assistant/http';
export * from '@/home-assistant/login';
export * from '@/home-assistant/open-session';
export * from '@/platform/live-service';
export * from '@/platform/widgets';
export * from '@/snapshot/resources/picture-store';
export * from '@/storage/account-cache';
export * from '@/storage/accounts';
export * from '@/storage/credentials';
export * from '@/storage/settings';
export * from '@/storage/widget-configs';
export * from '@/widget/allowances';
export * from '@/widget/canvas';
export * from '@/widget/compose';
export * from '@/widget/draw';
export * from '@/widget/drawn-cards';
export * from '@/widget/fit';
export * from '@/widget/links';
export * from '@/widget/live/follow-live';
export { isLive } from '@/widget/live/status';
export * from '@/widget/picture';
export * from '@/widget/place';
export * from '@/widget/refresh';
export * from '@/widget/save-widget';
export * from '@/widget/environment';
export * from '@/widget/tree/to-widget-tree';

let home: DemoHome | undefined;

/** Unlike the app's, it can serve any dashboard. */
export function startBuiltInHome(options?: DemoHomeOptions): DemoHome {
  home?.dropConnections();
  return (home = storedDemoHome(forAnyDashboard(options)));
}

export const builtInHome = (): DemoHome => home ?? startBuiltInHome();

localServers.set(BUILT_IN_DEMO_URL, builtInHome);
onWidgetEvent(handleWidgetEvent);
serveLiveWidgets();
