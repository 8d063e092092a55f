// `npm run render`. It runs `cli.ts` from a kept bundle, which starts far sooner than its many modules do.
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { keptBundle } = require('../bundle/kept-bundle.cjs');
const { keptFunction } = require('../bundle/kept-function.cjs');

/** @type {import('esbuild').Plugin} */
const ownPlaces = {
  name: 'each tool keeps its own __dirname and __filename',
  setup: (build) =>
    build.onLoad({ filter: /\.(ts|cjs)$/ }, async ({ path: file }) => {
      if (!file.startsWith(path.dirname(__dirname) + path.sep)) return undefined;
      const places = `var __dirname = ${JSON.stringify(path.dirname(file))}, __filename = ${JSON.stringify(file)};`;
      return { contents: places + (await readFile(file, 'utf8')), loader: 'ts' };
    }),
};

keptBundle(
  {
    entryPoints: [path.join(__dirname, 'cli.ts')],
    absWorkingDir: path.join(__dirname, '../..'),
    platform: 'node',
    // These find their own programs beside them, and only some runs load them.
    external: ['esbuild', 'playwright-core', 'sharp'],
    supported: { 'dynamic-import': false },
    plugins: [ownPlaces],
  },
  __filename,
).then((code) => keptFunction('render-bundle.js', ['require'], code)(require));
