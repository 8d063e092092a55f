import { expect, test } from 'vitest';
import { languageNames } from '@/i18n/languages';
import { stateWordIn, stateWordsOf } from './state-words';

test.each(Object.keys(languageNames))('%s has a word for each English one', (language) => {
  expect(stateWordsOf(language)).toHaveLength(stateWordsOf('en').length);
});

test('a regional code finds its language, and other states stay English', () => {
  expect(['Off', 'Jammed'].map((word) => stateWordIn('zh-Hans', word))).toEqual(['关', 'Jammed']);
});
