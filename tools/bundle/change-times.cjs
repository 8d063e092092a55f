const { statSync } = require('node:fs');
const path = require('node:path');

const SETTINGS = ['package.json', 'tsconfig.json'];

/**
 * All that a bundle of these files depends on: each folder above them too, since a new file there can take
 * over an import, and the settings in those folders. The root is left out, as commands write to it.
 *
 * @param {string} root
 * @param {string[]} files From the root.
 * @returns {string[]}
 */
function pathsBehind(root, files) {
  const folders = new Set();
  for (const file of files)
    for (let folder = path.dirname(file); folder !== path.dirname(folder); folder = path.dirname(folder))
      folders.add(folder);
  const settings = ['.', ...folders].flatMap((folder) => SETTINGS.map((name) => path.join(folder, name)));
  // npm rewrites it whenever it changes a package, esbuild included.
  const receipt = 'node_modules/.package-lock.json';
  return [...files, ...folders, ...settings, receipt].map((each) => path.resolve(root, each));
}

/**
 * When the system last saw each path change, or 0 for a missing one. No program can set this time back.
 *
 * @param {string[]} paths
 * @returns {number[]}
 */
function changeTimes(paths) {
  return paths.map((each) => statSync(each, { throwIfNoEntry: false })?.ctimeMs ?? 0);
}

module.exports = { changeTimes, pathsBehind };
