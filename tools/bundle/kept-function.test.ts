import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('bytecode is kept, and never serves another text of the same length', () => {
  const name = `test-${process.pid}.js`;
  const cached = path.join(__dirname, '../../.cache/bundles', `${name}.bytecode`);
  onTestFinished(() => rmSync(cached, { force: true }));
  function run(body) {
    const script = `require('./kept-function.cjs').keptFunction('${name}', ['n'], '${body}')(6)`;
    return Number(execFileSync(process.execPath, ['-p', `String(${script})`], { cwd: __dirname }));
  }
  expect(run('return n + 2')).toBe(8);
  expect(existsSync(cached)).toBe(true);
  expect([run('return n + 2'), run('return n * 2')]).toEqual([8, 12]);
});
