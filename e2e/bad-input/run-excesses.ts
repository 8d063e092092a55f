// Runs as a process of its own, under a cap on memory. Its argument is a pattern for the names.
import { writeSync } from 'node:fs';
import { Bench } from './bench';
import { excesses } from './excesses';

export interface ExcessOutcome {
  name: string;
  /** What Android was given to show. */
  texts: string;
  commandCount: number;
  log: string[];
}

async function runExcesses(pattern: RegExp): Promise<void> {
  const bench = await Bench.open();
  const { phone } = bench;
  for (const [name, [dashboard]] of Object.entries(excesses).filter(([name]) => pattern.test(name))) {
    await bench.show(dashboard());
    const outcome: ExcessOutcome = {
      name,
      texts: phone.texts(bench.widgetId).join(' '),
      commandCount: phone.app.builtInHome().log.commands.length,
      log: phone.log,
    };
    writeSync(1, `${JSON.stringify(outcome)}\n`);
  }
  phone.kill();
}

void runExcesses(new RegExp(process.argv[2] ?? ''));
