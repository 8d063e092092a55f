import type { Page } from 'playwright-core';

export interface FrontendBadge {
  /** The label, if it has one, and then the content. */
  texts: string[];
  /** Of the icon, as lower-case "#rrggbb". Null without an icon. */
  color: string | null;
  width: number;
}

/** The visible badges of a page from `openFrontend`, in order. */
export function readBadges(page: Page): Promise<FrontendBadge[]> {
  return page.locator('hui-view-badges ha-badge:visible').evaluateAll((badges) =>
    badges.map((badge) => {
      const textOf = (node: Node): string =>
        node instanceof Text
          ? node.data
          : [...((node as Element).shadowRoot ?? node).childNodes].map(textOf).join('');
      const label = badge.shadowRoot?.querySelector('.label')?.textContent ?? '';
      const content = [...badge.childNodes].filter((node) => !(node as Element).slot).map(textOf);
      const icon = badge.querySelector('[slot=icon]');
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
      if (icon) canvas.fillStyle = getComputedStyle(icon).color;
      return {
        texts: [label, content.join('')].map((text) => text.replace(/\s+/g, ' ').trim()).filter(Boolean),
        color: icon && String(canvas.fillStyle),
        width: badge.getBoundingClientRect().width,
      };
    }),
  );
}
