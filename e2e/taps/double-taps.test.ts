import { expect, test, vi } from 'vitest';
import { DEMO_DASHBOARD } from '@/demo/dashboard';
import { targetOf } from '@/entities/call-target';
import { tapAreaAt } from '@/platform/tree-html';
import { tapIn } from '@/widget/tree/tap-views';
import { Dice } from '../bad-input/dice';
import { homeFor, rigWith, stillPhone, TOKEN, type Rig } from '../faults/rig';
import { finish, quiet } from '../faults/still-time';
import { tile } from './bench';

vi.setConfig({ testTimeout: 600_000 });

type Scene = Pick<Rig, 'phone' | 'home' | 'widget'>;

/** An entity, with the item if it is a list. */
const thingsOf = (call): string[] => targetOf(call).entityIds.map((id) => `${id} ${call.data?.item ?? ''}`);

/** Taps one spot of the area twice, and checks the calls. Says whether another control had come to lie there. */
async function doubleTap({ phone, home, widget }: Scene, at: number, dice: Dice): Promise<boolean> {
  phone.look(widget);
  const area = phone.tapAreas(widget)[at];
  if (!area) return false;
  const within = (start, length) => start + (length * (1 + dice.below(98))) / 100;
  const spot = { x: within(area.x, area.width), y: within(area.y, area.height) };
  const under = () => tapAreaAt(phone.picture(widget), spot.x, spot.y);
  const first = under();
  const tap = tapIn(first.clickActionData);
  const meant = tap?.kind === 'call' ? thingsOf(tap) : tap?.entityId ? [`${tap.entityId} `] : [];
  const [gapMs, dies] = [50 + dice.below(651), dice.chance(0.25)];

  home.log.calls.length = 0;
  const task = phone.tap(widget, spot);
  for (const share of [0.2, 0.8]) {
    await quiet(phone);
    phone.clock.advance(Math.round(gapMs * share));
  }
  await quiet(phone);
  if (dies) phone.kill();
  const second = under();
  await finish(phone, task, phone.tap(widget, spot));

  const trial = `"${first.label}", then "${second?.label}" after ${gapMs} ms${dies ? ' and a death' : ''}`;
  expect(meant, trial).toEqual(expect.arrayContaining(home.log.calls.flatMap(thingsOf)));
  if (tap?.kind === 'call' && !dies) expect(home.log.calls, trial).not.toEqual([]);
  const runs = home.log.calls.filter(({ domain }) => /^(script|scene|(input_)?button|todo)$/.test(domain));
  expect(runs.length, trial).toBeLessThanOrEqual(1);
  // A question outlives its process, and would hide the next area.
  phone.clock.advance(10_000);
  phone.app.redraw(phone.widget(widget));
  return second?.clickActionData.id !== first.clickActionData.id;
}

test.each(DEMO_DASHBOARD.views.map(({ path }, seed) => [path, seed]))(
  'no double tap on the demo view %s calls a second entity',
  async (viewPath, seed) => {
    const phone = await stillPhone();
    const { home, server } = await homeFor(phone, undefined);
    await phone.addAccount({ url: server.url, token: TOKEN });
    const widget = await phone.addWidget({ viewPath, appearance: { theme: 'light' } });
    const dice = new Dice(seed);
    let trials = 0;
    for (let page = 1; page <= phone.report(widget, { view: viewPath }).pages; page += 1) {
      const turnBack = () => {
        phone.app.showPlace(widget, { view: viewPath, trail: [] });
        phone.app.showPlace(widget, { page });
        phone.app.redraw(phone.widget(widget));
        return phone.tapAreas(widget).length;
      };
      for (let at = 0; at < turnBack(); at += 1, trials += 1)
        await doubleTap({ phone, home, widget }, at, dice);
    }
    expect(trials).toBeGreaterThan(5);
  },
);

const SWITCHES = ['light.living_room', 'switch.freezer', 'light.hall', 'switch.coffee_machine'];
const isOn = (entity: string) => [{ condition: 'state', entity, state: 'on' }];
const asking = { tap_action: { action: 'toggle', confirmation: true } };

test.each([
  ['tiles that show while on', SWITCHES.map((entity) => tile(entity, { visibility: isOn(entity) }))],
  [
    'a card that another brings up above itself',
    [
      {
        type: 'conditional',
        conditions: [{ entity: 'light.hall', state: 'off' }],
        card: tile('switch.freezer'),
      },
      ...SWITCHES.map((entity) => tile(entity)),
    ],
  ],
  ['a list of what is on', [{ type: 'entity-filter', entities: SWITCHES, state_filter: ['on'] }]],
  [
    'rows that show while on',
    [
      {
        type: 'entities',
        entities: SWITCHES.map((entity) => ({
          type: 'conditional',
          conditions: isOn(entity),
          row: { entity },
        })),
      },
    ],
  ],
  [
    'a generated list',
    [
      {
        type: 'custom:auto-entities',
        card: { type: 'entities' },
        filter: { include: SWITCHES.map((entity_id) => ({ entity_id, state: 'on' })) },
      },
    ],
  ],
  ['a to-do list', [{ type: 'todo-list', entity: 'todo.shopping_list' }]],
  ['tiles that ask', SWITCHES.map((entity) => tile(entity, asking))],
])('no double tap on %s calls a second entity', async (name, cards) => {
  const dice = new Dice(name.length);
  let [moves, count] = [0, 1];
  for (let at = 0; at < count; at += 1) {
    for (let round = 0; round < 2; round += 1) {
      const rig = await rigWith(cards);
      SWITCHES.forEach((entityId) => rig.home.setState(entityId, 'on'));
      await rig.refresh();
      count = rig.phone.tapAreas(rig.widget).length;
      if (await doubleTap(rig, at, dice)) moves += 1;
    }
  }
  expect(moves).toBeGreaterThan(0);
});
