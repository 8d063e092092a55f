import path from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { firstWidget } from '../app/steps';
import { button, setUpVisits, text } from '../app/visitor';
import { flatPicture } from './servers';

const visit = setUpVisits();

test('the demo’s cameras show in the browser, also after a reload', async () => {
  const page = await visit('/home-screen?demo', { viewport: { width: 1280, height: 900 } });
  const widget = firstWidget(page);
  await text(widget, /^updated just now/).waitFor();
  const outside = button(widget, /Outside/);
  if (!(await outside.isVisible())) await button(widget, 'Later views').click();
  await outside.click();
  const decoded = () =>
    widget
      .locator('img[src^="blob:"]')
      .evaluateAll((images) => images.filter((each) => each.naturalWidth > 0).length);
  await expect.poll(decoded, { timeout: 20_000 }).toBe(3);
  await page.reload();
  await button(widget, /^Refresh/).click();
  await expect.poll(decoded, { timeout: 20_000 }).toBe(3);
});

test('a browser shrinks a picture too', async () => {
  const entry = path.join(__dirname, '../../src/platform/shrink-picture.web.ts');
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    globalName: 'seam',
  });
  const page = await visit('/');
  await page.addScriptTag({ content: outputFiles[0].text });
  const shrunk = await page.evaluate(
    async (bytes) => [
      ...(await seam.shrinkPicture(Uint8Array.from(bytes), { width: 160, height: 90 }, 'jpeg')),
    ],
    [...(await flatPicture(1920, 1080))],
  );
  const picture = sharp(Uint8Array.from(shrunk));
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 90 });
  expect((await picture.stats()).channels[1].mean).toBeGreaterThan(180);
});
