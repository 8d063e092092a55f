import { tokenize } from '@huggingface/jinja';

type Token = ReturnType<typeof tokenize>[number];

/** The filter that stands in for a test: `x is not match('a')` becomes `x | test(true, 'match', 'a')`. */
export const TEST_FILTER = '__test';

const TAG = /\{%-?\s*raw\s*-?%\}([^]*?)\{%-?\s*endraw\s*-?%\}|\{\{[^]*?\}\}|\{%[^]*?%\}/g;
const CLOSERS: Record<string, string | undefined> = {
  OpenParen: 'CloseParen',
  OpenSquareBracket: 'CloseSquareBracket',
};

/** The library's tokens, with what its parser lacks put in words that it knows. */
export function tokensOf(source: string): Token[] {
  const tokens = tokenize(
    source.replace(TAG, (tag, raw?: string) =>
      // Python keeps the backslash of an escape that it does not know, as in the pattern '\d'.
      raw === undefined
        ? tag.replace(/\\[^]/g, (escape) => (/[ntrbfv'"\\]$/.test(escape) ? escape : `\\${escape}`))
        : `{{ ${JSON.stringify(raw)} }}`,
    ),
  );
  for (let at = 0; at < tokens.length; at += 1) rewriteTest(tokens, at);
  return tokens;
}

/** The library's tests take no arguments. */
function rewriteTest(tokens: Token[], at: number): void {
  const isWord = (index: number, word: string): boolean =>
    tokens[index]?.type === 'Identifier' && tokens[index].value === word;
  if (!isWord(at, 'is')) return;
  const isNegated = isWord(at + 1, 'not');
  const start = at + (isNegated ? 3 : 2);
  const end = argumentsEnd(tokens, start);
  if (end === start) return;
  const given = tokens.slice(start, end);
  const call = tokenize(`{{ x | ${TEST_FILTER}(${isNegated}, '${tokens[start - 1]?.value}', ) }}`).slice(
    2,
    -1,
  );
  call.splice(-1, 0, ...(given[0]?.type === 'OpenParen' ? given.slice(1, -1) : given));
  tokens.splice(at, end - at, ...call);
}

function argumentsEnd(tokens: Token[], start: number): number {
  const opener = tokens[start]?.type ?? '';
  if (opener === 'NumericLiteral' || opener === 'StringLiteral') return start + 1;
  if (!CLOSERS[opener]) return start;
  let [end, depth] = [start, 0];
  do {
    const { type } = tokens[end++] as Token;
    depth += type === opener ? 1 : type === CLOSERS[opener] ? -1 : 0;
  } while (depth > 0 && end < tokens.length);
  return end;
}
