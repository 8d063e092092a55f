import merge from 'es-toolkit/compat/merge';
import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { lookUp } from '@/look-up';

/** The config with its `config_templates` and `all_series_config` worked in. */
export function expanded(config: RawConfig, dashboard: RawConfig): RawConfig {
  const templates = isRecord(dashboard.apexcharts_card_templates) ? dashboard.apexcharts_card_templates : {};
  const whole = inherited(config.entities ? { ...config, series: config.entities } : config, templates, []);
  const { all_series_config: all, series, ...rest } = whole;
  return Array.isArray(series) ? { ...rest, series: series.map((each) => merge({}, all, each)) } : whole;
}

function inherited(config: RawConfig, templates: RawConfig, trail: string[]): RawConfig {
  const parents = [config.config_templates ?? []].flat().map((each) => {
    const name = String(each);
    const template = lookUp(templates, name);
    if (!isRecord(template) || trail.includes(name)) throw new LeftToServer();
    return inherited(template, templates, [...trail, name]);
  });
  return merge({}, ...parents, config) as RawConfig;
}
