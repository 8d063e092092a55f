import type { Environment } from '@/entities/environment';
import type { SceneNode } from '@/scene/nodes';
import type { FrameAreas } from './areas';
import { drawCaption, drawFooter, drawNarrowFooter, type FooterState } from './footer';
import { drawMark } from './mark';
import { drawButtonRail, drawRail, drawRails } from './rail';

/** The time and the buttons, wherever a widget's size has put them. */
export function drawControls(areas: FrameAreas, state: FooterState, env: Environment): SceneNode[] {
  const { footer, caption, rail, startRail, mark } = areas;
  if (mark) return drawMark(mark, state, env);
  if (footer) return caption ? drawNarrowFooter(footer, caption, state, env) : drawFooter(footer, state, env);
  if (startRail && rail) return drawRails(startRail, rail, state, env);
  if (!caption) return rail ? drawRail(rail, state, env) : [];
  return [...drawCaption(caption, state, env), ...(rail ? drawButtonRail(rail, state, env) : [])];
}
