const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

const FOLDER = path.join(__dirname, '../../src/scene/glyph-parts');

/** An unchanged file is left alone, so that a running Metro has nothing to rebuild. */
function write(name, text) {
  const file = path.join(FOLDER, name);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

/** Splits the icon font's 7,000 names by their first two letters, for `src/scene/glyphs.metro.ts`. */
function writeGlyphParts() {
  const parts = new Map();
  for (const [name, codePoint] of Object.entries(glyphs)) {
    const start = name.slice(0, 2);
    parts.set(start, Object.assign(parts.get(start) ?? {}, { [name]: codePoint }));
  }
  mkdirSync(FOLDER, { recursive: true });
  for (const [start, part] of parts) write(`${start}.json`, JSON.stringify(part));
  const cases = [...parts.keys()].map((start) => `case '${start}': return require('./${start}.json');`);
  write('index.js', `exports.partFor = (start) => { switch (start) {\n${cases.join('\n')}\n} };\n`);
}

module.exports = { writeGlyphParts };
