import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseOptions, USAGE } from './options';
import { jsonOf, summaryOf } from './output';
import { render } from './render';
import { UsageError } from './usage-error';

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);
  const { reports, trees, files } = await render(options, process.env.HA_TOKEN);
  if (options.png) {
    // Playwright takes longer to load than a whole run without it.
    const { pngOf } = await import('./png');
    mkdirSync(path.dirname(options.png), { recursive: true });
    writeFileSync(options.png, await pngOf(trees, files));
  }
  console.log(options.json ? jsonOf(reports) : summaryOf(reports));
}

// npm starts scripts in the project's root, but paths are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

main().catch((error: unknown) => {
  const isPlain = error instanceof UsageError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? `render: ${error.message}` : error);
  process.exitCode = isPlain ? 2 : 1;
});
