import type { Appearance } from '@/storage/widget-configs';
import type { Phone } from './phone';

/** The shown page's light and dark trees as JSON: drawn at once, and each by itself. */
export function bothModes(phone: Phone, widgetId: number): { together: string; apart: string } {
  const { clicksFor, composeWidget, pictureOf, toWidgetTree, widgetConfigs } = phone.app;
  const stored = widgetConfigs.get(widgetId);
  if (!stored) throw new Error(`Widget ${widgetId} is not configured.`);
  const appearance: Appearance = { ...stored.appearance, theme: 'system' };
  const config = { ...stored, appearance };
  const size = phone.widget(widgetId);
  return phone.clock.heldFor(() => {
    const { light, dark } = pictureOf(config, size);
    const apart = (['light', 'dark'] as const).map((mode) => {
      const composed = composeWidget(config, size, { mode });
      return toWidgetTree(composed.scene, clicksFor(widgetId, config, composed));
    });
    return { together: JSON.stringify([light, dark ?? light]), apart: JSON.stringify(apart) };
  });
}
