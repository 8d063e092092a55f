import { keysOf, NO_NEEDS, resourceOf, type Needs } from '@/snapshot/needs';
import { widgetConfigs } from '@/storage/widget-configs';
import { readNeeds, shownView } from './stored-needs';

/** The ids of the account's widgets whose views need one of these keys. */
export function widgetsShowing(accountId: string, keys: Set<string>, exceptWidgetId?: number): number[] {
  if (keys.size === 0) return [];
  return widgetConfigs.all().flatMap((config) => {
    if (config.accountId !== accountId || config.widgetId === exceptWidgetId) return [];
    // Without needs, its view has just come or gone.
    const needs = readNeeds(config, shownView(config));
    return !needs || keysOf(needs).some((key) => keys.has(key)) ? config.widgetId : [];
  });
}

/** What a widget shows that changes along with states. */
export function followersOf(widgetId: number): Needs {
  const config = widgetConfigs.get(widgetId);
  const { resources } = (config && readNeeds(config, shownView(config))) ?? NO_NEEDS;
  return { ...NO_NEEDS, resources: resources.filter((need) => resourceOf(need).followsStates) };
}
