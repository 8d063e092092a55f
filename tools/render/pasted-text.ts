import { parseDocument, visit, type Document } from 'yaml';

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
  return parseDocument(source, { merge: true, uniqueKeys: false });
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
