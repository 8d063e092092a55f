import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { listField, numberField, optional, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual, type ListRow } from '@/cards/kit/cell/rows';
import { entityList } from '@/cards/kit/entities/entity-list';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTitle } from '@/cards/kit/text/card-title';
import { dayHeader } from '@/cards/kit/text/day-header';
import { dayText } from '@/cards/kit/text/day-text';
import { remark } from '@/cards/kit/text/remark';
import type { Control } from '@/entities/actions';
import { stateColor } from '@/entities/color';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { calendarDay } from '@/entities/relative-time';
import { timeText } from '@/entities/time-text';
import type { EntityState } from '@/home-assistant/entity';
import { formatTime } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { textWidth } from '@/scene/measure';
import type { Color } from '@/scene/nodes';
import { box, centred, rect, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { logbookEntries, type LogbookEntry } from '@/snapshot/resources/logbook';
import { entryText } from './entry-text';
import { targetedEntities, targetSchema } from './target';

const schema = v.object({
  title: textField,
  target: optional(targetSchema),
  /** The earlier form of `target`. */
  entities: entityList(v.object({ entity: v.string() })),
  hours_to_show: numberField,
  state_filter: listField(v.mapped(v.unknown(), String)),
  name_detail: textField,
});

const USUAL_HEIGHT = 376;
const ENTRY_HEIGHT = 44;
const DOT = 10;
const NAME_PARTS: Record<string, string[] | undefined> = {
  entity: ['entity'],
  device: ['device', 'entity'],
  area: ['area', 'device', 'entity'],
};

export const logbookCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale, theme } = context;
  const { title } = config;
  const entityIds = targetedEntities(
    home,
    config.target ?? { entity_id: config.entities?.map(({ entity }) => entity) },
  );
  const hours = Math.min(24 * 365, Math.max(0, config.hours_to_show || 24));
  const resource =
    entityIds.length > 0 && logbookEntries({ entityIds, hours, states: config.state_filter ?? [] });
  const entries = resource ? home.read(resource) : [];
  const failed = resource && home.failure(resource);
  // The entries come after the view is drawn, too late to ask for the names and words that they need.
  entityIds.forEach((entityId) => readEntity(context, entityId));
  const nameConfig = NAME_PARTS[config.name_detail ?? '']?.map((type) => ({ type }));

  const whyEmpty = locale.t(entries ? 'list.logbook.empty' : failed ? 'list.failed' : 'card.loading');
  const name = title ?? locale.t('list.logbook.name');
  const control: Control = { label: locale.t('action.details', { name }), tap: { kind: 'open' } };

  function layOut(width: number): Block {
    const days = (entries ?? []).map(({ when }) => calendarDay(locale, when * 1000));
    const rows = days.flatMap((day, at) => {
      const sharesDay = (other: number): boolean => days[other]?.isSame(day) ?? false;
      const joins = { above: sharesDay(at - 1), below: sharesDay(at + 1) };
      const row = entryRow(context, entries?.[at] as LogbookEntry, nameConfig, joins, width);
      return joins.above ? [row] : [dayHeader(context, day, width), row];
    });
    const body = stacked([
      ...(title ? [cardTitle(theme, width, { title, overlap: 20, page: context.page })] : []),
      ...(rows.length > 0 ? rows : [remark(theme, whyEmpty, width)]),
    ]);
    return padded(body, { top: title ? 0 : 8, bottom: 8 });
  }
  return blockCard(context, {
    layOut,
    grid: { columns: 12, rows: 6, min_columns: 6, min_rows: 3 },
    masonrySize: title ? 10 : 9,
    mostHeight: USUAL_HEIGHT,
    body: control,
    forCell() {
      const rows = (entries ?? []).map((entry) => briefRow(context, entry, nameConfig));
      const state = rows.length > 0 ? undefined : whyEmpty;
      return gistShape(theme, {
        name: title,
        state,
        visuals: rowsVisual(context, rows, { isFeed: true }),
        body: control,
      });
    },
  });
});
logbookCard.takesTheme = true;

function described(
  context: CardContext,
  entry: LogbookEntry,
  nameConfig: unknown,
): { entity?: EntityState; name: string; what: string; color: Color } {
  const entity = entry.entity_id ? readEntity(context, entry.entity_id) : undefined;
  const state = entry.state ?? undefined;
  return {
    entity,
    name: entity ? entityName(context, entity, nameConfig) : (entry.name ?? entry.entity_id ?? ''),
    what: entryText(context, entry, entity),
    color:
      (entity && state !== undefined && stateColor(context, entity, state)) || context.theme.secondaryText,
  };
}

function briefRow(context: CardContext, entry: LogbookEntry, nameConfig: unknown): ListRow {
  const { locale, now } = context;
  const { name, what, color } = described(context, entry, nameConfig);
  const day = calendarDay(locale, entry.when * 1000);
  const when = day.isSame(calendarDay(locale, now))
    ? formatTime(locale, entry.when * 1000)
    : dayText(locale, day, { day: 'numeric', month: 'short' });
  return { label: name, detail: `${what} · ${when}`, color };
}

function entryRow(
  context: CardContext,
  entry: LogbookEntry,
  nameConfig: unknown,
  joins: { above: boolean; below: boolean },
  width: number,
): Block {
  const { theme } = context;
  const { entity, name, what, color } = described(context, entry, nameConfig);
  const when = timeText(context, entry.when * 1000, { type: 'time', style: 'long' });

  const left = CARD_INSET + DOT + 14;
  const room = width - CARD_INSET - left;
  const endWidth = Math.min(
    room * 0.55,
    Math.max(textWidth(what, { size: 14 }), textWidth(when, { size: 12 })),
  );
  const end = rect(width - CARD_INSET - endWidth, 3, endWidth, 22);
  const dot = centred(rect(CARD_INSET, end.y, DOT, end.height), DOT);
  const thread = (from: number, to: number): Block['nodes'][number] =>
    box(rect(dot.x + DOT / 2 - 1, from, 2, to - from), { fill: theme.divider });
  const nodes = [
    ...(joins.above ? [thread(0, dot.y - 3)] : []),
    ...(joins.below ? [thread(dot.y + DOT + 3, ENTRY_HEIGHT)] : []),
    box(dot, { fill: color, radius: DOT / 2 }),
    text({ ...end, x: left, width: room - endWidth - 8 }, name, { size: 14, weight: 500, color: theme.text }),
    text(end, what, { size: 14, minSize: 12, color: theme.text, align: 'right' }),
    text({ ...end, y: 24, height: 16 }, when, {
      size: 12,
      minSize: 10,
      color: theme.secondaryText,
      align: 'right',
    }),
    tapArea(
      rect(8, 0, width - 16, ENTRY_HEIGHT),
      `${name}, ${what}, ${when}`,
      { kind: 'open', entityId: entity?.entityId },
      8,
    ),
  ];
  return { width, height: ENTRY_HEIGHT, nodes };
}
