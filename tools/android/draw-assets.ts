/** `npm run assets`: draws the app's icons, and the previews in the launcher's widget picker. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/chromium';
import { createPhone } from '../phone';
import { pngOf } from '../render/png';
import { ICON_PIXELS, icons } from './icons';

const ASSETS = path.join(__dirname, '../../assets');

const PREVIEWS = {
  'preview-home': { surface: 'home', width: 360, height: 400 },
  'preview-cover': { surface: 'cover', width: 352, height: 339 },
} as const;

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: ICON_PIXELS, height: ICON_PIXELS } });
    for (const [name, svg] of Object.entries(icons)) {
      await page.setContent(`<body style="margin:0">${svg}`);
      await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

async function drawPreviews(): Promise<void> {
  // A fixed evening, so that the pictures change only when the product does.
  const phone = await createPhone({ now: '2026-06-10T18:30:00Z' });
  await phone.addAccount();
  for (const [name, widget] of Object.entries(PREVIEWS)) {
    const picture = phone.picture(await phone.addWidget(widget));
    writeFileSync(path.join(ASSETS, `${name}.png`), await pngOf([picture], phone.disk.files));
  }
  phone.close();
}

void drawIcons().then(drawPreviews);
