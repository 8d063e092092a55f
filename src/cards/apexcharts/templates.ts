import merge from 'es-toolkit/compat/merge';
import { lookUp } from '@/entities/lookup';
import type { RawConfig } from '../card';
import { isRecord } from '../fields';

/** The config with its `config_templates` and `all_series_config` worked in. Undefined if a template is missing or circular. */
export function expanded(config: RawConfig, dashboard: RawConfig): RawConfig | undefined {
  const templates = isRecord(dashboard.apexcharts_card_templates) ? dashboard.apexcharts_card_templates : {};
  const whole = inherited(config.entities ? { ...config, series: config.entities } : config, templates, []);
  if (!whole || !Array.isArray(whole.series)) return whole;
  return { ...whole, series: whole.series.map((series) => merge({}, whole.all_series_config, series)) };
}

function inherited(config: RawConfig, templates: RawConfig, trail: string[]): RawConfig | undefined {
  const parents = [config.config_templates ?? []].flat().map((each) => {
    const name = String(each);
    const template = lookUp(templates, name);
    return isRecord(template) && !trail.includes(name)
      ? inherited(template, templates, [...trail, name])
      : undefined;
  });
  return parents.includes(undefined) ? undefined : (merge({}, ...parents, config) as RawConfig);
}
