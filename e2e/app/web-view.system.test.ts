import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { guardScript } from '@/home-assistant/page-guard';
import { launchChromium } from '../../tools/browser/chromium';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { USERS } from '../../tools/home-assistant/seed';
import { createPhone } from '../../tools/phone';
import { expectConnectionsTo } from '../privacy/strangers';

// Chromium stands in for Android's WebView, without the patch's request filter: the scripts must do alone.

const { url, userToken, adminToken } = inject('homeAssistant');
const DASHBOARD = 'app-web-view';
const SENSOR = 'sensor.precise_temperature';

let browser;
let stranger;
const strangerRequests = [];
let strangerConnections = 0;

beforeAll(async () => {
  browser = await launchChromium();
  const server = createServer((request, response) => {
    strangerRequests.push(request.url);
    response.writeHead(200, { 'Content-Type': 'text/html' }).end();
  }).listen(0, '127.0.0.1');
  server.on('connection', () => (strangerConnections += 1));
  await once(server, 'listening');
  stranger = Object.assign(server, { url: `http://127.0.0.1:${server.address().port}` });
  const admin = await connectAdmin(url, adminToken);
  const cards = [
    { type: 'tile', entity: SENSOR, name: 'Air' },
    { type: 'picture', image: `${stranger.url}/picture.png` },
    { type: 'iframe', url: `${stranger.url}/frame` },
    { type: 'markdown', content: `Notes ![](${stranger.url}/markdown.png)` },
  ];
  const views = [
    { title: 'First', cards: [] },
    { title: 'Second', path: 'second', cards },
  ];
  await admin.saveDashboard(DASHBOARD, { views });
  admin.close();
});
afterAll(async () => {
  await browser?.close();
  stranger?.close().closeAllConnections();
});

async function webView({ settings = {}, path = `/${DASHBOARD}/second`, baseUrl = url } = {}) {
  const phone = await createPhone();
  const account = phone.app.accounts.get(await phone.addAccount({ url: baseUrl, token: userToken }));
  phone.app.updateSettings(settings);
  const page = await browser.newPage({ viewport: { width: 412, height: 1400 }, locale: 'en-US' });
  page.setDefaultTimeout(45_000);
  onTestFinished(() => page.close().then(() => phone.close()));
  const answers = [];
  await page.exposeBinding('tellApp', async ({ frame }, request) => {
    const answer = await phone.app.answerPage(account, request, new URL(frame.url()).origin);
    answers.push(answer.kind);
    if (answer.kind === 'run') await page.evaluate(answer.script);
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => void tellApp(data) }');
  strangerRequests.length = strangerConnections = 0;
  return { phone, account, page, answers, guarded: phone.app.signedInPage(account, baseUrl + path) };
}

async function showsCards(page) {
  await page.locator('hui-tile-card').getByText('21.4 °C').waitFor();
  await page.locator('hui-iframe-card iframe').waitFor({ state: 'attached' });
  await page.locator('hui-markdown-card img').waitFor({ state: 'attached' });
}

/** What a custom card could do. Resolves once each attempt has ended. */
async function reachOut(page) {
  await page.route(`${url}/redirect`, (route) =>
    route.fulfill({ status: 302, headers: { Location: `${stranger.url}/redirected` } }),
  );
  await page.evaluate(`Promise.allSettled([
    fetch('${stranger.url}/fetch', { mode: 'no-cors' }),
    fetch('/redirect', { mode: 'no-cors' }),
    import('${stranger.url}/module.js'),
    new FontFace('any', 'url(${stranger.url}/font)').load(),
    new Promise((ended) => (new WebSocket('${stranger.url.replace('http', 'ws')}/socket').onerror = ended)),
  ])`);
}

test('without the guard, this dashboard would contact the third party in every way', async () => {
  expectConnectionsTo(stranger.url);
  const { page, guarded } = await webView();
  await page.addInitScript(`window.dashboardWidgetGuard = true; ${guarded.script}`);
  await page.goto(guarded.url);
  await showsCards(page);
  await reachOut(page);
  const all = [
    '/fetch',
    '/font',
    '/frame',
    '/markdown.png',
    '/module.js',
    '/picture.png',
    '/redirected',
    '/socket',
  ];
  await expect.poll(() => [...new Set(strangerRequests)].sort()).toEqual(all);
  // What it still had under way would be logged in the next test.
  await page.close();
});

test('the frontend is signed in on the tapped view and entity, stores no token, and contacts nobody else', async () => {
  const { page, guarded } = await webView({ path: `/${DASHBOARD}/second?more-info-entity-id=${SENSOR}` });
  expect(JSON.stringify(guarded)).not.toContain(userToken);
  await page.addInitScript(guarded.script);
  await page.goto(guarded.url);
  await page.evaluate(guarded.script);
  await showsCards(page);
  await page.locator('ha-more-info-dialog').getByText('Precise temperature').first().waitFor();
  await reachOut(page);
  expect(strangerRequests).toEqual([]);
  expect(strangerConnections).toBe(0);
  expect(await page.evaluate('JSON.stringify([localStorage, sessionStorage])')).not.toContain(userToken);
  const peer = "new RTCPeerConnection({ iceServers: [{ urls: 'stun:stun.invalid' }] })";
  expect(
    await page.evaluate(`[${peer}.getConfiguration().iceServers, 'serviceWorker' in navigator]`),
  ).toEqual([[], false]);
});

test('a script that arrives after the frontend has started, but before it asks, does as well', async () => {
  const { page, guarded } = await webView();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/frontend_latest\/\d+\./, (route) => released.then(() => route.continue()));
  await page.goto(guarded.url, { waitUntil: 'commit' });
  await page.waitForFunction('"hassConnection" in window');
  await page.evaluate(guarded.script);
  release();
  await showsCards(page);
  await reachOut(page);
  expect(strangerRequests).toEqual([]);
});

test('a script that arrives too late gives out no token and shows no card, and says so', async () => {
  const { page, guarded, answers } = await webView();
  await page.goto(guarded.url);
  await page.waitForFunction('"hassConnection" in window');
  expect(await page.evaluate('hassConnection.then(() => "signed in", () => "failed")')).toBe('failed');
  await page.evaluate(guarded.script);
  await expect.poll(() => answers).toEqual(['too-late']);
  expect(await page.locator('hui-view').count()).toBe(0);
  expect(strangerRequests).toEqual([]);
});

test.each([
  [false, []],
  [true, ['/1/0/0.png']],
])(
  'with the map background on: %s, the tile host gets %j and may run no script',
  async (mapEnabled, requests) => {
    if (mapEnabled) expectConnectionsTo(stranger.url);
    const settings = { mapEnabled, tileTemplate: `${stranger.url}/{z}/{x}/{y}.png` };
    const { page, guarded } = await webView({ settings, path: '/manifest.json' });
    await page.addInitScript(guarded.script);
    await page.goto(guarded.url);
    await page.evaluate(`Promise.allSettled([
    Object.assign(new Image(), { src: '${stranger.url}/1/0/0.png' }).decode(),
    import('${stranger.url}/module.js'),
  ])`);
    expect(strangerRequests).toEqual(requests);
    expect(guarded.origins).toEqual(mapEnabled ? [url, stranger.url] : [url]);
  },
);

test('neither a frame nor another origin gets the bridge or the token', async () => {
  const { phone, account, page, guarded } = await webView({ path: '/manifest.json' });
  await page.addInitScript(guarded.script);
  await page.goto(guarded.url);
  await page.evaluate(`new Promise((onload) =>
    document.body.append(Object.assign(document.createElement('iframe'), { src: '/manifest.json', onload })))`);
  const state = '[typeof externalApp, dashboardWidgetGuard]';
  expect(await Promise.all(page.frames().map((frame) => frame.evaluate(state)))).toEqual([
    ['object', true],
    ['undefined', true],
  ]);

  expect(await phone.app.answerPage(account, 'token', stranger.url)).toEqual({ kind: 'nothing' });
  const { script } = await phone.app.answerPage(account, 'token', url);
  await page.goto(stranger.url);
  await page.evaluate('void (window.externalAuthSetToken = () => (window.hasToken = true))');
  await page.evaluate(script);
  expect(await page.evaluate('[typeof externalApp, typeof hasToken]')).toEqual(['undefined', 'undefined']);
});

test('a page gets no token that was refused, and none on a network that is not approved', async () => {
  const { phone, account } = await webView();
  await expect(phone.app.answerPage(account, 'token-refused', url)).rejects.toMatchObject({
    fault: 'unauthorized',
  });
  await expect(phone.app.answerPage(account, 'token', url)).rejects.toMatchObject({ fault: 'unauthorized' });

  const plain = await webView({ baseUrl: 'http://home.invalid' });
  const answer = plain.phone.app.answerPage(plain.account, 'token', 'http://home.invalid');
  await expect(answer).rejects.toMatchObject({ fault: 'wrong-network' });
});

test('the confined login page yields a long-lived token, and leaves no other behind', async () => {
  const { phone, page } = await webView();
  const login = phone.app.startLogin(url, url, 'this-visit');
  await page.addInitScript(guardScript([]));
  await page.goto(login.pageUrl);
  await page.locator('input[name=username]').fill(USERS.admin.username);
  await page.locator('input[name=password]').fill(USERS.admin.password);
  const arrival = page.waitForRequest((request) => request.url().startsWith(`${url}/signed-in`));
  await page.keyboard.press('Enter');
  const address = (await arrival).url();
  expect(phone.app.startLogin(url, url, 'another-visit').codeIn(address)).toBeUndefined();

  const name = `Test ${Date.now()}`;
  const token = await phone.app.mintToken({ baseUrl: url }, login, login.codeIn(address), name);
  const user = await connectAdmin(url, token);
  const tokens = await user.command({ type: 'auth/refresh_tokens' });
  user.close();
  expect(tokens.find((each) => each.is_current)).toMatchObject({
    type: 'long_lived_access_token',
    client_name: name,
  });
  expect(tokens.filter((each) => each.client_id === login.clientId)).toEqual([]);
});
