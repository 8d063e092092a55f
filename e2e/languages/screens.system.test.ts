import { expect, test } from 'vitest';
import { translatorFor } from '@/i18n/translator';
import { field } from '../app/steps';
import { button, setUpVisits, text } from '../app/visitor';

const visit = setUpVisits();

/** Runs in the page: the words that leave the screen's sides, or are cut short by their own box. */
function clippedWords() {
  return [...document.querySelectorAll('div, span, h1, h2, button, label')]
    .filter((element) => element.checkVisibility() && element.children.length === 0)
    .filter((element) => /\p{L}/u.test(element.textContent) && !element.closest('[role=group], [role=img]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const hides = getComputedStyle(element).overflow !== 'visible';
      const spills =
        element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
      return left < -1 || right > innerWidth + 1 || (hides && spills);
    })
    .map((element) => element.textContent);
}

test.each(['en', 'de', 'ar', 'ja', 'hi'])(
  'no screen clips its words on a small phone: %s',
  async (language) => {
    const t = translatorFor(language);
    const page = await visit('/', { locale: language, viewport: { width: 360, height: 740 } });
    const clipped = [];
    let count = 0;
    async function look(name, sign) {
      await text(page, sign).first().waitFor();
      await page.evaluate(() => document.fonts.ready);
      const path = `.cache/languages/${language}-${String(++count).padStart(2, '0')}-${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
      clipped.push(...(await page.evaluate(clippedWords)).map((words) => `${name}: ${words}`));
    }
    const press = (words) => text(page, words).last().click();
    const scrollTo = (words) => text(page, words).last().scrollIntoViewIfNeeded();

    await look('welcome', t('app.welcome.title'));
    await press(t('app.accounts.add'));
    await press(t('app.account.headers.show'));
    await press(t('app.save'));
    await look('new-account', t('app.account.errors.address'));

    await page.goto('/');
    await press(t('app.accounts.tryDemo'));
    await text(page, t('app.accounts.builtIn')).waitFor();
    await press(t('app.widgets.add'));
    await look('configure', t('app.configure.allDrawn'));
    await press(t('app.appearance.title'));
    await scrollTo(t('app.appearance.iconOnlyHint'));
    await look('appearance', t('app.appearance.iconOnlyHint'));
    await press(t('app.save'));
    await text(page, t('app.appearance.title')).waitFor({ state: 'detached' });
    await page.goto('/home-screen');
    await look('home-screen', 'Living room');

    await page.goto('/');
    await look('accounts', t('app.accounts.builtIn'));
    await press(t('app.accounts.demoName'));
    await press(t('app.account.test'));
    await look('account', t('app.status.ok'));
    await button(page, t('app.account.delete.action')).click();
    await look('in-use', t('app.account.inUse.title'));

    await page.goto('/widgets');
    await look('widgets', t('app.widgets.updated'));
    await press(t('app.widgets.remove.action'));
    await look('remove', t('app.widgets.remove.text'));

    for (const [name, path, sign] of [
      ['dashboard', '/dashboard/1', 'Living room'],
      ['diagnostics', '/settings/diagnostics', t('app.settings.diagnostics.copy')],
      ['licences', '/settings/licences', t('app.settings.about.licences')],
      ['not-found', '/nowhere', t('app.notFound.text')],
      ['settings', '/settings', t('app.settings.language')],
    ]) {
      await page.goto(path);
      await look(name, sign);
    }
    await scrollTo(t('app.settings.diagnostics.title'));
    await look('about', t('app.settings.about.privacy'));
    expect(clipped).toEqual([]);
  },
  240_000,
);

test('the longest name of an account is not clipped', async () => {
  const name = 'W'.repeat(40);
  const page = await visit('/', { viewport: { width: 360, height: 740 } });
  for (const step of ['Try demo', /^Demo home/]) await button(page, step).click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await text(page, name).waitFor();
  expect(await page.evaluate(clippedWords)).toEqual([]);
});

test('the check notices a word that its box cuts off', async () => {
  const page = await visit('/');
  await page.setContent('<div style="width: 20px; overflow: hidden">Zugangsproxy</div>');
  expect(await page.evaluate(clippedWords)).toEqual(['Zugangsproxy']);
});
