import type { Card, CardContext } from '@/cards/core/card';
import type { Control } from '@/entities/actions';
import { icon } from '@/scene/icon';
import type { Color, SceneNode, Size } from '@/scene/nodes';
import { rect, tapArea, whole } from '@/scene/shapes';
import type { Tap } from '@/scene/tap';
import { text } from '@/scene/text';
import { iconEmblem } from '../cell/emblem';
import { gistShape } from '../cell/gist-shape';
import { cardSurface } from '../layout/surface';

export interface Notice {
  icon: string;
  color?: Color;
  title: string;
  detail: string;
  entityId?: string;
  /** In place of opening the server. */
  tap?: Tap;
}

/** An icon and two lines in place of a card's content. A tap opens the server. */
export function noticeCard({ theme }: CardContext, notice: Notice): Card {
  const body: Control = {
    label: `${notice.title}, ${notice.detail}`,
    tap: notice.tap ?? { kind: 'open', entityId: notice.entityId },
  };
  function draw(size: Size): SceneNode[] {
    const top = size.height / 2 - 18;
    const left = size.width < 110 ? 10 : 54;
    const width = size.width - left - 10;
    return [
      cardSurface(size, theme),
      ...(left > 10 ? [icon(rect(10, top, 36, 36), notice.icon, notice.color ?? theme.secondaryText)] : []),
      text(rect(left, top, width, 20), notice.title, { size: 14, weight: 500, color: theme.text }),
      text(rect(left, top + 20, width, 16), notice.detail, { size: 12, color: theme.secondaryText }),
      tapArea(whole(size), body.label, body.tap, theme.cardRadius),
    ];
  }
  const forCell: Card['forCell'] = () =>
    gistShape(theme, {
      name: notice.title,
      emblem: iconEmblem(theme, { icon: notice.icon, color: notice.color ?? theme.secondaryText }),
      state: notice.detail,
      body,
    });
  return { height: () => 56, draw, forCell };
}

export function missingEntityCard(context: CardContext, entityId: string): Card {
  const { t } = context.locale;
  return context.home.isFetched(entityId)
    ? noticeCard(context, {
        icon: 'alert-outline',
        color: context.theme.warning,
        title: t('card.entityNotFound'),
        detail: entityId,
      })
    : noticeCard(context, { icon: 'timer-sand-empty', title: t('card.loading'), detail: entityId });
}
