import type { Card, CardContext } from '@/cards/core/card';
import { drawControl } from '@/cards/kit/controls/draw-control';
import type { Button, ControlModel } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { tileControls, type TileActions } from '@/cards/kit/tile/tile-controls';
import { tileLayout, type TileParts } from '@/cards/kit/tile/tile-layout';
import { actionControl } from '@/entities/actions';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { iconBadge } from '@/entities/icon-badge';
import { stateContent } from '@/entities/state-content';
import { chunk } from '@/libraries/es-toolkit';
import type { Rect, SceneNode } from '@/scene/nodes';

export interface ControlTile extends Partial<Omit<TileParts, 'features'>> {
  /** One to a row. Those that the entity lacks take no room. */
  controls: (ControlModel | undefined | false)[];
  actions?: TileActions;
  /** The state then takes the name's line. */
  hidesName?: boolean;
}

/** A tile with rows of controls. Like any custom card it spans a section, and is as high as it needs. */
export function controlTile(context: CardContext, subject: Subject, parts: ControlTile): Card {
  const { entity, name } = subject;
  const {
    controls,
    actions = {},
    secondary = stateContent(context, entity),
    color = tileColor(context, entity),
  } = parts;
  const look = lookOf(subject, color);
  const taps = tileControls(context, entity, actions, { name, state: secondary });
  const features = controls
    .filter((model) => !!model)
    .map(
      (model) =>
        (slot: Rect): SceneNode[] =>
          drawControl(slot, model, look),
    );
  const tile = tileLayout(context.theme, {
    primary: name,
    disc: true,
    badge: iconBadge(context, entity),
    pending: look.pending,
    ...taps,
    ...parts,
    icon: entityIcon(context, entity, parts.icon),
    color,
    secondary,
    features,
    ...(parts.hidesName && { primary: secondary, secondary: undefined }),
  });
  return { ...tile, grid: { min_columns: 6, min_rows: tile.grid?.min_rows } };
}

/** A button that does what a config's action says. */
export function actionButton(
  { env }: Subject,
  action: unknown,
  face: Pick<Button, 'icon' | 'text'>,
  name: string,
): Button {
  return { label: name, ...face, ...actionControl(env, action, undefined, name) };
}

export function buttonRows(buttons: Button[], across: number): ControlModel[] {
  return chunk(buttons, across).map((row) => ({ kind: 'buttons', buttons: row }));
}
