/** Writes the advance widths that `src/scene/measure.ts` reads. Run it when the Roboto package changes. */
import { writeFileSync } from 'node:fs';
import { readAdvances } from './advances';

writeFileSync('src/scene/roboto-advances.json', JSON.stringify(readAdvances()) + '\n');
