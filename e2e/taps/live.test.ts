import { expect, test } from 'vitest';
import { benchWith, dashboardOf, tile } from './bench';

test('widgets follow states, edits and a broken connection until stopped', async () => {
  const { phone, home, server, widget, shown, until, finish } = await benchWith([[tile('light.hall')]]);
  const stop = phone.app.followLive();
  home.setState('light.hall', 'on', { brightness: 255 });
  await until(() => shown().includes('Hall 100%'));

  home.setDashboard(dashboardOf([tile('light.bedroom')]));
  await until(() => shown().includes('Bedroom Off'));
  const [drawn, start] = [phone.pictures(widget).length, phone.clock.now()];
  for (let brightness = 156; brightness <= 255; brightness += 1)
    home.setState('light.bedroom', 'on', { brightness });
  await until(() => shown().includes('Bedroom 100%'));
  expect(phone.pictures(widget).length - drawn).toBeLessThanOrEqual(2 + (phone.clock.now() - start) / 500);

  server.dropConnections();
  home.setState('light.bedroom', 'off');
  await until(() => shown().includes('Bedroom Off') && !shown().includes('offline'));
  stop();
  await finish();
});

test('following turns with the tab, and shares its socket with taps', async () => {
  const { phone, home, widget, shown, until, finish } = await benchWith([
    [tile('light.hall')],
    [tile('light.bedroom')],
  ]);
  const stop = phone.app.followLive();
  await phone.tap(widget, 'Show View 1');
  home.setState('light.bedroom', 'on', { brightness: 255 });
  await until(() => shown().includes('Bedroom 100%'));
  const signIns = home.log.signIns.length;
  const task = phone.tap(widget, 'Turn off Bedroom');
  await until(() => home.state('light.bedroom')?.state === 'off');
  stop();
  await finish(task);
  expect(home.log.signIns).toHaveLength(signIns);
});

test('a revoked token ends the following', async () => {
  const { phone, home, shown, until, finish } = await benchWith([[tile('light.hall')]]);
  const stop = phone.app.followLive();
  home.revokeToken();
  await until(() => shown().includes('Sign-in needed'));
  await finish();
  expect(home.log.signIns.filter((each) => each === 'rejected')).toHaveLength(1);
  stop();
});
