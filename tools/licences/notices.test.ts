import { expect, test } from 'vitest';
import { collectNotices, shippedPackages } from './notices.cjs';

const notices = collectNotices();
const textOf = (name) => notices.find(({ packages }) => packages.includes(name))?.paragraphs.join('\n');

test('every shipped package has the terms of its licence', () => {
  const names = shippedPackages().map((folder) => folder.split('/node_modules/').at(-1));
  const terms = /Permission (is hereby granted|to use)|Redistribution and use|Apache License/;
  expect(names.filter((name) => !terms.test(textOf(name) ?? ''))).toEqual([]);
});

test.each([
  ['@expo-google-fonts/roboto', /SIL OPEN FONT LICENSE/],
  ['Material Design Icons, by Pictogrammers', /Apache License Version 2.0/],
  ['expo-router', /Copyright .*650 Industries/],
  ['react-native-mmkv', /^Copyright \(c\) Marc Rousavy\n/],
])('the notice of %s matches %s', (name, pattern) => {
  expect(textOf(name)).toMatch(pattern);
});
