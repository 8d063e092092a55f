import { constants, createContext, runInContext, type Context } from 'node:vm';

const ITERATOR_HELPERS = 'map filter flatMap take drop reduce toArray forEach some every find'.split(' ');

/** What V8 has, in some release of Node, and Hermes has not. */
const LACKED = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'FinalizationRegistry',
  ...ITERATOR_HELPERS.map((name) => `Iterator?.prototype.${name}`),
  'Iterator',
  ...['toReversed', 'toSorted', 'with'].map((name) => `Uint8Array.prototype.__proto__.${name}`),
  'RegExp.escape',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Map.groupBy',
];

/** Hermes fills a typed array by `length` and index, and never asks for an iterator. */
const TYPED_ARRAY_FROM = `{
  const typedArray = Object.getPrototypeOf(Uint8Array);
  const { from } = typedArray;
  typedArray.from = function (source, ...rest) {
    return from.call(this, Array.prototype.slice.call(source), ...rest);
  };
}`;

/** A new global object with the language's own built-ins as Hermes has them, and nothing of Node or a DOM. */
export function createHermesRealm(globals: object): Context {
  // A contextified object would make each use of a global call into C++, and distort every timing.
  const realm = createContext(constants.DONT_CONTEXTIFY);
  runInContext(LACKED.map((name) => `delete globalThis.${name};`).join(''), realm);
  runInContext(TYPED_ARRAY_FROM, realm);
  const self = { global: realm, window: realm, self: realm };
  return Object.assign(realm, self, { TextEncoder, atob, btoa, queueMicrotask, HermesInternal: {} }, globals);
}
