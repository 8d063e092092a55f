import { deviceKinds } from '@/demo/devices';
import { domainOf, isEntityId } from '@/demo/model/names';

const GAP = /\[\[(\w+)\]\]/;
const GAPPED_ID = /^(?:[a-z0-9_.]|\[\[\w+\]\])+$/;
const ID_PART = /^[a-z0-9_.]+$/;
/** An id with several gaps takes every mixture of their values. */
const MOST_FILLINGS = 200;

/**
 * What ids such as `sensor.[[room]]_humidity` come to with each value that the config gives to a key
 * `room`. They must exist from the start, for a client that asks for all entities and names none.
 */
export function filledIds(config: unknown): string[] {
  const values = new Map<string, Set<string>>();
  const gapped = new Set<string>();
  function visit(value: unknown, key: string): void {
    if (typeof value === 'object' && value !== null)
      return Object.entries(value).forEach(([name, item]) => visit(item, name));
    const text = String(value);
    if (ID_PART.test(text)) values.set(key, (values.get(key) ?? new Set<string>()).add(text));
    else if (text.length < 200 && GAPPED_ID.test(text)) gapped.add(text);
  }
  visit(config, '');

  // Splitting leaves the names of the gaps at the odd places.
  const fillings = (text: string): string[] =>
    text.split(GAP).reduce(
      (starts, part, at) => {
        const ends = at % 2 === 0 ? [part] : [...(values.get(part) ?? [])];
        return starts.flatMap((start) => ends.map((end) => start + end)).slice(0, MOST_FILLINGS);
      },
      [''],
    );
  return [...gapped].flatMap(fillings).filter((id) => isEntityId(id) && domainOf(id) in deviceKinds);
}
