import { expect, onTestFinished, test } from 'vitest';
import { createPhone } from '.';

test('a widget is drawn again from storage by a new process, and its report tells what is shown', async () => {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  await phone.addAccount();
  const id = await phone.addWidget();
  const { cards, taps, footer } = phone.report(id);
  expect(taps.map(({ label }) => label)).toEqual(phone.tapAreas(id).map(({ label }) => label));
  expect(footer).toContain('just now');

  phone.kill();
  await phone.tick(5);
  expect(phone.texts(id)).toContain(cards[0].texts[0]);
  expect(phone.report(id).footer).toContain('5 min');
  expect(phone.pendingTimers).toBe(0);
});
