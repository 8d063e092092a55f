export const ICON_PIXELS = 1024;

// The blueprint colours of LOOK.md.
const GROUND = '#0a1b30';
const GRID = '#1b3a5e';
const INK = '#62d0ff';

/** An adaptive icon is 108 dp square, and only a circle of 66 dp is sure to be seen. */
const svg = (content: string, viewBox: string = '0 0 108 108'): string =>
  `<svg width="${ICON_PIXELS}" height="${ICON_PIXELS}" viewBox="${viewBox}" style="display:block">${content}</svg>`;

const gridLines = Array.from({ length: 17 }, (_, at) => `M${6 * (at + 1)} 0v108M0 ${6 * (at + 1)}h108`).join(
  '',
);
const paper = `<path d="M0 0h108v108H0z" fill="${GROUND}"/><path d="${gridLines}" stroke="${GRID}" stroke-width=".5"/>`;

/** A house in elevation whose windows are the cards of a dashboard, one of them lit. */
const house = (ink: string): string => `
  <g fill="none" stroke="${ink}" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M29 50 54 29l25 21M35 45.5V76h38V45.5"/>
    <g stroke-width="2">
      <rect x="41" y="49" width="11" height="9" rx="1.5" fill="${ink}"/>
      <rect x="56" y="49" width="11" height="9" rx="1.5"/>
      <rect x="41" y="62" width="26" height="8" rx="1.5"/>
    </g>
  </g>`;

export const icons = {
  icon: svg(paper + house(INK), '18 18 72 72'),
  'icon-background': svg(paper),
  'icon-foreground': svg(house(INK)),
  'icon-monochrome': svg(house('#000000')),
};
