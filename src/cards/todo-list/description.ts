import type { ChildNode } from '@/libraries/html';
import { readMarkdown } from '../markdown/read';

const MARKUP = /[*_`~[<&#]/;

function wordsOf(node: ChildNode): string {
  if (node.type === 'text') return node.data;
  return node.type === 'tag' ? (node.name === 'br' ? ' ' : node.children.map(wordsOf).join('')) : '';
}

/** The words of a description, which is Markdown. Most have no markup, and need not load the parser. */
export function descriptionText(description: string): string {
  if (!MARKUP.test(description)) return description;
  return readMarkdown(description).map(wordsOf).join('').replace(/\s+/g, ' ').trim();
}
