import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { widgetFonts } from '@/platform/widget-fonts';
import { providerNames } from '@/platform/widget-types';
import { javaFaults } from '../../tools/android/javac';

const { XML } = createRequire(import.meta.url)('expo/config-plugins');

const PACKAGE = 'app.hawidget.dashboard';
const COPIED = 'app.config.ts package.json tsconfig.json assets modules patches plugins src tools'.split(' ');
const copy = fs.mkdtempSync(path.join(tmpdir(), 'widget-prebuild-'));
const main = path.join(copy, 'android/app/src/main');

const read = (file) => fs.readFileSync(path.join(main, file), 'utf8');
const xml = (file) => XML.parseXMLAsync(read(file));
const filesIn = (folder) =>
  fs.readdirSync(path.join(main, folder), { recursive: true }).filter((name) => path.extname(name));
const nameOf = ({ $ }) => $['android:name'];
const named = (elements, name) => elements.find((element) => nameOf(element) === name);
const prebuild = (...more) =>
  execFileSync('npm', ['run', 'prebuild', '--', ...more], { cwd: copy, stdio: 'pipe' });

let manifest;
let application;
beforeAll(async () => {
  for (const name of COPIED.filter(fs.existsSync))
    fs.cpSync(name, path.join(copy, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  const french = path.join(copy, 'src/i18n/locales/fr');
  fs.mkdirSync(french, { recursive: true });
  fs.writeFileSync(path.join(french, 'widget.json'), JSON.stringify({ name: "L'écran & <moi>" }));
  prebuild();
  ({ manifest } = await xml('AndroidManifest.xml'));
  [application] = manifest.application;
});
afterAll(() => fs.rmSync(copy, { recursive: true }));

async function providerOf(surface) {
  const receiver = named(application.receiver, `.widget.${providerNames[surface]}`);
  const resource = named(receiver['meta-data'], 'android.appwidget.provider').$['android:resource'];
  return { receiver, info: (await xml(`res/${resource.slice(1)}.xml`))['appwidget-provider'].$ };
}

test.each(['home', 'cover'])('the %s provider is private, resizable and reconfigurable', async (surface) => {
  const { receiver, info } = await providerOf(surface);
  expect(receiver.$).toMatchObject({
    'android:exported': 'false',
    'android:label': expect.stringMatching(/^@string/),
  });
  expect(receiver['intent-filter'].flatMap(({ action }) => action.map(nameOf))).toEqual(
    expect.arrayContaining([
      'android.appwidget.action.APPWIDGET_UPDATE',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]),
  );
  expect(info).toMatchObject({
    'android:targetCellWidth': '4',
    'android:targetCellHeight': '4',
    'android:resizeMode': 'horizontal|vertical',
    'android:widgetFeatures': 'reconfigurable',
    'android:configure': `${PACKAGE}.WidgetConfigurationActivity`,
    'android:updatePeriodMillis': '1800000',
    'android:widgetCategory': surface === 'home' ? 'home_screen' : 'keyguard',
    'android:previewImage': expect.stringMatching(/^@drawable/),
    'android:description': expect.stringMatching(/^@string/),
    'android:initialLayout': '@layout/widget_loading',
  });
});

test("the cover tile has what Samsung's cover screen asks for", async () => {
  const { receiver, info } = await providerOf('cover');
  expect(info).toMatchObject({ 'android:minWidth': '352dp', 'android:minHeight': '339dp' });
  const { $ } = named(receiver['meta-data'], 'com.samsung.android.appwidget.provider');
  expect(await xml(`res/${$['android:resource'].slice(1)}.xml`)).toEqual({
    'samsung-appwidget-provider': { $: { display: 'sub_screen' } },
  });
});

test('the live service is private, of a type without a time limit, and a class of the library', () => {
  const service = named(application.service, 'com.reactnativeandroidwidget.RNWidgetLiveService');
  expect(service.$).toMatchObject({
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  });
  expect(service.property.map(nameOf)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
  const java = `node_modules/react-native-android-widget/android/src/main/java/${nameOf(service).replaceAll('.', '/')}.java`;
  expect(fs.readFileSync(java, 'utf8')).toContain('class RNWidgetLiveService extends Service');
});

test('each provider and the set-up screen has a class, where the patched library looks for it', () => {
  const classes = [
    ...Object.values(providerNames).map((name) => `widget/${name}`),
    'WidgetConfigurationActivity',
  ];
  for (const name of classes) {
    const file = `${PACKAGE.replaceAll('.', '/')}/${name}`;
    const java = read(`java/${file}.java`);
    expect(java).toContain(`package ${path.dirname(file).replaceAll('/', '.')};`);
    expect(java).toContain(`class ${path.basename(file)} extends RNWidget`);
  }
});

test("javac finds no fault in the generated classes, beside the library's", () => {
  const javaIn = (folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .flatMap((name) => (name.endsWith('.java') ? path.join(folder, name) : []));
  const library = javaIn('node_modules/react-native-android-widget/android/src/main');
  const generated = javaIn(main);
  expect(generated).toHaveLength(3);
  expect(javaFaults([...library, ...generated])).toEqual(javaFaults(library));
});

test('every resource that an XML file names exists, and every XML file parses', async () => {
  const files = filesIn('res');
  const texts = ['AndroidManifest.xml', ...files.map((file) => `res/${file}`)]
    .filter((file) => file.endsWith('.xml'))
    .map(read);
  await Promise.all(texts.map((text) => XML.parseXMLAsync(text)));
  const values = files
    .filter((file) => path.dirname(file) === 'values')
    .map((file) => read(`res/values/${path.basename(file)}`));
  const defined = new Set([
    ...files.map((file) => `${path.dirname(file).split('-')[0]}/${path.parse(file).name}`),
    ...[...values.join().matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`),
  ]);
  // AppCompat's resources begin with abc_.
  const used = [...texts.join().matchAll(/@(\w+\/(?!abc_)[\w.]+)/g)].map(([, name]) => name);
  expect(used).toContain('xml/samsung_cover_widget');
  expect(used.filter((name) => !defined.has(name))).toEqual([]);
});

test("a language's labels become its resources, escaped for Android", () => {
  expect(read('res/values-fr/widget_strings.xml')).toContain(`>L\\'écran &amp; &lt;moi&gt;<`);
  expect(read('res/values/widget_strings.xml')).toContain('>Dashboard<');
});

test("the widget's fonts lie where the library looks for them", () => {
  const expected = Object.keys(widgetFonts).map((family) => `${family}.ttf`);
  expect(filesIn('assets/fonts')).toEqual(expect.arrayContaining(expected));
});

test("plain http and the owner's own CAs are allowed", async () => {
  const file = `res/${application.$['android:networkSecurityConfig'].slice(1)}.xml`;
  const [base] = (await xml(file))['network-security-config']['base-config'];
  expect(base.$.cleartextTrafficPermitted).toBe('true');
  expect(base['trust-anchors'][0].certificates.map(({ $ }) => $.src)).toEqual(['system', 'user']);
});

test('nothing is backed up or carried to another phone', async () => {
  expect(application.$['android:allowBackup']).toBe('false');
  const rules = (await xml(`res/${application.$['android:dataExtractionRules'].slice(1)}.xml`))[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer'])
    expect(rules[way][0].exclude.map(({ $ }) => $.domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'sharedpref', 'database']),
    );
});

test('the WebView reports to nobody', () => {
  const value = (name) =>
    named(application['meta-data'], `android.webkit.WebView.${name}`).$['android:value'];
  expect([value('EnableSafeBrowsing'), value('MetricsOptOut')]).toEqual(['false', 'true']);
});

test("the main activity takes the widget's links, and no web address", () => {
  const filters = named(application.activity, '.MainActivity')['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
    { 'android:scheme': 'hawidget' },
  ]);
});

test('the app and its native packages together ask only for the network and the live service', () => {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  const local = fs.existsSync('modules') ? fs.readdirSync('modules').map((name) => `modules/${name}`) : [];
  const asked = [...Object.keys(packages), ...local]
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .flatMap((file) => [...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)])
    .map(([, name]) => name);
  const own = manifest['uses-permission'];
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const kept = [...new Set([...asked, ...own.map(nameOf)])].filter((name) => !removed.includes(name));
  expect(kept.sort()).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
  );
});

test("autolinking finds the app's own modules, under the names that JavaScript asks for", () => {
  const autolinking = path.resolve('node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js');
  const linked = String(execFileSync(process.execPath, [autolinking, 'resolve', '-p', 'android', '--json']));
  for (const [folder, name, caller] of [
    ['network-guard', 'NetworkGuard', 'network-guard'],
    ['steady-timer', 'SteadyTimer', 'steady-timers'],
  ]) {
    const qualified = `app.hawidget.${name.toLowerCase()}.${name}Module`;
    const kotlin = `modules/${folder}/android/src/main/java/${qualified.replaceAll('.', '/')}.kt`;
    expect(linked).toContain(qualified);
    expect(fs.readFileSync(kotlin, 'utf8')).toContain(`Name("${name}")`);
    expect(fs.readFileSync(`src/platform/${caller}.ts`, 'utf8')).toContain(`>('${name}')`);
  }
});

test('the target is below 37, from which reaching the home network takes a runtime permission', () => {
  const versions = fs.readFileSync('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
  expect(Number(/targetSdk = "(\d+)"/.exec(versions)[1])).toBeLessThan(37);
});

test('a second prebuild changes nothing', () => {
  const contents = () =>
    filesIn('.')
      .filter((file) => /\.(xml|java|kt)$/.test(file))
      .map((file) => [file, read(file)]);
  const before = contents();
  prebuild('--no-clean');
  expect(contents()).toEqual(before);
});
