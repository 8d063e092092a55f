import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import { listField, rawField } from '@/cards/core/fields';
import { dialogArea, dialogControl } from '@/cards/kit/actions/dialog-area';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { commandButtons } from '@/cards/kit/controls/commands';
import { alarmCommands } from '@/cards/kit/controls/domains/alarm';
import { buttonRow } from '@/cards/kit/controls/draw/buttons';
import { ground, valueBox } from '@/cards/kit/controls/draw/style';
import type { Button } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { entityOfDomain, subjectCard } from '@/cards/kit/controls/subject-card';
import { cardSurface } from '@/cards/kit/layout/surface';
import { iconLabel } from '@/cards/kit/text/icon-label';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import type { SceneNode, Size } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';

const schema = v.object({
  entity: entityOfDomain('alarm_control_panel'),
  name: rawField,
  states: listField(v.string()),
});

const PADDING = 12;
const HEADER_HEIGHT = 64;
const BUTTON_HEIGHT = 42;
const NARROWEST_BUTTON = 100;

/** It has no keypad: a code typed on a home screen could be watched, so those buttons open the server. */
export const alarmPanelCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, { masonrySize: masonrySizeOf(context, config.entity) }, (subject) => {
    const { entity, name } = subject;
    const { theme } = context;
    const color = tileColor(context, entity);
    const look = lookOf(subject, color);
    const state = stateText(context, entity);
    const buttons = panelButtons(subject, config.states ?? ['arm_home', 'arm_away']);
    const chip = iconLabel({
      icon: entityIcon(context, entity),
      iconColor: color,
      label: state,
      iconSize: 18,
      gap: 6,
      style: { size: 13, weight: 500, color: theme.text },
    });

    function rowsAt(width: number): Button[][] {
      const count = Math.ceil(buttons.length / Math.max(1, Math.floor((width - PADDING) / NARROWEST_BUTTON)));
      const each = Math.ceil(buttons.length / count);
      return Array.from({ length: count }, (_, at) => buttons.slice(at * each, (at + 1) * each));
    }

    function draw(size: Size): SceneNode[] {
      const header = rect(0, 0, size.width, Math.min(HEADER_HEIGHT, size.height));
      const chipWidth = Math.min(chip.width + 24, size.width * 0.6);
      const pill = rect(size.width - PADDING - chipWidth, header.height / 2 - 16, chipWidth, 32);
      const round = { ...look, radius: 16 };
      return [
        cardSurface(size, theme),
        text(rect(16, 0, Math.max(0, pill.x - 24), header.height), name, {
          size: 22,
          minSize: 14,
          color: theme.text,
        }),
        look.pending ? valueBox(pill, round) : ground(pill, round, faded(color, 0.2)),
        ...chip.draw(centred(pill, chipWidth - 24, pill.height)),
        dialogArea(subject, state, size),
        ...rowsAt(size.width).flatMap((row, at) => {
          const area = rect(
            PADDING,
            HEADER_HEIGHT + at * (BUTTON_HEIGHT + PADDING),
            size.width - 2 * PADDING,
            BUTTON_HEIGHT,
          );
          return area.y + area.height <= size.height ? buttonRow(area, row, look) : [];
        }),
      ];
    }
    const forCell = (): CellShape =>
      gistShape(theme, {
        name,
        emblem: iconEmblem(theme, { icon: entityIcon(context, entity), color, pending: look.pending }),
        state,
        controls:
          buttons.length > 0
            ? [
                (slot) =>
                  buttonRow(slot, slot.width < 80 * buttons.length ? buttons.map(iconOnly) : buttons, look),
              ]
            : [],
        body: dialogControl(subject, state),
      });
    return {
      height: (width) => HEADER_HEIGHT + rowsAt(width).length * (BUTTON_HEIGHT + PADDING),
      draw,
      forCell,
    };
  }),
);
alarmPanelCard.takesTheme = true;
alarmPanelCard.asTile = { leastHeight: 96, feature: 'alarm-modes' };

/** The frontend's keypad counts, so that the cards after it fall into the same columns. */
function masonrySizeOf(context: CardContext, entityId: string): number {
  return readEntity(context, entityId)?.attributes.code_format === 'number' ? 10 : 4;
}

function iconOnly(button: Button): Button {
  return button.icon ? { ...button, text: undefined } : button;
}

function panelButtons(subject: Subject, actions: string[]): Button[] {
  const wanted =
    subject.entity.state === 'disarmed'
      ? actions.map((action) => action.replace(/^arm_/, 'armed_'))
      : ['disarmed'];
  return commandButtons(subject, alarmCommands(subject), wanted)?.buttons ?? [];
}
