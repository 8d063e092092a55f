import { expect, test } from 'vitest';
import { box, rect, tapArea, vector } from '@/scene/shapes';
import { text } from '@/scene/text';
import { toWidgetTree } from './to-widget-tree';
import { validateTree } from './validate-tree';

const area = rect(0, 0, 80, 20);
const nodes = {
  box: box(area, { fill: '#ffffff' }),
  text: text(area, 'Kitchen', { size: 14, color: '#000000' }),
  image: { kind: 'image', ...area, uri: 'data:image/png;base64,AAAA' },
  vector: vector(area, [{ d: 'M0,0L9,9', stroke: '#000000' }]),
  tap: tapArea(area, 'Refresh', { kind: 'refresh' }),
};
const treeOf = (kind) =>
  toWidgetTree({ width: 100, height: 100, label: 'Home', nodes: [nodes[kind]] }, () => ({
    clickAction: 'TAP',
    clickActionData: {},
  }));

test.each([
  ['box', { backgroundColor: '#fff' }, 'bad backgroundColor'],
  ['box', { backgroundColor: 'red' }, 'bad backgroundColor'],
  ['box', { width: 0 }, 'bad width'],
  ['box', { height: 'match_parent' }, 'bad height'],
  ['box', { margin: { left: 1, top: 1 } }, 'bad margin'],
  ['box', { opacity: 0.5 }, 'unknown property opacity'],
  ['text', { fontFamily: 'Arial' }, 'bad fontFamily'],
  ['text', { allowFontScaling: true }, 'bad allowFontScaling'],
  ['text', { width: 20 }, 'too narrow for "Kitchen"'],
  ['image', { image: { uri: 'https://example.org/a.png' } }, 'bad image'],
  ['image', { image: { uri: 'data:image/svg+xml;base64,AAAA' } }, 'bad image'],
  ['vector', { svgUrl: 'https://example.org/a.svg' }, 'unknown property svgUrl'],
  ['vector', { svgString: '<svg viewBox="0 0 1 1"/>' }, 'bad svgString'],
  ['vector', { svgString: '<svg width="1" height="1"><filter/></svg>' }, 'bad svgString'],
  ['tap', { accessibilityLabel: '' }, 'bad accessibilityLabel'],
  ['tap', { width: 101 }, 'outside the widget'],
  ['tap', { clickAction: 'OPEN_URI' }, 'no uri'],
  ['tap', { clickActionData: { text: 'ž'.repeat(4000) } }, 'bad clickActionData'],
])('a %s with %j is refused', (kind, change, problem) => {
  const tree = treeOf(kind);
  validateTree(tree);
  Object.assign(tree.children[0].props, change);
  expect(() => validateTree(tree)).toThrow(problem);
});

test('an unknown node, an unlabelled tap area and a frame without children are refused', () => {
  expect(() => validateTree({ type: 'ListWidget', props: {} })).toThrow('not a known node');
  expect(() => validateTree({ ...treeOf('box'), children: undefined })).toThrow('list of children');
  const tree = treeOf('tap');
  delete tree.children[0].props.accessibilityLabel;
  expect(() => validateTree(tree)).toThrow('has no label');
});
