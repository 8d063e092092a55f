const LONGEST_NAME = 200;

/** A key goes into links, which must be short and can hold no half of a surrogate pair. */
export function keyPart(name: string): string {
  return name.slice(0, LONGEST_NAME).replace(/\p{Cs}/gu, '');
}

/**
 * Keys that name the same things after a reordering. Those that share a name are told apart by their
 * content, and by their place only if that is the same too.
 */
export function distinctKeys(given: string[], contentOf: (at: number) => string): string[] {
  const names = given.map(keyPart);
  const keys = names.map((name, at) =>
    names.indexOf(name) === names.lastIndexOf(name) ? name : `${name}~${contentOf(at)}`,
  );
  return keys.map((key, at) => (keys.indexOf(key) === at ? key : `${key}~${at}`));
}
