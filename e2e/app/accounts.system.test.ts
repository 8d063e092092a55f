import { expect, inject, test } from 'vitest';
import { USERS } from '../../tools/home-assistant/seed';
import { expectConnectionsTo } from '../privacy/strangers';
import { addServer, demoWidget, enterServer, field, firstWidget, storedKeys, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

test('Acceptance check 1: Fresh install: the Accounts list is empty and offers Add and Try demo', async () => {
  const page = await visit('/');
  await button(page, 'Add a server').waitFor();
  const offered = await page.getByRole('button').allInnerTexts();
  expect(offered.filter((label) => /\w/.test(label))).toEqual(['Try demo', 'Add a server']);
});

test('Acceptance check 2: No accounts: Try demo adds a demo account, which is ok after Test', async () => {
  const page = await visit('/');
  await button(page, 'Try demo').click();
  await button(page, /Demo home/).click();
  await button(page, 'Test').click();
  await text(page, /^Home Assistant \d{4}\./).waitFor();
  await button(page, 'Back').click();
  expect(await button(page, /Demo home/).innerText()).toContain('Connected');
});

test('Acceptance check 3: Bad token: Test says Unauthorized, and nothing is saved as ok', async () => {
  const page = await visit('/');
  let sockets = 0;
  page.on('websocket', () => (sockets += 1));
  await enterServer(page, 'not-a-token');
  await button(page, 'Test').click();
  await text(page, 'Unauthorized').waitFor();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Test home');

  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  expect(await button(page, /Test home/).innerText()).toContain('Sign-in needed');
  expect(sockets, 'a refused token is not sent twice').toBe(1);
});

test('with an account, the main action is to add a widget', async () => {
  const page = await visit('/');
  await button(page, 'Try demo').click();
  await text(page, 'No widgets yet').waitFor();
  expect(await page.getByRole('button').last().innerText()).toBe('Add to home screen');
});

test('an account whose token was refused says so, until a test passes', async () => {
  const page = await visit('/');
  await enterServer(page, 'not-a-token');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await button(page, /Test home/).click();
  await text(page, /^The server did not accept the token/).waitFor();
  expect(await text(page, /^Leave this empty/).count()).toBe(0);

  await field(page, 'Long-lived access token').fill(inject('homeAssistant').userToken);
  await button(page, 'Test').click();
  await text(page, 'Connected').waitFor();
  expect(await text(page, 'Unauthorized').count()).toBe(0);
});

test('a good token shows the version, and is kept for the tab only', async () => {
  const { url, userToken } = inject('homeAssistant');
  const config = await fetch(`${url}/api/config`, { headers: { Authorization: `Bearer ${userToken}` } });
  const page = await visit('/');
  await enterServer(page);
  await button(page, 'Test').click();
  await text(page, `Home Assistant ${(await config.json()).version}`).waitFor();
  await button(page, 'Save').click();
  expect(await button(page, /Test home/).innerText()).toContain('Connected');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).toContain(userToken);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userToken);
});

test('a passed test does not vouch for a token that was typed after it', async () => {
  const page = await visit('/');
  await enterServer(page);
  await button(page, 'Test').click();
  await text(page, 'Connected').waitFor();
  await field(page, 'Long-lived access token').fill('not-a-token');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  expect(await button(page, /Test home/).innerText()).toContain('Sign-in needed');
});

test('plain http is contacted only after a yes', async () => {
  const page = await visit('/');
  const contacted: string[] = [];
  // Answered inside the browser, so that nothing leaves the machine.
  await page.routeWebSocket(/home\.invalid/, (socket) => {
    contacted.push(socket.url());
    socket.send('Hello');
  });
  await page.reload();
  await enterServer(page, 'any-token');
  await field(page, 'Address').fill('http://home.invalid:8123');
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();
  await button(page, 'Test').click();
  await text(page, 'Send the token unencrypted?').waitFor();
  expect(contacted).toEqual([]);

  await button(page, 'Use http').click();
  await text(page, 'Not Home Assistant').waitFor();
  expect(contacted).toEqual(['ws://home.invalid:8123/api/websocket']);
});

test('leaving a changed form asks first', async () => {
  const page = await visit('/');
  await enterServer(page);
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  expect(await field(page, 'Name').inputValue()).toBe('Test home');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Try demo').waitFor();
});

test('an address without a scheme is found, and saved as it was found', async () => {
  expectConnectionsTo(inject('homeAssistant').url.replace('http', 'https'));
  const { url } = inject('homeAssistant');
  const page = await visit('/');
  await enterServer(page);
  await field(page, 'Address').fill(` ${new URL(url).host}/lovelace/0?edit=1`);
  await button(page, 'Save').click();
  expect(await button(page, /Test home/).innerText()).toMatch(new RegExp(`Connected\\s+${url}$`));
});

test('a mistyped address gets a message', async () => {
  const page = await visit('/');
  await enterServer(page);
  await field(page, 'Address').fill('http://192.168..132:8123');
  await button(page, 'Test').click();
  await text(page, /^That is not an address/).waitFor();
});

test('the keyboard starts at the address, and Enter leads on to the token and the test', async () => {
  const { url, userToken } = inject('homeAssistant');
  const page = await visit('/account/new');
  for (const [name, value] of [
    ['Address', url],
    ['Long-lived access token', userToken],
  ]) {
    await field(page, name).and(page.locator(':focus')).fill(value);
    await page.keyboard.press('Enter');
  }
  expect(await page.getByRole('alert').innerText()).toMatch(/^Connected/);
});

test('a server that was not found is no longer blamed once the address is changed', async () => {
  const page = await visit('/');
  await page.routeWebSocket(/api\/websocket/, (socket) => socket.send('Hello'));
  await page.reload();
  await enterServer(page, 'any-token');
  await field(page, 'Address').fill(new URL(inject('homeAssistant').url).host);
  await button(page, 'Test').click();
  await text(page, 'Not Home Assistant').waitFor();
  await field(page, 'Address').fill('localhost');
  await expect.poll(() => page.getByRole('alert').count()).toBe(0);
});

test('an approval of plain http can be withdrawn and given again', async () => {
  const page = await visit('/');
  await page.routeWebSocket(/home\.invalid/, (socket) => socket.close());
  await page.reload();
  await enterServer(page, 'any-token');
  await field(page, 'Address').fill('http://home.invalid:8123');
  for (const name of ['Save', 'Use http', 'Save anyway', /Test home/, /^Withdraw the approval/])
    await button(page, name).click();
  await button(page, /^Approve this network/).click();
  await button(page, 'Approve').click();
  await button(page, /^Withdraw the approval/).waitFor();
  expect(await button(page, /^Approve this network/).count()).toBe(0);
});

test('headers are kept with the token, and follow a changed address only after a yes', async () => {
  const page = await visit('/');
  await enterServer(page);
  await button(page, /^Access proxy/).click();
  await field(page, 'Extra headers').fill('X-Proxy: proxy-secret');
  await button(page, 'Save').click();
  await button(page, /Test home/).click();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).toContain('proxy-secret');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('proxy-secret');

  await field(page, 'Address').fill('https://other.invalid');
  await button(page, 'Test').click();
  await text(page, /^The address has changed/).waitFor();
  await field(page, 'Long-lived access token').fill('another-token');
  await button(page, 'Test').click();
  await text(page, 'Send the headers to the new address?').waitFor();
});

test('Sign in takes a login on the server’s own page, and no token', async () => {
  const page = await visit('/');
  await enterServer(page, '');
  const opened = page.context().waitForEvent('page');
  await button(page, 'Sign in').click();
  const login = await opened;
  await login.locator('input[name=username]').fill(USERS.user.username);
  await login.locator('input[name=password]').fill(USERS.user.password);
  await login.keyboard.press('Enter');
  expect(await button(page, /Test home/).innerText()).toContain('Connected');
});

async function tryToDeleteUsedAccount() {
  const page = await visit('/');
  await addServer(page);
  await button(page, /Add to home screen/).click();
  await button(page, 'Save').click();
  await text(firstWidget(page), /^updated just now/).waitFor();
  await page.goto('/settings');
  await button(page, /^Add demo account/).click();
  await text(page, /among your accounts/).waitFor();
  for (const name of ['Back', /Test home/, 'Delete account']) await button(page, name).click();
  await text(page, 'This account is in use').waitFor();
  expect(await button(page, 'Delete').count()).toBe(0);
  return { page, accountId: (await storedRecord(page, 'widget/1')).accountId };
}

test('Delete offers to remove the account’s widgets, and then leaves nothing behind', async () => {
  const { page, accountId } = await tryToDeleteUsedAccount();
  await button(page, 'Remove the widget').click();
  await button(page, 'Delete').click();
  await button(page, /^Demo home/).waitFor();
  expect(await storedRecord(page, 'widget/1')).toBeNull();
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => key.includes(accountId)))
    .toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(
    inject('homeAssistant').userToken,
  );
});

test('Delete offers to move them to another account, and changes nothing if it is cancelled', async () => {
  const { page, accountId } = await tryToDeleteUsedAccount();
  for (const name of ['Move to Demo home', 'Cancel']) await button(page, name).click();
  expect(await storedRecord(page, 'widget/1')).toMatchObject({ accountId });

  for (const name of ['Delete account', 'Move to Demo home', 'Delete', /^Your widgets/])
    await button(page, name).click();
  await expect.poll(() => page.getByRole('listitem').innerText()).toMatch(/Working[^]*Demo home/);
});

test('an account that could take the widgets over is told by its address', async () => {
  const { page } = await demoWidget(visit);
  await button(page, 'Open app').click();
  await addServer(page);
  for (const name of [/^Demo home/, 'Delete account']) await button(page, name).click();
  expect(await button(page, /^Move to Test home/).innerText()).toContain(inject('homeAssistant').url);
});
