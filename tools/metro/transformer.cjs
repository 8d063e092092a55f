// Metro keeps all of a library, and a widget task would evaluate it at every start.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const expo = require('@expo/metro-config/babel-transformer');
const { LIBRARIES, ROOT, shake } = require('./shake.cjs');

function transform(input) {
  const file = path.resolve(ROOT, input.filename);
  return expo.transform(path.dirname(file) === LIBRARIES ? { ...input, src: shake(file).code } : input);
}

/** Metro does not know that a shaken file holds the installed libraries. */
function getCacheKey(options) {
  const hash = createHash('sha256').update(expo.getCacheKey(options));
  for (const file of ['package.json', 'package-lock.json', 'tools/metro/shake.cjs'])
    hash.update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

module.exports = { transform, getCacheKey };
