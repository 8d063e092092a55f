import type { CardContext } from '@/cards/core/card';
import { centred } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Panel } from '../../series/graph-card';
import { drawSankey, type Stream } from './draw-sankey';

const LEAST_SIDE = 48;

/** The diagram, or a line of text where nothing flows, the amounts are unknown, or there is no room. */
export function sankeyPanel(
  { theme, locale }: CardContext,
  streams: Stream[] | undefined,
  words: (value: number) => string,
  height: number,
): Panel {
  const style = { size: 14, color: theme.secondaryText, align: 'center' } as const;
  return {
    height: () => height,
    draw: (area) =>
      streams?.length && Math.min(area.width / 2, area.height) >= LEAST_SIDE
        ? drawSankey(area, streams, words, theme)
        : text(
            centred(area, area.width, 20),
            streams?.length ? '…' : locale.t(streams ? 'energy.nothingFlows' : 'chart.noData'),
            style,
          ),
  };
}
