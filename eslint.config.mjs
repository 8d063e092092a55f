import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The folders of `src`. Each imports only from those after it, and `app` from all. */
const LAYERS = [
  'screens',
  'widget',
  'dashboard',
  'cards',
  'entities',
  'scene',
  'snapshot',
  'home-assistant',
  'demo',
  'storage',
  'i18n',
  'platform',
];

const TESTS = ['**/*.test.{ts,tsx}'];

/** @param {string} layer */
function importRules(layer) {
  const above = LAYERS.slice(0, Math.max(0, LAYERS.indexOf(layer)));
  // The demo home offers the client's kind of socket.
  const exception = layer === 'demo' ? '(?!home-assistant/socket$)' : '';
  const patterns = [
    { regex: '^node:|^(\\.\\./)+(tools|e2e)/', message: 'A phone has neither Node nor the tools.' },
    { regex: `^(\\.\\./)+(${[...above, 'app'].join('|')})/`, message: 'Import another layer as @/….' },
    ...above.map((upper) => ({
      regex: `^@/${exception}${upper}(/|$)`,
      message: `${layer} lies below ${upper}, and imports point down only.`,
    })),
    ...(exception ? [{ regex: '^@/home-assistant/socket$', allowTypeImports: true }] : []),
  ];
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const message = 'Hermes, the JavaScript engine on Android, lacks it.';
const missingFromHermes = [
  ...['toSorted', 'isWellFormed', 'toWellFormed'].map((property) => ({ property, message })),
  ...Object.entries({
    Intl: [
      'PluralRules',
      'RelativeTimeFormat',
      'DisplayNames',
      'ListFormat',
      'Segmenter',
      'DurationFormat',
      'Locale',
    ],
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property, message }))),
];

export default defineConfig(
  globalIgnores(['.cache', '.expo', 'android', 'ios', '**/dist', 'expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,src/screens}/**/*.{ts,tsx}', 'src/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', 'src/platform/browser/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'sessionStorage', 'WebAssembly'].map((name) => ({
          name,
          message,
        })),
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], rules: importRules('app') },
  LAYERS.map((layer) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: importRules(layer),
  })),
);
