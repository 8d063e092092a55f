import { DomUtils, parseDocument } from 'htmlparser2';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { treeToHtml } from '@/platform/tree-html';
import { Bench } from './bench';
import { INHERITED_NAMES, ODD_NAMES } from './odd-values';

let bench: Bench;
beforeAll(async () => void (bench = await Bench.open()));
afterAll(() => bench.phone.kill());

const named = (name) => ({
  views: [
    {
      title: name,
      path: name,
      theme: name,
      badges: [{ entity: 'lock.front_door', show_name: true }],
      sections: [
        {
          title: name,
          cards: [
            { type: 'tile', entity: 'lock.front_door', features: [{ type: 'lock-open-door' }] },
            { type: 'entities', title: name, entities: [{ entity: 'light.kitchen', name }] },
          ],
        },
      ],
    },
    { title: 'Other' },
  ],
});

const tagsOf = (html) =>
  new Set(DomUtils.findAll(() => true, parseDocument(html).children).map(({ name }) => name));

test.each([...ODD_NAMES, ...INHERITED_NAMES].map((name) => [JSON.stringify(name.slice(0, 24)), name]))(
  'the name %s stays text in cards, tabs, labels, questions and the browser',
  async (_, name) => {
    const { phone } = bench;
    const start = name.slice(0, 60).trim();
    phone.app.builtInHome().setState('lock.front_door', 'locked', { friendly_name: name });
    await bench.show(named(name), { size: '380x600' });
    const { cards, taps } = phone.report(bench.widgetId);
    expect(cards.map(({ type, texts }) => [type, texts[0]?.startsWith(start)])).toEqual([
      ['heading', true],
      ['tile', true],
      ['entities', true],
    ]);
    expect(tagsOf(treeToHtml(phone.picture(bench.widgetId)))).toEqual(new Set(['div', 'span', 'button']));

    const unlatch = taps.find(({ tap }) => tap.kind === 'ask');
    expect(unlatch?.label).toContain(start);
    const area = phone.tapAreas(bench.widgetId).find(({ label }) => label === unlatch?.label);
    expect(JSON.parse(area?.clickActionData.tap)).toMatchObject({
      kind: 'ask',
      question: expect.stringContaining(start),
    });
    expect(phone.log).toEqual([]);
  },
);

test.each([{}, [1], { toString: 1 }])('an entity whose name is %j goes by its id', async (name) => {
  bench.phone.app.builtInHome().setState('lock.front_door', 'locked', { friendly_name: name });
  await bench.show({ views: [{ cards: [{ type: 'tile', entity: 'lock.front_door' }] }] });
  expect(bench.phone.texts(bench.widgetId)).toContain('front door');
});
