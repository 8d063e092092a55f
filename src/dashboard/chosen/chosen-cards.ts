import type { RawConfig } from '@/cards/core/card';
import { isRecord, listOf } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import type { CardsContent, ChosenCard } from '@/storage/content';
import { findCardAgain, rememberCard } from '../find-again';
import type { Dashboard } from '../load-dashboard';
import type { ViewCard } from '../view-cards';
import { partsOf } from './card-parts';

/** Where the dashboard has a card: in its config, or among the parts that a card there makes. */
export interface FoundCard {
  stored: ViewCard;
  /** Undefined for a part that its card leaves out for now. */
  shown: ViewCard | undefined;
}

export function rememberChoice(
  { stored, shown }: FoundCard,
  { views }: Dashboard,
  env: Environment,
): ChosenCard {
  const card = rememberCard(stored, views, env);
  return !shown || shown === stored ? { card } : { card, part: rememberCard(shown, [shown.view], env) };
}

/** With the cards remembered as they are now. What is not found keeps its memo, since the edit may be undone. */
export function withCardsRemembered(
  content: CardsContent,
  dashboard: Dashboard,
  env: Environment,
): CardsContent {
  const cards = content.cards.map((chosen) => {
    const found = findChosenCard(chosen, dashboard, env);
    return found ? { ...chosen, ...rememberChoice(found, dashboard, env) } : chosen;
  });
  return { ...content, cards };
}

export function findChosenCard(
  { card, part }: ChosenCard,
  dashboard: Dashboard,
  env: Environment,
): FoundCard | undefined {
  const stored = findCardAgain(card, dashboard.views, env);
  if (!stored || !part) return stored && { stored, shown: stored };
  const { view, mayHide } = partsOf(stored, dashboard, env);
  const shown = findCardAgain(part, [view], env);
  return shown || mayHide ? { stored, shown } : undefined;
}

/** What must hold for the cards inside these to be shown. */
export function conditionsOf(holders: RawConfig[]): RawConfig[] {
  return holders
    .flatMap(({ visibility, type, conditions }) => [visibility, type === 'conditional' ? conditions : []])
    .flatMap((conditions) => listOf(conditions).filter(isRecord));
}

/**
 * The card with the conditions and themes that it had from all around it. `viewTheme` is that of the view
 * that it is taken to.
 */
export function standingAlone({ stored, shown }: FoundCard, viewTheme: unknown): RawConfig | undefined {
  const holders = shown === stored ? stored.holders : [...stored.holders, stored.config];
  if (!shown || holders.some(({ disabled }) => disabled === true)) return undefined;
  const conditions = conditionsOf(holders);
  const ownTheme = stored.view.config.theme;
  const themes = [ownTheme === viewTheme ? undefined : ownTheme, ...holders.map(({ theme }) => theme)].filter(
    Boolean,
  );
  if (conditions.length === 0 && themes.length === 0) return shown.config;
  return {
    ...shown.config,
    ...(conditions.length > 0 && { visibility: [...conditions, ...listOf(shown.config.visibility)] }),
    outer_themes: themes,
  };
}
