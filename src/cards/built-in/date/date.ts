import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, listField, textField, timeZoneField } from '@/cards/core/fields';
import { controlArea } from '@/cards/kit/actions/control';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { cardSurface } from '@/cards/kit/layout/surface';
import { actionControl } from '@/entities/actions';
import { formatDate } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import type { SceneNode, Size } from '@/scene/nodes';
import { rect, whole } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';

const schema = v.object({
  title: textField,
  date_size: v.fallback(v.picklist(['small', 'medium', 'large']), 'small'),
  date_format: listField(v.string()),
  time_zone: timeZoneField,
  no_background: flagField,
});

const SIZES = {
  small: { date: 20, title: 14, padding: 7, grid: { rows: 1, min_rows: 1, min_columns: 4 } },
  medium: { date: 28, title: 16, padding: 17, grid: { rows: 2, min_rows: 1, min_columns: 5 } },
  large: { date: 40, title: 24, padding: 17, grid: { rows: 2, min_rows: 2, min_columns: 6 } },
};
const LINE_SPACING = 1.2;
const SIDE = 8;

const STYLES = ['short', 'medium', 'long', 'full'] as const;
const SEPARATORS = {
  'separator-dash': '-',
  'separator-slash': '/',
  'separator-dot': '.',
  'separator-comma': ', ',
  'separator-new-line': '\n',
};
const FIELD = /^(weekday(?=-[sl])|month|day(?=-[n2])|year(?=-[n2]))-(short|long|numeric|2-digit)$/;
const ISO = ['year-numeric', 'separator-dash', 'month-2-digit', 'separator-dash', 'day-2-digit'];

/** A format is the name of a style, or a list of fields and separators. */
function dateText(locale: Locale, now: number, format: string[]): string {
  if (format[0] === 'iso') return dateText({ ...locale, tag: 'en' }, now, ISO);
  const dateStyle = STYLES.find((style) => style === format[0]);
  if (dateStyle) return formatDate(locale, now, { dateStyle });
  const parts = format.filter((part) => FIELD.test(part) || lookUp(SEPARATORS, part));
  if (parts.length === 0) return formatDate(locale, now, { weekday: 'long', day: 'numeric', month: 'long' });
  return parts
    .map((part, at) => {
      const [, field, style] = FIELD.exec(part) ?? [];
      if (!field) return lookUp(SEPARATORS, part);
      return (FIELD.test(parts[at - 1] ?? '') ? ' ' : '') + formatDate(locale, now, { [field]: style });
    })
    .join('');
}

export const dateCard: CardKind = defineCard(schema, (config, context) => {
  const { theme, locale, now } = context;
  const { title, date_format: format = [] } = config;
  const sizes = SIZES[config.date_size];
  const date = dateText({ ...locale, timeZone: config.time_zone || locale.timeZone }, now, format);
  const titleHeight = title ? sizes.title * LINE_SPACING : 0;
  const line = sizes.date * LINE_SPACING;

  function draw(size: Size): SceneNode[] {
    const width = size.width - 2 * SIDE;
    const style: TextStyle = {
      size: sizes.date,
      minSize: 12,
      weight: 500,
      color: theme.text,
      align: 'center',
    };
    const lines = wrap(date, style, width, Math.max(1, Math.floor((size.height - titleHeight) / line)));
    const top = (size.height + titleHeight - lines.length * line) / 2;
    const titleArea = rect(SIDE, top - titleHeight, width, titleHeight);
    return [
      ...(config.no_background ? [] : [cardSurface(size, theme)]),
      ...(title ? [text(titleArea, title, { ...style, size: sizes.title, weight: 400 })] : []),
      ...lines.map((words, at) => text(rect(SIDE, top + at * line, width, line), words, style)),
      ...controlArea(whole(size), actionControl(context, undefined, undefined, date), theme.cardRadius),
    ];
  }
  return {
    grid: { columns: 6, max_rows: 4, ...sizes.grid },
    masonrySize: sizes.grid.rows,
    height: (width) =>
      2 * sizes.padding +
      titleHeight +
      line * wrap(date, { size: sizes.date, weight: 500 }, width - 2 * SIDE).length,
    draw,
    forCell: () =>
      gistShape(theme, {
        name: date,
        emblem: iconEmblem(theme, { icon: 'calendar-today', color: theme.primary }),
        state: title,
        body: actionControl(context, undefined, undefined, date),
      }),
  };
});
