import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tapAreaAt, tapAreasOf, treeToHtml } from '@/platform/tree-html';
import { icon } from '@/scene/icon';
import { box, group, rect, tapArea, vector } from '@/scene/shapes';
import { text } from '@/scene/text';
import { toWidgetTree } from './to-widget-tree';
import { validateTree } from './validate-tree';

const clickOf = (tap) => ({ clickAction: 'TAP', clickActionData: { tap } });
const treeOf = (...nodes) => toWidgetTree({ width: 200, height: 100, label: 'Home', nodes }, clickOf);
const red = { fill: '#ff0000' };
const tap = (area, label) => tapArea(area, label, { kind: 'refresh' });
const svgOf = (node) => treeOf(node).children[0].props.svgString;

test('a group that does not clip only moves its children', () => {
  const tree = treeOf(
    group(rect(10, 20, 0, 0), [group(rect(1, 2, 5, 5), [box(rect(3, 4, 30, 40), { fill: '#11223380' })])]),
  );
  expect(tree.children).toEqual([
    {
      type: 'FrameLayoutWidget',
      props: {
        width: 30,
        height: 40,
        margin: { left: 14, top: 26, right: 0, bottom: 0 },
        backgroundColor: '#80112233',
      },
      children: [],
    },
  ]);
});

test('a clipping group is a frame, and its children are placed from its corner', () => {
  const [frame] = treeOf(group(rect(10, 20, 50, 50), [box(rect(-5, 4, 30, 40), red)], { clip: 8 })).children;
  expect(frame.props).toMatchObject({ overflow: 'hidden', borderRadius: { topLeft: 8 } });
  expect(frame.children[0].props.margin).toMatchObject({ left: -5, top: 4 });
});

test.each([
  ['no width', box(rect(0, 0, 0, 10), red)],
  ['a negative height', box(rect(0, 20, 10, -10), red)],
  ['no place', box(rect(NaN, 0, 10, 10), red)],
  ['no end', box(rect(0, 0, Infinity, 10), red)],
  ['no paint', box(rect(0, 0, 10, 10), {})],
  ['no letters', text(rect(0, 0, 50, 20), ' ', { size: 14, color: '#000000' })],
  ['no finite path', vector(rect(0, 0, 10, 10), [{ d: 'M0,0LNaN,3', stroke: '#000000' }])],
  ['less than a pixel of picture', { kind: 'image', ...rect(0, 0, 0.2, 10), uri: 'file:///a.png' }],
  ['a place beyond the widget', box(rect(200, 0, 10, 10), red)],
  ['a place beyond its clip', group(rect(0, 0, 10, 10), [box(rect(10, 0, 5, 5), red)], { clip: 0 })],
])('a node with %s is dropped', (_, node) => {
  expect(treeOf(node).children).toEqual([]);
});

describe('tap areas', () => {
  test('are cut to their clip and to the widget', () => {
    const tree = treeOf(
      group(rect(10, 10, 50, 50), [tap(rect(40, -20, 30, 30), 'a')], { clip: 0 }),
      tap(rect(190, 90, 40, 40), 'b'),
    );
    expect(tapAreasOf(tree)).toMatchObject([rect(50, 10, 10, 10), rect(190, 90, 10, 10)]);
  });

  test('lie above the earlier area that holds them, also as the tenth after the second', () => {
    const strip = (at) => tap(rect(at * 15, 0, 15, 50), `strip ${at}`);
    const tree = treeOf(
      ...Array.from({ length: 10 }, (_, at) => strip(at)),
      tap(rect(32, 5, 10, 10), 'button'),
    );
    validateTree(tree);
    expect(tapAreaAt(tree, 35, 10).label).toBe('button');
    expect(tapAreaAt(tree, 35, 30).label).toBe('strip 2');
    expect(tapAreaAt(tree, 35, 70)).toBeUndefined();
  });

  test('that overlap in part make an invalid tree', () => {
    expect(() => validateTree(treeOf(tap(rect(0, 0, 20, 20), 'a'), tap(rect(10, 10, 20, 20), 'b')))).toThrow(
      /"b".*overlaps "a"/,
    );
  });
});

describe('vectors', () => {
  test('are zoomed by their view box', () => {
    expect(svgOf({ ...vector(rect(0, 0, 60, 30), [{ d: 'M0,0L9,9', ...red }]), zoom: 1.5 })).toContain(
      'viewBox="0 0 40 20"',
    );
  });

  test('keep opacity apart from colour, in gradients too', () => {
    const fill = { from: { x: 0, y: 0 }, to: { x: 0, y: 30 }, stops: [{ offset: 0, color: '#ff000033' }] };
    const svg = svgOf(vector(rect(0, 0, 60, 30), [{ d: 'M0,0L9,9', fill, stroke: '#00ff0080' }]));
    expect(svg).toContain('<stop offset="0" stop-color="#ff0000" stop-opacity="0.200"/>');
    expect(svg).toContain('fill="url(#g0)" stroke="#00ff00" stroke-opacity="0.502"');
  });

  test('let no markup through', () => {
    const paths = [
      { d: 'M0,0"/><image href="x', ...red },
      { d: 'M0,0L9,9', fill: '"/><a>' },
    ];
    expect(svgOf(vector(rect(0, 0, 60, 30), paths))).not.toMatch(/<image|<a>/);
  });
});

test('any scene makes a tree that is valid and that the browser can draw', () => {
  const number = fc.oneof(
    fc.double({ min: -50, max: 250 }),
    fc.integer({ min: 0, max: 100 }),
    fc.constant(Infinity),
  );
  const area = fc.record({ x: number, y: number, width: number, height: number });
  const leaf = fc.oneof(
    fc.tuple(area, number).map(([at, radius]) => box(at, { ...red, border: '#00000020', radius })),
    fc
      .tuple(area, fc.string({ unit: 'grapheme' }))
      .map(([at, words]) => text(at, words, { size: 14, color: '#000000' })),
    fc.tuple(area, number).map(([at, size]) => icon(at, 'mdi:fan', '#000000', size)),
    area.map((at) => vector(at, [{ d: 'M0,0L9,9', stroke: '#000000' }])),
  );
  const parent = fc
    .tuple(area, fc.array(leaf), fc.option(number, { nil: undefined }))
    .map(([at, children, clip]) => group(at, children, { clip }));
  fc.assert(
    fc.property(fc.array(fc.oneof(leaf, parent)), (nodes) => {
      const tree = treeOf(...nodes);
      validateTree(tree);
      expect(treeToHtml(tree)).not.toMatch(/NaNpx|Infinitypx/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
