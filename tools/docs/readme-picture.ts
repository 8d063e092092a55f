import sharp from 'sharp';
import { shoot, type Look } from './shoot';

const WIDGET = { width: 380, height: 500 };
const MARGIN = 36;
const GAP = 28;
/** That of the render command's pictures. */
const PIXELS_PER_DP = 2;
const SHOWN: [view: string, look: Look][] = [
  ['home', 'light'],
  ['energy', 'dark'],
];

const leftOf = (at: number): number => MARGIN + at * (WIDGET.width + GAP);

function wallpaper(): Buffer {
  const [width, height] = [leftOf(SHOWN.length) - GAP + MARGIN, WIDGET.height + 2 * MARGIN];
  const shadows = SHOWN.map(
    (_, at) =>
      `<rect x="${leftOf(at) + 4}" y="${MARGIN + 12}" width="${WIDGET.width - 8}" height="${WIDGET.height - 4}" rx="28"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * PIXELS_PER_DP}" height="${height * PIXELS_PER_DP}">
      <linearGradient id="dusk" x2="1" y2="0.5">
        <stop stop-color="#bfe6f5"/><stop offset="0.5" stop-color="#4f9fcf"/><stop offset="1" stop-color="#17345f"/>
      </linearGradient>
      <filter id="soft"><feGaussianBlur stdDeviation="10"/></filter>
      <rect width="${width}" height="${height}" rx="24" fill="url(#dusk)"/>
      <g filter="url(#soft)" fill="#06182e" opacity="0.4">${shadows.join('')}</g>
    </svg>`,
  );
}

/** Two widgets of the demo home on a wallpaper. */
export async function drawReadmePicture(file: string): Promise<void> {
  const widgets = SHOWN.map(async ([view, look], at) => ({
    input: await shoot(view, `${WIDGET.width}x${WIDGET.height}`, look),
    left: leftOf(at) * PIXELS_PER_DP,
    top: MARGIN * PIXELS_PER_DP,
  }));
  await sharp(wallpaper())
    .composite(await Promise.all(widgets))
    .png({ compressionLevel: 9 })
    .toFile(file);
}
