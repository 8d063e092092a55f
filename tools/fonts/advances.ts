import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { fontFiles } from './files';

/** Per weight, runs of neighbouring code points: the first one, then each width in 1/1000 em. */
export function readAdvances(): Record<string, number[][]> {
  return {
    400: runsOf(fontFiles.Roboto_400Regular),
    500: runsOf(fontFiles.Roboto_500Medium),
    700: runsOf(fontFiles.Roboto_700Bold),
  };
}

function runsOf(file: string): number[][] {
  const font = create(readFileSync(file)) as Font;
  const runs: number[][] = [];
  let next = -1;
  for (const code of [...font.characterSet].filter((each) => each < 0xffff).sort((a, b) => a - b)) {
    if (code !== next) runs.push([code]);
    runs.at(-1)?.push(Math.ceil((font.glyphForCodePoint(code).advanceWidth * 1000) / font.unitsPerEm));
    next = code + 1;
  }
  return runs;
}
