import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { reactUses } from './java-calls';
import { parseReactApi } from './react-api';

const LIBRARY = 'node_modules/react-native-android-widget';
const JAVA = `${LIBRARY}/android/src/main/java/com/reactnativeandroidwidget`;
const PATCH = readdirSync('patches').find((name) => name.startsWith('react-native-android-widget'));

const REACT_ANDROID = 'node_modules/react-native/ReactAndroid';

/** From Android's `Context` and Java's `Object`. */
const INHERITED = [
  'ReactApplicationContext.getAssets/0',
  'ReactApplicationContext.getPackageName/0',
  'ReactApplicationContext.getResources/0',
  'ReadableType.toString/0',
];
/** Internal or unstable to Kotlin and so not in the list, but public to Java. Their sources are read instead. */
const UNLISTED = [
  'com/facebook/react/common/annotations/UnstableReactNativeAPI',
  'com/facebook/react/uimanager/style/BorderRadiusStyle',
  'BorderRadiusStyle.<init>/0',
];

const signatures = readFileSync(`${REACT_ANDROID}/api/ReactAndroid.api`, 'utf8');
const javaFiles = readdirSync(JAVA, { recursive: true }).filter((name) => name.endsWith('.java'));

function usesWith(text) {
  const api = parseReactApi(text);
  return javaFiles.flatMap((name) => reactUses(readFileSync(path.join(JAVA, name), 'utf8'), api));
}

const missingFrom = (text) =>
  [...new Set(usesWith(text).flatMap(({ name, exists }) => (exists ? [] : name)))].sort();

test('the patch is for the installed version, is applied, and applies again to the library as published', () => {
  const { version } = JSON.parse(readFileSync(`${LIBRARY}/package.json`, 'utf8'));
  expect(PATCH).toBe(`react-native-android-widget+${version}.patch`);

  const copy = mkdtempSync(path.join(tmpdir(), 'widget-patch-'));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  for (const file of [
    ...['android/src', 'src', 'package.json'].map((part) => `${LIBRARY}/${part}`),
    `patches/${PATCH}`,
  ])
    cpSync(file, path.join(copy, file), { recursive: true });
  writeFileSync(path.join(copy, 'package.json'), '{}');
  const program = [path.resolve('node_modules/patch-package/index.js'), '--error-on-fail'];
  const patch = (...more) => spawnSync(process.execPath, [...program, ...more], { cwd: copy }).status;
  const sources = (root) => javaFiles.map((name) => readFileSync(path.join(root, JAVA, name), 'utf8'));

  expect(patch('--reverse')).toBe(0);
  expect(readFileSync(path.join(copy, JAVA, 'RNWidgetProvider.java'), 'utf8')).not.toContain('WIDGET_TICK');
  expect(patch()).toBe(0);
  // Each prebuild applies it once more.
  expect(patch()).toBe(0);
  expect(sources(copy)).toEqual(sources('.'));
});

test.each(readdirSync('patches'))('%s is applied', (name) => {
  const changes = readFileSync(path.join('patches', name), 'utf8')
    .split(/^\+\+\+ b\//m)
    .slice(1);
  expect(changes.length).toBeGreaterThan(0);
  for (const change of changes) {
    const [file, ...lines] = change.split(/\r?\n/);
    const source = readFileSync(file, 'utf8');
    for (const line of lines.filter((each) => each.startsWith('+'))) expect(source).toContain(line.slice(1));
  }
});

test("the patched library parses, and all that it uses of React Native's exists", () => {
  expect(usesWith(signatures).length).toBeGreaterThan(200);
  expect(missingFrom(signatures)).toEqual([...INHERITED, ...UNLISTED].sort());
  const kotlin = (name) =>
    readFileSync(`${REACT_ANDROID}/src/main/java/com/facebook/react/${name}.kt`, 'utf8');
  expect(kotlin('common/annotations/UnstableReactNativeAPI')).toContain('public annotation class');
  expect(kotlin('uimanager/style/BorderRadiusStyle')).toMatch(
    /data class BorderRadiusStyle\((\s+var \w+: \S+ = null,)+\s+\)[^]*fun set\([^]*fun get\([^]*fun hasRoundedBorders\([^]*fun resolve\(/,
  );
}, 60_000);

test('the module has each method that React Native generates from its spec, and the app calls no other', () => {
  const out = mkdtempSync(path.join(tmpdir(), 'widget-codegen-'));
  onTestFinished(() => rmSync(out, { recursive: true }));
  const schema = path.join(out, 'schema.json');
  // The two steps of React Native's Gradle plugin.
  const run = (script, ...more) => execFileSync(process.execPath, [script, '--platform', 'android', ...more]);
  run(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schema,
    `${LIBRARY}/src`,
  );
  run(
    'node_modules/react-native/scripts/generate-specs-cli.js',
    ...[
      '--schemaPath',
      schema,
      '--outputDir',
      out,
      '--libraryName',
      'AndroidWidget',
      '--javaPackageName',
      'spec',
    ],
  );
  const methodsOf = (file) =>
    [
      ...readFileSync(file, 'utf8').matchAll(
        /(@ReactMethod\S*)[^;{]*?public (?:abstract )?(\w+ \w+)\((.*)\)/g,
      ),
    ]
      .map(
        ([, annotation, method, parameters]) =>
          `${annotation} ${method}(${parameters.replace(/ \w+(?=,|$)/g, '')})`,
      )
      .sort();
  const methods = methodsOf(`${JAVA}/AndroidWidgetModule.java`);
  expect(methods).toEqual(methodsOf(path.join(out, 'java/spec/NativeAndroidWidgetSpec.java')));

  const called = readFileSync('src/platform/native-widgets.ts', 'utf8').match(/(?<=^ {2})\w+\(/gm);
  expect(called).toContain('getLiveState(');
  for (const name of called) expect(methods.join()).toContain(` ${name}`);
}, 60_000);

test('that check notices a method, an override or a class that React Native has dropped', () => {
  const later = signatures.replace(/getFabricEnabled|getLaunchOptions|TurboReactPackage/g, 'gone');
  expect(missingFrom(later)).toEqual(
    expect.arrayContaining([
      'DefaultNewArchitectureEntryPoint.getFabricEnabled/0',
      'override getLaunchOptions/0',
      'com/facebook/react/TurboReactPackage',
    ]),
  );
  expect(() => reactUses('class Broken { void f() { int x } }', parseReactApi(signatures))).toThrow();
}, 60_000);
