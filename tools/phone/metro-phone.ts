import { Script, type Context } from 'node:vm';
import type { AppProcess, Program } from './app-process';
import { fakeGlobals, fakeModules } from './fakes';
import { createHermesRealm } from './hermes-realm';
import { Launcher, type PhoneOptions } from './launcher';
import { readMetroBundle, type MetroBundle, type MetroModule } from './metro-bundle';

export interface MetroApp {
  global: Context;
  /** The modules that have run in this process, in order. React Native's own start-up is not among them. */
  evaluated: MetroModule[];
  evaluatedBytes(): number;
  /** The source of the module on a line of `metro-modules.js`, counted from 0 as a profiler does. */
  sourceAt(line: number): string | undefined;
  /** The exports of the module with this source, which runs now if it has not yet. */
  load<T>(source: string): T;
}

export type MetroPhone = Launcher<MetroApp>;

type Factory = (...values: [Context, unknown, unknown, unknown, { exports: unknown }]) => void;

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

function programOf({ prelude, modules, start }: MetroBundle): Program<MetroApp> {
  // Compiled once for all processes, as Hermes's bytecode is.
  const scripts = {
    prelude: new Script(prelude, { filename: 'metro-prelude.js' }),
    modules: new Script(modules.map(({ code }) => code).join('\n'), { filename: 'metro-modules.js' }),
    start: new Script(start),
  };
  const fakeNames = modules.map(({ source }) => fakeNameOf(source));
  const lines = modules.flatMap(({ source, code }) => code.split('\n').map(() => source));

  return (process: AppProcess<unknown>) => {
    const { Buffer: _buffer, crypto: _crypto, ...globals } = fakeGlobals(process);
    const global = createHermesRealm(globals);
    const evaluated: MetroModule[] = [];
    const ids = new Map<string, number>();
    const load = <T>(source: string): T => global.__r(ids.get(source) ?? source);

    /** The globals of React Native's start-up that Expo's own builds on. */
    function initializeCore(): void {
      const { AbortController, AbortSignal } = load<typeof globalThis>(ABORT_CONTROLLER);
      Object.assign(global, { AbortController, AbortSignal, FormData: class {}, Headers: class {} });
    }

    scripts.prelude.runInContext(global);
    const define = global.__d;
    let count = 0;
    global.__d = (factory: Factory, id: number, dependencies: unknown): void => {
      const [module, fakeName] = [modules[count] as MetroModule, fakeNames[count++]];
      const run: Factory = (...values) => {
        if (module.source === INITIALIZE_CORE) return initializeCore();
        if (module.source === METRO_RUNTIME) return;
        if (fakeName) return void (values[4].exports = process.require(fakeName));
        evaluated.push(module);
        factory(...values);
      };
      ids.set(module.source, id);
      define(run, id, dependencies);
    };
    scripts.modules.runInContext(global);
    scripts.start.runInContext(global);
    const evaluatedBytes = (): number =>
      evaluated.reduce((sum, { code }) => sum + Buffer.byteLength(code), 0);
    return { global, evaluated, evaluatedBytes, load, sourceAt: (line) => lines[line] };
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
