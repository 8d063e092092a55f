// Runs as a process of its own, under a cap on memory. The last line that it wrote names a trial that hung.
// Arguments: the first round, the number of rounds, and a pattern for the subjects.
import { writeSync } from 'node:fs';
import { Bench } from './bench';
import { shrunk } from './shrink';
import { subjects, trialOf } from './trials';

export interface Outcome {
  subject: string;
  round: number;
  flaw?: string;
  /** As small as it can be with the flaw, as JSON. */
  trial?: string;
}

const say = (outcome: Outcome): number => writeSync(1, `${JSON.stringify(outcome)}\n`);
const gistOf = (flaw: string): string => flaw.replace(/"[^]*"|[\d./-]+/g, '').slice(0, 140);
const abridged = (_: string, value: unknown): unknown =>
  typeof value === 'string' && value.length > 120 ? `${value.slice(0, 20)}… (${value.length})` : value;

async function runTrials(first: number, rounds: number, pattern: RegExp): Promise<void> {
  const bench = await Bench.open();
  const reported = new Set<string>();
  for (let round = first; round < first + rounds; round += 1) {
    for (const subject of subjects.filter((each) => pattern.test(each))) {
      say({ subject, round });
      const trial = trialOf(subject, round);
      for (const flaw of await bench.flawsOf(trial)) {
        const gist = gistOf(flaw);
        if (reported.has(gist)) continue;
        reported.add(gist);
        const least = await shrunk(trial, async (each) =>
          (await bench.flawsOf(each)).map(gistOf).includes(gist),
        );
        say({ subject, round, flaw: flaw.slice(0, 600), trial: JSON.stringify(least, abridged) });
      }
    }
  }
  bench.phone.kill();
}

const [first, rounds, pattern = ''] = process.argv.slice(2);
void runTrials(Number(first), Number(rounds), new RegExp(pattern));
