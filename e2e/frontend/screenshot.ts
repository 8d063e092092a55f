import { parseArgs } from 'node:util';

import { launchChromium } from '../../tools/browser/chromium';
import { TEST_DASHBOARD_PATH } from '../../tools/home-assistant/dashboard';
import { readCards } from './cards';
import { openFrontend } from './open';

const USAGE = `Usage: HA_TOKEN=... tsx e2e/frontend/screenshot.ts --url URL --png FILE
  [--dashboard ${TEST_DASHBOARD_PATH}] [--view home] [--width 400] [--height 900] [--language en] [--dark]
  [--cards]  also prints the cards as JSON`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      url: { type: 'string' },
      png: { type: 'string' },
      dashboard: { type: 'string', default: TEST_DASHBOARD_PATH },
      view: { type: 'string', default: 'home' },
      width: { type: 'string', default: '400' },
      height: { type: 'string', default: '900' },
      language: { type: 'string' },
      dark: { type: 'boolean' },
      cards: { type: 'boolean' },
    },
  });
  const { url, png } = values;
  const token = process.env.HA_TOKEN;
  const [width, height] = [Number(values.width), Number(values.height)];
  if (!url || !png || !token || !(width > 0 && height > 0)) throw new Error(USAGE);

  const browser = await launchChromium();
  try {
    const page = await openFrontend(browser, { ...values, url, token, width, height });
    await page.screenshot({ path: png, fullPage: true });
    if (values.cards) console.log(JSON.stringify(await readCards(page), null, 2));
  } finally {
    await browser.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
