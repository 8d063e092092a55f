// This folder is plain JavaScript, since it is what spares the render command a TypeScript loader.
const { createHash } = require('node:crypto');
const path = require('node:path');
const { isDeepStrictEqual } = require('node:util');
const { readCache, writeCache } = require('./cache-file.cjs');
const { changeTimes, pathsBehind } = require('./change-times.cjs');

/**
 * What esbuild makes of the options, as one text. It is kept in `.cache/bundles`, and made again once
 * anything that went into it has changed.
 *
 * @param {import('esbuild').BuildOptions & { absWorkingDir: string }} options
 * @param {string} madeBy The file that holds the options' plugins, whose code the key cannot see.
 * @returns {Promise<string>}
 */
async function keptBundle(options, madeBy) {
  const key = createHash('sha256').update(JSON.stringify(options)).digest('hex').slice(0, 16);
  const file = path.join(options.absWorkingDir, '.cache/bundles', key);
  const kept = readCache(file);
  if (kept && isDeepStrictEqual(changeTimes(kept.paths), kept.times)) return kept.code;

  const startedAt = writeCache(file, undefined);
  const { outputFiles, metafile } = await require('esbuild').build({
    ...options,
    bundle: true,
    write: false,
    metafile: true,
    // A shorter text is sooner read, but Node prints the whole line of an uncaught error.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'none',
    logLevel: 'silent',
  });
  const code = outputFiles.map(({ text }) => text).join('');
  const paths = [...pathsBehind(options.absWorkingDir, Object.keys(metafile.inputs)), madeBy, __filename];
  const times = changeTimes(paths);
  // A file that was saved during the build may have been read before that.
  if (times.every((time) => time < startedAt)) writeCache(file, { paths, times, code });
  return code;
}

module.exports = { keptBundle };
