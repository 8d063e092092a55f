import { afterAll, beforeAll, expect, test } from 'vitest';
import { tapAreaAt } from '@/platform/tree-html';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import { box, group, rect, tapArea, vector } from '@/scene/shapes';
import { text } from '@/scene/text';
import { toWidgetTree } from '@/widget/tree/to-widget-tree';
import { launchChromium } from '../../tools/browser/chromium';
import { showTrees } from '../../tools/render/png';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

const black = '#000000';
const treeOf = (...nodes) =>
  toWidgetTree({ width: 240, height: 120, label: 'Home', nodes }, (tap) => ({
    clickAction: 'TAP',
    clickActionData: { tap },
  }));

/** The edges, in dp, of the pixels that Chromium paints. */
async function inkOf(node) {
  const page = await showTrees(browser, [treeOf(node)]);
  const png = await page.locator('main').screenshot({ omitBackground: true });
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    const painted = [...Array(data.length / 4).keys()].filter((at) => data[at * 4 + 3] > 127);
    const xs = painted.map((at) => (at % image.width) / 2);
    const ys = painted.map((at) => Math.floor(at / image.width) / 2);
    return [Math.min(...xs), Math.min(...ys), Math.max(...xs) + 0.5, Math.max(...ys) + 0.5];
  }, png.toString('base64'));
}

const near = (...edges) =>
  edges.map((edge) => expect.toSatisfy((value) => Math.abs(value - edge) <= 1, `near ${edge}`));

test.each([
  ['left', 0],
  ['center', 0.5],
  ['right', 1],
])('%s-aligned text is as wide as measured, and centred vertically', async (align, share) => {
  const style = { size: 20, color: black, align };
  const width = textWidth('TTT', style);
  const left = 20 + (200 - width) * share;
  const capHeight = 0.711 * style.size;
  expect(await inkOf(text(rect(20, 30, 200, 40), 'TTT', style))).toEqual(
    near(left, 50 - capHeight / 2, left + width, 50 + capHeight / 2),
  );
});

test('an icon fills its square as the icon set draws it', async () => {
  // This icon spans 3 to 21 of 24.
  expect(await inkOf(icon(rect(20, 30, 48, 48), 'mdi:square', black, 48))).toEqual(near(26, 36, 62, 72));
});

test('a zoomed vector lands on its coordinates', async () => {
  const square = vector(rect(20, 30, 100.5, 60.3), [{ d: 'M10,5h20v20h-20z', fill: black }]);
  expect(await inkOf({ ...square, zoom: 2 })).toEqual(near(40, 40, 80, 80));
});

test('a group clips its children', async () => {
  expect(
    await inkOf(group(rect(20, 30, 40, 40), [box(rect(-10, 10, 99, 99), { fill: black })], { clip: 0 })),
  ).toEqual(near(20, 40, 60, 70));
});

test('the button under a point is the tap area that Android would press', async () => {
  const tree = treeOf(
    tapArea(rect(0, 0, 200, 100), 'Card', { kind: 'open' }, 30),
    tapArea(rect(20, 20, 40, 40), 'Next', { kind: 'page', page: 2 }, 20),
  );
  const page = await showTrees(browser, [tree]);
  for (const [x, y] of [
    [1, 1],
    [21, 21],
    [40, 40],
    [100, 50],
    [220, 110],
  ]) {
    const label = await page.evaluate(
      ([x, y]) => document.elementFromPoint(2 * x, 2 * y).closest('button')?.ariaLabel,
      [x, y],
    );
    expect(label).toBe(tapAreaAt(tree, x, y)?.label);
  }
  const data = await page.getByRole('button', { name: 'Next' }).getAttribute('data-click-data');
  expect(JSON.parse(data)).toEqual({ tap: { kind: 'page', page: 2 }, id: expect.any(String) });
});
