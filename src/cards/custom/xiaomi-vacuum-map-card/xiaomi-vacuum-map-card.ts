import { defineCard, type CardContext, type RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { actionButton, buttonRows } from '@/cards/custom/shared/control-tile';
import { helperAction } from '@/cards/custom/shared/early-action';
import { readingOf, type Reading } from '@/cards/custom/shared/readings';
import { commandRows, fanSpeeds, vacuumTile } from '@/cards/custom/shared/vacuum-tile';
import type { Button, ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { asText } from '@/cards/kit/templates/template';
import { readEntity } from '@/entities/read';
import { textListAttribute } from '@/home-assistant/entity';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { isKnownIcon } from '@/scene/icon';

/** These change what the card makes up for the vacuum's platform. */
const CHANGES_USUAL = 'replace_config remove';

const TILE: Options = {
  followed: 'entity attribute label unit multiplier precision translations conditions order',
  style: 'tile_id icon icon_source tooltip hold_action double_tap_action',
  unsupported: `${CHANGES_USUAL} internal_variable tap_action`,
};

const ICON: Options = {
  followed: `icon label tooltip tap_action conditions order entity available_values_attribute
    current_value_attribute value_translation_keys`,
  choices: { type: 'single menu' },
  style: 'icon_id menu_id icon_mapping hold_action double_tap_action',
  unsupported: CHANGES_USUAL,
};

const UPSTREAM: Upstream = {
  project: 'PiotrMachowski/lovelace-xiaomi-vacuum-map-card',
  release: '2.4.0',
  options: {
    followed: 'entity title append_icons internal_variables',
    nested: { map_source: { followed: 'camera', style: 'image crop' }, icons: ICON, tiles: TILE },
    // Most of these serve picking rooms, zones and floors on the map, which takes the server.
    style: `calibration_source vacuum_platform map_modes map_locked two_finger_pan clean_selection_on_start
      preset_name additional_presets activate activate_on_switch append_tiles action_handler_id language debug`,
    unsupported: 'conditions',
  },
};

const placing = { conditions: listField(v.anyRecord), order: numberField };

const iconSchema = v.object({
  ...placing,
  type: textField,
  icon: textField,
  label: textField,
  tooltip: textField,
  tap_action: rawField,
  entity: textField,
  available_values_attribute: textField,
  current_value_attribute: textField,
  value_translation_keys: recordField,
});

const tileSchema = v.object({
  ...placing,
  entity: v.string(),
  attribute: textField,
  label: textField,
  unit: textField,
  multiplier: numberField,
  precision: numberField,
  translations: recordField,
});

const schema = v.object({
  entity: entityField,
  title: textField,
  map_source: optional(v.object({ camera: textField })),
  internal_variables: recordField,
  append_icons: flagField,
  icons: listField(iconSchema),
  tiles: listField(tileSchema),
});

type Icon = v.InferOutput<typeof iconSchema>;

/** A tile with the config's own icons and tiles, but none of the tiles that the card finds by itself. */
export const vacuumMapCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) =>
    subjectCard(context, { entity: config.entity, name: config.title }, {}, (subject) => {
      const variables = {
        ...config.internal_variables,
        entity_id: config.entity,
        vacuum_entity_id: config.entity,
      };
      const shown = <Item extends Pick<Icon, 'conditions' | 'order'>>(items: Item[] = []): Item[] =>
        sortBy(items, [({ order }) => order ?? Infinity]).filter(({ conditions = [] }) =>
          conditions.every((condition) => isMet(context, condition, variables)),
        );
      const icons = shown(config.icons);
      const buttons = icons
        .filter(({ type }) => type !== 'menu')
        .map((icon) => iconButton(subject, icon, variables));
      return vacuumTile(context, subject, {
        controls: [
          ...(!config.icons || config.append_icons ? [...commandRows(subject), fanSpeeds(subject)] : []),
          ...buttonRows(buttons, 4),
          ...icons.filter(({ type }) => type === 'menu').map((icon) => menu(subject, icon, variables)),
        ],
        readings: shown(config.tiles).flatMap((tile) => tileReading(context, tile)),
        map: config.map_source?.camera,
      });
    }),
  ),
);

function valueOf(
  { home }: Pick<CardContext, 'home'>,
  entityId: unknown,
  attribute: unknown,
): string | undefined {
  const entity = home.state(String(entityId));
  return asText(attribute ? lookUp(entity?.attributes, String(attribute)) : entity?.state);
}

function isMet(context: CardContext, condition: RawConfig, variables: RawConfig): boolean {
  const { internal_variable: variable, entity, attribute, value, value_not } = condition;
  // A widget has no mode, repeats or selection that such a variable could tell.
  if (variable && !(String(variable) in variables)) throw new LeftToServer();
  const present = variable ? asText(variables[String(variable)]) : valueOf(context, entity, attribute);
  return value ? present === asText(value) : Boolean(value_not) && present !== asText(value_not);
}

/** An action that needs a variable which only the card knows opens the server. */
function filled(action: unknown, variables: RawConfig): unknown {
  const json = JSON.stringify(action ?? null).replace(/\[\[(\w+)\]\]/g, (written, name: string) => {
    const value = lookUp(variables, name);
    return typeof value === 'string' ? JSON.stringify(value).slice(1, -1) : written;
  });
  return /\[\[[a-z_]/i.test(json) ? undefined : helperAction(JSON.parse(json));
}

function iconButton(
  subject: Subject,
  { icon, label, tooltip, tap_action }: Icon,
  variables: RawConfig,
): Button {
  const name = label ?? tooltip ?? subject.name;
  return actionButton(
    subject,
    filled(tap_action, variables),
    isKnownIcon(icon) ? { icon } : { text: name },
    name,
  );
}

function menu(subject: Subject, config: Icon, variables: RawConfig): ControlModel | undefined {
  const entity = readEntity(subject.env, config.entity ?? '');
  if (!entity) return undefined;
  const present = valueOf(subject.env, entity.entityId, config.current_value_attribute);
  const options = textListAttribute(entity, config.available_values_attribute ?? '').map((value) => {
    const text = asText(lookUp(config.value_translation_keys, value)) ?? value;
    const action = filled(config.tap_action, { ...variables, entity_id: entity.entityId, value });
    return { ...actionButton(subject, action, { text }, text), selected: value === present };
  });
  return options.length > 0
    ? { kind: 'segments', title: config.tooltip ?? subject.name, options }
    : undefined;
}

function tileReading(context: CardContext, tile: v.InferOutput<typeof tileSchema>): Reading[] {
  const { multiplier } = tile;
  const word = asText(
    lookUp(tile.translations, valueOf(context, tile.entity, tile.attribute)?.toLowerCase()),
  );
  const scaled = multiplier === undefined ? undefined : (value: number): number => value * multiplier;
  return readingOf(context, undefined, { ...tile, name: tile.label, decimals: tile.precision }, scaled).map(
    ({ name, value }) => ({ name, value: word ?? value }),
  );
}
