import { expect, test } from 'vitest';
import { tapAreasOf, treeToHtml } from '.';

const node = (type, props, children = []) => ({ type, props: { width: 50, height: 50, ...props }, children });
const frame = (props, ...children) => node('FrameLayoutWidget', props, children);
const button = (accessibilityLabel, clickActionData = {}) =>
  frame({ clickAction: 'TAP', clickActionData, accessibilityLabel });
const font = { fontFamily: 'Roboto_400Regular', fontSize: 14, color: '#ff000000', textAlign: 'left' };
const line = (props) =>
  node('TextWidget', { text: 'Hall', ...font, allowFontScaling: false, maxLines: 1, ...props });
const image = (uri) => node('ImageWidget', { image: { uri }, resizeMode: 'stretch' });
const sides = (value) => ({ left: value, top: value, right: value, bottom: value });

test('texts, labels and click data cannot become markup', () => {
  const hostile = '"><script>alert(1)</script>';
  const html = treeToHtml(
    frame({ accessibilityLabel: hostile }, line({ text: hostile }), button(hostile, { hostile })),
  );
  expect(html).not.toContain('<script');
  expect(html.match(/&#60;script/g)).toHaveLength(4);
});

test('the opacity moves to the end of a colour', () => {
  expect(treeToHtml(frame({ backgroundColor: '#80112233' }))).toContain('background-color:#11223380');
});

test('tap areas keep the order of the tree, also beyond the tenth', () => {
  const tree = frame({}, ...Array.from({ length: 11 }, (_, at) => button(String(at))));
  expect(
    tapAreasOf(tree)
      .map(({ label }) => label)
      .join(),
  ).toBe('0,1,2,3,4,5,6,7,8,9,10');
});

test('a stored picture is loaded through the given address', () => {
  expect(treeToHtml(image('file:///a.png'), { fileUrl: () => 'blob:a' })).toContain('src="blob:a"');
});

test.each([
  ['a LinearLayoutWidget', node('LinearLayoutWidget', {})],
  ['padding', frame({ padding: sides(4) })],
  ['as numbers', frame({ width: 'match_parent' })],
  ['cannot parse the colour', frame({ backgroundColor: 'red' })],
  ['same all round', frame({ borderWidth: { ...sides(1), top: 2 }, borderColor: sides('#000000') })],
  ['bordered frame', frame({ borderWidth: sides(1), borderColor: sides('#000000') }, line())],
  ['single lines', line({ maxLines: 2 })],
  ['sized in dp', line({ allowFontScaling: true })],
  ['not bundled', line({ fontFamily: 'Arial' })],
  ['will not load', image('https://example.org/a.png')],
])('what it cannot reproduce is refused: %s', (reason, tree) => {
  expect(() => treeToHtml(tree)).toThrow(reason);
});
