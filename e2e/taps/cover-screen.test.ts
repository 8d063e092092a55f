import { expect, test } from 'vitest';
import { benchWith, tile } from './bench';

const COVER = { surface: 'cover' } as const;
const toggling = (entity, name) => ({
  type: 'button',
  entity,
  name,
  tap_action: { action: 'toggle' },
  show_icon: false,
});
const openedEntities = ({ openedUris }) => openedUris.map((uri) => uri.split('entity=')[1]);

test('a lamp acts, and the rest opens the app until its owner allows it', async () => {
  const cards = [
    toggling('light.hall', 'Lamp'),
    toggling('switch.relay', 'Relay'),
    toggling('script.good_night', 'Night'),
    toggling('automation.lights_at_sunset', 'Sunset'),
  ];
  const { phone, home, widget, tap, calls } = await benchWith([cards], COVER);
  home.addEntity('switch.relay', { state: 'off', attributes: { device_class: 'switch' } });
  await phone.refresh(widget);
  for (const label of [/Lamp/, /Relay/, /Night/, /Sunset/]) await tap(label);
  expect(calls()).toEqual(['light.turn_on']);
  expect(openedEntities(phone)).toEqual(cards.slice(1).map(({ entity }) => entity));

  await phone.configureWidget(widget, { appearance: { coverAllows: ['switch.relay', 'script.good_night'] } });
  for (const label of [/Relay/, /Night/, /Sunset/]) await tap(label);
  expect(calls().map((call) => call.split('.')[0])).toEqual(['light', 'switch', 'script']);
  expect(phone.openedUris).toHaveLength(4);
});

test('an allowed garage door still asks', async () => {
  const appearance = { coverAllows: ['cover.garage_door'] };
  const bench = await benchWith([[toggling('cover.garage_door', 'Door')]], { ...COVER, appearance });
  const { phone, widget, shown, calls, tap } = bench;
  await tap(/^Open Door/);
  expect(calls()).toEqual([]);
  const asking = phone.tap(widget, /^Open Door/);
  expect(shown()).toContain('Open Door?');
  await bench.finish(asking);
});

test('a refresh fetches what a scene and an area hold, though no card shows it', async () => {
  const perform_action = 'homeassistant.turn_off';
  const cards = [
    toggling('scene.movie_night', 'Film'),
    tile('sun.sun', {
      name: 'Blinds',
      tap_action: {
        action: 'perform-action',
        perform_action: 'cover.close_cover',
        target: { area_id: 'living_room' },
      },
    }),
    tile('sun.sun', {
      name: 'Garage',
      tap_action: { action: 'perform-action', perform_action, target: { area_id: 'garage' } },
    }),
  ];
  const { phone, widget } = await benchWith([cards], COVER);
  const runs = phone.report(widget).taps.filter(({ label }) => label.startsWith('Run'));
  expect(runs.map(({ tap }) => tap.kind)).toEqual(['call', 'call', 'open']);
});

test('a tap from a picture that allowed more sends nothing', async () => {
  const appearance = { coverAllows: ['input_boolean.guest_mode'] };
  const bench = await benchWith([[tile('input_boolean.guest_mode')]], { ...COVER, appearance });
  const click = bench.clickData(/^Turn on/);
  await bench.phone.configureWidget(bench.widget, { appearance: { coverAllows: [] } });
  await bench.finish(bench.deliver(click));
  expect(bench.calls()).toEqual([]);
});

test('no tab, link or old picture leaves the chosen view, unless other views are turned on', async () => {
  const link = tile('sun.sun', {
    name: 'Next',
    tap_action: { action: 'navigate', navigation_path: '/lovelace/v1' },
  });
  const views = [[link], [tile('light.bedroom', { name: 'Private' })]];
  const { phone, widget, shown, tap, clickData, deliver, finish } = await benchWith(views, {
    ...COVER,
    appearance: { coverNavigates: true },
  });
  const clicks = [clickData('Show View 1'), clickData(/^Go to Next/)];
  await tap('Show View 1');
  expect(shown()).toContain('Private');

  await phone.configureWidget(widget, { appearance: { coverNavigates: false } });
  expect(shown()).not.toContain('View 1');
  await tap(/^Go to Next/);
  expect(phone.openedUris).toEqual([`hawidget://dashboard/${widget}?view=v1`]);
  for (const click of clicks) {
    await finish(deliver(click));
    expect(phone.report(widget).view).toBe('v0');
  }
});
