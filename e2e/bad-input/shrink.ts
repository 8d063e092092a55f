const MOST_ATTEMPTS = 300;

/** Leaves out, one at a time, each part of a JSON value that it still fails without. */
export async function shrunk<T extends object>(value: T, fails: (value: T) => Promise<boolean>): Promise<T> {
  const root = JSON.parse(JSON.stringify(value)) as T;
  const holders: object[] = [root];
  let attempts = 0;
  for (const holder of holders) {
    for (const [key, part] of Object.entries(holder).reverse()) {
      if ((attempts += 1) > MOST_ATTEMPTS) return root;
      if (Array.isArray(holder)) holder.splice(Number(key), 1);
      else Reflect.deleteProperty(holder, key);
      if (await fails(root)) continue;
      if (Array.isArray(holder)) holder.splice(Number(key), 0, part);
      else Object.defineProperty(holder, key, { value: part, enumerable: true, configurable: true });
      if (typeof part === 'object' && part !== null) holders.push(part as object);
    }
  }
  return root;
}
