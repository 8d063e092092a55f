import { execFile } from 'node:child_process';
import path from 'node:path';

/** With the virtual phone, the demo home and the TypeScript loader. */
const HEAP_MB = 384;

/** Runs a script of this folder under a cap on memory, and resolves with the JSON lines that it wrote. */
export function runCapped<Line>(script: string, args: unknown[], hangsAfterMs: number): Promise<Line[]> {
  const node = [`--max-old-space-size=${HEAP_MB}`, '--import=tsx', path.join(__dirname, script)];
  const options = { timeout: hangsAfterMs, killSignal: 'SIGKILL', maxBuffer: Infinity } as const;
  return new Promise((resolve, reject) => {
    execFile(process.execPath, [...node, ...args.map(String)], options, (error, stdout, stderr) => {
      const lines = stdout.split('\n').filter(Boolean);
      if (error) reject(new Error(`${script} hung or died after ${lines.at(-1)}\n${stderr.slice(-2000)}`));
      else resolve(lines.map((line) => JSON.parse(line) as Line));
    });
  });
}
