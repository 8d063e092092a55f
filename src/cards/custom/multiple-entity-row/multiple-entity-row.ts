import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { flagField, isRecord, optional, rawField, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { RowContext, RowKind } from '@/cards/core/row';
import { formattedValue, rawValue, type ValueConfig } from '@/cards/custom/shared/value-format';
import { controlArea } from '@/cards/kit/actions/control';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import { entityList } from '@/cards/kit/entities/entity-list';
import { BADGE_SIZE, stateBadge } from '@/cards/kit/entities/state-badge';
import { holdsScript } from '@/cards/kit/templates/holds-script';
import { isTemplate } from '@/cards/kit/templates/template';
import { joinedEnds, textEnd } from '@/cards/rows/ends';
import { entityRow, entityRowSchema } from '@/cards/rows/entity-row';
import { defineRow } from '@/cards/rows/row';
import type { RowEnd } from '@/cards/rows/row-layout';
import { actionControl } from '@/entities/actions';
import { attributeText } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { timerText } from '@/entities/timer';
import { domainOf, isEntityId, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { textWidth } from '@/scene/measure';
import { centred } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { aimed, switchEnd } from './taps';

const textOrOff = optional(v.union([v.literal(false), textField]));
const valueFields = {
  attribute: textField,
  unit: textOrOff,
  format: textField,
  toggle: flagField,
  hide_unavailable: flagField,
  hide_if: rawField,
  default: textField,
  state_icon: recordField,
};

const itemSchema = v.object({
  ...valueFields,
  entity: textField,
  name: rawField,
  color: rawField,
  icon: optional(v.union([v.boolean(), v.string()])),
  state_color: flagField,
  tap_action: rawField,
});

const schema = v.object({
  ...entityRowSchema.entries,
  ...valueFields,
  show_state: flagField,
  show_state_first: flagField,
  state_header: textField,
  entities: entityList(itemSchema),
});

type Item = v.InferOutput<typeof itemSchema>;

const HEADER_HEIGHT = 14;
const VALUE_HEIGHT = 32;
/** A caption that is longer is shortened before the values take a line of their own. */
const LONG_HEADER = 48;
const KEYWORD = /^(entity-id|last-(changed|updated|triggered)|(tilt-)?position|brightness)$/;

const valueOptions: Options = {
  followed: `entity name icon state_icon color state_color attribute unit format toggle hide_unavailable hide_if
    default tap_action`,
  style: 'icon_color styles hold_action double_tap_action',
  unsupported: 'template vars',
};

const upstream: Upstream = {
  project: 'benct/lovelace-multiple-entity-row',
  release: '4.13.2-beta.2',
  options: {
    ...valueOptions,
    followed: `${valueOptions.followed} image time_format show_state show_state_first state_header`,
    nested: { entities: valueOptions, secondary_info: valueOptions },
    style: `${valueOptions.style} column wrap align reserve_header name_gap`,
  },
};

/** Jinja may stand in most of its options, with variables of the row's own. */
export const multipleEntityRow = adapt(upstream, (config, context: RowContext) => {
  if (holdsScript(config, (value, key) => key !== 'color' && isTemplate(value))) throw new LeftToServer();
  return plainRow({ ...config, format: config.format ?? config.time_format }, context);
});

const plainRow: RowKind = defineRow(schema, (config, context) => {
  const info = config.secondary_info;
  const isKeyword = typeof info === 'string' && KEYWORD.test(info);
  const row = {
    ...config,
    name: config.name === false ? '' : config.name || undefined,
    icon: stateIcon(config, context.home.state(config.entity)) ?? config.icon,
    secondary_info: isKeyword ? info : undefined,
    tap_action: aimed(context, config.tap_action),
  };
  return entityRow(context, row, (subject) => {
    const main = isHidden(context, subject.entity, config)
      ? textEnd(context.theme, config.default ?? '')
      : config.toggle
        ? switchEnd(subjectOf(context, subject.entity, subject.name), config.tap_action)
        : textEnd(context.theme, valueOf(context, subject.entity, config));
    const items = (config.entities ?? []).flatMap((item) => itemEnd(context, subject, item) ?? []);
    const own = config.show_state === false ? [] : [headed(context.theme, config.state_header, main)];
    const ends = config.show_state_first ? [...own, ...items] : [...items, ...own];
    return {
      end: joinedEnds(ends),
      secondary: isRecord(info)
        ? secondaryOf(context, subject, v.parse(itemSchema, info))
        : v.parse(textField, info),
    };
  });
});

function stateIcon(
  { state_icon: icons }: Pick<Item, 'state_icon'>,
  entity?: EntityState,
): string | undefined {
  return v.parse(textField, lookUp(icons, entity?.state)) || undefined;
}

/** Without a format or a unit, a value is worded as the frontend words it. */
function valueOf(context: RowContext, entity: EntityState, config: ValueConfig): string {
  const { attribute, format, unit } = config;
  if (hasNoValue(entity.state) && !attribute?.startsWith('last')) return stateText(context, entity);
  if (!attribute && domainOf(entity.entityId) === 'timer') return timerText(context, entity);
  const isPlain = attribute && !format && unit === undefined && lookUp(entity.attributes, attribute) != null;
  return isPlain ? attributeText(context, entity, attribute) : formattedValue(context, entity, config);
}

function isHidden(
  { home }: RowContext,
  entity: EntityState,
  item: Pick<Item, 'attribute' | 'hide_unavailable' | 'hide_if'>,
): boolean {
  const { attribute, hide_unavailable, hide_if } = item;
  const own = rawValue(entity, attribute);
  if (hide_unavailable && (own == null || hasNoValue(entity.state) || hasNoValue(String(own)))) return true;
  const rule = isRecord(hide_if) ? hide_if : { value: hide_if };
  const source = isEntityId(rule.entity) ? home.state(rule.entity) : entity;
  const value =
    rule.entity || rule.attribute ? source && rawValue(source, v.parse(textField, rule.attribute)) : own;
  return (
    Number(value ?? NaN) > Number(rule.above ?? NaN) ||
    Number(value ?? NaN) < Number(rule.below ?? NaN) ||
    [rule.value]
      .flat()
      .some((each) => each !== undefined && each === (typeof each === 'number' ? Number(value) : value))
  );
}

/** An item without an entity is about the row's own, and goes without a name. */
function resolved(context: RowContext, main: Subject, item: Item): { entity?: EntityState; header?: string } {
  const entity = item.entity ? readEntity(context, item.entity) : main.entity;
  const name =
    entity && item.entity && item.name !== false
      ? entityName(context, entity, item.name || undefined)
      : item.name;
  return {
    entity: entity && !isHidden(context, entity, item) ? entity : undefined,
    header: v.parse(textField, name)?.trim() || undefined,
  };
}

function secondaryOf(context: RowContext, main: Subject, item: Item): string | undefined {
  const { entity, header } = resolved(context, main, item);
  return entity && [header, valueOf(context, entity, item)].filter(Boolean).join(' ');
}

function itemEnd(context: RowContext, main: Subject, item: Item): RowEnd | undefined {
  const { theme } = context;
  const { entity, header } = resolved(context, main, item);
  if (!entity)
    return item.default === undefined ? undefined : headed(theme, header, textEnd(theme, item.default));
  const name = header ?? entityName(context, entity);
  const isIcon = item.icon || item.state_icon;
  if (item.toggle && !isIcon)
    return headed(theme, header, switchEnd({ env: context, entity, name }, item.tap_action));

  const badge = {
    icon: stateIcon(item, entity) ?? v.parse(textField, item.icon || undefined),
    color: item.color,
    state_color: item.state_color,
  };
  const face: RowEnd = isIcon
    ? { width: BADGE_SIZE, height: 28, draw: (area) => stateBadge(context, entity, badge, centred(area, 28)) }
    : textEnd(theme, valueOf(context, entity, item));
  const end = headed(theme, header, face);
  const control = item.tap_action
    ? actionControl(context, aimed(context, item.tap_action), entity.entityId, name)
    : undefined;
  if (!control) return end;
  return { ...end, hasControls: true, draw: (area) => [...end.draw(area), ...controlArea(area, control, 8)] };
}

/** The end with a small caption over it. */
function headed(theme: Theme, header: string | undefined, end: RowEnd): RowEnd {
  if (!header) return end;
  const style = { size: 10, color: theme.secondaryText, align: 'center' } as const;
  const height = HEADER_HEIGHT + VALUE_HEIGHT;
  return {
    ...end,
    width: Math.max(end.width, textWidth(header, style)),
    leastWidth: Math.max(end.leastWidth ?? end.width, Math.min(LONG_HEADER, textWidth(header, style))),
    height,
    spoken: end.spoken && `${header} ${end.spoken}`,
    draw(area) {
      const both = centred(area, area.width, height);
      const below = { ...both, y: both.y + HEADER_HEIGHT, height: VALUE_HEIGHT };
      return [
        text({ ...both, height: HEADER_HEIGHT }, header, style),
        ...end.draw(centred(below, Math.min(end.width, area.width), VALUE_HEIGHT)),
      ];
    },
  };
}
