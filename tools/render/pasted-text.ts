import { Lexer, parseDocument, Parser, visit, type Document } from 'yaml';
import { enforce } from '@/limits';

const FENCED = /^(\s*)(`{3,}|~{3,})[^\n]*(\n[^]*\n)[ \t]*\2\s*$/;
const COMMENT_LINE = /^[ \t]*\/\/.*/gm;
/** YAML takes one that indents a line, or follows a colon or a dash, for part of a word. */
const MISPLACED_SPACE = /^\u00a0+\S|\S\u00a0+$|[:-]\u00a0/;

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
  return parseDocument(source, { merge: true, uniqueKeys: false });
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
