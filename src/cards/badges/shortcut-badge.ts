import { z } from 'zod';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { panels } from '@/snapshot/resources/dashboards';
import type { CardContext } from '../card';
import { isRecord, optional, rawField, textField } from '../fields';
import type { BadgeKind } from './badge';

const actionSchema = z.object({
  action: textField,
  navigation_path: textField,
  url_path: textField,
  perform_action: textField,
  service: textField,
});
const schema = z.object({
  text: textField,
  icon: textField,
  color: rawField,
  tap_action: optional(actionSchema),
});
const namedSchema = z.object({ title: textField, icon: textField });

export const shortcutBadge: BadgeKind = (raw, context) => {
  const { text, icon, color, tap_action: action } = schema.parse(raw);
  const target = text && icon ? {} : targetOf(action ?? {}, context);
  const content = (text || target.title)?.trim();
  return [
    {
      icon: icon || target.icon || 'link',
      color: namedColor(context.theme, color) ?? context.theme.primary,
      content,
      control: action && actionControl(context, raw.tap_action, undefined, content),
    },
  ];
};

/** A shortcut without words or an icon of its own takes those of where it leads. */
function targetOf(
  action: Partial<z.infer<typeof actionSchema>>,
  context: CardContext,
): { title?: string; icon?: string } {
  if (action.action === 'url') return { title: action.url_path, icon: 'open-in-new' };
  if (action.action === 'assist') return { title: context.locale.t('widget.assist'), icon: 'microphone' };
  if (action.action !== 'navigate')
    return { title: action.perform_action ?? action.service, icon: 'room-service' };
  const [, panel = '', view] = action.navigation_path?.split(/[/?#]/) ?? [];
  const views: unknown[] = Array.isArray(context.dashboard.views) ? context.dashboard.views : [];
  const named =
    (view && views.find((each) => isRecord(each) && each.path === view)) ||
    context.home.read(panels)?.[panel];
  const { title, icon } = namedSchema.parse(named ?? {});
  return { title: title ?? action.navigation_path, icon: icon ?? (named ? 'view-compact' : undefined) };
}
