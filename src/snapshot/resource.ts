import type { Session } from '@/home-assistant/session';
import type { Account } from '@/storage/accounts';
import type { Makers } from './requests';

export interface FetchSource<T> {
  session: Session;
  account: Account;
  /** The stored value, so that only what is new need be asked for. */
  previous: T | undefined;
  now: number;
  /** The owner has pressed Refresh, so nothing stored may be trusted that the server could have corrected. */
  isForced: boolean;
  /** By `steadyNow`. What has not come by then has failed. */
  deadline: number;
  /** Stores and draws a part of the value, on which the next attempt builds if this one does not end. */
  onProgress(part: T): void;
}

export interface WatchSource<T> {
  session: Session;
  previous: T | undefined;
  onValue(value: T): void;
  /** The value has changed, and only a fetch can tell to what. */
  onStale(): void;
}

/** A resource as plain data: its kind, and the arguments that make it. */
export type Request = { [Kind in keyof Makers]: [Kind, ...Parameters<Makers[Kind]>] }[keyof Makers];

/** Something besides entities that a view needs from the server. Its value is stored as JSON. */
export interface Resource<T> {
  /** Resources of one account with the same key share one stored value. */
  key: string;
  request: Request;
  /** Of the value's words. A value stored in another language is drawn until it can be replaced. */
  language?: string;
  /** How long a stored value is good. Without it, every refresh fetches again. */
  keep?: 'server-version' | { ms: number };
  /** Asked for only after the view is drawn, so that it delays nothing. */
  late?: boolean;
  /** How long the first picture waits for it once the states have come, if not the usual two seconds. */
  patienceMs?: number;
  /** No view can do without it: any failure but a refusal with one of these codes fails the whole refresh. */
  expectedRefusals?: string[];
  /** It changes along with entities, so it is fetched again while a tap's effects come in. */
  followsStates?: boolean;
  /** The last value would pass for a complete and current one, so a failure drops it. */
  perishes?: boolean;
  fetch(source: FetchSource<T>): Promise<T>;
  /** Tells of the present value and of each change, while a widget is live. Resolves with the way to stop. */
  watch?(source: WatchSource<T>): Promise<() => void>;
}
