import { isFontFamily } from '@/platform/widget-fonts';
import type { WidgetTree } from '@/platform/widget-types';

type Check = (value: unknown) => boolean;

export interface NodeRule {
  /** Every property that we may send, with the values that the library's Java reads without throwing. */
  checks: Record<string, Check>;
  required: string[];
}

/** WorkManager refuses input over 10,240 bytes, in which the click data shares room with the widget's size. */
const LONGEST_CLICK_DATA = 9_500;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const finite: Check = Number.isFinite;
const positive: Check = (value) => finite(value) && (value as number) > 0;
const notNegative: Check = (value) => value === 0 || positive(value);
const matching =
  (pattern: RegExp): Check =>
  (value) =>
    typeof value === 'string' && pattern.test(value);
const oneOf =
  (...allowed: unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const having =
  (keys: string[], check: Check): Check =>
  (value) =>
    isRecord(value) && keys.every((key) => check(value[key]));

const SIDES = ['left', 'top', 'right', 'bottom'];
const color = matching(/^#([\da-f]{2})?[\da-f]{6}$/i);
const words = matching(/\S/);
/** `BitmapFactory` reads no SVG, and any other address would be fetched without a timeout. */
const localBitmap = matching(/^(file:\/\/\/|data:image\/(png|jpeg|gif|webp|bmp);base64,)./);
const atLeastOne: Check = (value) => finite(value) && (value as number) >= 1;

const SIZED_SVG = /^<svg [^>]*\bwidth="[1-9]\d*" height="[1-9]\d*"/;
const UNSUPPORTED_SVG =
  /<(?!\/?(?:svg|defs|linearGradient|stop|path)\b)|href|NaN|Infinity|(?:fill|stroke|stop-color)="(?!(?:none|url\(#\w+\)|#[\da-fA-F]{6})")/;
const plainSvg: Check = (value) =>
  typeof value === 'string' && SIZED_SVG.test(value) && !UNSUPPORTED_SVG.test(value);

const clickData: Check = (value) => {
  if (!isRecord(value)) return false;
  // Java stores each character outside ASCII in up to three bytes.
  return JSON.stringify(value).replace(/[^ -~]/g, '...').length <= LONGEST_CLICK_DATA;
};

const place = { width: positive, height: positive, margin: having(SIDES, finite) };
const SIZE = ['width', 'height'];

export const nodeRules: Partial<Record<WidgetTree['type'], NodeRule>> = {
  FrameLayoutWidget: {
    required: SIZE,
    checks: {
      ...place,
      backgroundColor: color,
      borderColor: having(SIDES, color),
      borderWidth: having(SIDES, notNegative),
      borderRadius: having(['topLeft', 'topRight', 'bottomRight', 'bottomLeft'], notNegative),
      overflow: oneOf('hidden'),
      accessibilityLabel: words,
      clickAction: words,
      clickActionData: clickData,
    },
  },
  TextWidget: {
    required: [
      ...SIZE,
      'text',
      'fontFamily',
      'fontSize',
      'allowFontScaling',
      'color',
      'textAlign',
      'maxLines',
    ],
    checks: {
      ...place,
      text: matching(/^[^\n]+$/),
      fontFamily: isFontFamily,
      fontSize: positive,
      fontWeight: matching(/^[1-9]00$/),
      fontStyle: oneOf('normal', 'italic'),
      allowFontScaling: oneOf(false),
      color,
      textAlign: oneOf('left', 'center', 'right'),
      maxLines: oneOf(1),
    },
  },
  SvgWidget: { required: [...SIZE, 'svgString'], checks: { ...place, svgString: plainSvg } },
  ImageWidget: {
    required: [...SIZE, 'image', 'imageWidth', 'imageHeight'],
    checks: {
      ...place,
      image: having(['uri'], localBitmap),
      imageWidth: atLeastOne,
      imageHeight: atLeastOne,
      resizeMode: oneOf('stretch'),
    },
  },
};
