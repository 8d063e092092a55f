import { expect, test, vi } from 'vitest';
import { tile } from '../taps/bench';
import { CARDS, LAMP, rigWith, TOKEN, type Rig } from './rig';

// Each piece of damage starts the app anew.
vi.setConfig({ testTimeout: 300_000 });

const RICH_VIEW = [
  ...CARDS,
  tile('climate.thermostat', {
    features: [{ type: 'target-temperature' }],
    tap_action: { action: 'url', url_path: '/logbook' },
  }),
  { type: 'sensor', entity: 'sensor.living_room_temperature', graph: 'line' },
  { type: 'markdown', content: '{{ 1 + 1 }}' },
  { type: 'picture-entity', entity: 'camera.garden' },
];

/** What a value's inner parts could be if another release had written them. */
function hollowed(json: string, filling: unknown): string {
  const value = JSON.parse(json);
  const isWrapper = typeof value === 'object' && value !== null && 'value' in value;
  return JSON.stringify(isWrapper ? { ...value, value: filling, release: 'another' } : filling);
}

const WRONG_SHAPES = process.env.FAULTS_LONG ? [null, 7, 'text', {}, [null]] : [7, [null]];

const DAMAGES: [string, (json: string) => string][] = [
  ['cut short', (json) => json.slice(0, -1) + '"'],
  ...WRONG_SHAPES.flatMap((value): [string, (json: string) => string][] => [
    [`replaced by ${JSON.stringify(value)}`, () => JSON.stringify(value)],
    [`filled with ${JSON.stringify(value)}`, (json) => hollowed(json, value)],
  ]),
];

function damage(
  { phone }: Rig,
  store: string,
  keys: (key: string) => boolean,
  change: (json: string) => string,
): void {
  phone.kill();
  const values = phone.disk.stores.get(store) ?? new Map();
  const hit = [...values].filter(([key]) => keys(key));
  expect(hit).not.toEqual([]);
  for (const [key, json] of hit) values.set(key, change(json));
}

test.each(DAMAGES)('each kind of cached value, %s, is healed by one refresh', async (_, change) => {
  const rig = await rigWith(RICH_VIEW);
  const { phone, widget, refresh, entries } = rig;
  const cards = () => JSON.stringify(phone.report(widget).cards).replaceAll(/file:[^"]*/g, 'a file');
  const [good, entered] = [cards(), entries()];
  const kindOf = (key) => key.replace('account-1/', '').split('/')[0];
  const keys = [...phone.disk.stores.get('cache').keys()];
  const groups = [...new Set(keys.map(kindOf))].map((kind) => [kind, (key) => kindOf(key) === kind]);
  // With its dashboard sound, a view gets as far as reading the others.
  groups.push([
    'resources but the dashboard',
    (key) => kindOf(key) === 'resource' && !key.includes('dashboard'),
  ]);
  for (const [kind, isHit] of groups) {
    damage(rig, 'cache', isHit, change);
    await refresh();
    expect(cards() === good, kind).toBe(true);
    expect(rig.shown(), kind).toMatch(/^Lamp Off .* updated just now/);
  }
  expect(entries()).toEqual(entered);
});

async function twoOfEach() {
  const rig = await rigWith();
  const accountId = await rig.phone.addAccount({ url: rig.server.url, token: TOKEN });
  const other = await rig.phone.addWidget({ accountId, dashboardPath: 'lovelace' });
  await rig.run(rig.phone.tap(rig.widget, /^Turn on Lamp/));
  rig.phone.app.showPlace(rig.widget, { page: 1 });
  rig.phone.app.updateSettings({ language: 'en' });
  return { ...rig, other };
}

test.each(['{"id":', 'null', '7', '[]', '{}'])('a record of %s costs no other record', async (garbage) => {
  const rig = await twoOfEach();
  const { phone, other, shown, run } = rig;
  const records = phone.disk.stores.get('records');
  for (const key of ['account/account-1', 'widget/1', 'place/1', 'taps/1', 'settings/app', 'format']) {
    const sound = records.get(key);
    damage(
      rig,
      'records',
      (each) => each === key,
      () => (key === 'format' ? `x${garbage}` : garbage),
    );
    await run(phone.reboot());
    expect(shown(), key).toMatch(/^(account|widget)/.test(key) ? /^Choose a dashboard/ : /^Lamp 100% /);
    expect(phone.texts(other).join(' '), key).toMatch(/^Lamp .* updated just now/);
    records.set(key, sound);
  }
});

test('a damaged field that has a default costs neither its account nor its widget', async () => {
  const rig = await rigWith();
  const spoil = (fields) => (json) => JSON.stringify({ ...JSON.parse(json), ...fields });
  damage(rig, 'records', (key) => key.startsWith('account/'), spoil({ lastStatus: 7, createdAt: null }));
  damage(
    rig,
    'records',
    (key) => key.startsWith('widget/'),
    spoil({ failures: 'x', appearance: { scale: 90 }, lastUpdated: 'x' }),
  );
  rig.home.setState(LAMP, 'on');
  await rig.run(rig.phone.tick(15));
  expect(rig.shown()).toMatch(/^Lamp 100% .* updated just now/);
});
