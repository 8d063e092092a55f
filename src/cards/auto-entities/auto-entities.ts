import { isEntityId } from '@/home-assistant/entity';
import { uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { wrapped } from '../conditional/conditional';
import { flagField, isRecord, listField, optional, rawField, recordField, textField } from '../fields';
import { withEntityKey } from '../parts/entity-list';
import { expanding, mapTexts, type Spend } from '../parts/expansion';
import { noticeCard } from '../parts/notice';
import { isPlainText } from '../parts/plain-text';
import { isTemplate, rendered } from '../parts/template';
import { LeftToServer } from '../placeholder/left-to-server';
import { included, withoutExcluded } from './select';
import { paged, sorted, sortField } from './sort';

const filters = listField(v.anyRecord);
const schema = v.object({
  card: recordField,
  card_param: textField,
  entities: rawField,
  filter: optional(v.object({ template: rawField, include: filters, exclude: filters })),
  sort: sortField,
  unique: rawField,
  show_empty: flagField,
  else: recordField,
});

type AutoConfig = v.InferOutput<typeof schema>;

export const autoEntitiesCard: CardKind = (raw, context) => {
  const config = v.parse(schema, raw);
  const title = [config.card?.title].find(isPlainText);
  const resolve: CardKind = () =>
    expanding(context, (spend) => {
      const fromTemplate = templateEntries(raw, config, context);
      const entries = entriesOf(config, fromTemplate ?? [], context, spend);
      if (entries.some(({ type }) => type !== 'section' && type !== 'divider')) {
        const list = { [config.card_param || 'entities']: entries };
        return wrapped(context.card({ type: 'entities', ...config.card, ...list }));
      }
      if (config.else) return wrapped(context.card(config.else));
      return config.show_empty === false ? null : emptyCard(context, title, !fromTemplate);
    });
  return resolve({ ...raw, title }, context);
};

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
  const ordered = sorted(withoutExcluded(all, filter?.exclude ?? [], context), sort, context);
  const identity = (entry: RawConfig): unknown =>
    unique === 'entity' ? entry.entity : JSON.stringify(entry);
  return paged(unique ? uniqBy(ordered, identity) : ordered, sort);
}

/** A filter with a `type` is no filter but a row, such as a divider. */
function filterEntries(filter: RawConfig, context: CardContext, spend: Spend): RawConfig[] {
  if (filter.type !== undefined) return [filter];
  const options = v.parse(recordField, filter.options) ?? {};
  if (options.eval_js) throw new LeftToServer();
  const sort = v.parse(sortField, filter.sort) ?? [];
  const entries = included(filter, context).map(({ entityId }) => ({ entity: entityId }));
  return paged(sorted(entries, sort, context), sort).map(({ entity }) => {
    const own = mapTexts(options, (text) => text.replaceAll('this.entity_id', String(entity)), spend);
    return { entity, ...(own as RawConfig) };
  });
}

export function emptyCard(context: CardContext, title: string | undefined, isLoading: boolean = false): Card {
  const { t } = context.locale;
  const detail = t(isLoading ? 'card.loading' : 'custom.nothingMatches');
  return noticeCard(context, { icon: 'filter-outline', title: title ?? t('custom.list'), detail });
}
