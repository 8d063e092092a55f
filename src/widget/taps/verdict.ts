import { namedEntities } from '@/entities/call-target';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import type { CallTap, GuardedTap, StepTap, Tap } from '@/scene/tap';
import type { Home } from '@/snapshot/home';
import type { WidgetConfig } from '@/storage/widget-configs';
import { riskOf } from './risk';
import { withoutBlocking } from './script-call';
import { callOf, stepped } from './step-value';

export type Verdict =
  | { rule: 'act'; tap: Tap }
  | { rule: 'ask'; tap: GuardedTap }
  /** The full dashboard opens in its place. */
  | { rule: 'open'; entityId?: string };

/** What the rules depend on besides the home. */
export interface Placement {
  /** The cover screen may be locked. */
  onCover: boolean;
  coverRunsScripts: boolean;
}

export function placementOf({ surface, appearance }: WidgetConfig): Placement {
  return { onCover: surface === 'cover', coverRunsScripts: appearance.coverRunsScripts };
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

function verdictOnCall(tap: CallTap, home: Home, { onCover, coverRunsScripts }: Placement): Verdict {
  const named = namedEntities(tap).filter(isEntityId);
  const open: Verdict = { rule: 'open', entityId: named.length === 1 ? named[0] : undefined };
  const risk = riskOf(tap, home);
  const switchesAny = tap.domain === 'homeassistant' && /^(turn_on|turn_off|toggle)$/.test(tap.service);
  const isUnavailable = (entityId: string): boolean =>
    home.state(entityId)?.state === 'unavailable' && (switchesAny || domainOf(entityId) === tap.domain);
  // Every one is read, so that a refresh fetches what the tap will be expected to change.
  const unavailable = named.filter(isUnavailable);
  if (risk === 'needs-code' || (named.length > 0 && unavailable.length === named.length)) return open;
  if (risk === 'risky' || tap.confirm) return onCover ? open : { rule: 'ask', tap };
  return risk === 'opaque' && onCover && !coverRunsScripts ? open : { rule: 'act', tap };
}

/** A press that must be confirmed becomes a call of its own, since such presses cannot add up. */
function verdictOnStep(tap: StepTap, home: Home, placement: Placement): Verdict {
  const value = stepped(tap.shown, tap);
  if (value === undefined) return { rule: 'act', tap };
  const verdict = verdictOnCall(callOf(tap, [{ ...tap, value }], home.state(tap.entityId)), home, placement);
  return verdict.rule === 'act' ? { rule: 'act', tap } : verdict;
}
