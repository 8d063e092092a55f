import type { Environment } from '@/entities/environment';
import type { Rect, SceneNode, Size, TapNode } from '@/scene/nodes';
import type { WidgetConfig } from '@/storage/widget-configs';
import { drawToast } from '../frame/toast';
import { overlaps } from '../tree/areas';
import { mapTaps, type TapPlace } from './map-taps';
import { drawSheet } from './sheet';
import { sheetClearOf } from './sheet-layout';
import { ifCurrent, tapStateOf } from './tap-state';
import { placementOf, verdictOn, type Verdict } from './verdict';

export interface TapContext {
  config: WidgetConfig;
  env: Environment;
  canvas: Size;
  content: Rect;
}

/** Takes the whole widget before mirroring and scaling. Judges its taps, and adds any question and toast. */
export function applyTapRules(nodes: SceneNode[], context: TapContext): SceneNode[] {
  const { config, env, canvas, content } = context;
  const state = tapStateOf(config.widgetId);
  const question = ifCurrent(state.question, env.now);
  const toast = ifCurrent(state.toast, env.now);
  const sheet =
    question?.accountId === config.accountId ? drawSheet(question.id, question.ask, canvas, env) : [];
  if (sheet.length > 0) return [...mapTaps(nodes, false, () => []), ...sheet];
  if (!toast) return judged(nodes, context);
  const { bar, nodes: notice } = drawToast(content, toast.text, env.theme);
  return [...clearOf(bar, judged(nodes, context), env.locale.rightToLeft), ...notice];
}

/** Ends above the toast each tap area that would reach under it. */
function clearOf(bar: Rect, nodes: SceneNode[], rightToLeft: boolean): SceneNode[] {
  return mapTaps(nodes, rightToLeft, (node, { area }) => {
    if (!overlaps(area, bar)) return [node];
    return area.y < bar.y ? [{ ...node, height: bar.y - area.y }] : [];
  });
}

/**
 * Android does not tell where in an area the finger was. So an area that leaves no room for Confirm is
 * cut at the widget's middle, and so is whatever lies on it, since tap areas may overlap only by nesting.
 */
function judged(nodes: SceneNode[], { config, env, canvas }: TapContext): SceneNode[] {
  const placement = placementOf(config);
  const middle = canvas.width / 2;
  const cut: Rect[] = [];
  return mapTaps(nodes, env.locale.rightToLeft, (drawn, place) => {
    const { area } = place;
    // A name can be blank, and Android is given no picture with a tap area that says nothing.
    const node = /\S/.test(drawn.label) ? drawn : { ...drawn, label: env.locale.t('widget.name') };
    const verdict = verdictOn(node.tap, env.home, placement);
    const needsRoom = verdict.rule === 'ask' && !sheetClearOf(area, canvas);
    const liesOnCut =
      area.x < middle && middle < area.x + area.width && cut.some((each) => overlaps(each, area));
    if (!needsRoom && !liesOnCut) return [ruled(node, area, verdict, env)];
    cut.push(area);
    return halves(node, place, middle).map(([half, from], at) => {
      const { label, ...rest } = ruled(half, from, verdict, env);
      return { ...rest, label: at === 0 ? label : env.locale.t('action.otherHalf', { label }) };
    });
  });
}

function halves(node: TapNode, { area, isReversed }: TapPlace, middle: number): [TapNode, Rect][] {
  const first = middle - area.x;
  return [
    [0, first],
    [first, area.width - first],
  ].map(([offset = 0, width = 0]) => [
    { ...node, x: node.x + (isReversed ? area.width - offset - width : offset), width },
    { ...area, x: area.x + offset, width },
  ]);
}

function ruled(node: TapNode, from: Rect, verdict: Verdict, env: Environment): TapNode {
  const { t } = env.locale;
  switch (verdict.rule) {
    case 'act':
      return verdict.tap === node.tap ? node : { ...node, tap: verdict.tap };
    case 'ask': {
      const question = verdict.tap.confirm?.text ?? t('action.question', { action: node.label });
      return { ...node, tap: { kind: 'ask', question, tap: verdict.tap, from } };
    }
    case 'open':
      return {
        ...node,
        label: t('action.inApp', { label: node.label }),
        tap: { kind: 'open', entityId: verdict.entityId },
      };
  }
}
