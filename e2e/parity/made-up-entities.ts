import { afterAll, beforeAll, inject } from 'vitest';
import { asAdmin } from './parity';

/** Marks the entities that last only as long as one test file. */
export const MADE_UP = 'parity_';

export type MadeUpState = [state: string, attributes?: Record<string, unknown>];

/** Has the server hold states that none of its devices is in, while the file's tests run. */
export function useMadeUpEntities(states: Record<string, MadeUpState>): void {
  const { url, adminToken } = inject('homeAssistant');
  const entries = Object.entries(states);
  beforeAll(async () => {
    await asAdmin((admin) =>
      Promise.all(entries.map(([entityId, state]) => admin.setState(entityId, ...state))),
    );
  });
  afterAll(async () => {
    const request = { method: 'DELETE', headers: { Authorization: `Bearer ${adminToken}` } };
    await Promise.all(entries.map(([entityId]) => fetch(`${url}/api/states/${entityId}`, request)));
  });
}
