// A cache that is missing, broken or read-only costs only time, so nothing here throws.
const { randomUUID } = require('node:crypto');
const { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { deserialize, serialize } = require('node:v8');

/** @param {string} file */
function readCache(file) {
  try {
    return deserialize(readFileSync(file));
  } catch {
    return undefined;
  }
}

/**
 * Replaces the file in one step, since other runs may be reading it.
 *
 * @param {string} file
 * @param {unknown} value
 * @returns {number} The time by the file system's own clock, or 0 if nothing was written.
 */
function writeCache(file, value) {
  try {
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(draft, serialize(value));
    const { ctimeMs } = statSync(draft);
    renameSync(draft, file);
    return ctimeMs;
  } catch {
    return 0;
  }
}

module.exports = { readCache, writeCache };
