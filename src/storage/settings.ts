import { z } from 'zod';
import { isLanguage, type Language } from '@/i18n/languages';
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
  language: z
    .custom<Language | 'system'>((code) => typeof code === 'string' && isLanguage(code))
    .catch('system'),
  mapEnabled: z.boolean().catch(false),
  tileTemplate: z.string().catch(DEFAULT_TILE_TEMPLATE),
});

export type AppSettings = z.infer<typeof settingsSchema>;

const settings = table('settings', settingsSchema);

export function readSettings(): AppSettings {
  return settings.get('app') ?? settingsSchema.parse({});
}

export function updateSettings(change: Partial<AppSettings>): void {
  settings.put('app', { ...readSettings(), ...change });
}
