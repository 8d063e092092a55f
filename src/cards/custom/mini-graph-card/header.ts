import type { CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import { layered, padded, placed, stacked, wrapped } from '@/cards/kit/layout/block';
import { serverPicture } from '@/cards/kit/pictures/picture';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { figure } from '@/cards/kit/series/figure';
import { entityIcon } from '@/entities/icon';
import { paletteColor } from '@/entities/palette';
import { formatDate, formatTime } from '@/i18n/format';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { MiniGraphConfig } from './config';
import { NO_VALUE, overall, type Track } from './tracks';

const PADDING = 16;
const ICON = 22;
const DOT = 10;
const INDICATOR_ROOM = DOT + 6;
const ROOM_FOR_TIME = 84;
const ALIGNMENTS: Record<string, number | undefined> = { center: 0.5, right: 1 };

/** The name and icon, the states, and the lowest, mean and highest values. */
export function miniGraphHeader(
  context: CardContext,
  config: MiniGraphConfig,
  tracks: [Track, ...Track[]],
  width: number,
  tight: boolean,
): Block {
  const inner = Math.max(1, width - 2 * PADDING);
  const rows = [
    titleRow(context, config, tracks[0], inner),
    stateRow(context, config, tracks, inner, tight),
    extremesRow(context, config, tracks[0], inner),
  ].filter((row) => row !== undefined);
  return padded(stacked(rows, tight ? 0 : 4), {
    top: tight ? 8 : 12,
    bottom: rows.length > 0 && !tight ? 6 : 0,
    left: PADDING,
    right: PADDING,
  });
}

function titleRow(
  context: CardContext,
  config: MiniGraphConfig,
  track: Track,
  width: number,
): Block | undefined {
  const { theme } = context;
  const { show } = config;
  const { name, color } = track;
  const iconRoom = show.icon === false || hasIconAtState(config) ? 0 : ICON + 8;
  if (show.name === false && !iconRoom) return undefined;
  const iconFirst = config.align_icon === 'left';
  const height = Math.max(ICON + 2, config.font_size_header * 1.5);
  const title = text(
    rect(iconFirst ? iconRoom : 0, 0, Math.max(1, width - iconRoom), height),
    config.name || name,
    {
      size: config.font_size_header * 1.1,
      weight: 500,
      color: show.name_adaptive_color ? color : theme.secondaryText,
      align:
        config.align_header === 'center' || config.align_header === 'right' ? config.align_header : 'left',
    },
  );
  const mark = iconRoom
    ? symbol(context, config, track, rect(iconFirst ? 0 : width - ICON, 0, ICON, height))
    : [];
  return { width, height, nodes: [...(show.name === false ? [] : [title]), ...mark] };
}

function symbol(
  context: CardContext,
  config: MiniGraphConfig,
  { entity, color }: Track,
  area: Rect,
): SceneNode[] {
  const picture =
    config.icon_image && serverPicture(context, config.icon_image, centred(area, ICON), { fit: 'contain' });
  const plain = config.show.icon_adaptive_color
    ? color
    : (paletteColor(context.theme, 'state-icon') ?? color);
  const ink = cssColor(context.theme, config.icon_color) ?? plain;
  return picture || [icon(area, entityIcon(context, entity, config.icon), ink, ICON)];
}

const hasIconAtState = ({ align_icon, show }: MiniGraphConfig): boolean =>
  align_icon === 'state' && show.icon !== false && show.state !== false;

/** The states, with the icon at the end of their row where the config puts it there. */
function stateRow(
  context: CardContext,
  config: MiniGraphConfig,
  tracks: [Track, ...Track[]],
  width: number,
  tight: boolean,
): Block | undefined {
  if (!hasIconAtState(config)) return states(context, config, tracks, width, tight);
  const row = states(context, config, tracks, Math.max(1, width - ICON - 8), tight);
  const height = Math.max(ICON, row?.height ?? 0);
  const mark = symbol(context, config, tracks[0], rect(width - ICON, 0, ICON, height));
  return { width, height, nodes: [...(row?.nodes ?? []), ...mark] };
}

function withIndicator(block: Block, color: Color): Block {
  const dot = box(centred(rect(0, 0, DOT, block.height), DOT), { fill: color, radius: DOT / 2 });
  return layered(padded(block, { left: INDICATOR_ROOM }), [dot]);
}

function states(
  { theme }: CardContext,
  config: MiniGraphConfig,
  tracks: Track[],
  width: number,
  tight: boolean,
): Block | undefined {
  if (config.show.state === false) return undefined;
  const shown = tracks.filter(({ entry }, at) => at === 0 || entry.show_state);
  const size = Math.min(tight ? 24 : 64, Math.max(14, (32 * config.font_size) / 100));
  const [first, ...others] = shown.map(({ state, color, entry }, at) => {
    const block = figure(
      theme,
      {
        ...state,
        color: entry.state_adaptive_color ? color : undefined,
        size: at === 0 ? size : Math.max(13, size / 2),
      },
      entry.show_indicator ? Math.max(1, width - INDICATOR_ROOM) : width,
    );
    return entry.show_indicator ? withIndicator(block, color) : block;
  });
  if (!first) return undefined;
  const rest = stacked(others);
  if (others.length === 0 || first.width + rest.width + 8 > width) {
    return wrapped([first, ...others], width, {
      gap: 12,
      lineGap: 0,
      align: ALIGNMENTS[config.align_state ?? ''],
    });
  }
  const height = Math.max(first.height, rest.height);
  return {
    width,
    height,
    nodes: [placed(first, 0, 0), placed(rest, width - rest.width, (height - rest.height) / 2)],
  };
}

function extremesRow(
  context: CardContext,
  config: MiniGraphConfig,
  track: Track,
  width: number,
): Block | undefined {
  const { extrema, average } = config.show;
  const kinds = (['min', 'avg', 'max'] as const).filter((kind) => (kind === 'avg' ? average : extrema));
  if (kinds.length === 0 || !track.resource) return undefined;
  const { samples, start, until } = track;
  const figures = kinds.map((aggregate) => {
    const value = overall(track, aggregate);
    const { unit, ...words } = value === null ? NO_VALUE : track.measured(value);
    const reached = samples.find(
      (each, at) => each.value === value && (samples[at + 1]?.time ?? until) >= start,
    );
    const room = width / kinds.length - 2;
    const label = context.locale.t(`chart.${aggregate}`);
    const hasTime = aggregate !== 'avg' && value !== null && reached && room >= ROOM_FOR_TIME;
    const caption = hasTime
      ? `${label} · ${momentText(context, config, Math.max(start, reached.time))}`
      : label;
    return figure(
      context.theme,
      { ...words, unit: config.show.info_hide_unit ? undefined : unit, size: 14, caption },
      room,
    );
  });
  const spare = width - figures.reduce((total, each) => total + each.width, 0);
  return wrapped(figures, width, { gap: spare / Math.max(1, kinds.length - 1) });
}

/** The day tells more than the hour once a graph spans several. */
function momentText(
  { locale }: CardContext,
  { hours_to_show, hour24 }: MiniGraphConfig,
  time: number,
): string {
  return hours_to_show > 24
    ? formatDate(locale, time, { day: 'numeric', month: 'short' })
    : formatTime(hour24 === undefined ? locale : { ...locale, hour12: !hour24 }, time);
}
