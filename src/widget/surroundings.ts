import type { Surroundings } from '@/entities/surroundings';
import { createLocale, type Locale } from '@/i18n/locale';
import { readDevice } from '@/platform/device';
import { darkTheme, lightTheme } from '@/scene/theme';
import type { Home } from '@/snapshot/home';
import { openHome } from '@/snapshot/open-home';
import { readPending } from '@/snapshot/pending';
import { cacheOf } from '@/storage/account-cache';
import { readSettings, type AppSettings } from '@/storage/settings';
import { NewerStorageError, StorageFullError } from '@/storage/store';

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
export function storedHome(accountId: string): Home {
  return openHome(cacheOf(accountId), readPending(accountId, Date.now())).home;
}

export function surroundingsOf(home: Home, dark: boolean = false): Surroundings {
  return { home, locale: currentLocale(), theme: dark ? darkTheme : lightTheme, now: Date.now() };
}
