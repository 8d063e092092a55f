import { actionControl } from '@/entities/actions';
import { hasNoValue } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import { textWidth } from '@/scene/measure';
import { centred } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import type { Subject } from '../../controls/subject';
import { flagField, isRecord, optional, rawField, textField } from '../../fields';
import { controlArea } from '../../parts/control';
import { entityList } from '../../parts/entity-list';
import { BADGE_SIZE, stateBadge } from '../../parts/state-badge';
import { joinedEnds, textEnd } from '../ends';
import { entityRow, entityRowSchema } from '../entity-row';
import { defineRow, type RowContext, type RowKind } from '../row';
import type { RowEnd } from '../row-layout';
import { toggleEnd } from '../rows/devices';
import { formattedValue, rawValue } from './multiple-entity-format';

const textOrOff = optional(z.union([z.literal(false), textField]));
const valueFields = { attribute: textField, unit: textOrOff, format: textField, toggle: flagField };

const itemSchema = z.object({
  ...valueFields,
  entity: textField,
  name: textOrOff,
  icon: optional(z.union([z.boolean(), z.string()])),
  state_color: flagField,
  hide_unavailable: flagField,
  hide_if: rawField,
  default: textField,
  tap_action: rawField,
});

const schema = z.extend(entityRowSchema, {
  ...valueFields,
  show_state: flagField,
  state_header: textField,
  entities: entityList(itemSchema),
});

type Item = z.output<typeof itemSchema>;

const HEADER_HEIGHT = 14;
const VALUE_HEIGHT = 32;
const KEYWORD = /^(entity-id|last-(changed|updated|triggered)|(tilt-)?position|brightness)$/;

export const multipleEntityRow: RowKind = defineRow(schema, (config, context) => {
  const info = config.secondary_info;
  const isKeyword = typeof info === 'string' && KEYWORD.test(info);
  return entityRow(context, { ...config, secondary_info: isKeyword ? info : undefined }, (subject) => {
    const main = config.toggle
      ? toggleEnd(subject)
      : textEnd(context.theme, formattedValue(context, subject.entity, config));
    const ends = [
      ...(config.entities ?? []).flatMap((item) => itemEnd(context, subject, item) ?? []),
      ...(config.show_state === false ? [] : [headed(context.theme, config.state_header, main)]),
    ];
    return {
      end: joinedEnds(ends),
      secondary: isRecord(info)
        ? secondaryOf(context, subject, itemSchema.parse(info))
        : textField.parse(info),
    };
  });
});

function isHidden(entity: EntityState, { attribute, hide_unavailable, hide_if }: Item): boolean {
  const value = rawValue(entity, attribute);
  if (hide_unavailable && (value == null || hasNoValue(entity.state) || hasNoValue(String(value))))
    return true;
  const rule = isRecord(hide_if) ? hide_if : { value: hide_if };
  return (
    Number(value) > Number(rule.above) ||
    Number(value) < Number(rule.below) ||
    [rule.value ?? []].flat().some((each) => String(each) === String(value))
  );
}

/** An item without an entity is about the row's own, and goes without a name. */
function resolved(context: RowContext, main: Subject, item: Item): { entity?: EntityState; header?: string } {
  const entity = item.entity ? readEntity(context, item.entity) : main.entity;
  const usual = entity && item.entity ? entityName(context, entity) : undefined;
  return {
    entity: entity && !isHidden(entity, item) ? entity : undefined,
    header: (item.name ?? usual) || undefined,
  };
}

function secondaryOf(context: RowContext, main: Subject, item: Item): string | undefined {
  const { entity, header } = resolved(context, main, item);
  return entity && [header, formattedValue(context, entity, item)].filter(Boolean).join(' ');
}

function itemEnd(context: RowContext, main: Subject, item: Item): RowEnd | undefined {
  const { theme } = context;
  const { entity, header } = resolved(context, main, item);
  if (!entity)
    return item.default === undefined ? undefined : headed(theme, header, textEnd(theme, item.default));
  const name = header ?? entityName(context, entity);
  if (item.toggle) return headed(theme, header, toggleEnd({ s: context, entity, name }));

  const badge = {
    icon: item.icon === true ? undefined : item.icon || undefined,
    state_color: item.state_color,
  };
  const face: RowEnd = item.icon
    ? { width: BADGE_SIZE, height: 28, draw: (area) => stateBadge(context, entity, badge, centred(area, 28)) }
    : textEnd(theme, formattedValue(context, entity, item));
  const end = headed(theme, header, face);
  const control = item.tap_action
    ? actionControl(context, item.tap_action, entity.entityId, name)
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
    leastWidth: Math.max(end.leastWidth ?? end.width, Math.min(32, textWidth(header, style))),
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
