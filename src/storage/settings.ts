import { isLanguage, type Language } from '@/i18n/languages';
import * as z from '@/libraries/zod';
import { table } from './table';

export const DEFAULT_TILE_TEMPLATE = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** A web address with {z}, {x} and {y} after its host, and no other placeholder. */
export function isTileTemplate(text: string): boolean {
  const [, origin, rest = ''] =
    /^(https?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(\/[^\s#]*)$/i.exec(text) ?? [];
  const hasAll = ['{z}', '{x}', '{y}'].every((placeholder) => rest.includes(placeholder));
  return hasAll && !/[{}]/.test(rest.replace(/\{[zxy]\}/g, '')) && z.url().safeParse(origin).success;
}

const settingsSchema = z.object({
  language: z.catch(
    z.custom<Language | 'system'>((code) => typeof code === 'string' && isLanguage(code)),
    'system',
  ),
  mapEnabled: z.catch(z.boolean(), false),
  tileTemplate: z.catch(z.string(), DEFAULT_TILE_TEMPLATE),
});

export type AppSettings = z.output<typeof settingsSchema>;

const settings = table('settings', settingsSchema);

export function readSettings(): AppSettings {
  return settings.get('app') ?? settingsSchema.parse({});
}

export function updateSettings(change: Partial<AppSettings>): void {
  settings.put('app', { ...readSettings(), ...change });
}
