import { namedEntities } from '@/entities/call-target';
import { entityName } from '@/entities/name';
import { ConnectionError } from '@/home-assistant/errors';
import type { ServiceCall } from '@/scene/tap';
import { todoItems } from '@/snapshot/resources/todo';
import { currentLocale, environmentOf, storedHome } from '../environment';
import type { Unsent } from './decision';
import type { Outcome } from './outcome';

// The words for a tap that did not do what it promised.

export function causeOf(error: unknown): string {
  const { t } = currentLocale();
  if (error instanceof ConnectionError) return t(`widget.fault.${error.fault}`);
  return t('widget.callFailed', { cause: error instanceof Error ? error.message : String(error) });
}

export function whyUnsent({ unsent, entityId }: Unsent, accountId: string): string | undefined {
  if (unsent === 'needless') return undefined;
  return unsent === 'outdated' ? currentLocale().t('action.outdated') : about([entityId], unsent, accountId);
}

/** Of a call that the server has accepted. */
export function shortfallOf(outcome: Outcome, accountId: string): string | undefined {
  return (
    about(outcome.unavailable(), 'unavailable', accountId) ??
    about(outcome.unresponsive(), 'ignored', accountId)
  );
}

/** The server calls a to-do item by its id. Its name is taken now, since the list may lose it. */
export function legibleRefusal(call: ServiceCall, accountId: string): (refusal: Error) => Error {
  const [list] = namedEntities(call);
  const items = call.domain === 'todo' && list ? storedHome(accountId).read(todoItems(list)) : undefined;
  const id = call.data?.item;
  const name = items?.find(({ uid }) => uid === id)?.summary;
  // An item that another widget's refresh has dropped has no name left, but a config's own words stay.
  const shown = name ?? (items && call.service === 'update_item' ? '…' : undefined);
  return ({ message }) => {
    const cause = message.replace(/^Validation error: /, '');
    return new Error(typeof id === 'string' && id && shown ? cause.split(id).join(shown) : cause);
  };
}

/** A toast has room for the first one's name. */
function about(
  [entityId, ...others]: string[],
  what: 'unavailable' | 'ignored' | 'running',
  accountId: string,
): string | undefined {
  if (entityId === undefined) return undefined;
  const env = environmentOf(storedHome(accountId));
  const entity = env.home.state(entityId);
  const name = entity ? entityName(env, entity) : entityId;
  return env.locale.t(`outcome.${what}`, { name: others.length > 0 ? `${name} (+${others.length})` : name });
}
