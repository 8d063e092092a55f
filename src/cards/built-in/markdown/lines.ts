import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { linkControl } from '@/cards/kit/actions/link';
import { stacked } from '@/cards/kit/layout/block';
import type { Environment } from '@/entities/environment';
import { hasRightToLeftScript } from '@/i18n/bidi';
import { icon } from '@/scene/icon';
import { fittingStart, textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, group, inset, rect } from '@/scene/shapes';
import { breakAround, text } from '@/scene/text';
import type { Style } from './style';

/** Text of one style, in which "\n" ends the line, or an icon. */
export interface Run {
  text: string;
  icon?: string;
  style: Style;
}

const ICON_SIZE = 24;
const CODE_PADDING = 1.5;
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

const widthOf = (run: Run): number => (run.icon ? ICON_SIZE : textWidth(run.text, run.style));
const totalWidth = (runs: Run[]): number => runs.reduce((total, run) => total + widthOf(run), 0);

/** Runs broken into lines at spaces. `style` is that of the block which holds them. */
export function lineBlock(env: Environment, runs: Run[], style: Style, width: number): Block {
  return stacked(brokenLines(runs, width).map((line) => drawLine(env, joined(line), style, width)));
}

/** A space, a line end, an icon, or what stands between spaces, which can be of several styles. */
function wordsOf(runs: Run[]): Run[][] {
  const words: Run[][] = [];
  let isOpen = false;
  for (const run of runs) {
    for (const piece of run.icon ? [''] : (run.text.match(/[ \n]|[^ \n]+/g) ?? [])) {
      const isText = !/^[ \n]?$/.test(piece);
      if (isOpen && isText) words.at(-1)?.push({ ...run, text: piece });
      else words.push([{ ...run, text: piece }]);
      isOpen = isText;
    }
  }
  return words;
}

function brokenLines(runs: Run[], width: number): Run[][] {
  const lines: Run[][] = [];
  let line: Run[] = [];
  let used = 0;
  function add(run: Run): void {
    line.push(run);
    used += widthOf(run);
  }
  function endLine(): void {
    while (line.at(-1)?.text === ' ') line.pop();
    lines.push(line);
    [line, used] = [[], 0];
  }
  function addInPieces(run: Run): void {
    for (let rest = run.text; rest;) {
      const fitting = fittingStart(rest, run.style, width - used) || ([...rest][0] ?? rest);
      const piece = rest.slice(0, breakAround(rest, fitting.length));
      const start = used > 0 && used + textWidth(piece, run.style) > width + 0.1 ? '' : piece;
      if (start) add({ ...run, text: start });
      rest = rest.slice(start.length);
      if (rest) endLine();
    }
  }

  for (const word of wordsOf(runs)) {
    const [first] = word as [Run];
    const needed = totalWidth(word);
    if (first.text === '\n') endLine();
    else if (first.text === ' ') {
      if (first.style.preformatted || (line.at(-1)?.text ?? ' ') !== ' ') add(first);
    } else if (needed > width && !first.icon) word.forEach(addInPieces);
    else {
      if (used > 0 && used + needed > width + 0.01) endLine();
      word.forEach(add);
    }
  }
  if (line.length > 0) endLine();
  return lines;
}

function joined(line: Run[]): Run[] {
  const runs: Run[] = [];
  for (const run of line) {
    const last = runs.at(-1);
    if (last && last.style === run.style && !last.icon && !run.icon) last.text += run.text;
    else runs.push({ ...run });
  }
  return runs;
}

function drawLine(env: Environment, runs: Run[], style: Style, width: number): Block {
  const heights = runs.map((run) => (run.icon ? ICON_SIZE : run.style.size * run.style.spacing));
  const height = Math.max(style.preformatted ? 16 : style.size * style.spacing, ...heights);
  // Only a number that no line holds is wider, and `text` shrinks it.
  const used = Math.min(width, totalWidth(runs));
  const nodes = runs.flatMap((run, at) =>
    drawRun(env, run, rect(totalWidth(runs.slice(0, at)), 0, Math.min(width, widthOf(run)), height)),
  );
  // Mirroring would reverse the order of the runs in a sentence that is written from the left.
  const leftToRight = !runs.some((run) => hasRightToLeftScript(run.text));
  const area = rect((width - used) * ALIGNMENT[style.align ?? 'left'], 0, used, height);
  return { width, height, nodes: used > 0 ? [group(area, nodes, { leftToRight })] : [] };
}

function drawRun(env: Environment, run: Run, area: Rect): SceneNode[] {
  const { style } = run;
  const words = run.text.replace(/^ +| +$/g, '');
  const link = style.href && linkControl(env, style.href, words || style.href);
  const tap = controlArea(area, link || undefined, 4);
  if (run.icon) return [icon(area, run.icon, style.color, ICON_SIZE), ...tap];
  // Indentation is kept as a distance, since a text node holds single spaces only.
  const indent = textWidth(/^ */.exec(run.text)?.[0] ?? '', style);
  const inked = rect(area.x + indent, 0, Math.min(area.width, textWidth(words, style)), area.height);
  if (inked.width <= 0) return [];
  const middle = area.height / 2 + (style.line === 'under' ? style.size * 0.45 : 0);
  const tint = inset(centred(inked, inked.width, style.size + 6), -CODE_PADDING, 0);
  return [
    ...(style.code && !style.preformatted ? [box(tint, { fill: env.theme.control, radius: 4 })] : []),
    text(inked, words, { ...style, align: 'left' }),
    ...(style.line ? [box({ ...inked, y: middle, height: 1 }, { fill: style.color })] : []),
    ...tap,
  ];
}
