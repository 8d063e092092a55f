import { expect, inject, onTestFinished, test } from 'vitest';
import { languageNames } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { wordsOf } from '@/i18n/locales';
import { walk } from '@/scene/transform';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { createMetroPhone, createPhone } from '../../tools/phone';
import { servedPhone } from '../../tools/phone/served-phone';
import { MADE_UP, useMadeUpEntities } from '../parity/made-up-entities';
import { signedInPhone } from '../setup/signed-in-phone';

const dashboardOf = (...cards) => ({ views: [{ sections: [{ type: 'grid', cards }] }] });
const tile = (entity, ...features) => ({ type: 'tile', entity, features, grid_options: { columns: 12 } });

// The real sun could set while a test runs.
const SUN = `sun.${MADE_UP}words`;
useMadeUpEntities({ [SUN]: ['above_horizon'] });

async function widgetIn(language, ...cards) {
  const served = await servedPhone(dashboardOf(...cards), { settings: { languages: [language] } });
  return { ...served, id: await served.phone.addWidget({ dashboardPath: 'lovelace', height: 900 }) };
}

test("states are in the real server's words for each language, and in the app's where it has none", async () => {
  const server = inject('homeAssistant');
  const admin = await connectAdmin(server.url, server.adminToken);
  onTestFinished(() => admin.close());
  await admin.saveDashboard('state-words', dashboardOf(tile(SUN)));
  const phone = await signedInPhone(server);
  const id = await phone.addWidget({ dashboardPath: 'state-words' });
  const codes = { zh: 'zh-Hans', 'zh-TW': 'zh-Hant', 'pt-BR': 'pt-BR' };
  const seen = new Set();
  const untranslated = [];
  for (const tag of new Set([...Object.keys(languageNames), ...Object.keys(codes)])) {
    phone.settings.languages = [tag];
    await phone.refresh(id);
    const { resources } = await admin.command({
      type: 'frontend/get_translations',
      language: codes[tag] ?? tag,
      category: 'entity_component',
      integration: ['sun'],
    });
    const words = resources['component.sun.entity_component._.state.above_horizon'];
    const isUntranslated = tag !== 'en' && words === 'Above horizon';
    const own = wordsOf(tag.split('-')[0]).entity.state['above-horizon'];
    expect(phone.texts(id), tag).toContain(isUntranslated ? own : words);
    if (isUntranslated) untranslated.push(tag);
    seen.add(words);
  }
  expect(seen.size).toBeGreaterThan(14);
  expect(untranslated).toContain('hi');
});

test('offline, a new language shows at once and states keep their last words', async () => {
  const { phone, home, server, id } = await widgetIn('de', tile('switch.pump'));
  home.setState('switch.pump', 'off');
  await phone.refresh(id);
  phone.app.updateSettings({ language: 'ja' });
  server.setFaults({ refuse: true });
  await phone.refresh(id);
  expect(phone.texts(id)).toContain('Aus');
  expect(phone.texts(id).join()).toContain('オフライン');
  server.setFaults({});
  await phone.refresh(id);
  expect(phone.texts(id)).toContain('オフ');
});

test('Arabic mirrors a slider, but not the transport', async () => {
  const { phone, id } = await widgetIn(
    'ar',
    tile('light.lamp', { type: 'light-brightness' }),
    tile('media_player.speaker', {
      type: 'media-player-playback',
      controls: ['media_previous_track', 'media_next_track'],
    }),
    { type: 'media-control', entity: 'media_player.speaker' },
  );
  const { taps } = phone.report(id);
  const placesOf = (words) => taps.filter(({ label }) => label.includes(words)).map(({ x }) => x);
  const levels = taps.filter(({ label }) => /\d.*[%٪]/.test(label) && label.startsWith('ضبط'));
  const percent = ({ label }) => Number(/\d+/.exec(label)[0]);
  const fromLeft = levels.sort((a, b) => a.x - b.x).map(percent);
  expect(fromLeft[0]).toBeGreaterThan(fromLeft.at(-1));
  const next = placesOf('المقطع التالي');
  expect(placesOf('المقطع السابق').map((x, at) => x < next[at])).toEqual([true, true]);
});

test('in Arabic a reading keeps its sign and unit', async () => {
  const { phone, home, id } = await widgetIn('ar', {
    ...tile('climate.hall'),
    state_content: ['state', 'current_temperature'],
  });
  home.setState('climate.hall', 'heat', { current_temperature: -5 });
  await phone.refresh(id);
  expect(phone.texts(id)).toContain('تدفئة · \u2066-5 °C\u2069');
});

test('a time axis runs from the left in Arabic', async () => {
  const graph = { type: 'history-graph', entities: ['sensor.hall_temperature'], hours_to_show: 24 };
  const { phone, id } = await widgetIn('ar', graph);
  const hours = [];
  walk(phone.report(id).scene.nodes, (node, { x }) => {
    if (/^\d\d:00$/.test(node.text ?? '')) hours.push({ x, text: node.text });
  });
  // The day that ends at the fixed time. Midnight is labelled with its date.
  expect(hours.sort((a, b) => a.x - b.x).map(({ text }) => text)).toEqual(['12:00', '18:00', '06:00']);
});

test.each(Object.keys(languageNames))('plurals are right where Intl has no rules: %s', async (language) => {
  const phone = await createPhone({ settings: { languages: [language] } });
  onTestFinished(() => phone.close());
  const { past } = wordsOf(language).entity;
  for (const count of [0, 1, 2, 3, 5, 11, 21, 22, 100, 1e6]) {
    const sentence = past[`day_${new Intl.PluralRules(language).select(count)}`].replace('{{count}}', count);
    expect(phone.app.currentLocale().t('entity.past.day', { count })).toBe(sentence);
  }
});

test('a sentence uses the digits of the readings beside it', () => {
  const { t } = createLocale('system', { tags: ['ar-EG'], hour12: false, timeZone: 'UTC' });
  expect(t('entity.past.day', { count: 3 })).toBe('قبل ٣ أيام');
});

test('the production bundle loads only its own language, beside English', async () => {
  const { phone: setUp, id } = await widgetIn('ru', tile('switch.pump'));
  setUp.kill();
  const phone = await createMetroPhone({ disk: setUp.disk, settings: { languages: ['ru'] } });
  onTestFinished(() => phone.close());
  await phone.placeWidget({ widgetId: id });
  await phone.refresh(id);
  const files = phone.app.evaluated.flatMap(
    ({ source }) => /locales\/(\w+\/\w+)\.json/.exec(source)?.[1] ?? [],
  );
  expect(files).toContain('ru/widget');
  expect(files.filter((file) => !/^(en\/|ru\/(?!app))/.test(file))).toEqual([]);
}, 600_000);
