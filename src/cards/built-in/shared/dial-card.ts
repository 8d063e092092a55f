import type { Card, CardContext } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import { flagField, listField, rawField } from '@/cards/core/fields';
import { resolveFeatures } from '@/cards/features/draw-feature';
import { dialogArea, dialogControl } from '@/cards/kit/actions/dialog-area';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { plainFigure } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { amountStepper } from '@/cards/kit/controls/amounts';
import { DIAL_HEIGHT_SHARE } from '@/cards/kit/controls/draw/dial';
import { roundButton } from '@/cards/kit/controls/draw/round-button';
import { stepperRow } from '@/cards/kit/controls/draw/stepper';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { drawTargetDial, measuredText, type TargetDial } from '@/cards/kit/dials/target-dial';
import { cardSurface } from '@/cards/kit/layout/surface';
import { featuresHeight, featureSlots } from '@/cards/kit/tile/feature-slots';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import * as v from '@/libraries/valibot';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { centred, inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';

export const dialCardSchema = v.object({
  name: rawField,
  show_current_as_primary: flagField,
  features: listField(v.unknown()),
});

type DialCardConfig = v.InferOutput<typeof dialCardSchema> & { entity: string };

const TITLE_HEIGHT = 44;
const PADDING = 12;
const STEPPER_HEIGHT = 42;
const LARGEST_DIAL = 260;
/** A smaller dial has no room for buttons in its opening, and a still smaller one none for its text. */
const DIAL_WITH_BUTTONS = 180;
const SMALLEST_DIAL = 100;

/** The thermostat and humidifier cards: a name, a dial with steppers, and features. */
export function dialCard(
  context: CardContext,
  config: DialCardConfig,
  describe: (subject: Subject) => TargetDial,
): Card {
  const { features: configs = [] } = config;
  const extraRows = Math.ceil((configs.length * 2) / 3);
  const grid = { columns: 12, rows: 5 + extraRows, min_columns: 6, min_rows: 2 + extraRows };
  return subjectCard(context, config, { grid, masonrySize: 7 }, (subject) => {
    const { entity, name } = subject;
    const { theme } = context;
    const dial = { ...describe(subject), measuredFirst: config.show_current_as_primary };
    const features = resolveFeatures(configs, { context, entity, name, color: tileColor(context, entity) });
    const arrangement = { count: features.length, inline: false };

    function draw(size: Size): SceneNode[] {
      const { header, slots } = featureSlots(size, arrangement, true);
      const titleHeight = Math.min(TITLE_HEIGHT, Math.max(24, header.height - 84));
      const title = inset(rect(0, 4, size.width, titleHeight - 4), PADDING, 0);
      const body = rect(
        PADDING,
        titleHeight,
        size.width - 2 * PADDING,
        header.height - titleHeight - PADDING,
      );
      const state = [dial.status.text, measuredText(subject, dial)].filter(Boolean).join(', ');
      return [
        cardSurface(size, theme),
        dialogArea(subject, state, size),
        text(title, name, { size: 16, color: theme.text, align: 'center' }),
        ...drawBody(body, subject, dial),
        ...slots.flatMap((slot, at) => (slot.y >= titleHeight ? (features[at]?.(slot) ?? []) : [])),
      ];
    }
    const height = (width: number): number =>
      TITLE_HEIGHT +
      Math.min(LARGEST_DIAL, Math.max(DIAL_WITH_BUTTONS, width - 2 * PADDING)) +
      PADDING +
      featuresHeight(arrangement);
    function forCell(): CellShape {
      const look = lookOf(subject);
      const steppers = dial.targets.map(({ amount }) => amountStepper(subject, amount));
      const color = tileColor(context, entity);
      const drawDial = (area: Rect): SceneNode[] => {
        const side = Math.min(area.width, area.height / DIAL_HEIGHT_SHARE);
        const square = { ...centred(area, side, side * DIAL_HEIGHT_SHARE), height: side };
        return drawTargetDial(square, subject, dial, look);
      };
      const state = [dial.status.text, measuredText(subject, dial)].filter(Boolean).join(', ');
      return gistShape(theme, {
        name,
        emblem: iconEmblem(theme, { icon: entityIcon(context, entity), color, pending: look.pending }),
        figure: plainFigure(measuredText(subject, dial)),
        state: dial.status.text,
        visuals: [{ least: { width: 140, height: 140 }, fit: 'square', tellsAll: true, draw: drawDial }],
        controls: [
          ...(steppers.length > 0 ? [(slot: Rect) => stepperRow(slot, steppers, look)] : []),
          ...features,
        ],
        body: dialogControl(subject, state),
      });
    }
    return { height, draw, forCell };
  });
}

function drawBody(area: Rect, subject: Subject, dial: TargetDial): SceneNode[] {
  const look = lookOf(subject);
  const steppers = dial.targets.map(({ amount }) => amountStepper(subject, amount));
  const [only] = steppers;
  const side = Math.min(LARGEST_DIAL, area.width, area.height);
  if (only && steppers.length === 1 && side >= DIAL_WITH_BUTTONS) {
    const square = centred(area, side);
    const size = side >= 230 ? 48 : 40;
    const at = (x: number): Rect => rect(square.x + side / 2 + x, square.y + side - size, size, size);
    // The dial is never mirrored, and Minus belongs at its low end.
    const [left, right] = subject.env.locale.rightToLeft ? [only.up, only.down] : [only.down, only.up];
    return [
      ...drawTargetDial(square, subject, dial, look),
      ...roundButton(at(-size - 8), left, look),
      ...roundButton(at(8), right, look),
    ];
  }

  const barHeight = only && area.height >= STEPPER_HEIGHT ? STEPPER_HEIGHT : 0;
  const bar = { ...area, y: area.y + area.height - barHeight, height: barHeight };
  const above = { ...area, height: area.height - barHeight - (barHeight && 6) };
  const smallSide = Math.min(LARGEST_DIAL, above.width, above.height / DIAL_HEIGHT_SHARE);
  const square = { ...centred(above, smallSide, smallSide * DIAL_HEIGHT_SHARE), height: smallSide };
  const summary = [dial.status.text, measuredText(subject, dial)].filter(Boolean).join(' · ');
  const style = { size: 13, minSize: 11, color: look.theme.secondaryText, align: 'center' } as const;
  return [
    ...(smallSide >= SMALLEST_DIAL
      ? drawTargetDial(square, subject, dial, look)
      : above.height >= 14
        ? [text(above, summary, style)]
        : []),
    ...(barHeight ? stepperRow(bar, steppers, look) : []),
  ];
}
