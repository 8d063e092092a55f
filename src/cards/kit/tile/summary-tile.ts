import type { Card, CardContext } from '@/cards/core/card';
import type { Control } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import { mapSurfaces } from '../layout/surfaces';
import { tileLayout, type TileParts } from './tile-layout';

export interface SummaryTile extends Omit<TileParts, 'color' | 'disc' | 'body'> {
  /** As a config names it. Grey without one. */
  color: unknown;
  control?: Control;
  disc?: boolean;
  /** `tinted` washes the card in the icon's colour, and `bare` leaves the card out. */
  ground?: 'tinted' | 'bare';
}

/** A tile that stands for something other than one entity. */
export function summaryTile({ theme, locale }: CardContext, tile: SummaryTile): Card {
  const { control, ground, secondary } = tile;
  const color: Color =
    namedColor(theme, tile.color) ?? namedColor(theme, 'state-inactive') ?? theme.secondaryText;
  const body = control && {
    ...control,
    label: secondary ? locale.t('entity.spoken', { name: control.label, state: secondary }) : control.label,
  };
  const card = tileLayout(theme, { disc: false, ...tile, color, body });
  if (!ground) return card;
  return {
    ...card,
    draw: (size) =>
      mapSurfaces(card.draw(size), size, theme, (surface) =>
        ground === 'bare' ? [] : [surface, { ...surface, fill: faded(color, 0.3) }],
      ),
  };
}
