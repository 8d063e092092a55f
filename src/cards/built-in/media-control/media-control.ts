import { defineCard, type CardKind } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import { rawField } from '@/cards/core/fields';
import { dialogControl } from '@/cards/kit/actions/dialog-area';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import type { Visual } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { commandButtons } from '@/cards/kit/controls/commands';
import { mediaCommands, usualMediaCommands } from '@/cards/kit/controls/domains/media-player';
import { buttonRow } from '@/cards/kit/controls/draw/buttons';
import { buttonTap, FINGER, fingersAcross, inkOn } from '@/cards/kit/controls/draw/style';
import type { Button, ControlLook } from '@/cards/kit/controls/model';
import { lookOf } from '@/cards/kit/controls/subject';
import { entityOfDomain, subjectCard } from '@/cards/kit/controls/subject-card';
import { mediaDescription, mediaProgress, mediaTitle } from '@/cards/kit/entities/now-playing';
import { cardSurface } from '@/cards/kit/layout/surface';
import { entityPicture, pictureSourceOf } from '@/cards/kit/pictures/picture';
import { iconLabel } from '@/cards/kit/text/icon-label';
import { isActive } from '@/entities/active';
import { entityIcon } from '@/entities/icon';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, columns, group, rect, tapArea, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

const schema = v.object({ entity: entityOfDomain('media_player'), name: rawField });

const PADDING = 16;
const PLAYING_HEIGHT = 169;
const RESTING_HEIGHT = 112;
const BUTTON = 48;
/** The buttons and titles keep this much beside the artwork. */
const LEAST_TEXT_WIDTH = 4 * FINGER + PADDING;

export const mediaControlCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, { masonrySize: 3 }, (subject) => {
    const { entity, name } = subject;
    const { theme, locale } = context;
    const look = lookOf(subject, theme.primary);
    const isOn = isActive(entity);
    const ink = isOn ? inkOn({ theme, color: theme.primary }) : theme.text;
    const state = stateText(context, entity);
    const titles = isOn
      ? [mediaTitle(entity), mediaDescription(locale, entity)].filter((line): line is string => !!line)
      : [];
    const buttons = commandButtons(subject, mediaCommands(entity), usualMediaCommands(entity))?.buttons ?? [];
    const progress = isOn ? mediaProgress(entity, context.now) : undefined;
    const heading = iconLabel({
      icon: entityIcon(context, entity),
      label: name,
      iconSize: 24,
      gap: 8,
      style: { size: 14, color: ink },
    });

    function draw(size: Size): SceneNode[] {
      const artSide = Math.min(size.height - 2 * PADDING, size.width - LEAST_TEXT_WIDTH - 2 * PADDING);
      const artArea = rect(size.width - PADDING - artSide, (size.height - artSide) / 2, artSide, artSide);
      const art = isOn && artSide >= 56 ? entityPicture(context, entity, artArea, 8) : undefined;
      const width = (art ? artArea.x + 4 : size.width) - 2 * PADDING;
      const bar = rect(6, size.height - BUTTON - 6, width + 2 * (PADDING - 6), BUTTON);
      const lines = (
        titles.length > 0
          ? titles.map((title, at) =>
              text(rect(PADDING, 54 + at * 24, width, 24), title, { size: at === 0 ? 17 : 14, color: ink }),
            )
          : [
              text(rect(PADDING + 32, 36, Math.max(0, width - 32), 18), state, {
                size: 13,
                color: isOn ? ink : theme.secondaryText,
              }),
            ]
      ).filter((line) => line.y + line.height <= bar.y);
      const spoken = locale.t('entity.spoken', { name, state: [state, ...titles].join(', ') });
      return [
        isOn ? box(whole(size), { fill: theme.primary, radius: theme.cardRadius }) : cardSurface(size, theme),
        ...(art ?? []),
        ...heading.draw(rect(PADDING, PADDING - 2, width, 24)),
        ...lines,
        ...(progress ? [progressLine(size, progress, ink, theme.cardRadius)] : []),
        tapArea(whole(size), spoken, { kind: 'open', entityId: entity.entityId }, theme.cardRadius),
        ...(bar.y >= 32 ? transport(bar, buttons, ink, look) : []),
      ];
    }
    function forCell(): CellShape {
      const color = isOn ? theme.primary : theme.secondaryText;
      const plain = iconEmblem(theme, { icon: entityIcon(context, entity), color, pending: look.pending });
      const art = (area: Rect): SceneNode[] | undefined =>
        isOn
          ? entityPicture(context, entity, centred(area, Math.min(area.width, area.height)), 8)
          : undefined;
      const hasArt = isOn && pictureSourceOf(entity) !== undefined;
      const cover: Visual = {
        least: { width: 130, height: 130 },
        fit: 'square',
        isEmblem: true,
        draw: (area) => art(area) ?? plain(area),
      };
      const [title = name, below = titles.length > 0 ? name : state] = titles;
      return gistShape(theme, {
        name: title,
        emblem: (area) => art(area) ?? plain(area),
        state: below,
        visuals: hasArt ? [cover] : [],
        controls:
          buttons.length > 0
            ? [(slot) => buttonRow(slot, buttons.slice(-fingersAcross(slot.width)), look)]
            : [],
        tint: isOn ? theme.primary : undefined,
        body: dialogControl(subject, [state, ...titles].join(', ')),
      });
    }
    return { height: () => (titles.length > 0 ? PLAYING_HEIGHT : RESTING_HEIGHT), draw, forCell };
  }),
);
mediaControlCard.takesTheme = true;
mediaControlCard.asTile = { leastHeight: 120, feature: 'media-player-playback' };

/** Where there is no room for all, those at the start give way, as power comes first. */
function transport(area: Rect, buttons: Button[], ink: Color, look: ControlLook): SceneNode[] {
  const shown = buttons.slice(-fingersAcross(area.width));
  const row = { ...area, width: Math.min(area.width, shown.length * BUTTON) };
  const nodes = columns(whole(row), shown.length).flatMap((cell, at) => {
    const button = shown[at] as Button;
    const size = ['play', 'pause'].includes(button.icon ?? '') ? 38 : 28;
    return [
      icon(cell, button.icon ?? '', faded(ink, look.pending ? 0.55 : 1), size),
      ...buttonTap(cell, look, button),
    ];
  });
  return shown.length > 0 ? [group(row, nodes)] : [];
}

function progressLine(size: Size, progress: number, ink: Color, radius: number): SceneNode {
  const track = rect(0, size.height - 4, size.width, 4);
  const lines = [
    box(track, { fill: faded(ink, 0.25) }),
    box({ ...track, width: size.width * progress }, { fill: faded(ink, 0.9) }),
  ];
  return group(whole(size), lines, { clip: radius, leftToRight: true });
}
