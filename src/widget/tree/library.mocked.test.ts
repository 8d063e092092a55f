import { createElement } from 'react';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { ImageWidget } from 'react-native-android-widget/src/widgets/ImageWidget';
import { OverlapWidget } from 'react-native-android-widget/src/widgets/OverlapWidget';
import { SvgWidget } from 'react-native-android-widget/src/widgets/SvgWidget';
import { TextWidget } from 'react-native-android-widget/src/widgets/TextWidget';
import { expect, test, vi } from 'vitest';
import { box, group, rect, tapArea, vector } from '@/scene/shapes';
import { text } from '@/scene/text';
import { areaId } from './area-id';
import { svgOf } from './svg';
import { toWidgetTree } from './to-widget-tree';

vi.mock('react-native', () => ({ Image: {} }));

const at = (marginLeft, marginTop, width, height) => ({ marginLeft, marginTop, width, height });

test("our JSON is what the library's components build from the same props", () => {
  const uri = 'data:image/png;base64,AAAA';
  const line = vector(rect(5, 6, 70, 30), [{ d: 'M0,0L9,9', stroke: '#000000' }]);
  const nodes = [
    box(rect(1, 2, 100, 50), { fill: '#10203040', border: '#0000001f', radius: 12 }),
    text(rect(10, 10, 80, 20), 'Hall', { size: 16, weight: 700, italic: true, color: '#141414' }),
    group(rect(20, 30, 60, 40), [{ kind: 'image', ...rect(-10, 0, 80, 40), uri }], { clip: 8 }),
    line,
    tapArea(rect(1, 2, 100, 50), 'Refresh', { kind: 'refresh' }, 12),
  ];
  const click = { clickAction: 'TAP', clickActionData: { tap: 'refresh' } };
  const font = { fontFamily: 'Roboto_700Bold', fontSize: 16, fontWeight: '700', fontStyle: 'italic' };

  const theirs = createElement(
    OverlapWidget,
    { style: at(0, 0, 200, 100), accessibilityLabel: 'Home' },
    createElement(OverlapWidget, {
      style: {
        ...at(1, 2, 100, 50),
        backgroundColor: '#10203040',
        borderColor: '#0000001f',
        borderWidth: 1,
        borderRadius: 12,
      },
    }),
    createElement(TextWidget, {
      text: 'Hall',
      maxLines: 1,
      allowFontScaling: false,
      style: { ...at(10, 8.57, 116, 29.23), ...font, color: '#141414ff', textAlign: 'left' },
    }),
    createElement(
      OverlapWidget,
      { style: { ...at(20, 30, 60, 40), borderRadius: 8, overflow: 'hidden' } },
      createElement(ImageWidget, {
        style: at(-10, 0, 80, 40),
        image: uri,
        imageWidth: 80,
        imageHeight: 40,
        resizeMode: 'stretch',
      }),
    ),
    createElement(SvgWidget, { style: at(5, 6, 70, 30), svg: svgOf(line) }),
    createElement(OverlapWidget, {
      style: { ...at(1, 2, 100, 50), borderRadius: 12 },
      ...click,
      clickActionData: { tap: 'refresh', id: areaId({ kind: 'refresh' }, rect(1, 2, 100, 50)) },
      accessibilityLabel: 'Refresh',
    }),
  );

  expect(toWidgetTree({ width: 200, height: 100, label: 'Home', nodes }, () => click)).toStrictEqual(
    buildWidgetTree(theirs),
  );
});
