import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sectionBackdrop } from '@/cards/kit/layout/section';
import { cardKind } from '@/cards/registry';
import { createCardContext } from '@/cards/registry/resolve-card';
import { testContext, testHome } from '@/cards/testing';
import { paletteColor } from '@/entities/palette';
import { contrast } from '@/scene/color';
import { themeFrom } from '@/scene/server-theme';
import { darkTheme, lightTheme } from '@/scene/theme';
import { frontendData } from '@/snapshot/resources/dashboards';
import { serverThemes } from '@/snapshot/resources/themes';
import { viewTheme } from './view-theme';

const themes = {
  Both: {
    shared: { 'primary-color': '#110000' },
    light: { 'accent-color': '#000001' },
    dark: { 'accent-color': '#000002' },
  },
  Day: { shared: { 'primary-color': '#220000' } },
  Night: { shared: { 'primary-color': '#330000' }, dark: {} },
  Paper: {
    shared: {
      brand: '#fff8e7',
      'card-background-color': 'var(--brand)',
      'primary-text-color': '#3b2f1e',
      'state-switch-active-color': '#00aa55',
      'state-switch-on-color': '#22ddff',
      'state-icon-color': '#008800',
    },
  },
  Green: { shared: { brand: '#e0ffe0', 'amber-color': '#ff00ff' } },
  Unlit: { shared: {}, dark: { 'accent-color': '#000003' } },
  Defaults: {
    shared: {
      'ha-card-background': 'var(--secondary-background-color)',
      'state-icon-color': 'var(--red-color)',
      'accent-color': 'var(--success-color)',
    },
  },
  Tokens: { shared: { 'ha-color-primary-40': '#7a00cc', 'ha-color-text-primary': '#402000' } },
};

function themeOf({ server = {}, user = {}, view = '' as unknown, dark = false, insists = false }) {
  const resources = [
    [serverThemes, { themes, ...server }],
    [frontendData('user', 'theme'), user],
  ] as never;
  return viewTheme(testHome({ resources }), view, { mode: dark ? 'dark' : 'light', insists });
}

test.each([
  ['no theme', {}, lightTheme],
  ['no theme in the dark', { dark: true }, darkTheme],
  [
    'the default',
    { server: { default_theme: 'Both' } },
    { primary: '#110000', accent: '#000001', mode: 'light' },
  ],
  ['its dark mode', { server: { default_theme: 'Both' }, dark: true }, { accent: '#000002', mode: 'dark' }],
  [
    'the dark default',
    { server: { default_theme: 'Day', default_dark_theme: 'Night' }, dark: true },
    { primary: '#330000' },
  ],
  ["the user's", { server: { default_theme: 'Both' }, user: { theme: 'Day' } }, { primary: '#220000' }],
  ["the user's colours", { user: { theme: 'default', primaryColor: '#440000' } }, { primary: '#440000' }],
  [
    "the view's over the user's",
    { user: { theme: 'Both' }, view: 'Day' },
    { primary: '#220000', accent: '#000001' },
  ],
  ["a card's over the view's", { view: ['Both', 'Day', 'Gone'] }, { primary: '#220000', accent: '#000001' }],
  ['one without a dark mode', { user: { theme: 'Day' }, dark: true }, { mode: 'light' }],
  ['one with only a dark mode', { user: { theme: 'Night' } }, { mode: 'dark' }],
  [
    'a widget set to dark',
    { user: { theme: 'Day' }, dark: true, insists: true },
    { mode: 'dark', primary: '#220000' },
  ],
  ['a name that is gone', { user: { theme: 'constructor' }, view: 'Gone' }, lightTheme],
])('%s', (_, given, expected) => expect(themeOf(given)).toMatchObject(expected));

describe('as in the frontend', () => {
  const colorsOf = (given: Parameters<typeof themeOf>[0]) => {
    const theme = themeOf(given);
    const [active, on, icon] = ['switch-active', 'switch-on', 'icon'].map((name) =>
      paletteColor(theme, `state-${name}`),
    );
    return { ...theme, active, on, icon };
  };

  test.each([
    [
      'an inner theme sets text and default state colours back, and keeps the rest',
      { view: ['Paper', 'Green'] },
      { text: lightTheme.text, active: '#ff00ff', on: '#22ddff', icon: '#008800' },
    ],
    ['a reference is resolved where it is set', { view: ['Paper', 'Green'] }, { card: '#fff8e7' }],
    [
      'in the dark it sets the grounds back too',
      { view: ['Paper', 'Green'], dark: true },
      { card: darkTheme.card },
    ],
    ['and so does a name that is gone', { view: ['Paper', 'Gone'], dark: true }, { card: darkTheme.card }],
    ['which does nothing in the light', { view: ['Paper', 'Gone'] }, { text: '#3b2f1e' }],
    ['nor does a theme with nothing for the light', { view: ['Paper', 'Unlit'] }, { text: '#3b2f1e' }],
    [
      'a theme can refer to defaults',
      { view: 'Defaults' },
      { card: '#e5e5e5', icon: '#f44336', accent: lightTheme.success },
    ],
    ['and to dark ones', { view: 'Defaults', dark: true }, { card: '#282828' }],
    ['design tokens colour text and accents', { view: 'Tokens' }, { primary: '#7a00cc', text: '#402000' }],
    ['but no text in the dark', { view: 'Tokens', dark: true }, { primary: '#7a00cc', text: darkTheme.text }],
    ['a picked colour tints icons', { user: { primaryColor: '#cc0066' } }, { icon: '#95003c' }],
    [
      'it holds in a theme that has none',
      { user: { theme: 'Green', primaryColor: '#cc0066' } },
      { primary: '#cc0066' },
    ],
    [
      'and gives way in one that has',
      { user: { theme: 'Tokens', primaryColor: '#cc0066' } },
      { primary: '#7a00cc', icon: '#44739e' },
    ],
  ])('%s', (_, given, expected) => expect(colorsOf(given)).toMatchObject(expected));

  test.each([
    ['entities', true],
    ['sensor', true],
    ['custom:bubble-card', true],
    ['tile', false],
    ['history-graph', false],
    ['vertical-stack', false],
  ])('whether the type %s takes a theme: %s', (type, takes) => {
    expect(cardKind(type).takesTheme ?? false).toBe(takes);
  });
});

test('references, fallbacks and channels are followed, and loops are not', () => {
  const css = {
    brand: '#102030',
    'primary-color': 'var(--alias)',
    alias: 'var(--brand)',
    'accent-color': 'var(--gone, rgb(1, 2, 3))',
    'divider-color': 'rgba(var(--rgb-brand), 0.2)',
    'error-color': 'var(--error-color) var(--error-color)',
    'ha-card-border-radius': '4px',
  };
  const expected = {
    primary: '#102030',
    accent: '#010203',
    divider: '#10203033',
    error: lightTheme.error,
    cardRadius: 4,
  };
  expect(themeFrom(css, lightTheme)).toMatchObject(expected);
});

test('text is legible on cards and background in any theme', () => {
  const color = fc.option(fc.stringMatching(/^#[0-9a-f]{6}([0-9a-f]{2})?$/), { nil: 'url(x)' });
  const names = [
    'primary-background-color',
    'card-background-color',
    'primary-text-color',
    'secondary-text-color',
  ];
  const property = fc.property(fc.record(Object.fromEntries(names.map((name) => [name, color]))), (css) => {
    const { text, secondaryText, card, background } = themeFrom(css, lightTheme);
    const contrasts = [text, secondaryText].flatMap((ink) => [
      contrast(ink, card),
      contrast(ink, background),
    ]);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('a section whose theme is dark on a light view brings its own ground, and any other none', () => {
  const context = createCardContext(
    testContext({}, { themeWith: ([name]) => (name === 'Night' ? darkTheme : { ...lightTheme }) }),
  );
  expect(sectionBackdrop({ theme: 'Night' }, context)?.fill).toBe(darkTheme.background);
  expect(sectionBackdrop({ theme: 'Day' }, context)).toBeUndefined();
});
