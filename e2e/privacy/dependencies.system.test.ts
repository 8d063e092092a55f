import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { readMetroBundle, type MetroModule } from '../../tools/phone/metro-bundle';

// A name that is not listed fails these tests. Read what its code does with it before you add it.

const KNOWN_HOSTS = [
  // The default for the map background, which starts off, and the demo home, which is inside the app.
  'tile.openstreetmap.org',
  'demo.invalid',
  // The names of XML and JSON schemas.
  'www.w3.org',
  'www.iana.org',
  'json-schema.org',
  // Links in error messages and licences.
  'github.com',
  'react.dev',
  'docs.expo.dev',
  'docs.swmansion.com',
  'callstack.github.io',
  'reactnavigation.org',
  // For an app that runs inside Expo Go. A built app's assets are in its package.
  'classic-assets.eascdn.net',
];

/** Shown as plain text, with whatever addresses their authors wrote. */
const LICENCE_TEXTS = '/src/screens/settings/notices.js';

const ABLE_TO_CONNECT = {
  'react-native': 'provides the sockets',
  'whatwg-fetch': 'is React Native’s fetch',
  expo: 'provides the fetch that the gate uses',
  'expo-asset': 'copies the fonts out of the package',
  'expo-font': 'loads them through expo-asset',
  'expo-file-system': 'downloads only when called, which the linter refuses',
  'expo-router': 'fetches only for a route with a server loader, and no route has one',
  '@tanstack/query-core': 'has a method of that name',
  'react-hook-form': 'fetches only for a <Form> with an action, which no screen uses',
  'react-native-svg': 'fetches only for SvgUri, which no screen uses',
};

/** Libraries for the interface, pictures, storage, HTTP and tests. None has a server of its own. */
const KNOWN_MAVEN_GROUPS =
  /^(androidx\.|org\.jetbrains\.|com\.facebook\.(react|fresco|fbjni|yoga|soloader)|com\.squareup\.|com\.google\.(android\.material|code\.gson|truth)$|org\.(brotli|json|robolectric)$|commons-(codec|io)$|com\.github\.bumptech\.glide$|com\.caverock$|io\.github\.(zhongwuzw|lukmccall\.pika)$|io\.mockk$|junit$)/;

const NETWORK_CALL =
  /(?<![.\w])fetch\(|\.fetch\)\(|\b(global\w*|window|g)\.fetch\b|XMLHttpRequest|\bWebSocket\b|sendBeacon|EventSource|download(File)?Async/;

let modules: MetroModule[];
beforeAll(async () => void ({ modules } = await readMetroBundle()), 600_000);

const packageOf = ({ source }: MetroModule) =>
  /.*(?:node_modules|src\/libraries)\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];

test('the Android bundle names no host but the known ones', () => {
  const named = modules.flatMap((module) =>
    [...module.code.matchAll(/\b(?:https?|wss?):\/\/([a-z\d-]+(?:\.[a-z\d-]+)+)/gi)].map(([, host]) => ({
      host,
      source: module.source,
    })),
  );
  expect(named.map(({ host }) => host)).toContain('tile.openstreetmap.org');
  // A package that reads its own version gets its whole manifest bundled, links included.
  const isKnown = ({ host, source }) =>
    KNOWN_HOSTS.includes(host) ||
    source === LICENCE_TEXTS ||
    (source.endsWith('/package.json') && source.includes('/node_modules/'));
  expect(named.filter((each) => !isKnown(each))).toEqual([]);
});

test('only the known packages in it can open a connection', () => {
  const able = new Set(
    modules.flatMap((module) => (NETWORK_CALL.test(module.code) && packageOf(module)) || []),
  );
  expect(able).toContain('react-native');
  expect([...able].filter((name) => !(name in ABLE_TO_CONNECT))).toEqual([]);
});

test('the native packages bring in no library but the known ones, and no update service', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const shipped = Object.keys(packages).filter((folder) => folder !== '' && !packages[folder].dev);
  const groups = shipped
    .flatMap((folder) => [`${folder}/android/build.gradle`, `${folder}/android/build.gradle.kts`])
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(
        /(?:mplementation|[aA]pi)\s*\(?\s*(?:platform\()?['"]([\w.-]+):/g,
      ),
    ])
    .map(([, group]) => group);
  expect(groups).toContain('com.squareup.okhttp3');
  expect(groups.filter((group) => !KNOWN_MAVEN_GROUPS.test(group))).toEqual([]);
  expect(
    shipped.filter((folder) => /\/expo-(updates|insights|observe|notifications|dev-client)$/.test(folder)),
  ).toEqual([]);
});
