import { format, resolveConfig } from 'prettier';
import { featureTypes } from '@/cards/features/draw-feature';
import { badgeTypes, cardTypes, rowTypes } from '@/cards/registry';
import { CARDS_LEFT_TO_SERVER } from '@/cards/registry/left-to-server';

export const CARDS_PAGE = 'docs/cards.md';

const GENERATED = /(?<=<!-- npm run docs writes this table\. -->\n)[^]*(?=<!-- End of the table\. -->)/;
const CUSTOM = 'custom:';

function table(): string {
  const kinds = { cards: cardTypes(), features: featureTypes(), rows: rowTypes(), badges: badgeTypes() };
  const drawn = Object.entries(kinds).flatMap(([kind, types]): [string, string[]][] => [
    [`Built-in ${kind}`, types.filter((type) => !type.startsWith(CUSTOM))],
    [
      `Custom ${kind}`,
      types.filter((type) => type.startsWith(CUSTOM)).map((type) => type.slice(CUSTOM.length)),
    ],
  ]);
  return [
    '| Kind | Types |',
    '|-|-|',
    ...drawn
      .filter(([, types]) => types.length > 0)
      .map(([kind, types]) => `| ${kind} (${types.length}) | \`${types.sort().join('`, `')}\` |`),
    ...Object.entries(CARDS_LEFT_TO_SERVER).map(
      ([type, why]) => `| Left to the server | \`${type}\`: ${why} |`,
    ),
  ].join('\n');
}

/** The page with its table made anew from the registries. */
export async function withCardTable(page: string): Promise<string> {
  if (!GENERATED.test(page)) throw new Error(`${CARDS_PAGE} has lost the comments around its table.`);
  // Prettier would pad every row to the longest, which runs to a thousand characters.
  const filled = page.replace(GENERATED, () => `\n<!-- prettier-ignore -->\n${table()}\n\n`);
  return format(filled, { ...(await resolveConfig(CARDS_PAGE)), parser: 'markdown' });
}
