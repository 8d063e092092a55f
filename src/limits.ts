/** Each is far above real use. `docs/development/architecture.md` says what happens past it. */
export const LIMITS = {
  /** Of a dashboard's config as JSON. */
  configCharacters: 4_000_000,
  /** Lists and objects inside one another, in a dashboard's config. */
  configDepth: 128,
  /** Of any one list or object in a dashboard's config, such as its views or a card's entities. */
  listItems: 2_000,
  /** Of one view, with nested and generated ones. */
  cards: 5_000,
  /** Cards inside one another. */
  cardDepth: 24,
  /** In dp. */
  cardHeight: 100_000,
  /** Characters of config that card templates and generated lists make. */
  generatedByCard: 600_000,
  generatedInView: 20_000_000,
  markdownCharacters: 20_000,
  /** Quotes, lists, tables and HTML inside one another. */
  markdownDepth: 32,
  pages: 5_000,
  templates: 2_000,
  /** With map tiles. */
  pictures: 300,
  /** All that one view asks the server for besides entities. */
  requests: 4_000,
  /** The views that Android is given for one picture. */
  treeNodes: 5_000,
  /** Stored for one entity's history. */
  historyPoints: 2_400,
  /** Of a picture as it is downloaded. This allows a 5K camera or a 16 MP photo. */
  picturePixels: 17_000_000,
  pictureBytes: 12 * 1024 * 1024,
} as const;

/** The limits that refuse a whole view. The others cost one card, or some detail. */
const VIEW_LIMITS = [
  'configCharacters',
  'configDepth',
  'listItems',
  'cards',
  'pages',
  'templates',
  'pictures',
  'requests',
  'treeNodes',
] as const;

export type ViewLimit = (typeof VIEW_LIMITS)[number];

/** How a widget's `lastError` and its message name a limit. */
export type Excess = `limit/${ViewLimit}`;

export class LimitError extends Error {
  readonly excess: Excess;

  constructor(limit: ViewLimit) {
    super(`Over the limit of ${LIMITS[limit]} for ${limit}.`);
    this.excess = `limit/${limit}`;
  }
}

export function enforce(limit: ViewLimit, amount: number): void {
  if (amount > LIMITS[limit]) throw new LimitError(limit);
}

export function limitOf(excess: Excess): ViewLimit {
  return excess.slice('limit/'.length) as ViewLimit;
}

export function isExcess(cause: string | null): cause is Excess {
  return VIEW_LIMITS.some((limit) => cause === `limit/${limit}`);
}
