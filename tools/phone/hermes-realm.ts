import { constants, createContext, runInContext, type Context } from 'node:vm';

/** What V8 has and Hermes has not. */
const LACKED = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'Iterator',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Map.groupBy',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
];

/** A new global object with the language's own built-ins as Hermes has them, and nothing of Node or a DOM. */
export function createHermesRealm(globals: object): Context {
  // A contextified object would make each use of a global call into C++, and distort every timing.
  const realm = createContext(constants.DONT_CONTEXTIFY);
  runInContext(LACKED.map((name) => `delete globalThis.${name};`).join(''), realm);
  const self = { global: realm, window: realm, self: realm };
  return Object.assign(realm, self, { TextEncoder, atob, btoa, queueMicrotask, HermesInternal: {} }, globals);
}
