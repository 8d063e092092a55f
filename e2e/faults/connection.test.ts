import { describe, expect, test } from 'vitest';
import { LARGEST_FRAME } from '@/home-assistant/guarded-socket';
import { UPGRADE_TIMEOUT_MS } from '../../tools/phone/fakes/web-socket';
import { NUISANCES, OUTAGES } from './catalogue';
import { LAMP, rigWith } from './rig';

const oversized = { badFrames: { at: 'get_config', frames: [`"${'x'.repeat(LARGEST_FRAME)}"`] } };

describe.each([...OUTAGES, ['an oversized frame', oversized, 'unreadable']])('%s', (_, faults, cause) => {
  test('is named, keeps the last good picture and the entries, and is over with the fault', async () => {
    const { phone, home, server, shown, refresh, entries, run } = await rigWith(undefined, {
      isFetched: false,
    });
    const entered = entries();
    server.setFaults(faults);
    await run(phone.systemUpdate());
    expect(shown()).toContain(cause);

    server.setFaults({});
    await refresh();
    expect(shown()).toMatch(/^Lamp Off .* updated just now/);

    home.setState(LAMP, 'on');
    server.setFaults(faults);
    await run(phone.tick(15));
    expect(shown()).toMatch(/^Lamp Off .* offline · .*15 min ago/);
    if (!cause.includes('reach')) expect(shown()).toContain(cause);

    server.setFaults({});
    await run(phone.tick(5));
    expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
    expect(shown()).not.toContain('offline');
    expect(entries()).toEqual(entered);
  });

  test('under a tap costs at most one call, and shows no state that the server lacks', async () => {
    const { phone, home, server, widget, shown, run } = await rigWith();
    server.setFaults(faults);
    await run(phone.tap(widget, /^Turn on Lamp/));
    if (home.log.calls.length === 0) expect(shown()).toMatch(/^Lamp Off /);
    else if (shown().startsWith('Lamp Off'))
      expect(
        phone
          .pictures(widget)
          .map((tree) => JSON.stringify(tree))
          .join(),
      ).toMatch(/offline|unknown/i);
    else expect(shown()).toMatch(/^Lamp 100% /);

    server.setFaults({});
    await run(phone.tick(30));
    expect(home.log.calls.length).toBeLessThanOrEqual(1);
    expect(shown()).toMatch(home.state(LAMP).state === 'on' ? /^Lamp 100% / : /^Lamp Off /);
  });
});

test.each(NUISANCES)('a refresh and a tap get through %s', async (_, faults) => {
  const { phone, home, server, widget, shown, refresh, run } = await rigWith();
  server.setFaults(faults);
  home.setState(LAMP, 'on');
  await refresh();
  expect(shown()).toMatch(/^Lamp 100% .* updated just now/);
  await run(phone.tap(widget, /^Turn off Lamp/));
  expect(shown()).toMatch(/^Lamp Off /);
  expect(shown()).not.toContain('offline');
  expect(home.log.calls).toHaveLength(1);
});

test('round trips that are each in time, but too slow together, end within the task', async () => {
  const { phone, server, shown, run } = await rigWith(undefined, { isFetched: false });
  server.setFaults({ delayMs: 4900 });
  const update = phone.systemUpdate();
  const slower = phone.clock.onJump(
    () => phone.connections[0]?.sent.length > 1 && server.setFaults({ delayMs: 9500 }),
  );
  await run(update);
  slower();
  expect(shown()).toContain('Can’t reach the server');
});

test('a socket whose upgrade is never answered is hung up, though JavaScript cannot close it', async () => {
  const { phone, server, refresh } = await rigWith();
  server.setFaults({ hangAt: 'upgrade' });
  await refresh();
  phone.clock.advance(UPGRADE_TIMEOUT_MS);
  await expect.poll(() => server.connections.open).toBe(0);
});
