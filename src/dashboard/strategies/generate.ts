import type { RawConfig } from '@/cards/card';
import type { Surroundings } from '@/entities/surroundings';

/** Makes a dashboard's, view's or section's config from the server's registries, as the frontend does. */
export type Strategy = (options: RawConfig, s: Surroundings) => RawConfig;

/** Built-in pages that are dashboards with nothing stored. Each is made by the strategy of its name. */
export const generatedPanels = ['home'];

const dashboardStrategies = new Map<string, () => Strategy>();
const viewStrategies = new Map<string, () => Strategy>();
const sectionStrategies = new Map<string, () => Strategy>();

/** A strategy that only the server's frontend can run becomes a card that opens it. */
function leftToServer({ type }: RawConfig): RawConfig {
  return { cards: [{ type: `custom:${String(type).replace(/^custom:/, '')}-strategy` }] };
}

export function generateDashboard(options: RawConfig, s: Surroundings): RawConfig {
  return dashboardStrategies.get(String(options.type))?.()(options, s) ?? { views: [leftToServer(options)] };
}

export function generateView(options: RawConfig, s: Surroundings): RawConfig {
  return viewStrategies.get(String(options.type))?.()(options, s) ?? leftToServer(options);
}

export function generateSection(options: RawConfig, s: Surroundings): RawConfig {
  return sectionStrategies.get(String(options.type))?.()(options, s) ?? leftToServer(options);
}
