import { expect, onTestFinished, test } from 'vitest';
import { originsOf } from '@/home-assistant/address';
import { createPhone } from '../phone';

async function search(address, fault) {
  const phone = await createPhone({ network: { type: 'NONE' } });
  onTestFinished(() => phone.close());
  await expect(phone.app.findServer(originsOf(address))).rejects.toMatchObject({ fault });
  return phone;
}

test.each([`head.${'a'.repeat(64)}.signature`, 'localhost:0'])(
  '%s, at which OkHttp would end the app, is not given to it',
  async (address) => {
    const { faults, connections } = await search(address, 'unreachable');
    expect([faults, connections]).toEqual([[], []]);
  },
);

test.each([`${'a'.repeat(63)}.example:8120`, '[::1]:80'])('%s is tried', async (address) => {
  const { faults, connections } = await search(address, 'no-network');
  expect(faults).toEqual([]);
  expect(connections).toHaveLength(2);
});
