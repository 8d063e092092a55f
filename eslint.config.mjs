import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The folders of `src`. Each imports only from those after it, and `app` from all. */
const LAYERS = [
  'screens',
  'demo',
  'widget',
  'dashboard',
  'cards',
  'entities',
  'scene',
  'snapshot',
  'home-assistant',
  'storage',
  'i18n',
  'platform',
];

/** Each is imported through its file in `src/libraries`, which the bundle holds without what is unused. */
const SHAKEN =
  'valibot|d3-array|d3-scale|d3-shape|es-toolkit|domhandler|htmlparser2|make-plural.*|home-assistant-js-websocket';

const TESTS = ['**/*.test.{ts,tsx}'];

/** The folders of `src/cards`. Each imports only from those of an earlier group. */
const CARD_LAYERS = [
  ['core'],
  ['kit'],
  ['features', 'badges', 'rows'],
  ['built-in'],
  ['custom'],
  ['registry'],
];
/** Any path into a card's folder but its public entry, the file of the folder's name. */
const INSIDES = '^@/cards/(built-in|custom)/(?!shared/)([^/]+)/(?!\\2$)';

/** @param {string} folder */
function cardPatterns(folder) {
  const refused = CARD_LAYERS.slice(CARD_LAYERS.findIndex((group) => group.includes(folder))).flat();
  const others = refused.filter((other) => other !== folder);
  return [
    { regex: `^@/cards/(${others.join('|')})(/|$)`, message: `${folder} may not import from there.` },
    { regex: `^(\\.\\./)+(${CARD_LAYERS.flat().join('|')})(/|$)`, message: 'Import it as @/cards/….' },
    { regex: '^@/cards/custom/(?!shared/)', message: 'What two projects use belongs in custom/shared.' },
    { regex: INSIDES, message: 'Wrap a card through its public entry, or move the part to the kit.' },
  ];
}

/**
 * @param {string} layer
 * @param {{ regex: string, message: string }[]} more
 */
function importRules(layer, more = []) {
  const above = LAYERS.slice(0, Math.max(0, LAYERS.indexOf(layer)));
  const patterns = [
    ...more,
    { regex: `^(${SHAKEN})$`, message: 'Import it from @/libraries.' },
    { regex: '^node:|^(\\.\\./)+(tools|e2e)/', message: 'A phone has neither Node nor the tools.' },
    { regex: `^(\\.\\./)+(${[...above, 'app'].join('|')})/`, message: 'Import another layer as @/….' },
    ...above.map((upper) => ({
      regex: `^@/${upper}(/|$)`,
      message: `${layer} lies below ${upper}, and imports point down only.`,
    })),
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

const gateMessage = 'The network is reached only through src/home-assistant/http.ts and network.ts.';
const NETWORK_GLOBALS = [
  'fetch',
  'WebSocket',
  'XMLHttpRequest',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
];
const NETWORK_MODULES = String.raw`^(expo\u002Ffetch|axios|ky|react-native-webview|expo-(image|web-browser|video|audio|asset)|expo-file-system\u002Flegacy)$`;
const NETWORK_SEAMS = String.raw`platform\u002F(http|socket)(\.web)?$`;

/** @param {string} pattern */
const importsOf = (pattern) =>
  `:matches(ImportDeclaration[importKind!=type], ExportNamedDeclaration, ExportAllDeclaration, ImportExpression) > Literal[value=/${pattern}/], CallExpression[callee.name=require] > Literal[value=/${pattern}/]`;

/** The ways to the network. Each file of the gate may use the one that it is there for. */
const networkWays = {
  global: `Identifier[name=/^(${NETWORK_GLOBALS.join('|')})$/]:not(:matches(Property, TSMethodSignature, TSPropertySignature) > .key, MemberExpression > .property, TSTypeReference > .typeName)`,
  property: `MemberExpression[object.name=/^(globalThis|global|window|self)$/][property.name=/^(${NETWORK_GLOBALS.join('|')})$/]`,
  transfer:
    'MemberExpression[property.name=/^(sendBeacon|prefetch|downloadFileAsync|downloadAsync|uploadAsync|createDownloadTask|createUploadTask)$/]',
  module: importsOf(NETWORK_MODULES),
  seam: importsOf(NETWORK_SEAMS),
  ownSocket:
    'ImportDeclaration[source.value=home-assistant-js-websocket][importKind!=type] > ImportSpecifier[importKind!=type][imported.name!=Connection], ExportNamedDeclaration[source.value=home-assistant-js-websocket][exportKind!=type] > ExportSpecifier[exportKind!=type][local.name!=Connection]',
};

/** @param {(keyof typeof networkWays)[]} allowed */
function networkRules(...allowed) {
  const refused = Object.entries(networkWays).filter(([way]) => !allowed.includes(way));
  return {
    'no-restricted-syntax': ['error', ...refused.map(([, selector]) => ({ selector, message: gateMessage }))],
  };
}

export default defineConfig(
  globalIgnores(['.cache', '.expo', 'src/scene/glyph-parts', 'android', 'ios', '**/dist', 'expo-env.d.ts']),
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
  { files: ['index*.ts', '{app,src}/**/*.{ts,tsx}'], ignores: TESTS, rules: networkRules() },
  { files: ['src/platform/{http,socket}{,.web}.ts'], rules: networkRules('global', 'property', 'module') },
  { files: ['src/platform/WebPage.tsx'], rules: networkRules('module') },
  { files: ['src/home-assistant/{http,network}.ts'], rules: networkRules('seam', 'global') },
  { files: ['app/**/*.{ts,tsx}'], rules: importRules('app') },
  LAYERS.map((layer) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: importRules(
      layer,
      layer === 'cards' ? [] : [{ regex: INSIDES, message: 'Use its public entry.' }],
    ),
  })),
  CARD_LAYERS.slice(0, -1)
    .flat()
    .map((folder) => ({
      files: [`src/cards/${folder}/**/*.ts`],
      ignores: [...TESTS, '**/testing.ts'],
      rules: importRules('cards', cardPatterns(folder)),
    })),
  {
    files: ['src/cards/{built-in,custom}/*/*.ts'],
    ignores: [...TESTS, '**/testing.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./', message: 'Import it as @/cards/….' }] },
      ],
    },
  },
);
