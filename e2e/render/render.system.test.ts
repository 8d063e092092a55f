import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, inject, onTestFinished, test } from 'vitest';
import { openLink } from '../../tools/bench/link';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { fixedClockScript } from '../../tools/test/fixed-clock';

const LIGHTS = ['--config', path.join(__dirname, 'lights.yaml')];
/** The demo home's devices follow the time of day. */
const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(fixedClockScript())}`;
const scratch = mkdtempSync(path.join(tmpdir(), 'render-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function run(args, HA_TOKEN = '') {
  return new Promise((resolve) =>
    execFile(
      'npm',
      ['run', '-s', 'render', '--', ...args],
      { env: { ...process.env, HA_TOKEN, NODE_OPTIONS } },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

async function views(args, token) {
  const { status, stdout, stderr } = await run([...args, '--json'], token);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return JSON.parse(stdout).views;
}

function file(name, content) {
  writeFileSync(path.join(scratch, name), content);
  return path.join(scratch, name);
}

const centreOf = ({ x, y, width, height }) => `${x + width / 2},${y + height / 2}`;
const pixelsOf = (png) => [16, 20].map((at) => readFileSync(png).readUInt32BE(at));

test('with no flags it reports the demo home under the documented names', async () => {
  const [view, ...others] = await views([]);
  expect(others).toEqual([]);
  expect(Object.keys(view)).toEqual(['path', 'pages', 'footer', 'texts', 'cards', 'taps']);
  expect(Object.keys(view.cards[0])).toEqual(['type', 'drawn', 'page', 'x', 'y', 'width', 'height', 'texts']);
  expect(Object.keys(view.taps[0])).toEqual(['label', 'x', 'y', 'width', 'height']);
  expect(view.footer).toMatch(/just now · \d\d:\d\d/);
});

test('--cards draws the cards at those places of the report, and --entities devices', async () => {
  const namesOf = ([{ cards }]) => cards.map(({ texts }) => texts[0]);
  const all = namesOf(await views([]));
  expect(namesOf(await views(['--cards', `${all.length},2`]))).toEqual([all.at(-1), all[1]]);
  expect(namesOf(await views(['--entities', 'lock.front_door,light.hall']))).toEqual(['Front door', 'Hall']);
  for (const wrong of [
    `--cards ${all.length + 1}`,
    '--cards 0',
    '--entities hall',
    '--cards 1 --entities light.hall',
  ])
    expect(await run(wrong.split(' '))).toMatchObject({
      status: 2,
      stderr: expect.stringMatching(/^render: .*--/),
    });
});

test('--config draws the visible cards of a file', async () => {
  const [view] = await views(LIGHTS);
  expect(view.path).toBe('hall');
  expect(view.cards).toMatchObject([
    { type: 'heading', drawn: 'native', texts: ['Předsíň'] },
    { type: 'tile', drawn: 'native', texts: expect.arrayContaining(['Ceiling']) },
    { type: 'custom:unheard-of-card', drawn: 'placeholder' },
  ]);
});

test('--view all includes subviews and hidden cards, side by side in one picture', async () => {
  const png = path.join(scratch, 'all.png');
  const [hall, cellar] = await views([
    ...LIGHTS,
    '--view',
    'all',
    '--size',
    '300x320',
    '--dark',
    '--png',
    png,
  ]);
  expect(hall.texts).toContain('Only at night');
  expect(cellar).toMatchObject({ path: '1', texts: expect.arrayContaining(['Stairs']) });
  expect(pixelsOf(png)).toEqual([2 * (300 + 16 + 300), 2 * 320]);
});

test('--cover gives a tile the full width', async () => {
  const [{ cards }] = await views([...LIGHTS, '--view', '1', '--cover']);
  expect(cards[0].width).toBeGreaterThan(300);
});

test('--page shows the texts of that page and the cards of all', async () => {
  const cards = Array.from({ length: 30 }, (_, at) => ({
    type: 'tile',
    entity: `switch.s${at}`,
    name: `Switch ${at}`,
  }));
  const long = file(
    'long.json',
    JSON.stringify({ views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }] }),
  );
  const [view] = await views(['--config', long, '--page', '2']);
  expect(view.cards).toHaveLength(30);
  const onPage = view.cards.filter((card) => card.page === 2).map((card) => card.texts[0]);
  expect(onPage).not.toEqual([]);
  expect(view.texts.filter((text) => text.startsWith('Switch'))).toEqual(onPage);
});

test('--tap on a risky control shows its question, and a second tap confirms it', async () => {
  const card = {
    type: 'tile',
    entity: 'lock.front_door',
    name: 'Door',
    tap_action: {
      action: 'perform-action',
      perform_action: 'lock.unlock',
      target: { entity_id: 'lock.front_door' },
    },
  };
  const door = ['--config', file('door.json', JSON.stringify({ views: [{ cards: [card] }] }))];
  const [before] = await views(door);
  const first = ['--tap', centreOf(before.cards[0])];
  const [asked] = await views([...door, ...first]);
  expect(asked.cards[0].texts).toEqual(['Door', 'Locked']);
  const confirm = asked.taps.find(({ label }) => /^Confirm/.test(label));
  const [after] = await views([...door, ...first, '--tap', centreOf(confirm)]);
  expect(after.cards[0].texts).toEqual(['Door', 'Unlocked']);
});

test('--tap switches a light', async () => {
  const light = ({ taps }) => taps.find(({ label }) => /^Turn (on|off) Ceiling/.test(label));
  const before = light((await views(LIGHTS))[0]);
  const after = light((await views([...LIGHTS, '--tap', centreOf(before)]))[0]);
  expect([before.label, after.label].sort()).toEqual(['Turn off Ceiling', 'Turn on Ceiling']);
});

test('a second --tap does not switch the tile that the first has moved under the finger', async () => {
  const whileOn = (entity) => ({
    type: 'tile',
    entity,
    visibility: [{ condition: 'state', entity, state: 'on' }],
  });
  const cards = [whileOn('light.living_room'), { type: 'tile', entity: 'light.hall' }];
  const lamps = ['--config', file('lamps.json', JSON.stringify({ views: [{ sections: [{ cards }] }] }))];
  const tap = ['--tap', centreOf((await views(lamps))[0].cards[0])];
  const [after] = await views([...lamps, ...tap, ...tap]);
  expect(after.cards.map(({ texts }) => texts)).toEqual([['Hall', 'Off']]);
});

describe('with a real server', () => {
  const { url, userToken, adminToken } = inject('homeAssistant');

  test('--state keeps the storage, and never the token', async () => {
    const args = ['--url', url, ...LIGHTS, '--state', path.join(scratch, 'state')];
    const [cold] = await views(args, userToken);
    const stored = readFileSync(path.join(scratch, 'state/storage.json'), 'utf8');
    expect(cold.texts).toContain('Ceiling');
    expect(stored).toContain('light.ceiling_lights');
    expect(stored).not.toContain(userToken);
    expect((await views(args, userToken))[0].texts).toContain('Ceiling');
  });

  test('--live shows what changes meanwhile, and a later run without it is not live', async () => {
    const [admin, link] = await Promise.all([connectAdmin(url, adminToken), openLink(url)]);
    onTestFinished(() => [admin, link].forEach((each) => each.close()));
    const entity = 'binary_sensor.rendered_garage';
    const garage = { friendly_name: 'Garage', device_class: 'garage_door' };
    await admin.setState(entity, 'off', garage);
    const card = file('garage.json', JSON.stringify({ type: 'tile', entity }));
    const args = ['--url', link.url, '--config', card, '--state', path.join(scratch, 'live')];

    const rendering = views([...args, '--live', '6'], userToken);
    await expect.poll(() => link.connectionsSince(0), { timeout: 60_000 }).toBeGreaterThan(0);
    await link.quiet(1500);
    await admin.setState(entity, 'on', garage);
    expect(await rendering).toMatchObject([
      { cards: [{ texts: ['Garage', 'Open'] }], footer: expect.stringMatching(/^live · /) },
    ]);
    expect((await views(args, userToken))[0].footer).toMatch(/^updated just now/);
  });
});

test('a server that cannot be reached is a picture, not a failure', async () => {
  const [view] = await views(['--url', 'http://127.0.0.1:1'], 'token');
  expect(view.cards).toEqual([]);
  expect(view.texts).not.toEqual([]);
});

test.concurrent.each([
  [['--colour'], "Unknown option '--colour'"],
  [['--size', '380'], '--size takes a width and a height in dp, such as 380x500, not "380"'],
  [['--page', '0'], '--page takes'],
  [['--tap', '4'], '--tap takes'],
  [['--live', 'long'], '--live takes seconds'],
  [['--lang', 'xx'], '--lang takes one of en'],
  [['--url', 'home'], '--url takes'],
  [['--url', 'http://127.0.0.1:1'], 'HA_TOKEN'],
  [['--config', 'missing.yaml'], 'Cannot read missing.yaml'],
  [['--config', file('broken.yaml', 'views:\n  - a: [1\n')], 'at line 3'],
  [['--config', file('include.yaml', 'views: !include views.yaml')], '!include'],
  [['--config', file('title.yaml', 'title: Home')], 'is not a dashboard'],
])('%j fails with one line', async (args, message) => {
  const { status, stdout, stderr } = await run(args);
  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toContain(message);
  expect(stderr.trimEnd()).not.toContain('\n');
});
