import type { CardContext } from '@/cards/core/card';
import { entityField, flagField, rawField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { entityList } from '@/cards/kit/entities/entity-list';
import { badgeColor, badgeFields, colorChoice } from '@/cards/kit/entities/state-badge';
import { wrapped } from '@/cards/kit/layout/block';
import { pill, type Pill } from '@/cards/kit/text/pill';
import { actionControl, type Control } from '@/entities/actions';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import * as v from '@/libraries/valibot';

const buttonSchema = v.object({
  entity: entityField,
  name: rawField,
  show_name: flagField,
  show_icon: flagField,
  tap_action: rawField,
  ...badgeFields,
});

export const stripSchema = v.object({ entities: entityList(buttonSchema) });

/** The chips of a `buttons` row, header or footer. */
export function buttonStrip(
  context: CardContext,
  { entities = [] }: v.InferOutput<typeof stripSchema>,
): (width: number) => Block {
  const chips = entities.map((button): Pill => {
    const entity = readEntity(context, button.entity);
    const name = entity ? entityName(context, entity, button.name) : button.entity;
    const control: Control | undefined =
      entity && actionControl(context, button.tap_action ?? { action: 'toggle' }, button.entity, name);
    return {
      look: 'chip',
      control,
      label: (button.show_name ?? Boolean(button.name)) ? name : undefined,
      ...(button.show_icon !== false && {
        icon: entity ? entityIcon(context, entity, button.icon) : 'alert-outline',
        iconColor: entity && badgeColor(context, entity, colorChoice(button) ?? 'state'),
      }),
    };
  });
  return (width) =>
    wrapped(
      chips.map((chip) => pill(context.theme, chip, width)),
      width,
      { gap: 8, lineGap: 0 },
    );
}
