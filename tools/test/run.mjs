// `npm test`. Plain JavaScript, since on a fresh clone nothing is installed yet.
// With arguments, which go to Vitest, it runs those tests and nothing else.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { installIfMissing, ROOT } from '../install.mjs';
import { tally } from './tally.mjs';

const filters = process.argv.slice(2);

/**
 * @param {string} title
 * @param {string[]} command A script in node_modules, then its arguments.
 */
function succeeds(title, [script, ...args]) {
  console.log(`\n== ${title}`);
  const program = [path.join(ROOT, 'node_modules', script), ...args];
  return spawnSync(process.execPath, program, { cwd: ROOT, stdio: 'inherit' }).status === 0;
}

function runVitest() {
  const folder = mkdtempSync(path.join(tmpdir(), 'vitest-report-'));
  const report = path.join(folder, 'report.json');
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`];
  const succeeded = succeeds('Tests', ['vitest/vitest.mjs', 'run', ...reporters, ...filters]);
  const { passed, failed } = tally(
    existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : { testResults: [] },
  );
  rmSync(folder, { recursive: true });
  // An unhandled error or a failed setup fails the run without failing any test.
  return { passed, failed: Math.max(failed, succeeded ? 0 : 1) };
}

installIfMissing();

const checks = Object.entries({
  Format: ['prettier/bin/prettier.cjs', '--check', '.'],
  Lint: ['eslint/bin/eslint.js', '--max-warnings=0', '.'],
  Types: ['typescript/bin/tsc', '--noEmit'],
});
const failedChecks = (filters.length > 0 ? [] : checks)
  .filter(([title, command]) => !succeeds(title, command))
  .map(([title]) => title);
const tests = runVitest();
const failed = tests.failed + failedChecks.length;

if (failedChecks.length > 0) console.log(`\nFailed checks: ${failedChecks.join(', ')}`);
console.log(`\n${tests.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
