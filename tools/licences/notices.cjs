// Plain JavaScript, because Metro's config loads it.
const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const indirect = require('./indirect.json');

const ROOT = path.join(__dirname, '../..');
const MODULE_FILE = path.join(ROOT, 'src/screens/settings/notices.js');

/** Packages that are published without their licence file, and one of the same makers that has it. */
const LENDERS = [
  [/^(@react-native\/|metro-runtime$)/, 'react-native'],
  [/^(@expo\/ui|expo-router)$/, 'expo'],
];

const folderOf = (name) => path.join(ROOT, 'node_modules', name);
const manifestIn = (folder) => JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

/** Each paragraph is unwrapped and loses its ruled lines, so that it fits a screen of any width. */
function paragraphsOf(file) {
  return readFileSync(file, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^#+|[=-]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function licenceTextIn(folder) {
  return readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .sort()
    .flatMap((file) => paragraphsOf(path.join(folder, file)));
}

function missingLicenceText({ name, license, author }) {
  const lender = LENDERS.find(([names]) => names.test(name))?.[1];
  if (lender) return licenceTextIn(folderOf(lender));
  const holder = (author?.name ?? author)?.replace(/\s*[<(].*/, '');
  if (license !== 'MIT' || !holder) throw new Error(`${name} has no licence text to show.`);
  const mitTerms = licenceTextIn(ROOT).filter((paragraph) => !paragraph.startsWith('Copyright'));
  return [`Copyright (c) ${holder}`, ...mitTerms];
}

function packageNotice(folder) {
  const manifest = manifestIn(folder);
  const text = licenceTextIn(folder);
  return {
    name: manifest.name,
    licence: manifest.license,
    paragraphs: text.length > 0 ? text : missingLicenceText(manifest),
  };
}

/** The folders under `node_modules` whose code goes into the app. */
function shippedPackages() {
  return [...Object.keys(manifestIn(ROOT).dependencies), ...indirect];
}

/** One notice for each distinct text, with the packages that it covers. */
function collectNotices() {
  // @expo/vector-icons carries this font without its licence, whose text is the same everywhere.
  const iconFont = {
    name: 'Material Design Icons, by Pictogrammers',
    licence: 'Apache-2.0',
    paragraphs: paragraphsOf(path.join(folderOf('@expo-google-fonts/material-symbols'), 'LICENSE_FONT')),
  };
  const notices = [ROOT, ...shippedPackages().sort().map(folderOf)].map(packageNotice);
  const byText = new Map();
  for (const { name, licence, paragraphs } of [...notices, iconFont]) {
    const key = JSON.stringify([licence, paragraphs]);
    const packages = [...new Set([...(byText.get(key)?.packages ?? []), name])];
    byText.set(key, { licence, packages, paragraphs });
  }
  return [...byText.values()];
}

/** Most paragraphs recur in many licences, so the module holds each once. */
function noticesModule() {
  const notices = collectNotices();
  const texts = [...new Set(notices.flatMap(({ paragraphs }) => paragraphs))];
  const packed = notices.map((notice) => ({
    ...notice,
    paragraphs: notice.paragraphs.map((paragraph) => texts.indexOf(paragraph)),
  }));
  return `// Written by tools/licences/notices.cjs.
const texts = ${JSON.stringify(texts)};
export const notices = ${JSON.stringify(packed)}.map((notice) => ({
  ...notice,
  paragraphs: notice.paragraphs.map((at) => texts[at]),
}));
`;
}

/** An unchanged file is left alone, since another build may be reading it. */
function writeNotices() {
  const code = noticesModule();
  if (!existsSync(MODULE_FILE) || readFileSync(MODULE_FILE, 'utf8') !== code)
    writeFileSync(MODULE_FILE, code);
}

module.exports = { collectNotices, shippedPackages, writeNotices };
