/// <reference types="expo/types/metro-require" />

// All the files are in the bundle, but each is evaluated only when asked for.
const files = require.context('.', true, /\.json$/);
const paths = new Set(files.keys());

export function readWords(language: string, namespace: string): object | undefined {
  const path = `./${language}/${namespace}.json`;
  return paths.has(path) ? files<object>(path) : undefined;
}
