import { remembered } from '@/remembered';
import common from './advances/common.json';
import { isCommon } from './advances/common-letters';
import { further } from './advances/further-letters';
import type { FontWeight } from './nodes';

export interface Font {
  size: number;
  weight?: FontWeight;
}

const SPACE = 32;
const asciiRuns = new Map<FontWeight, number[]>();

/** Width in dp. Kerning, which nearly always narrows a line, is left out. */
export function textWidth(content: string, { size, weight = 400 }: Font): number {
  const ascii = remembered(asciiRuns, weight, () => common[weight].find(([first]) => first === SPACE) ?? []);
  let total = 0;
  // Every line is measured, and without a JIT an iterator or a call for each letter is most of the cost.
  for (let at = 0; at < content.length; at += 1) {
    const code = content.codePointAt(at) as number;
    if (code > 0xffff) at += 1;
    total += (code >= SPACE && ascii[code - SPACE + 1]) || advance(code, weight);
  }
  return (total * size) / 1000;
}

/** The longest start of the text that is at most so wide. Marks stay with their letter. */
export function fittingStart(content: string, { size, weight = 400 }: Font, width: number): string {
  let room = (width * 1000) / size + 1;
  let length = 0;
  for (const character of content) {
    room -= advance(character.codePointAt(0) ?? 0, weight);
    if (room < 0) break;
    length += character.length;
  }
  return content.slice(0, length);
}

function advance(code: number, weight: FontWeight): number {
  for (const run of (isCommon(code) ? common : further)[weight]) {
    const offset = code - (run[0] as number);
    if (offset < 0) break;
    if (offset < run.length - 1) return run[offset + 1] as number;
  }
  return estimate(code);
}

const ZERO_WIDTH = /[\p{Mn}\p{Cf}]/u;

/** Other scripts are drawn in the phone's own fonts, so these err on the wide side. */
function estimate(code: number): number {
  if (ZERO_WIDTH.test(String.fromCodePoint(code))) return 0;
  if (code >= 0x590 && code < 0x900) return 580; // Hebrew and Arabic
  if (code >= 0x900 && code < 0x1100) return 700; // Indic scripts and Thai
  if (code >= 0x1f000 || (code >= 0x2600 && code < 0x2c00)) return 1280; // Emoji
  return 1020;
}
