/** For Node and esbuild, which follow a computed path. Metro cannot, and takes `files.metro.ts` instead. */
export function readWords(language: string, namespace: string): object | undefined {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import cannot wait until it is needed.
    return require(`./${language}/${namespace}.json`) as object;
  } catch {
    return undefined;
  }
}
