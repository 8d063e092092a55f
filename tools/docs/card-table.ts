import { format, resolveConfig } from 'prettier';
import { wordsOf, type Options, type Upstream } from '@/cards/core/declared-options';
import { featureTypes } from '@/cards/features/draw-feature';
import { badgeTypes, cardTypes, rowTypes } from '@/cards/registry';
import { customCards } from '@/cards/registry/custom';
import { customBadges, customRows } from '@/cards/registry/custom-parts';
import { CARDS_LEFT_TO_SERVER } from '@/cards/registry/left-to-server';
import { groupBy, uniq } from '@/libraries/es-toolkit';

export const CARDS_PAGE = 'docs/cards.md';

const GENERATED = /(?<=<!-- npm run docs writes this table\. -->\n)[^]*(?=<!-- End of the table\. -->)/;
const CUSTOM = 'custom:';

const codeList = (names: string[]): string =>
  uniq(names)
    .sort()
    .map((name) => `\`${name}\``)
    .join(', ');

function builtInRows(): string[] {
  const kinds = { Cards: cardTypes(), Features: featureTypes(), Rows: rowTypes(), Badges: badgeTypes() };
  return [
    '| Kind | Types |',
    '|-|-|',
    ...Object.entries(kinds).map(
      ([kind, types]) => `| ${kind} | ${codeList(types.filter((type) => !type.startsWith(CUSTOM)))} |`,
    ),
    ...Object.entries(CARDS_LEFT_TO_SERVER).map(
      ([type, why]) => `| Left to the server | \`${type}\`: ${why} |`,
    ),
  ];
}

function unsupportedIn({ unsupported, nested = {} }: Options): string[] {
  const inner = Object.entries(nested).flatMap(([key, options]) =>
    unsupportedIn(options).map((name) => `${key}.${name}`),
  );
  return [...wordsOf(unsupported), ...inner];
}

function customProjectRows(): string[] {
  const adapters = [customCards, customRows, customBadges]
    .flatMap((family) => Object.entries<() => object>(family))
    .map(([type, kind]) => ({ type, ...(kind() as { upstream: Upstream }).upstream }))
    .sort((one, other) => (one.type < other.type ? -1 : 1));
  const releases = groupBy(adapters, ({ project, release }) => `${project} ${release}`);
  return [
    '| Types | Project and release | A placeholder with |',
    '|-|-|-|',
    ...Object.entries(releases).map(([release, own]) => {
      const types = codeList(own.map(({ type }) => type.slice(CUSTOM.length)));
      return `| ${types} | ${release} | ${codeList(own.flatMap(({ options }) => unsupportedIn(options)))} |`;
    }),
  ];
}

/** The page with its tables made anew from the registries. */
export async function withCardTable(page: string): Promise<string> {
  if (!GENERATED.test(page)) throw new Error(`${CARDS_PAGE} has lost the comments around its table.`);
  // Prettier would pad every row to the longest, which runs to a thousand characters.
  const table = (rows: string[]): string => `<!-- prettier-ignore -->\n${rows.join('\n')}`;
  const tables = [
    '## Built-in cards',
    table(builtInRows()),
    '## Custom cards',
    'Types are listed without their `custom:`. JavaScript, and some values of other options, make a placeholder too.',
    table(customProjectRows()),
  ];
  const filled = page.replace(GENERATED, () => `\n${tables.join('\n\n')}\n\n`);
  return format(filled, { ...(await resolveConfig(CARDS_PAGE)), parser: 'markdown' });
}
