import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readDevice } from '@/platform/device';
import { DEFAULT_TILE_TEMPLATE, readSettings } from '@/storage/settings';
import { isoTime } from '@/time';
import { accountsByAge } from '../accounts/manage-accounts';
import type { WidgetEntry } from '../widgets/widget-entries';

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';

/** In English, for a bug report. Each field is picked by name, so that nothing private comes along. */
export function diagnosticsReport(entries: WidgetEntry[]): string {
  const { language, mapEnabled, tileTemplate } = readSettings();
  const { tags, fontScale, density } = readDevice();
  const accounts = accountsByAge();
  const report = {
    version: APP_VERSION,
    system: { name: Platform.OS, version: Platform.Version, language: tags[0], fontScale, density },
    settings: { language, mapEnabled, ownTileServer: tileTemplate !== DEFAULT_TILE_TEMPLATE },
    accounts: accounts.map(({ baseUrl, isDemo, lastStatus, approvedNetworks = [] }) => ({
      isDemo,
      isHttps: baseUrl.startsWith('https:'),
      lastStatus,
      approvedNetworks: approvedNetworks.length,
    })),
    widgets: entries.map(({ widgetId, surface, state, placed, config, refusedAt }) => ({
      widgetId,
      surface,
      state,
      size: placed && `${placed.width}x${placed.height}`,
      ...(config && {
        account: accounts.findIndex(({ id }) => id === config.accountId),
        shows: config.content?.kind ?? 'view',
        isDefaultDashboard: config.dashboardPath === null,
        refreshMinutes: config.refreshMinutes,
        live: config.live,
        liveRefusedAt: refusedAt && isoTime(refusedAt),
        lastUpdated: config.lastUpdated,
        lastError: config.lastError,
        appearance: { ...config.appearance, hiddenSections: config.appearance.hiddenSections.length },
      }),
    })),
  };
  return JSON.stringify(report, undefined, 2);
}
