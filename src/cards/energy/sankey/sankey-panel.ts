import { centred } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { CardContext } from '../../card';
import type { Panel } from '../../series/graph-card';
import { drawSankey, type Stream } from './draw-sankey';

const LEAST_SIDE = 48;

/** The diagram, or a line of text where nothing flows or there is no room. */
export function sankeyPanel(
  { theme, locale }: CardContext,
  streams: Stream[],
  words: (value: number) => string,
  height: number,
): Panel {
  const style = { size: 14, color: theme.secondaryText, align: 'center' } as const;
  return {
    height: () => height,
    draw: (area) =>
      streams.length > 0 && Math.min(area.width / 2, area.height) >= LEAST_SIDE
        ? drawSankey(area, streams, words, theme)
        : text(
            centred(area, area.width, 20),
            streams.length > 0 ? '…' : locale.t('energy.nothingFlows'),
            style,
          ),
  };
}
