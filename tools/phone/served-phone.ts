import { onTestFinished } from 'vitest';
import { DEMO_ACCOUNT } from '@/demo/address';
import type { DemoHome } from '@/demo/demo-home';
import { serveDemoHome, type DemoServer } from '../demo-server';
import { createTestHome } from '../demo-server/test-home';
import { fixClock } from '../test/fixed-clock';
import type { PhoneOptions } from './launcher';
import { createPhone, type Phone } from './phone';

/** A phone with one account, whose demo home listens on loopback, at the fixed time. Both end with the test. */
export async function servedPhone(
  dashboard?: object,
  options?: PhoneOptions,
): Promise<{ phone: Phone; home: DemoHome; server: DemoServer; accountId: string }> {
  onTestFinished(fixClock());
  const phone = await createPhone(options);
  const home = createTestHome({ dashboard, now: () => phone.clock.now() });
  const server = await serveDemoHome(home);
  onTestFinished(async () => {
    await server.close();
    phone.close();
  });
  const accountId = await phone.addAccount({ url: server.url, token: DEMO_ACCOUNT.token });
  return { phone, home, server, accountId };
}
