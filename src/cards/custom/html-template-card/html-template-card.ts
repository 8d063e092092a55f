import { markdownCard } from '@/cards/built-in/markdown/markdown';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import * as v from '@/libraries/valibot';

const HTML_SCRIPT = /<(script|iframe)|\son[a-z]+\s*=/i;

const UPSTREAM: Upstream = {
  project: 'PiotrMachowski/Home-Assistant-Lovelace-HTML-Jinja2-Template-card',
  release: '1.0.2',
  options: {
    followed: 'content title ignore_line_breaks picture_elements_mode',
    style: 'always_update entities',
    unsupported: 'do_not_parse',
  },
};

/** Jinja that yields HTML, which the Markdown card reads too. Its CSS is left out. */
export const htmlTemplateCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const html = v.parse(textField, config.content) ?? '';
  if (HTML_SCRIPT.test(html)) throw new LeftToServer();
  // Markdown would take indented lines for code.
  const content = html.replace(/\n\s*/g, config.ignore_line_breaks ? ' ' : '\n');
  const frame = config.picture_elements_mode ? { text_only: true } : { title: config.title };
  return markdownCard({ ...frame, content }, context);
});
