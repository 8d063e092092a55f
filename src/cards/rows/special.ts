import { conditionsMet } from '@/cards/core/conditions/conditions';
import { rawField, recordField, textField } from '@/cards/core/fields';
import type { RowKind } from '@/cards/core/row';
import { linkControl } from '@/cards/kit/actions/link';
import { plainIconColor } from '@/cards/kit/entities/state-badge';
import { CARD_PADDING } from '@/cards/kit/layout/block-card';
import { BODY_LINE } from '@/cards/kit/text/text-block';
import { actionControl } from '@/entities/actions';
import { attributeParts } from '@/entities/attribute-text';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { parseTime, timeText } from '@/entities/time-text';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { icon } from '@/scene/icon';
import { box, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { buttonStrip, stripSchema } from './button-strip';
import { TOGGLE_DOMAINS } from './devices';
import { pillEnd, textEnd } from './ends';
import { entityRow, entityRowSchema } from './entity-row';
import { defineRow } from './row';
import { rowLayout, type RowParts } from './row-layout';

const named = v.object({ name: textField, icon: textField });

function plainBadge(theme: Theme, name: string | undefined): RowParts['badge'] {
  return (area) => (name ? [icon(area, name, plainIconColor(theme))] : []);
}

export const attributeRow: RowKind = defineRow(
  v.object({ ...entityRowSchema.entries, attribute: v.string(), prefix: textField, suffix: textField }),
  (config, context) =>
    entityRow(context, config, ({ entity }, { attribute, prefix, suffix }) => {
      const format = config.time_format ?? config.format;
      const time = format ? parseTime(entity.attributes[attribute]) : undefined;
      const parts = attribute in entity.attributes ? attributeParts(context, entity, attribute) : undefined;
      const value =
        time === undefined ? ((suffix ? parts?.value : parts?.text) ?? '—') : timeText(context, time, format);
      return { end: textEnd(context.theme, [prefix, value, suffix].filter(Boolean).join(' ')) };
    }),
);

export const buttonRow: RowKind = defineRow(
  v.object({
    entity: textField,
    name: rawField,
    icon: textField,
    action_name: textField,
    tap_action: rawField,
  }),
  (config, context) => {
    const { theme, locale } = context;
    const entity = config.entity ? readEntity(context, config.entity) : undefined;
    const name = entity
      ? entityName(context, entity, config.name)
      : (v.parse(textField, config.name) ?? config.entity ?? '');
    const toggles = TOGGLE_DOMAINS.includes(domainOf(config.entity ?? ''));
    const action = config.tap_action ?? { action: toggles ? 'toggle' : 'more-info' };
    const control = actionControl(context, action, config.entity, name);
    return rowLayout(theme, {
      badge: plainBadge(theme, entity ? entityIcon(context, entity, config.icon) : config.icon),
      name,
      end: pillEnd(theme, { look: 'tinted', label: config.action_name || locale.t('list.row.run'), control }),
    });
  },
);

export const callServiceRow: RowKind = (config, context) => {
  const { action, service, data, service_data } = config;
  const tap_action = {
    action: 'perform-action',
    perform_action: action ?? service,
    data: data ?? service_data,
  };
  return buttonRow({ tap_action, ...config }, context);
};

export const buttonsRow: RowKind = defineRow(stripSchema, (config, context) => buttonStrip(context, config));

/** Casting needs a browser, so the row leads there. */
export const castRow: RowKind = defineRow(
  v.object({ ...named.entries, hide_if_unavailable: rawField }),
  (config, context) => {
    if (config.hide_if_unavailable) return null;
    const { theme, locale } = context;
    const name = config.name ?? locale.t('list.row.cast');
    return rowLayout(theme, {
      badge: plainBadge(theme, config.icon ?? 'television'),
      name,
      secondary: locale.t('card.opensOnServer'),
      control: actionControl(context, undefined, undefined, name),
    });
  },
);

export const conditionalRow: RowKind = defineRow(
  v.object({ conditions: rawField, row: v.optional(v.union([v.string(), recordField])) }),
  ({ conditions, row }, context) => (conditionsMet(conditions, context) ? context.row(row) : null),
);

export const dividerRow: RowKind =
  (_, { theme }) =>
  (width) => ({
    width,
    height: 1,
    nodes: [box(rect(0, 0, width, 1), { fill: theme.divider })],
    keepWithNext: true,
    lead: 1,
  });

export const sectionRow: RowKind = defineRow(
  v.object({ label: textField }),
  ({ label }, { theme }) =>
    (width, isFirst) => {
      const rule = rect(-CARD_PADDING, 8, width + 2 * CARD_PADDING, 1);
      const top = isFirst ? 0 : 25;
      const style = { size: 14, weight: 500, color: theme.text } as const;
      return {
        width,
        height: label ? top + BODY_LINE + 8 : isFirst ? 0 : 9,
        keepWithNext: true,
        lead: isFirst ? undefined : rule.y + rule.height,
        nodes: [
          ...(isFirst ? [] : [box(rule, { fill: theme.divider })]),
          ...(label ? [text(rect(8, top, width - 8, BODY_LINE), label, style)] : []),
        ],
      };
    },
);

export const textRow: RowKind = defineRow(
  v.object({ ...named.entries, text: textField }),
  (config, context) => {
    const { theme, locale } = context;
    const { name = '', text: value = '' } = config;
    return rowLayout(theme, {
      badge: plainBadge(theme, config.icon),
      name,
      end: textEnd(theme, value),
      control: { label: locale.t('entity.spoken', { name, state: value }), tap: { kind: 'open' } },
    });
  },
);

export const weblinkRow: RowKind = defineRow(
  v.object({ ...named.entries, url: v.string() }),
  (config, context) => {
    const { theme } = context;
    const { url, name = url } = config;
    return rowLayout(theme, {
      badge: plainBadge(theme, config.icon ?? 'link'),
      name,
      nameColor: theme.primary,
      control: linkControl(context, url, name),
    });
  },
);
