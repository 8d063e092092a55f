import type { RawConfig } from '@/cards/core/card';
import { isRecord, textField } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import * as v from '@/libraries/valibot';
import { distinctKeys } from './distinct-keys';
import { mentionedEntities } from './mentioned-entities';
import { generateSection, generateView } from './strategies/generate';

export interface Section {
  /** Finds the section again after the view has been edited or reordered. */
  key: string;
  /** Its first heading. */
  title?: string;
  inSidebar: boolean;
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
export function sectionsOf(view: RawConfig, env: Environment): Section[] {
  const main = recordsIn(view.sections);
  const stored = [...main, ...recordsIn(isRecord(view.sidebar) && view.sidebar.sections)];
  const sections = stored.map((each, at) => {
    const config = generatedSection(each, env);
    return { title: titleOf(config), inSidebar: at >= main.length, config };
  });
  // The stored config names a generated section, whose cards change from hour to hour.
  const contentOf = (at: number): string => {
    const { strategy, cards } = stored[at] ?? {};
    return String(isRecord(strategy) ? strategy.type : (mentionedEntities(cards)[0] ?? ''));
  };
  const keys = distinctKeys(
    sections.map(({ title }, at) => title ?? `~${contentOf(at)}`),
    contentOf,
  );
  return sections.map((section, at) => ({ ...section, key: keys[at] ?? '' }));
}

function titleOf(section: RawConfig): string | undefined {
  const heading = recordsIn(section.cards).find((card) => card.type === 'heading' && card.heading);
  return v.parse(textField, section.title || heading?.heading) || undefined;
}
