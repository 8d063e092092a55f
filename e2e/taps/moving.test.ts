import { describe, expect, test } from 'vitest';
import { SETTLE_MS } from '@/widget/taps/reaction-times';
import { labelled } from '../../tools/phone/read-tree';
import { benchWith, tile, type Bench } from './bench';

const LAMP = 'light.living_room';
const FREEZER = 'switch.freezer';
const whileOn = (entity: string) => ({ visibility: [{ condition: 'state', entity, state: 'on' }] });
const lampThenFreezer = [tile(LAMP, whileOn(LAMP)), tile(FREEZER, { name: 'Freezer' })];
const garage = tile('cover.garage_door', { tap_action: { action: 'toggle' } });
const plugs = Array.from({ length: 13 }, (_, at) => tile(`switch.plug_${at}`));
const performing = (perform_action: string, entity_id: string) =>
  tile('sensor.living_room_co2', {
    name: 'It',
    tap_action: { action: 'perform-action', perform_action, target: { entity_id } },
  });

function spotOf({ phone, widget }: Bench, label: string | RegExp) {
  phone.look(widget);
  const { x, y, width, height } = labelled(phone.picture(widget), label);
  return { x: x + width * 0.7, y: y + height / 2 };
}

/** Taps a spot, and another or the same one so many milliseconds later. */
async function twice(bench: Bench, gapMs: number, first, second = first): Promise<void> {
  const { phone, widget, until, finish } = bench;
  const start = phone.clock.now();
  const task = phone.tap(widget, first);
  await until(() => phone.clock.now() - start >= gapMs);
  await finish(task, phone.tap(widget, second));
}

const called = ({ home }: Bench) => home.log.calls.map(({ data }) => String(data.entity_id));

describe('a tile that takes the place of one that a tap has hidden', () => {
  test.each([
    [200, [LAMP]],
    [700, [LAMP]],
    [SETTLE_MS, [LAMP, FREEZER]],
  ])('after %d ms', async (gapMs, entityIds) => {
    const bench = await benchWith([lampThenFreezer]);
    await twice(bench, gapMs, spotOf(bench, /^Turn off Living room/));
    expect(called(bench)).toEqual(entityIds);
  });

  test('ignores the tap in a new process too', async () => {
    const bench = await benchWith([lampThenFreezer]);
    const { phone, widget, until, finish, calls } = bench;
    const spot = spotOf(bench, /^Turn off Living room/);
    void phone.tap(widget, spot);
    await until(() => calls().length > 0);
    phone.kill();
    await finish(phone.tap(widget, spot));
    expect(called(bench)).toEqual([LAMP]);
  });

  test('goes by when the finger came down, however late its task starts', async () => {
    const bench = await benchWith([lampThenFreezer]);
    const { phone, widget, finish } = bench;
    const spot = spotOf(bench, /^Turn off Living room/);
    await finish(phone.tap(widget, spot), phone.tap(widget, spot, { heldBackMs: 3000 }));
    expect(called(bench)).toEqual([LAMP]);
  });
});

test('a tile that a refresh has just moved ignores the tap, unless that was on the picture before', async () => {
  const bench = await benchWith([lampThenFreezer]);
  const { phone, home, widget, finish, until, shown, clickData } = bench;
  const [spot, freezer] = [spotOf(bench, /^Turn off Living room/), clickData(/^Turn o\w+ Freezer/)];
  const early = { clickActionData: JSON.stringify(freezer), tappedAt: phone.clock.now() };
  phone.clock.advance(100);
  home.setState(LAMP, 'off');
  const refresh = phone.refresh(widget);
  await until(() => !shown().includes('Living room'));
  await finish(refresh, phone.tap(widget, spot));
  expect(called(bench)).toEqual([]);
  await finish(phone['runTask'](phone.widget(widget), 'WIDGET_CLICK', early));
  expect(called(bench)).toEqual([FREEZER]);
});

test('a double tap on a to-do item completes only that one', async () => {
  const bench = await benchWith([[{ type: 'todo-list', entity: 'todo.shopping_list' }]]);
  const { label } = bench.phone.report(bench.widget).taps.find(({ tap }) => tap.service === 'update_item');
  await twice(bench, 300, spotOf(bench, label));
  expect(bench.calls()).toEqual(['todo.update_item']);
});

describe('the device beneath Confirm', () => {
  async function asked() {
    const bench = await benchWith([[garage, ...plugs]]);
    const asking = bench.phone.tap(bench.widget, /^Open Garage door/);
    return { ...bench, asking };
  }
  const expectPlugAt = ({ phone, widget }: Bench, { x, y }) =>
    expect(
      phone
        .tapAreas(widget)
        .filter((at) => x > at.x && x < at.x + at.width && y > at.y && y < at.y + at.height),
    ).toContainEqual(expect.objectContaining({ label: expect.stringMatching(/^Turn o\w+ Plug/) }));
  const confirmOf = (bench: Bench) => {
    const { x, y } = spotOf(bench, /^Confirm/);
    return { x, y: y - 20 };
  };

  test('ignores a second tap', async () => {
    const bench = await asked();
    const spot = confirmOf(bench);
    await twice(bench, 300, spot);
    expectPlugAt(bench, spot);
    expect(bench.calls()).toEqual(['cover.open_cover']);
  });

  test('ignores a tap that comes as the question lapses', async () => {
    const bench = await asked();
    const spot = confirmOf(bench);
    await bench.finish(bench.asking);
    expectPlugAt(bench, spot);
    await bench.finish(bench.phone.tap(bench.widget, spot));
    expect(bench.calls()).toEqual([]);
  });

  test('does not confirm with a tap that was on its way to it, and the question stays', async () => {
    const { phone, widget, shown, finish, calls, asking } = await asked();
    const { x, y } = labelled(phone.picture(widget), /^Confirm/);
    phone.clock.advance(300);
    await phone.tap(widget, { x: x + 5, y: y + 5 });
    expect(shown()).toContain('Confirm');
    await finish(asking, phone.tap(widget, /^Confirm/));
    expect(calls()).toEqual(['cover.open_cover']);
  });
});

test('a tap on a toast closes it, and neither that tap nor a second one reaches the device beneath', async () => {
  const bench = await benchWith([plugs], { height: 240 });
  const { phone, server, widget, shown, until, finish, calls } = bench;
  server.setFaults({ fail: { call_service: { code: 'home_assistant_error', message: 'It is away' } } });
  const failing = phone.tap(widget, /^Turn o\w+ Plug 0/);
  await until(() => shown().includes('It is away'));
  server.setFaults({});
  const spot = spotOf(bench, /It is away/);
  await phone.tap(widget, spot);
  expect(shown()).not.toContain('It is away');
  await finish(failing, phone.tap(widget, spot));
  expect(calls()).toEqual([]);
  phone.look(widget);
  await finish(phone.tap(widget, spot));
  expect(calls()).toHaveLength(1);
});

test.each([
  [110, 48, 'en'],
  [180, 70, 'ar'],
  [300, 90, 'en'],
  [150, 150, 'en'],
  [380, 200, 'ar'],
])(
  'at %d×%d in %s, a toast takes the taps on it and leaves the frame its own',
  async (width, height, language) => {
    const { phone, widget, deliver, finish } = await benchWith([plugs, plugs], { width, height });
    phone.settings.languages = [language];
    await phone.systemUpdate();
    const kinds = () =>
      phone
        .report(widget)
        .taps.map(({ tap }) => tap.kind)
        .filter((kind) => kind !== 'call');
    const before = kinds();
    const toast = deliver({});
    // Each picture is checked for tap areas that overlap.
    expect(kinds()).toEqual([...before, 'dismiss']);
    await finish(toast);
  },
);

describe('a control that stays where it is', () => {
  test.each([
    ['script.good_night', 'script.good_night', 1],
    ['scene.turn_on', 'scene.movie_night', 1],
    ['button.press', 'button.coffee_machine_rinse', 1],
    ['counter.increment', 'counter.coffees', 2],
    ['media_player.volume_up', 'media_player.speaker', 2],
    ['media_player.media_next_track', 'media_player.speaker', 2],
  ])('sends %s to %s %d time(s) at a double tap', async (service, entityId, times) => {
    const bench = await benchWith([[performing(service, entityId)]]);
    const spot = spotOf(bench, /^Run It/);
    await twice(bench, 300, spot);
    expect(bench.calls()).toEqual(Array(times).fill(service));
    await bench.finish(bench.phone.tap(bench.widget, spot));
    expect(bench.calls()).toHaveLength(times + 1);
  });

  test('runs a script once for two taps that both waited for the app to start', async () => {
    const { phone, widget, clickData, finish, calls } = await benchWith([
      [performing('script.good_night', 'script.good_night')],
    ]);
    const clickActionData = JSON.stringify(clickData(/^Run It/));
    const times = [phone.clock.now(), phone.clock.now() + 1500];
    phone.kill();
    phone.clock.advance(2500);
    const deliver = (tappedAt) =>
      phone['runTask'](phone.widget(widget), 'WIDGET_CLICK', { clickActionData, tappedAt });
    await finish(...times.map(deliver));
    expect(calls()).toEqual(['script.good_night']);
  });

  test('acts at once when another tile has just been tapped, even one that vanished', async () => {
    const bench = await benchWith([lampThenFreezer.toReversed()]);
    await twice(bench, 100, spotOf(bench, /^Turn off Living room/), spotOf(bench, /^Turn o\w+ Freezer/));
    expect(called(bench)).toEqual([LAMP, FREEZER]);
  });

  test('adds up the presses of a stepper', async () => {
    const thermostat = tile('climate.thermostat', { features: [{ type: 'target-temperature' }] });
    const bench = await benchWith([[thermostat]]);
    const target = () => bench.home.state('climate.thermostat').attributes.temperature;
    const before = target();
    await twice(bench, 100, spotOf(bench, /^Raise/));
    expect(target()).toBe(before + 1);
  });

  test('turns a page at each press', async () => {
    const bench = await benchWith([plugs], { height: 200 });
    await twice(bench, 100, spotOf(bench, 'Next page'));
    expect(bench.phone.report(bench.widget).page).toBe(3);
  });
});
