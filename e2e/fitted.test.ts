import fc from 'fast-check';
import { expect, test } from 'vitest';
import { builtInCards } from '@/cards/registry/built-in';
import { contains, intersection, overlaps } from '@/scene/areas';
import { textWidth } from '@/scene/measure';
import { quantityAt } from '@/scene/numbers';
import { whole } from '@/scene/shapes';
import { shownNodes } from '@/widget/frame/shown';
import { dashboardOf, RELATIVES, SHEETS, SIZES } from '../tools/docs/specimens';
import { servedPhone } from '../tools/phone/served-phone';

const tile = (entity) => ({ type: 'tile', entity });
const THREE_TILES = ['light.kitchen', 'lock.front_door', 'sensor.outside_temperature'].map(tile);

async function fitted(cards, size, options?) {
  const served = await servedPhone(dashboardOf([{ name: '', cards }]), options);
  const id = await served.phone.addWidget({ ...size, dashboardPath: 'lovelace' });
  return { ...served, id, shown: () => nodesOf(served.phone.report(id).scene) };
}

const nodesOf = (scene) => shownNodes(scene.nodes, whole(scene));
const ofKind = (shown, kind) => shown.filter(({ node }) => node.kind === kind);

/** Where a line's letters are. */
function inkOf({ node, area }) {
  const width = Math.min(area.width, textWidth(node.text, node));
  const x = area.x + (area.width - width) * { left: 0, center: 0.5, right: 1 }[node.align];
  return {
    x: x + 0.5,
    y: area.y + area.height / 2 - node.size * 0.36,
    width: width - 1,
    height: node.size * 0.72,
  };
}

function withoutFrame(scene) {
  const [widget] = scene.nodes;
  return { ...scene, nodes: widget.children.filter(({ role }) => role === 'content') };
}

function faultsOf(scene) {
  const shown = nodesOf(scene);
  const texts = ofKind(shown, 'text').filter(({ node }) => node.text.trim());
  const taps = ofKind(shown, 'tap');
  const faults: string[] = shown.length > 0 ? [] : ['nothing is drawn'];
  texts.forEach((line, at) => {
    const { text, fullText, size } = line.node;
    if (size < 11.99) faults.push(`"${text}" is ${size} dp`);
    const kept = text.replace(/[ \p{Cf}]*…$/u, '');
    if (kept !== text && fullText?.startsWith(kept) && quantityAt(fullText, kept.length))
      faults.push(`"${text}" cuts a number`);
    const inked = [...texts.slice(0, at).map(inkOf), ...ofKind(shown, 'icon').map(({ area }) => area)];
    if (inked.some((other) => intersection(other, inkOf(line)).width > 2 && overlaps(other, inkOf(line))))
      faults.push(`"${text}" lies on something`);
  });
  taps.forEach(({ node, area }, at) => {
    if (Math.min(area.width, area.height) < 39.9)
      faults.push(`"${node.label}" is ${area.width}×${area.height}`);
    if (taps.slice(0, at).some((under) => overlaps(under.area, area) && !contains(under.area, area)))
      faults.push(`"${node.label}" straddles another tap area`);
  });
  return faults;
}

/** These hide themselves in the demo home. */
const SHOW_NOTHING = [
  'discovered-devices',
  'energy-carbon-consumed-gauge',
  'energy-compare',
  'repairs',
  'updates',
];
const GROUPS = [...SHEETS, { title: 'Their relatives', specimens: RELATIVES }];

test('every built-in kind is a specimen', () => {
  const types = GROUPS.flatMap(({ specimens }) =>
    specimens.flatMap(({ cards }) => cards.map(({ type }) => type)),
  );
  expect(Object.keys(builtInCards).filter((type) => !types.includes(type))).toEqual([]);
});

const LANGUAGES = ['en-US', 'de-DE', 'ar-EG'];
const anySize = fc.record({
  width: fc.integer({ min: 150, max: 720 }),
  height: fc.integer({ min: 64, max: 520 }),
});
const lowSize = fc.record({
  width: fc.integer({ min: 150, max: 400 }),
  height: fc.integer({ min: 64, max: 200 }),
});

test.each(GROUPS.map((group, at) => ({ ...group, language: LANGUAGES[at % LANGUAGES.length] })))(
  '$title keep the floors, overlap nothing and cut no number, at any size ($language)',
  async ({ specimens, language }) => {
    const settings = { languages: [language], hour12: language === 'en-US' };
    const { phone, accountId } = await servedPhone(dashboardOf(specimens), { settings });
    const faults: string[] = [];
    for (const [at, { name }] of specimens.entries()) {
      if (SHOW_NOTHING.includes(name)) continue;
      const id = await phone.addWidget({
        ...SIZES['4×4'],
        dashboardPath: 'lovelace',
        viewPath: `specimen-${at}`,
      });
      const config = phone.app.widgetConfigs.get(id);
      const home = phone.app.storedHome(accountId);
      expect(new Set(phone.report(id).cards.map(({ drawn }) => drawn)), name).toEqual(new Set(['native']));
      const sampled = fc.sample(fc.oneof(anySize, lowSize), {
        seed: at,
        numRuns: 24,
      });
      for (const { width, height } of [...Object.values(SIZES), ...sampled]) {
        for (let [page, pages] = [1, 1]; page <= pages; page += 1) {
          const composed = phone.app.composeWidget(config, { width, height }, { mode: 'light', home, page });
          pages = composed.pages;
          // What does not fit beside the mark has the frame of any view, which has tests of its own.
          const found = faultsOf(composed.layout.areas.mark ? composed.scene : withoutFrame(composed.scene));
          faults.push(...found.map((fault) => `${name} at ${width}×${height}, page ${page}: ${fault}`));
        }
      }
    }
    expect(faults).toEqual([]);
  },
);

test.each(['4×1', '2×2'])('three tiles fit %s in their order, and the first switches', async (size) => {
  const { phone, id } = await fitted(THREE_TILES, SIZES[size]);
  const { pages, cards } = phone.report(id);
  expect(pages).toBe(1);
  expect(cards).toHaveLength(3);
  expect(cards).toEqual(cards.toSorted((one, other) => one.y - other.y || one.x - other.x));
  await phone.tap(id, 'Turn on Kitchen');
  expect(phone.texts(id)).not.toContain('Off');
});

test.each([
  ['thermostat', 'climate.thermostat', [/^Lower|^Decrease/, /^Raise|^Increase/]],
  ['media-control', 'media_player.speaker', [/previous/i, /pause/i, /next/i]],
])('a %s has its buttons at 4×1 and 2×1', async (type, entity, labels) => {
  for (const size of [SIZES['4×1'], SIZES['2×1']]) {
    const { shown } = await fitted([{ type, entity }], size);
    const said = ofKind(shown(), 'tap').map(({ node }) => node.label);
    expect(said).toEqual(expect.arrayContaining(labels.map((label) => expect.stringMatching(label))));
  }
});

test('a camera reaches every edge, and a lone card has no outline', async () => {
  const camera = await fitted([{ type: 'picture-entity', entity: 'camera.garden' }], SIZES['4×2']);
  expect(ofKind(camera.shown(), 'image').map(({ area }) => area)).toEqual([whole(SIZES['4×2'])]);
  const lone = await fitted([tile('lock.front_door')], SIZES['4×2']);
  expect(ofKind(lone.shown(), 'box').filter(({ node }) => node.border)).toEqual([]);
});

test.each(['2×1', '4×1', '4×2'])(
  'the mark at %s tells the age, refreshes, and shows when it is offline',
  async (size) => {
    const { phone, id, server, shown } = await fitted([tile('light.kitchen')], SIZES[size]);
    const icons = () => ofKind(shown(), 'icon').map(({ node }) => node.name);
    const said = () => ofKind(shown(), 'text').map(({ node }) => node.fullText ?? node.text);
    phone.clock.advance(3 * 86_400_000);
    expect(said()).toContainEqual(expect.stringContaining('updated 3 d'));
    const mark = ofKind(shown(), 'text').find(({ node }) => node.fullText?.includes('updated'));
    expect(mark.node.text).toMatch(/^[^…]*\d[^…]*$/);
    phone.look(id);
    await phone.tap(id, /^Refresh/);
    expect(said()).toContainEqual(expect.stringContaining('updated just now'));
    expect(icons()).not.toContain('cloud-off-outline');
    await server.close();
    await phone.refresh(id);
    expect(icons()).toContain('cloud-off-outline');
  },
);

test('a card that locks another locks it in a cell too', async () => {
  const locked = {
    type: 'custom:restriction-card',
    restrictions: { block: {} },
    card: tile('light.kitchen'),
  };
  const { shown } = await fitted([locked], SIZES['2×2']);
  expect(ofKind(shown(), 'text').map(({ node }) => node.text)).toContain('Kitchen');
  expect(ofKind(shown(), 'tap').map(({ node }) => node.tap.kind)).not.toContain('call');
});

test('set-up learns what does not fit, and the size that would', async () => {
  const { phone, id, accountId } = await fitted([...THREE_TILES, ...THREE_TILES], SIZES['4×1']);
  const fitAt = (size) =>
    phone.app.fitOf(phone.app.widgetConfigs.get(id), size, phone.app.storedHome(accountId));
  expect(fitAt(SIZES['4×1'])).toEqual({ pages: 2, wouldFit: { columns: 4, rows: 2 } });
  expect(fitAt(SIZES['4×2'])).toEqual({ pages: 1 });
});

test('a chart in a cell has an axis that ends just beyond its data', async () => {
  const chart = { type: 'statistics-graph', entities: ['sensor.outside_temperature'], period: 'day' };
  const { shown } = await fitted([chart], SIZES['4×1']);
  const labels = ofKind(shown(), 'text')
    .map(({ node }) => Number(node.text))
    .filter(Number.isFinite);
  expect(labels.length).toBeGreaterThan(1);
  expect(Math.max(...labels) - Math.min(...labels)).toBeLessThan(20);
});

test('a list of entities keeps its own shape where that fits, and else gives way to its tiles', async () => {
  const list = { type: 'entities', title: 'Hall', entities: THREE_TILES.map(({ entity }) => entity) };
  const typesAt = async (size) => {
    const { phone, id } = await fitted([list], SIZES[size]);
    return phone.report(id).cards.map(({ type }) => type);
  };
  expect(await typesAt('4×4')).toEqual(['entities']);
  expect(await typesAt('4×1')).toEqual(['tile', 'tile', 'tile']);
});
