import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, isRecord, listField, numberField, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { regexTest } from '@/cards/custom/shared/pattern';
import { tableCard } from '@/cards/custom/shared/table-card';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityList } from '@/cards/kit/entities/entity-list';
import { asText } from '@/cards/kit/templates/template';
import { everyListed, statesOf } from '@/entities/inventory';
import { isNumeric } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { collatorOf } from '@/i18n/format';
import { range } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { cellText, columnData, columnSchema, FORMATS, selectorOf, type Column } from './flex-columns';

const texts = listField(v.string());
const listed = entityList(v.object({ entity: v.string() }));

const schema = v.object({
  title: textField,
  entities: rawField,
  columns: v.pipe(v.array(columnSchema), v.nonEmpty()),
  sort_by: texts,
  max_rows: numberField,
  strict: flagField,
  clickable: flagField,
  auto_format: flagField,
});

type FlexConfig = v.InferOutput<typeof schema>;

interface FlexRow {
  entityId: string;
  cells: (string | undefined)[];
  /** What each column is sorted by. */
  keys: (string | undefined)[];
}

const UPSTREAM: Upstream = {
  project: 'custom-cards/flex-table-card',
  release: '1.5',
  options: {
    followed: 'title entities sort_by max_rows strict clickable auto_format',
    nested: {
      columns: {
        followed: `data attr prop attr_as_list id name hidden align prefix suffix modify tap_action
          multi_delimiter no_auto_format sort_unmodified`,
        choices: { fmt: Object.keys(FORMATS).join(' ') },
        style: 'icon hold_action double_tap_action',
        unsupported: 'multi edit_action',
      },
    },
    style: 'css max_height freeze_row selectable enable_search disable_header_sort card_mod',
    unsupported: 'action service static_data display_footer',
  },
};

/** A column's `modify` is JavaScript, which matters where it shows, sorts or filters. */
const flexTable: CardKind = defineCard(schema, (config, context) => {
  const { columns, max_rows: most = -1 } = config;
  const order = sortOrder(config);
  const matters = ({ hidden }: Column, at: number): boolean =>
    !hidden || !!config.strict || order.some(({ index }) => index === at);
  const isBeyondUs = columns.some((each, at) => (each.modify || each.tap_action) && matters(each, at));
  if (isBeyondUs) throw new LeftToServer();

  const collator = collatorOf(context.locale, { numeric: true });
  const rows = entitiesOf(context, config.entities)
    .flatMap((entity) => rowsOf(context, config, entity))
    .filter(({ cells }) => !config.strict || !cells.includes(undefined))
    .sort((one, other) =>
      order.reduce(
        (found, { index, sign }) => found || sign * compare(collator, one.keys[index], other.keys[index]),
        0,
      ),
    );
  return tableCard(context, {
    title: config.title,
    columns: columns.flatMap(({ hidden, name = '', align }) => (hidden ? [] : { name, align })),
    rows: (most < 0 ? rows : rows.slice(0, most)).map(({ entityId, cells: all }) => {
      const cells = columns.flatMap(({ hidden, prefix = '', suffix = '' }, at) =>
        hidden ? [] : all[at] === undefined ? '—' : `${prefix}${all[at]}${suffix}`,
      );
      const name = cells.filter((cell) => !cell.startsWith('mdi:')).join(', ');
      return {
        cells,
        control: config.clickable ? spokenControl(context, undefined, { entityId, name }) : undefined,
      };
    }),
  });
});

export const flexTableCard = adapt(UPSTREAM, flexTable);

function entitiesOf(context: CardContext, entities: unknown): EntityState[] {
  const named = (id: string): EntityState[] => [readEntity(context, id) ?? []].flat();
  if (!isRecord(entities)) return (v.parse(listed, entities) ?? []).flatMap(({ entity }) => named(entity));
  const testOf = (pattern: string): ((id: string) => boolean) =>
    regexTest(`^${pattern.replace(/\*/g, '.*')}$`);
  const excluded = (v.parse(texts, entities.exclude) ?? []).map(testOf);
  return (v.parse(texts, entities.include) ?? [])
    .flatMap((pattern) => {
      if (isEntityId(pattern)) return named(pattern);
      const test = testOf(pattern);
      return statesOf(
        context.home,
        everyListed(context.home).filter(({ id }) => test(id)),
      );
    })
    .filter(({ entityId }) => !excluded.some((test) => test(entityId)));
}

function rowsOf(context: CardContext, config: FlexConfig, entity: EntityState): FlexRow[] {
  const data = config.columns.map((column) => columnData(context, entity, column, !!config.auto_format));
  const lists = data.filter((each) => Array.isArray(each));
  return range(lists.length > 0 ? Math.max(...lists.map(({ length }) => length)) : 1).map((item) => {
    const values = data.map((value): unknown => (Array.isArray(value) ? value[item] : value));
    const cells = config.columns.map((column, at) => cellText(context, column, values[at]));
    const keys = config.columns.map(({ sort_unmodified }, at) =>
      sort_unmodified ? asText(values[at]) : cells[at],
    );
    return { entityId: entity.entityId, cells, keys };
  });
}

/** Each of `sort_by` names a column, and may end in a sign. */
function sortOrder({ sort_by = [], columns }: FlexConfig): { index: number; sign: number }[] {
  return sort_by.flatMap((each) => {
    const key = each.replace(/[+-]$/, '');
    const index = columns.findIndex((column) => [column.id, column.name, selectorOf(column)].includes(key));
    return index < 0 ? [] : { index, sign: each.endsWith('-') ? -1 : 1 };
  });
}

function compare(collator: Intl.Collator, one: string = '', other: string = ''): number {
  return isNumeric(one) && isNumeric(other) ? Number(one) - Number(other) : collator.compare(one, other);
}
