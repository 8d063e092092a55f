const { createHash } = require('node:crypto');
const path = require('node:path');
const { Script } = require('node:vm');
const { readCache, writeCache } = require('./cache-file.cjs');

/**
 * Compiles a function, with the bytecode that an earlier process left for the same text.
 *
 * @param {string} filename Names it in stack traces and in the cache.
 * @param {string[]} parameters
 * @param {string} body
 * @returns {(...values: unknown[]) => unknown}
 */
function keptFunction(filename, parameters, body) {
  const source = `(function (${parameters.join()}) {${body}\n})`;
  const file = path.join(__dirname, '../../.cache/bundles', `${filename}.bytecode`);
  // V8 checks its own version and flags, but of the text only the length.
  const hash = createHash('sha256').update(source).digest('hex');
  const kept = readCache(file);
  const cachedData = kept?.hash === hash ? kept.bytecode : undefined;
  const script = new Script(source, { filename, cachedData });
  // By then it holds the inner functions that have run, too.
  if (!cachedData || script.cachedDataRejected)
    process.once('exit', () => writeCache(file, { hash, bytecode: script.createCachedData() }));
  return script.runInThisContext();
}

module.exports = { keptFunction };
