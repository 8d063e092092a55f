import { expect, test } from 'vitest';
import { translatorFor } from '@/i18n/translator';
import { choose, demoWidget, firstWidget } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const drawnSize = (widget) =>
  widget.getByRole('group').evaluate(({ offsetWidth, offsetHeight }) => [offsetWidth, offsetHeight]);

test('the demo link places one widget, whose lights switch, also in a later tab', async () => {
  const { page, widget } = await demoWidget(visit);
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  const light = button(widget, /^Turn on /).first();
  const name = (await light.getAttribute('aria-label')).replace('Turn on ', '');
  await light.click();
  await button(widget, `Turn off ${name}`).waitFor();
  await page.goto('/');
  expect(await button(page, /Demo home/).innerText()).toContain('Connected');
  await button(page, 'Home screen').click();
  await widget.waitFor();
  expect(await page.getByRole('region', { name: /^Widget/ }).count()).toBe(1);
});

test.each([
  [360, 640],
  [1366, 650],
  [1280, 720],
  [1280, 812],
])('at %i by %i the demo widget shows two rows of cards, above its tools', async (width, height) => {
  const { page, widget } = await demoWidget(visit, { viewport: { width, height } });
  await text(widget, 'Blinds').waitFor();
  const frame = await widget.boundingBox();
  expect(frame.y + frame.height).toBeLessThan((await page.getByRole('navigation').boundingBox()).y);
});

test('a widget is drawn again at the size of a preset or a drag, and keeps it', async () => {
  const { page, widget } = await demoWidget(visit, { viewport: { width: 1280, height: 900 } });
  await widget.getByLabel('Size', { exact: true }).selectOption({ label: 'Strip, 4×2' });
  await expect.poll(() => drawnSize(widget)).toEqual([380, 196]);

  const { x, y } = await button(widget, /^Drag to resize/).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20 - 80, y + 20 + 104, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => drawnSize(widget)).toEqual([300, 300]);
  await page.reload();
  expect(await drawnSize(widget)).toEqual([300, 300]);
});

test('in Arabic the handle is at the free corner, and follows the pointer', async () => {
  const page = await visit('/home-screen?demo', { locale: 'ar' });
  await text(page, 'Living room').waitFor();
  const handle = button(page, translatorFor('ar')('app.home.resize'));
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20 + 80, y + 20, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await handle.boundingBox()).x).toBe(x + 80);
});

test('the cover tile has a fixed size, and gives each card its whole width', async () => {
  const { page } = await demoWidget(visit);
  await button(page, 'Cover screen').click();
  await button(page, 'Save').click();
  const tile = page.getByRole('region', { name: 'Widget 2' });
  expect((await button(tile, /^Ceiling, /).boundingBox()).width).toBeGreaterThan(320);
  expect(await drawnSize(tile)).toEqual([352, 339]);
  expect(await button(tile, /^Drag to resize/).count()).toBe(0);
});

test.each([
  ['the dock', ['Add widget']],
  ['the app', ['Open app', /^Add to home screen/]],
])('a second widget from %s is placed in view, also in a short window', async (_, way) => {
  const { page } = await demoWidget(visit, { viewport: { width: 1366, height: 650 } });
  for (const step of way) await button(page, step).click();
  await button(page, 'Save').click();
  await text(page.getByRole('region', { name: 'Widget 2' }), /^updated/).waitFor();
  await button(page, 'Save').waitFor({ state: 'detached' });
  const second = await page.getByRole('region', { name: 'Widget 2' }).boundingBox();
  expect(second.y).toBeGreaterThan(0);
  expect(second.y + second.height).toBeLessThan((await button(page, 'Add widget').boundingBox()).y);
});

test('the switch shows the dark picture', async () => {
  const { page, widget } = await demoWidget(visit, { colorScheme: 'light' });
  const textColor = () => text(widget, /^updated/).evaluate((node) => getComputedStyle(node).color);
  const light = await textColor();
  await button(page, 'Dark').click();
  await expect.poll(textColor).not.toBe(light);
  await button(page, 'Light').click();
  await expect.poll(textColor).toBe(light);
});

test('a tick every five minutes keeps the footer true', async () => {
  const { page, widget } = await demoWidget(visit);
  await page.clock.install({ time: await page.evaluate(() => Date.now()) });
  await page.reload();
  await text(widget, /^updated just now/).waitFor();
  await page.clock.fastForward('05:01');
  expect(await text(widget, /^updated \d/).innerText()).toMatch(/^updated 5 min ago/);
});

test('a widget is set up again from its tools or by its link', async () => {
  const { page, widget } = await demoWidget(visit);
  await button(widget, 'Set up widget').click();
  await choose(page, 'Refresh', 'Manually');
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
  await page.goto('/configure/1');
  expect(await button(page, /^Refresh: /).getAttribute('aria-label')).toBe('Refresh: Manually');
});

test('placing a widget with no account offers one, and cancelling takes the widget away', async () => {
  const page = await visit('/home-screen');
  await button(page, 'Add widget').click();
  await button(page, 'Try demo').click();
  await text(page.getByRole('img', { name: /^Preview/ }), /^updated just now/).waitFor();
  await button(page, 'Back').click();
  await text(page, /^No widgets yet/).waitFor();
  expect(await firstWidget(page).count()).toBe(0);
});

test.each([
  '/configure/7',
  '/dashboard/7',
  '/dashboard/1?link=https://example.invalid',
  '/account/none',
  '/elsewhere',
])('the link %s leads nowhere', async (link) => {
  const { page } = await demoWidget(visit);
  await page.goto(link);
  await text(page, 'Not found').waitFor();
  expect(page.context().pages()).toHaveLength(1);
});
