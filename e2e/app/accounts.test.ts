import { expect, inject, test } from 'vitest';
import { addServer, enterServer, field, firstWidget } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

test('1. Fresh install: the Accounts list is empty and offers Add and Try demo', async () => {
  const page = await visit('/');
  await button(page, 'Add a server').waitFor();
  const offered = await page.getByRole('button').allInnerTexts();
  expect(offered.filter((label) => /\w/.test(label))).toEqual(['Try demo', 'Add a server']);
});

test('2. No accounts: Try demo adds a demo account, which is ok after Test', async () => {
  const page = await visit('/');
  await button(page, 'Try demo').click();
  await button(page, /Demo home/).click();
  await button(page, 'Test').click();
  await text(page, /^Home Assistant \d{4}\./).waitFor();
  await button(page, 'Back').click();
  expect(await button(page, /Demo home/).innerText()).toContain('Connected');
});

test('3. Bad token: Test says Unauthorized, and nothing is saved as ok', async () => {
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

test('Delete is blocked while a widget uses the account, and then leaves nothing behind', async () => {
  const page = await visit('/');
  await addServer(page);
  await button(page, /Add to home screen/).click();
  await button(page, 'Save').click();
  await text(firstWidget(page), /^updated just now/).waitFor();
  async function tryToDelete() {
    await button(page, 'Open app').click();
    await button(page, /Test home/).click();
    await button(page, 'Delete account').click();
  }

  await tryToDelete();
  await text(page, 'This account is in use').waitFor();
  expect(await button(page, 'Delete').count()).toBe(0);

  await page.goto('/home-screen');
  await button(page, 'Remove widget').click();
  await tryToDelete();
  await button(page, 'Delete').click();
  await button(page, 'Try demo').waitFor();
  const keys = await page.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);
  expect(keys.filter((key) => /^cache|account|widget|token/.test(key))).toEqual([]);
});
