import type { CardContext, CardKind } from '@/cards/core/card';
import type { Options } from '@/cards/core/declared-options';
import { numberField, rawField, recordField, textField } from '@/cards/core/fields';
import type { ActionSubject } from '@/cards/kit/actions/spoken-action';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import type { FlowItem } from '@/cards/kit/layout/flow';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { TILE_ICON_SIZE } from '@/cards/kit/tile/tile-icon';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { bubbleAction } from './action';
import { groundColor, isLit, litColor } from './colors';
import { detailsOf, optionText } from './details';
import { faceOf, faceSchema } from './face';
import { bubbleLayout, type Bubble } from './layout';
import { subButtonsOf } from './sub-buttons';
import { declared, keysOf } from './upstream';

const commonSchema = v.object({
  ...faceSchema.entries,
  button_type: textField,
  button_action: recordField,
  sub_button: rawField,
  rows: numberField,
  main_buttons_position: textField,
});

export interface BubbleSubject {
  context: CardContext;
  config: v.InferOutput<typeof commonSchema>;
  /** Absent for a card without an entity. */
  subject?: Subject;
  spoken: ActionSubject;
}

export interface Traits extends Partial<Omit<Bubble, 'main' | 'bottom'>> {
  /** Shown in place of the entity's, unless the icon is hidden. */
  iconName?: string;
  /** Controls that stand with the sub-buttons. */
  extras?: FlowItem[];
}

/**
 * `tap_action` belongs to the icon, and `button_action` to the rest of the card. The card follows the
 * options of `shape`, and the common ones unless `followed` names fewer.
 */
export function defineBubble<Shape extends v.ObjectEntries>(
  shape: Shape,
  traitsOf: (bubble: BubbleSubject, options: v.InferOutput<v.Mapping<Shape>>) => Traits,
  { followed = keysOf(commonSchema.entries), ...more }: Options = {},
): CardKind {
  const ownSchema = v.object(shape);
  return declared({ ...more, followed: `card_type ${followed} ${keysOf(shape)}` }, (raw, context) => {
    const { theme, home } = context;
    const config = v.parse(commonSchema, raw);
    const { entity, name, icon } = faceOf(context, config);
    const details = detailsOf(context, entity, config);
    const isNameButton = config.button_type === 'name';
    const needsEntity = !isNameButton && !['separator', 'sub-buttons'].includes(String(raw.card_type));
    if (config.entity && !entity && needsEntity) return missingEntityCard(context, config.entity);

    const spoken = {
      entityId: entity?.entityId,
      name,
      state: details || (entity && stateText(context, entity)),
    };
    const subject = entity && subjectOf(context, entity, name);
    const {
      iconName,
      extras = [],
      own = [],
      ...traits
    } = traitsOf({ context, config, subject, spoken }, v.parse(ownSchema, raw));
    const isBare = 'ground' in traits && !traits.ground;
    const fill = isBare ? groundColor(theme) : theme.card;
    const { main, bottom } = subButtonsOf(config.sub_button, { context, entityId: entity?.entityId, fill });
    const usual = entity && needsEntity ? 'more-info' : 'none';
    // Only a button's body has an action of its own. The others lend the icon's, while it has one.
    const usualOfBody =
      raw.card_type === 'button' || actionKind(config.tap_action) !== 'none' ? usual : 'none';
    const showsPicture = entity && !config.force_icon && !config.icon;
    const ownAtBottom = config.main_buttons_position === 'bottom';
    return bubbleLayout(theme, {
      ground: groundColor(theme),
      icon: icon
        ? {
            icon: iconName || icon,
            color:
              entity && isLit(entity) ? litColor(theme, entity) : entity ? theme.secondaryText : theme.text,
            disc: false,
            picture: showsPicture
              ? entityPicture(context, entity, rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE))
              : undefined,
            pending: entity && home.isPending(entity.entityId),
          }
        : undefined,
      name:
        config.show_name === false
          ? undefined
          : isNameButton
            ? optionText(context, config.name, config.entity)
            : name,
      // The card only fades, which says too little on a home screen.
      details: details || (needsEntity && entity?.state === 'unavailable' ? stateText(context, entity) : ''),
      rows: config.rows,
      body: bubbleAction(context, config.button_action, usualOfBody, spoken),
      iconControl: bubbleAction(context, config, usual, spoken),
      ...traits,
      own: ownAtBottom ? [] : own,
      main: [...main, ...extras],
      bottom: ownAtBottom ? [...bottom, { items: own.map((item) => ({ ...item, grows: true })) }] : bottom,
    });
  });
}
