import { expect, test } from 'vitest';
import { servedPhone } from '../../tools/phone/served-phone';
import { FORGED } from './forged-values';

const dashboard = { views: [{ path: 'one', cards: [{ type: 'tile', entity: 'sensor.level' }] }] };

test("a forged link leads to the widget's own view or nowhere, and sends nothing", async () => {
  const { phone, server } = await servedPhone(dashboard);
  const id = await phone.addWidget({ dashboardPath: 'lovelace' });
  const { linkTarget, serverPageUrl } = phone.app;
  const traffic = () => [phone.connections.length, phone.requests.length];
  const before = traffic();

  expect(serverPageUrl(id, { view: 'one', entity: 'sensor.level' })).toBe(
    `${server.url}/lovelace/one?more-info-entity-id=sensor.level`,
  );
  for (const forged of FORGED) {
    expect(serverPageUrl(id, { view: forged, entity: forged })).toBe(`${server.url}/lovelace/one`);
    expect(linkTarget(id, forged)).toBeUndefined();
  }
  expect(serverPageUrl(id + 1, {})).toBeUndefined();
  expect(traffic()).toEqual(before);
});
