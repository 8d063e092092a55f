import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';
import { dashboardOf, tile } from '../taps/bench';

async function socketsIn(phone, minutes, inTurn = false) {
  phone.connections.length = 0;
  for (let passed = 0; passed < minutes; passed += 5) await phone.tick(5, { inTurn });
  return phone.connections.length;
}

test.each([
  [[15, 15, 15, 15, 15], false, 4],
  [[60, 30, 15], true, 4],
  [[60, 60, 30, null], false, 2],
])(
  'widgets of %j minutes, added five minutes apart, fall into step (in turn: %s)',
  async (intervals, inTurn, sockets) => {
    const { phone } = await servedPhone(dashboardOf(...intervals.map((_, at) => [tile(`switch.s${at}`)])));
    phone.clock.stop();
    for (const [at, refreshMinutes] of intervals.entries()) {
      await phone.addWidget({ dashboardPath: 'lovelace', viewPath: `v${at}`, refreshMinutes });
      await socketsIn(phone, 5, inTurn);
    }
    await socketsIn(phone, 45, inTurn);
    expect(await socketsIn(phone, 60, inTurn)).toBe(sockets);
    for (const { refreshMinutes, lastUpdated } of phone.app.widgetConfigs.all())
      expect(phone.clock.now() - Date.parse(lastUpdated)).toBeLessThan((refreshMinutes ?? Infinity) * 60_000);
  },
);

test.each(['refreshUnasked', 'refresh'])(
  '%s writes a changed state, and not the large dashboard',
  async (refresh) => {
    const cards = (view) =>
      Array.from({ length: 60 }, (_, at) =>
        at % 10 === 0
          ? {
              type: 'markdown',
              content: `**{{ states('switch.v${view}_${at + 1}') }}** ${'word '.repeat(40)}`,
            }
          : tile(`switch.v${view}_${at}`, { name: `Switch ${at}` }),
      );
    const dashboard = dashboardOf(...Array.from({ length: 20 }, (_, view) => cards(view)));
    const { phone, home } = await servedPhone(dashboard);
    home.setState('switch.v0_2', 'off');
    const widget = await phone.addWidget({ dashboardPath: 'lovelace' });
    const writes = new Map();
    phone.disk.beforeWrite = (place, { length }) => writes.set(place, (writes.get(place) ?? 0) + length);
    home.setState('switch.v0_2', 'on');
    phone.kill();
    phone.clock.advance(15 * 60_000);
    await phone[refresh](widget);
    expect(phone.texts(widget).join(' ')).toContain('Switch 2 On');
    const large = [...writes].filter(([place]) => /\/(state|display|resource|needs|measures)\//.test(place));
    expect(large.map(([place]) => place)).toEqual(['cache/account-1/state/switch.v0_2']);
    const bytes = [...writes.values()].reduce((sum, each) => sum + each);
    expect(bytes).toBeLessThan(JSON.stringify(dashboard).length / 50);
  },
);

test.each([
  [380, 500],
  [180, 200],
])('at %d×%d, no page of the demo that has been seen opens a socket again', async (width, height) => {
  const { phone } = await servedPhone();
  phone.clock.stop();
  const widget = await phone.addWidget({ width, height, refreshMinutes: null });
  const loops = [];
  for (const { key } of phone.report(widget).views) {
    await phone.configureWidget(widget, { viewPath: key });
    const { pages } = phone.report(widget);
    for (const isSeen of [false, true]) {
      for (let page = 1; page <= pages; page += 1) {
        const [sockets, pictures] = [phone.connections.length, phone.requests.length];
        phone.app.showPlace(widget, { page });
        await phone.tick();
        const isExcused = !isSeen && phone.requests.length > pictures;
        if (phone.connections.length > sockets + Number(isExcused)) loops.push({ key, page, isSeen });
      }
      phone.kill();
    }
    phone.app.showPlace(widget, { page: 1 });
    if ((await socketsIn(phone, 15)) > 0) loops.push({ key, isIdle: true });
  }
  expect(loops).toEqual([]);
});
