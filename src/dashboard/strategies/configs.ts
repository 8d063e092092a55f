import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { clamp, compact } from '@/libraries/es-toolkit';
import type { Area, Floor } from '@/snapshot/resources/registries';

// The pieces of config that the strategies share.

export type Maybe<T> = T | false | undefined;

export const WHEN_NARROW = { condition: 'view_columns', max: 1 };
export const WHEN_WIDE = { condition: 'view_columns', min: 2 };
/** An entity's name without its device's. */
export const OWN_NAME = { type: 'entity' };

export const areaPath = (areaId: string): string => `areas-${areaId}`;
export const goTo = (path: string): RawConfig => ({ action: 'navigate', navigation_path: path });
export const anyOf = (conditions: RawConfig[]): RawConfig => ({ condition: 'or', conditions });

export function heading(text: string, more?: RawConfig): RawConfig {
  return { type: 'heading', heading: text, ...more };
}

export function title(text: string, more?: RawConfig): RawConfig {
  return heading(text, { heading_style: 'title', ...more });
}

export function subtitle(text: string, more?: RawConfig): RawConfig {
  return heading(text, { heading_style: 'subtitle', ...more });
}

export function grid(cards: Maybe<RawConfig>[], more?: RawConfig): RawConfig {
  return { type: 'grid', cards: compact(cards), ...more };
}

/** A heading and its cards, or no section at all if there are no cards. */
export function headed(head: Maybe<RawConfig>, cards: RawConfig[], more?: RawConfig): RawConfig[] {
  return cards.length > 0 ? [grid([head, ...cards], more)] : [];
}

export function floorIcon({ icon, level }: Pick<Floor, 'icon' | 'level'>): string {
  if (icon) return icon;
  if (level === undefined || level < -1 || level > 3) return 'mdi:home';
  return `mdi:home-floor-${level < 0 ? 'negative-1' : level}`;
}

/** Sections in two or three columns. A lone one takes the width of two. */
export function columnsView(sections: RawConfig[]): RawConfig {
  return {
    type: 'sections',
    header: { badges_position: 'bottom' },
    max_columns: clamp(sections.length, 2, 3),
    sections: sections.length === 1 ? [{ ...sections[0], column_span: 2 }] : sections,
  };
}

export function emptyView(
  { locale }: Environment,
  of: 'home' | 'area' | 'otherDevices',
  icon: string,
): RawConfig {
  const words = {
    title: locale.t(`generated.empty.${of}.title`),
    content: locale.t(`generated.empty.${of}.content`),
  };
  return { type: 'panel', cards: [{ type: 'empty-state', icon, content_only: true, ...words }] };
}

export function remark(
  { locale }: Environment,
  about: 'noPrediction' | 'noHabits' | 'noDevice' | 'noEntities',
): RawConfig {
  return { type: 'markdown', content: locale.t(`generated.remark.${about}`) };
}

export function climateBadges(area: Area): RawConfig[] {
  return [
    { type: 'entity', entity: area.temperatureEntityId, color: 'red' },
    { type: 'entity', entity: area.humidityEntityId, color: 'indigo' },
  ].filter(({ entity }) => entity);
}

/** The area card says whether its area is gone or merely not fetched yet. */
export function missingAreaView(area: unknown): RawConfig {
  return { cards: [{ type: 'area', area, display_type: 'compact' }] };
}
