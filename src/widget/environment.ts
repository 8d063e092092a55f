import type { Environment } from '@/entities/environment';
import { profileLocale } from '@/entities/profile';
import { createLocale, type Locale } from '@/i18n/locale';
import { readDevice } from '@/platform/device';
import { pairedTheme } from '@/scene/paired-theme';
import { darkTheme, lightTheme, type Theme } from '@/scene/theme';
import type { Home } from '@/snapshot/home';
import { openHome, type OpenHome } from '@/snapshot/open-home';
import { readPending } from '@/snapshot/pending';
import { cacheOf } from '@/storage/account-cache';
import { readSettings, type AppSettings } from '@/storage/settings';
import { NewerStorageError, StorageFullError } from '@/storage/store';
import type { WidgetConfig } from '@/storage/widget-configs';

export function currentLocale(): Locale {
  return createLocale(chosenLanguage(), readDevice());
}

/** A widget must still be able to say that the storage is a later release's, or full. */
function chosenLanguage(): AppSettings['language'] {
  try {
    return readSettings().language;
  } catch (error) {
    if (error instanceof NewerStorageError || error instanceof StorageFullError) return 'system';
    throw error;
  }
}

/** The account's stored snapshot, with unconfirmed taps applied. */
export function openStoredHome(accountId: string): OpenHome {
  return openHome(cacheOf(accountId), readPending(accountId, Date.now()));
}

export function storedHome(accountId: string): Home {
  return openStoredHome(accountId).home;
}

export function plainTheme(mode: Theme['mode']): Theme {
  if (mode === 'both') return pairedTheme({ isUneven: false }, lightTheme, darkTheme);
  return mode === 'dark' ? darkTheme : lightTheme;
}

export function environmentOf(home: Home, mode: Theme['mode'] = 'light'): Environment {
  return { home, locale: profileLocale(home, currentLocale()), theme: plainTheme(mode), now: Date.now() };
}

/** With both pictures at hand, the launcher follows the system's theme without waking the app. */
export function modeOf({ appearance: { theme } }: WidgetConfig): Theme['mode'] {
  return theme === 'system' ? 'both' : theme;
}
