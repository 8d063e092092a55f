import { Lexer, parseDocument, Parser, visit, type Document, type ScalarTag } from 'yaml';
import { enforce } from '@/limits';

const FENCED = /^(\s*)(`{3,}|~{3,})[^\n]*(\n[^]*\n)[ \t]*\2\s*$/;
const COMMENT_LINE = /^[ \t]*\/\/.*/gm;
/** YAML takes one that indents a line, or follows a colon or a dash, for part of a word. */
const MISPLACED_SPACE = /^\u00a0+\S|\S\u00a0+$|[:-]\u00a0/;

/** What Home Assistant's YAML 1.1 reads as something other than text. Dates reach a card as text. */
const TYPED = [
  '[Yy]es|YES|[Nn]o|NO|[Tt]rue|TRUE|[Ff]alse|FALSE|[Oo]n|ON|[Oo]ff|OFF',
  '|~|[Nn]ull|NULL|<<',
  String.raw`[-+]?(?:0[0-7_]*|0b[01_]+|0x[\dA-Fa-f_]+|[1-9][\d_]*(?::[0-5]?\d)*)`,
  String.raw`(?:[-+]?\d[\d_]*\.[\d_]*|\.\d[\d_]*)(?:[Ee][-+]\d+)?`,
  String.raw`[-+]?\d[\d_]*(?::[0-5]?\d)+\.[\d_]*`,
];
/** The library would also convert `y`, `n`, `07:30`, `08` and `1e3`. */
const plainText: ScalarTag = {
  tag: 'tag:yaml.org,2002:str',
  default: true,
  test: new RegExp(`^(?!(?:${TYPED.join('|')})$)`),
  resolve: (source) => source,
};

/** Parses YAML or JSON as it is after a copy from a chat or a web page. Its lines keep their numbers. */
export function parsePasted(text: string): Document {
  const source = withoutJsonComments(text.replace(/\r\n?/g, '\n').replace(FENCED, '$1$3'));
  const document = parse(source);
  // A sound file keeps its no-break spaces, which are then meant.
  const isDamaged = document.errors.length > 0 || hasMisplacedSpace(document);
  return isDamaged ? parse(source.replaceAll('\u00a0', ' ')) : document;
}

/** As in Home Assistant, keys may be merged with `<<`, and the last of two equal keys wins. */
function parse(source: string): Document {
  checkDepth(source);
  return parseDocument(source, {
    version: '1.1',
    uniqueKeys: false,
    customTags: (tags) => [plainText, ...tags],
  });
}

/** Making the document recurses, and Node can abort where it runs out of stack. */
function checkDepth(source: string): void {
  const parser = new Parser();
  for (const lexeme of new Lexer().lex(source)) {
    Array.from(parser.next(lexeme));
    // The stack also holds the document, a scalar and the wrapping of the server's storage.
    enforce('configDepth', parser.stack.length - 4);
  }
}

function withoutJsonComments(text: string): string {
  const without = text.replace(COMMENT_LINE, '');
  return without.trimStart().startsWith('{') ? without : text;
}

function hasMisplacedSpace(document: Document): boolean {
  let isFound = false;
  visit(document, {
    Scalar(_, { type, source }) {
      isFound ||= type === 'PLAIN' && MISPLACED_SPACE.test(source ?? '');
    },
  });
  return isFound;
}
