import { expect, test } from 'vitest';
import { walk } from '@/scene/transform';
import { dashboardOf, SHEETS, SIZES } from '../../tools/docs/specimens';
import { servedPhone } from '../../tools/phone/served-phone';

const FONT_SCALES = [1, 1.15, 1.3];
/** Headings, gaps and rails grow too, which may take this share of a figure that fills the rest. */
const MOST_LOST = 0.1;

/** The largest size on the screen of each text of the cards, on whichever page. */
function textSizes({ app }, config, size, home) {
  const sizes = new Map();
  const { layout, pages } = app.composeWidget(config, size, { mode: 'light', home, page: 1 });
  for (let page = 1; page <= pages; page += 1) {
    const [widget] = app.composeWidget(config, size, { mode: 'light', home, page, layout }).scene.nodes;
    walk(
      widget.children.filter(({ role }) => role === 'content'),
      (node) => {
        const words = node.fullText ?? node.text;
        if (words) sizes.set(words, Math.max(node.size, sizes.get(words) ?? 0));
      },
    );
  }
  return sizes;
}

async function shrunkTexts({ phone, accountId }, viewPaths, sizes) {
  const shrunk = [];
  let compared = 0;
  for (const viewPath of viewPaths) {
    const id = await phone.addWidget({ ...sizes[0], dashboardPath: 'lovelace', viewPath });
    const [config, home] = [phone.app.widgetConfigs.get(id), phone.app.storedHome(accountId)];
    for (const size of sizes) {
      const largest = new Map();
      for (const fontScale of FONT_SCALES) {
        // The widget's own scale and the phone's multiply.
        const enlarged = { ...config, appearance: { ...config.appearance, scale: fontScale } };
        for (const [words, now] of textSizes(phone, enlarged, size, home)) {
          const before = largest.get(words) ?? 0;
          if (now < before * (1 - MOST_LOST))
            shrunk.push(
              `${viewPath} ${size.width}×${size.height} ${fontScale}: "${words}" ${before.toFixed(1)} to ${now.toFixed(1)}`,
            );
          if (before > 0) compared += 1;
          largest.set(words, Math.max(before, now));
        }
      }
    }
  }
  expect(compared).toBeGreaterThan(500);
  return shrunk;
}

test('a larger font brings no card of the demo’s views into a shape with smaller text', async () => {
  const served = await servedPhone();
  const id = await served.phone.addWidget({ ...SIZES['4×4'], dashboardPath: 'lovelace' });
  const viewPaths = served.phone.report(id).views.map(({ key }) => key);
  expect(await shrunkTexts(served, viewPaths, [SIZES['4×4'], SIZES['4×2'], SIZES.cover])).toEqual([]);
});

test('nor any chosen card', async () => {
  const specimens = SHEETS.flatMap((sheet) => sheet.specimens);
  const served = await servedPhone(dashboardOf(specimens));
  const viewPaths = specimens.map((_, at) => `specimen-${at}`);
  const sizes = [SIZES['4×4'], SIZES['4×2'], SIZES['2×1']];
  expect(await shrunkTexts(served, viewPaths, sizes)).toEqual([]);
});

test('a chosen card that a larger font would leave without its buttons keeps them', async () => {
  const { phone } = await servedPhone(dashboardOf([]), { settings: { fontScale: 1.3 } });
  const entityIds = ['camera.garden', 'cover.garage_door', 'lock.front_door'];
  const id = await phone.addWidget({ ...SIZES['4×4'], content: { kind: 'devices', entityIds } });
  const labels = [];
  walk(phone.report(id).scene.nodes, (node) => node.kind === 'tap' && labels.push(node.label));
  expect(labels).toContainEqual(expect.stringMatching(/^Unlock/));
});
