import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts, type FontSource } from 'expo-font';
import { useLayoutEffect, useRef, type MouseEvent, type ReactElement } from 'react';
import { fileUrl } from '../files.web';
import { treeToHtml } from '../tree-html';
import type { FontFamily } from '../widget-fonts';
import type { WidgetTree } from '../widget-types';

const fonts: Record<FontFamily, FontSource> = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  MaterialCommunityIcons: MaterialCommunityIcons.font['material-community'],
};

interface TreeHtmlProps {
  tree: WidgetTree;
  onTap?: (clickAction: string, data: Record<string, unknown>) => void;
}

export function TreeHtml({ tree, onTap }: TreeHtmlProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const html = treeToHtml(tree, { fileUrl });
  useFonts(fonts);
  useLayoutEffect(() => void (host.current && replaceKeepingFocus(host.current, html)), [html]);

  function tapped({ target }: MouseEvent): void {
    const { clickAction, clickData = '{}' } = (target as HTMLElement).dataset;
    if (clickAction) onTap?.(clickAction, JSON.parse(clickData) as Record<string, unknown>);
  }

  return <div ref={host} dir="ltr" onClick={tapped} />;
}

/** Each tap redraws the widget, which must not throw a keyboard user back to the top of the page. */
function replaceKeepingFocus(host: HTMLElement, html: string): void {
  const focused = [...host.querySelectorAll('button')].findIndex(
    (button) => button === document.activeElement,
  );
  host.innerHTML = html;
  host.querySelectorAll('button')[focused]?.focus({ preventScroll: true });
}
