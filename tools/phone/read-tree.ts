import { tapAreasOf, type TapArea } from '@/platform/tree-html';
import type { WidgetTree } from '@/platform/widget-types';

/** In drawing order, without the glyphs of icons. */
export function textsOfTree({ type, props, children = [] }: WidgetTree): string[] {
  const isText = type === 'TextWidget' && props.fontFamily !== 'MaterialCommunityIcons';
  return isText ? [String(props.text)] : children.flatMap(textsOfTree);
}

/** Throws unless exactly one tap area has the label. */
export function labelled(tree: WidgetTree, label: string | RegExp): TapArea {
  const areas = tapAreasOf(tree);
  const [match, ...others] = areas.filter((area) =>
    typeof label === 'string' ? area.label === label : area.label.search(label) >= 0,
  );
  if (match && others.length === 0) return match;
  const labels = areas.map((area) => `\n  ${area.label}`).join('');
  throw new Error(
    `${match ? 'More than one' : 'No'} tap area is labelled ${String(label)}. There are:${labels}`,
  );
}
