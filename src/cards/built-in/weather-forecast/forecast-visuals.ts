import type { CardContext } from '@/cards/core/card';
import type { Visual } from '@/cards/kit/cell/gist';
import { columnsBlock, iconRow, labelRows, temperatureRows } from '@/cards/kit/weather/columns-block';
import type { Outlook } from '@/cards/kit/weather/outlook';

/** The forecast for a cell: whole, and else without its lows and new days. */
export function forecastVisuals(context: CardContext, outlook: Outlook): Visual[] {
  const [newDay, label] = labelRows(context, outlook);
  const [high, low] = temperatureRows(context, outlook.slots, true);
  return [
    [newDay, label, iconRow(context), high, low],
    [label, iconRow(context), high],
  ].map((rows) => {
    const { height, least = height, draw } = columnsBlock(context, outlook.slots, rows);
    return { least: { width: 120, height: least + 6 }, mostHeight: height * 1.3, draw };
  });
}
