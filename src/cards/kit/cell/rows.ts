import type { CardContext } from '@/cards/core/card';
import { LEAST_TAP, LEAST_TEXT } from '@/cards/core/cell';
import type { Control } from '@/entities/actions';
import { formatNumber } from '@/i18n/format';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import type { Visual } from './gist';

export interface ListRow {
  label: string;
  /** An amount or a time. It is never shortened for the label's sake. */
  detail?: string;
  /** A dot stands in for it. */
  icon?: string;
  color?: Color;
  /** From 0 to 1. A tall row draws it as a bar. */
  share?: number;
  control?: Control;
}

const LINE = 24;
const TWO_LINES = 36;
const TALLEST_ROW = 52;
/** A label that would have less room than this beside its detail stands above it. */
const LEAST_LABEL = 96;
const DETAIL = { size: 13 };

interface ListOptions {
  /** Its rows go on without end, as events do, so the rest is not counted. */
  isFeed?: boolean;
  /** Follows the rows if they leave it room. */
  last?: ListRow;
}

/** As many rows as there is room for. The last of them counts the rest. */
export function rowsVisual(
  { theme, locale }: CardContext,
  rows: ListRow[],
  { isFeed, last }: ListOptions = {},
): Visual[] {
  const all = last ? [...rows, last] : rows;
  const acts = all.some(({ control }) => control);
  const least = acts ? LEAST_TAP : LINE;
  function draw(area: Rect): SceneNode[] {
    const near = all.slice(0, area.height / least);
    const widest = Math.max(...near.map(({ detail = '' }) => textWidth(detail, DETAIL)));
    const isStacked =
      widest > 0 && area.width - widest < LEAST_LABEL + (isFeed || near.length >= rows.length ? 0 : 36);
    const shown = near.slice(0, area.height / Math.max(least, isStacked ? TWO_LINES : 0));
    const height = Math.min(TALLEST_ROW, area.height / shown.length);
    const top = area.y + (area.height < 2 * TALLEST_ROW ? (area.height - height * shown.length) / 2 : 0);
    const rest =
      !isFeed && rows.length > shown.length ? `+${formatNumber(locale, rows.length - shown.length)}` : '';
    return shown.flatMap((row, at) => {
      const line = { ...area, y: top + at * height, height };
      const count = at === shown.length - 1 && rest ? textWidth(rest, { size: LEAST_TEXT }) + 12 : 0;
      const pill = centred({ ...line, x: line.x + line.width - count, width: count }, count, 20);
      return [
        ...drawRow({ ...line, width: line.width - (count && count + 6) }, row, isStacked, theme),
        ...(count
          ? [
              box(pill, { fill: theme.control, radius: 10 }),
              text(pill, rest, { size: LEAST_TEXT, color: theme.secondaryText, align: 'center' }),
            ]
          : []),
      ];
    });
  }
  const brief = [rows[0]?.label, rows[0]?.detail].filter(Boolean).join(' · ');
  const size = { width: 120, height: Math.max(least, TWO_LINES) };
  return all.length > 0
    ? [{ least: size, wishedHeight: Math.min(5, all.length) * least, acts, brief, draw }]
    : [];
}

function drawRow(area: Rect, row: ListRow, isStacked: boolean, theme: Theme): SceneNode[] {
  if (row.share !== undefined && area.height >= (isStacked ? TALLEST_ROW : LEAST_TAP)) {
    const track = rect(area.x, area.y + area.height - 12, area.width, 6);
    return [
      ...drawRow({ ...area, height: area.height - 12 }, { ...row, share: undefined }, isStacked, theme),
      box(track, { fill: theme.control, radius: 3 }),
      ...(row.share > 0
        ? [box({ ...track, width: Math.max(6, track.width * row.share) }, { fill: row.color, radius: 3 })]
        : []),
    ];
  }
  const { label, detail = '', color = theme.secondaryText } = row;
  const lead = { ...area, width: row.icon ? 22 : 8 };
  const left = area.x + lead.width + 8;
  const words = { ...area, x: left, width: area.x + area.width - left };
  const labelStyle = {
    size: area.width >= 280 && area.height >= 36 ? 16 : 14,
    minSize: 13,
    color: theme.text,
  };
  const detailStyle = { ...DETAIL, minSize: LEAST_TEXT, color: theme.secondaryText };
  const middle = area.y + area.height / 2;
  const detailWidth = detail ? Math.min(words.width, textWidth(detail, DETAIL) + 8) : 0;
  const lines =
    isStacked && detail
      ? [
          text(rect(left, middle - 17, words.width, 18), label, labelStyle),
          text(rect(left, middle + 1, words.width, 15), detail, { ...detailStyle, size: LEAST_TEXT }),
        ]
      : [
          text({ ...words, width: words.width - detailWidth }, label, labelStyle),
          text({ ...words, x: left + words.width - detailWidth, width: detailWidth }, detail, {
            ...detailStyle,
            align: 'right',
          }),
        ];
  return [
    row.icon ? icon(lead, row.icon, color, 22) : box(centred(lead, 8), { fill: color, radius: 4 }),
    ...lines.filter((line) => line.text),
    ...controlArea(area, row.control, 8),
  ];
}
