import { existsSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { finish } from '../faults/still-time';
import { phoneFromFixture } from './fixture';

async function opened(format) {
  const phone = await phoneFromFixture(format);
  onTestFinished(() => phone.close());
  return phone;
}

describe('the first format', () => {
  test('gives back all that its owner entered', async () => {
    const phone = await opened(1);
    await finish(phone, phone.reboot());
    const { accounts, readCredentials, readSettings, widgetConfigs, isRemoved } = phone.app;
    expect(accounts.all()).toMatchObject([
      {
        id: 'house',
        name: 'House',
        baseUrl: 'http://house.invalid:8123',
        approvedNetworks: ['192.168.1.0/24'],
        isDemo: false,
        createdAt: '2027-01-06T12:00:00.000Z',
      },
      { id: 'demo', name: 'Demo', isDemo: true },
    ]);
    expect(await Promise.all(accounts.all().map(readCredentials))).toEqual([
      { token: 'invented-token', headers: { 'X-Proxy-Key': 'invented-key' } },
      { token: 'demo' },
    ]);
    expect(widgetConfigs.all()).toMatchObject([
      {
        widgetId: 1,
        accountId: 'house',
        dashboardPath: 'lovelace',
        viewPath: 'first',
        refreshMinutes: 15,
        live: false,
        surface: 'home',
      },
      {
        widgetId: 2,
        accountId: 'house',
        dashboardPath: null,
        viewPath: '',
        refreshMinutes: null,
        surface: 'cover',
        appearance: {
          theme: 'dark',
          serverTheme: false,
          backgroundOpacity: 0.5,
          scale: 1.25,
          showTabs: false,
          hiddenSections: ['attic'],
          iconOnly: true,
          coverAllows: ['*'],
          coverNavigates: false,
        },
      },
    ]);
    expect(isRemoved(3)).toBe(true);
    expect(readSettings()).toMatchObject({
      language: 'en',
      mapEnabled: true,
      tileTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png',
    });
  });

  test('draws each widget where it was turned to, without a network', async () => {
    const phone = await opened(1);
    await finish(phone, phone.reboot());
    const { view, cards, footer } = phone.report(1);
    expect(view).toBe('second');
    expect(cards.map(({ drawn }) => drawn)).toEqual(['native', 'native', 'native']);
    expect(footer).toContain('12:00');
    expect(phone.texts(1).join(' ')).toMatch(/Lamp 100%.*°C/);
    expect(JSON.stringify(phone.picture(1))).toContain([...phone.disk.files.keys()][0]);
    expect(phone.texts(2).join(' ')).toContain('Lamp 100%');
    expect(phone.texts(3)).toContain('Widget removed');
  });

  test('brings a cover tile back from the view that it was turned to, and takes its tabs away', async () => {
    const phone = await opened(1);
    const records = phone.disk.stores.get('records');
    records.set('widget/1', records.get('widget/1').replace('"surface":"home"', '"surface":"cover"'));
    await finish(phone, phone.reboot());
    const { view, taps } = phone.report(1);
    expect(view).toBe('first');
    expect(taps.map(({ tap }) => tap.kind)).not.toContain('view');
  });

  test('takes a new widget', async () => {
    const phone = await opened(1);
    const widget = await phone.addWidget({ accountId: 'demo' });
    expect(phone.report(widget).footer).toMatch(/^updated just now/);
  });
});

test('the format that is written now has a fixture', async () => {
  const phone = await opened(1);
  phone.disk.stores.clear();
  phone.app.accounts.all();
  expect(existsSync(`${__dirname}/format-${phone.disk.stores.get('records').get('format')}.json`)).toBe(true);
});

test('data of a newer format is left untouched by every event, and each widget says why', async () => {
  const phone = await opened(1);
  await finish(phone, phone.reboot());
  phone.kill();
  phone.disk.stores.get('records').set('format', '9999');
  const before = structuredClone(phone.disk);
  const connections = phone.connections.length;
  const events = [
    () => phone.tap(1, /^Turn off Lamp/),
    () => phone.reboot(),
    () => phone.tick(60),
    () => phone.tap(1, /Update the app/),
    () => phone.resize(2, 300, 300),
    () => phone.deleteWidget(3),
    () => phone.placeWidget(),
  ];
  for (const event of events) await finish(phone, event());
  expect(structuredClone(phone.disk)).toEqual(before);
  expect(phone.connections).toHaveLength(connections);
  for (const widgetId of phone.widgets.keys()) expect(phone.texts(widgetId)).toContain('Update the app');
});
