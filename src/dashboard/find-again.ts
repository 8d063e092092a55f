// Views, sections and cards have no ids. Each is remembered as a memo, and found again after edits by
// its path, title and content. Where that leaves doubt, nothing is found.
import type { RawConfig } from '@/cards/core/card';
import { digest } from '@/digest';
import type { Environment } from '@/entities/environment';
import { remembered } from '@/remembered';
import type { Memo } from '@/storage/memo';
import { match, memoOf, untouched, type Lineup } from './matching';
import { titleOf, type Section } from './sections';
import { compare, difference, readSketch, sketchOf, type Sketch } from './sketch';
import { addressOf, cardTraits, contentTraits, neighboursOf } from './traits';
import { cardsOf, isIn, type ViewCard } from './view-cards';
import type { View } from './views';

export function rememberView(view: View, views: View[]): Memo {
  return noteHidden(memoOf(view, viewLineup(views)), view);
}

export function findViewAgain(memo: Memo, views: View[]): View | undefined {
  // Every draw asks, and most views can be told without reading their cards.
  const before = readSketch(memo.sketch);
  const named = views.find((view) => {
    if (view.key !== memo.key) return false;
    const after = sketchOf({ ...namesOf(view), subjects: [], details: [], place: [], whole: '' });
    const names = (['address', 'title'] as const).map((name) => [before[name], after[name]] as const);
    // The only view of a dashboard has no other to be mixed up with.
    const isOnly = views.length === 1 && memo.rivals.length === 0;
    return names.every(([was, is]) => difference(was, is) === 0 && (isOnly || is.length > 0));
  });
  const view = named ?? match(memo, viewLineup(views));
  return view && mayShow(view, memo) ? view : undefined;
}

export function rememberSection(section: Section, sections: Section[]): Memo {
  return memoOf(section, sectionLineup(sections));
}

export function findSectionAgain(memo: Memo, sections: Section[]): Section | undefined {
  return match(memo, sectionLineup(sections));
}

/** `card` is one of `cardsOf` a view among `views`. */
export function rememberCard(card: ViewCard, views: View[], env: Environment): Memo {
  const address = addressOf(card.config);
  const lineup = cardLineup(card.key, address && digest(address), views, env);
  return noteHidden(memoOf(card, lineup), card.view);
}

/** In any view of the dashboard, and at any depth. */
export function findCardAgain(memo: Memo, views: View[], env: Environment): ViewCard | undefined {
  const own = views.filter((view) => isIn(view, memo.key));
  const [address] = readSketch(memo.sketch).address;
  const among = (some: View[]): Lineup<ViewCard> => cardLineup(memo.key, address, some, env);
  const card = untouched(memo, among(own)) ?? match(memo, among(views));
  return card && mayShow(card.view, memo) ? card : undefined;
}

function noteHidden(memo: Memo, view: View): Memo {
  return view.isVisible ? memo : { ...memo, wasHidden: true };
}

function mayShow(view: View, memo: Memo): boolean {
  return view.isVisible || memo.wasHidden === true;
}

const viewSketches = new WeakMap<RawConfig, Sketch>();

function namesOf({ ownPath, hash, title }: View): { address?: string; title?: string } {
  return { address: hash ? (ownPath ?? '') + hash : ownPath, title };
}

function viewLineup(views: View[]): Lineup<View> {
  const sketch = (view: View): Sketch =>
    remembered(viewSketches, view.config, () =>
      sketchOf({ ...namesOf(view), ...contentTraits(view.config), place: [] }),
    );
  // One config can stand in a dashboard twice, and a sketch stands for one thing.
  return { items: views, config: ({ config }) => config, sketch: (view) => ({ ...sketch(view) }), ...GROUPS };
}

function sectionLineup(sections: Section[]): Lineup<Section> {
  const configs = sections.map(({ stored }) => stored);
  const sketch = (section: Section): Sketch =>
    sketchOf({
      // A generated section's cards change from hour to hour.
      ...contentTraits(section.stored),
      address: section.strategy,
      title: section.title,
      place: neighboursOf(configs, sections.indexOf(section)),
    });
  return { items: sections, config: ({ stored }) => stored, sketch, ...GROUPS };
}

const cardSketches = new WeakMap<unknown[], Map<string, Sketch>>();

/**
 * Only the card's own view is generated, since all that a strategy reads is fetched. `address` is a digest,
 * and cards for another are left out.
 */
function cardLineup(
  key: string,
  address: string | undefined,
  views: View[],
  env: Environment,
): Lineup<ViewCard> {
  const sketch = ({ key: own, config, view, holders, siblings, at }: ViewCard): Sketch =>
    remembered(
      remembered(cardSketches, siblings, () => new Map()),
      own,
      () => {
        // A heading gives its section the title, which would change along with it.
        const within = holders.map(
          (holder) => `${String(holder.type)} ${config.type === 'heading' ? '' : titleOf(holder)}`,
        );
        return sketchOf({
          ...cardTraits(config),
          place: [view.key, ...within, ...neighboursOf(siblings, at)],
        });
      },
    );
  const items = views
    .flatMap((view) => cardsOf(view, isIn(view, key) ? env : undefined))
    .filter(({ config }) => {
      const its = addressOf(config);
      return !address || !its || digest(its) === address;
    });
  return {
    items,
    config: ({ config }) => config,
    sketch,
    couldBecome: couldBecomeCard,
    isRival: isRivalCard,
  };
}

const GROUPS = { couldBecome: couldBecomeGroup, isRival: () => true };

const shares = (one: string[], other: string[]): boolean => one.some((each) => other.includes(each));

/** Things have been added, or a few taken away. An exchange of many is another room with a card in common. */
function keepsSubjects(before: Sketch, after: Sketch): boolean {
  const { kept, lost, gained } = compare(before.subjects, after.subjects);
  return kept > 0 && kept >= lost && kept > 2 * Math.min(lost, gained);
}

/** For what shows no entity, such as a note. */
function keepsDetails(before: Sketch, after: Sketch): boolean {
  const { kept, lost } = compare(before.details, after.details);
  return before.subjects.length === 0 && kept > lost;
}

/** A view or a section. */
function couldBecomeGroup(before: Sketch, after: Sketch): boolean {
  const isSameTitle = difference(before.title, after.title) === 0;
  const isOtherRoom =
    before.subjects.length > 0 && after.subjects.length > 0 && !shares(before.subjects, after.subjects);
  if (shares(before.address, after.address)) return isSameTitle || !isOtherRoom;
  const isSameAddress = difference(before.address, after.address) === 0;
  return (
    (shares(before.title, after.title) && (isSameAddress || !isOtherRoom)) ||
    shares(before.whole, after.whole) ||
    keepsSubjects(before, after) ||
    keepsDetails(before, after)
  );
}

/** A card for another entity is another card, whatever it is called. */
function couldBecomeCard(before: Sketch, after: Sketch): boolean {
  if (before.address.length > 0 && after.address.length > 0) return shares(before.address, after.address);
  if (!shares(before.kind, after.kind))
    return before.subjects.length > 0 && difference(before.subjects, after.subjects) === 0;
  const isSameTitle = shares(before.title, after.title);
  const isInPlace = difference(before.place, after.place) === 0;
  if (before.subjects.length === 0)
    return (
      isSameTitle ||
      shares(before.whole, after.whole) ||
      keepsDetails(before, after) ||
      (isInPlace && after.subjects.length === 0)
    );
  const { kept, gained } = compare(before.subjects, after.subjects);
  return isSameTitle || isInPlace ? kept > 0 : keepsSubjects(before, after) && kept >= gained;
}

function isRivalCard(own: Sketch, other: Sketch): boolean {
  const lacksEntity = own.address.length === 0 || other.address.length === 0;
  return couldBecomeCard(own, other) || (lacksEntity && shares(own.kind, other.kind));
}
