import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { beforeAll, expect, test } from 'vitest';
import { exportedBuild } from '../../tools/expo/export';

/** Metro's modules by id. */
const modules = new Map();
let sources: string[];

beforeAll(async () => {
  const build = await exportedBuild('android');
  const { fileMetadata } = JSON.parse(readFileSync(path.join(build, 'metadata.json'), 'utf8'));
  const bundle = path.join(build, fileMetadata.android.bundle);
  const definitions = readFileSync(bundle, 'utf8')
    .split(/\n__r\(/)[0]
    .split(/\n(?=__d\()/)
    .slice(1);
  // The map lists the polyfills, and then the modules in the bundle's order.
  sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.slice(-definitions.length);
  definitions.forEach((code, index) =>
    runInNewContext(code, {
      __d: (factory, id, dependencies) => modules.set(id, { source: sources[index], factory, dependencies }),
    }),
  );
}, 600_000);

test("the Android bundle has the app's screens and nothing of the browser's home screen", () => {
  expect(sources).toContain('/src/screens/configure/ConfigureScreen.tsx');
  const browserOnly = /^\/src\/(screens\/home-screen\/|platform\/browser\/|.*tree-to-html|.*\.web\.)/;
  expect(sources.filter((source) => browserOnly.test(source))).toEqual([
    '/src/screens/home-screen/index.tsx',
  ]);
});

test('the Android entry registers its three parts without evaluating a screen or the router', () => {
  const used = new Set();
  const library = new Proxy(function () {}, {
    get: (_, name) => (used.add(name), library),
    apply: () => library,
  });
  const evaluated = new Map();
  function load(id) {
    const { source, factory, dependencies } = modules.get(id);
    if (evaluated.has(source)) return evaluated.get(source).exports;
    const module = { exports: source.includes('/node_modules/') ? library : {} };
    evaluated.set(source, module);
    if (module.exports !== library) factory({}, load, load, load, module, module.exports, dependencies);
    return module.exports;
  }

  load([...modules].find(([, { source }]) => source === '/index.ts')[0]);
  expect([...used]).toEqual(
    expect.arrayContaining([
      'registerWidgetTaskHandler',
      'registerWidgetConfigurationScreen',
      'registerRootComponent',
    ]),
  );
  const screens = /^\/(app|src\/screens)\/|expo-router|react-native-paper/;
  expect([...evaluated.keys()].filter((source) => screens.test(source))).toEqual([]);
});
