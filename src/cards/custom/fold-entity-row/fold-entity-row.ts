import type { RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import {
  flagField,
  isRecord,
  listField,
  numberField,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { layered, padded, stacked } from '@/cards/kit/layout/block';
import { defineRow, ROW_GAP, ROW_HEIGHT } from '@/cards/rows/row';
import { textListAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { icon } from '@/scene/icon';
import { rect, tapArea } from '@/scene/shapes';

const upstream: Upstream = {
  project: 'thomasloven/lovelace-fold-entity-row',
  release: '2.3.2',
  options: {
    followed: 'head entity entities items group_config open clickable padding state_color',
    style: 'mute',
  },
};

const schema = v.object({
  head: rawField,
  entity: textField,
  entities: listField(v.unknown()),
  items: listField(v.unknown()),
  group_config: recordField,
  open: flagField,
  clickable: flagField,
  padding: numberField,
  state_color: flagField,
});

const CHEVRON_ROOM = 40;

/** A widget keeps no state for a fold, so it stays as the config has it, and a closed one opens the server. */
export const foldEntityRow = adapt(
  upstream,
  defineRow(schema, (config, context) => {
    const { theme, locale, home } = context;
    const configured = (row: unknown, shared?: RawConfig): unknown => {
      const own = withEntityKey(row);
      return isRecord(own) ? { state_color: config.state_color, ...shared, ...own } : own;
    };
    const headConfig = configured(config.entity || config.head);
    // A tap on a clickable head only folds, whatever its own action is.
    const folds = config.clickable && isRecord(headConfig) && { ...headConfig, tap_action: undefined };
    const head = headConfig ? context.row(folds || headConfig) : null;
    const isOpen = config.open || !head;
    const group =
      isRecord(headConfig) && typeof headConfig.entity === 'string'
        ? home.state(headConfig.entity)
        : undefined;
    const members = config.entities ?? config.items ?? (group ? textListAttribute(group, 'entity_id') : []);
    const rows = (isOpen ? members : []).flatMap(
      (row) => context.row(configured(row, config.group_config)) ?? [],
    );

    return (width, isFirst) => {
      const indent = head ? Math.min(Math.max(0, config.padding ?? 24), width / 8) : 0;
      const inside = rows.map((row) => padded(row(width - indent), { left: indent }));
      if (!head) return stacked(inside, ROW_GAP);
      if (isOpen) return stacked([{ ...head(width, isFirst), keepWithNext: true }, ...inside], ROW_GAP);
      const line = { ...head(width - CHEVRON_ROOM, isFirst), width, keepWithNext: false };
      const height = Math.min(line.height, ROW_HEIGHT);
      const area = rect(width - CHEVRON_ROOM + 8, line.height - height, CHEVRON_ROOM, height);
      return layered(
        line,
        [],
        [
          icon(area, 'chevron-down', theme.secondaryText),
          tapArea(area, locale.t('list.row.unfold'), { kind: 'open' }, 8),
        ],
      );
    };
  }),
);
