import { digest } from '@/digest';
import { sum, uniq } from '@/libraries/es-toolkit';

/** What can be seen of a view, section or card. */
export interface Traits {
  /** A view's path, or a card's own entity. */
  address?: string;
  title?: string;
  /** A card's type. */
  kind?: string;
  /** The entities, rooms and devices that it shows. */
  subjects: string[];
  /** Its other content and options. */
  details: string[];
  /** What holds it, and its neighbours. */
  place: string[];
  /** Its config as text, which any edit changes. */
  whole: string;
}

/** Each trait as the lowest digests of its values. That is a fair sample, and the same one each time. */
export type Sketch = Record<keyof Traits, string[]>;

const SAMPLE_SIZE = 12;

/** How far apart two things are that differ wholly in a trait. The order is that of a stored sketch. */
const WEIGHTS: Record<keyof Traits, number> = {
  address: 3,
  title: 3,
  kind: 2,
  subjects: 6,
  details: 3,
  place: 2,
  whole: 2,
};
const TRAITS = Object.keys(WEIGHTS) as (keyof Traits)[];

function byTrait(sample: (trait: keyof Traits, at: number) => string[]): Sketch {
  return Object.fromEntries(TRAITS.map((trait, at) => [trait, sample(trait, at)])) as Sketch;
}

export function sketchOf(traits: Traits): Sketch {
  return byTrait((trait) =>
    uniq([traits[trait] || []].flat().map(digest))
      .sort()
      .slice(0, SAMPLE_SIZE),
  );
}

export function writeSketch(sketch: Sketch): string {
  return TRAITS.map((trait) => sketch[trait].join(' ')).join(',');
}

export function readSketch(text: string): Sketch {
  const samples = text.split(',');
  return byTrait((_, at) => samples[at]?.split(' ').filter(Boolean) ?? []);
}

/** How many values both have, and how many only the one or the other, as far as both samples reach. */
export function compare(one: string[], other: string[]): { kept: number; lost: number; gained: number } {
  const [reach = '~'] = [one, other].flatMap((sample) => sample[SAMPLE_SIZE - 1] ?? []).sort();
  const within = (sample: string[]): number => sample.filter((each) => each <= reach).length;
  const kept = one.filter((each) => other.includes(each)).length;
  return { kept, lost: within(one) - kept, gained: within(other) - kept };
}

/** From 0 for the same values, or none on either side, to 1 for nothing in common. */
export function difference(one: string[], other: string[]): number {
  if (one.length < 2 && other.length < 2) return one[0] === other[0] ? 0 : 1;
  const { kept, lost, gained } = compare(one, other);
  return (lost + gained) / (kept + lost + gained);
}

export function distance(one: Sketch, other: Sketch): number {
  return sum(TRAITS.map((trait) => WEIGHTS[trait] * difference(one[trait], other[trait])));
}
