import { createDemoHome, type DemoHome, type DemoHomeOptions } from '@/demo/demo-home';
import { houseEntities } from '@/demo/house';
import type { RenderTemplate } from '@/demo/model/templates';
import { furnishFor } from './invent/furnish';
import { withInventedMacros } from './invent/macros';
import { renderTemplate } from './jinja/render';

const renderWithMacros: RenderTemplate = (world, source, variables) => {
  const { template, macros } = withInventedMacros(source);
  return renderTemplate(world, template, { ...variables, ...macros });
};

/**
 * Fits the demo home for any dashboard: it speaks Home Assistant's Jinja, and invents the entities and
 * macros that the given dashboard names.
 */
export function forAnyDashboard(options: DemoHomeOptions = {}): DemoHomeOptions {
  if (!options.dashboard) return { ...options, renderTemplate };
  const furnishings = furnishFor(options.dashboard, houseEntities());
  return { ...options, furnishings, renderTemplate: renderWithMacros };
}

export function createTestHome(options?: DemoHomeOptions): DemoHome {
  return createDemoHome(forAnyDashboard(options));
}
