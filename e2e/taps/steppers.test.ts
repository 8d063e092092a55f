import { expect, test } from 'vitest';
import { benchWith, tile, type Bench } from './bench';

const THERMOSTAT = 'climate.thermostat';

async function thermostatAt(attributes: Record<string, unknown>, state: string = 'heat') {
  const bench = await benchWith([[tile(THERMOSTAT, { features: [{ type: 'target-temperature' }] })]]);
  bench.home.setState(THERMOSTAT, state, attributes);
  await bench.phone.refresh(bench.widget);
  return bench;
}

const press = ({ phone, widget }: Bench, label: RegExp = /^Raise/) => phone.tap(widget, label);
const sent = ({ home }: Bench) => home.log.calls.map(({ data: { entity_id, ...data } }) => data);

test('Acceptance check 6: Thermostat limits', async () => {
  const bench = await thermostatAt({ temperature: 30, max_temp: 30 });
  const { phone, widget } = bench;
  const [picture, connections] = [phone.picture(widget), phone.connections.length];
  expect(bench.shown()).toMatch(/30(\.0)?\s?°/);
  await bench.finish(press(bench));
  expect([phone.picture(widget), phone.connections.length, sent(bench)]).toEqual([picture, connections, []]);
  await bench.finish(press(bench, /^Lower/));
  expect(sent(bench)).toEqual([{ temperature: 29.5 }]);
});

test('three quick "+" taps show at once and send one call after a pause', async () => {
  const bench = await thermostatAt({ temperature: 20.1, target_temp_step: 0.1 });
  const tasks = [press(bench), press(bench), press(bench)];
  expect(bench.shown()).toContain('20.4');
  expect(await bench.until(() => sent(bench).length > 0)).toBeGreaterThan(800);
  await bench.finish(...tasks);
  expect([sent(bench), bench.shown()]).toEqual([[{ temperature: 20.4 }], expect.stringContaining('20.4')]);
});

test('presses on one picture add up while the process starts, and stop at the limit', async () => {
  const bench = await thermostatAt({ temperature: 29, max_temp: 30 });
  const click = bench.clickData(/^Raise/);
  bench.phone.kill();
  await bench.finish(bench.deliver(click), bench.deliver(click), bench.deliver(click));
  expect(sent(bench)).toEqual([{ temperature: 30 }]);
});

test('presses add up across a process death', async () => {
  const bench = await thermostatAt({ temperature: 21 });
  void press(bench);
  bench.phone.kill();
  await bench.finish(press(bench));
  expect(sent(bench)).toEqual([{ temperature: 22 }]);
});

test('a press that died unsent is forgotten once the picture no longer shows it', async () => {
  const bench = await thermostatAt({ temperature: 21 });
  void press(bench);
  bench.phone.kill();
  await bench.phone.tick(5);
  expect(sent(bench)).toEqual([]);
  await bench.finish(press(bench));
  expect(sent(bench)).toEqual([{ temperature: 21.5 }]);
});

test('a press goes on from a call that a slow device has not shown yet', async () => {
  const bench = await thermostatAt({ temperature: 21 });
  bench.server.setFaults({ slowDeviceMs: 5000 });
  const first = press(bench);
  await bench.until(() => sent(bench).length > 0);
  await bench.finish(first, press(bench));
  expect(sent(bench)).toEqual([{ temperature: 21.5 }, { temperature: 22 }]);
});

test('"+" on a stale picture shows the real target and sends nothing', async () => {
  const bench = await thermostatAt({ temperature: 18 });
  bench.home.setState(THERMOSTAT, 'heat', { temperature: 24.5 });
  const task = press(bench);
  await bench.until(() => bench.shown().includes('Nothing was sent'));
  await bench.finish(task);
  expect([sent(bench), bench.shown()]).toEqual([[], expect.stringContaining('24.5')]);
});

test('"+" and "−" cancel out', async () => {
  const bench = await thermostatAt({ temperature: 21 });
  await bench.finish(press(bench), press(bench, /^Lower/));
  expect(sent(bench)).toEqual([]);
});

test('both ends of a range go out in one call', async () => {
  const range = { temperature: null, target_temp_low: 19, target_temp_high: 24, supported_features: 2 };
  const bench = await thermostatAt(range, 'heat_cool');
  await bench.finish(press(bench, /^Raise.* 19/), press(bench, /^Lower.* 24/));
  expect(sent(bench)).toEqual([{ target_temp_low: 19.5, target_temp_high: 23.5 }]);
});

test('"+" does not lower the heat by the memory of a press whose process died', async () => {
  const bench = await thermostatAt({ temperature: 22 });
  for (let presses = 0; presses < 4; presses += 1) void press(bench, /^Lower/);
  bench.phone.kill();
  // A schedule goes to the same value, and back behind the widget's back.
  bench.home.setState(THERMOSTAT, 'heat', { temperature: 20 });
  await bench.phone.tick(15);
  bench.home.setState(THERMOSTAT, 'heat', { temperature: 22 });
  await bench.finish(press(bench));
  expect([sent(bench), bench.shown()]).toEqual([[], expect.stringContaining('22.0')]);
});

test('a press at a limit that was never sent shows the real target', async () => {
  const bench = await thermostatAt({ temperature: 29.5, max_temp: 30 });
  void press(bench);
  bench.phone.kill();
  await bench.finish(press(bench));
  expect([sent(bench), bench.shown()]).toEqual([[], expect.stringContaining('29.5')]);
});

test('a press snaps to the step', async () => {
  const bench = await thermostatAt({ temperature: 20.3 });
  await bench.finish(press(bench));
  expect(sent(bench)).toEqual([{ temperature: 21 }]);
});

async function arrowsOf(
  entityId: string,
  feature: object,
  state: string,
  attributes: Record<string, unknown>,
) {
  const bench = await benchWith([[tile(entityId, { name: 'It', features: [feature] })]]);
  bench.home.setState(entityId, state, attributes);
  await bench.phone.refresh(bench.widget);
  return bench;
}

const hvac_modes = ['off', 'fan_only', 'dry', 'cool', 'heat'];
const modeArrows = () => arrowsOf(THERMOSTAT, { type: 'climate-hvac-modes' }, 'cool', { hvac_modes });

test('arrows from Cool to Off show each mode at once, and send only the last', async () => {
  const bench = await modeArrows();
  const tasks = [press(bench, /to Heat$/)];
  expect(bench.shown()).toContain('Heat');
  tasks.push(press(bench, /to Off$/));
  await bench.finish(...tasks);
  expect([sent(bench), bench.home.state(THERMOSTAT)?.state]).toEqual([[{ hvac_mode: 'off' }], 'off']);
});

test('arrows add up on one picture while the process starts', async () => {
  const bench = await modeArrows();
  const click = bench.clickData(/to Heat$/);
  bench.phone.kill();
  await bench.finish(bench.deliver(click), bench.deliver(click));
  expect(sent(bench)).toEqual([{ hvac_mode: 'off' }]);
});

test('arrows there and back send nothing, unless the picture was stale', async () => {
  const bench = await modeArrows();
  const thereAndBack = () => bench.finish(press(bench, /to Heat$/), press(bench, /to Cool$/));
  await thereAndBack();
  expect(sent(bench)).toEqual([]);
  bench.home.setState(THERMOSTAT, 'off');
  await thereAndBack();
  expect(sent(bench)).toEqual([{ hvac_mode: 'cool' }]);
});

test("a fan's speeds add up too, and stop at the highest", async () => {
  const attributes = { percentage: 66, percentage_step: 100 / 6, supported_features: 49 };
  const bench = await arrowsOf('fan.attic', { type: 'fan-speed', style: 'buttons' }, 'on', attributes);
  const click = bench.clickData(/to 83%$/);
  await bench.finish(bench.deliver(click), bench.deliver(click), bench.deliver(click));
  expect(sent(bench)).toEqual([{ percentage: 100 }]);
});
