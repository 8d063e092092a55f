import { lookUp } from '@/look-up';
import { isNumeric } from '@/entities/quantity';

const ORDERINGS: Record<string, (difference: number) => boolean> = {
  '<': (difference) => difference < 0,
  '<=': (difference) => difference <= 0,
  '>': (difference) => difference > 0,
  '>=': (difference) => difference >= 0,
  '=': (difference) => difference === 0,
  '==': (difference) => difference === 0,
  '!=': (difference) => difference !== 0,
};

/** As numbers where both are numbers. Other values are only equal or not, by their text. */
export function compares(value: unknown, operator: string, limit: unknown): boolean {
  const [one, other] = [String(value), String(limit)];
  const asNumbers = isNumeric(one) && isNumeric(other);
  const asTexts = one === other && !/[<>]/.test(operator) ? 0 : NaN;
  return lookUp(ORDERINGS, operator)?.(asNumbers ? Number(one) - Number(other) : asTexts) ?? false;
}
