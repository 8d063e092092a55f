import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import * as v from '@/libraries/valibot';
import { onBothServers } from './servers';
import { connect } from '@/home-assistant/connect';

onBothServers((server) => {
  async function rawSocket() {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/websocket`);
    onTestFinished(() => socket.close());
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    const send = (message) => socket.send(JSON.stringify(message));
    await once(socket, 'message');
    send({ type: 'auth', access_token: server.token });
    await once(socket, 'message');
    const messages = async (count) => {
      await vi.waitFor(() => expect(frames.flat()).toHaveLength(2 + count), 10_000);
      return frames.flat().slice(2);
    };
    return { frames, send, messages };
  }

  test('greets, and names its version', async () => {
    const { frames } = await rawSocket();
    const ha_version = expect.stringMatching(/^20\d\d\.\d+\.\d+/);
    expect(frames).toEqual([
      { type: 'auth_required', ha_version },
      { type: 'auth_ok', ha_version },
    ]);
  });

  test('rejects a wrong token', async () => {
    await expect(connect(server.url, { token: 'wrong' })).rejects.toMatchObject({ fault: 'unauthorized' });
  });

  test('wants an id on each command, higher than the last', async () => {
    const { send, messages } = await rawSocket();
    [{ id: 5, type: 'ping' }, { id: 5, type: 'ping' }, { type: 'ping' }].forEach(send);
    expect(await messages(3)).toMatchObject([
      { id: 5, type: 'pong' },
      { id: 5, success: false, error: { code: 'id_reuse' } },
      { id: null, success: false, error: { code: 'invalid_format' } },
    ]);
  });

  test.each([false, true])('sends arrays only when asked to coalesce: %s', async (coalesce) => {
    const { frames, send, messages } = await rawSocket();
    send({ id: 1, type: 'supported_features', features: coalesce ? { coalesce_messages: 1 } : {} });
    await messages(1);
    send({ id: 2, type: 'subscribe_entities', entity_ids: [server.ids.garageDoor] });
    expect((await messages(3)).slice(1)).toMatchObject([
      { id: 2, type: 'result', success: true, result: null },
      { id: 2, type: 'event' },
    ]);
    expect(frames.some(Array.isArray)).toBe(coalesce);
  });

  test.each([
    ['unknown_command', { type: 'no/such_command' }],
    ['invalid_format', { type: 'get_config', extra: 1 }],
    ['invalid_format', { type: 'subscribe_entities', entity_ids: ['sun.sun', 'not an id'] }],
    ['not_found', { type: 'unsubscribe_events', subscription: 99_999 }],
    ['unauthorized', { type: 'subscribe_events' }],
    ['unauthorized', { type: 'subscribe_events', event_type: 'call_service' }],
    ['unauthorized', { type: 'lovelace/config/save', config: {} }],
    ['config_not_found', { type: 'lovelace/config', url_path: 'no-such-dashboard' }],
    [undefined, { type: 'subscribe_events', event_type: 'lovelace_updated' }],
    [undefined, { type: 'subscribe_events', event_type: 'entity_registry_updated' }],
  ])('gives the error %s for %j', async (code, command) => {
    const outcome = command.type.startsWith('subscribe')
      ? server.session
          .subscribe(command, v.unknown(), () => undefined)
          .then(
            (stop) => stop(),
            (error) => error.code,
          )
      : server.refusal(command);
    expect(await outcome).toBe(code);
  });

  test('serves a camera’s picture to the bearer of the token alone', async () => {
    const url = `${server.url}/api/camera_proxy/${server.ids.camera}`;
    const response = await fetch(url, { headers: { Authorization: `Bearer ${server.token}` } });
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer()).toString('latin1', 1, 4)).toBe('PNG');
    expect((await fetch(url, { headers: { Authorization: 'Bearer wrong' } })).status).toBe(401);
  });
});
