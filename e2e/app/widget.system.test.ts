import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin, type Admin } from '../../tools/home-assistant/admin';
import { field, placeWidget } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

// Test files share the server, and no other one switches this light.
const LIGHT = 'light.entrance_color_white_lights';
const SENSOR = 'sensor.precise_temperature';
const DASHBOARD = 'app-acceptance';
const GAP = 8;

const tile = (name, entity, columns?) => ({
  type: 'tile',
  name,
  entity,
  ...(columns && { grid_options: { columns } }),
});
const view = (title, cards) => ({
  type: 'sections',
  title,
  path: title.toLowerCase(),
  sections: [{ type: 'grid', cards }],
});

let admin: Admin;
beforeAll(async () => {
  const { url, adminToken } = inject('homeAssistant');
  admin = await connectAdmin(url, adminToken);
  await admin.saveDashboard(DASHBOARD, {
    views: [
      view('Porch', [tile('Lantern', LIGHT), tile('Air', SENSOR)]),
      view('Notes', [{ type: 'markdown', content: 'Reading:\n\n{{ states("' + SENSOR + '") }} degrees' }]),
      view('Spans', [
        tile('Alpha', SENSOR),
        tile('Bravo', SENSOR),
        tile('Charlie', SENSOR, 12),
        tile('Delta', SENSOR, 8),
        // Only a vertical tile may be narrower than six columns.
        { ...tile('Echo', SENSOR, 4), vertical: true },
      ]),
    ],
  });
});
afterAll(() => admin?.close());

test("Acceptance check 4: Placement: the widget shows the view's cards in grid order with the correct spans", async () => {
  const widget = await placeWidget(await visit('/'), DASHBOARD, 'Spans');
  await button(widget, /^Echo/).waitFor();
  const cards = await button(widget, /^(Alpha|Bravo|Charlie|Delta|Echo)/).evaluateAll((areas) =>
    areas.map((area) => ({ name: area.ariaLabel.split(',')[0], ...area.getBoundingClientRect().toJSON() })),
  );
  const left = Math.min(...cards.map((card) => card.left));
  const columnWidth = (Math.max(...cards.map((card) => card.right)) - left + GAP) / 12;
  const rows = [...new Set(cards.map((card) => card.top))].sort((a, b) => a - b);
  const grid = cards
    .sort((a, b) => a.top - b.top || a.left - b.left)
    .map((card) => ({
      name: card.name,
      row: rows.indexOf(card.top),
      column: (card.left - left) / columnWidth,
      span: (card.width + GAP) / columnWidth,
    }));
  const at = (name, row, column, span) => ({
    name,
    row,
    column: expect.closeTo(column, 1),
    span: expect.closeTo(span, 1),
  });
  expect(grid).toEqual([
    at('Alpha', 0, 0, 6),
    at('Bravo', 0, 6, 6),
    at('Charlie', 1, 0, 12),
    at('Delta', 2, 0, 8),
    at('Echo', 2, 8, 4),
  ]);
});

test('Acceptance check 5: Toggle: tapping a light that is off turns it on at the server, and the tile shows on', async () => {
  await admin.callService('light', 'turn_on', { entity_id: LIGHT, brightness: 255 });
  await admin.callService('light', 'turn_off', { entity_id: LIGHT });
  const widget = await placeWidget(await visit('/'), DASHBOARD, 'Porch');
  await text(widget, 'Off').waitFor();
  await button(widget, 'Turn on Lantern').click();
  await expect.poll(async () => (await admin.state(LIGHT)).state, { timeout: 10_000 }).toBe('on');
  // Only the server knows the brightness, so this is its answer and not the optimistic picture.
  await text(widget, '100%').waitFor();
  expect(await button(widget, 'Turn off Lantern').count()).toBe(1);
});

test('Acceptance check 8: Precision: 21.437 with precision 1 shows as 21.4', async () => {
  expect((await admin.state(SENSOR)).state).toBe('21.437');
  const widget = await placeWidget(await visit('/'), DASHBOARD, 'Porch');
  expect(await text(widget, /^21\./).innerText()).toMatch(/^21\.4\s°C$/);
});

test('a template with quotes and line breaks is drawn', async () => {
  const widget = await placeWidget(await visit('/'), DASHBOARD, 'Notes');
  await expect.poll(() => widget.innerText(), { timeout: 20_000 }).toContain('21.437');
});

test("a card's body opens its view on the server, with the entity's dialog", async () => {
  const { url } = inject('homeAssistant');
  const page = await visit('/');
  const widget = await placeWidget(page, DASHBOARD, 'Spans');
  await page.context().route(`${url}/**`, (route) => route.fulfill({ body: '' }));
  const opened = page.context().waitForEvent('page');
  await button(widget, /^Alpha/).click();
  const tab = await opened;
  await expect.poll(() => tab.url()).toBe(`${url}/${DASHBOARD}/spans?more-info-entity-id=${SENSOR}`);
});

test('a widget whose token is gone leads to its account, and recovers once that is saved', async () => {
  const page = await visit('/');
  const widget = await placeWidget(page, DASHBOARD, 'Porch');
  await button(widget, /Lantern/).waitFor();
  await page.evaluate(() => sessionStorage.clear());
  await button(widget, 'Refresh').click();
  await button(widget, /Sign-in needed/).click();
  expect(await page.getByRole('alert').innerText()).toMatch(/^Sign-in needed\s+Sign in, or paste a token/);
  await field(page, 'Long-lived access token').fill(inject('homeAssistant').userToken);
  await button(page, 'Save').click();
  await text(widget, /^updated just now/).waitFor();
  expect(await button(widget, /Sign-in needed/).count()).toBe(0);
});
