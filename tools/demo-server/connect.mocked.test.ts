import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connect } from '@/home-assistant/connect';
import * as v from '@/libraries/valibot';
import { serveDemoHome } from '.';
import { NodeWebSocket } from './node-web-socket';
import { createTestHome } from './test-home';

// Connecting to an address touches no storage, whose native module Node cannot load.
vi.mock('@/platform/key-value', () => ({}));
vi.stubGlobal('WebSocket', NodeWebSocket);

const realTimeout = setTimeout;
const pause = (ms = 50) => new Promise((resolve) => realTimeout(resolve, ms));
const useFakeClock = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

/** Unlike `vi.waitFor`, it leaves a fake clock where it is. */
async function until(condition) {
  while (!condition()) await pause(5);
}

let home;
let server;
beforeEach(async () => {
  home = createTestHome();
  server = await serveDemoHome(home);
});
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

const open = (token = 'demo', headers?) => connect(server.url, { token, headers });
const TURN_ON = {
  type: 'call_service',
  domain: 'light',
  service: 'turn_on',
  target: { entity_id: 'light.kitchen' },
};
const kitchen = () => home.state('light.kitchen').state;

async function expectTimeoutAfterTenSeconds(work) {
  let fault;
  work.catch((error) => (fault = error.fault));
  await pause(200);
  await vi.advanceTimersByTimeAsync(9_999);
  expect(fault).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect(fault).toBe('timeout');
}

test('signs in with the proxy’s headers, asks for coalescing first, and closes its socket', async () => {
  const session = await open('demo', { 'X-Proxy': 'secret' });
  await session.command({ type: 'get_config' }, v.unknown());
  expect(home.log.commands.map(({ type }) => type)).toEqual(['supported_features', 'get_config']);
  expect(server.requests).toMatchObject([{ path: '/api/websocket', headers: { 'x-proxy': 'secret' } }]);
  session.close();
  await until(() => server.connections.open === 0);
});

test('tries a bad token once', async () => {
  useFakeClock();
  await expect(open('wrong')).rejects.toMatchObject({ fault: 'unauthorized' });
  await vi.advanceTimersByTimeAsync(600_000);
  await pause();
  expect(home.log.signIns).toEqual(['rejected']);
  expect(server.connections.total).toBe(1);
});

test('a revoked token ends the session, and is rejected from then on', async () => {
  const session = await open();
  home.revokeToken();
  await session.closed;
  await expect(open()).rejects.toMatchObject({ fault: 'unauthorized' });
});

test.each([
  { refuse: true },
  { httpReply: { status: 502 } },
  { httpReply: { status: 200, body: '<h1>Log in</h1>' } },
  { dropAt: 'upgrade' },
  { dropAt: 'greeting' },
  { dropAt: 'auth' },
])('%j is unreachable', async (faults) => {
  server.setFaults(faults);
  await expect(open()).rejects.toMatchObject({ fault: 'unreachable' });
  expect(server.connections.total).toBe(1);
});

test('leaves a server that greets otherwise', async () => {
  server.setFaults({ badFrames: { at: 'greeting', frames: ['hello'] }, hangAt: 'greeting' });
  await expect(open()).rejects.toMatchObject({ fault: 'not-home-assistant' });
  await until(() => server.connections.open === 0);
});

test('sends no token to a server that greets rightly only at the second try', async () => {
  server.setFaults({ badFrames: { at: 'greeting', frames: ['hello'] } });
  await expect(open()).rejects.toMatchObject({ fault: 'not-home-assistant' });
  await until(() => server.connections.open === 0);
  expect(home.log.signIns).toEqual([]);
});

test.each(['upgrade', 'greeting', 'auth'])('gives up on a hang at the %s after 10 s', async (hangAt) => {
  server.setFaults({ hangAt });
  useFakeClock();
  await expectTimeoutAfterTenSeconds(open());
  await until(() => server.connections.open === 0);
});

test('gives up on a command after 10 s', async () => {
  const session = await open();
  server.setFaults({ hangAt: 'get_config' });
  useFakeClock();
  await expectTimeoutAfterTenSeconds(session.command({ type: 'get_config' }, v.unknown()));
});

test('gives up after 10 s on a subscription that is agreed to but never fed', async () => {
  const session = await open();
  useFakeClock();
  await expectTimeoutAfterTenSeconds(
    session.firstEvent({ type: 'render_template', template: '{{' }, v.unknown()),
  );
});

test('a call whose reply is lost times out, and has acted once', async () => {
  const session = await open();
  server.setFaults({ loseCallReply: 'silently' });
  useFakeClock();
  await expectTimeoutAfterTenSeconds(session.command(TURN_ON, v.unknown()));
  expect([home.log.calls.length, kitchen()]).toEqual([1, 'on']);
});

test.each([
  [{ dropAt: 'call_service' }, 'off'],
  [{ loseCallReply: 'by-dropping' }, 'on'],
])('after %j it neither reconnects nor repeats the call', async (faults, state) => {
  useFakeClock();
  const session = await open();
  await session.subscribe({ type: 'subscribe_entities' }, v.unknown(), () => undefined);
  server.setFaults(faults);
  await expect(session.command(TURN_ON, v.unknown())).rejects.toMatchObject({ fault: 'lost' });
  server.setFaults({});
  await expect(session.command(TURN_ON, v.unknown())).rejects.toMatchObject({ fault: 'lost' });
  await until(() => server.connections.open === 0);
  await vi.advanceTimersByTimeAsync(600_000);
  await pause();

  expect(home.log.commands.filter(({ type }) => type === 'call_service')).toHaveLength(1);
  expect([server.connections.total, session.isOpen, vi.getTimerCount(), kitchen()]).toEqual([
    1,
    false,
    0,
    state,
  ]);
});

test('a refused call carries the server’s code and message', async () => {
  const session = await open();
  const error = { code: 'home_assistant_error', message: 'The bulb did not answer' };
  server.setFaults({ fail: { call_service: error } });
  await expect(session.command(TURN_ON, v.unknown())).rejects.toMatchObject(error);
  expect(kitchen()).toBe('off');
});

test('a reply of the wrong shape fails that command alone', async () => {
  const session = await open();
  await expect(session.command({ type: 'get_config' }, v.array(v.string()))).rejects.toMatchObject({
    code: 'bad_reply',
  });
  await expect(session.command({ type: 'get_config' }, v.object({}))).resolves.toEqual({});
});

test('a slow device’s state follows the reply', async () => {
  const session = await open();
  const events = [];
  await session.subscribe({ type: 'subscribe_entities', entity_ids: ['light.kitchen'] }, v.any(), (event) =>
    events.push(event),
  );
  server.setFaults({ slowDeviceMs: 1000 });
  await session.command(TURN_ON, v.unknown());
  expect(events).toHaveLength(1);
  await until(() => events.length === 2);
  expect(events[1].c['light.kitchen']['+'].s).toBe('on');
});

test('a delay holds back each step', async () => {
  server.setFaults({ delayMs: 100 });
  const start = performance.now();
  await open();
  expect(performance.now() - start).toBeGreaterThan(190);
});

test.each(['not JSON', '[7]', '{"type":"event","id":999}'])(
  'the frame %s settles the command that is waiting, on the same connection',
  async (frame) => {
    const session = await open();
    server.setFaults({ badFrames: { at: 'get_config', frames: [frame] } });
    const outcome = await session.command({ type: 'get_config' }, v.object({})).catch((error) => error.fault);
    expect([{}, 'garbled']).toContainEqual(outcome);
    await pause();
    expect(server.connections.total).toBe(1);
  },
);
