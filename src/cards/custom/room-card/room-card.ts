import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { adapt, followedOptions, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, listField, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { entitySymbol, type Cell } from '@/cards/custom/shared/cells';
import { compares } from '@/cards/custom/shared/comparison';
import { roomLayout } from '@/cards/custom/shared/room-layout';
import { formattedValue, rawValue } from '@/cards/custom/shared/value-format';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityList } from '@/cards/kit/entities/entity-list';
import { column } from '@/cards/kit/layout/arrangements';
import { resolveAll } from '@/cards/kit/layout/container';
import { friendlyName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

const records = listField(v.anyRecord);
const entries = entityList(v.anyRecord);
const valueSchema = v.object({ attribute: textField, unit: textField, format: textField });

const SHARED = 'entity icon attribute unit toggle show_icon show_state tap_action';
const STYLE = 'styles state_color hold_action double_tap_action';
const choices = {
  format: `relative total date time datetime brightness duration duration-m kilo invert position precision0
    precision1 precision2 precision3 precision4 precision5 precision6 precision7 precision8 precision9`,
};
/** Of an entity, once it has those of its template. */
const ENTRY_OPTIONS: Options = {
  followed: `${SHARED} name show_name hide_if hide_unavailable`,
  choices,
  style: STYLE,
};

const upstream: Upstream = {
  project: 'marcokreeft87/room-card',
  release: '1.08.04',
  options: {
    followed: `${SHARED} title hide_title entities info_entities templates cards`,
    choices,
    nested: { rows: { followed: 'entities hide_if', style: 'content_alignment' } },
    style: `${STYLE} card_styles content_alignment`,
  },
};

const OPERATORS = { equals: '=', not_equals: '!=', above: '>', below: '<' };

/** room-card: a room's title, its readings and rows of its devices, with any cards of its own below. */
export const roomCard: CardKind = adapt(upstream, resolve);

function resolve(config: RawConfig, context: CardContext): Card | null {
  const own = readEntity(context, v.parse(textField, config.entity) ?? '');
  const cards = (v.parse(records, config.cards) ?? []).filter((card) => {
    const entity = context.home.state(String(card.entity));
    const isInState = !card.show_states || [card.show_states].flat().includes(entity?.state ?? '');
    return isInState && !isHidden(context, card, entity);
  });
  if (cards.length > 0) return column(resolveAll([{ ...config, cards: [] }, ...cards], context));

  const cellsOf = (listed: unknown, isReading: boolean): Cell[] =>
    (v.parse(entries, listed) ?? []).flatMap((entry) =>
      cellOf(context, followedOptions(ENTRY_OPTIONS, withTemplate(entry, config)), isReading),
    );
  const rows = v.parse(records, config.rows)?.filter((row) => !isHidden(context, row)) ?? [config];
  const title = config.hide_title ? undefined : words(config.title);
  const name = title ?? (own ? friendlyName(own) : context.locale.t('action.dashboard'));
  const icon = iconOf(context, config, own);
  const symbol = own && config.show_icon !== false ? entitySymbol(context, own, icon) : undefined;
  // The card's own entity is a reading, unless it is the title's icon.
  const isIconOnly =
    config.icon || config.show_icon === true || v.parse(entries, config.entities)?.length === 0;
  const hasReading = !config.hide_title && !isIconOnly && config.show_state !== false;
  const main = hasReading ? cellOf(context, { ...config, show_name: false }, true) : [];
  const groups = [
    [...main, ...cellsOf(config.info_entities, true)],
    ...rows.map((row) => cellsOf(row.entities, false)),
  ];
  return roomLayout(context, {
    title: config.hide_title ? undefined : (title ?? (own && name)),
    icon: config.hide_title ? undefined : (symbol?.icon ?? icon),
    iconColor: symbol?.color,
    control: spokenControl(context, config.tap_action, { entityId: own?.entityId, name }),
    groups,
    across: Math.min(5, Math.max(3, ...groups.map((cells) => cells.length))),
  });
}

/** A title or a name that is a mapping holds JavaScript. */
function words(value: unknown): string | undefined {
  if (isRecord(value)) throw new LeftToServer();
  return v.parse(textField, value);
}

function withTemplate(entry: RawConfig, { templates }: RawConfig): RawConfig {
  const shared = entry.template && v.parse(records, templates)?.find(({ name }) => name === entry.template);
  return { ...(isRecord(shared) && v.parse(recordField, shared.template)), ...entry };
}

function cellOf(context: CardContext, entry: RawConfig, isReading: boolean): Cell[] {
  const entity = readEntity(context, v.parse(textField, entry.entity) ?? '');
  const isGone = entry.hide_unavailable && ['unavailable', 'unknown'].includes(entity?.state ?? '');
  if (!entity || isGone || isHidden(context, entry, entity)) return [];
  const name = words(entry.name) ?? friendlyName(entity);
  const state = formattedValue(context, entity, v.parse(valueSchema, entry));
  const isSwitch = isReading && entry.toggle === true;
  const hasIcon = isReading ? isSwitch || entry.show_icon === true : entry.show_icon !== false;
  const action = isSwitch ? { action: 'toggle' } : entry.tap_action;
  return [
    {
      ...(hasIcon && entitySymbol(context, entity, iconOf(context, entry, entity))),
      value: (isReading ? !hasIcon : entry.show_state) ? state : undefined,
      name: entry.show_name === false ? undefined : name,
      control: spokenControl(context, action, { entityId: entity.entityId, name, state }),
    },
  ];
}

function iconOf(context: CardContext, { icon }: RawConfig, entity?: EntityState): string | undefined {
  if (!isRecord(icon)) return v.parse(textField, icon);
  if (icon.state_on) return v.parse(textField, entity?.state === 'on' ? icon.state_on : icon.state_off);
  if (icon.conditions) return v.parse(textField, conditionsMet(context, icon, entity).at(-1)?.icon);
  if (v.parse(recordField, icon.template)?.icon) throw new LeftToServer();
  return undefined;
}

function isHidden(context: CardContext, { hide_if }: RawConfig, entity?: EntityState): boolean {
  return isRecord(hide_if) && conditionsMet(context, hide_if, entity).length > 0;
}

function conditionsMet({ home }: CardContext, { conditions }: RawConfig, own?: EntityState): RawConfig[] {
  return (v.parse(records, conditions) ?? []).filter(({ entity: id, attribute, condition, value }) => {
    const entity = typeof id === 'string' ? home.state(id) : own;
    const operator = lookUp(OPERATORS, String(condition)) ?? '';
    return entity && compares(rawValue(entity, v.parse(textField, attribute)), operator, value);
  });
}
