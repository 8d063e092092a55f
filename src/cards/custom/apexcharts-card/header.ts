import type { CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { layered, padded, stacked, wrapped } from '@/cards/kit/layout/block';
import { figure } from '@/cards/kit/series/figure';
import { actionControl } from '@/entities/actions';
import { least } from '@/libraries/d3-array';
import { thresholdColor } from '@/scene/chart/paint';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { showsStates, type ApexConfig, type ApexSeries } from './config';
import type { Track } from './tracks';

const PADDING = 14;
const GAP = 14;

/** The title, and the newest value of each series. */
export function apexHeader(
  context: CardContext,
  config: ApexConfig,
  tracks: Track[],
  width: number,
  tight: boolean,
): Block {
  const { theme } = context;
  const { header } = config;
  function acting(
    block: Block,
    actions: ApexSeries['header_actions'],
    entityId?: string,
    name?: string,
  ): Block {
    if (!actions.tap_action || header.disable_actions) return block;
    const control = actionControl(context, actions.tap_action, entityId, name);
    return layered(block, controlArea(whole(block), control));
  }
  const inner = Math.max(1, width - 2 * PADDING);
  const isLarge = header.standard_format && !tight;
  const style = isLarge
    ? { size: 24, minSize: 18, color: theme.text }
    : ({ size: 16, weight: 500, color: theme.secondaryText } as const);
  const line = rect(0, 0, inner, style.size * 1.4);
  const title = header.title
    ? [
        acting(
          { ...line, nodes: [text(line, header.title, style)] },
          header.standard_format ? {} : header.title_actions,
          undefined,
          header.title,
        ),
      ]
    : [];
  const shown = showsStates(config) ? tracks.filter(isInHeader) : [];
  const hasDots = config.layout === 'modern' && header.show_dots !== false && shown.length > 1;
  const size = tight || shown.length > 3 ? 18 : 24;
  const faces = shown.map(({ series, headline, thresholds, ...track }) => {
    const { show } = series;
    const byValue =
      show.header_color_threshold && thresholds && headline !== null
        ? thresholdColor(thresholds, headline)
        : undefined;
    const color = byValue ?? (header.colorize_states === false ? undefined : track.color);
    const caption = show.name_in_header === false ? undefined : track.name;
    // A value in the colour of its series needs no dot to say whose it is.
    const dot = hasDots && color !== track.color ? track.color : undefined;
    return { ...track.worded(headline), color, size, caption, dot, series };
  });
  function figures(room: number): Block {
    const each = faces.map(({ series, ...face }) =>
      acting(figure(theme, face, Math.min(inner, room)), series.header_actions, series.entity, face.caption),
    );
    return wrapped(each, inner, { gap: GAP, lineGap: 4 });
  }
  // Names are cut only where that saves the chart a line.
  const share = Math.max(72, (inner + GAP) / Math.min(shown.length, 4) - GAP);
  const states =
    faces.length > 0 ? [least([inner, share].map(figures), ({ height }) => height) as Block] : [];
  return padded(stacked([...title, ...states], 2), {
    top: 10,
    bottom: tight ? 2 : 8,
    left: PADDING,
    right: PADDING,
  });
}

function isInHeader({ series: { show }, headline }: Track): boolean {
  if (show.in_header === false) return false;
  return headline === null ? show.null_in_header !== false : headline !== 0 || show.zero_in_header !== false;
}
