import type { CardContext, RawConfig } from './card';
import { isRecord } from './fields';

/** The built-in cards that have the option, and sections, whose type is `grid` or missing. Others ignore it. */
const THEMED_TYPES = (
  'alarm-panel button calendar entities entity entity-button gauge glance grid humidifier light logbook ' +
  'markdown media-control picture picture-elements picture-entity picture-glance plant-status section ' +
  'sensor shopping-list statistic thermostat timer-list todo-list weather-forecast'
).split(' ');

function takesTheme({ type }: RawConfig): boolean {
  return typeof type !== 'string' || type.includes('custom:') || THEMED_TYPES.includes(type.trim());
}

/**
 * The context inside a section or card that has a `theme`. The names are handed down in the configs,
 * because a card is measured and resolved again by its config alone.
 */
export function themedContext(config: RawConfig, context: CardContext): CardContext {
  if (!context.themeWith || !(config.theme || config.outer_themes)) return context;
  const names = [config.outer_themes, takesTheme(config) && config.theme]
    .flat()
    .filter((name) => typeof name === 'string');
  const theme = context.themeWith(names);
  if (theme === context.theme && !config.outer_themes) return context;
  return {
    ...context,
    theme,
    card: (inner) => context.card(isRecord(inner) ? { ...inner, outer_themes: names } : inner),
  };
}
