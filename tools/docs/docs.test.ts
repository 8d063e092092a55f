import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { CARDS_PAGE, withCardTable } from './card-table';
import { EXHIBITS, GALLERY_PAGE, galleryPage, picturePath, sheetName } from './gallery';
import { SHEETS } from './specimens';

test('the table of cards is that of the registries (to update it: npm run docs -- --text)', async () => {
  const page = readFileSync(CARDS_PAGE, 'utf8');
  expect(page).toBe(await withCardTable(page));
});

test('the gallery shows each exhibit in light and dark (to update it: npm run docs)', () => {
  expect(readFileSync(GALLERY_PAGE, 'utf8')).toBe(galleryPage());
  const pictures = [...EXHIBITS.map(({ view }) => view), ...SHEETS.map(sheetName)].flatMap((name) => [
    picturePath(name, 'light'),
    picturePath(name, 'dark'),
  ]);
  expect(pictures.filter((picture) => !existsSync(`docs/${picture}`))).toEqual([]);
});
