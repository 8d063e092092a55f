/** Writes the advance widths that `src/scene/measure.ts` reads. Run it when the Roboto package changes. */
import { writeFileSync } from 'node:fs';
import { readAdvances } from './advances';

for (const [part, advances] of Object.entries(readAdvances()))
  writeFileSync(`src/scene/advances/${part}.json`, JSON.stringify(advances) + '\n');
