import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Linter } from 'eslint';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { shippedPackages } from '../../tools/licences/notices.cjs';
import { shake } from '../../tools/metro/shake.cjs';
import { createMetroPhone } from '../../tools/phone';
import { readMetroBundle } from '../../tools/phone/metro-bundle';
import { servedPhone } from '../../tools/phone/served-phone';

const SCREENS = /^\/(app|src\/screens)\/|expo-router|react-native-paper|react-query|react-hook-form/;
const DEMO_HOME = /^\/src\/demo\/(?!address)/;
const dashboard = {
  views: [{ sections: [{ type: 'grid', cards: [{ type: 'tile', entity: 'switch.pump' }] }] }],
};

let bundle;
beforeAll(async () => void (bundle = await readMetroBundle()), 600_000);

const evaluated = (phone, pattern) =>
  phone.app.evaluated.map(({ source }) => source).filter((source) => pattern.test(source));

/** The production bundle on the storage that the app's set-up left, less all that it had fetched. */
async function installed(config?, choices?) {
  const served = await servedPhone(config);
  const id = await served.phone.addWidget({ dashboardPath: 'lovelace', ...choices });
  served.phone.kill();
  served.phone.disk.stores.delete('cache');
  const phone = await createMetroPhone({ disk: served.phone.disk });
  onTestFinished(() => phone.close());
  return { ...served, setUp: served.phone, phone, id };
}

test("it has the app's screens and nothing of the browser's home screen", () => {
  const sources = bundle.modules.map(({ source }) => source);
  expect(sources).toContain('/src/screens/configure/ConfigureScreen.tsx');
  const browserOnly = /^\/src\/(screens\/home-screen\/|platform\/browser\/|.*tree-to-html|.*\.web\.)/;
  expect(sources.filter((source) => browserOnly.test(source))).toEqual([
    '/src/screens/home-screen/index.tsx',
  ]);
});

test('it holds no Material Symbols font, which only native tabs would use', () => {
  expect(
    bundle.modules.map(({ source }) => source).filter((source) => /(expo|material)-symbols/.test(source)),
  ).toEqual([]);
});

test('the licences screen covers each package in it (list a missing one in tools/licences/indirect.json)', () => {
  const folder = /^\/node_modules\/((.*\/node_modules\/)?(@[^/]+\/)?[^/]+)/;
  const sources = bundle.modules.flatMap(({ source }) =>
    source.startsWith('/src/libraries/') ? shake(`.${source}`).sources.map((each) => `/${each}`) : source,
  );
  const bundled = new Set(sources.flatMap((source) => folder.exec(source)?.[1] ?? []));
  expect(bundled).toContain('valibot');
  expect(shippedPackages()).toEqual(expect.arrayContaining([...bundled]));
});

test('it holds its shaken libraries once, and only as shaken', () => {
  const whole = /^\/node_modules\/(valibot|d3-scale|htmlparser2|home-assistant-js-websocket)\//;
  const sources = bundle.modules.map(({ source }) => source);
  expect(sources).toContain('/src/libraries/valibot.ts');
  expect(sources.filter((source) => whole.test(source))).toEqual([]);
});

test("its parts of the icon font's map hold every name, and nothing else", async () => {
  const phone = await createMetroPhone();
  const { glyphsNear } = phone.app.load('/src/scene/glyphs.metro.ts');
  const found = Object.keys(glyphs).map((name) => [name, glyphsNear(name)?.[name]]);
  expect(Object.fromEntries(found)).toEqual(glyphs);
  const { isKnownIcon } = phone.app.load('/src/scene/icon.ts');
  const names = ['', 'zz-top', '__proto__', 'constructor', 'home-nowhere', 'home'];
  expect(names.filter((name) => isKnownIcon(name))).toEqual(['home']);
});

test('it registers the app and the set-up screen without evaluating either', async () => {
  const phone = await createMetroPhone();
  expect(phone.components.sort()).toEqual(['RNWidgetConfigurationScreen', 'main']);
  expect(evaluated(phone, /^\/index\.ts$/)).toHaveLength(1);
  expect(evaluated(phone, SCREENS)).toEqual([]);
});

test.each([false, true])('it takes a widget through its life (killed between events: %s)', async (kills) => {
  const { phone, home, id } = await installed(dashboard);
  async function after(event) {
    await event;
    expect([...evaluated(phone, SCREENS), ...evaluated(phone, DEMO_HOME)]).toEqual([]);
    expect(phone.connections.filter(({ isOpen }) => isOpen)).toEqual([]);
    if (kills) phone.kill();
  }

  home.setState('switch.pump', 'off');
  await after(phone.placeWidget({ widgetId: id }));
  expect(phone.texts(id)).toEqual(expect.arrayContaining(['Pump', 'Off']));

  await after(phone.tap(id, 'Turn on Pump'));
  expect(home.state('switch.pump').state).toBe('on');
  expect(phone.texts(id)).toContain('On');

  home.setState('switch.pump', 'off');
  await after(phone.tick(15));
  expect(phone.texts(id)).toContain('Off');

  await after(phone.resize(id, 260, 200));
  expect(phone.picture(id).props).toMatchObject({ width: 260, height: 200 });

  await after(phone.reboot());
  expect(phone.texts(id)).toContain('Pump');

  await after(phone.deleteWidget(id));
  expect([...phone.disk.stores.get('records').keys()].sort()).toEqual(['account/account-1', 'format']);
  expect(phone.log).toEqual([]);
});

test("a task's timeouts fire once where the phone withholds frames, and not once cleared", async () => {
  const { phone, server, id } = await installed(dashboard);
  await phone.placeWidget({ widgetId: id });
  phone.settings.withholdsFrames = true;
  server.setFaults({ hangAt: 'subscribe_entities' });
  const refresh = phone.refresh(id);
  const fired = [];
  const { setTimeout, clearTimeout } = phone.app.global;
  setTimeout((name) => fired.push(name), 5, 'kept');
  clearTimeout(setTimeout(() => fired.push('cleared'), 5));
  await expect.poll(() => phone.connections.some(({ isOpen }) => isOpen)).toBe(true);
  phone.clock.advance(23_000);
  await refresh;
  expect(fired).toEqual(['kept']);
  expect(phone.pendingTimers).toBe(0);
}, 20_000);

test('it draws every view of the demo dashboard as the other tests see it', async () => {
  const { phone, setUp, id } = await installed();
  await setUp.refresh(id);
  // Words only: the two phones read the clock, and so the readings, a moment apart.
  const words = (each, widgetId) => each.texts(widgetId).filter((text) => !/\d/.test(text));
  for (const { key } of setUp.report(id).views) {
    const widgetId = await setUp.addWidget({ dashboardPath: 'lovelace', viewPath: key, height: 3000 });
    phone.kill();
    await phone.placeWidget(setUp.widget(widgetId));
    await phone.refresh(widgetId);
    expect(words(phone, widgetId).length).toBeGreaterThan(5);
    expect(words(phone, widgetId)).toEqual(words(setUp, widgetId));
  }
  expect(phone.log).toEqual([]);
});

test("its globals are Hermes's and Expo's, not Node's or a browser's", async () => {
  const { app } = await createMetroPhone();
  for (const name of ['document', 'Buffer', 'WebAssembly', 'crypto']) expect(name in app.global).toBe(false);
  expect(app.global.Array.prototype.toSorted).toBeUndefined();
  expect(app.global.Float64Array.prototype.toSorted).toBeUndefined();
  expect(new app.global.Map().keys().map).toBeUndefined();
  expect(() => new app.global.Intl.NumberFormat('en', { roundingMode: 'floor' })).toThrow('Hermes lacks');
  expect(new app.global.URL('https://home.example:8123/a?b=1').origin).toBe('https://home.example:8123');
  expect(new app.global.TextDecoder().decode(new app.global.Uint8Array([0xc4, 0x8d]))).toBe('č');
  expect(app.global.URL).not.toBe(URL);
});

test('patterns match and a median is found, though Hermes fills no typed array from an iterator', async () => {
  const { app } = await createMetroPhone();
  const hasDoor = app.load('/src/cards/custom/shared/pattern.ts').patternTest('*door*');
  const { median } = app.load('/src/libraries/d3-array.ts');
  expect([hasDoor('Front door'), hasDoor('Kitchen'), median([3, 1, 8])]).toEqual([true, false, 3]);
});

test('a name outside ASCII becomes the origin that the web view will report', async () => {
  const { originsOf } = (await createMetroPhone()).app.load('/src/home-assistant/address.ts');
  expect([...originsOf('https://Müller.example:8123')]).toEqual(['https://xn--mller-kva.example:8123']);
});

test('the app names no global that a phone lacks, on any path', async () => {
  const { app } = await createMetroPhone();
  // React Native's start-up installs the last two, which only screens use.
  const names = [...Object.getOwnPropertyNames(app.global), 'requestAnimationFrame', 'cancelAnimationFrame'];
  const config = {
    languageOptions: {
      sourceType: 'script',
      globals: Object.fromEntries(names.map((name) => [name, false])),
    },
    rules: { 'no-undef': 'error' },
  };
  const linter = new Linter();
  const unknown = ({ source, code }) =>
    linter.verify(code, config).map(({ message }) => `${source}: ${message}`);
  expect(unknown({ source: 'probe', code: 'localStorage.clear()' })).toHaveLength(1);
  expect(
    bundle.modules.filter(({ source }) => /^\/(app|src)\/(?!libraries\/)/.test(source)).flatMap(unknown),
  ).toEqual([]);
});

test('it compiles to Hermes bytecode, regular expressions included', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-hermes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const program = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
  const hermesc = path.resolve('node_modules/hermes-compiler/hermesc', program[process.platform]);
  function compile(code) {
    writeFileSync(path.join(folder, 'in.js'), code);
    return spawnSync(hermesc, ['-w', '-O', '-emit-binary', '-out', 'out.hbc', 'in.js'], { cwd: folder });
  }
  expect(String(compile('/\\p{Unheard}/u.test("")').stderr)).toContain('Invalid regular expression');
  const { status, stderr } = compile(bundle.text);
  expect([status, String(stderr)]).toEqual([0, '']);
  expect(readFileSync(path.join(folder, 'out.hbc')).length).toBeGreaterThan(1_000_000);
}, 300_000);

test('it runs without a JIT, and tells what a cold task evaluates', async () => {
  const command = ['--jitless', '--require', 'tsx/cjs', 'tools/android/cold-start.ts', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, command);
  const [start, tick, refresh] = JSON.parse(stdout);
  expect(start.modules).toBeGreaterThan(0);
  expect(tick.bytes).toBeGreaterThan(start.bytes);
  expect(refresh.bytes).toBeGreaterThan(tick.bytes);
  expect(refresh.bytes).toBeLessThan(bundle.text.length / 3);
}, 600_000);
