import { digest } from '@/digest';
import * as v from '@/libraries/valibot';
import { memoSchema } from './memo';

const chosenCardSchema = v.object({
  /** One that the dashboard's config holds. */
  card: memoSchema,
  /** The one that is meant, of those that the card makes from a template or a filter. */
  part: v.optional(memoSchema),
});

/** What a widget shows in place of a whole view, in the owner's order. */
export const contentSchema = v.union([
  v.object({
    kind: v.literal('cards'),
    /** Names the choice, and stays when its memos are renewed. */
    id: v.string(),
    cards: v.array(chosenCardSchema),
  }),
  v.object({ kind: v.literal('devices'), entityIds: v.array(v.string()) }),
]);

export type ChosenCard = v.InferOutput<typeof chosenCardSchema>;
export type Content = v.InferOutput<typeof contentSchema>;
export type CardsContent = Extract<Content, { kind: 'cards' }>;

export function cardsContent(cards: ChosenCard[]): CardsContent {
  return { kind: 'cards', id: digest(JSON.stringify(cards)), cards };
}
