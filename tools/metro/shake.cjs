const path = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = path.join(__dirname, '../..');
const LIBRARIES = path.join(ROOT, 'src/libraries');

/**
 * A file of `src/libraries` as one module with just the code that its exports reach.
 * @param {string} file
 * @returns {{ code: string, sources: string[] }} The sources are paths from the project's root.
 */
function shake(file) {
  const { outputFiles, metafile } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [file],
    bundle: true,
    format: 'esm',
    metafile: true,
    write: false,
  });
  return { code: outputFiles[0].text, sources: Object.keys(Object.values(metafile.outputs)[0].inputs) };
}

module.exports = { LIBRARIES, ROOT, shake };
