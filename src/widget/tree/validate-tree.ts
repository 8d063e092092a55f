import { tapAreasOf, type TapArea } from '@/platform/tree-html/tap-areas';
import type { WidgetPicture, WidgetTree } from '@/platform/widget-types';
import { textWidth } from '@/scene/measure';
import { contains, overlaps } from './areas';
import { nodeRules } from './node-rules';
import { textFamilies } from './text-view';

class InvalidTreeError extends Error {
  constructor(readonly problems: string[]) {
    super(`Android would not draw this widget as meant:\n${problems.join('\n')}`);
  }
}

/** Throws, since Android would swallow the error and keep showing the old picture. */
export function validateTree(tree: WidgetTree): void {
  const problems: string[] = [];
  checkNode(tree, 'root', problems, true);
  // Positions mean nothing until every node is sound.
  if (problems.length === 0) checkTapAreas(tree, problems);
  if (problems.length > 0) throw new InvalidTreeError(problems);
}

/** Only the faults for which Android would draw nothing. It is cheap enough for every draw on a phone. */
export function validatePicture({ light, dark }: WidgetPicture): void {
  const problems: string[] = [];
  checkNode(light, 'root', problems, false);
  if (dark) checkNode(dark, 'dark', problems, false, light);
  if (problems.length > 0) throw new InvalidTreeError(problems);
}

/** What the node shares with `checked` is passed over. */
function checkNode(
  node: WidgetTree,
  path: string,
  problems: string[],
  measuresText: boolean,
  checked?: WidgetTree,
): void {
  if (node === checked) return;
  const known = node.type === checked?.type ? checked.props : undefined;
  const { type, props, children } = node;
  const report = (problem: string): void => void problems.push(`${type} at ${path} ${problem}`);
  const rule = nodeRules[type];
  if (!rule) return report('is not a known node');
  for (const name of rule.required) if (!(name in props)) report(`lacks ${name}`);
  for (const name in props) {
    if (known && name in known && props[name] === known[name]) continue;
    const check = rule.checks[name];
    if (!check) report(`has the unknown property ${name}`);
    else if (!check(props[name])) report(`has a bad ${name}: ${JSON.stringify(props[name])?.slice(0, 200)}`);
  }
  if ('clickAction' in props && !('clickActionData' in props)) report('lacks clickActionData');
  if (measuresText && type === 'TextWidget' && wouldWrap(props))
    report(`is too narrow for "${String(props.text)}"`);
  if (type === 'FrameLayoutWidget' && !children) report('lacks its list of children');
  if (type !== 'FrameLayoutWidget' && children?.length) report('cannot have children');
  children?.forEach((child, at) =>
    checkNode(child, `${path}/${at}`, problems, measuresText, checked?.children?.[at]),
  );
}

function wouldWrap({ text, fontFamily, fontSize, width }: WidgetTree['props']): boolean {
  const weight = ([400, 500, 700] as const).find((each) => textFamilies[each] === fontFamily);
  return weight !== undefined && textWidth(String(text), { size: Number(fontSize), weight }) > Number(width);
}

function checkTapAreas(tree: WidgetTree, problems: string[]): void {
  const widget = { x: 0, y: 0, width: Number(tree.props.width), height: Number(tree.props.height) };
  const areas = tapAreasOf(tree);
  areas.forEach((area, at) => {
    const report = (problem: string): void =>
      void problems.push(`The tap area ${described(area)} ${problem}`);
    if (!area.label) report('has no label');
    if (typeof area.clickActionData.id !== 'string') report('has no id');
    if (!contains(widget, area)) report('reaches outside the widget');
    if (area.clickAction === 'OPEN_URI' && typeof area.clickActionData.uri !== 'string')
      report('has no uri to open');
    for (const lower of areas.slice(0, at)) {
      if (overlaps(lower, area) && !contains(lower, area))
        report(`overlaps ${described(lower)} without being nested in it`);
    }
  });
}

function described({ label, x, y, width, height }: TapArea): string {
  return `"${label}" (${width}×${height} at ${x.toFixed(1)},${y.toFixed(1)})`;
}
