import type { Locale } from '@/i18n/locale';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, rect, tapArea } from '@/scene/shapes';
import type { Tap } from '@/scene/tap';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

const MESSAGES = {
  notSetUp: { icon: 'view-dashboard-edit-outline', tap: { kind: 'configure' } },
  signInNeeded: { icon: 'account-key-outline', tap: { kind: 'edit-account' } },
  viewNotFound: { icon: 'map-marker-question-outline', tap: { kind: 'configure' } },
  notLoaded: { icon: 'cloud-off-outline', tap: { kind: 'refresh' } },
  emptyView: { icon: 'view-dashboard-outline', tap: { kind: 'open' } },
  noViews: { icon: 'view-dashboard-outline', tap: { kind: 'open' } },
  removed: { icon: 'account-remove-outline', tap: { kind: 'configure' } },
  failed: { icon: 'alert-circle-outline', tap: { kind: 'refresh' } },
  newerData: { icon: 'update', tap: { kind: 'refresh' } },
  wrongNetwork: { icon: 'wifi-lock', tap: { kind: 'refresh' } },
  loading: { icon: 'view-dashboard-outline', tap: { kind: 'refresh' } },
} satisfies Record<string, { icon: string; tap: Tap }>;

export type Message = keyof typeof MESSAGES;

/** What the widget shows in place of cards, with the one tap that helps. */
export function drawMessage(area: Rect, message: Message, { t }: Locale, theme: Theme): SceneNode[] {
  const title = t(`widget.${message}`);
  const hint = message === 'loading' ? '' : t(`widget.${message}Hint`);
  const hasIcon = area.height >= 120;
  const block = centred(area, area.width - 8, hasIcon ? 108 : 40);
  const disc = centred({ ...block, height: 56 }, 56);
  const top = block.y + block.height - 40;
  return [
    ...(hasIcon
      ? [
          box(disc, { fill: faded(theme.primary, 0.16), radius: 28 }),
          icon(disc, MESSAGES[message].icon, theme.primary, 28),
        ]
      : []),
    text(rect(block.x, top, block.width, 22), title, {
      size: 16,
      minSize: 12,
      weight: 500,
      color: theme.text,
      align: 'center',
    }),
    text(rect(block.x, top + 22, block.width, 18), hint, {
      size: 13,
      minSize: 10,
      color: theme.secondaryText,
      align: 'center',
    }),
    tapArea(area, hint ? `${title}. ${hint}` : title, MESSAGES[message].tap, 12),
  ];
}
