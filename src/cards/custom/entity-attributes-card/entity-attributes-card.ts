import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { listField, textField } from '@/cards/core/fields';
import { patternTest } from '@/cards/custom/shared/pattern';
import { tableCard } from '@/cards/custom/shared/table-card';
import { asText } from '@/cards/kit/templates/template';
import { everyListed, statesOf } from '@/entities/inventory';
import { quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const pattern = v.preprocess(
  (each) => (typeof each === 'string' ? { key: each } : each),
  v.object({ key: v.string(), name: textField, unit: textField }),
);

const schema = v.object({
  title: textField,
  heading_name: textField,
  heading_state: textField,
  filter: v.object({ include: listField(pattern), exclude: listField(pattern) }),
});

type Pattern = v.InferOutput<typeof pattern>;

const keyTest = ({ key }: Pattern): ((path: string) => boolean) =>
  patternTest(key) ?? ((path) => path === key);

/** The entities whose ids fit what stands before a plain glob's first star. */
function candidates(context: CardContext, { key }: Pattern): EntityState[] {
  const entityId = key.split('.').slice(0, 2).join('.');
  if (isEntityId(entityId)) return [readEntity(context, entityId) ?? []].flat();
  const start = new RegExp(`^${/^([\w.]*)\*[\w.*]*$/.exec(key)?.[1] ?? ''}`);
  return statesOf(
    context.home,
    everyListed(context.home).filter(({ id }) => start.test(id)),
  );
}

const attributesTable: CardKind = defineCard(
  schema,
  ({ filter: { include = [], exclude = [] }, ...config }, context) => {
    const excluded = exclude.map(keyTest);
    const rows = new Map<string, string[]>();
    for (const each of include) {
      const matches = keyTest(each);
      for (const entity of candidates(context, each))
        for (const attribute of Object.keys(entity.attributes).sort()) {
          const path = `${entity.entityId}.${attribute}`;
          if (!matches(path) || excluded.some((test) => test(path))) continue;
          const written = [entity.attributes[attribute]].flat().map((item) => asText(item) ?? '—');
          const value = quantity(context.locale, written.join(', '), each.unit).text;
          rows.set(path, [each.name ?? attribute.replace(/_/g, ' '), value]);
        }
    }
    return tableCard(context, {
      title: config.title,
      columns: [{ name: config.heading_name ?? '' }, { name: config.heading_state ?? '', align: 'right' }],
      rows: [...rows.values()].map((cells) => ({ cells })),
    });
  },
);

/** entity-attributes-card: the attributes that match keys such as `climate.hall.*`. */
export const entityAttributesCard = adapt(
  {
    project: 'custom-cards/entity-attributes-card',
    release: '0.1.2',
    options: { followed: 'title heading_name heading_state filter', style: 'card_mod' },
  },
  attributesTable,
);
