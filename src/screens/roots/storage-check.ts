import { NewerStorageError, recordStore } from '@/storage/store';

export function isStorageNewer(): boolean {
  try {
    recordStore();
    return false;
  } catch (error) {
    if (error instanceof NewerStorageError) return true;
    throw error;
  }
}
