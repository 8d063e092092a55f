import { launchChromium } from '../browser/chromium';
import { createPhone } from '../phone';
import type { Disk } from '../phone/disk';
import { showTrees } from '../render/png';
import { zoneAtHour } from '../test/zone-at-hour';
import { EVENING_HOUR, type Look } from './shoot';
import { dashboardOf, SIZES, type Specimen } from './specimens';

const WALLPAPER = { light: '#b9cfe0', dark: '#33455c' };
/** Where each size lies in a specimen's block, as a CSS grid area: the small ones in two rows, and the large beside them. */
const AREAS = ['1/1', '1/2', '2/1', '2/2', '1/3/4', '1/4/4'];

/** A PNG of each specimen at each size, in blocks one below another. */
export async function drawSheet(specimens: Specimen[], look: Look): Promise<Buffer> {
  const phone = await createPhone({
    settings: { dark: look === 'dark', timeZone: zoneAtHour(EVENING_HOUR) },
  });
  const browser = await launchChromium();
  try {
    phone.app.startBuiltInHome({ dashboard: dashboardOf(specimens) });
    await phone.addAccount();
    const trees = [];
    // A later widget's picture of a camera replaces an earlier one's file.
    const files: Disk['files'] = new Map();
    for (const at of specimens.keys()) {
      for (const size of Object.values(SIZES)) {
        const viewPath = `specimen-${at}`;
        trees.push(phone.picture(await phone.addWidget({ ...size, dashboardPath: 'lovelace', viewPath })));
        phone.disk.files.forEach((bytes, uri) => files.set(uri, bytes));
      }
    }
    const page = await showTrees(browser, trees, files);
    await page.addStyleTag({ content: styleOf(trees.length, look) });
    return await page.locator('main').screenshot();
  } finally {
    phone.kill();
    await browser.close();
  }
}

function styleOf(count: number, look: Look): string {
  const places = Array.from({ length: count }, (_, at) => {
    const [row = 1, column = 1, end = row + 1] = (AREAS[at % AREAS.length] ?? '').split('/').map(Number);
    const above = 3 * Math.floor(at / AREAS.length);
    return `main>:nth-child(${at + 1}){grid-area:${above + row}/${column}/${above + end}}`;
  });
  return `main{display:grid;grid-auto-rows:80px 190px 106px;gap:12px;padding:12px;background:${WALLPAPER[look]}}${places.join('')}`;
}
