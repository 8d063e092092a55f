import { defineCard, type Card, type CardContext } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Block } from '@/cards/core/row';
import { hasScript } from '@/cards/custom/shared/scripted';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { plainIconColor } from '@/cards/kit/entities/state-badge';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { caveatText, emptyText } from '@/cards/kit/series/empty-text';
import { asText } from '@/cards/kit/templates/template';
import { entityIcon } from '@/entities/icon';
import { relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { formatNumber } from '@/i18n/format';
import { clamp, meanBy, sortBy } from '@/libraries/es-toolkit';
import { lookUp } from '@/look-up';
import { pill } from '@/scene/chart/pill';
import { icon } from '@/scene/icon';
import type { Color, SceneNode } from '@/scene/nodes';
import { box, columns, group, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { entityHistory } from '@/snapshot/resources/history';
import { HOUR, lastHours } from '@/time';
import { UPTIME, uptimeSchema, type UptimeConfig } from './config';
import { sharesOver, statusOf, type Shares, type Status } from './shares';

const HOURS_IN = { minute: 1 / 60, hour: 1, day: 24, week: 168, month: 720, year: 8640 };
const MOST_BARS = 60;

/** uptime-card: whether an entity is up, above a bar for each period and the share of the time that it was. */
export const uptimeCard = adapt(UPTIME, defineCard(uptimeSchema, uptime));

function uptime(config: UptimeConfig, context: CardContext): Card | null {
  const { theme, locale, now } = context;
  const { attribute, duration, bar } = config;
  const shows = (...parts: string[]): boolean => parts.every((part) => config.show?.[part] !== false);
  const [title, status, average] = [
    shows('header', 'title') && config.title_template,
    shows('status') && config.status_template,
    shows('timeline', 'footer', 'average') && config.average_template,
  ];
  if (hasScript([title, status, average])) throw new LeftToServer();

  const wanted = duration
    ? (duration.quantity ?? 1) * (lookUp(HOURS_IN, duration.unit) ?? 24)
    : (config.hours_to_show ?? 24);
  const hours = clamp(wanted, HOURS_IN.minute, HOURS_IN.year);
  const range = lastHours(now, Math.ceil(hours));
  const resource = entityHistory(config.entity, range, attribute ? [attribute] : []);
  const stored = context.home.read(resource);
  // Time that has not been fetched would count as neither up nor down.
  const history = stored?.missing ? undefined : stored;
  const note = stored ? caveatText(context, [resource]) : emptyText(context, [resource]);
  return subjectCard(context, { entity: config.entity, name: title || undefined }, {}, ({ entity, name }) => {
    // The bars end where the history does, so that time offline does not count against the entity.
    const end = history?.until ?? now;
    const span = { start: end - hours * HOUR, end };
    const count = clamp(Math.round(bar?.amount ?? 36), 1, MOST_BARS);
    const periods = history ? sharesOver(config, history, span, count) : [];
    const present = attribute ? entity.attributes[attribute] : entity.state;
    const verdict = statusOf(config, present);
    const color = statusColor(theme, config, verdict);
    const alias = status || (verdict === 'none' ? undefined : config.alias?.[verdict]);
    const state = alias ?? (attribute ? asText(present) : undefined) ?? stateText(context, entity);
    const glyph = entityIcon(context, entity, (verdict !== 'ok' && config[`${verdict}_icon`]) || config.icon);
    const share = { style: 'percent', maximumFractionDigits: 2 } as const;
    const percent = periods.some(({ ok, ko }) => ok + ko > 0)
      ? formatNumber(
          locale,
          meanBy(periods, ({ ok }) => ok),
          share,
        )
      : '—';
    const ends = [
      relativeTime(context, span.start),
      shows('average') ? average || percent : '',
      locale.t('entity.now'),
    ];

    function layOut(width: number): Block {
      const room = Math.max(1, width - 2 * CARD_INSET);
      const line = (height: number, nodes: SceneNode[]): Block => ({ width: room, height, nodes });
      const iconColor = config.icon_adaptive_color ? color : plainIconColor(theme);
      const nameStyle = { size: 16, minSize: 13, weight: 500, color: theme.text } as const;
      const lines = [
        shows('header') &&
          line(24, [
            ...(shows('title') ? [text(rect(0, 0, Math.max(1, room - 30), 24), name, nameStyle)] : []),
            ...(shows('icon') ? [icon(rect(room - 24, 0, 24, 24), glyph, iconColor, 22)] : []),
          ]),
        shows('status') &&
          line(20, [
            box(rect(0, 6, 8, 8), { fill: color, radius: 4 }),
            text(rect(14, 0, Math.max(1, room - 14), 20), state, {
              size: 14,
              color: theme.secondaryText,
            }),
          ]),
        shows('timeline') && barsBlock(theme, config, periods, room, note),
        shows('timeline', 'footer') && footerBlock(theme, ends, room),
      ].filter((each) => each !== false);
      return padded({ ...stacked(lines, 4), breaks: [] }, { left: CARD_INSET, top: 12, bottom: 12 });
    }
    const body = spokenControl(context, config.tap_action, { entityId: entity.entityId, name, state });
    return blockCard(context, { layOut, body, masonrySize: 3 });
  });
}

function statusColor(theme: Theme, { color }: UptimeConfig, status: Status | 'half'): Color {
  const usual = { ok: theme.success, ko: theme.error, half: theme.warning, none: theme.divider };
  return cssColor(theme, color?.[status]) ?? usual[status];
}

function barColor(theme: Theme, config: UptimeConfig, { ok, ko }: Shares): Color {
  if (ok + ko === 0) return statusColor(theme, config, 'none');
  const [up, down] = [Math.round(ok * 1e6) / 1e4, Math.round(ko * 1e6) / 1e4];
  const threshold = sortBy(config.color_thresholds ?? [], ['value']).find(({ value }) => value >= up);
  const status = ko === 0 ? 'ok' : down >= (config.severity ?? 100) ? 'ko' : 'half';
  return cssColor(theme, threshold?.color) ?? statusColor(theme, config, status);
}

function barsBlock(
  theme: Theme,
  config: UptimeConfig,
  periods: Shares[],
  width: number,
  note?: string,
): Block {
  const area = rect(0, 0, width, clamp(config.bar?.height ?? 46, 4, 80));
  const slots = columns(area, periods.length, Math.min(3, width / periods.length / 3));
  const bars = periods.map((shares, at) =>
    box(slots[at] ?? area, { fill: barColor(theme, config, shares), radius: config.bar?.round ?? 2 }),
  );
  const label = note ? pill(note, width / 2, area.height / 2, area, theme) : [];
  return { ...area, nodes: [group(area, bars, { leftToRight: true }), ...label] };
}

function footerBlock(theme: Theme, words: string[], width: number): Block {
  const area = rect(0, 0, width, 16);
  const nodes = (['left', 'center', 'right'] as const).flatMap((align, at) => {
    const style = { size: 12, minSize: 9, color: theme.secondaryText, align };
    return words[at] ? text(columns(area, 3)[at] ?? area, words[at], style) : [];
  });
  return { ...area, nodes: [group(area, nodes, { leftToRight: true })] };
}
