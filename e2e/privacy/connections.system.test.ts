import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, inject, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../tools/browser/chromium';
import { CARDS, homeFor, rigWith } from '../faults/rig';
import { loggedConnections, takeStrangers } from './strangers';

const { url, userToken } = inject('homeAssistant');
const MAP = { type: 'map', entities: ['zone.home'] };

async function withStranger(cards) {
  const rig = await rigWith(cards);
  return { ...rig, stranger: (await homeFor(rig.phone, { views: [] })).server };
}

test('the log catches a socket and a request of the phone that go to a stranger', async () => {
  const { phone, stranger } = await withStranger();
  expect(takeStrangers(url)).toEqual([]);
  await phone.app.requestServer(stranger.url, '/');
  expect(takeStrangers(url)).toEqual([`phone → ${stranger.url}`]);
  await phone.app.openSession({ baseUrl: stranger.url, token: 'wrong' }).catch(() => undefined);
  expect(takeStrangers(url)).toEqual([`phone → ${stranger.url}`]);
});

test('the log catches a page’s picture, frame, socket and redirect that go to a stranger', async () => {
  const { server, stranger } = await withStranger();
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  server.setFaults({ httpReply: { status: 200, body: 'A page' } });
  await page.goto(server.url);
  expect(takeStrangers(url)).toEqual([]);
  server.setFaults({ httpReply: { status: 302, headers: { Location: stranger.url } } });
  stranger.setFaults({ httpReply: { status: 200 } });
  const added = (tag) =>
    `Object.assign(document.body.appendChild(document.createElement('${tag}')), { src: '${stranger.url}/${tag}', onload: end, onerror: end })`;
  for (const attempt of [
    added('img'),
    added('iframe'),
    `new WebSocket('${stranger.url.replace('http', 'ws')}').onerror = end`,
    `fetch('/moved', { mode: 'no-cors' }).then(end, end)`,
  ]) {
    await page.evaluate(`new Promise((end) => { ${attempt} }).then(() => 0)`);
    await expect.poll(() => takeStrangers(url), { timeout: 30_000 }).toEqual([`browser → ${stranger.url}`]);
  }
  await page.close();
  takeStrangers(url);
});

test('the log covers the render command’s own process', async () => {
  const before = loggedConnections().length;
  const env = { ...process.env, HA_TOKEN: userToken };
  await promisify(execFile)(
    'npm',
    ['run', '-s', 'render', '--', '--url', url, '--dashboard', 'widget-test', '--json'],
    { env },
  );
  expect(loggedConnections().slice(before)).toContainEqual({ by: 'phone', origin: url, allowed: [url] });
});

test('the gate lets a tile request out only to the chosen host, and only while the map is on', async () => {
  const { phone, server, stranger } = await withStranger();
  const tile = `${stranger.url}/1/2/3.png`;
  const choose = (host, mapEnabled) =>
    phone.app.updateSettings({ mapEnabled, tileTemplate: `${host}/{z}/{x}/{y}.png` });
  choose(stranger.url, false);
  await expect(phone.app.requestTile(tile)).rejects.toThrow(/tile host/);
  choose(server.url, true);
  await expect(phone.app.requestTile(tile)).rejects.toThrow(/tile host/);
  expect(stranger.connections.total).toBe(0);
  choose(stranger.url, true);
  await expect(phone.app.requestTile(tile)).resolves.toMatchObject({ status: 404 });
});

test.each([301, 302, 303, 307, 308])(
  'a %i leads no socket, picture or tile to a stranger',
  async (status) => {
    const { phone, server, stranger, refresh } = await withStranger([...CARDS, MAP]);
    const tiles = (await homeFor(phone, { views: [] })).server;
    const moved = { httpReply: { status, headers: { Location: `${stranger.url}/api/websocket` } } };
    tiles.setFaults(moved);
    phone.app.updateSettings({ mapEnabled: true, tileTemplate: `${tiles.url}/{z}/{x}/{y}.png` });
    await refresh();
    expect(tiles.requests).not.toEqual([]);
    server.setFaults(moved);
    await refresh();
    await expect(phone.app.requestServer(server.url, '/local/a.png')).resolves.toMatchObject({ status });
    expect(stranger.connections.total).toBe(0);
  },
);

test('no address in a dashboard or a state is contacted', async () => {
  // The widget knows its view again by this card.
  const kept = { type: 'tile', entity: 'light.kitchen' };
  const { phone, home, stranger, refresh, shown } = await withStranger([kept]);
  const { host } = new URL(stranger.url);
  const addresses = [
    `http://${host}/a.png`,
    `//${host}/a.png`,
    `/\\${host}/a.png`,
    `@${host}/a.png`,
    ` HTTP://${host}`,
  ];
  const cards = addresses.flatMap((address, at) => {
    home.addEntity(`person.number_${at}`, { state: 'home', attributes: { entity_picture: address } });
    return [
      { type: 'tile', entity: `person.number_${at}`, show_entity_picture: true },
      { type: 'picture', image: address },
      { type: 'picture-entity', entity: `person.number_${at}` },
      { type: 'iframe', url: address },
      { type: 'markdown', content: `![](${address}) <img src="${address}">` },
    ];
  });
  home.setDashboard({ views: [{ background: { image: addresses[0] }, cards: [kept, ...cards] }] });
  await refresh();
  expect(shown()).toContain('just now');
  expect(stranger.connections.total).toBe(0);
  // Android's widget library would fetch these itself.
  expect(JSON.stringify(phone.drawings)).not.toMatch(/"(image|svg\w*)":"\s*(https?:|\/\/)/i);
});
