import { LIMITS } from '@/limits';
import type { Card, CardContext } from './card';
import { isRecord } from './fields';

const COST_OF_VALUE = 16;
/** Only a template that names itself goes deeper. */
const DEEPEST = 8;

/** Throws once too much config has been generated. */
export type Spend = (characters?: number) => void;

/**
 * For cards that generate other cards' configs. All that is generated inside the outermost of them
 * draws on one allowance, so a template that multiplies itself ends as a single error card.
 */
export function expanding(context: CardContext, build: (spend: Spend) => Card | null): Card | null {
  const { allowance } = context;
  function spend(characters: number = 0): void {
    allowance.inCard -= COST_OF_VALUE + characters;
    if (Number.isFinite(characters)) allowance.inView -= COST_OF_VALUE + characters;
    if (allowance.inCard < 0 || allowance.inView < 0) throw new Error(context.locale.t('custom.tooLarge'));
  }
  if (allowance.depth === 0) allowance.inCard = LIMITS.generatedByCard;
  allowance.depth += 1;
  try {
    spend(allowance.depth > DEEPEST ? Infinity : 0);
    const card = build(spend);
    spend();
    return card;
  } finally {
    allowance.depth -= 1;
  }
}

/** A copy of a config with each text changed, keys too. An option that becomes undefined is left out. */
export function mapTexts(
  value: unknown,
  change: (text: string, key?: string) => unknown,
  spend: Spend,
  key?: string,
): unknown {
  spend(typeof value === 'string' ? value.length : 0);
  if (typeof value === 'string') return change(value, key);
  if (Array.isArray(value)) return value.map((item) => mapTexts(item, change, spend, key));
  if (!isRecord(value)) return value;
  const entries = Object.entries(value).map(([name, item]) => [
    String(change(name)),
    mapTexts(item, change, spend, name),
  ]);
  return Object.fromEntries(entries.filter(([, item]) => item !== undefined));
}
