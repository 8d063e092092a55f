import { actionControl } from '@/entities/actions';
import { attributeText } from '@/entities/attribute-text';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { isKnownIcon } from '@/scene/icon';
import { merged } from '../../button-card/templates';
import type { RawConfig } from '../../card';
import { isRecord, recordField, textField } from '../../fields';
import { stacked, wrapped } from '../../parts/block';
import { withEntityKey } from '../../parts/entity-list';
import { pill, type Pill } from '../../parts/pill';
import { badgeColor } from '../../parts/state-badge';
import { renderedText } from '../../parts/template';
import { defineRow, type RowContext, type RowKind } from '../row';

const schema = v.object({ buttons: v.array(v.unknown()), base_config: recordField });

/** The card toggles a vacuum too, with services that vacuums no longer have. */
const ACTING = /^(automation|cover|fan|group|input_boolean|light|lock|scene|script|switch)\./;

/** `buttons` is one line of buttons, or a list of lines. */
export const paperButtonsRow: RowKind = defineRow(schema, ({ buttons, base_config }, context) => {
  const lines = (buttons.every(Array.isArray) ? buttons : [buttons]).map((line: unknown[]) =>
    line
      .map(withEntityKey)
      .filter(isRecord)
      .map((button) => pillOf(context, merged(base_config ?? {}, button))),
  );
  return (width) =>
    stacked(
      lines.map((line) =>
        wrapped(
          line.map((each) => pill(context.theme, each, width)),
          width,
          { gap: 8, lineGap: 0, align: 0.5 },
        ),
      ),
    );
});

function pillOf(context: RowContext, button: RawConfig): Pill {
  const entity = typeof button.entity === 'string' ? readEntity(context, button.entity) : undefined;
  const byState = (table: unknown): unknown => (entity && isRecord(table) ? table[entity.state] : undefined);
  /** False hides a part, and an object asks for the state or an attribute. */
  function part(value: unknown): string | undefined {
    if (value === false) return '';
    if (value !== true && !isRecord(value)) return renderedText(context, value, { config: button });
    if (!entity) return undefined;
    const { attribute, prefix, postfix } = value === true ? ({} as RawConfig) : value;
    const shown =
      typeof attribute === 'string' ? attributeText(context, entity, attribute) : stateText(context, entity);
    return [v.parse(textField, prefix), shown, v.parse(textField, postfix)].join('');
  }
  const name = part(button.name) ?? (entity && entityName(context, entity));
  const state = button.state ? part(byState(button.state_text) ?? button.state) : undefined;
  const ownIcon = part(byState(button.state_icons) ?? button.icon);
  const icon = entity && ownIcon !== '' ? entityIcon(context, entity, ownIcon) : ownIcon;
  const spokenName = name || (entity && entityName(context, entity)) || ownIcon?.replace(/^\w+:/, '');
  const acts = entity && entity.state !== 'unavailable' && ACTING.test(entity.entityId);
  const action = button.tap_action ?? (acts ? { action: 'toggle' } : undefined);
  return {
    look: 'chip',
    label: [name, state].filter(Boolean).join(' · '),
    icon: isKnownIcon(icon) ? icon : undefined,
    iconColor: entity && badgeColor(context, entity, 'state'),
    control: actionControl(context, action, entity?.entityId, spokenName),
  };
}
