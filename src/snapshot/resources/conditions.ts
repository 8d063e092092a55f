import { fetchStates } from '@/home-assistant/states';
import * as v from '@/libraries/valibot';
import { DAY } from '@/time';
import type { Resource } from '../resource';

/** A condition that cannot be evaluated has an `error` in place of the result. */
const outcome = v.mapped(v.object({ result: v.nullish(v.boolean()) }), ({ result }) => result ?? null);

/** Whether a condition in the syntax of automations holds, or null if the server cannot tell. */
export function serverCondition(condition: Record<string, unknown>): Resource<boolean | null> {
  const command = { type: 'subscribe_condition', condition };
  return {
    key: `condition/${JSON.stringify(condition)}`,
    request: ['condition', condition],
    followsStates: true,
    fetch: ({ session }) => session.firstEvent(command, outcome),
    watch: ({ session, onValue }) => session.subscribe(command, outcome, onValue),
  };
}

/** The id of a user's person. It rarely changes, so the answer is kept for a day. */
export function personOfUser(userId: string): Resource<string | null> {
  return {
    key: `person/${userId}`,
    request: ['person', userId],
    keep: { ms: DAY },
    async fetch({ session }) {
      const states = [...(await fetchStates(session, { domain: 'person' })).values()];
      const person = states.find((each) => each?.attributes.user_id === userId);
      return person?.entityId ?? null;
    },
  };
}
