import type { CardContext } from '@/cards/core/card';
import { buttonFace } from '@/cards/kit/controls/draw/buttons';
import { buttonTap, ICON_SIZE } from '@/cards/kit/controls/draw/style';
import type { Button } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box } from '@/scene/shapes';

/** A quiet outline that opens the server, where the feature does work. */
export function unknownFeature(
  { theme, locale }: CardContext,
  subject: Subject | undefined,
  area: Rect,
): SceneNode[] {
  const button: Button = {
    icon: 'open-in-new',
    text: locale.t('control.onServer'),
    label: locale.t('action.details', { name: subject?.name ?? locale.t('action.dashboard') }),
    tap: { kind: 'open', entityId: subject?.entity.entityId },
  };
  if (area.width < ICON_SIZE) return [];
  return [
    box(area, { border: theme.divider, radius: 12 }),
    ...buttonFace(area, button, theme.secondaryText),
    ...buttonTap(area, { theme, color: theme.primary }, button),
  ];
}
