import type { RawConfig } from '@/cards/core/card';
import { flagField, listField, numberField, optional, recordField, textField } from '@/cards/core/fields';
import { actionButton, buttonRows } from '@/cards/custom/shared/control-tile';
import type { ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { isActive } from '@/entities/active';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

const shortcut = v.object({
  name: textField,
  icon: textField,
  type: v.string(),
  id: textField,
  data: recordField,
});

export const shortcutsField = optional(
  v.object({
    buttons: listField(shortcut),
    list: listField(shortcut),
    columns: numberField,
    attribute: textField,
    hide_when_off: flagField,
  }),
);

function actionOf({ type, id = '', data }: v.InferOutput<typeof shortcut>, entityId: string): RawConfig {
  const call = (service: string, given?: RawConfig): RawConfig => ({
    action: 'perform-action',
    service,
    data: given,
  });
  const onPlayer = (service: string, given: RawConfig): RawConfig =>
    call(`media_player.${service}`, { entity_id: entityId, ...given });
  switch (type) {
    case 'service':
      return call(id, data);
    case 'script':
      return call(id.includes('.') ? id : `script.${id}`, { entity_id: entityId, ...data });
    case 'source':
    case 'sound_mode':
      return onPlayer(`select_${type}`, { [type]: id });
    default:
      return onPlayer('play_media', { media_content_type: type, media_content_id: id });
  }
}

/** A widget has no drop-down, so the list's entries are buttons too. */
export function shortcutRows(subject: Subject, config: v.InferOutput<typeof shortcutsField>): ControlModel[] {
  const { entity } = subject;
  if (!config || (config.hide_when_off && !isActive(entity))) return [];
  const buttons = [...(config.buttons ?? []), ...(config.list ?? [])].map((each) => {
    const name = each.name ?? each.id ?? each.type;
    const face = { icon: each.icon, text: each.icon ? each.name : name };
    const selected = !!each.id && entity.attributes[config.attribute ?? ''] === each.id;
    return { ...actionButton(subject, actionOf(each, entity.entityId), face, name), selected };
  });
  return buttonRows(buttons, clamp(Math.round(config.columns ?? 2), 1, 6));
}
