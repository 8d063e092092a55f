import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';

const dashboard = { views: [{ path: 'one', cards: [{ type: 'tile', entity: 'sensor.level' }] }] };

// Any app or web page can send a link, and so choose each of its parameters.
const FORGED = [
  'https://stranger.example/',
  '//stranger.example',
  '@stranger.example',
  '../../api/services/lock/unlock',
  'light.a&external_auth=1',
  'javascript:alert(1)',
  '__proto__',
  // The router makes a list of a parameter that is given twice.
  ['sensor.level', '//stranger.example'],
];

test("a forged link leads to the widget's own dashboard or nowhere, and sends nothing", async () => {
  const { phone, server } = await servedPhone(dashboard);
  const id = await phone.addWidget({ dashboardPath: 'lovelace' });
  const { linkTarget, serverPageUrl } = phone.app;
  const traffic = () => [phone.connections.length, phone.requests.length];
  const before = traffic();

  expect(serverPageUrl(id, { view: 'one', entity: 'sensor.level' })).toBe(
    `${server.url}/lovelace/one?more-info-entity-id=sensor.level`,
  );
  for (const forged of FORGED) {
    expect(serverPageUrl(id, { view: forged, entity: forged })).toBe(`${server.url}/lovelace`);
    expect(linkTarget(id, forged)).toBeUndefined();
  }
  expect(serverPageUrl(id + 1, {})).toBeUndefined();
  expect(traffic()).toEqual(before);
});
