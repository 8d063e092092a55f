import { least } from '@/libraries/d3-array';
import { thresholdColor } from '@/scene/chart/paint';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { CardContext } from '../card';
import { padded, stacked, wrapped, type Block } from '../parts/block';
import { figure } from '../series/figure';
import type { ApexConfig } from './config';
import type { Track } from './tracks';

const PADDING = 14;
const GAP = 14;

/** The title, and the newest value of each series. */
export function apexHeader(
  { theme }: CardContext,
  { header }: ApexConfig,
  tracks: Track[],
  width: number,
  tight: boolean,
): Block {
  const inner = Math.max(1, width - 2 * PADDING);
  const isLarge = header.standard_format && !tight;
  const style = isLarge
    ? { size: 24, minSize: 18, color: theme.text }
    : ({ size: 16, weight: 500, color: theme.secondaryText } as const);
  const line = rect(0, 0, inner, style.size * 1.4);
  const title = header.title ? [{ ...line, nodes: [text(line, header.title, style)] }] : [];
  const shown = header.show_states ? tracks.filter(isInHeader) : [];
  const size = tight || shown.length > 3 ? 18 : 24;
  const faces = shown.map(({ series: { show }, headline, thresholds, ...track }) => {
    const byValue =
      show.header_color_threshold && thresholds && headline !== null
        ? thresholdColor(thresholds, headline)
        : undefined;
    const color = byValue ?? (header.colorize_states ? track.color : undefined);
    const caption = show.name_in_header === false ? undefined : track.name;
    return { ...track.worded(headline), color, size, caption };
  });
  function figures(room: number): Block {
    const each = faces.map((face) => figure(theme, face, Math.min(inner, room)));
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
