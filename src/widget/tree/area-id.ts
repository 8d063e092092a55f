import { digest } from '@/digest';
import { namedEntities } from '@/entities/call-target';
import type { Rect } from '@/scene/nodes';
import type { CallTap, Tap } from '@/scene/tap';
import { rounded } from './areas';

/** A control and where it lies. */
export interface Placed extends Rect {
  control: string;
}

const SETS_A_VALUE = /^(turn_|set_|select_|volume_|oscillate)/;
const RUNS = /^(script|scene)\b/;

/** Stays the same from one picture to the next for as long as the same control lies in the same place. */
export function areaId(tap: Tap, { x, y, width, height }: Rect): string {
  return [digest(subjectOf(tap)), rounded(x), rounded(y), rounded(width), rounded(height)].join();
}

export function placedBy(id: string): Placed {
  const [control = '', ...numbers] = id.split(',');
  const [x = 0, y = 0, width = 0, height = 0] = numbers.map(Number);
  return { control, x, y, width, height };
}

/** Its data says how its entities are to be, and not which item, message or command is meant. */
export function setsValue(call: CallTap, entityIds: string[] = namedEntities(call)): boolean {
  return SETS_A_VALUE.test(call.service) && ![call.domain, ...entityIds].some((name) => RUNS.test(name));
}

/** What a control acts on. It remains the same control when On becomes Off, or Next leads a page further. */
function subjectOf(tap: Tap): string {
  switch (tap.kind) {
    case 'ask':
      return subjectOf(tap.tap);
    case 'call': {
      const entityIds = namedEntities(tap);
      if (entityIds.length === 0) return JSON.stringify([tap.domain, tap.service, tap.target, tap.data]);
      return entityIds.join() + (tap.data && !setsValue(tap, entityIds) ? JSON.stringify(tap.data) : '');
    }
    case 'step':
      return tap.entityId;
    case 'page':
    case 'view':
      return tap.kind;
    default:
      return JSON.stringify(tap);
  }
}
