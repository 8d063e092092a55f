import { describe, expect, test, vi } from 'vitest';
import { tile } from '../taps/bench';
import { CARDS, LAMP, rigWith, TOKEN } from './rig';
import { quiet } from './still-time';

const DAY = 86_400_000;
const THERMOSTAT = tile('climate.thermostat', { name: 'Heat', features: [{ type: 'target-temperature' }] });
const CAMERA = { type: 'picture-entity', entity: 'camera.garden' };

describe.each([-400 * DAY, -60_000, 60_000, 400 * DAY])('a clock that jumps by %i ms', (jump) => {
  test('between refreshes stops none, and leaves no age in the future', async () => {
    const { phone, home, shown, run } = await rigWith();
    phone.clock.skew(jump);
    home.setState(LAMP, 'on');
    await run(phone.tick(15));
    expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
    phone.clock.skew(-jump);
    home.setState(LAMP, 'off');
    await run(phone.tick(15));
    expect(shown()).toMatch(/^Lamp Off .* updated just now/);
  });

  test('under a refresh does not make the server look offline', async () => {
    const { phone, home, server, widget, shown, run } = await rigWith();
    home.setState(LAMP, 'on');
    server.setFaults({ delayMs: 1000 });
    const refresh = phone.refresh(widget);
    await quiet(phone);
    phone.clock.skew(jump);
    await run(refresh);
    expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
  });

  test.each([
    ['that is answered', { delayMs: 500 }],
    ['that is never answered', { hangAt: 'call_service' }],
    ['that is refused', { fail: { call_service: { code: 'failed', message: 'No.' } } }],
  ])('under a tap %s ends in time with the true state', async (_, faults) => {
    const { phone, home, server, widget, shown, run } = await rigWith();
    server.setFaults(faults);
    const tap = phone.tap(widget, /^Turn on Lamp/);
    while (!home.log.commands.some(({ type }) => type === 'call_service'))
      await quiet(phone).then(() => phone.clock.advance(250));
    phone.clock.skew(jump);
    await run(tap);
    await run(phone.tick(15));
    expect(home.log.calls.length).toBeLessThanOrEqual(1);
    expect(shown()).toMatch(home.state(LAMP).state === 'on' ? /^Lamp 100% / : /^Lamp Off /);
  });

  test('while the server is away never calls old data new', async () => {
    const { phone, server, shown, run } = await rigWith();
    server.setFaults({ refuse: true });
    await run(phone.tick(60));
    phone.clock.skew(jump);
    await run(phone.tick(30));
    expect(shown()).toMatch(/^Lamp Off .* offline/);
    expect(shown()).not.toContain('just now');
  });
});

describe('a full disk', () => {
  const fill = (phone, places) => {
    phone.disk.beforeWrite = (place) => {
      if (places.test(place)) throw new Error('No space left on device');
    };
  };

  test.each([/^cache/, /^records/, /./])('at %s is named, and loses nothing', async (places) => {
    const { phone, home, widget, shown, refresh, entries, run } = await rigWith();
    const entered = entries();
    fill(phone, places);
    home.setState(LAMP, 'on');
    await run(phone.tick(15));
    expect(shown()).toContain('The phone’s storage is full');
    await run(phone.reboot());
    expect(shown()).toContain('The phone’s storage is full');

    phone.disk.beforeWrite = undefined;
    await run(phone.tap(widget, /storage is full/));
    expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
    phone.kill();
    await refresh();
    expect(entries()).toEqual(entered);
  });

  test.each([/^cache/, /^records/])('at %s leaves no false state after a tap', async (places) => {
    const { phone, home, widget, shown, run } = await rigWith();
    fill(phone, places);
    await run(phone.tap(widget, /^Turn on Lamp/));
    const truth = home.state(LAMP).state === 'on' ? 'Lamp 100%' : 'Lamp Off';
    expect(shown()).toMatch(new RegExp(`^${truth}|storage is full`));
    expect(home.log.calls.length).toBeLessThanOrEqual(1);
  });

  test('keeps the last picture of a camera', async () => {
    const { phone, shown, run } = await rigWith([...CARDS, CAMERA]);
    const files = [...phone.disk.files.keys()];
    expect(files).toHaveLength(1);
    fill(phone, /^file:/);
    for (let round = 0; round < 3; round += 1) await run(phone.tick(15));
    expect(shown()).toContain('updated just now');
    expect(JSON.stringify(phone.picture(1))).toContain(files[0]);
    await run(phone.deleteWidget(await phone.placeWidget()));
    await run(phone.systemUpdate());
    expect(JSON.stringify(phone.picture(1))).toContain(files[0]);
  });
});

describe('secure storage', () => {
  const broken = () => {
    throw new Error('Could not decrypt the value');
  };

  test.each([broken, () => undefined])('that fails once goes unnoticed (%#)', async (failure) => {
    const { phone, home, shown, refresh } = await rigWith();
    vi.spyOn(phone.disk.secrets, 'get').mockImplementationOnce(failure);
    home.setState(LAMP, 'on');
    await refresh();
    expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
  });

  test('that keeps failing is named, and is not taken for a token that is gone', async () => {
    const { phone, shown, refresh, run } = await rigWith();
    const failing = vi.spyOn(phone.disk.secrets, 'get').mockImplementation(broken);
    await refresh();
    expect(shown()).toMatch(/^Lamp Off .* The saved token can’t be read/);
    failing.mockRestore();
    await run(phone.tick(15));
    expect(shown()).toMatch(/^Lamp Off Hall \w+ updated just now/);
  });

  test.each([undefined, `{"token":"${TOKEN}`, TOKEN, '{"token":7}'])(
    'that holds %s asks for a sign-in, and sends nothing',
    async (stored) => {
      const { phone, home, shown, refresh, entries } = await rigWith();
      const entered = entries();
      if (stored) phone.disk.secrets.set('token.account-1', stored);
      else phone.disk.secrets.clear();
      await refresh();
      expect(shown()).toContain('Sign-in needed');
      expect(home.log.signIns).toEqual(['accepted']);
      expect(phone.log).toEqual([]);
      expect(entries()).toEqual(entered);
    },
  );
});

test('a stepper whose value cannot be read first sends nothing', async () => {
  const { phone, home, server, widget, shown, run } = await rigWith([THERMOSTAT]);
  server.setFaults({ hangAt: 'subscribe_entities' });
  await run(phone.tap(widget, /^Raise/));
  expect(home.log.calls).toEqual([]);
  expect(shown()).toContain('21.5');
});
