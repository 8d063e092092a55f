import { chance } from '@/demo/time/noise';

export type Chance = <T>(choices: readonly T[]) => T;

/** The same seed makes the same choices. */
export function seeded(seed: number): Chance {
  let draws = 0;
  return (choices) =>
    choices[Math.floor(chance(seed, (draws += 1)) * choices.length)] as (typeof choices)[number];
}
