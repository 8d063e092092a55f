import { expect, test } from 'vitest';
import { range } from '@/libraries/es-toolkit';
import { tile } from '../taps/bench';
import { liveBench } from './live-bench';

const METER = 'sensor.house_power';
const markdown = (content) => ({ type: 'markdown', content });

test('a restless number is drawn every 10 seconds, then once a minute, and a light at once', async () => {
  const { phone, home, widget, shown, pass, cost } = await liveBench([[tile(METER), tile('light.hall')]]);
  let watts = 100;
  const spin = (seconds) => cost(() => pass(seconds, () => home.setState(METER, String((watts += 1)))));
  await spin(5);
  const watched = await spin(100);
  expect([watched.draws, watched.writes.length, watched.commands]).toEqual([10, 10, []]);
  await spin(20);
  const idle = await spin(190);
  expect([idle.draws, idle.writes.length]).toEqual([3, 3]);

  home.setState('light.hall', 'on', { brightness: 255 });
  await expect.poll(shown).toContain('Hall 100%');
  void phone.tap(widget, 'Turn off Hall');
  await spin(10);
  expect((await spin(30)).draws).toBe(3);
  home.setState(METER, 'unavailable');
  await expect.poll(shown).toContain('Unavailable');
});

test('while nobody looks a busy meter is asked for once a minute, and heard again once it rests', async () => {
  const { phone, home, shown, pass } = await liveBench([[tile(METER), tile('light.hall')]]);
  let watts = 100;
  const lags = [];
  function spin(second) {
    lags.push(watts - Number(/(\d+) W/.exec(shown())?.[1]));
    home.setState(METER, String((watts += 1)));
    if (second % 45 === 44) home.setState('light.hall', second % 90 === 44 ? 'on' : 'off');
  }
  async function bytesOf(seconds) {
    const before = phone.connections.at(-1).receivedBytes;
    await pass(seconds, spin);
    return phone.connections.at(-1).receivedBytes - before;
  }
  const watched = await bytesOf(120);
  await bytesOf(70);
  lags.length = 0;
  expect(await bytesOf(120)).toBeLessThan(watched / 3);
  expect(Math.max(...lags)).toBeLessThan(65);
  await pass(130);
  expect(shown()).toMatch(new RegExp(`${watts} W.*live`));
  home.setState(METER, 'unavailable');
  await expect.poll(shown).toContain('Unavailable');
});

test('a number that has rested, and a lamp that is dimmed, are drawn at once', async () => {
  const { home, shown, pass } = await liveBench([[tile('sensor.tank'), tile('light.hall')]]);
  home.setState('sensor.tank', '37');
  await expect.poll(shown).toContain('37');
  for (const percent of [100, 80, 60, 40, 20]) {
    await pass(2);
    home.setState('light.hall', 'on', { brightness: 2.55 * percent });
    await expect.poll(shown).toContain(`Hall ${percent}%`);
  }
});

test('the last held value is stored and drawn when the screen goes off', async () => {
  const { phone, home, shown, pass, finish } = await liveBench([[tile(METER)]]);
  await pass(4, (second) => home.setState(METER, String(700 + second)));
  expect(shown()).not.toContain('703');
  await finish(phone.turnScreen('off'));
  expect(shown()).toContain('703');
});

test('forty templates beside a meter cost no command', async () => {
  const cards = range(40).map((at) => markdown(`T${at} {{ states('${METER}') }}`));
  const { home, shown, pass, cost } = await liveBench([[tile(METER), ...cards]]);
  const { commands, draws } = await cost(() =>
    pass(20, (second) => home.setState(METER, String(500 + second))),
  );
  expect(commands).toEqual([]);
  expect(draws).toBeLessThan(10);
  await pass(10);
  expect(shown()).toContain('T0 519');
});

test.each([24, 90])(
  'a meter on the last page of %i tiles costs nothing until it is turned to',
  async (count) => {
    const lamps = range(count).map((at) => tile('light.hall', { name: `Lamp ${at}` }));
    const { phone, home, widget, shown, pass, until, cost } = await liveBench([[...lamps, tile(METER)]]);
    const bytes = () => phone.connections.at(-1).receivedBytes;
    const before = bytes();
    const unseen = await cost(() => pass(20, (second) => home.setState(METER, String(800 + second))));
    expect([unseen, bytes()]).toEqual([{ draws: 0, writes: [], commands: [] }, before]);
    for (let page = 1; page < phone.report(widget).pages; page += 1) {
      await phone.tap(widget, /^Next/);
      await pass(1);
    }
    await until(() => /819.*live/.test(shown()));
  },
);

test('a condition is followed, and the card that it hides is not', async () => {
  const visibility = [{ condition: 'state', entity: 'light.hall', state: 'on' }];
  const { home, shown, pass, until, cost } = await liveBench([
    [tile('light.bedroom'), tile(METER, { visibility })],
  ]);
  const hidden = await cost(() => pass(20, (second) => home.setState(METER, String(600 + second))));
  expect(hidden).toEqual({ draws: 0, writes: [], commands: [] });
  home.setState('light.hall', 'on');
  await until(() => /619.*live/.test(shown()));
});

test("a quiet widget's clock time moves on each minute, and nothing is written", async () => {
  const { shown, pass, cost } = await liveBench([[tile('light.hall')]]);
  await pass(60);
  const before = shown();
  const quiet = await cost(() => pass(180));
  expect([quiet.draws, quiet.writes, new Set(quiet.commands)]).toEqual([3, [], new Set(['ping'])]);
  expect(shown()).not.toBe(before);
});

test("a map's events come and go", async () => {
  const { home, shown, until } = await liveBench([[{ type: 'map', geo_location_sources: ['all'] }]]);
  const attributes = { latitude: 52, longitude: 5, source: 'quakes' };
  home.addEntity('geo_location.quake', { name: 'Quake Zed', attributes });
  await until(() => shown().includes('QZ'));
  home.removeEntity('geo_location.quake');
  await until(() => !shown().includes('QZ'));
});
