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
  /** React Native's, which fire only for an open screen or a task. */
  readonly timers: Timers;
  /** Android's own, which the service keeps firing too. A process with none of the three is frozen. */
  readonly handler: Timers;
  runningTasks = 0;
  readonly headlessTasks = new Map<string, () => (data: object) => Promise<void>>();
  /** The names of the React roots that an Activity could show. */
  readonly components = new Set<string>();
  readonly app: App;
  private readonly loaded = new Map<string, object>();

  constructor(
    readonly device: Device,
    program: Program<App>,
  ) {
    const hasFrames = (): boolean => device.isAppOpen || this.runningTasks > 0;
    this.timers = new Timers(device.clock, this.lifetime, hasFrames);
    this.handler = new Timers(
      device.clock,
      this.lifetime,
      () => hasFrames() || device.service.state === 'running',
    );
    this.app = typeof program === 'string' ? this.evaluate(program) : program(this);
  }

  resumeTimers(): void {
    this.timers.resume();
    this.handler.resume();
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
    const global = Object.create(globalThis, Object.getOwnPropertyDescriptors(globals)) as typeof globalThis;
    // The app replaces these two on the global object, which a parameter would not follow.
    const replaceable = {
      setTimeout: (...values: Parameters<typeof setTimeout>) => global.setTimeout(...values),
      clearTimeout: (id: number) => global.clearTimeout(id),
    };
    const module = { exports: {} };
    const scope = {
      ...globals,
      ...replaceable,
      global,
      globalThis: global,
      window: global,
      self: global,
      require,
      module,
    };
    const run = compiled.get(bundle) ?? keptFunction('phone-bundle.js', Object.keys(scope), bundle);
    compiled.set(bundle, run);
    run(...Object.values(scope));
    return module.exports as App;
  }
}
