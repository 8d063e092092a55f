import { defineCard, type CardContext, type RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, listField, numberField, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Row } from '@/cards/core/row';
import { rowListCard } from '@/cards/custom/shared/row-list';
import { controlArea } from '@/cards/kit/actions/control';
import { linkControl } from '@/cards/kit/actions/link';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { serverPicture } from '@/cards/kit/pictures/picture';
import { asText } from '@/cards/kit/templates/template';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { splitDuration } from '@/entities/duration';
import { formatDate, formatTime } from '@/i18n/format';
import { attempt, sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { icon } from '@/scene/icon';
import { box, rect } from '@/scene/shapes';
import { text } from '@/scene/text';

const schema = v.looseObject({
  entity: entityField,
  title: textField,
  max: numberField,
  collapse: rawField,
  url: textField,
  hide_empty: flagField,
  hide_flagged: flagField,
  hide_unflagged: flagField,
  sort_by: textField,
  sort_ascending: flagField,
});

const itemsField = listField(v.anyRecord);

const LINES = ['title', 'line1', 'line2', 'line3', 'line4'];
const POSTER = rect(0, 0, 52, 78);
const LINE_HEIGHT = 19;
const MOST_ITEMS = 20;

const UPSTREAM: Upstream = {
  project: 'custom-cards/upcoming-media-card',
  release: '0.7.3',
  options: {
    followed: `entity title max collapse overflow hide_empty hide_flagged hide_unflagged sort_by sort_ascending
      title_text line1_text line2_text line3_text line4_text url disable_hyperlinks`,
    choices: { clock: '12 24' },
    style: `date image_style icon icon_color flag flag_color title_size line_size line1_size line2_size
      line3_size line4_size title_color line_color line1_color line2_color line3_color line4_color accent_color
      border_color corner_radius all_shadows box_shadows text_shadows enable_transparency enable_tooltips
      tooltip_delay max_columns`,
    unsupported: 'filter enable_trailers',
  },
};

/**
 * The first item of the sensor's `data` says what the lines of the others are. A poster is shown only if
 * the server holds it.
 */
export const upcomingMediaCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, own) => {
    if (typeof config.collapse === 'string') throw new LeftToServer();
    const context = config.clock
      ? { ...own, locale: { ...own.locale, hour12: Number(config.clock) === 12 } }
      : own;
    const entity = context.home.state(config.entity);
    if (!entity) return missingEntityCard(context, config.entity);
    const { data } = entity.attributes;
    const listed = typeof data === 'string' ? attempt<unknown, Error>(() => JSON.parse(data))[1] : data;
    const [defaults = {}, ...all] = v.parse(itemsField, listed) ?? [];
    const kept = all.filter(({ flag }) => !(flag ? config.hide_flagged : config.hide_unflagged));
    const { sort_by: key } = config;
    const sorted = key ? sortBy(kept, [(item) => sortValue(key, item[key])]) : kept;
    const items = config.sort_by && config.sort_ascending === false ? sorted.reverse() : sorted;
    if (items.length === 0 && config.hide_empty) return null;
    const patterns = LINES.map((line) => asText(config[`${line}_text`] ?? defaults[`${line}_default`]) ?? '');
    const unfolded = (!config.overflow && v.parse(numberField, config.collapse)) || Infinity;
    const rows = items.slice(0, Math.min(MOST_ITEMS, config.max || 5, unfolded)).map((item) => {
      const lines = patterns.map((each) => filled(context, item, each)).filter(Boolean);
      return itemRow(context, item, lines, config.disable_hyperlinks ? undefined : config.url);
    });
    return rowListCard(context, config.title, rows);
  }),
);

/** Numbers in quotes count as numbers, and case does not count. */
function sortValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return (key === 'title' ? undefined : v.parse(numberField, value)) ?? value.toLowerCase();
}

/** A part between dashes is left out where one of its keywords has no value. */
function filled(context: CardContext, item: RawConfig, pattern: string): string {
  // The release is itself a pattern.
  const parts = pattern.replace('$release', () => asText(item.release) ?? '$release').split(/\s+-\s+/);
  const wordFor = (keyword: string): string => keywordText(context, item, keyword.slice(1)) ?? '';
  return parts
    .filter((part) => (part.match(/\$[a-z_]+/g) ?? []).every(wordFor))
    .map((part) => part.replace(/\$[a-z_]+/g, wordFor))
    .join(' · ');
}

function keywordText({ locale }: CardContext, item: RawConfig, keyword: string): string | undefined {
  const written = String(keyword === 'aired' ? item.aired : item.airdate);
  const time = Date.parse(written);
  const timeZone = written.includes('T') ? locale.timeZone : 'UTC';
  const formats: Record<string, Intl.DateTimeFormatOptions> = {
    day: { weekday: 'long' },
    date: { day: 'numeric', month: 'short' },
    aired: { day: 'numeric', month: 'short', year: 'numeric' },
    year: { year: 'numeric' },
  };
  const format = lookUp(formats, keyword);
  if (format) return time ? formatDate(locale, time, { ...format, timeZone }) : undefined;
  if (keyword === 'time') return time ? formatTime(locale, time) : undefined;
  if (keyword === 'runtime')
    return Number(item.runtime) ? splitDuration(locale, Number(item.runtime), 'min') : undefined;
  return [lookUp(item, keyword) ?? []].flat().join(', ');
}

function itemRow(context: CardContext, { poster }: RawConfig, lines: string[], url?: string): Row {
  const { theme } = context;
  const left = POSTER.width + 12;
  const height = Math.max(POSTER.height, lines.length * LINE_HEIGHT);
  const top = (height - lines.length * LINE_HEIGHT) / 2;
  const name = lines.join(', ');
  const control = url ? linkControl(context, url, name) : spokenControl(context, undefined, { name });
  return (width) => {
    const picture =
      typeof poster === 'string' ? serverPicture(context, poster, POSTER, { radius: 6 }) : undefined;
    const words = lines.map((line, at) =>
      text(
        rect(left, top + at * LINE_HEIGHT, Math.max(1, width - left), LINE_HEIGHT),
        line,
        at === 0 ? { size: 15, weight: 500, color: theme.text } : { size: 13, color: theme.secondaryText },
      ),
    );
    const blank = [
      box(POSTER, { fill: theme.control, radius: 6 }),
      icon(POSTER, 'movie-open-outline', theme.secondaryText, 24),
    ];
    const area = { ...POSTER, width, height };
    return { ...area, nodes: [...(picture ?? blank), ...words, ...controlArea(area, control, 6)] };
  };
}
