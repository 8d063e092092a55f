import type { Environment } from '@/entities/environment';
import type { SceneNode } from '@/scene/nodes';
import type { FrameAreas } from './areas';
import { drawCaption, drawFooter, drawNarrowFooter, type FooterState } from './footer';
import { drawMark } from './mark';
import { drawRail, drawRails, offlineMark, railTellsTime } from './rail';

/** The time and the buttons, wherever a widget's size has put them. */
export function drawControls(areas: FrameAreas, state: FooterState, env: Environment): SceneNode[] {
  const { content, footer, caption, rail, startRail, mark } = areas;
  if (mark) return drawMark(mark, state, env);
  if (footer) return caption ? drawNarrowFooter(footer, caption, state, env) : drawFooter(footer, state, env);
  if (startRail && rail) return drawRails(startRail, rail, state, env);
  return [
    ...(caption ? drawCaption(caption, state, env) : []),
    ...(rail ? drawRail(rail, state, env) : []),
    ...(state.offline && !(rail && railTellsTime(rail)) ? offlineMark(content, env) : []),
  ];
}

export function showsTime({ footer, caption, rail, startRail, mark }: FrameAreas): boolean {
  return !!(footer ?? caption ?? startRail ?? mark) || (!!rail && railTellsTime(rail));
}
