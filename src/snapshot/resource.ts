import type { Session } from '@/home-assistant/session';
import type { Account } from '@/storage/accounts';
import type { Makers } from './recipes';

export interface FetchSource<T> {
  session: Session;
  account: Account;
  /** The stored value, so that only what is new need be asked for. */
  previous: T | undefined;
  now: number;
}

/** How to make a resource, as data. */
export type Recipe = { [Kind in keyof Makers]: [Kind, ...Parameters<Makers[Kind]>] }[keyof Makers];

/** Something besides entities that a view needs from the server. Its value is stored as JSON. */
export interface Resource<T> {
  /** Resources of one account with the same key are the same resource. */
  key: string;
  /** Lets the next refresh ask for it without first resolving the card that reads it. */
  recipe?: Recipe;
  /** Of the value's words. A value stored in another language is drawn until it can be replaced. */
  language?: string;
  /** How long a stored value is good. Without it, every refresh fetches again. */
  keep?: 'server-version' | { ms: number } | { until: number };
  /** Fetched after the view is drawn, so that it delays nothing; a failure keeps the last value. */
  late?: boolean;
  /** Worked out from what is drawn already, so its coming late calls for no new picture. */
  isDerived?: boolean;
  /** No view can do without it, so a refusal with any other code fails the refresh and keeps the last value. */
  expectedRefusals?: string[];
  /** It changes along with entities, so it is fetched again while a tap's effects come in. */
  followsStates?: boolean;
  fetch(source: FetchSource<T>): Promise<T>;
}
