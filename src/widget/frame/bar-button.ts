import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { tapArea } from '@/scene/shapes';
import type { Tap } from '@/scene/tap';

export function barButton(area: Rect, name: string, color: Color, label: string, tap: Tap): SceneNode[] {
  return [icon(area, name, color, 20), tapArea(area, label, tap, Math.min(area.width, area.height) / 2)];
}

/** Mirroring moves an icon but does not turn it round. */
export function chevron(towards: 'start' | 'end', rightToLeft: boolean): string {
  return (towards === 'start') === rightToLeft ? 'chevron-right' : 'chevron-left';
}

export function backButton(area: Rect, { locale, theme }: Environment): SceneNode[] {
  const arrow = locale.rightToLeft ? 'arrow-right' : 'arrow-left';
  return barButton(area, arrow, theme.text, locale.t('widget.back'), { kind: 'back' });
}
