import { defineCard, type CardKind } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import type { Row } from '@/cards/core/row';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual, type ListRow } from '@/cards/kit/cell/rows';
import { commandButton, type Command } from '@/cards/kit/controls/commands';
import type { Button } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { entityOfDomain, subjectCard } from '@/cards/kit/controls/subject-card';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import { failureText } from '@/cards/kit/text/failure-text';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { controlEnd, textEnd } from '@/cards/rows/ends';
import { ROW_GAP } from '@/cards/rows/row';
import { rowLayout } from '@/cards/rows/row-layout';
import { actionControl } from '@/entities/actions';
import { clockDuration } from '@/entities/duration';
import { parseTime } from '@/entities/time-text';
import { formatNumber, formatTime } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { listedTimers, type ListedTimer } from '@/snapshot/resources/timer-list';

const schema = v.object({ entity: entityOfDomain('timer_list'), title: textField });

/** A widget cannot count down, so the times stand under the time of the drawing. */
export const timerListCard: CardKind = defineCard(schema, ({ entity: entityId, title }, context) =>
  subjectCard(context, { entity: entityId, name: title }, { masonrySize: title ? 4 : 3 }, (subject) => {
    const { theme, locale, home, now } = context;
    const { entity, name } = subject;
    const resource = listedTimers(entityId);
    const timers = home.read(resource)?.filter(({ status }) => status === 'active' || status === 'paused');
    const failure = home.failure(resource);
    const state = timers
      ? locale.t('list.clock.asOfTime', { time: formatTime(locale, now) })
      : failure
        ? failureText(locale, failure)
        : locale.t('card.loading');
    const head = rowLayout(theme, {
      badge: (area) => stateBadge(context, entity, { icon: 'mdi:timer-outline', color: 'state' }, area),
      name,
      secondary: state,
      end: timers && textEnd(theme, formatNumber(locale, timers.length)),
    });
    const rows = [head, ...(timers ?? []).map((timer) => timerRow(subject, timer))];
    const body = actionControl(context, undefined, entityId, name);
    return blockCard(context, {
      body,
      forCell: () =>
        gistShape(theme, {
          name,
          emblem: iconEmblem(theme, { icon: 'timer-outline', color: theme.primary }),
          state,
          visuals: rowsVisual(
            context,
            (timers ?? []).map((timer) => briefRow(subject, timer)),
          ),
          body,
        }),
      layOut: (width) =>
        padded(
          stacked(
            rows.map((row) => row(width - 2 * CARD_INSET)),
            ROW_GAP,
          ),
          { left: CARD_INSET, right: CARD_INSET, top: 12, bottom: 12 },
        ),
    });
  }),
);
timerListCard.takesTheme = true;

function described(list: Subject, timer: ListedTimer): { name: string; left: string; buttons: Button[] } {
  const { env } = list;
  const finish = timer.status === 'active' ? parseTime(timer.finishes_at) : undefined;
  const remaining = finish === undefined ? (timer.paused_remaining ?? 0) : (finish - env.now) / 1000;
  const name = timer.name || clockDuration(timer.total_duration, 2);
  const commands: Command[] = [
    timer.status === 'active'
      ? { icon: 'pause', phrase: 'control.do.pause', service: 'pause_timer' }
      : { icon: 'play', phrase: 'control.do.start', service: 'unpause_timer' },
    { icon: 'close', phrase: 'control.do.cancel', service: 'cancel_timer' },
  ];
  const buttons = commands.map((command) =>
    commandButton({ ...list, name }, { ...command, data: { timer_id: timer.timer_id } }),
  );
  return { name, left: clockDuration(remaining, 2), buttons };
}

/** A tap pauses the timer, or starts it again. */
function briefRow(list: Subject, timer: ListedTimer): ListRow {
  const {
    name,
    left,
    buttons: [main],
  } = described(list, timer);
  return {
    label: name,
    detail: left,
    icon: main?.icon,
    control: main?.tap && { label: main.label, tap: main.tap },
  };
}

function timerRow(list: Subject, timer: ListedTimer): Row {
  const { env } = list;
  const { name, left, buttons } = described(list, timer);
  return rowLayout(env.theme, {
    name: left,
    secondary: name,
    end: controlEnd({ kind: 'buttons', buttons }, lookOf(list, env.theme.primary)),
  });
}
