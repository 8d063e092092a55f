import type { Page } from 'playwright-core';

export interface FrontendTile {
  name: string;
  /** Empty when the state is hidden. */
  state: string;
  /** Such as "mdi:lightbulb", or null where a picture stands in its place. */
  icon: string | null;
  /** Lower-case "#rrggbb". */
  color: string;
}

export interface FrontendCard {
  type: string;
  /** The index in the view's `sections`, or null outside a section. */
  section: number | null;
  /** CSS pixels from the corner of the section's grid, or of the view outside a section. */
  box: { x: number; y: number; width: number; height: number };
  sectionWidth: number;
  /** Its corner on the page. */
  corner: { x: number; y: number };
  /** In the order drawn, with white space collapsed. */
  texts: string[];
  /** Every icon drawn, a tile's badge and features included. */
  icons: string[];
  tile?: FrontendTile;
}

/** Runs in the page, so it can use nothing from outside its own body. */
async function readView(view: Element): Promise<FrontendCard[]> {
  type FrontendElement = Element & { config?: { type: string }; icon?: string };

  const drawnChildren = (element: Element): Node[] =>
    element instanceof HTMLSlotElement
      ? element.assignedNodes({ flatten: true })
      : [...(element.shadowRoot ?? element).childNodes];

  const findAll = (root: Element, tag: string): FrontendElement[] =>
    drawnChildren(root)
      .filter((node) => node instanceof Element)
      .flatMap((child) => [...(child.localName === tag ? [child] : []), ...findAll(child, tag)]);

  const hasArea = (element: Element): boolean => {
    const { width, height } = element.getBoundingClientRect();
    return width > 0 && height > 0;
  };

  // An element with `display: contents` has no box, though its children do.
  const isShown = (element: Element): boolean =>
    getComputedStyle(element).display === 'contents' ||
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  /** Neighbouring text nodes are one text, as Lit splits a sentence at every binding. */
  const textsOf = (element: Element): string[] => {
    if (!isShown(element)) return [];
    const texts = [''];
    for (const node of drawnChildren(element)) {
      if (node instanceof Text) texts.push(texts.pop() + node.data);
      else if (node instanceof Element) texts.push(...textsOf(node), '');
    }
    return texts.map((text) => text.replace(/[ \t\n]+/g, ' ').trim()).filter(Boolean);
  };

  // Some icons are compiled in as bare paths, which the frontend's own icon files can name.
  const fetchJson = async <T>(file: string): Promise<T> => (await fetch(`/static/mdi/${file}.json`)).json();
  const loadIconNames = async (): Promise<Map<string, string>> => {
    const { parts } = await fetchJson<{ parts: { file: string }[] }>('iconMetadata');
    const chunks = await Promise.all(parts.map((part) => fetchJson<Record<string, string>>(part.file)));
    return new Map(chunks.flatMap(Object.entries).map(([name, path]) => [path, `mdi:${name}`]));
  };
  const cache = window as { iconNamesByPath?: Map<string, string> };
  const iconNames = (cache.iconNamesByPath ??= await loadIconNames());

  const iconsOf = (root: Element): string[] =>
    findAll(root, 'ha-svg-icon').flatMap((icon) => {
      const path = icon.shadowRoot?.querySelector('path')?.getAttribute('d');
      if (!path || !isShown(icon) || !hasArea(icon)) return [];
      const host: FrontendElement = (icon.getRootNode() as ShadowRoot).host;
      return (host.localName === 'ha-icon' ? host.icon : iconNames.get(path)) ?? 'unnamed';
    });

  const toHex = (cssColor: string): string => {
    if (!CSS.supports('color', cssColor)) throw new Error(`"${cssColor}" is not a colour`);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.fillStyle = cssColor;
    return context.fillStyle;
  };

  /** A tile whose entity is missing draws a warning, and so has none of these parts. */
  const readTile = (card: Element): FrontendTile | undefined => {
    const [info] = findAll(card, 'ha-tile-info');
    const [icon] = findAll(card, 'ha-tile-icon');
    if (!info || !icon) return undefined;
    const [name = '', ...state] = textsOf(info);
    const [stateIcon] = findAll(icon, 'ha-state-icon');
    return {
      name,
      state: state.join(' '),
      icon: (stateIcon && iconsOf(stateIcon)[0]) ?? null,
      color: toHex(getComputedStyle(icon).getPropertyValue('--tile-color')),
    };
  };

  const sections = findAll(view, 'hui-section').map((section, index) => ({
    index,
    cards: new Set(findAll(section, 'hui-card')),
    grid: findAll(section, 'hui-grid-section')[0]?.shadowRoot?.querySelector('.container') ?? section,
  }));

  // In stacks and masonry hui-card makes no box of its own.
  const boxOwner = (card: Element): Element =>
    ['inline', 'contents'].includes(getComputedStyle(card).display)
      ? (findAll(card, 'ha-card')[0] ?? card)
      : card;

  return findAll(view, 'hui-card')
    .filter((card) => findAll(card, 'hui-card').length === 0 && isShown(card) && hasArea(boxOwner(card)))
    .map((card) => {
      const section = sections.find(({ cards }) => cards.has(card));
      const frame = (section?.grid ?? view).getBoundingClientRect();
      const { x, y, width, height } = boxOwner(card).getBoundingClientRect();
      const type = card.config?.type ?? '';
      const tile = type === 'tile' ? readTile(card) : undefined;
      return {
        type,
        section: section?.index ?? null,
        box: { x: x - frame.x, y: y - frame.y, width, height },
        sectionWidth: frame.width,
        corner: { x, y },
        texts: textsOf(card),
        icons: iconsOf(card),
        ...(tile && { tile }),
      };
    });
}

/** The visible cards of a page from `openFrontend`, in order. Stacks give way to their cards. */
export function readCards(page: Page): Promise<FrontendCard[]> {
  return page.locator('hui-view').evaluate(readView);
}
