import { isEntityId } from '@/home-assistant/entity';
import { remembered } from '@/remembered';

/** Their values look like entity ids and are not. */
const OTHER_KEYS = new Set(['service', 'perform_action', 'action', 'image', 'icon', 'path']);

const searched = new WeakMap<object, string[]>();

/** The entity ids in a config, in order, whether or not their cards are visible now. */
export function mentionedEntities(config: unknown): string[] {
  const isObject = typeof config === 'object' && config !== null;
  return isObject ? remembered(searched, config, () => search(config)) : search(config);
}

function search(config: unknown): string[] {
  const found = new Set<string>();
  const unread: unknown[] = [config];
  while (unread.length > 0) {
    const value = unread.pop();
    if (typeof value === 'object' && value !== null) {
      for (const [key, child] of Object.entries(value).reverse())
        if (!OTHER_KEYS.has(key)) unread.push(child);
    } else if (isEntityId(value) && /^[a-z]/.test(value)) found.add(value);
  }
  return [...found];
}
