import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { zoneAtHour } from '../test/zone-at-hour';

export const LOOKS = ['light', 'dark'] as const;
export type Look = (typeof LOOKS)[number];

/** By then the day's charts are nearly full. */
export const EVENING_HOUR = 19;
const TALL = 3000;
/** The widget's footer, and the margin above it. */
const BELOW_CARDS = 56;

async function render(args: string[]): Promise<string> {
  const command = ['tools/render/start.cjs', ...args];
  const env = { ...process.env, TZ: zoneAtHour(EVENING_HOUR) };
  return (await promisify(execFile)(process.execPath, command, { env })).stdout;
}

/** The height at which a demo view has one page. Throws unless all its cards are drawn. */
export async function fittingHeight(view: string, width: number): Promise<number> {
  type Output = {
    views: { path: string; cards: { type: string; drawn: string; y: number; height: number }[] }[];
  };
  const [shown] = (
    JSON.parse(await render(['--view', view, '--size', `${width}x${TALL}`, '--json'])) as Output
  ).views;
  if (shown?.path !== view) throw new Error(`The demo has no view "${view}".`);
  const faulty = shown.cards.find(({ drawn }) => drawn !== 'native');
  if (faulty) throw new Error(`The demo's ${faulty.type} card is drawn as ${faulty.drawn}.`);
  return Math.ceil(Math.max(...shown.cards.map(({ y, height }) => y + height))) + BELOW_CARDS;
}

/** A PNG of a demo view, from the render command. */
export async function shoot(view: string, size: string, look: Look): Promise<Buffer> {
  const folder = mkdtempSync(path.join(tmpdir(), 'docs-'));
  const file = path.join(folder, 'picture.png');
  try {
    await render(['--view', view, '--size', size, '--png', file, ...(look === 'dark' ? ['--dark'] : [])]);
    return readFileSync(file);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
