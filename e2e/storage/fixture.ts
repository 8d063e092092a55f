import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PlacedWidget } from '@/platform/widget-types';
import { createPhone, type Phone } from '../../tools/phone';

/** A phone's whole storage, with the widgets on its launcher and the time at which it was copied. */
interface Fixture {
  now: string;
  widgets: PlacedWidget[];
  stores: Record<string, Record<string, string>>;
  /** In base64. */
  files: Record<string, string>;
  secrets: Record<string, string>;
}

const fileOf = (format: number): string => path.join(__dirname, `format-${format}.json`);

/** Fails if the format has a fixture already: one that is rewritten proves nothing. */
export function writeFixture(format: number, { clock, widgets, disk }: Phone): void {
  const fixture: Fixture = {
    now: new Date(clock.now()).toISOString(),
    widgets: [...widgets.values()],
    stores: Object.fromEntries([...disk.stores].map(([id, values]) => [id, Object.fromEntries(values)])),
    files: Object.fromEntries(
      [...disk.files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
    ),
    secrets: Object.fromEntries(disk.secrets),
  };
  writeFileSync(fileOf(format), `${JSON.stringify(fixture, undefined, 2)}\n`, { flag: 'wx' });
}

/** A phone without a network, on which the app has just been updated. */
export async function phoneFromFixture(format: number): Promise<Phone> {
  const { now, widgets, stores, files, secrets } = JSON.parse(
    readFileSync(fileOf(format), 'utf8'),
  ) as Fixture;
  const phone = await createPhone({
    network: { type: 'NONE' },
    disk: {
      stores: new Map(Object.entries(stores).map(([id, values]) => [id, new Map(Object.entries(values))])),
      files: new Map(Object.entries(files).map(([uri, base64]) => [uri, Buffer.from(base64, 'base64')])),
      secrets: new Map(Object.entries(secrets)),
    },
  });
  phone.clock.stop();
  phone.clock.set(now);
  widgets.forEach((widget) => phone.restoreWidget(widget));
  return phone;
}
