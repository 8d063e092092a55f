import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

type Json = Record<string, unknown>;

export interface EntityState {
  entity_id: string;
  state: string;
  attributes: Json;
  last_changed: string;
  last_updated: string;
}

interface MeterPast {
  hours: number;
  /** The recorder has five-minute statistics of it. */
  statistics?: boolean;
  /** When it read 9,000 W, which is otherwise between 300 and 880. */
  spike?: number;
  gap_start?: number;
  gap_end?: number;
}

/** The tests' own view of the server, which shares no code with the app's client. */
export interface Admin {
  /** Rejects with `code: message` when the server refuses. Events are ignored. */
  command<Result = unknown>(message: { type: string } & Json): Promise<Result>;
  /** A GET, or a POST where there is a body, to a path below /api/. */
  rest<Result = unknown>(path: string, body?: object): Promise<Result>;
  state(entityId: string): Promise<EntityState>;
  /** Replaces the state and all attributes, without telling the device behind the entity. */
  setState(entityId: string, state: string, attributes?: Json): Promise<void>;
  callService(domain: string, service: string, data?: Json): Promise<void>;
  /** Hourly means of power in watts, oldest first. Resolves once the recorder has them. */
  importWatts(entityId: string, hours: { start: number; mean: number }[]): Promise<void>;
  /** A power meter that has had a reading each second, and now reads 555.5 W. Moments are in Unix seconds. */
  addMeter(entityId: string, past: MeterPast): Promise<void>;
  /** Creates the dashboard when it is missing. `urlPath` must contain a hyphen. */
  saveDashboard(urlPath: string, config: object): Promise<void>;
  close(): void;
}

type ServerMessage =
  | { type: 'auth_required' | 'auth_ok' | 'event' }
  | { type: 'auth_invalid'; message: string }
  | { type: 'result'; id: number; result?: unknown; error?: { code: string; message: string } };

interface Pending {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

export async function connectAdmin(url: string, token: string): Promise<Admin> {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/api/websocket`);
  const pending = new Map<number, Pending>();
  let lastId = 0;

  await new Promise<void>((resolve, reject) => {
    socket.on('error', reject);
    socket.on('close', () => {
      const closed = new Error('Home Assistant closed the connection');
      reject(closed);
      pending.forEach((request) => request.reject(closed));
    });
    socket.on('message', (data) => {
      const message = JSON.parse(String(data)) as ServerMessage;
      if (message.type === 'auth_required') {
        socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      } else if (message.type === 'auth_ok') {
        resolve();
      } else if (message.type === 'auth_invalid') {
        reject(new Error(message.message));
      } else if (message.type === 'result') {
        const request = pending.get(message.id);
        pending.delete(message.id);
        if (!message.error) request?.resolve(message.result);
        else request?.reject(new Error(`${message.error.code}: ${message.error.message}`));
      }
    });
  });

  function command<Result>(message: { type: string } & Json): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      const id = ++lastId;
      pending.set(id, { resolve, reject });
      socket.send(JSON.stringify({ ...message, id }), (error) => error && reject(error));
    });
  }

  async function rest<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(`${url}/api/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return (await response.json()) as Result;
  }

  return {
    command,
    rest,
    state: (entityId) => rest(`states/${entityId}`),
    async setState(entityId, state, attributes = {}) {
      await rest(`states/${entityId}`, { state, attributes });
    },
    async callService(domain, service, data = {}) {
      await command({ type: 'call_service', domain, service, service_data: data });
    },
    async importWatts(entityId, hours) {
      const stats = hours.map(({ start, mean }) => ({ start: new Date(start), mean, min: mean, max: mean }));
      const power = { unit_class: 'power', unit_of_measurement: 'W', mean_type: 1, has_sum: false };
      const metadata = { ...power, statistic_id: entityId, source: 'recorder', name: null };
      await command({ type: 'recorder/import_statistics', metadata, stats });
      const last = { statistic_ids: [entityId], period: 'hour', start_time: stats.at(-1)?.start };
      while (!(await command<Json>({ type: 'recorder/statistics_during_period', ...last }))[entityId])
        await sleep(50);
    },
    async addMeter(id, past) {
      await command({
        type: 'call_service',
        domain: 'test_home',
        service: 'add_meter',
        service_data: { id, ...past },
      });
    },
    async saveDashboard(urlPath, config) {
      const dashboards = await command<{ url_path: string }[]>({
        type: 'lovelace/dashboards/list',
      });
      if (!dashboards.some((dashboard) => dashboard.url_path === urlPath)) {
        await command({ type: 'lovelace/dashboards/create', url_path: urlPath, title: urlPath });
      }
      await command({ type: 'lovelace/config/save', url_path: urlPath, config });
    },
    close: () => socket.close(),
  };
}
