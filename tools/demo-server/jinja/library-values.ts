import { Environment } from '@huggingface/jinja';
import { Duration, Moment } from './dates';
import { Float, type Callable, type Keywords } from './python';

/** A value inside the Jinja library, which exports neither their classes nor their type. */
export type LibraryValue = ReturnType<Environment['set']>;

const times = new WeakMap<LibraryValue, Moment | Duration>();

/** A library value of the same class as it would make for `sample`. */
const like = (sample: unknown, value: unknown): LibraryValue =>
  Object.assign(new Environment().set('', sample), { value });

export function toLibrary(value: unknown): LibraryValue {
  if (value instanceof Float) return like(0.5, Number(value));
  if (Array.isArray(value)) return like([], value.map(toLibrary));
  if (typeof value === 'function')
    return like(value, (given: LibraryValue[]) => call(value as Callable, given));
  if (value instanceof Moment || value instanceof Duration) {
    const converted = toLibrary(value.members());
    times.set(converted, value);
    return converted;
  }
  if (typeof value !== 'object' || value === null) return like(value, value ?? undefined);
  return like({}, new Map(Object.entries(value).map(([key, item]) => [key, toLibrary(item)])));
}

export function fromLibrary(held: LibraryValue): unknown {
  const { type, value } = held;
  if (times.has(held)) return times.get(held);
  if (type === 'FloatValue') return new Float(Number(value));
  if (type === 'NullValue') return null;
  if (Array.isArray(value)) return value.map(fromLibrary);
  return value instanceof Map
    ? Object.fromEntries([...value].map(([key, item]) => [key, fromLibrary(item)]))
    : value;
}

/** The library passes keyword arguments as one last argument. */
function call(callable: Callable, given: LibraryValue[]): LibraryValue {
  const values = given.map(fromLibrary);
  const keywords =
    given[given.length - 1]?.type === 'KeywordArgumentsValue' ? (values.pop() as Keywords) : {};
  return toLibrary(callable(values, keywords));
}
