import { collatorOf } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { sortBy } from '@/libraries/es-toolkit';

/** What an owner has hidden and reordered in a strategy's editor, by id. */
export interface Arrangement {
  hidden?: string[];
  order?: string[];
}

/** What the order does not name comes last, and stays as it was. */
export function arranged<T extends { id: string }>(
  things: T[],
  { hidden = [], order = [] }: Arrangement = {},
): T[] {
  const places = new Map(order.map((id, at) => [id, at]));
  const shown = things.filter(({ id }) => !hidden.includes(id));
  return sortBy(shown, [({ id }) => places.get(id) ?? order.length]);
}

/** Alphabetically, with "Lamp 2" before "Lamp 10". Each name is computed once. */
export function byName<T>(locale: Locale, things: T[], nameOf: (thing: T) => string): T[] {
  const collator = collatorOf(locale, { numeric: true });
  return things
    .map((thing) => ({ thing, name: nameOf(thing) }))
    .sort((a, b) => collator.compare(a.name, b.name))
    .map(({ thing }) => thing);
}
