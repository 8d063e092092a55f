import { appendConnection } from '../test/connection-log';
import type { Device } from './device';

function recordsOf({ disk }: Device, table: string): Record<string, unknown>[] {
  return [...(disk.stores.get('records') ?? [])].flatMap(([key, json]) => {
    try {
      return key.startsWith(`${table}/`) ? (JSON.parse(json) ?? []) : [];
    } catch {
      return [];
    }
  });
}

/** What is allowed is read from the disk, so that the app's own gate has no say in it. */
export function logConnection(device: Device, url: string): void {
  const servers = recordsOf(device, 'account').map(({ baseUrl }) => baseUrl);
  const tiles = recordsOf(device, 'settings').flatMap((each) => (each.mapEnabled ? [each.tileTemplate] : []));
  appendConnection('phone', url, [...servers, ...tiles].map(String));
}
