import { LimitError } from '@/limits';
import { NewerStorageError, StorageFullError } from '@/storage/store';
import type { Message } from '../frame/message';

/** Logs a fault of the app's own, where `adb logcat` shows it, and names what the widget says about it. */
export function reportFault(error: unknown): Message {
  if (error instanceof NewerStorageError) return 'newerData';
  if (error instanceof StorageFullError) return 'storageFull';
  if (error instanceof LimitError) return error.excess;
  console.error('Widget fault:', error);
  return 'failed';
}
