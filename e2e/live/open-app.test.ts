import { expect, test } from 'vitest';
import { benchWith, dashboardOf, tile } from '../taps/bench';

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

test('templates follow too, in a card that a state reveals as well', async () => {
  const says = (word: string) => ({ type: 'markdown', content: `${word} {{ states('light.hall') }}` });
  const visibility = [{ condition: 'state', entity: 'light.bedroom', state: 'on' }];
  const { phone, home, widget, shown, until, finish } = await benchWith([
    [tile('light.hall'), says('Always'), { ...says('Revealed'), visibility }],
  ]);
  const stop = phone.app.followLive();
  await until(() => phone.app.isLive(widget));
  home.setState('light.hall', 'on');
  await until(() => shown().includes('Always on'));
  home.setState('light.bedroom', 'on');
  await until(() => shown().includes('Revealed on'));
  stop();
  await finish();
});

test('a socket that ends well does not bring back a token that has been refused meanwhile', async () => {
  const { phone, home, shown, until, finish } = await benchWith([[tile('light.hall')]]);
  const stop = phone.app.followLive();
  home.setState('light.hall', 'on', { brightness: 255 });
  await until(() => shown().includes('Hall 100%'));
  const [account] = phone.app.accounts.all();
  const signIns = home.log.signIns.length;
  await expect(phone.app.answerPage(account!, 'token-refused', account!.baseUrl)).rejects.toThrow();
  await finish();
  await phone.tick(15);
  stop();
  expect([home.log.signIns.length, shown()]).toEqual([signIns, expect.stringContaining('Sign-in needed')]);
});

test('nor does a refresh that was under way', async () => {
  const { phone, server, widget, shown, finish } = await benchWith([[tile('light.hall')]]);
  const [account] = phone.app.accounts.all();
  server.setFaults({
    rewrite(frame) {
      if (frame.includes('light.hall'))
        phone.app.accounts.update(account!.id, { lastStatus: 'unauthorized' });
      return [frame];
    },
  });
  await finish(phone.refresh(widget));
  expect(shown()).toContain('Sign-in needed');
});
