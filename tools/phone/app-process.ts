import { keptFunction } from '../bundle/kept-function.cjs';
import type { Device } from './device';
import { fakeGlobals, fakeModules } from './fakes';
import { Lifetime } from './lifetime';
import { Timers } from './timers';

/** CommonJS text, or a function that starts the app in its own way. */
export type Program<App> = string | ((process: AppProcess<unknown>) => App);

/** Compiling is most of the cost of a start, and running the result again gives new module state. */
const compiled = new Map<string, ReturnType<typeof keptFunction>>();

/** One run of the app's JavaScript, with module state of its own. */
export class AppProcess<App> {
  readonly lifetime = new Lifetime();
  readonly timers: Timers;
  readonly headlessTasks = new Map<string, () => (data: object) => Promise<void>>();
  /** The names of the React roots that an Activity could show. */
  readonly components = new Set<string>();
  readonly app: App;
  private readonly loaded = new Map<string, object>();

  constructor(
    readonly device: Device,
    program: Program<App>,
  ) {
    this.timers = new Timers(device.clock, this.lifetime);
    this.app = typeof program === 'string' ? this.evaluate(program) : program(this);
  }

  /** This process's copy of a native module. */
  readonly require = (name: string): object => {
    const fake = fakeModules[name];
    if (!fake) throw new Error(`The virtual phone has no fake of ${name}. Add one to tools/phone/fakes.`);
    if (!this.loaded.has(name)) this.loaded.set(name, fake(this));
    return this.loaded.get(name) as object;
  };

  /** Globals are passed as parameters: a `vm` context would be slower, and its objects foreign to `expect`. */
  private evaluate(bundle: string): App {
    const { require } = this;
    const globals = fakeGlobals(this);
    const global: unknown = Object.create(globalThis, Object.getOwnPropertyDescriptors(globals));
    const module = { exports: {} };
    const scope = { ...globals, global, globalThis: global, window: global, self: global, require, module };
    const run = compiled.get(bundle) ?? keptFunction('phone-bundle.js', Object.keys(scope), bundle);
    compiled.set(bundle, run);
    run(...Object.values(scope));
    return module.exports as App;
  }
}
