import type { Card } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { pill } from '@/scene/chart/pill';
import type { Rect, SceneNode } from '@/scene/nodes';
import { whole } from '@/scene/shapes';
import type { Resource } from '@/snapshot/resource';
import type { History } from '@/snapshot/resources/history';

type Stored = Pick<History, 'missing' | 'isLate'> | null | undefined;

/** Why a chart of these series would have nothing to show. */
export function emptyText({ home, locale }: Environment, series: Resource<unknown>[]): string {
  if (series.some((each) => home.failure(each))) return locale.t('chart.refused');
  return locale.t(
    series.some((each) => isLacking(home.read(each) as Stored)) ? 'card.loading' : 'chart.noData',
  );
}

const isLacking = (stored: Stored): boolean => stored === undefined || Boolean(stored?.missing);

/** What is wrong with a picture of these series. With none of them there is no picture, and `emptyText` tells why. */
export function caveatText({ home, locale }: Environment, series: Resource<unknown>[]): string | undefined {
  const stored = series.map((each) => home.read(each) as Stored);
  if (stored.every((each) => each === undefined)) return undefined;
  if (stored.some(isLacking)) return locale.t('chart.partial');
  const isBehind = series.some((each, at) => home.failure(each) || stored[at]?.isLate);
  return isBehind ? locale.t('chart.behind') : undefined;
}

/** The same as a label along the top of an area. */
export function caveat(env: Environment, series: Resource<unknown>[], area: Rect): SceneNode[] {
  const words = caveatText(env, series);
  return words ? pill(words, area.x + area.width / 2, area.y, area, env.theme, env.theme.warning) : [];
}

/** The same along a card's top edge. */
export function withCaveat(env: Environment, series: Resource<unknown>[], card: Card): Card {
  if (!caveatText(env, series)) return card;
  const noted = <Drawn extends Pick<Card, 'draw'>>(drawn: Drawn): Drawn => ({
    ...drawn,
    draw: (size) => [...drawn.draw(size), ...caveat(env, series, whole(size))],
  });
  const { forCell } = card;
  return { ...noted(card), forCell: forCell && (() => noted(forCell())) };
}
