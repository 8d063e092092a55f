import type { Environment } from '@/entities/environment';
import { opaque } from '@/scene/color';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, inset, tapArea, whole } from '@/scene/shapes';
import type { AskTap, Tap } from '@/scene/tap';
import { paragraph, text, wrap } from '@/scene/text';
import { sheetClearOf } from './sheet-layout';

const SCRIM = '#00000099';
const QUESTION_SIZES = [16, 14, 12, 11, 10];
const LINE_SPACING = 1.25;

/** The question, over the whole widget. Empty if the widget has been resized and no place is left. */
export function drawSheet(
  questionId: string,
  ask: AskTap,
  canvas: Size,
  { locale, theme }: Environment,
): SceneNode[] {
  const layout = sheetClearOf(ask.from, canvas);
  if (!layout) return [];
  const { t } = locale;
  const { question, tap } = ask;
  // Whatever opens the app has to be a link in the picture, which a task cannot follow for it.
  const confirmed: Tap =
    tap.kind === 'call' ? { kind: 'confirm', questionId } : { ...tap, confirm: undefined };
  const button = (
    area: Rect,
    name: 'confirm' | 'cancel',
    fill: Color,
    color: Color,
    answer: Tap,
  ): SceneNode[] => [
    box(area, { fill, radius: 12 }),
    text(inset(area, 3, 0), t(`action.${name}`), {
      size: 14,
      minSize: 9,
      weight: 500,
      color,
      align: 'center',
    }),
    tapArea(area, t(`action.${name}Spoken`, { question }), answer, 12),
  ];
  // The panel must hide what lies under it, also where the server's theme makes cards translucent.
  const ground = opaque(theme.card);
  return [
    box(whole(canvas), { fill: SCRIM }),
    box(layout.panel, { fill: ground, ...(layout.cancel && { border: theme.divider, radius: 16 }) }),
    ...drawQuestion(layout.question, question, theme.text),
    tapArea(whole(canvas), t('action.dismiss'), { kind: 'dismiss' }),
    ...(layout.cancel ? button(layout.cancel, 'cancel', theme.control, theme.text, { kind: 'dismiss' }) : []),
    ...button(layout.confirm, 'confirm', theme.text, ground, confirmed),
  ];
}

/** In the largest size at which all of it fits. */
function drawQuestion(area: Rect, question: string, color: Color): SceneNode[] {
  const heightAt = (size: number): number =>
    wrap(question, { size, weight: 500 }, area.width).length * size * LINE_SPACING;
  const size = QUESTION_SIZES.find((each) => heightAt(each) <= area.height) ?? Math.min(...QUESTION_SIZES);
  const block = centred(area, area.width, Math.min(area.height, heightAt(size)));
  return paragraph(block, question, { size, weight: 500, color, align: 'center' }, size * LINE_SPACING);
}
