import { expect, test, vi } from 'vitest';
import type { Phone } from '../../tools/phone';
import { Lifetime } from '../../tools/phone/lifetime';
import { dashboardOf, tile } from '../taps/bench';
import { CARDS, LAMP, rigWith, type Rig } from './rig';
import { finish } from './still-time';

/**
 * Kills the process at the first native call after its nth effect on the world: a write, a connection,
 * a message or a picture. Nothing else tells two awaits apart, so all n cover every await and more.
 * Says whether the task got that far.
 */
async function dieAfter(effects: number, phone: Phone, start: () => Promise<unknown>): Promise<boolean> {
  let writes = 0;
  phone.disk.beforeWrite = () => void (writes += 1);
  const rows = () => [...phone.disk.stores.values()].reduce((sum, store) => sum + store.size, 0);
  const sent = () => phone.connections.reduce((sum, each) => sum + 1 + each.sent.length, 0);
  const progress = () => [writes, rows(), phone.disk.files.size, sent(), phone.drawings.length].join();
  let [seen, left, hasDied] = [progress(), effects, false];
  const watch = vi.spyOn(Lifetime.prototype, 'isAlive', 'get').mockImplementation(function () {
    if (!hasDied && seen !== (seen = progress()) && (left -= 1) === 0) {
      hasDied = true;
      phone.kill();
    }
    return !this.signal.aborted;
  });
  await finish(phone, start()).finally(() => watch.mockRestore());
  return hasDied;
}

// Each death starts the app two or three times.
vi.setConfig({ testTimeout: 600_000 });

interface Scenario {
  prepare(rig: Rig): unknown;
  start(rig: Rig): Promise<unknown>;
  check(rig: Rig): unknown;
}

/** Each death is on a copy of the same disk. Gives the number of deaths. */
async function dieEverywhere(rig: Rig, { prepare, start, check }: Scenario): Promise<number> {
  const { phone } = rig;
  const { stores, files } = structuredClone({ stores: phone.disk.stores, files: phone.disk.files });
  const [widgets, entered] = [[...phone.widgets.values()], rig.entries()];
  for (let effects = 1; ; effects += 1) {
    phone.kill();
    Object.assign(phone.disk, structuredClone({ stores, files }));
    widgets.forEach((widget) => phone.restoreWidget(widget));
    rig.home.log.calls.length = 0;
    await prepare(rig);
    const hasDied = await dieAfter(effects, phone, () => start(rig));
    await check(rig);
    if (phone.widgets.size === widgets.length) expect(rig.entries(), `after ${effects}`).toEqual(entered);
    if (!hasDied) return effects - 1;
  }
}

test('a first refresh can die anywhere, and the next tick completes it', async () => {
  const rig = await rigWith([...CARDS, { type: 'picture-entity', entity: 'camera.garden' }], {
    isFetched: false,
  });
  const deaths = await dieEverywhere(rig, {
    prepare: () => undefined,
    start: ({ phone }) => phone.systemUpdate(),
    async check({ phone, shown, run }) {
      await run(phone.tick(15));
      expect(shown()).toMatch(/^Lamp Off .* updated just now/);
      expect([...phone.disk.files.keys()]).toEqual([expect.any(String)]);
      expect(JSON.stringify(phone.picture(1))).toContain([...phone.disk.files.keys()][0]);
    },
  });
  expect(deaths).toBeGreaterThan(20);
});

test('a refresh of an edited dashboard can die anywhere, and old states are never dated now', async () => {
  const rig = await rigWith();
  rig.home.setState(LAMP, 'on');
  rig.home.setDashboard(dashboardOf([...CARDS, tile('switch.coffee_machine', { name: 'Coffee' })]));
  const deaths = await dieEverywhere(rig, {
    prepare: ({ server }) => server.setFaults({}),
    start: ({ phone }) => phone.tick(15),
    async check({ phone, server, shown, run }) {
      server.setFaults({ refuse: true });
      await run(phone.reboot());
      expect(shown()).toMatch(/^Lamp (Off|100%) Hall \w+ (Coffee Off )?(offline|updated)/);
      if (shown().includes('just now')) expect(shown()).toMatch(/^Lamp 100% Hall \w+ Coffee Off /);
    },
  });
  expect(deaths).toBeGreaterThan(10);
});

test.each([
  ['a toggle', /^Turn on Lamp/],
  ['a press of a stepper', /^Raise/],
])('%s can die anywhere and be run again, and calls at most once', async (_, label) => {
  const thermostat = tile('climate.thermostat', { features: [{ type: 'target-temperature' }] });
  const rig = await rigWith([...CARDS, thermostat]);
  rig.phone.look(rig.widget);
  const area = rig.phone.tapAreas(rig.widget).find((each) => label.test(each.label));
  const click = { clickAction: 'TAP', clickActionData: JSON.stringify(area.clickActionData) };
  let tappedAt = 0;
  const deliver = ({ phone, widget }) =>
    phone['runTask'](phone.widget(widget), 'WIDGET_CLICK', { ...click, tappedAt });
  const deaths = await dieEverywhere(rig, {
    prepare({ phone, home }) {
      tappedAt = phone.clock.now();
      home.setState(LAMP, 'off');
      home.setState('climate.thermostat', 'heat', { temperature: 21.5 });
    },
    start: deliver,
    async check({ phone, home, shown, run }) {
      phone.kill();
      // WorkManager repeats a task whose process has died.
      await run(deliver(rig));
      expect(home.log.calls.length).toBeLessThanOrEqual(1);
      expect(shown()).toMatch(home.state(LAMP).state === 'on' ? /^Lamp 100% / : /^Lamp Off /);
      expect(shown()).toContain(Number(home.state('climate.thermostat').attributes.temperature).toFixed(1));
    },
  });
  expect(deaths).toBeGreaterThan(6);
});

test('the deletion of a widget can die anywhere, and the other keeps its picture', async () => {
  const rig = await rigWith();
  rig.home.setDashboard(dashboardOf([tile('switch.coffee_machine')]), 'second-board');
  const doomed = await rig.phone.addWidget({ dashboardPath: 'second-board' });
  rig.server.setFaults({ refuse: true });
  const deaths = await dieEverywhere(rig, {
    prepare: () => undefined,
    start: ({ phone }) => phone.deleteWidget(doomed),
    async check({ phone, shown, run }) {
      await run(phone.reboot());
      expect(shown()).toMatch(/^Lamp Off Hall \w+ updated just now/);
    },
  });
  expect(deaths).toBeGreaterThan(2);
});
