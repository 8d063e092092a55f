import { defineCard, type CardContext, type CardKind, type RawConfig } from '@/cards/core/card';
import { adapt, followedOptions, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, listField, numberField, rawField, recordField, textField } from '@/cards/core/fields';
import { entitySymbol, type Cell } from '@/cards/custom/shared/cells';
import { compares } from '@/cards/custom/shared/comparison';
import { roomLayout } from '@/cards/custom/shared/room-layout';
import { formattedValue } from '@/cards/custom/shared/value-format';
import { linkControl } from '@/cards/kit/actions/link';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityList } from '@/cards/kit/entities/entity-list';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { toggleControl } from '@/entities/actions';
import { friendlyName } from '@/entities/name';
import { quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { opaque } from '@/scene/color';

const schema = v.object({
  heading: listField(v.string()),
  background: rawField,
  link: textField,
  row_size: rawField,
  entities: entityList(v.looseObject({ entity: v.string() })),
});

const entrySchema = v.object({
  attribute: textField,
  value: textField,
  unit: rawField,
  name: rawField,
  icon: textField,
  color: rawField,
  size: rawField,
  domain: textField,
  action: recordField,
});

/** An entry of `map_state` can set any of these too. */
const ENTRY_OPTIONS: Options = {
  followed: 'entity when map_state attribute value unit name icon color size domain action',
  unsupported: 'type image error state attributes',
};

const upstream: Upstream = {
  project: 'nervetattoo/banner-card',
  release: '0.13.0',
  options: {
    followed: 'heading background link row_size',
    nested: { entities: ENTRY_OPTIONS },
    style: 'color',
  },
};

const SWITCHED = ['light', 'switch', 'input_boolean'];
const isIcon = (value: string | undefined): boolean => /^(mdi|hass|fa[sbr]):/.test(value ?? '');

/** banner-card: a coloured heading that may link to a view, above a grid of entities. */
export const bannerCard: CardKind = adapt(
  upstream,
  defineCard(schema, ({ heading = [], entities = [], link, ...config }, context) => {
    const cells = entities.flatMap((entry) => {
      const entity = readEntity(context, entry.entity);
      return entity && isShown(context, entity, entry.when) ? cellOf(context, entity, entry) : [];
    });
    const title = heading.filter((part) => !isIcon(part)).join(' ');
    if (heading.length === 0 && cells.length === 0) return null;
    return roomLayout(context, {
      title,
      icon: heading.find(isIcon),
      ground: opaque(cssColor(context.theme, config.background) ?? context.theme.primary),
      control: link ? linkControl(context, link, title) : undefined,
      groups: [cells],
      across: config.row_size === 'auto' ? cells.length : (v.parse(numberField, config.row_size) ?? 3),
    });
  }),
);

function cellOf(context: CardContext, entity: EntityState, listed: RawConfig): Cell {
  const { entityId } = entity;
  const mapped = lookUp(v.parse(recordField, listed.map_state), entity.state);
  const entry = v.parse(entrySchema, {
    ...listed,
    ...(isRecord(mapped) ? followedOptions(ENTRY_OPTIONS, mapped) : mapped ? { value: mapped } : {}),
  });
  const name = entry.name === undefined ? friendlyName(entity) : v.parse(textField, entry.name);
  const spoken = name || friendlyName(entity);
  const ownUnit = (entry.attribute || entry.value) && textAttribute(entity, 'unit_of_measurement');
  const unit = entry.unit === false ? false : (v.parse(textField, entry.unit) ?? ownUnit);
  const state = formattedValue(context, entity, { attribute: entry.attribute, unit });
  const span = entry.size === 'full' ? Infinity : v.parse(numberField, entry.size);
  if (!entry.action && !entry.attribute && SWITCHED.includes(entry.domain ?? domainOf(entityId))) {
    const control = toggleControl(context, entity, spoken);
    return { name, span, control, ...entitySymbol(context, entity, entry.icon) };
  }
  const { service, ...data } = entry.action ?? {};
  const action = service && { action: 'perform-action', service, data: { entity_id: entityId, ...data } };
  const icon = entry.icon ?? (isIcon(entry.value) ? entry.value : undefined);
  return {
    name,
    span,
    icon,
    color: cssColor(context.theme, entry.color),
    value: icon
      ? undefined
      : entry.value
        ? quantity(context.locale, entry.value, unit || undefined).text
        : state,
    control: spokenControl(context, action, { entityId, name: spoken, state }),
  };
}

function isShown({ home }: CardContext, own: EntityState, when: unknown): boolean {
  if (!when) return true;
  const { state, entity: otherId, attributes } = isRecord(when) ? when : ({ state: when } as RawConfig);
  const entity = typeof otherId === 'string' ? home.state(otherId) : own;
  return (
    !!entity &&
    (state === undefined || meets(entity.state, state)) &&
    Object.entries(v.parse(recordField, attributes) ?? {}).every(([key, wanted]) =>
      meets(lookUp(entity.attributes, key), wanted),
    )
  );
}

/** A value, or a list of values that may start with an operator. */
function meets(actual: unknown, wanted: unknown): boolean {
  const [first, ...others] = [wanted].flat();
  const operator = Array.isArray(wanted) && /^([<>]|!?=)$/.test(String(first)) ? String(first) : undefined;
  const holds = (value: unknown): boolean => compares(actual, operator ?? '=', value);
  return operator === '!=' ? others.every(holds) : (operator ? others : [wanted].flat()).some(holds);
}
