import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { CARDS_PAGE, withCardTable } from './card-table';
import { drawExhibit, EXHIBITS, GALLERY_PAGE, galleryPage, writeSheet } from './gallery';
import { drawReadmePicture } from './readme-picture';
import { SHEETS } from './specimens';

/** Writes the generated docs. `--text` leaves the pictures as they are. */
async function main(): Promise<void> {
  const { values } = parseArgs({ options: { text: { type: 'boolean' } } });
  writeFileSync(CARDS_PAGE, await withCardTable(readFileSync(CARDS_PAGE, 'utf8')));
  writeFileSync(GALLERY_PAGE, galleryPage());
  if (values.text) return;
  mkdirSync('docs/gallery', { recursive: true });
  await drawReadmePicture('docs/widget.png');
  for (const sheet of SHEETS) await writeSheet(sheet);
  for (const exhibit of EXHIBITS) await drawExhibit(exhibit);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
