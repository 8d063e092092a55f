import { LINE_SPACING } from '@/cards/kit/text/text-block';
import { namedColor } from '@/entities/color';
import { lookUp } from '@/look-up';
import type { Element } from '@/markdown/markup';
import type { TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';

/** What an element hands down to the text inside it. */
export interface Style extends TextStyle {
  /** As a multiple of the size. */
  spacing: number;
  line?: 'under' | 'through';
  code?: boolean;
  /** Spaces and line ends count. */
  preformatted?: boolean;
  href?: string;
}

const BODY_SIZE = 14;
/** A browser's sizes for `<font size>` 1 to 7. */
const FONT_SIZES = [10, 13, 16, 18, 24, 32, 48];

const heading = (size: number): Partial<Style> => ({ size, weight: 700, spacing: 1.18 });

const TAG_STYLES: Record<string, Partial<Style>> = {
  h1: heading(28),
  h2: heading(20),
  h3: heading(16.4),
  h4: heading(14),
  h5: heading(11.6),
  h6: heading(9.4),
  b: { weight: 700 },
  strong: { weight: 700 },
  th: { weight: 700 },
  i: { italic: true },
  em: { italic: true },
  u: { line: 'under' },
  ins: { line: 'under' },
  s: { line: 'through' },
  del: { line: 'through' },
  strike: { line: 'through' },
  small: { size: 11.7 },
  sub: { size: 11.7 },
  sup: { size: 11.7 },
  big: { size: 16.8 },
  code: { size: 12, code: true },
  pre: { preformatted: true, spacing: 1.4 },
  center: { align: 'center' },
};

export function bodyStyle(theme: Theme): Style {
  return { size: BODY_SIZE, color: theme.text, spacing: LINE_SPACING };
}

/** The frontend strips `style` attributes, so only HTML's own attributes count. */
export function styleInside({ name, attribs }: Element, outer: Style, theme: Theme): Style {
  const style = { ...outer, ...lookUp(TAG_STYLES, name) };
  const { align, href, color, size } = attribs;
  if (align === 'left' || align === 'center' || align === 'right') style.align = align;
  if (name === 'a' && href) return { ...style, href, color: theme.primary, line: 'under' };
  if (name !== 'font') return style;
  return { ...style, color: namedColor(theme, color) ?? style.color, size: fontSize(size) ?? style.size };
}

function fontSize(attribute: string = ''): number | undefined {
  const step = parseInt(attribute, 10) + (/^[+-]/.test(attribute) ? 3 : 0);
  return FONT_SIZES[Math.min(FONT_SIZES.length, Math.max(1, step)) - 1];
}
