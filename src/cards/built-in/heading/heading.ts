import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { listField, rawField, textField } from '@/cards/core/fields';
import { controlArea } from '@/cards/kit/actions/control';
import { iconLabel } from '@/cards/kit/text/icon-label';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import * as v from '@/libraries/valibot';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { centred, inset, rect } from '@/scene/shapes';
import type { TextStyle } from '@/scene/text';
import { badgeSchema, headingBadge, type HeadingPart } from './badges';

const schema = v.object({
  heading: textField,
  heading_style: textField,
  icon: textField,
  tap_action: rawField,
  badges: listField(badgeSchema),
  /** The earlier name of `badges`. */
  entities: listField(badgeSchema),
});

const LEAST_HEIGHT = 24;
const SIDE_PADDING = 4;
const GAP = 8;
const ICON_SIZE = 18;
/** Badges may squeeze a longer title down to this width. */
const TITLE_RESERVE = 150;

export const headingCard: CardKind = defineCard(schema, (config, context) => {
  const title = headingTitle(config, context);
  const badges = [...(config.badges ?? []), ...(config.entities ?? [])]
    .flatMap((badge) => headingBadge(badge, context) ?? [])
    .filter((badge) => badge.width > 0);
  const lineHeight = Math.max(title.height, ...badges.map((badge) => badge.height));
  return {
    grid: { columns: 'full', rows: 'auto', min_columns: 3 },
    masonrySize: 1,
    keepWithNext: true,
    height: () => Math.max(LEAST_HEIGHT, lineHeight),
    draw({ width, height }) {
      const line = inset(rect(0, height - lineHeight, width, lineHeight), SIDE_PADDING, 0);
      const shown = fitting(badges, line.width - Math.min(title.width, TITLE_RESERVE));
      const titleWidth = Math.min(title.width, line.width - widthOf(shown));
      // Tap areas take the card's whole height, as the line alone is too thin for a thumb.
      const place = (part: HeadingPart, x: number, partWidth: number): SceneNode[] => [
        ...part.draw(centred({ ...line, x, width: partWidth }, partWidth, part.height)),
        ...controlArea(rect(x - GAP / 2, 0, partWidth + GAP, height), part.control, GAP),
      ];
      return [
        ...(titleWidth > 0 ? place(title, line.x, titleWidth) : []),
        ...shown.flatMap((badge, at) =>
          place(badge, line.x + line.width - widthOf(shown.slice(at)) + GAP, badge.width),
        ),
      ];
    },
  };
});

/** With the gap before each. */
function widthOf(badges: HeadingPart[]): number {
  return badges.reduce((total, badge) => total + GAP + badge.width, 0);
}

/** The frontend scrolls the badges that do not fit. A widget cannot, so it leaves them out. */
function fitting(badges: HeadingPart[], room: number): HeadingPart[] {
  return badges.filter((_, at) => widthOf(badges.slice(0, at + 1)) <= room);
}

function headingTitle(config: v.InferOutput<typeof schema>, context: CardContext): HeadingPart {
  const { theme, locale } = context;
  const isSubtitle = config.heading_style === 'subtitle';
  const style: TextStyle = isSubtitle
    ? { size: 14, weight: 500, color: theme.secondaryText }
    : { size: 16, color: theme.text };
  const label = iconLabel({ icon: config.icon, iconSize: ICON_SIZE, gap: GAP, label: config.heading, style });
  const control = actionKind(config.tap_action)
    ? actionControl(context, config.tap_action, undefined, config.heading)
    : undefined;
  const chevronRoom = control ? GAP + ICON_SIZE : 0;
  const chevron = (area: Rect): SceneNode =>
    icon(
      { ...area, x: area.x + area.width - ICON_SIZE, width: ICON_SIZE },
      locale.rightToLeft ? 'mdi:chevron-left' : 'mdi:chevron-right',
      style.color,
      ICON_SIZE,
    );
  const textHeight = config.heading ? style.size * (isSubtitle ? 1.2 : 1.6) : 0;
  return {
    width: label.width + chevronRoom,
    height: Math.max(textHeight, config.icon || control ? ICON_SIZE : 0),
    control,
    draw: (area) => [
      ...label.draw({ ...area, width: area.width - chevronRoom }),
      ...(control ? [chevron(area)] : []),
    ],
  };
}
