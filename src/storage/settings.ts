import { isLanguage, type Language } from '@/i18n/languages';
import * as v from '@/libraries/valibot';
import { table } from './table';

export const DEFAULT_TILE_TEMPLATE = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** A web address with {z}, {x} and {y} after its host, and no other placeholder. */
export function isTileTemplate(text: string): boolean {
  const [, origin, rest = ''] =
    /^(https?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(\/[^\s#]*)$/i.exec(text) ?? [];
  const hasAll = ['{z}', '{x}', '{y}'].every((placeholder) => rest.includes(placeholder));
  return (
    hasAll &&
    !/[{}]/.test(rest.replace(/\{[zxy]\}/g, '')) &&
    v.safeParse(v.pipe(v.string(), v.url()), origin).success
  );
}

export interface AppSettings {
  language: Language | 'system';
  mapEnabled: boolean;
  tileTemplate: string;
}

const DEFAULTS: AppSettings = { language: 'system', mapEnabled: false, tileTemplate: DEFAULT_TILE_TEMPLATE };

const settingsSchema = v.object({
  language: v.fallback(
    v.custom<AppSettings['language']>((code) => typeof code === 'string' && isLanguage(code)),
    DEFAULTS.language,
  ),
  mapEnabled: v.fallback(v.boolean(), DEFAULTS.mapEnabled),
  tileTemplate: v.fallback(v.string(), DEFAULTS.tileTemplate),
});

const settings = table('settings', settingsSchema);

export function readSettings(): AppSettings {
  return settings.get('app') ?? DEFAULTS;
}

export function updateSettings(change: Partial<AppSettings>): void {
  settings.put('app', { ...readSettings(), ...change });
}
