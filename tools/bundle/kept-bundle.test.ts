import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { keptBundle } from './kept-bundle.cjs';

/** A small project whose bundle is kept already. */
async function project() {
  const root = mkdtempSync(path.join(tmpdir(), 'kept-bundle-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const at = (file) => path.join(root, file);
  function write(file, content) {
    mkdirSync(path.dirname(at(file)), { recursive: true });
    writeFileSync(at(file), content);
  }
  const alias = (folder) => JSON.stringify({ compilerOptions: { paths: { '@/*': [`./${folder}/*`] } } });
  write('tsconfig.json', alias('src'));
  write('src/main.ts', "import '@/word'; import 'package';");
  write('src/word.ts', "console.log('old');");
  write('other/word.ts', "console.log('new');");
  write('node_modules/package/index.js', "console.log('packaged');");
  write('node_modules/package/other.js', "console.log('new');");

  const state = { builds: 0, onEnd: () => {} };
  const watcher = {
    name: 'watch',
    setup: (build) => build.onEnd(() => void [state.builds++, state.onEnd()]),
  };
  const options = {
    absWorkingDir: root,
    entryPoints: ['src/main.ts'],
    resolveExtensions: ['.android.ts', '.ts', '.js'],
    plugins: [watcher],
  };
  const bundle = () => keptBundle(options, at('maker.js'));
  async function isRebuilt() {
    const before = state.builds;
    await bundle();
    return state.builds > before;
  }
  // Nothing is kept in the tick of the file system's clock in which a file was saved.
  await expect.poll(isRebuilt).toBe(false);
  return { at, write, alias, state, bundle, isRebuilt };
}

test("a picture written to the root keeps the bundle, and a change of its plugins' file does not", async () => {
  const { write, bundle, isRebuilt } = await project();
  write('demo.png', '');
  expect([await isRebuilt(), await bundle()]).toEqual([false, expect.stringContaining('"old"')]);
  write('maker.js', '');
  expect(await isRebuilt()).toBe(true);
});

test.each([
  [
    'an edit that keeps the size and the date',
    ({ at, write }) => {
      const { atime, mtime } = statSync(at('src/word.ts'));
      write('src/word.ts', "console.log('new');");
      utimesSync(at('src/word.ts'), atime, mtime);
    },
  ],
  ['a file that takes over an import', ({ write }) => write('src/word.android.ts', "console.log('new');")],
  ['an edit in a package', ({ write }) => write('node_modules/package/index.js', "console.log('new');")],
  ["a package's new entry", ({ write }) => write('node_modules/package/package.json', '{"main":"other.js"}')],
  ['another alias', ({ write, alias }) => write('tsconfig.json', alias('other'))],
])('%s is seen', async (_, change) => {
  const kept = await project();
  change(kept);
  expect(await kept.bundle()).toContain('"new"');
});

test('an edit during a build is seen by the next', async () => {
  const { write, state, bundle } = await project();
  write('src/word.ts', "console.log('between');");
  state.onEnd = () => write('src/word.ts', "console.log('new');");
  expect(await bundle()).toContain('"between"');
  expect(await bundle()).toContain('"new"');
});

test('a cache that is broken, or cannot be written, changes nothing', async () => {
  const { at, write, bundle } = await project();
  const whole = await bundle();
  for (const name of readdirSync(at('.cache/bundles'))) write(`.cache/bundles/${name}`, 'broken');
  expect(await bundle()).toBe(whole);
  rmSync(at('.cache'), { recursive: true });
  write('.cache', 'a file in its place');
  expect(await bundle()).toBe(whole);
});
