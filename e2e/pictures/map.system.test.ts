import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { flatPicture, homeWith, imagesIn, sending, startServer } from './servers';

const map = { type: 'map', entities: ['person.resident'] };
const tile = await flatPicture(256, 256);
const CREDIT = '© OpenStreetMap contributors';
const DAY = 86_400_000;

async function mapWidget(mapEnabled, answer = sending(tile)) {
  const tiles = await startServer(answer);
  const { phone, home, server } = await homeWith([map], sending(tile));
  home.setState('person.resident', 'not_home', { latitude: 51.5007, longitude: -0.1246 });
  phone.app.updateSettings({ mapEnabled, tileTemplate: `${tiles.url}/{z}/{x}/{y}.png` });
  return { phone, tiles, server, widget: await phone.addWidget() };
}

test('Acceptance check 10: Map off', async () => {
  const { phone, tiles, server, widget } = await mapWidget(false);
  await phone.refresh(widget);
  expect(phone.report(widget).cards[0]).toMatchObject({
    drawn: 'native',
    texts: expect.arrayContaining(['Resident']),
  });
  expect(tiles.requests).toEqual([]);
  const hosts = [...phone.requests, ...phone.connections].map(({ url }) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([new URL(server.url).host]));

  // The same server does hear of it once the background is on, and no more once it is off again.
  phone.app.updateSettings({ mapEnabled: true });
  await phone.refresh(widget);
  expect(tiles.requests.splice(0)).not.toEqual([]);
  phone.app.updateSettings({ mapEnabled: false });
  phone.clock.advance(30 * DAY);
  await phone.refresh(widget);
  expect([tiles.requests, imagesIn(phone.picture(widget))]).toEqual([[], []]);
});

test('tiles are asked for by name, with no secret, and are credited', async () => {
  const { phone, tiles, widget } = await mapWidget(true);
  // The tile in which Westminster lies.
  expect(tiles.requests.map((request) => request.path)).toContain('/14/8186/5448.png');
  for (const { headers } of tiles.requests) {
    expect(headers['user-agent']).toMatch(/^home-assistant-dashboard-widget\/\d/);
    expect(JSON.stringify(headers)).not.toMatch(/secret|authorization|x-access|cache-control|cookie/i);
  }
  expect(imagesIn(phone.picture(widget))).toHaveLength(tiles.requests.length);
  expect(phone.report(widget).texts).toContain(CREDIT);
});

test('tiles are kept for seven days, also by a new process', async () => {
  const { phone, tiles, widget } = await mapWidget(true);
  const count = tiles.requests.length;
  phone.kill();
  phone.clock.advance(6.9 * DAY);
  await phone.refresh(widget);
  expect(tiles.requests).toHaveLength(count);
  phone.clock.advance(0.2 * DAY);
  await phone.refresh(widget);
  expect(tiles.requests).toHaveLength(2 * count);
});

test('without tiles the map falls back to the canvas', async () => {
  const { phone, tiles, widget } = await mapWidget(true, (_, response) => response.writeHead(503).end());
  const { texts, footer } = phone.report(widget);
  expect(tiles.requests).not.toEqual([]);
  expect(imagesIn(phone.picture(widget))).toEqual([]);
  expect(texts).toContain('Resident');
  expect(texts).not.toContain(CREDIT);
  expect(footer).toMatch(/^updated just now/);
});

test('the render command draws tiles into its PNG with --tiles, and only then', async () => {
  const tiles = await startServer(sending(tile));
  const folder = mkdtempSync(path.join(tmpdir(), 'tiles-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [config, png] = ['map.json', 'map.png'].map((name) => path.join(folder, name));
  writeFileSync(config, JSON.stringify({ views: [{ type: 'sections', sections: [{ cards: [map] }] }] }));
  async function colorOfMap(...flags) {
    await promisify(execFile)('npm', [
      'run',
      '-s',
      'render',
      '--',
      '--config',
      config,
      '--state',
      folder,
      '--png',
      png,
      ...flags,
    ]);
    return [
      ...(await sharp(png)
        .extract({ left: 100, top: 160, width: 1, height: 1 })
        .removeAlpha()
        .raw()
        .toBuffer()),
    ];
  }
  expect(await colorOfMap('--tiles', `${tiles.url}/{z}/{x}/{y}.png`)).toEqual([0, 192, 0]);
  expect(await colorOfMap()).not.toEqual([0, 192, 0]);
});
