const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

const FOLDER = path.join(__dirname, '../../src/scene/glyph-parts');

/** An unchanged file is left alone, so that a running Metro has nothing to rebuild. */
function write(name, text) {
  const file = path.join(FOLDER, name);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

/** Parts by first letters would be largest just where most icons in use are. */
function partOf(name) {
  let hash = 0;
  for (let at = 0; at < name.length; at += 1) hash = (hash * 31 + name.charCodeAt(at)) % 151;
  return hash;
}

/** Splits the icon font's 7,000 names evenly, for `src/scene/glyphs.metro.ts`. */
function writeGlyphParts() {
  const parts = new Map();
  for (const [name, codePoint] of Object.entries(glyphs))
    parts.set(partOf(name), Object.assign(parts.get(partOf(name)) ?? {}, { [name]: codePoint }));
  mkdirSync(FOLDER, { recursive: true });
  for (const [number, part] of parts) write(`${number}.json`, JSON.stringify(part));
  const cases = [...parts.keys()].map((number) => `case ${number}: return require('./${number}.json');`);
  const partFor = `(name) => { switch (partOf(name)) {\n${cases.join('\n')}\n} }`;
  write('index.js', `${partOf}\nexports.partFor = ${partFor};\n`);
}

module.exports = { writeGlyphParts };
