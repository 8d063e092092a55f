import { lexAndParse } from 'java-parser';
import type { ReactApi } from './react-api';

export interface ReactUse {
  /** Such as `Arguments.toBundle/1`. */
  name: string;
  exists: boolean;
}

/**
 * The React Native classes, fields and methods that a Java file uses, which must parse. Without a compiler
 * a receiver's type is known from declarations and chained calls, and a method by its name and arity.
 */
export function reactUses(java: string, api: ReactApi): ReactUse[] {
  const tokens = lexAndParse(java).tokens.map(({ image }) => image);
  const imports = [...java.matchAll(/^import (com\.facebook\.react[\w.]*)\.(\w+);/gm)];
  const classes = new Map(
    imports.map(([, where = '', name]) => [name, `${where.replaceAll('.', '/')}/${name}`]),
  );
  const uses = [...classes.values()].map((name) => ({ name, exists: api.hasClass(name) }));
  const use = (type: string, member: string, arity?: number): string | undefined => {
    const found = api.member(type, member, arity);
    uses.push({
      name: `${type.split('/').pop()}.${member}/${arity ?? 'field'}`,
      exists: found !== undefined,
    });
    return found?.type;
  };

  const variables = new Map<string, string | undefined>();
  const parents = tokens.flatMap((token, at) =>
    /^(extends|implements)$/.test(token) ? (classes.get(tokens[at + 1]) ?? []) : [],
  );
  tokens.forEach((token, at) => {
    const [before = '', next = '', afterNext] = [tokens[at - 1], tokens[at + 1], tokens[at + 2]];
    if (/^[A-Z]|^(int|float|double|boolean|>|])$/.test(token) && /^[a-z]/.test(next) && afterNext !== '(')
      variables.set(next, classes.get(token));
    if (token === 'Override') checkOverride(at);
    if (before === '.' && tokens[at - 2] !== 'this') return;
    const type = classes.get(token) ?? variables.get(token);
    if (type && before === 'new' && next === '(') checkConstructor(type, at + 1);
    else followChain(type, at + 1);
  });
  return uses;

  function checkConstructor(type: string, open: number): void {
    const { count, end } = argumentsAt(tokens, open);
    const mayBeInterface = count === 0 && tokens[end + 1] === '{';
    if (!mayBeInterface) use(type, '<init>', count);
  }

  function followChain(type: string | undefined, at: number): void {
    const member = tokens[at + 1] ?? '';
    if (!type || !api.hasClass(type) || tokens[at] !== '.' || member === 'class') return;
    if (tokens[at + 2] !== '(') return followChain(use(type, member), at + 2);
    const { count, end } = argumentsAt(tokens, at + 2);
    followChain(use(type, member, count), end + 1);
  }

  /** Only where every parent is React Native's, since one of Android's could declare anything. */
  function checkOverride(at: number): void {
    const open = tokens.indexOf('(', at);
    const [name = '', { count }] = [tokens[open - 1], argumentsAt(tokens, open)];
    const parentCount = tokens.filter((token) => /^(extends|implements)$/.test(token)).length;
    if (parents.length === 0 || parents.length < parentCount) return;
    const exists = [...classes.values()].some((type) => api.member(type, name, count));
    uses.push({ name: `override ${name}/${count}`, exists });
  }
}

function argumentsAt(tokens: string[], open: number): { count: number; end: number } {
  let [depth, commas, end] = [1, 0, open];
  while (depth > 0) {
    const token = tokens[++end];
    if (token === '(' || token === '{') depth += 1;
    else if (token === ')' || token === '}') depth -= 1;
    else if (token === ',' && depth === 1) commas += 1;
  }
  return { count: end === open + 1 ? 0 : commas + 1, end };
}
