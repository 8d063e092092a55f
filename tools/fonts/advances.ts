import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { isCommon } from '@/scene/advances/common-letters';
import { fontFiles } from './files';

/** Per weight, runs of neighbouring code points: the first one, then each width in 1/1000 em. */
function advancesOf(holds: (code: number) => boolean): Record<string, number[][]> {
  return {
    400: runsOf(fontFiles.Roboto_400Regular, holds),
    500: runsOf(fontFiles.Roboto_500Medium, holds),
    700: runsOf(fontFiles.Roboto_700Bold, holds),
  };
}

export function readAdvances(): Record<'common' | 'further', object> {
  return { common: advancesOf(isCommon), further: advancesOf((code) => !isCommon(code) && code < 0xffff) };
}

function runsOf(file: string, holds: (code: number) => boolean): number[][] {
  const font = create(readFileSync(file)) as Font;
  const runs: number[][] = [];
  let next = -1;
  for (const code of [...font.characterSet].filter(holds).sort((a, b) => a - b)) {
    if (code !== next) runs.push([code]);
    runs.at(-1)?.push(Math.ceil((font.glyphForCodePoint(code).advanceWidth * 1000) / font.unitsPerEm));
    next = code + 1;
  }
  return runs;
}
