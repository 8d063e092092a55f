import type { CardContext } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { flagField, listField, rawField, recordField, textField } from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import { parseAspectRatio } from '@/cards/kit/pictures/aspect-ratio';
import { chooseImage, imageFields } from '@/cards/kit/pictures/image-config';
import { pictureNode, readPicture, veil } from '@/cards/kit/pictures/picture';
import { asText } from '@/cards/kit/templates/template';
import { actionControl, type Control } from '@/entities/actions';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { hasNumericState, stateParts, stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred } from '@/scene/shapes';
import { text } from '@/scene/text';
import { roundBadge } from './round-badge';
import { readStyle, type ElementStyle } from './style';

export const elementSchema = v.object({
  ...imageFields,
  type: v.string(),
  style: recordField,
  icon: textField,
  name: rawField,
  title: textField,
  state_color: flagField,
  attribute: textField,
  prefix: textField,
  suffix: textField,
  action: textField,
  service: textField,
  data: recordField,
  service_data: recordField,
  target: recordField,
  tap_action: rawField,
  conditions: rawField,
  elements: rawField,
});

export type ElementConfig = v.InferOutput<typeof elementSchema>;

export interface Element extends Size {
  draw(area: Rect): SceneNode[];
  /** In place of the element's `tap_action`. */
  control?: Control;
}

interface Setting {
  context: CardContext;
  config: ElementConfig;
  style: ElementStyle;
  stage: Size;
  entity: EntityState | undefined;
}

type ElementKind = (setting: Setting) => Element | undefined;

const ICON_PADDING = 16;

function label(
  content: string,
  { fontSize: size, fontWeight: weight, scale }: ElementStyle,
  color: Color,
): Element {
  return {
    width: textWidth(content, { size, weight }) + 16 * scale,
    height: 1.6 * size + 16 * scale,
    draw: (area) => [text(area, content, { size, weight, color, align: 'center' })],
  };
}

function square(side: number, draw: Element['draw']): Element {
  return { width: side, height: side, draw };
}

function ofEntity(kind: (setting: Setting, entity: EntityState) => Element): ElementKind {
  return (setting) =>
    setting.entity
      ? kind(setting, setting.entity)
      : square(24, (area) => [icon(area, 'alert', setting.context.theme.warning)]);
}

const stateIcon = ofEntity(({ context, config, style }, entity) => {
  const variables = {
    ...context.theme.variables,
    ...(style.iconColor && { 'state-icon-color': style.iconColor }),
  };
  const themed = { ...context, theme: { ...context.theme, variables } };
  const badge = { icon: config.icon, state_color: config.state_color ?? true };
  return square(style.iconSize + ICON_PADDING * style.scale, (area) =>
    stateBadge(themed, entity, badge, area).map((node) =>
      node.kind === 'icon' ? { ...node, ...centred(area, style.iconSize) } : node,
    ),
  );
});

const actionButton: ElementKind = ({ context, config, style }) => {
  const { title = '', action = config.service, data = config.service_data, target } = config;
  const face = label(title, { ...style, fontWeight: 500 }, context.theme.primary);
  const control = actionControl(
    context,
    { action: 'perform-action', perform_action: action, data, target },
    undefined,
    title,
  );
  return { ...face, control };
};

const image: ElementKind = ({ context, config, style, stage }) => {
  const { source, others, isHidden } = chooseImage(context, config);
  const shownWidth = style.width ?? stage.width;
  others.forEach((other) => readPicture(context, other, shownWidth));
  const { picture, isStale } = source ? readPicture(context, source, shownWidth) : {};
  const width = style.width ?? Math.min(stage.width / 2, picture?.width ?? 48) * style.scale;
  const ratio = parseAspectRatio(config.aspect_ratio) ?? (picture ? picture.width / picture.height : 1);
  return {
    width,
    height: style.height ?? width / ratio,
    // Layers of a floor plan are mostly transparent, so nothing stands in for one that is missing.
    draw: (area) =>
      picture && !isHidden ? [pictureNode(picture, area), ...(isStale ? [veil(area)] : [])] : [],
  };
};

const KINDS: Record<string, ElementKind> = {
  'action-button': actionButton,
  'service-button': actionButton,
  icon: ({ context, config, style }) =>
    square(style.iconSize, (area) => [
      icon(area, config.icon ?? '', style.color ?? context.theme.text, style.iconSize),
    ]),
  image,
  'state-icon': stateIcon,
  'state-label': ofEntity(({ context, config: { attribute, prefix = '', suffix = '' }, style }, entity) => {
    const value = attribute
      ? (asText(lookUp(entity.attributes, attribute)) ?? '—')
      : stateText(context, entity);
    return label(prefix + value + suffix, style, style.color ?? context.theme.text);
  }),
  'state-badge': ofEntity(({ context, config, style }, entity) =>
    roundBadge(context, entity, style, {
      reading: hasNumericState(entity) ? stateParts(context, entity) : undefined,
      name: config.name === null ? '' : entityName(context, entity, config.name),
    }),
  ),
};

export interface PlacedElement {
  area: Rect;
  nodes: SceneNode[];
  control: Control | undefined;
}

/** The visible elements on a picture of this size. A custom one shows as its entity's icon, if it has one. */
export function placeElements(context: CardContext, configs: ElementConfig[], stage: Size): PlacedElement[] {
  return configs.flatMap((config): PlacedElement[] => {
    if (config.type === 'conditional') {
      const inner = v.parse(listField(elementSchema), config.elements) ?? [];
      return conditionsMet(config.conditions, context) ? placeElements(context, inner, stage) : [];
    }
    const style = readStyle(config.style ?? {}, stage, context.theme);
    const entity = config.entity ? readEntity(context, config.entity) : undefined;
    const kind = lookUp(KINDS, config.type) ?? (entity && stateIcon);
    const element = style.isHidden ? undefined : kind?.({ context, config, style, stage, entity });
    if (!element) return [];
    const area = style.place(element);
    const control =
      element.control ??
      spokenControl(context, config.tap_action, {
        entityId: config.entity ?? config.camera_image ?? config.image_entity,
        name: config.title ?? (entity ? entityName(context, entity) : context.locale.t('picture.picture')),
        state: entity && stateText(context, entity),
      });
    const ground = style.background ? [box(area, { fill: style.background, radius: 8 })] : [];
    return [{ area, control, nodes: [...ground, ...element.draw(area)] }];
  });
}
