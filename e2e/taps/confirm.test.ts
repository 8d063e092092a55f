import { expect, test } from 'vitest';
import { tapIn } from '@/widget/tree/tap-views';
import { benchWith, tile } from './bench';

const GARAGE = 'cover.garage_door';
const garage = tile(GARAGE, { tap_action: { action: 'toggle' } });
const performing = (perform_action: string, target: object) =>
  tile('sensor.living_room_co2', {
    name: 'It',
    tap_action: { action: 'perform-action', perform_action, target },
  });

test('one stray tap on a garage door opens nothing, and its question lapses', async () => {
  const { phone, widget, shown, finish, calls, clickData, deliver, until } = await benchWith([[garage]]);
  const task = phone.tap(widget, /^Open Garage door/);
  expect(shown()).toContain('Open Garage door?');
  const confirm = clickData(/^Confirm/);
  await finish(task);
  expect(shown()).not.toContain('Confirm');
  const late = deliver(confirm);
  await until(() => shown().includes('Too late'));
  await finish(late);
  expect(calls()).toEqual([]);
});

test('Confirm sends the call once, also in a new process, and the door is followed to its end', async () => {
  const { phone, home, widget, shown, finish, calls, clickData, deliver, tap } = await benchWith([[garage]]);
  // A door that can be stopped, and tells no position, has no certain way.
  home.setState(GARAGE, 'closed', { supported_features: 3 });
  void phone.tap(widget, /^Open Garage door/);
  phone.kill();
  const confirm = clickData(/^Confirm/);
  await finish(deliver(confirm), deliver(confirm));
  expect([calls(), shown()]).toEqual([['cover.open_cover'], expect.stringMatching(/Garage door Open\b/)]);
  await tap(/^Close Garage door/);
  expect(calls()).toEqual(['cover.open_cover', 'cover.close_cover']);
});

test('Cancel ends the question and its task', async () => {
  const { phone, widget, shown, finish, calls } = await benchWith([[garage]]);
  expect(await finish(phone.tap(widget, /^Open Garage door/), phone.tap(widget, /^Cancel/))).toBeLessThan(
    5000,
  );
  expect([calls(), shown()]).toEqual([[], expect.not.stringContaining('Confirm')]);
});

test.each([
  [110, 48, 'en'],
  [180, 70, 'en'],
  [180, 70, 'ar'],
  [150, 150, 'en'],
  [380, 110, 'en'],
  [380, 200, 'ar'],
  [380, 500, 'en'],
  [900, 700, 'en'],
])('at %d×%d in %s, Confirm is clear of whichever area was tapped', async (width, height, language) => {
  const big = { ...garage, grid_options: { columns: 12, rows: height > 100 ? 3 : 1 } };
  const { phone, widget, finish, calls } = await benchWith([[big]], { width, height });
  phone.settings.languages = [language];
  await phone.systemUpdate();
  const kindOf = (area) => tapIn(area.clickActionData)?.kind;
  const asking = phone.tapAreas(widget).filter((area) => kindOf(area) === 'ask');
  expect(asking.length).toBeGreaterThan(0);
  for (const area of asking) {
    const point = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
    phone.look(widget);
    const task = phone.tap(widget, point);
    const confirm = phone.tapAreas(widget).find((each) => kindOf(each) === 'confirm')!;
    const across = Math.min(area.x + area.width, confirm.x + confirm.width) - Math.max(area.x, confirm.x);
    const down = Math.min(area.y + area.height, confirm.y + confirm.height) - Math.max(area.y, confirm.y);
    expect(Math.min(across, down)).toBeLessThan(0.1);
    expect(Math.min(confirm.width, confirm.height)).toBeGreaterThanOrEqual(40);
    await finish(task, phone.tap(widget, point));
  }
  expect(calls()).toEqual([]);
});

test('an area is judged by what the server finds in it', async () => {
  const blinds = await benchWith([[performing('cover.open_cover', { area_id: 'living_room' })]]);
  await blinds.tap(/^Run It/);
  const door = await benchWith([[performing('cover.open_cover', { area_id: 'garage' })]]);
  await door.tap(/^Run It/);
  expect([blinds.calls(), door.calls()]).toEqual([['cover.open_cover'], []]);
});

test("a dashboard's own confirmation guards a view and a link", async () => {
  const asking = (name: string, action: object) =>
    tile('light.hall', { name, tap_action: { ...action, confirmation: { text: `${name}, really?` } } });
  const cards = [
    asking('Next', { action: 'navigate', navigation_path: '/lovelace/v1' }),
    asking('Web', { action: 'url', url_path: 'https://example.org' }),
  ];
  const { phone, widget, shown, finish } = await benchWith([cards, [tile('light.bedroom')]]);
  const link = phone.tap(widget, /^Open the link/);
  expect([shown(), phone.openedUris]).toEqual([expect.stringContaining('Web, really?'), []]);
  await finish(link, phone.tap(widget, /^Confirm/));
  expect(phone.openedUris).toEqual([expect.stringContaining('&link=')]);
  await finish(phone.tap(widget, /^Go to Next/), phone.tap(widget, /^Confirm/));
  expect(shown()).toContain('Bedroom');
});

test.each([
  { type: 'button', tap_action: { confirmation: true } },
  { type: 'light', tap_action: { confirmation: true } },
  { type: 'tile', tap_action: { confirmation: true } },
  { type: 'tile', icon_tap_action: { confirmation: true } },
  { type: 'tile', tap_action: { action: 'toggle', confirmation: true } },
])('every switch of %j asks', async (card) => {
  const { phone, widget, shown, finish, calls } = await benchWith([[{ ...card, entity: 'light.hall' }]]);
  const switches = phone.tapAreas(widget).filter(({ label }) => label.startsWith('Turn on'));
  expect(switches).not.toEqual([]);
  for (const { x, y, width, height } of switches) {
    phone.look(widget);
    const task = phone.tap(widget, { x: x + width / 2, y: y + height / 2 });
    expect(shown()).toContain('Confirm');
    await finish(task);
  }
  expect(calls()).toEqual([]);
});
