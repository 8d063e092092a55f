import { expect, test } from 'vitest';
import { benchWith, tile } from './bench';

const HALL = 'light.hall';
const NOTE = 'input_text.note';
const MANUAL = { refreshMinutes: null };
const note = { type: 'markdown', content: `Note: {{ states('${NOTE}') }}` };

const goodNight = tile('script.good_night', { tap_action: { action: 'toggle' } });

test('a card that a tap reveals shows the present, and not what it held when it was hidden', async () => {
  const visibility = [{ condition: 'state', entity: HALL, state: 'on' }];
  const { home, tap, shown } = await benchWith([[tile(HALL), { ...note, visibility }]]);
  for (const text of ['first', 'second']) {
    home.setState(NOTE, text);
    await tap('Turn on Hall');
    expect(shown()).toContain(`Note: ${text}`);
    await tap('Turn off Hall');
  }
});

test("a card that another widget's refresh reveals makes its widget due", async () => {
  const visibility = [{ condition: 'state', entity: HALL, state: 'off' }];
  const { phone, home, widget, shown } = await benchWith([[{ ...note, visibility }], [tile(HALL)]], MANUAL);
  const other = await phone.addWidget({ dashboardPath: 'lovelace', viewPath: 'v1', ...MANUAL });
  home.setState(HALL, 'on');
  await phone.refresh(widget);
  home.setState(NOTE, 'new');
  phone.clock.advance(3_600_000);
  await phone.refresh(widget);
  home.setState(HALL, 'off');
  await phone.refresh(other);
  await phone.tick(5);
  expect(shown()).toContain('Note: new');
});

test("a script's late effect appears in a template, though no card names its entity", async () => {
  const { phone, home, widget, shown, until, finish } = await benchWith([[goodNight, note]]);
  const start = phone.clock.now();
  const task = phone.tap(widget, /^Run Good night/);
  await until(() => phone.clock.now() - start >= 3000);
  home.setState(NOTE, 'asleep');
  await finish(task);
  expect(shown()).toContain('Note: asleep');
});

test("a scene's effects add to a generated list", async () => {
  const filter = { include: [{ domain: 'light', state: 'off' }] };
  const list = { type: 'custom:auto-entities', card: { type: 'glance' }, filter };
  const { tap, shown } = await benchWith([[tile('scene.movie_night'), list]]);
  expect(shown()).not.toContain('Living room');
  await tap(/^Run Movie/);
  expect(shown()).toContain('Living room');
});

test('a door that a script sets moving is followed to its end', async () => {
  const { phone, home, widget, shown, until, finish, calls } = await benchWith([
    [goodNight, tile('cover.garage_door')],
  ]);
  const start = phone.clock.now();
  const task = phone.tap(widget, /^Run Good night/);
  await until(() => calls().length > 0);
  home.setState('cover.garage_door', 'opening');
  await until(() => phone.clock.now() - start >= 15_000);
  home.setState('cover.garage_door', 'open');
  await finish(task);
  expect(shown()).toMatch(/Garage door Open\b/);
});

test('a device that outlasts the tap is read at the next tick, and only then', async () => {
  const { phone, home, server, tap, shown, until } = await benchWith([[tile(HALL)]], MANUAL);
  server.setFaults({ slowDeviceMs: 15_000 });
  await tap('Turn on Hall');
  await until(() => home.state(HALL)?.state === 'on');
  expect(shown()).toContain('Hall Off');
  await phone.tick(5);
  expect(shown()).not.toContain('Hall Off');
  const connections = phone.connections.length;
  await phone.tick(5);
  expect(phone.connections).toHaveLength(connections);
});

test('the next tick shows what a call did whose process died', async () => {
  const { phone, server, widget, shown, until, calls } = await benchWith([[tile(HALL)]], MANUAL);
  server.setFaults({ hangAt: 'subscribe_entities' });
  void phone.tap(widget, 'Turn on Hall');
  await until(() => calls().length > 0);
  phone.kill();
  server.setFaults({});
  await phone.tick(5);
  expect([calls(), shown()]).toEqual([['light.turn_on'], expect.stringMatching(/Hall (On|\d+%)/)]);
});

test('a call that was heard to its end causes no refresh', async () => {
  const { phone, tap } = await benchWith([[tile(HALL), tile('scene.movie_night')]], MANUAL);
  phone.connections.length = 0;
  await tap('Turn on Hall');
  await tap(/^Run Movie/);
  await phone.tick(5);
  const sent = phone.connections.flatMap((each) => each.sent).map(({ type }) => type);
  expect([phone.connections.length, sent.includes('lovelace/config')]).toEqual([2, false]);
});

test('a widget does not take its age from another that fetches less of the same view', async () => {
  const { phone, home, widget, shown } = await benchWith([[tile(HALL)]], MANUAL);
  home.setDashboard({
    views: [{ path: 'v0', sections: [{ cards: [tile(HALL)] }, { title: 'Notes', cards: [note] }] }],
  });
  await phone.refresh(widget);
  phone.clock.advance(3_600_000);
  await phone.addWidget({ dashboardPath: 'lovelace', appearance: { hiddenSections: ['Notes'] } });
  await phone.tick();
  expect(shown()).toContain('updated 1 h ago');
});
