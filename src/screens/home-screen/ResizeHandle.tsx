import { useRef, type KeyboardEvent, type PointerEvent, type ReactElement } from 'react';
import { resizeWidget } from '@/platform/browser/launcher';
import { fitted } from '@/platform/browser/widget-sizes';
import type { PlacedWidget } from '@/platform/widget-types';
import { useLocale } from '../use-records';

const STEP = 16;
const arrows: Record<string, [across: number, down: number]> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

export function ResizeHandle({ widget }: { widget: PlacedWidget }): ReactElement {
  const { t, rightToLeft } = useLocale();
  const outwards = rightToLeft ? -1 : 1;
  /** From the pointer's position to the widget's size, as it was when the drag began. */
  const grip = useRef({ x: 0, y: 0 });
  const resize = (width: number, height: number): void => resizeWidget(widget, fitted({ width, height }));

  function grab({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    grip.current = { x: widget.width - outwards * clientX, y: widget.height - clientY };
  }

  function drag({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId))
      resize(grip.current.x + outwards * clientX, grip.current.y + clientY);
  }

  function nudge(event: KeyboardEvent): void {
    const arrow = arrows[event.key];
    if (!arrow) return;
    event.preventDefault();
    resize(widget.width + outwards * arrow[0], widget.height + arrow[1]);
  }

  return (
    <button
      type="button"
      className="widget-handle"
      aria-label={t('app.home.resize')}
      title={t('app.home.resize')}
      onPointerDown={grab}
      onPointerMove={drag}
      onKeyDown={nudge}
    />
  );
}
