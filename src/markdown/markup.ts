/** Markdown or HTML once it has been read. Plain data, so that it can be stored. */
export type Markup = string | Element;

export interface Element {
  name: string;
  attribs: Record<string, string>;
  children: Markup[];
}

export function isTag(node: Markup): node is Element {
  return typeof node !== 'string';
}

export const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'checkbox-marked-circle-outline',
};

export type AlertType = keyof typeof ICONS;
