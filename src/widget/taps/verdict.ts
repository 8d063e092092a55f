import { namedEntities } from '@/entities/call-target';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import type { SceneNode } from '@/scene/nodes';
import type { CallTap, GuardedTap, StepTap, Tap } from '@/scene/tap';
import { walk } from '@/scene/transform';
import type { Home } from '@/snapshot/home';
import { EVERY_SCRIPT } from '@/storage/appearance';
import type { WidgetConfig } from '@/storage/widget-configs';
import { neededAllowances } from './cover-screen';
import { armsOnePanel, riskOf } from './risk';
import { withoutBlocking } from './script-call';
import { lacksScriptField } from './script-inputs';
import { callOf, stepped } from './step-value';

export type Verdict =
  | { rule: 'act'; tap: Tap }
  | { rule: 'ask'; tap: GuardedTap }
  /** The full dashboard opens in its place. */
  | { rule: 'open'; entityId?: string; refusal?: Refusal };

/** Why the cover screen does not do what the home screen would. */
export interface Refusal {
  /** What the owner has yet to allow. */
  lacking: string[];
  /** `EVERY_SCRIPT` would allow it. */
  isScript: boolean;
}

/** What the rules depend on besides the home. */
export interface Placement {
  /** The cover screen may be locked. */
  onCover: boolean;
  coverAllows: string[];
}

export function placementOf({ surface, appearance }: WidgetConfig): Placement {
  return { onCover: surface === 'cover', coverAllows: appearance.coverAllows };
}

/** What becomes of a card's tap. Every tap of every card passes here. */
export function verdictOn(tap: Tap, home: Home, placement: Placement): Verdict {
  switch (tap.kind) {
    case 'call':
      return verdictOnCall(withoutBlocking(tap, home), home, placement);
    case 'step':
      return verdictOnStep(tap, home, placement);
    case 'open':
    case 'navigate':
    case 'url':
      if (!tap.confirm) break;
      return placement.onCover ? { rule: 'open' } : { rule: 'ask', tap };
  }
  return { rule: 'act', tap };
}

function verdictOnCall(tap: CallTap, home: Home, { onCover, coverAllows }: Placement): Verdict {
  const named = namedEntities(tap).filter(isEntityId);
  const open = { rule: 'open', entityId: named.length === 1 ? named[0] : undefined } as const;
  const risk = riskOf(tap, home);
  const switchesAny = tap.domain === 'homeassistant' && /^(turn_on|turn_off|toggle)$/.test(tap.service);
  const isUnavailable = (entityId: string): boolean =>
    home.state(entityId)?.state === 'unavailable' && (switchesAny || domainOf(entityId) === tap.domain);
  // Every one is read, so that a refresh fetches what the tap will be expected to change.
  const unavailable = named.filter(isUnavailable);
  if (risk === 'needs-code' || (named.length > 0 && unavailable.length === named.length)) return open;
  if (onCover) {
    const lacking = neededAllowances(tap, home).filter((id) => !coverAllows.includes(id));
    const isScript = risk === 'opaque' && (!tap.confirm || tap.confirm.isOurs === true);
    if (lacking.length > 0 && !(isScript && coverAllows.includes(EVERY_SCRIPT)))
      return { ...open, refusal: { lacking, isScript } };
  }
  if (lacksScriptField(tap, home)) return open;
  if (risk === 'risky' || tap.confirm) return { rule: 'ask', tap };
  return { rule: 'act', tap: armsOnePanel(tap) ? { ...tap, ifState: 'disarmed' } : tap };
}

/** A press that must be confirmed becomes a call of its own, since such presses cannot add up. */
function verdictOnStep(tap: StepTap, home: Home, placement: Placement): Verdict {
  const value = stepped(tap.shown, tap);
  if (value === undefined) return { rule: 'act', tap };
  const verdict = verdictOnCall(callOf(tap, [{ ...tap, value }], home.state(tap.entityId)), home, placement);
  return verdict.rule === 'act' ? { rule: 'act', tap } : verdict;
}

/** Judges every tap, so that a refresh fetches what that reads. */
export function verdictsIn(nodes: SceneNode[], home: Home, placement: Placement): Verdict[] {
  const verdicts: Verdict[] = [];
  walk(nodes, (node) => {
    if (node.kind === 'tap') verdicts.push(verdictOn(node.tap, home, placement));
  });
  return verdicts;
}
