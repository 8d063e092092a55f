import { beforeAll, expect, inject, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { addServer, changeLauncher, choose, field, firstWidget, placeWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const DASHBOARD = 'app-content-main';
const note = (title) => ({ type: 'markdown', title, content: 'Text' });
const HALL = {
  title: 'Hall',
  badges: [{ type: 'entity', entity: 'sun.sun', name: 'Daylight', show_name: true }],
  cards: [
    { type: 'vertical-stack', cards: [note('Coats'), note('Keys')] },
    { type: 'conditional', conditions: [{ entity: 'sun.sun', state: 'gone' }], card: note('Eclipse') },
  ],
};
const YARD = { title: 'Yard', cards: [note('Roses')] };

async function saveDashboard(path, ...views) {
  const { url, adminToken } = inject('homeAssistant');
  const admin = await connectAdmin(url, adminToken);
  await admin.saveDashboard(path, { views });
  admin.close();
}

beforeAll(() => saveDashboard(DASHBOARD, HALL, YARD));

const kind = (page, name) => page.getByRole('radio', { name });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const chosenNames = async (page) =>
  (await page.getByRole('listitem').allInnerTexts()).map((lines) => lines.split('\n')[0]);

async function newWidget() {
  const page = await visit('/');
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  return page;
}

async function save(page) {
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
}

test('on a generated dashboard, Save alone gives a widget that switches something', async () => {
  const page = await newWidget();
  await text(page, 'It all fits on one page.').waitFor();
  await save(page);
  await button(firstWidget(page), /^Turn o(n|ff) /)
    .first()
    .waitFor();
});

test('three taps and Save give a widget of one device', async () => {
  const page = await newWidget();
  await text(page, 'It all fits on one page.').waitFor();
  await kind(page, 'Chosen devices').click();
  await field(page, 'Search by name or room').fill('LIGHT bédroom');
  await checkbox(page, /^Bed Light/).click();
  expect(await checkbox(page, /^Kitchen Lights/).count()).toBe(0);
  await button(page, 'Done (1)').click();
  await save(page);
  expect((await storedRecord(page, 'widget/1')).content).toEqual({
    kind: 'devices',
    entityIds: ['light.bed_light'],
  });
});

test('cards are ticked in two views, put in order, and copied to another widget', async () => {
  const page = await newWidget();
  await choose(page, 'Dashboard', DASHBOARD);
  await button(page, 'View: Hall').waitFor();
  await kind(page, 'Chosen cards').click();
  await checkbox(page, 'Keys').click();
  await checkbox(page, 'Eclipse').click();
  await choose(page, 'View', 'Yard');
  await checkbox(page, 'Roses').click();
  await button(page, 'Done (3)').click();
  await button(page, 'Move Roses up').click();
  await button(page, 'Move Keys down').click();
  expect(await chosenNames(page)).toEqual(['Roses', 'Keys', 'Eclipse']);
  await save(page);
  await text(firstWidget(page), 'Roses').waitFor();
  expect(await text(firstWidget(page), /^(Coats|Keys|Eclipse|Roses)$/).allInnerTexts()).toEqual([
    'Roses',
    'Keys',
  ]);

  await button(page, 'Open app').click();
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Copy another widget', 'Roses, Keys, Eclipse');
  await button(page, 'Choose cards').click();
  await checkbox(page, 'Roses').uncheck();
  await button(page, 'Done (2)').click();
  expect(await chosenNames(page)).toEqual(['Keys', 'Eclipse']);
});

test('set-up says which size would hold what does not fit', async () => {
  const page = await visit('/');
  await text(await placeWidget(page, DASHBOARD, 'Yard'), 'Roses').waitFor();
  await changeLauncher(page, ([widget]) => [{ ...widget, width: 170, height: 80 }]);
  await page.goto('/configure/1');
  await kind(page, 'Chosen devices').click();
  await field(page, 'Search by name or room').fill('light.');
  for (const name of [/^Bed Light/, /^Ceiling Lights/, /^Kitchen Lights/]) await checkbox(page, name).click();
  await button(page, 'Done (3)').click();
  await text(page, /^A widget 4 cells wide and 1 high would hold it/).waitFor();
});

test('a view’s badges can be left out', async () => {
  const page = await newWidget();
  await choose(page, 'Dashboard', DASHBOARD);
  const badge = text(page.getByRole('img', { name: /^Preview/ }), 'Daylight');
  await badge.waitFor();
  await checkbox(page, 'Badges').click();
  await badge.waitFor({ state: 'detached' });
});

test('a widget whose view is gone is not saved until another is chosen', async () => {
  const path = 'app-content-edited';
  await saveDashboard(path, HALL, YARD);
  const page = await visit('/');
  await text(await placeWidget(page, path, 'Hall'), 'Keys').waitFor();
  await saveDashboard(path, YARD);
  await page.goto('/configure/1');
  await button(page, 'View: Choose').waitFor();
  await button(page, 'Save').click();
  await text(page, 'Choose a view first.').waitFor();
  await choose(page, 'View', 'Yard');
  await save(page);
  await page.goto('/home-screen');
  await text(firstWidget(page), 'Roses').waitFor();
});
