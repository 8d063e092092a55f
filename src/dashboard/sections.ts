import type { RawConfig } from '@/cards/core/card';
import { isRecord, textField } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import * as v from '@/libraries/valibot';
import { distinctKeys } from './distinct-keys';
import { mentionedEntities } from './mentioned-entities';
import { generateSection, generateView } from './strategies/generate';

export interface Section {
  /** Unique in its view. To last through edits, it is remembered with `find-again`. */
  key: string;
  /** Its first heading. */
  title?: string;
  inSidebar: boolean;
  /** The type of the strategy that generates it. */
  strategy?: string;
  stored: RawConfig;
  config: RawConfig;
}

/** A view's or section's config, with what its strategy generates in place of the strategy. */
export function generatedView(stored: RawConfig, env: Environment): RawConfig {
  return isRecord(stored.strategy) ? { ...stored, ...generateView(stored.strategy, env) } : stored;
}

function generatedSection(stored: RawConfig, env: Environment): RawConfig {
  return isRecord(stored.strategy) ? { ...stored, ...generateSection(stored.strategy, env) } : stored;
}

function recordsIn(list: unknown): RawConfig[] {
  return Array.isArray(list) ? list.filter(isRecord) : [];
}

/** The sections of a view, and then those of its sidebar. */
export function storedSections(view: RawConfig): RawConfig[] {
  return [...recordsIn(view.sections), ...recordsIn(isRecord(view.sidebar) && view.sidebar.sections)];
}

export function sectionsOf(view: RawConfig, env: Environment): Section[] {
  const main = recordsIn(view.sections);
  const sections = storedSections(view).map((stored, at) => {
    const config = generatedSection(stored, env);
    const strategy = isRecord(stored.strategy) ? String(stored.strategy.type) : undefined;
    return { title: titleOf(config), inSidebar: at >= main.length, strategy, stored, config };
  });
  // The stored config names a generated section, whose cards change from hour to hour.
  const contentOf = (at: number): string =>
    sections[at]?.strategy ?? mentionedEntities(sections[at]?.stored.cards)[0] ?? '';
  const keys = distinctKeys(
    sections.map(({ title }, at) => title ?? `~${contentOf(at)}`),
    contentOf,
  );
  return sections.map((section, at) => ({ ...section, key: keys[at] ?? '' }));
}

export function titleOf(section: RawConfig): string | undefined {
  const heading = recordsIn(section.cards).find((card) => card.type === 'heading' && card.heading);
  return v.parse(textField, section.title || heading?.heading) || undefined;
}
