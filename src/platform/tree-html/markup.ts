import type { Area } from './props';

export type Style = Record<string, string | number | undefined>;

export function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Attribute values are escaped here; `content` is markup, and an element without it is void. */
export function element(
  name: string,
  attributes: Record<string, string>,
  style: Style,
  content?: string,
): string {
  const css = Object.entries(style)
    .flatMap(([property, value]) => (value === undefined ? [] : `${property}:${cssValue(value)}`))
    .join(';');
  const written = Object.entries({ ...attributes, style: css }).map(
    ([key, value]) => ` ${key}="${escaped(value)}"`,
  );
  return `<${name}${written.join('')}>${content === undefined ? '' : `${content}</${name}>`}`;
}

function cssValue(value: string | number): string {
  return typeof value === 'number' ? `${Math.round(value * 100) / 100}px` : value;
}

export function placed({ x, y, width, height }: Area): Style {
  return { position: 'absolute', 'box-sizing': 'border-box', left: x, top: y, width, height };
}

/** Android writes the opacity first, CSS last. */
export function cssColor(color: unknown): string {
  if (typeof color !== 'string' || !/^#([\da-f]{2})?[\da-f]{6}$/i.test(color)) {
    throw new Error(`Android cannot parse the colour ${String(color)}.`);
  }
  return `#${color.slice(-6)}${color.slice(1, -6)}`;
}
