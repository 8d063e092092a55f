import { expect, inject, test } from 'vitest';
import type { Phone } from '../../tools/phone';
import { addServer, copyDiagnostics, firstWidget } from '../app/steps';
import { button, setUpVisits, text } from '../app/visitor';
import { OUTAGES } from '../faults/catalogue';
import { CARDS, rigWith, TOKEN } from '../faults/rig';
import { tile } from '../taps/bench';

const PROXY_SECRET = 'invented-proxy-secret-83d0c5';

/** A parser's error quotes only a few characters, so a part counts. Base64 has three alignments. */
function tracesOf(secret: string): string[] {
  const part = secret.slice(-12);
  const base64 = [0, 1, 2].map((shift) => Buffer.from(secret.slice(shift)).toString('base64').slice(0, 16));
  return [part, Buffer.from(part).toString('hex'), ...base64];
}

function leaks(places: Record<string, unknown>, ...secrets: string[]): string[] {
  return Object.keys(places).filter((place) => {
    const content = JSON.stringify(places[place]);
    return secrets.flatMap(tracesOf).some((trace) => content.includes(trace));
  });
}

function placesOf(phone: Phone, writes: string[]): Record<string, unknown> {
  return {
    'anything ever written to a store or a file': writes,
    log: phone.log,
    'trees, with their tap data and links': phone.drawings,
    'opened links': phone.openedUris,
    addresses: [...phone.requests, ...phone.connections].map(({ url }) => url),
    commands: phone.connections.flatMap(({ sent }) => sent.filter(({ type }) => type !== 'auth')),
  };
}

test('through every fault and every tap, the secrets are in secure storage and nowhere else', async () => {
  const { phone, home, server, widget, refresh, run } = await rigWith(
    [
      ...CARDS,
      tile('lock.front_door', { features: [{ type: 'lock-commands' }] }),
      tile('sun.sun', { tap_action: { action: 'url', url_path: '/history' } }),
      { type: 'picture-entity', entity: 'camera.garden' },
    ],
    { isFetched: false },
  );
  const writes: string[] = [];
  phone.disk.beforeWrite = (place, content) =>
    void writes.push(place, Buffer.from(content).toString('latin1'));
  await phone.addAccount({
    id: 'account-1',
    url: server.url,
    token: TOKEN,
    headers: { 'X-Proxy': PROXY_SECRET },
  });
  await refresh();
  for (const { x, y, width, height } of phone.tapAreas(widget))
    await run(phone.tap(widget, { x: x + width / 2, y: y + height / 2 }));
  for (const [, faults] of OUTAGES.filter(([name]) => !name.includes('silence'))) {
    server.setFaults(faults);
    await refresh();
  }
  server.setFaults({});
  home.revokeToken();
  await refresh();
  await phone.tap(widget, /Sign-in needed/);

  const places = placesOf(phone, writes);
  expect(Object.keys(places).filter((place) => places[place].length === 0)).toEqual([]);
  expect(writes.some((place) => place.startsWith('file:'))).toBe(true);
  expect(leaks(places, TOKEN, PROXY_SECRET)).toEqual([]);
  const rightful = { secrets: [...phone.disk.secrets], headers: phone.requests };
  for (const secret of [TOKEN, PROXY_SECRET]) expect(leaks(rightful, secret)).toEqual(['secrets', 'headers']);
});

test('the search finds a secret that is cut short or encoded', () => {
  const base64 = Buffer.from(`x${TOKEN}`).toString('base64');
  expect(leaks({ cut: TOKEN.slice(8), base64, other: 'text' }, TOKEN)).toEqual(['cut', 'base64']);
});

const visit = setUpVisits();

test('the app’s screens put the token in no lasting storage, address, log or diagnostics', async () => {
  const { userToken } = inject('homeAssistant');
  const page = await visit('/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const [log, addresses] = [[], []];
  page.on('console', (message) => log.push(message.text()));
  page.on('request', (request) => addresses.push(request.url()));
  page.on('framenavigated', (frame) => addresses.push(frame.url()));
  const widget = firstWidget(page);
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await button(page, 'Save').click();
  await text(widget, /^updated just now/).waitFor();
  const homeScreen = await page.content();
  const diagnostics = await copyDiagnostics(page);
  expect(diagnostics).toContain('"widgets"');
  const lasting = await page.context().storageState({ indexedDB: true });
  const tab = await page.evaluate(() => ({ ...sessionStorage }));
  expect(leaks({ log, addresses, homeScreen, diagnostics, lasting, tab }, userToken)).toEqual(['tab']);
});
