import { useSyncExternalStore } from 'react';
import type { Locale } from '@/i18n/locale';
import type { Translate } from '@/i18n/translator';
import { onRecordsChanged } from '@/storage/table';
import { currentLocale } from '@/widget/environment';

let changes = 0;
onRecordsChanged(() => (changes += 1));

/** Reads from storage, and renders again whenever a record changes, also in a widget task. */
export function useRecords<T>(read: () => T): T {
  useSyncExternalStore(onRecordsChanged, () => changes);
  return read();
}

export function useLocale(): Locale {
  return useRecords(currentLocale);
}

export function useTranslate(): Translate {
  return useLocale().t;
}
