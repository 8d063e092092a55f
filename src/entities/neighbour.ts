import type { StepValue } from '@/scene/tap';

/** The option that an arrow leads to. Words go round; numbers go up or down, and stop at the ends. */
export function neighbour(from: StepValue, by: number, options: StepValue[]): StepValue | undefined {
  if (typeof from === 'number') {
    const distance = (option: StepValue): number => (Number(option) - from) * by;
    return options.filter((option) => distance(option) > 0).sort((a, b) => distance(a) - distance(b))[0];
  }
  const at = options.indexOf(from);
  return options.at(by > 0 ? (at + 1) % options.length : Math.max(at, 0) - 1);
}
