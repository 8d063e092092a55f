import { defineCard, type CardKind } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import { rawField, textField } from '@/cards/core/fields';
import { controlArea } from '@/cards/kit/actions/control';
import { dialogArea, dialogControl } from '@/cards/kit/actions/dialog-area';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { brightnessSlider } from '@/cards/kit/controls/domains/light';
import { drawControl } from '@/cards/kit/controls/draw-control';
import { DIAL_HEIGHT_SHARE, drawDial } from '@/cards/kit/controls/draw/dial';
import type { ControlLook } from '@/cards/kit/controls/model';
import { lookOf } from '@/cards/kit/controls/subject';
import { entityOfDomain, subjectCard } from '@/cards/kit/controls/subject-card';
import { cardSurface } from '@/cards/kit/layout/surface';
import { featureSlots } from '@/cards/kit/tile/feature-slots';
import { withUsualKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import { inlineIconColor, namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';

const schema = v.object({
  entity: entityOfDomain('light'),
  name: rawField,
  icon: textField,
  tap_action: rawField,
});

const HEIGHT = 264;
const PADDING = 12;
const NAME_LINE = 24;
/** Below this height the card has no room for its bar. */
const HEIGHT_WITH_BAR = 150;

/** The dial shows the brightness, and a bar of tap zones beneath it stands for dragging it. */
export const lightCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, { masonrySize: 5 }, (subject) => {
    const { entity, name } = subject;
    const { theme } = context;
    const look = lookOf(subject);
    const slider = brightnessSlider(subject);
    const state = stateContent(context, entity, undefined);
    const color =
      inlineIconColor(context, entity, 'state') ?? namedColor(theme, 'state-icon') ?? theme.primary;
    const action = withUsualKind(config.tap_action, 'toggle');
    const control = actionControl(context, action, entity.entityId, name);

    function draw(size: Size): SceneNode[] {
      const count = slider && size.height >= HEIGHT_WITH_BAR ? 1 : 0;
      const { header, slots } = featureSlots(size, { count, inline: false }, true);
      const caption = rect(PADDING, header.height - NAME_LINE - 8, size.width - 2 * PADDING, NAME_LINE);
      const stage = { ...caption, y: PADDING, height: Math.max(0, caption.y - PADDING) };
      const side = Math.min(stage.width, stage.height / DIAL_HEIGHT_SHARE);
      const square = { ...centred(stage, side, side * DIAL_HEIGHT_SHARE), height: side };
      const stateLine = rect(
        square.x + side * 0.22,
        square.y + side * DIAL_HEIGHT_SHARE - 18,
        side * 0.56,
        18,
      );
      return [
        cardSurface(size, theme),
        dialogArea(subject, state, size),
        ...(slider && side >= 48 ? [brightnessDial(square, slider.value, look)] : []),
        ...(side >= 16
          ? [
              icon(
                square,
                entityIcon(context, entity, config.icon),
                faded(color, look.pending ? 0.6 : 1),
                side * 0.45,
              ),
            ]
          : []),
        text(caption, name, { size: 16, color: theme.text, align: 'center' }),
        ...(side >= 100
          ? [text(stateLine, state, { size: 13, minSize: 11, color: theme.secondaryText, align: 'center' })]
          : []),
        ...controlArea(header, control, theme.cardRadius),
        ...slots.flatMap((slot) => drawControl(slot, slider, look)),
      ];
    }
    const forCell = (): CellShape =>
      gistShape(theme, {
        name,
        emblem: iconEmblem(theme, {
          icon: entityIcon(context, entity, config.icon),
          color,
          pending: look.pending,
        }),
        state,
        controls: slider && [(slot) => drawControl(slot, slider, look)],
        tint: entity.state === 'on' ? color : undefined,
        body: dialogControl(subject, state),
        row: control,
      });
    return { height: () => HEIGHT, draw, forCell };
  }),
);
lightCard.takesTheme = true;
lightCard.asTile = { leastHeight: 190, feature: 'light-brightness' };

function brightnessDial(
  square: Rect,
  percent: number | undefined,
  { theme, color, pending }: ControlLook,
): SceneNode {
  const levels = percent === undefined ? [] : [Math.min(1, percent / 100)];
  return drawDial(square, {
    track: faded(theme.disabledText, 0.3),
    arcs: levels.map((to) => ({ from: 0, to, color: faded(color, pending ? 0.4 : 1) })),
    handles: levels.map((at) => ({ at, color })),
  });
}
