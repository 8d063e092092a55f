import { defineCard, type CardKind, type GridOptions } from '@/cards/core/card';
import { flagField, optional, textField, timeZoneField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { placed, stacked } from '@/cards/kit/layout/block';
import { cardSurface } from '@/cards/kit/layout/surface';
import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import * as v from '@/libraries/valibot';
import type { SceneNode, Size } from '@/scene/nodes';
import { centred, rect, tapArea, whole } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import { clockFace } from './face';

const schema = v.object({
  title: textField,
  clock_style: textField,
  clock_size: optional(v.picklist(['small', 'medium', 'large'])),
  time_format: textField,
  time_zone: timeZoneField,
  no_background: flagField,
  border: flagField,
  ticks: textField,
  face_style: textField,
});

type ClockConfig = v.InferOutput<typeof schema>;

const SIZES = {
  small: { digits: 24, dial: 100, title: 14, padding: 5 },
  medium: { digits: 48, dial: 160, title: 16, padding: 12 },
  large: { digits: 64, dial: 220, title: 24, padding: 12 },
};
const CAPTION_HEIGHT = 15;

/** A widget is drawn only now and then, so the clock says of which moment it is. Seconds are left out. */
export const clockCard: CardKind = defineCard(schema, (config, context) => {
  const { theme, now } = context;
  const locale = clockLocale(context.locale, config);
  const sizes = SIZES[config.clock_size ?? 'small'];
  const time = formatTime(locale, now);
  const asOf = locale.t('list.clock.asOfTime', { time });
  const isAnalog = config.clock_style === 'analog';
  const titleHeight = config.title ? sizes.title * 1.2 : 0;
  const around = 2 * sizes.padding + titleHeight + CAPTION_HEIGHT;
  const label = locale.t('list.clock.update', { time: [config.title, asOf].filter(Boolean).join(', ') });

  function draw(size: Size): SceneNode[] {
    const width = size.width - 16;
    const line = (content: string, height: number, style: TextStyle): Block => ({
      width,
      height,
      nodes: [text(rect(0, 0, width, height), content, { ...style, align: 'center' })],
    });
    const caption = (content: string): Block =>
      line(content, CAPTION_HEIGHT, { size: 12, minSize: 10, color: theme.secondaryText });
    // In a card of one row the title shares the caption's line, which leaves the digits their size.
    const isCramped = !isAnalog && size.height - around < SIZES.small.digits;
    const title = isCramped ? undefined : config.title;
    const room = Math.max(12, size.height - around + (isCramped ? titleHeight : 0));
    const side = Math.min(sizes.dial, room, width);
    const digits = Math.min(sizes.digits, room / 1.15);
    const dial = (): Block => {
      const area = centred(rect(0, 0, width, side), side);
      return { width, height: side, nodes: [clockFace(area, minutesOfDay(locale, now), config, theme)] };
    };
    const content = stacked([
      ...(title ? [line(title, titleHeight, { size: sizes.title, color: theme.text })] : []),
      ...(isAnalog
        ? [dial(), caption(asOf)]
        : [
            caption([isCramped && config.title, locale.t('list.clock.asOf')].filter(Boolean).join(' · ')),
            line(time, digits * 1.15, { size: digits, minSize: 12, weight: 500, color: theme.text }),
          ]),
    ]);
    return [
      ...(config.no_background ? [] : [cardSurface(size, theme)]),
      placed(content, 8, (size.height - content.height) / 2),
      tapArea(whole(size), label, { kind: 'refresh' }, theme.cardRadius),
    ];
  }

  return {
    grid: gridOf(config),
    masonrySize: config.clock_size === 'small' ? 1 : 2,
    height: () => around + (isAnalog ? sizes.dial : sizes.digits * 1.15),
    draw,
    forCell: () =>
      gistShape(theme, {
        name: [config.title, locale.t('list.clock.asOf')].filter(Boolean).join(' · '),
        emblem: (area) => [clockFace(area, minutesOfDay(locale, now), {}, theme)],
        figure: { value: time, text: time },
        body: { label, tap: { kind: 'refresh' } },
      }),
  };
});

function gridOf({ clock_style, clock_size = 'small', title }: ClockConfig): GridOptions {
  const forTitle = title ? 1 : 0;
  if (clock_style === 'analog') {
    const [rows, min_columns] = ({ small: [2, 2], medium: [3, 5], large: [4, 6] } as const)[clock_size];
    return { columns: 6, rows, min_rows: rows + forTitle, min_columns };
  }
  const least = {
    small: { rows: 1, min_rows: 1, min_columns: 3 },
    medium: { rows: 2, min_rows: 1 + forTitle, min_columns: 4 },
    large: { rows: 2, min_rows: 2, min_columns: 6 },
  };
  return { columns: 6, max_rows: 4, ...least[clock_size] };
}

function clockLocale(locale: Locale, { time_format, time_zone }: ClockConfig): Locale {
  const hour12 = time_format === '12' || (time_format !== '24' && locale.hour12);
  return { ...locale, hour12, timeZone: time_zone || locale.timeZone };
}

function minutesOfDay(locale: Locale, time: number): number {
  const plain = { ...locale, tag: 'en-GB', hour12: false };
  const [hours = 0, minutes = 0] = formatDate(plain, time, { hour: '2-digit', minute: '2-digit' })
    .split(':')
    .map(Number);
  return hours * 60 + minutes;
}
