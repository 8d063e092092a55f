import type { Block } from '@/cards/core/row';
import { meter } from '@/cards/custom/shared/meter';
import { controlArea } from '@/cards/kit/actions/control';
import { plainIconColor } from '@/cards/kit/entities/state-badge';
import { pixelsIn } from '@/cards/kit/layout/css-length';
import { clamp } from '@/libraries/es-toolkit';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import type { Bar, BarConfig } from './bar';

const LINE = 18;
const ICON_ROOM = 36;
const LEAST_WIDTH_WITH_ICON = 140;
/** A narrower or lower bar has no room for a line of name and value in it. */
const LEAST_INSIDE = { width: 130, height: 20 };

/** Texts that the config sets outside the bar stand above it, as a widget is too narrow for beside. */
export function barBlock(theme: Theme, bar: Bar, config: BarConfig, width: number): Block {
  const { positions = {} } = config;
  const isOff = (part: string): boolean => positions[part] === 'off' || positions[part] === false;
  const name = isOff('name') ? '' : bar.name;
  const value = [bar.range, !isOff('value') && bar.value].filter(Boolean).join(' · ');
  const thickness = clamp(pixelsIn(config.height) ?? 40, 4, 200);
  const left = isOff('icon') || bar.upright || width < LEAST_WIDTH_WITH_ICON ? 0 : ICON_ROOM;
  const room = width - left;
  const isNarrow = room < LEAST_INSIDE.width;
  const isOutside = isNarrow || thickness < LEAST_INSIDE.height || positions.name === 'outside';
  const lines = !isOutside ? [] : isNarrow ? [name, value].filter(Boolean) : name || value ? [name] : [];
  const track = rect(
    left,
    lines.length > 0 ? lines.length * LINE + 3 : 0,
    room,
    isOutside && !bar.upright ? Math.min(thickness, 16) : thickness,
  );
  const area = rect(0, 0, width, Math.max(track.y + track.height, left ? 24 : 0));
  const style = { size: 14, minSize: 12, color: theme.text };

  function bothEnds(line: Rect): SceneNode[] {
    const valueStyle = { ...style, weight: 500, align: 'right' } as const;
    const nameWidth = line.width - textWidth(value, valueStyle) - 8;
    return [
      ...(name && nameWidth > 0 ? [text({ ...line, width: nameWidth }, name, style)] : []),
      ...(value ? [text(line, value, valueStyle)] : []),
    ];
  }
  const texts = isNarrow
    ? lines.map((line, at) =>
        text(rect(left, at * LINE, room, LINE), line, { ...style, size: 13, align: 'center' }),
      )
    : bothEnds(isOutside ? rect(left, 0, room, LINE) : inset(track, 10, 0));
  return {
    ...area,
    nodes: [
      ...(left ? [icon({ ...area, width: 24 }, bar.icon, plainIconColor(theme))] : []),
      meter(track, { ...bar, pale: !isOutside, radius: Math.min(8, track.height / 2) }),
      ...texts,
      ...controlArea(area, bar.control, 8),
    ],
  };
}
