import type { Rect, Size } from '@/scene/nodes';
import { columns, inset, rect, whole } from '@/scene/shapes';
import { overlaps } from '../tree/areas';

const MARGIN = 8;
const PADDING = 8;
const BUTTON_HEIGHT = 44;
const PANEL_HEIGHT = 116;
const WIDEST_PANEL = 400;
/** On each side of the middle of a small widget. */
const HALF_GAP = 3;

export interface SheetLayout {
  panel: Rect;
  question: Rect;
  /** Absent where there is no room. A tap anywhere but on Confirm cancels. */
  cancel?: Rect;
  confirm: Rect;
}

/** Undefined only for an area that crosses the canvas's middle, where no place is clear of it. */
export function sheetClearOf(tapped: Rect, canvas: Size): SheetLayout | undefined {
  const sheets = canvas.height >= PANEL_HEIGHT + 2 * MARGIN ? panels(canvas, tapped) : strips(canvas);
  return sheets.find(({ confirm }) => !overlaps(confirm, tapped));
}

/** At the end of the widget that is farther from the finger, if that can be. */
function panels(canvas: Size, tapped: Rect): SheetLayout[] {
  const width = Math.min(WIDEST_PANEL, canvas.width - 2 * MARGIN);
  const tops = [canvas.height - PANEL_HEIGHT - MARGIN, MARGIN];
  if (tapped.y + tapped.height / 2 > canvas.height / 2) tops.reverse();
  return [false, true].flatMap((isSwapped) =>
    tops.map((top) => {
      const panel = rect((canvas.width - width) / 2, top, width, PANEL_HEIGHT);
      const inner = inset(panel, PADDING);
      const row = { ...inner, y: inner.y + inner.height - BUTTON_HEIGHT, height: BUTTON_HEIGHT };
      const [start, end] = columns(row, 2, 2 * HALF_GAP) as [Rect, Rect];
      const question = inset({ ...inner, height: inner.height - BUTTON_HEIGHT - 4 }, 4, 0);
      return { panel, question, cancel: isSwapped ? end : start, confirm: isSwapped ? start : end };
    }),
  );
}

/** A low widget gives its whole face: Confirm at one end, and the question beside it. */
function strips(canvas: Size): SheetLayout[] {
  const panel = whole(canvas);
  const inner = inset(panel, 6, 4);
  const width = Math.min(104, inner.width / 2 - HALF_GAP);
  const height = Math.min(56, inner.height);
  const button = rect(inner.x, (canvas.height - height) / 2, width, height);
  const rest = { ...inner, width: inner.width - width - 2 * HALF_GAP };
  return [
    { panel, question: rest, confirm: { ...button, x: inner.x + inner.width - width } },
    { panel, question: { ...rest, x: inner.x + width + 2 * HALF_GAP }, confirm: button },
  ];
}
