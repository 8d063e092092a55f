import { Script, type Context } from 'node:vm';
import type { AppProcess, Program } from './app-process';
import { fakeGlobals, fakeModules } from './fakes';
import { createHermesRealm } from './hermes-realm';
import { Launcher, type PhoneOptions } from './launcher';
import { readMetroBundle, type MetroBundle, type MetroModule } from './metro-bundle';

export interface MetroApp {
  global: Context;
  /** When the bundle's evaluation began, by the machine's precise clock. */
  startedAt: number;
  /** The modules that have run in this process, in order. React Native's own start-up is not among them. */
  evaluated: MetroModule[];
  evaluatedBytes(): number;
  /** The exports of the module with this source, which runs now if it has not yet. */
  load<T>(source: string): T;
}

export type MetroPhone = Launcher<MetroApp>;

const INITIALIZE_CORE = '/node_modules/react-native/Libraries/Core/InitializeCore.js';
/** It prepares relative addresses for server routes, which this app has not, through native modules. */
const METRO_RUNTIME = '/node_modules/@expo/metro-runtime/src/index.ts';
const ABORT_CONTROLLER = '/node_modules/abort-controller/dist/abort-controller.mjs';

let program: Promise<Program<MetroApp>> | undefined;

/**
 * A phone that runs the production bundle as Metro builds it. That exports nothing to set a widget up
 * with, so do that on `createPhone()` and pass its `disk`.
 */
export async function createMetroPhone(options?: PhoneOptions): Promise<MetroPhone> {
  return new Launcher(await (program ??= readMetroBundle().then(programOf)), options);
}

/** Each module first asks the phone whether to run. Wrapping thousands as they are defined would be timed. */
function asking({ code }: MetroModule, at: number): string {
  const opening = /^__d\(function\((?:[\w$]+,){4}([\w$]+)[^)]*\)\{(?:(["'])use strict\2;?)?/;
  if (!opening.test(code)) throw new Error(`A module is not in Metro's usual form: ${code.slice(0, 80)}`);
  return code.replace(opening, (start, module: string) => `${start};if(!__runs(${at},${module}))return;`);
}

function programOf({ prelude, modules, start }: MetroBundle): Program<MetroApp> {
  // Compiled once for all processes, as Hermes's bytecode is.
  const scripts = [
    new Script(prelude, { filename: 'metro-prelude.js' }),
    new Script(modules.map(asking).join('\n'), { filename: 'metro-modules.js' }),
    new Script(start),
  ];
  const fakeNames = modules.map(({ source }) => fakeNameOf(source));
  const ids = new Map(modules.map(({ source, id }) => [source, id]));

  return (process: AppProcess<unknown>) => {
    const { Buffer: _buffer, crypto: _crypto, ...globals } = fakeGlobals(process);
    const global = createHermesRealm({ ...globals, __runs: runs });
    const evaluated: MetroModule[] = [];
    const load = <T>(source: string): T => global.__r(ids.get(source) ?? source);

    /** The globals of React Native's start-up that Expo's own builds on. */
    function initializeCore(): void {
      const { AbortController, AbortSignal } = load<typeof globalThis>(ABORT_CONTROLLER);
      Object.assign(global, { AbortController, AbortSignal, FormData: class {}, Headers: class {} });
      evaluated.length = 0;
    }

    function runs(at: number, defined: { exports: unknown }): boolean {
      const [module, fakeName] = [modules[at] as MetroModule, fakeNames[at]];
      if (module.source === INITIALIZE_CORE) initializeCore();
      else if (fakeName) defined.exports = process.require(fakeName);
      else if (module.source !== METRO_RUNTIME) return evaluated.push(module) > 0;
      return false;
    }

    const startedAt = performance.timeOrigin + performance.now();
    for (const script of scripts) script.runInContext(global);
    const evaluatedBytes = (): number =>
      evaluated.reduce((sum, { code }) => sum + Buffer.byteLength(code), 0);
    return { global, startedAt, evaluated, evaluatedBytes, load };
  };
}

/** A native package is faked whole, except these two, of which some JavaScript must run as it is. */
function fakeNameOf(source: string): string | undefined {
  const [, name = '', file = ''] = /.*\/node_modules\/([^/]+)\/(.*)/.exec(source) ?? [];
  if (name === 'react-native') return file === 'index.js' ? name : undefined;
  if (name !== 'expo') return fakeModules[name] && name;
  if (file === 'src/winter/fetch/index.ts') return 'expo/fetch';
  return file === 'src/Expo.ts' ? name : undefined;
}
