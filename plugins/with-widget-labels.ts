import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XML, type ConfigPlugin } from 'expo/config-plugins';
import { withXmlResources } from './resources';

/** Android's string resources, by their keys in each language's `widget.json`. */
const LABELS = {
  name: 'widget_label',
  coverName: 'widget_cover_label',
  description: 'widget_description',
  loading: 'widget_loading',
  // In place of the library's own.
  liveNotice: 'rn_widget_live',
};

export const label = (key: keyof typeof LABELS): string => `@string/${LABELS[key]}`;

/** The launcher shows these while the app is not running, so they are resources and follow the system. */
export const withWidgetLabels: ConfigPlugin = (config) =>
  withXmlResources(config, (projectRoot) => {
    const locales = path.join(projectRoot, 'src/i18n/locales');
    const files = readdirSync(locales).flatMap((language) => {
      const source = path.join(locales, language, 'widget.json');
      if (!existsSync(source)) return [];
      const folder = language === 'en' ? 'values' : `values-${language}`;
      return [[`${folder}/widget_strings.xml`, stringsXml(JSON.parse(readFileSync(source, 'utf8')))]];
    });
    return Object.fromEntries(files);
  });

/** `format` escapes for Android, which falls back to English for a string that a language lacks. */
function stringsXml(words: Record<string, string | undefined>): string {
  const string = Object.entries(LABELS).flatMap(([key, name]) =>
    words[key] ? { $: { name, formatted: 'false' }, _: words[key] } : [],
  );
  return XML.format({ resources: { string } });
}
