import fc from 'fast-check';

/** Choices that are the same for the same seed. */
export class Dice {
  private readonly rolls: Iterator<number>;

  constructor(seed: number) {
    const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
    this.rolls = stream as Iterator<number>;
  }

  below(count: number): number {
    return (this.rolls.next().value as number) % count;
  }

  chance(share: number): boolean {
    return this.below(1000) < share * 1000;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)] as T;
  }

  /** From one to `most` of them. */
  some<T>(most: number, make: () => T): T[] {
    return Array.from({ length: 1 + this.below(most) }, make);
  }

  draw<T>(arbitrary: fc.Arbitrary<T>): T {
    return fc.sample(arbitrary, { seed: this.below(2 ** 30), numRuns: 1 })[0] as T;
  }
}
