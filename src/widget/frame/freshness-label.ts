import type { Environment } from '@/entities/environment';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, TextNode } from '@/scene/nodes';
import { group, rect, tapArea } from '@/scene/shapes';
import { text, wrap } from '@/scene/text';
import { briefDates, freshnessWordings, type Freshness } from './freshness';
import { freshnessLook } from './freshness-look';

export function freshnessSentence(state: Freshness, { locale, now }: Environment): string {
  return freshnessWordings(locale, state, now)[0].join(' · ');
}

/** Without a button of its own, the time is the refresh control. */
export function refreshingTime(area: Rect, state: Freshness, env: Environment): SceneNode {
  const label = `${env.locale.t('widget.refresh')}. ${freshnessSentence(state, env)}`;
  return tapArea(area, label, { kind: 'refresh' }, 8);
}

/** The fullest wording that fits, in the middle of the area. Two lines are a size smaller. */
export function drawFreshness(
  area: Rect,
  state: Freshness,
  env: Environment,
  { align = 'left', size = 12 }: { align?: TextNode['align']; size?: number } = {},
): SceneNode {
  const least = { size: size - 1 };
  const lineHeight = size + 2;
  const most = Math.max(1, Math.floor(area.height / lineHeight));
  const wordings = freshnessWordings(env.locale, state, env.now);
  const fits = (lines: string[]): boolean =>
    lines.length <= most && lines.every((line) => textWidth(line, least) <= area.width);
  const briefest = wordings.at(-1)?.join(' ') ?? '';
  function lastResort(): string[] {
    const wrapped = wrap(briefest, least, area.width);
    if (fits(wrapped)) return wrapped;
    const dates = briefDates(env.locale, state.updatedAt, env.now);
    return [dates.find((date) => fits([date])) ?? dates.at(-1) ?? briefest];
  }
  const lines = wordings.find(fits) ?? lastResort();
  const top = (area.height - lines.length * lineHeight) / 2;
  const style = { size: lines.length > 1 ? Math.max(10, least.size) : size, minSize: 7, align };
  const nodes = lines.map((line, at) => ({
    ...text(rect(0, top + at * lineHeight, area.width, lineHeight), line, {
      ...style,
      color: freshnessLook(state, env.theme).ink,
    }),
    // However it is broken or abridged, it is read out and reported once, in full.
    fullText: at === 0 ? freshnessSentence(state, env) : '',
  }));
  return group(area, nodes, { role: 'footer' });
}
