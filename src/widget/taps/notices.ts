import type { PlacedWidget } from '@/platform/widget-types';
import type { AskTap } from '@/scene/tap';
import { onRecordsChanged } from '@/storage/table';
import { redraw } from '../draw';
import { readPlacements } from '../life/placements';
import { pause } from '@/pause';
import { randomId } from './random-id';
import { changeTapState, tapStateOf } from './tap-state';

const TOAST_MS = 4000;
const QUESTION_MS = 10_000;

/** Draws before it first waits, and resolves when the toast has gone. */
export function showToast(widget: PlacedWidget, text: string): Promise<void> {
  const toast = { ...lasting(TOAST_MS), text };
  changeTapState(widget.widgetId, { toast });
  return showUntilLapsed(widget, 'toast', toast);
}

/** Draws before it first waits, and resolves when the question has been answered or has lapsed. */
export function showQuestion(widget: PlacedWidget, accountId: string, ask: AskTap): Promise<void> {
  const question = { ...lasting(QUESTION_MS), accountId, ask };
  changeTapState(widget.widgetId, { question });
  return showUntilLapsed(widget, 'question', question);
}

function lasting(ms: number): { id: string; since: number; until: number } {
  const since = Date.now();
  return { id: randomId(), since, until: since + ms };
}

/** Timers run only while a task lasts, so the task that shows a notice stays to take it away. */
async function showUntilLapsed(
  widget: PlacedWidget,
  kind: 'toast' | 'question',
  { id, until }: { id: string; until: number },
): Promise<void> {
  const { widgetId } = widget;
  const isShown = (): boolean => tapStateOf(widgetId)[kind]?.id === id;
  redraw(widget);
  let stopWatching: (() => void) | undefined;
  const replaced = new Promise<void>((resolve) => {
    stopWatching = onRecordsChanged(() => isShown() || resolve());
  });
  await pause(until - Date.now(), replaced);
  stopWatching?.();
  if (!isShown()) return;
  changeTapState(widgetId, { [kind]: undefined });
  // It may have been resized or deleted meanwhile.
  (await readPlacements()).filter((each) => each.widgetId === widgetId).forEach((each) => redraw(each));
}
