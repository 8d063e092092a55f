import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { treeToHtml } from '@/platform/tree-html';
import type { WidgetTree } from '@/platform/widget-types';
import { launchChromium } from '../browser/chromium';
import { fontFiles } from '../fonts/files';
import type { Disk } from '../phone/disk';

const GAP = 16;
/** A phone has this font, and a server that runs this command seldom does. */
const EMOJI_FONT = 'node_modules/@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2';

/** A page with the trees side by side in its `main` element, at two pixels to the dp. */
export async function showTrees(browser: Browser, trees: WidgetTree[], files?: Disk['files']): Promise<Page> {
  const fileUrl = (uri: string): string => dataUrl('image/png', files?.get(uri) ?? new Uint8Array());
  const html = trees.map((tree) => treeToHtml(tree, { fileUrl })).join('');
  const emoji = /\p{Extended_Pictographic}/u.test(html) && { NotoEmoji: EMOJI_FONT };
  const fonts = Object.entries({ ...fontFiles, ...emoji }).map(([family, file]) => {
    const source = dataUrl('font/ttf', readFileSync(path.join(__dirname, '../..', file)));
    return `@font-face{font-family:${family};src:url(${source})}`;
  });
  // With an emulated device scale in place of the zoom, Chromium would snap everything to whole dp.
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><style>${fonts.join('')}body{margin:0}main{zoom:2;display:flex;gap:${GAP}px;width:max-content}</style>` +
      `<main>${html}</main>`,
  );
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load())).then(() => {})');
  return page;
}

export async function pngOf(trees: WidgetTree[], files?: Disk['files']): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await showTrees(browser, trees, files);
    return await page.locator('main').screenshot({ omitBackground: true });
  } finally {
    await browser.close();
  }
}

function dataUrl(type: string, bytes: Uint8Array): string {
  return `data:${type};base64,${Buffer.from(bytes).toString('base64')}`;
}
