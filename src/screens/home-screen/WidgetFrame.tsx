import { router } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { removeWidget, sendEvent, startConfiguring } from '@/platform/browser/launcher';
import { TreeHtml } from '@/platform/browser/TreeHtml';
import { useIsDark } from '@/platform/color-scheme';
import type { PlacedWidget, WidgetPicture } from '@/platform/widget-types';
import { SETTLE_MS } from '@/widget/taps/reaction-times';
import { hasJustArrived } from '@/widget/taps/settling';
import { useTranslate } from '../use-records';
import { Glyph } from './Glyph';
import { ResizeHandle } from './ResizeHandle';
import { SizePicker } from './SizePicker';

/** One placed widget, with the controls that a launcher offers on a long press. */
export function WidgetFrame({
  widget,
  picture,
  isBeingPlaced,
}: {
  widget: PlacedWidget;
  picture?: WidgetPicture;
  isBeingPlaced: boolean;
}): ReactElement {
  const t = useTranslate();
  const tree = (useIsDark() && picture?.dark) || picture?.light;
  const { widgetId, width, height } = widget;
  const frame = useRef<HTMLElement>(null);
  const isResizable = widget.surface === 'home';
  // Once its set-up closes: before that, the home screen may lie hidden under the app, and cannot scroll.
  useEffect(() => {
    const element = frame.current;
    return isBeingPlaced ? () => element?.scrollIntoView({ block: 'nearest' }) : undefined;
  }, [isBeingPlaced]);
  // Unlike a launcher, a page can tell that a control is still ignoring taps.
  useLayoutEffect(() => {
    const mark = (): void =>
      frame.current?.querySelectorAll<HTMLElement>('[data-click-action=TAP]').forEach((area) => {
        const { id } = JSON.parse(area.dataset.clickData ?? '{}') as { id: string };
        area.ariaDisabled = hasJustArrived(widgetId, id, Date.now()) ? 'true' : null;
      });
    mark();
    const timer = setTimeout(mark, SETTLE_MS + 1);
    return () => clearTimeout(timer);
  }, [tree, widgetId]);
  const tools = [
    { icon: 'pencil-outline', label: t('app.home.configure'), act: startConfiguring },
    { icon: 'trash-can-outline', label: t('app.home.remove'), act: removeWidget },
  ] as const;

  function tapped(clickAction: string, data: Record<string, unknown>): void {
    if (clickAction === 'OPEN_URI') router.push(String(data.uri).replace(/^\w+:\//, ''));
    else sendEvent({ type: 'click', widget, data });
  }

  return (
    <section ref={frame} className="widget" aria-label={t('app.home.widget', { widgetId })}>
      <div className="widget-picture" style={{ width, height }}>
        {tree && <TreeHtml tree={tree} onTap={tapped} />}
      </div>
      <div className="widget-tools">
        {isResizable && <SizePicker widget={widget} />}
        {tools.map(({ icon, label, act }) => (
          <button key={icon} type="button" aria-label={label} title={label} onClick={() => act(widget)}>
            <Glyph name={icon} />
          </button>
        ))}
      </div>
      {isResizable && <ResizeHandle widget={widget} />}
    </section>
  );
}
