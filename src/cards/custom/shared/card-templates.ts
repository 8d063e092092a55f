import type { CardContext, RawConfig } from '@/cards/core/card';
import { mapTexts, type Spend } from '@/cards/core/expansion';
import { isRecord, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { asText } from '@/cards/kit/templates/template';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

export const options = { followed: 'template variables' };

/** A template that the dashboard lacks may lie in a file of the card's own, which only the server reads. */
export function templateOf(config: RawConfig, shelf: string, { dashboard }: CardContext): RawConfig {
  const template = lookUp(v.parse(recordField, dashboard[shelf]), v.parse(textField, config.template));
  if (!isRecord(template) || !template.card) throw new LeftToServer();
  return template;
}

export type Variable = [name: string, value: unknown];

const GAP = /\[\[([^[\]]+)\]\]/g;
const LONE_GAP = /^\[\[([^[\]]+)\]\]$/;
/** Left out where no variable fills them, so that the card shows its own words and not the gap. */
const SHOWN_OPTIONS = new Set(['name', 'title', 'label', 'heading', 'icon', 'primary', 'secondary']);

/** From a mapping, or from a list of mappings. */
export function variablesOf(listed: unknown): Variable[] {
  return [listed]
    .flat()
    .filter(isRecord)
    .flatMap(Object.entries)
    .map(([name, value]) => [name, unescaped(value)]);
}

/**
 * Fills each `[[name]]`. The first variable of a name wins. Its value may use the variables after its own,
 * or with `inAnyOrder` all others.
 */
export function filled(
  template: unknown,
  variables: Variable[],
  spend: Spend,
  inAnyOrder: boolean = false,
): unknown {
  function fill(value: unknown, usable: Variable[]): unknown {
    const indexOf = (name: string): number => usable.findIndex(([each]) => each === name);
    const valueAt = (at: number): unknown =>
      fill(
        usable[at]?.[1],
        usable.filter((_, other) => other > at || (inAnyOrder && other < at)),
      );
    function fillText(text: string, key: string = ''): unknown {
      const lone = LONE_GAP.exec(text)?.[1];
      if (lone !== undefined) {
        const at = indexOf(lone);
        return at >= 0 ? valueAt(at) : SHOWN_OPTIONS.has(key) ? undefined : text;
      }
      return text.replace(GAP, (gap, name: string) => {
        const at = indexOf(name);
        return at >= 0 ? (asText(valueAt(at)) ?? '') : gap;
      });
    }
    return mapTexts(value, fillText, spend);
  }
  return fill(template, variables);
}

/** Both cards put a text into JSON as it is, so owners escape its quotes and line breaks. */
function unescaped(value: unknown): unknown {
  try {
    return typeof value === 'string' && value.includes('\\') ? JSON.parse(`"${value}"`) : value;
  } catch {
    return value;
  }
}
