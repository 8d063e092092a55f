import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { paletteColor } from '@/entities/palette';
import { icon } from '@/scene/icon';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { HOUR } from '@/snapshot/resources/series/range';
import type { CardContext } from '../card';
import { padded, placed, stacked, wrapped, type Block } from '../parts/block';
import { aggregated } from '../series/aggregate';
import { figure } from '../series/figure';
import type { MiniGraphConfig } from './config';
import { valueText, type Track } from './tracks';

const PADDING = 16;
const ICON = 22;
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
  { entity, name, color }: Track,
  width: number,
): Block | undefined {
  const { theme } = context;
  const { show } = config;
  if (show.name === false && show.icon === false) return undefined;
  const iconRoom = show.icon === false ? 0 : ICON + 8;
  const iconFirst = config.align_icon === 'left';
  const height = Math.max(ICON + 2, config.font_size_header * 1.5);
  const title = text(
    rect(iconFirst ? iconRoom : 0, 0, Math.max(1, width - iconRoom), height),
    config.name ? entityName(context, entity, config.name) : name,
    {
      size: config.font_size_header * 1.1,
      weight: 500,
      color: show.name_adaptive_color ? color : theme.secondaryText,
      align:
        config.align_header === 'center' || config.align_header === 'right' ? config.align_header : 'left',
    },
  );
  const iconColor = show.icon_adaptive_color ? color : (paletteColor(theme, 'state-icon') ?? color);
  const mark = icon(
    rect(iconFirst ? 0 : width - ICON, 0, ICON, height),
    entityIcon(context, entity, config.icon),
    iconColor,
    ICON,
  );
  return { width, height, nodes: [...(show.name === false ? [] : [title]), ...(iconRoom ? [mark] : [])] };
}

function stateRow(
  { theme }: CardContext,
  config: MiniGraphConfig,
  tracks: Track[],
  width: number,
  tight: boolean,
): Block | undefined {
  if (config.show.state === false) return undefined;
  const shown = tracks.filter(({ entry }, at) => entry.show_state ?? at === 0);
  const size = Math.min(tight ? 24 : 64, Math.max(14, (32 * config.font_size) / 100));
  const [first, ...others] = shown.map(({ state, unit, color, entry }, at) =>
    figure(
      theme,
      {
        value: state.text,
        unit: state.hasUnit ? unit : undefined,
        color: entry.state_adaptive_color ? color : undefined,
        size: at === 0 ? size : Math.max(13, size / 2),
      },
      width,
    ),
  );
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
  { samples, until, unit }: Track,
  width: number,
): Block | undefined {
  const { extrema, average } = config.show;
  const kinds = (['min', 'avg', 'max'] as const).filter((kind) => (kind === 'avg' ? average : extrema));
  if (kinds.length === 0) return undefined;
  const edges = [until - config.hours_to_show * HOUR, until + 1];
  const figures = kinds.map((aggregate) => {
    const value = aggregated(samples, { aggregate, edges, until, fill: 'null' })[0]?.value ?? null;
    const words = value === null ? { value: '–' } : { value: valueText(context, config, value), unit };
    return figure(
      context.theme,
      { ...words, size: 14, caption: context.locale.t(`chart.${aggregate}`) },
      width / kinds.length - 2,
    );
  });
  const spare = width - figures.reduce((total, each) => total + each.width, 0);
  return wrapped(figures, width, { gap: spare / Math.max(1, kinds.length - 1) });
}
