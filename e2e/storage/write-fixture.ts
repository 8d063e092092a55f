/** Writes the fixture of the present storage format, from invented data: `npx tsx e2e/storage/write-fixture.ts 2`. */
import { DEMO_ACCOUNT } from '@/demo/address';
import { serveDemoHome } from '../../tools/demo-server';
import { createTestHome } from '../../tools/demo-server/test-home';
import { createPhone } from '../../tools/phone';
import { finish } from '../faults/still-time';
import { writeFixture } from './fixture';

const TOKEN = 'invented-token';
const lamp = { type: 'tile', entity: 'light.kitchen', name: 'Lamp' };
const DASHBOARD = {
  views: [
    { title: 'First', path: 'first', cards: [lamp] },
    {
      title: 'Second',
      path: 'second',
      cards: [
        lamp,
        { type: 'sensor', entity: 'sensor.living_room_temperature', graph: 'line', hours_to_show: 2 },
        { type: 'tile', entity: 'image.photo_frame', show_entity_picture: true },
      ],
    },
  ],
};

async function main(): Promise<void> {
  const phone = await createPhone();
  phone.clock.stop();
  phone.clock.set('2027-01-06T12:00:00Z');
  const home = createTestHome({ dashboard: DASHBOARD, token: TOKEN, now: () => phone.clock.now() });
  const server = await serveDemoHome(home);
  const headers = { 'X-Proxy-Key': 'invented-key' };
  await phone.addAccount({ id: 'house', name: 'House', url: server.url, token: TOKEN, headers });
  await phone.addAccount({ id: 'demo', name: 'Demo', url: DEMO_ACCOUNT.baseUrl, token: DEMO_ACCOUNT.token });

  const turned = await phone.addWidget({ accountId: 'house', dashboardPath: 'lovelace', viewPath: 'first' });
  await finish(phone, phone.tap(turned, /^Turn on Lamp/));
  await phone.tap(turned, 'Show Second');
  await phone.addWidget({
    accountId: 'house',
    surface: 'cover',
    refreshMinutes: null,
    appearance: {
      theme: 'dark',
      serverTheme: false,
      backgroundOpacity: 0.5,
      scale: 1.25,
      showTabs: false,
      hiddenSections: ['attic'],
      iconOnly: true,
      coverAllows: ['script.good_night'],
      coverNavigates: true,
    },
  });
  await phone.app.removeWidget(await phone.addWidget({ accountId: 'house' }));
  const { accounts, updateSettings } = phone.app;
  updateSettings({ language: 'en', mapEnabled: true, tileTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png' });
  accounts.update('house', { baseUrl: 'http://house.invalid:8123', approvedNetworks: ['192.168.1.0/24'] });

  writeFixture(Number(process.argv[2]), phone);
  phone.close();
  await server.close();
}

void main();
