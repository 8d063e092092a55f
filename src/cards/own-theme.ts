import type { CardContext, RawConfig } from './card';
import { isRecord } from './fields';

/**
 * The context inside a section or card that has a `theme`. The names are handed down in the configs,
 * because a card is measured and resolved again by its config alone.
 */
export function themedContext(config: RawConfig, context: CardContext): CardContext {
  if (!context.themeWith || !(config.theme || config.outer_themes)) return context;
  const names = [config.outer_themes, config.theme].flat().filter((name) => typeof name === 'string');
  const theme = context.themeWith(names);
  if (theme === context.theme && !config.outer_themes) return context;
  return {
    ...context,
    theme,
    card: (inner) => context.card(isRecord(inner) ? { ...inner, outer_themes: names } : inner),
  };
}
