import { Marked } from 'marked';
import { DomHandler, isTag, isText, Parser, type ChildNode } from '@/libraries/html';
import { LIMITS } from '@/limits';
import { lookUp } from '@/look-up';
import type { AlertType, Element, Markup } from './markup';

const CALLOUTS: Record<string, AlertType> = {
  caution: 'error',
  important: 'info',
  note: 'info',
  tip: 'success',
  warning: 'warning',
};

const markdown = new Marked({
  gfm: true,
  breaks: true,
  renderer: {
    blockquote({ tokens }) {
      return quoted(this.parser.parse(tokens));
    },
  },
});
/** The Markdown parser recurses for each of these marks at the start of a line. */
const DEEP_MARKS = new RegExp(
  `^((?:[ \\t]{0,3}(?:>|[*+-] |\\d{1,9}[.)] )){${LIMITS.markdownDepth}})[ \\t>*+\\d.)-]+`,
  'gm',
);

/** Keeps only the text of elements that lie too deep, since layout works through each level many times. */
class ShallowHandler extends DomHandler {
  private depth = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    if ((this.depth += 1) <= LIMITS.markdownDepth) super.onopentag(name, attributes);
  }

  override onclosetag(): void {
    if ((this.depth -= 1) < LIMITS.markdownDepth) super.onclosetag();
  }
}

/** Markdown and the HTML in it, within limits to the work that one template can cause. */
export function readMarkdown(source: string): Element {
  const bounded = source.slice(0, LIMITS.markdownCharacters).replace(DEEP_MARKS, '$1');
  const handler = new ShallowHandler();
  new Parser(handler, { recognizeSelfClosing: true }).end(markdown.parse(bounded, { async: false }));
  return { name: 'body', attribs: {}, children: markupOf(handler.root.children) };
}

function markupOf(nodes: ChildNode[]): Markup[] {
  return nodes.flatMap((node): Markup[] => {
    if (isText(node)) return [node.data];
    return isTag(node) ? [{ name: node.name, attribs: node.attribs, children: markupOf(node.children) }] : [];
  });
}

/** A quote that opens with a mark such as "[!TIP]" is an alert. */
function quoted(html: string): string {
  const [mark = '', word = ''] = /^<p>\[!(\w+)\]\s*(?:<br>)?/.exec(html) ?? [];
  const type = lookUp(CALLOUTS, word.toLowerCase());
  return type
    ? `<ha-alert alert-type="${type}"><p>${html.slice(mark.length)}</ha-alert>`
    : `<blockquote>${html}</blockquote>`;
}
