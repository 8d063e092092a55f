import type { CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { expanding, mapTexts, type Spend } from '@/cards/core/expansion';
import {
  flagField,
  isRecord,
  listField,
  optional,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { attributeAt, emptyCard } from '@/cards/custom/shared/entity-lists';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { wrapped } from '@/cards/kit/layout/container';
import { isTemplate, rendered } from '@/cards/kit/templates/template';
import { isPlainText } from '@/cards/kit/text/plain-text';
import { isEntityId } from '@/home-assistant/entity';
import { uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { RENAME_OPTIONS, renamed, renameField } from './rename';
import { included, withoutExcluded } from './select';
import { paged, SORT_OPTIONS, sorted, sortField } from './sort';

const filters = listField(v.anyRecord);
const schema = v.object({
  card: recordField,
  card_param: textField,
  entities: rawField,
  filter: optional(v.object({ template: rawField, include: filters, exclude: filters })),
  sort: sortField,
  rename: renameField,
  unique: rawField,
  show_empty: flagField,
  else: recordField,
});

type AutoConfig = v.InferOutput<typeof schema>;

const style = 'uix_entity_icon_styling';
const arranging = { sort: SORT_OPTIONS, rename: RENAME_OPTIONS };
const filterOptions = { followed: '*', nested: arranging, style };

/** The fork that carries on Thomas Lovén's card. Its template may read any key of the config. */
const upstream: Upstream = {
  project: 'Lint-Free-Technology/lovelace-auto-entities',
  release: '2.10.0',
  options: {
    style,
    followed: '*',
    nested: {
      ...arranging,
      filter: { followed: 'template', nested: { include: filterOptions, exclude: filterOptions } },
    },
  },
};

export const autoEntitiesCard: CardKind = adapt(upstream, (raw, context) => {
  const config = v.parse(schema, raw);
  const title = [config.card?.title].find(isPlainText);
  return expanding(context, (spend) => {
    const fromTemplate = templateEntries(raw, config, context);
    const entries = entriesOf(config, fromTemplate ?? [], context, spend);
    if (!entries.every(isRule)) {
      const list = { [config.card_param || 'entities']: entries };
      return wrapped(context.card({ type: 'entities', ...list, ...config.card }));
    }
    if (config.else) return wrapped(context.card(config.else));
    return config.show_empty === false ? null : emptyCard(context, title, !fromTemplate);
  });
});

/** Undefined until the server has rendered the template. */
function templateEntries(
  raw: RawConfig,
  { filter }: AutoConfig,
  context: CardContext,
): RawConfig[] | undefined {
  if (!isTemplate(filter?.template)) return [];
  const { value, error } = rendered(context, filter.template, { config: raw });
  if (error) throw new LeftToServer();
  if (value === undefined) return undefined;
  if (typeof value !== 'string') return asEntries(value);
  // The server leaves as text what it cannot read as a list, and pieces of that are no entities.
  return asEntries(value.split(/[\s,]+/).filter(isEntityId));
}

function asEntries(listed: unknown): RawConfig[] {
  return [listed].flat().map(withEntityKey).filter(isRecord);
}

function entriesOf(
  config: AutoConfig,
  fromTemplate: RawConfig[],
  context: CardContext,
  spend: Spend,
): RawConfig[] {
  const { filter, sort = [], unique } = config;
  const found = (filter?.include ?? []).flatMap((each) => filterEntries(each, context, spend));
  const all = [...asEntries(config.entities), ...fromTemplate, ...found];
  const kept = withoutExcluded(all, filter?.exclude ?? [], context);
  const ordered = sorted(
    kept.map((entry) => renamed(entry, config.rename, context)),
    sort,
    context,
  );
  const distinct = unique ? uniqBy(ordered, (entry) => identityOf(entry, unique, context)) : ordered;
  return withoutIdleRules(paged(distinct, sort));
}

/** `unique` may name an attribute. An entry that has nothing to compare is like no other. */
function identityOf(entry: RawConfig, unique: unknown, { home }: CardContext): unknown {
  if (!isEntityId(entry.entity)) return Symbol();
  if (typeof unique !== 'string') return JSON.stringify(entry);
  if (unique === 'entity') return entry.entity;
  const entity = home.state(entry.entity);
  return JSON.stringify(entity && attributeAt(entity, unique)) ?? Symbol();
}

/** A divider stands only between two entries, and a section does not repeat the one just before it. */
function withoutIdleRules(entries: RawConfig[]): RawConfig[] {
  const isEntry = (each: RawConfig | undefined): boolean => !!each && !isRule(each);
  return entries
    .filter(({ type }, at) => type !== 'divider' || entries[at - 1]?.type !== type)
    .filter(({ type }, at, all) => type !== 'divider' || (isEntry(all[at - 1]) && isEntry(all[at + 1])))
    .filter(({ type, label }, at, all) => {
      const before = all[at - 1];
      return type !== 'section' || before?.type !== type || before.label !== label;
    });
}

function isRule({ type }: RawConfig): boolean {
  return type === 'section' || type === 'divider';
}

/** A filter with a `type` is no filter but a row, such as a divider. */
function filterEntries(filter: RawConfig, context: CardContext, spend: Spend): RawConfig[] {
  if (filter.type !== undefined) return [filter];
  const options = v.parse(recordField, filter.options) ?? {};
  if (options.eval_js) throw new LeftToServer();
  const sort = v.parse(sortField, filter.sort) ?? [];
  const rename = v.parse(renameField, filter.rename);
  const entries = included(filter, context).map(({ entityId }) =>
    renamed({ entity: entityId }, rename, context),
  );
  return paged(sorted(entries, sort, context), sort).map((entry) => {
    const own = mapTexts(options, (text) => text.replaceAll('this.entity_id', String(entry.entity)), spend);
    return { ...entry, ...(own as RawConfig) };
  });
}
