import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { languageNames } from './languages';
import { NAMESPACES } from './locales';
import { english } from './locales/en';
import { pluralForm } from './plural-form';
import { translatorFor } from './translator';

const LOCALES = 'src/i18n/locales';
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flat = (words, prefix) =>
  typeof words === 'object'
    ? Object.entries(words).flatMap(([key, value]) => flat(value, `${prefix}.${key}`))
    : [[prefix, words]];

const stringsOf = (language) =>
  new Map(
    readdirSync(LOCALES, { recursive: true })
      .filter((file) => path.dirname(file) === language && file.endsWith('.json'))
      .flatMap((file) =>
        flat(JSON.parse(readFileSync(path.join(LOCALES, file), 'utf8')), path.basename(file, '.json')),
      ),
  );

/** Both kinds: ours, and the tile address's `{z}`. A stray brace counts, so that it shows up. */
const placeholders = (text) => [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].sort();

/** The keys that a language needs, each with the English that it translates. */
function wanted(language, source) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...source].flatMap(([key, text]) => {
      if (!PLURAL.test(key)) return [[key, text]];
      const stem = key.replace(PLURAL, '');
      return pluralCategories.map((form) => [`${stem}_${form}`, source.get(`${stem}_other`) ?? text]);
    }),
  );
}

/** "A day ago" may leave out its number, but not in Russian, where that form also serves 21. */
function impliesCount(language, key) {
  const rules = new Intl.PluralRules(language);
  const form = PLURAL.exec(key)?.[1];
  const larger = [1e6, ...Array.from({ length: 200 }, (_, index) => index + 3)];
  return form && larger.every((count) => rules.select(count) !== form);
}

function faults(language, strings, source) {
  const needed = wanted(language, source);
  const extra = [...strings.keys()].filter((key) => !needed.has(key)).map((key) => `extra ${key}`);
  const wrong = [...needed].flatMap(([key, original]) => {
    const text = strings.get(key);
    if (typeof text !== 'string' || !text.trim()) return `missing ${key}: ${original}`;
    const compared = (each) =>
      placeholders(each).filter((name) => name !== '{{count}}' || !impliesCount(language, key));
    return String(compared(text)) === String(compared(original))
      ? []
      : `placeholders of ${key}: [${placeholders(text)}] for [${placeholders(original)}]`;
  });
  return [...wrong, ...extra];
}

// To check one language: npx vitest run translations -t de:
describe.each(Object.keys(languageNames))('%s:', (language) => {
  test('is whole', () => {
    const found = faults(language, stringsOf(language), stringsOf('en'));
    if (found.length > 0) expect.fail(`${found.length} to mend in ${language}:\n${found.join('\n')}`);
    expect(translatorFor(language)('widget.refresh')).toBe(stringsOf(language).get('widget.refresh'));
  });

  test('chooses the plural forms that Intl does', () => {
    const counts = [-1, 0.5, 1.5, 1e6, ...Array(125).keys()];
    const rules = new Intl.PluralRules(language);
    expect(counts.map((count) => pluralForm(language, count))).toEqual(
      counts.map((count) => rules.select(count)),
    );
  });
});

test('each folder is a language on offer, and each English file is in use', () => {
  const folders = readdirSync(LOCALES).filter((name) => !path.extname(name));
  expect(Object.keys(languageNames)).toEqual(expect.arrayContaining(folders));
  const files = readdirSync(path.join(LOCALES, 'en')).filter((name) => name.endsWith('.json'));
  expect(NAMESPACES).toEqual(Object.keys(english));
  expect(Object.keys(english).sort()).toEqual(files.map((name) => path.basename(name, '.json')).sort());
});

test('each English key is named in the source, whole or as the computed end of a named group', () => {
  const source = ['app', 'src', 'plugins']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const computed = [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]*\})*)`/g)].map(
    ([, key]) => new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{[^}]*\}/g, '[\\w-]+')}$`),
  );
  const keys = [...stringsOf('en').keys()].map((key) => key.replace(PLURAL, ''));
  const isUsed = (key) => source.includes(`'${key}'`) || computed.some((pattern) => pattern.test(key));
  expect(isUsed('app.unheardOf')).toBe(false);
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('the check finds each kind of fault', () => {
  const source = { gone: 'Gone', hi: 'Hi {{name}}', day_one: 'a day', day_other: '{{count}} days' };
  const russian = { hi: 'Привет, {{имя}}', day_one: 'день', day_few: '{{count}} дня', old: 'Старое' };
  expect(faults('ru', new Map(Object.entries(russian)), new Map(Object.entries(source))).sort()).toEqual([
    'extra old',
    'missing day_many: {{count}} days',
    'missing day_other: {{count}} days',
    'missing gone: Gone',
    'placeholders of day_one: [] for [{{count}}]',
    'placeholders of hi: [{{имя}}] for [{{name}}]',
  ]);
});
