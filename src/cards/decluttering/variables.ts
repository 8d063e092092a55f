import { isRecord } from '../fields';
import { mapTexts, type Spend } from '../parts/expansion';
import { asText } from '../parts/template';

export type Variable = [name: string, value: unknown];

const GAP = /\[\[([^[\]]+)\]\]/g;
const LONE_GAP = /^\[\[([^[\]]+)\]\]$/;
/** Left out where no variable fills them, so that the card shows its own words and not the gap. */
const SHOWN_OPTIONS = new Set(['name', 'title', 'label', 'heading', 'icon', 'primary', 'secondary']);

/** From a mapping, or from a list of mappings. */
export function variablesOf(listed: unknown): Variable[] {
  return [listed].flat().filter(isRecord).flatMap(Object.entries);
}

/** Fills each `[[name]]`. The first variable of a name wins, and a value may use those after its own. */
export function filled(template: unknown, variables: Variable[], spend: Spend): unknown {
  const indexOf = (name: string | undefined, from: number): number =>
    variables.findIndex(([each], at) => at >= from && each === name);
  const valueAt = (at: number): unknown => fill(variables[at]?.[1], at + 1);

  function fill(value: unknown, from: number): unknown {
    function fillText(text: string, key: string = ''): unknown {
      const lone = LONE_GAP.exec(text)?.[1];
      if (lone !== undefined) {
        const at = indexOf(lone, from);
        return at >= 0 ? valueAt(at) : SHOWN_OPTIONS.has(key) ? undefined : text;
      }
      return text.replace(GAP, (gap, name: string) => {
        const at = indexOf(name, from);
        return at >= 0 ? (asText(valueAt(at)) ?? '') : gap;
      });
    }
    return mapTexts(value, fillText, spend);
  }
  return fill(template, 0);
}
