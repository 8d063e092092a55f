import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { textField } from '../fields';
import { markdownCard } from '../markdown/markdown';
import { placeholderCard } from '../placeholder/placeholder';

const HTML_SCRIPT = /<(script|iframe)|\son[a-z]+\s*=/i;

/** html-template-card: Jinja that yields HTML, which the Markdown card reads too. */
export const htmlTemplateCard: CardKind = (config, context) => {
  const html = v.parse(textField, config.content) ?? '';
  if (HTML_SCRIPT.test(html) || config.do_not_parse) return placeholderCard(config, context);
  // Markdown would take indented lines for code.
  const content = html.replace(/\n\s*/g, config.ignore_line_breaks ? ' ' : '\n');
  return markdownCard({ title: config.title, content }, context);
};
