import { withWholeQuantities } from '@/i18n/bidi';
import { widgetFonts, type FontFamily } from '@/platform/widget-fonts';
import type { WidgetTree } from '@/platform/widget-types';
import { glyphOf } from '@/scene/icon';
import type { FontWeight, IconNode, Rect, TextNode } from '@/scene/nodes';
import { rounded } from './areas';
import { placeProps } from './props';

export const textFamilies: Record<FontWeight, FontFamily> = {
  400: 'Roboto_400Regular',
  500: 'Roboto_500Medium',
  700: 'Roboto_700Bold',
};

interface Line {
  text: string;
  family: FontFamily;
  size: number;
  align: TextNode['align'];
}

const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

export function textView(node: TextNode, area: Rect): WidgetTree {
  const { size, align, weight } = node;
  const line = { text: withWholeQuantities(node.text), family: textFamilies[weight], size, align };
  const view = lineView(line, area);
  // The weight is in the family. Naming it emboldens other scripts too, but before Android 9 turns 500 to bold.
  if (weight === 700) view.props.fontWeight = '700';
  if (node.italic) view.props.fontStyle = 'italic';
  return view;
}

/** `IconWidget` would follow the system's font scale, so an icon is a glyph of text. */
export function iconView(node: IconNode, area: Rect): WidgetTree {
  const size = Math.min(area.width, area.height);
  const line: Line = {
    text: glyphOf(node),
    family: 'MaterialCommunityIcons',
    size,
    align: 'center',
  };
  return lineView(line, area);
}

/**
 * The view is larger than the line's area, away from the edge that the line is aligned to. A `TextView` hides
 * a whole word that overruns by one pixel, and cuts off what a taller fallback font pushes below its bottom.
 */
function lineView({ text, family, size, align }: Line, area: Rect): WidgetTree {
  const { ascent, descent, top, bottom } = widgetFonts[family];
  const spareWidth = size + area.width / 4;
  const spareHeight = size / 2;
  const baseline = area.y + area.height / 2 + ((ascent - descent) / 2) * size;
  const { width, height, margin } = placeProps({
    x: area.x - spareWidth * SHARE_BEFORE[align],
    // The library's centring is vertical too; other lines hang from the top.
    y: baseline - top * size - (align === 'center' ? spareHeight / 2 : 0),
    width: area.width + spareWidth,
    height: (top + bottom) * size + spareHeight,
  });
  return {
    type: 'TextWidget',
    props: {
      width,
      height,
      margin,
      text,
      fontFamily: family,
      fontSize: rounded(size),
      allowFontScaling: false,
      textAlign: align,
      maxLines: 1,
    },
    children: [],
  };
}
