import { isTag, type Markup } from '@/markdown/markup';
import { readMarkdown } from '@/markdown/read';

const MARKUP = /[*_`~[<&#]/;

function wordsOf(node: Markup): string {
  if (!isTag(node)) return node;
  if (node.name === 'script' || node.name === 'style') return '';
  return node.name === 'br' ? ' ' : node.children.map(wordsOf).join('');
}

/** The words of a description, which is Markdown. Most have no markup, and need not load the parser. */
export function descriptionText(description: string): string {
  if (!MARKUP.test(description)) return description;
  return wordsOf(readMarkdown(description)).replace(/\s+/g, ' ').trim();
}
