import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importsOf, javaFaults } from '../../tools/android/javac';

const LIBRARIES = ['react-native-android-widget', 'react-native-webview'];

/** Android's own names that our Java inherits or writes out in full, and that javac cannot know. */
const ANDROID_NAMES = {
  'react-native-android-widget': [
    'RNWidget.java: cant.resolve org.json',
    ...['START_NOT_STICKY', 'START_STICKY', 'getPackageManager', 'getPackageName', 'stopSelf', 'super'].map(
      (name) => `RNWidgetLiveService.java: cant.resolve ${name}`,
    ),
    'RNWidgetLiveService.java: method.does.not.override.superclass',
  ],
  'react-native-webview': [],
};

/** Android's classes that our Java imports and no installed library does. Look a new one up before it is added. */
const WITHOUT_PRECEDENT = [
  'android.app.AlarmManager',
  // These three as in termux/termux-app, `NotificationUtils`.
  'android.app.Notification',
  'android.app.NotificationChannel',
  'android.app.NotificationManager',
  'android.hardware.display.DisplayManager',
  // These two as in home-assistant/android, `SensorWorker`.
  'androidx.work.Constraints',
  'androidx.work.NetworkType',
];

const read = (file) => readFileSync(file, 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => ending.test(name) && !name.includes('oldarch'))
    .map((name) => path.join(folder, name));
const sourcesOf = (root, library) => path.join(root, 'node_modules', library, 'android/src');
const javaOf = (root, library) => filesIn(sourcesOf(root, library), /\.java$/);

// The libraries as published are known to compile, so whatever javac finds in them comes of the missing classes.
const published = mkdtempSync(path.join(tmpdir(), 'published-'));
beforeAll(() => {
  const parts = LIBRARIES.flatMap((name) =>
    ['android/src', 'src', 'package.json'].map((part) => `node_modules/${name}/${part}`),
  );
  for (const part of [...parts, 'patches']) cpSync(part, path.join(published, part), { recursive: true });
  writeFileSync(path.join(published, 'package.json'), '{}');
  const patchPackage = path.resolve('node_modules/patch-package/index.js');
  execFileSync(process.execPath, [patchPackage, '--reverse', '--error-on-fail'], { cwd: published });
});
afterAll(() => rmSync(published, { recursive: true }));

describe.each(LIBRARIES)('the patch of %s', (library) => {
  test('uses no name that is neither declared nor imported, and calls its own methods rightly', () => {
    const before = javaFaults(javaOf(published, library));
    const added = javaFaults(javaOf('.', library)).filter((fault) => !before.includes(fault));
    expect(added).toEqual(ANDROID_NAMES[library]);
  });
});

test('each class that the patches import is imported by Java or Kotlin that is known to compile', () => {
  const { packages } = JSON.parse(read('package-lock.json'));
  const others = Object.keys(packages).filter((name) => /\/(expo|react-native)[^/]*$/.test(name));
  const folders = others.map((name) =>
    LIBRARIES.includes(path.basename(name)) ? path.join(published, name) : name,
  );
  const precedents = folders
    .flatMap((folder) => filesIn(folder, /[aA]ndroid\/src\/.*\.(java|kt)$/))
    .flatMap((file) => [...read(file).matchAll(/^import (?:static )?([\w.]+)/gm)].map(([, name]) => name));
  const known = new Set(precedents);
  const ours = LIBRARIES.flatMap((library) => javaOf('.', library)).flatMap((file) => importsOf(read(file)));
  // javac itself has checked those of the JDK.
  const novel = ours.filter((name) => !name.startsWith('java.') && !known.has(name));
  expect([...new Set(novel)].sort()).toEqual(WITHOUT_PRECEDENT);
});

test('every resource that the widget library names exists', () => {
  const [library] = LIBRARIES;
  const resources = filesIn(sourcesOf('.', library), /res\/.*\.\w+$/);
  const defined = resources.flatMap((file) => [
    `${path.basename(path.dirname(file)).split('-')[0]}.${path.parse(file).name}`,
    ...[...read(file).matchAll(/@\+id\/(\w+)/g)].map(([, name]) => `id.${name}`),
    ...[...read(file).matchAll(/<string name="(\w+)"/g)].map(([, name]) => `string.${name}`),
  ]);
  const used = javaOf('.', library).flatMap((file) => read(file).match(/(?<=[^.\w]R\.)\w+\.\w+/g) ?? []);
  expect(used).toContain('layout.rn_widget');
  expect(used.filter((name) => !defined.includes(name))).toEqual([]);
});

test.each([
  ['void f() { int x }', 'expected'],
  ['Intent f() { return null; }', 'cant.resolve Intent'],
  ['void f() { Log.d(tagg); }', 'cant.resolve tagg'],
  ['void f(int a) { f(); }', 'cant.apply.symbol f'],
  ['java.util.Lsit<String> names;', 'cant.resolve Lsit'],
  ['int f() { return "1"; }', 'prob.found.req'],
])('javac notices the fault in %s', (body, fault) => {
  const file = path.join(published, 'Sample.java');
  writeFileSync(file, `import android.util.Log;\nclass Sample { ${body} }`);
  expect(javaFaults([file])).toEqual([expect.stringContaining(fault)]);
});
