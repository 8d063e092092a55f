import { expect, test } from 'vitest';
import { dashboardOf, tile } from '../taps/bench';
import { household } from './household';

/** The demo server has no login page, so it never says whether the phone is local. */
test.each(['User cannot authenticate remotely', 'User is local only'])(
  'after "%s", each network gets one try',
  async (message) => {
    const { phone, server, add, run, shown } = await household(dashboardOf([tile('lock.front_door')]));
    const widget = await add();
    const refusal = JSON.stringify({ type: 'auth_invalid', message });
    server.setFaults({ rewrite: (frame) => [frame.includes('auth_ok') ? refusal : frame] });
    phone.connections.length = 0;
    for (const type of ['CELLULAR', 'VPN', 'CELLULAR', 'VPN']) {
      phone.network.type = type;
      phone.kill();
      await run(phone.tick(30));
      await run(phone.tap(widget, /^Refresh/));
      expect(shown(widget)).toMatch(/Locked.*only at home/);
    }
    expect(phone.connections).toHaveLength(2);
    const probes = phone.requests.filter(({ url }) => url.endsWith('/auth/providers'));
    expect(probes).not.toEqual([]);
    expect(probes.filter(({ headers }) => headers.authorization)).toEqual([]);

    server.setFaults({});
    phone.network.type = 'WIFI';
    await run(phone.tick(30));
    expect(shown(widget)).toMatch(/Locked.*updated just now/);
  },
);
