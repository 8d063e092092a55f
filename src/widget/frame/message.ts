import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { isExcess, limitOf, LIMITS, type Excess } from '@/limits';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Font } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, rect, tapArea } from '@/scene/shapes';
import type { Tap } from '@/scene/tap';
import { paragraph, wrap } from '@/scene/text';
import type { Theme } from '@/scene/theme';

const MESSAGES = {
  notSetUp: { icon: 'view-dashboard-edit-outline', tap: { kind: 'configure' } },
  signInNeeded: { icon: 'account-key-outline', tap: { kind: 'edit-account' } },
  viewNotFound: { icon: 'map-marker-question-outline', tap: { kind: 'configure' } },
  notLoaded: { icon: 'cloud-off-outline', tap: { kind: 'refresh' } },
  emptyView: { icon: 'view-dashboard-outline', tap: { kind: 'open' } },
  noViews: { icon: 'view-dashboard-outline', tap: { kind: 'open' } },
  badView: { icon: 'alert-circle-outline', tap: { kind: 'open' } },
  removed: { icon: 'view-dashboard-edit-outline', tap: { kind: 'configure' } },
  failed: { icon: 'alert-circle-outline', tap: { kind: 'refresh' } },
  newerData: { icon: 'update', tap: { kind: 'refresh' } },
  storageFull: { icon: 'harddisk-remove', tap: { kind: 'refresh' } },
  wrongNetwork: { icon: 'wifi-lock', tap: { kind: 'refresh' } },
  loading: { icon: 'view-dashboard-outline', tap: { kind: 'refresh' } },
} satisfies Record<string, { icon: string; tap: Tap }>;

export type Message = keyof typeof MESSAGES | Excess;

interface Content {
  title: string;
  hint: string;
  icon: string;
  tap: Tap;
}

const DISC = 56;
const TITLE_LINE = 22;
const HINT_LINE = 17;

function contentOf(message: Message, locale: Locale, reason?: string): Content {
  const { t } = locale;
  if (isExcess(message)) {
    const limit = limitOf(message);
    const hint = t(`widget.limit.${limit}`, { most: formatNumber(locale, LIMITS[limit]) });
    return { title: t('widget.tooLarge'), hint, icon: 'arrow-expand-all', tap: { kind: 'open' } };
  }
  return {
    ...MESSAGES[message],
    title: (message === 'notLoaded' && reason) || t(`widget.${message}`),
    hint: message === 'loading' ? '' : t(`widget.${message}Hint`),
  };
}

/** What the widget shows in place of cards, with the one tap that helps. */
export function drawMessage(
  area: Rect,
  message: Message,
  locale: Locale,
  theme: Theme,
  reason?: string,
): SceneNode[] {
  const { title, hint, icon: symbol, tap } = contentOf(message, locale, reason);
  const width = area.width - 16;
  const titleStyle = {
    size: width < 180 ? 14 : 16,
    weight: 500,
    color: theme.text,
    align: 'center',
  } as const;
  const hintStyle = { size: width < 180 ? 11 : 13, color: theme.secondaryText, align: 'center' } as const;

  // The title has the first claim on a low widget, then the hint, then the icon.
  let spare = area.height - 4;
  const claim = (content: string, font: Font, lineHeight: number): number => {
    const height =
      Math.min(wrap(content, font, width, 2).length, Math.floor(spare / lineHeight)) * lineHeight;
    spare -= height;
    return height;
  };
  const titleHeight = claim(title, titleStyle, TITLE_LINE);
  const hintHeight = claim(hint, hintStyle, HINT_LINE);
  const iconHeight = spare >= DISC + 24 ? DISC + 12 : 0;
  const block = centred(area, width, iconHeight + titleHeight + hintHeight);
  const disc = centred({ ...block, height: DISC }, DISC);
  const lines = (top: number, height: number): Rect => rect(block.x, block.y + top, width, height);
  return [
    ...(iconHeight > 0
      ? [
          box(disc, { fill: faded(theme.primary, 0.16), radius: DISC / 2 }),
          icon(disc, symbol, theme.primary, 28),
        ]
      : []),
    ...paragraph(lines(iconHeight, titleHeight), title, titleStyle, TITLE_LINE),
    ...(hintHeight > 0
      ? paragraph(lines(iconHeight + titleHeight, hintHeight), hint, hintStyle, HINT_LINE)
      : []),
    tapArea(area, hint ? `${title}. ${hint}` : title, tap, 12),
  ];
}
