import type { ResourceFailure } from './home';

/** Where the parts of a snapshot lie in an account's cache. */
export const snapshotKeys = {
  state: (entityId: string): string => `state/${entityId}`,
  display: (entityId: string): string => `display/${entityId}`,
  resource: (key: string): string => `resource/${key}`,
  /** When a resource that is kept was fetched. It lies apart, so that an unchanged value is not written again. */
  fetchedAt: (resourceKey: string): string => `fetched-at/${resourceKey}`,
};

export interface StoredResource {
  value?: unknown;
  failure?: ResourceFailure;
  serverVersion: string;
  language?: string;
  /** Of the app. Another release's value may have another shape, so it is drawn but never built on. */
  release: string;
}

export interface SnapshotSource {
  get<T>(key: string): T | undefined;
}
