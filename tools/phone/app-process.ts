import { compileFunction } from 'node:vm';
import type { Device } from './device';
import { fakeGlobals, fakeModules } from './fakes';
import { Lifetime } from './lifetime';
import { Timers } from './timers';

/** One run of the app's JavaScript, with module state of its own. */
export class AppProcess<App> {
  readonly lifetime = new Lifetime();
  readonly timers: Timers;
  readonly headlessTasks = new Map<string, () => (data: object) => Promise<void>>();
  readonly app: App;

  constructor(
    readonly device: Device,
    bundle: string,
  ) {
    this.timers = new Timers(device.clock, this.lifetime);
    this.app = this.evaluate(bundle);
  }

  /** Globals are passed as parameters: a `vm` context would be slower, and its objects foreign to `expect`. */
  private evaluate(bundle: string): App {
    const loaded = new Map<string, object>();
    const require = (name: string): object => {
      const fake = fakeModules[name];
      if (!fake) throw new Error(`The virtual phone has no fake of ${name}. Add one to tools/phone/fakes.`);
      if (!loaded.has(name)) loaded.set(name, fake(this));
      return loaded.get(name) as object;
    };
    const globals = fakeGlobals(this);
    const global: unknown = Object.create(globalThis, Object.getOwnPropertyDescriptors(globals));
    const module = { exports: {} };
    const scope = { ...globals, global, globalThis: global, window: global, self: global, require, module };
    compileFunction(bundle, Object.keys(scope), { filename: 'phone-bundle.js' })(...Object.values(scope));
    return module.exports as App;
  }
}
