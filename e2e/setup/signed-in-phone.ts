import { onTestFinished } from 'vitest';
import { createPhone, type Phone, type PhoneOptions } from '../../tools/phone';
import type { TestServer } from './home-assistant';

/** A phone with an account of the real server's user who is no administrator. It ends with the test. */
export async function signedInPhone({ url, userToken }: TestServer, options?: PhoneOptions): Promise<Phone> {
  const phone = await createPhone(options);
  onTestFinished(() => phone.close());
  await phone.addAccount({ url, token: userToken });
  return phone;
}
