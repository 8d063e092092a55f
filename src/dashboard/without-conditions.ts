import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { mapValues, omit } from '@/libraries/es-toolkit';
import { lookUp } from '@/look-up';

/** The options by which each type hides itself or a part, in its own config or in the entries that it lists. */
const HIDING_OPTIONS: Record<string, string[]> = {
  'entity-filter': ['conditions', 'state_filter'],
  map: ['conditions'],
  'custom:atomic-calendar-revive': ['hideCardIfNoEvents'],
  'custom:banner-card': ['when'],
  'custom:bootstrap-grid-card': ['class'],
  'custom:calendar-card-pro': ['hide_when_empty'],
  'custom:rgb-light-card': ['hide_when_off'],
  'custom:room-card': ['hide_if', 'show_states'],
  'custom:simple-tabs': ['conditions'],
  'custom:tabbed-card-programmable': ['hide', 'disable'],
  'custom:template-entity-row': ['condition'],
  'custom:timer-bar-card': ['filter'],
};

/** What each type that chooses among cards is given, so that it shows one. */
const CHOICES: Record<string, (config: RawConfig) => RawConfig> = {
  conditional: () => ({ conditions: [] }),
  'custom:local-conditional-card': () => ({ default: 'show' }),
  'custom:state-switch': (config) => {
    const names = Object.keys(config.states ?? {});
    return names.includes(String(config.default)) ? {} : { default: names[0] };
  },
};

/** A dashboard's or view's config in which every condition counts as met. */
export function withoutConditions(config: RawConfig, inherited: string[] = []): RawConfig {
  const { type, visibility, view_layout: layout } = config;
  const hiding = typeof type === 'string' ? (lookUp(HIDING_OPTIONS, type) ?? []) : inherited;
  const revealed = (value: unknown): unknown =>
    Array.isArray(value) ? value.map(revealed) : isRecord(value) ? withoutConditions(value, hiding) : value;
  // A word there is CSS, unless it is a template's variable.
  const isCondition = typeof visibility !== 'string' || visibility.startsWith('[[');
  return {
    ...mapValues(omit(config, [...inherited, ...hiding, ...(isCondition ? ['visibility'] : [])]), revealed),
    ...(isRecord(layout) && { view_layout: omit(layout, ['show']) }),
    ...lookUp(CHOICES, String(type))?.(config),
  };
}
