import type { CardContext } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { iconLabel } from '@/cards/kit/text/icon-label';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { actionControl, type Control } from '@/entities/actions';
import { inlineIconColor, namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, inset } from '@/scene/shapes';

export const badgeSchema = v.preprocess(
  (badge) => (typeof badge === 'string' ? { entity: badge } : badge),
  v.object({
    type: textField,
    entity: textField,
    name: rawField,
    icon: textField,
    text: textField,
    color: rawField,
    show_icon: flagField,
    show_state: flagField,
    state_content: rawField,
    tap_action: rawField,
    visibility: rawField,
    disabled: flagField,
  }),
);

type BadgeConfig = v.InferOutput<typeof badgeSchema>;

/** The title or a badge, with the size that it asks for. */
export interface HeadingPart extends Size {
  control?: Control;
  draw(area: Rect): SceneNode[];
}

const LINE_HEIGHT = 20;
const BUTTON_HEIGHT = 26;
const ICON_SIZE = 16;

/** Undefined for a badge that is hidden. */
export function headingBadge(config: BadgeConfig, context: CardContext): HeadingPart | undefined {
  if (config.disabled || !conditionsMet(config.visibility, context, config.entity)) return undefined;
  if (config.type === 'button') return buttonBadge(config, context);
  return (config.type ?? 'entity') === 'entity' ? entityBadge(config, context) : brokenBadge(context);
}

function tapControl(config: BadgeConfig, context: CardContext, name?: string): Control | undefined {
  return actionKind(config.tap_action)
    ? actionControl(context, config.tap_action, config.entity, name)
    : undefined;
}

function textBadge({ theme }: CardContext, icon?: string, iconColor?: Color, label?: string): HeadingPart {
  const style = { size: 14, color: theme.secondaryText };
  const content = iconLabel({ icon, iconColor, iconSize: ICON_SIZE, gap: 3, label, style });
  return { ...content, height: LINE_HEIGHT };
}

function brokenBadge(context: CardContext): HeadingPart {
  return textBadge(context, 'mdi:alert-circle', namedColor(context.theme, 'red'), '-');
}

function entityBadge(config: BadgeConfig, context: CardContext): HeadingPart {
  const entity = readEntity(context, config.entity ?? '');
  if (!entity) return brokenBadge(context);
  const name = entityName(context, entity, config.name);
  const state = stateContent(context, entity, config.state_content, { name, dashForNoValue: true });
  const color = inlineIconColor(context, entity, config.color) ?? context.theme.secondaryText;
  const control = tapControl(config, context, name);
  return {
    ...textBadge(
      context,
      config.show_icon === false ? undefined : entityIcon(context, entity, config.icon),
      context.home.isPending(entity.entityId) ? faded(color, 0.6) : color,
      config.show_state === false ? undefined : state,
    ),
    control:
      control?.tap.kind === 'open'
        ? { ...control, label: context.locale.t('entity.spoken', { name, state }) }
        : control,
  };
}

function buttonBadge(config: BadgeConfig, context: CardContext): HeadingPart {
  const { theme } = context;
  const color = namedColor(theme, config.color);
  const style = { size: 12, weight: 500, color: color ?? theme.text } as const;
  const content = iconLabel({ icon: config.icon, iconSize: ICON_SIZE, gap: 4, label: config.text, style });
  const [before, after] = config.text ? [config.icon ? 8 : 12, 12] : [5, 5];
  const fill = color ? faded(color, 0.2) : theme.control;
  return {
    width: Math.max(BUTTON_HEIGHT, before + content.width + after),
    height: BUTTON_HEIGHT,
    control: tapControl(config, context, config.text),
    draw: (area) => [
      box(area, { fill, radius: BUTTON_HEIGHT / 2 }),
      ...content.draw({ ...inset(area, (before + after) / 2, 0), x: area.x + before }),
    ],
  };
}
