import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, listField, rawField, textField } from '@/cards/core/fields';
import { controlArea } from '@/cards/kit/actions/control';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { imageFields } from '@/cards/kit/pictures/image-config';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { ON_PICTURE, pictureLayout, type Footer } from '@/cards/kit/pictures/picture-layout';
import { asText } from '@/cards/kit/templates/template';
import type { Control } from '@/entities/actions';
import { isActive } from '@/entities/active';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';

const entrySchema = v.preprocess(
  (entry) => (typeof entry === 'string' ? { entity: entry } : entry),
  v.object({
    entity: entityField,
    icon: textField,
    show_state: flagField,
    attribute: textField,
    prefix: textField,
    suffix: textField,
    tap_action: rawField,
  }),
);
const schema = v.object({
  ...imageFields,
  title: textField,
  entities: listField(entrySchema),
  show_state: flagField,
  force_dialog: flagField,
  tap_action: rawField,
});

interface Entry {
  icon: string;
  color: Color;
  state?: string;
  toggles: boolean;
  control?: Control;
}

const TOGGLED = ['automation', 'fan', 'group', 'humidifier', 'input_boolean', 'light', 'switch', 'valve'];
const CELL = 44;
const STATE_LINE = 14;
const TITLE_LINE = 26;
const LEAST_TITLE_WIDTH = 64;
const EDGE = 4;

export const pictureGlanceCard: CardKind = defineCard(schema, (config, context) => {
  const { t } = context.locale;
  if (!config.image && !config.image_entity && !config.camera_image && !config.state_image)
    throw new Error(t('picture.noImage'));
  const all = (config.entities ?? []).map((entry) => entryOf(context, entry, config));
  const entries = [...all.filter((entry) => !entry.toggles), ...all.filter((entry) => entry.toggles)];
  const control = spokenControl(context, config.tap_action, {
    entityId: config.entity ?? config.camera_image ?? config.image_entity,
    name: config.title ?? t('picture.picture'),
  });
  return pictureLayout(
    context.theme,
    pictureFace(context, config),
    control,
    glanceFooter(config.title, entries),
  );
});
pictureGlanceCard.takesTheme = true;

function entryOf(
  context: CardContext,
  entry: v.InferOutput<typeof entrySchema>,
  card: v.InferOutput<typeof schema>,
): Entry {
  const toggles = !card.force_dialog && TOGGLED.includes(domainOf(entry.entity));
  const entity = readEntity(context, entry.entity);
  if (!entity) return { icon: 'alert', color: context.theme.warning, toggles };
  const { attribute, prefix = '', suffix = '' } = entry;
  const state = attribute
    ? `${prefix}${asText(lookUp(entity.attributes, attribute)) ?? ''}${suffix}`
    : stateText(context, entity);
  const color = isActive(entity) ? ON_PICTURE : '#c4c4c4';
  const action = entry.tap_action ?? { action: toggles ? 'toggle' : 'more-info' };
  return {
    icon: entityIcon(context, entity, entry.icon),
    color: context.home.isPending(entity.entityId) ? faded(color, 0.6) : color,
    state: card.show_state || entry.show_state ? state : undefined,
    toggles,
    control: spokenControl(context, action, {
      entityId: entity.entityId,
      name: entityName(context, entity),
      state,
    }),
  };
}

/** The icons stand at the end of the title's line, or below it, on as many rows as they take. */
function glanceFooter(title: string | undefined, entries: Entry[]): Footer | undefined {
  if (!title && entries.length === 0) return undefined;
  const rowHeight = CELL + (entries.some((entry) => entry.state) ? STATE_LINE - 4 : 0);

  function arrange(width: number): { perRow: number; top: number; height: number } {
    const perRow = Math.max(1, Math.floor((width - 2 * EDGE) / CELL));
    const top =
      title && entries.length > 0 && width - entries.length * CELL < LEAST_TITLE_WIDTH ? TITLE_LINE : 0;
    return { perRow, top, height: top + rowHeight * Math.max(1, Math.ceil(entries.length / perRow)) };
  }

  function cell(area: Rect, { icon: name, color, state, control }: Entry): SceneNode[] {
    const stateArea = rect(area.x, area.y + area.height - STATE_LINE - 4, area.width, STATE_LINE);
    return [
      icon({ ...area, height: rowHeight === CELL ? CELL : CELL - 4 }, name, color),
      ...(state
        ? [text(stateArea, state, { size: 11, minSize: 9, color: ON_PICTURE, align: 'center' })]
        : []),
      ...controlArea(area, control, 8),
    ];
  }

  function draw(band: Rect): SceneNode[] {
    const { perRow, top } = arrange(band.width);
    const inRow = Math.min(perRow, entries.length);
    const left = band.width - EDGE - inRow * CELL;
    const titleArea = top
      ? rect(12, band.y + 4, band.width - 24, TITLE_LINE - 4)
      : rect(14, band.y, left - 18, rowHeight);
    const cells = entries.flatMap((entry, at) => {
      const y = top + Math.floor(at / perRow) * rowHeight;
      return y + CELL / 2 > band.height
        ? []
        : cell(
            rect(left + (at % perRow) * CELL, band.y + y, CELL, Math.min(rowHeight, band.height - y)),
            entry,
          );
    });
    return [
      ...(title ? [text(titleArea, title, { size: 15, minSize: 12, weight: 500, color: ON_PICTURE })] : []),
      ...cells,
    ];
  }
  return { height: (width) => arrange(width).height, draw };
}
