import sharp from 'sharp';
import { drawSheet } from './sheets';
import { fittingHeight, LOOKS, shoot, type Look } from './shoot';
import { SHEETS, type Sheet } from './specimens';

export const GALLERY_PAGE = 'docs/gallery.md';

interface Exhibit {
  title: string;
  /** The path of a view of the demo dashboard. */
  view: string;
  /** Sections side by side. */
  columns: number;
}

export const EXHIBITS: Exhibit[] = [
  { title: 'Tiles and their controls', view: 'home', columns: 2 },
  { title: 'Thermostats', view: 'climate', columns: 2 },
  { title: 'Charts', view: 'charts', columns: 3 },
  { title: 'Weather and gauges', view: 'weather', columns: 2 },
  { title: 'Pictures, and a map with its background off', view: 'outside', columns: 2 },
  { title: 'Lists', view: 'household', columns: 3 },
  { title: 'Energy', view: 'energy', columns: 3 },
];

const COLUMN_WIDTH = 380;
const PIXELS_PER_DP = 1.25;
const SHEET_PIXELS = 1000;

/** From the docs folder. */
export function picturePath(view: string, look: Look): string {
  return `gallery/${view}-${look}.png`;
}

export function sheetName({ key }: Sheet): string {
  return `sizes-${key}`;
}

export function galleryPage(): string {
  const pictures = (title: string, name: string): string[] =>
    LOOKS.map((look) => `![${title}, ${look}](${picturePath(name, look)})`);
  const parts = [
    '# Gallery',
    'The demo home, in light and dark. `npm run docs` writes this page and draws its pictures in Chromium. [Cards](cards.md) lists all that is drawn.',
    '## Chosen cards, at each size',
    'Each block is one choice at 2×1, 4×1, 2×2, 4×2, 4×4 and on the cover screen. A built-in kind that is not shown has the shape of one that is.',
    ...SHEETS.flatMap((sheet) => [
      `### ${sheet.title}`,
      `From the top: ${sheet.specimens.map(({ name }) => name).join('; ')}.`,
      ...pictures(sheet.title, sheetName(sheet)),
    ]),
    '## Whole views, on a wide widget',
    ...EXHIBITS.flatMap(({ title, view }) => [`### ${title}`, ...pictures(title, view)]),
  ];
  return `${parts.join('\n\n')}\n`;
}

export async function writeSheet(sheet: Sheet): Promise<void> {
  for (const look of LOOKS) {
    await sharp(await drawSheet(sheet.specimens, look))
      .resize(SHEET_PIXELS)
      .png({ palette: true, quality: 50, dither: 0, effort: 10 })
      .toFile(`docs/${picturePath(sheetName(sheet), look)}`);
  }
}

export async function drawExhibit({ view, columns }: Exhibit): Promise<void> {
  const width = columns * COLUMN_WIDTH;
  const size = `${width}x${await fittingHeight(view, width)}`;
  await Promise.all(
    LOOKS.map(async (look) =>
      sharp(await shoot(view, size, look))
        .resize(Math.round(width * PIXELS_PER_DP))
        .png({ palette: true, effort: 10 })
        .toFile(`docs/${picturePath(view, look)}`),
    ),
  );
}
