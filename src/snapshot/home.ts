import type { EntityDisplay, EntityState } from '@/home-assistant/entity';
import type { Resource } from './resource';

export interface ResourceFailure {
  code: string;
  message: string;
}

/**
 * The stored snapshot of a server, as cards see it. Reading never waits, and reading is how a card
 * declares a need: a refresh draws the view, notes what was read, and fetches exactly that.
 */
export interface Home {
  /** With any unconfirmed tap applied. Undefined if the server has no such entity. */
  state(entityId: string): EntityState | undefined;
  /** False until the server has been asked about the entity, when its absence means nothing yet. */
  isFetched(entityId: string): boolean;
  /** Undefined for an entity that is not in the registry. */
  display(entityId: string): EntityDisplay | undefined;
  /** As `state`, without having the registry entry fetched: for one of many that are only counted or sifted. */
  bareState(entityId: string): EntityState | undefined;
  /** True while `state` shows the result of a tap that the server has not confirmed. */
  isPending(entityId: string): boolean;
  /** Undefined until it has been fetched, and if the server refused it. */
  read<T>(resource: Resource<T>): T | undefined;
  /** Why the server refused the resource at the last refresh. */
  failure(resource: Resource<unknown>): ResourceFailure | undefined;
}
