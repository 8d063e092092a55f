import sharp from 'sharp';
import { fittingHeight, LOOKS, shoot, type Look } from './shoot';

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

/** From the docs folder. */
export function picturePath(view: string, look: Look): string {
  return `gallery/${view}-${look}.png`;
}

export function galleryPage(): string {
  const sections = EXHIBITS.flatMap(({ title, view }) => [
    `## ${title}`,
    ...LOOKS.map((look) => `![${title}, ${look}](${picturePath(view, look)})`),
  ]);
  const introduction =
    'Views of the demo home on a wide widget, in light and dark. `npm run docs` writes this page and draws its pictures with the render command, in Chromium. [Cards](cards.md) lists all that is drawn.';
  return `${['# Gallery', introduction, ...sections].join('\n\n')}\n`;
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
