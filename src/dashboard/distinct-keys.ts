/**
 * Keys that name the same things after a reordering. Those that share a name are told apart by their
 * content, and by their place only if that is the same too.
 */
export function distinctKeys(names: string[], contentOf: (at: number) => string): string[] {
  const keys = names.map((name, at) =>
    names.indexOf(name) === names.lastIndexOf(name) ? name : `${name}~${contentOf(at)}`,
  );
  return keys.map((key, at) => (keys.indexOf(key) === at ? key : `${key}~${at}`));
}
