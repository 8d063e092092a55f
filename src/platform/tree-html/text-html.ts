import { isFontFamily, widgetFonts } from '../widget-fonts';
import type { WidgetTree } from '../widget-types';
import { cssColor, element, escaped, placed } from './markup';
import { areaOf } from './props';

/** One line of a `TextView`. Like Android it kerns, and takes its direction from its first letter. */
export function textHtml(node: WidgetTree): string {
  const { text, fontFamily, fontSize, fontWeight, fontStyle, textAlign, color } = node.props;
  if (!isFontFamily(fontFamily)) throw new Error(`The font ${String(fontFamily)} is not bundled.`);
  if (node.props.allowFontScaling !== false || node.props.maxLines !== 1) {
    throw new Error('The browser reproduces only single lines of text that are sized in dp.');
  }
  const area = areaOf(node);
  const size = Number(fontSize);
  const { top, bottom } = widgetFonts[fontFamily];
  const align = textAlign === 'left' || textAlign === 'right' ? textAlign : textAlign ? 'center' : 'start';
  // The library centres vertically only what it centres horizontally.
  const lineTop = align === 'center' ? Math.max(0, (area.height - (top + bottom) * size) / 2) : 0;
  // With no line height, this strut alone sets the baseline, so the browser's rounding of metrics cannot.
  const strut = element('span', {}, { display: 'inline-block', height: lineTop + top * size }, '');
  return element(
    'div',
    { dir: 'auto' },
    {
      ...placed(area),
      overflow: 'hidden',
      color: cssColor(color),
      'font-family': `${fontFamily},NotoEmoji,sans-serif`,
      'font-size': size,
      'font-weight': String(Number(fontWeight ?? 400)),
      'font-style': fontStyle === 'italic' ? 'italic' : 'normal',
      'text-align': align,
    },
    strut + escaped(String(text)),
  );
}
