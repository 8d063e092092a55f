import type { WidgetTree } from '../widget-types';
import { frameStyle } from './frame-style';
import { element, placed, type Style } from './markup';
import { areaOf } from './props';
import { tapAreasOf, type TapArea } from './tap-areas';
import { textHtml } from './text-html';

export interface HtmlOptions {
  /** Turns the `file://` address of a picture into one that the page can load. */
  fileUrl?: (uri: string) => string;
}

const PLACE = ['width', 'height', 'margin'];
const CLICK = ['clickAction', 'clickActionData', 'accessibilityLabel'];
const FONT = ['fontFamily', 'fontSize', 'fontStyle', 'fontWeight', 'allowFontScaling'];

const REPRODUCED: Partial<Record<WidgetTree['type'], string[]>> = {
  FrameLayoutWidget: [
    ...PLACE,
    ...CLICK,
    'backgroundColor',
    'borderColor',
    'borderWidth',
    'borderRadius',
    'overflow',
  ],
  TextWidget: [...PLACE, ...FONT, 'text', 'color', 'textAlign', 'maxLines'],
  SvgWidget: [...PLACE, 'svgString'],
  ImageWidget: [...PLACE, 'image', 'imageWidth', 'imageHeight', 'resizeMode'],
};

/** Set on the picture, so that nothing is inherited from the page around it. */
const TEXT_DEFAULTS: Style = {
  'line-height': '0',
  'white-space': 'pre',
  'letter-spacing': 'normal',
  'font-kerning': 'normal',
  'font-synthesis-weight': 'none',
  'text-rendering': 'geometricPrecision',
  'user-select': 'none',
};

/**
 * The tree as Android shows it, at one CSS pixel to the dp: a picture with buttons laid over it.
 * The page loads the fonts of `widgetFonts` under their own names. Each button has `data-click-action`
 * and, as JSON, `data-click-data`. Throws on whatever a browser would draw differently.
 */
export function treeToHtml(tree: WidgetTree, options: HtmlOptions = {}): string {
  const { width, height } = areaOf(tree);
  const picture = element('div', { 'aria-hidden': 'true' }, TEXT_DEFAULTS, nodeHtml(tree, options));
  return element(
    'div',
    { role: 'group', 'aria-label': String(tree.props.accessibilityLabel ?? ''), dir: 'ltr' },
    { position: 'relative', overflow: 'hidden', width, height },
    picture + tapAreasOf(tree).map(buttonHtml).join(''),
  );
}

function nodeHtml(node: WidgetTree, options: HtmlOptions): string {
  const { type, props, children = [] } = node;
  const reproduced = REPRODUCED[type];
  if (!reproduced) throw new Error(`The browser does not reproduce a ${type}.`);
  const other = Object.keys(props).find((name) => !reproduced.includes(name));
  if (other) throw new Error(`The browser does not reproduce ${other} on a ${type}.`);

  const place = placed(areaOf(node));
  switch (type) {
    case 'TextWidget':
      return textHtml(node);
    case 'SvgWidget': {
      // As an image, an SVG can neither run scripts nor load anything.
      const src = `data:image/svg+xml,${encodeURIComponent(String(props.svgString))}`;
      return element('img', { alt: '', src }, { ...place, 'object-fit': 'contain' });
    }
    case 'ImageWidget':
      return element('img', { alt: '', src: imageSource(node, options) }, place);
    default: {
      const content = children.map((child) => nodeHtml(child, options)).join('');
      return element('div', {}, { ...place, ...frameStyle(node) }, content);
    }
  }
}

function imageSource({ props }: WidgetTree, { fileUrl }: HtmlOptions): string {
  if (props.resizeMode !== 'stretch') throw new Error('The browser reproduces only stretched pictures.');
  const { uri } = props.image as { uri: string };
  if (uri.startsWith('data:')) return uri;
  if (uri.startsWith('file://') && fileUrl) return fileUrl(uri);
  throw new Error(`The browser will not load the picture ${uri}.`);
}

function buttonHtml(area: TapArea): string {
  return element(
    'button',
    {
      type: 'button',
      'aria-label': area.label,
      'data-click-action': area.clickAction,
      'data-click-data': JSON.stringify(area.clickActionData),
    },
    {
      ...placed(area),
      // Android rounds the ripple but not the area that takes the tap, so this is left to a style sheet.
      '--ripple-radius': area.radius,
      padding: 0,
      border: 'none',
      background: 'none',
      cursor: 'pointer',
    },
    '',
  );
}
