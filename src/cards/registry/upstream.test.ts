import { expect, test } from 'vitest';
import { wordsOf } from '@/cards/core/declared-options';
import { customCards } from './custom';
import { customBadges, customRows } from './custom-parts';

const kinds = [customCards, customRows, customBadges].flatMap((family) => Object.entries(family));

function declaredTwice({ followed, style, unsupported, nested = {} }) {
  const names = [followed, style, unsupported].flatMap((list) => [...new Set(wordsOf(list))]);
  return [
    ...names.filter((name, at) => names.indexOf(name) < at),
    ...Object.values(nested).flatMap(declaredTwice),
  ];
}

test.each(kinds)('%s names its real card and release, and declares no option in two ways', (_, kind) => {
  const { project, release, options } = kind().upstream;
  expect(project).toMatch(/^[\w.-]+\/[\w.-]+$/);
  expect(release).toMatch(/^(\d|[\da-f]{7})/);
  expect(declaredTwice(options)).toEqual([]);
});
