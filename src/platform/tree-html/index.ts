export { tapAreaAt, tapAreasOf, type TapArea } from './tap-areas';
export { treeToHtml, type HtmlOptions } from './tree-to-html';
