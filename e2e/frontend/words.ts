import type { Page } from 'playwright-core';

interface Hass {
  localize(key: string): string;
  loadFragmentTranslation(fragment: string): Promise<unknown>;
  loadBackendTranslation(category: string): Promise<unknown>;
}

type App = Element & { hass: Hass };

/** One word of each set that a generated view uses. */
const SAMPLES = [
  'ui.common.cancel',
  'ui.panel.lovelace.strategy.original-states.helpers',
  'ui.panel.energy.title.overview',
  'component.light.title',
  'component.light.entity_component._.state.on',
];

/**
 * The frontend generates a view once, with the words that it has at that moment, and sets of words that
 * arrive together overtake each other. So a direct visit now and then ends with empty headings, or without tabs.
 */
export async function loadWords(page: Page): Promise<void> {
  const hasWords = (keys: string[]): boolean =>
    keys.every((key) => document.querySelector<App>('home-assistant')?.hass?.localize(key));

  await page.locator('home-assistant-main').waitFor({ state: 'attached' });
  await page.locator('home-assistant').evaluate(async ({ hass }: App) => {
    await Promise.all([
      hass.loadFragmentTranslation('lovelace'),
      hass.loadFragmentTranslation('energy'),
      hass.loadBackendTranslation('title'),
    ]);
  });
  await page.waitForFunction(hasWords, SAMPLES);
}
