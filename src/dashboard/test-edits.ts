// Edits a dashboard as its owner might, and keeps the truth about what has become of each part.
import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';

/** A symbol survives a spread, and is seen neither by JSON nor by the code under test. */
const ID = Symbol('id');

/** A whole number below `count`. */
export type Dice = (count: number) => number;
type Edit = (dashboard: RawConfig, roll: Dice) => void;

export const idOf = (config: object | undefined): unknown => (config as Record<symbol, unknown>)?.[ID];

/** A deep copy, as a refresh would bring. Each mapping keeps its id, or gets one. */
export function withIds<Config>(config: Config): Config {
  if (Array.isArray(config)) return config.map(withIds) as Config;
  if (!isRecord(config)) return config;
  const entries = Object.entries(config).map(([key, value]) => [key, withIds(value)]);
  return { ...Object.fromEntries(entries), [ID]: idOf(config) ?? Symbol() };
}

function listsOf(holder: RawConfig, key: string): RawConfig[][] {
  const lists = ['views', 'sections', 'cards'].filter((each) => Array.isArray(holder[each]));
  return lists.flatMap((each) => {
    const list = holder[each] as RawConfig[];
    return [...(each === key ? [list] : []), ...list.flatMap((child) => listsOf(child, key))];
  });
}

/** An edit of one view, section or card. */
function ofOne(
  key: string,
  edit: (item: RawConfig, list: RawConfig[], roll: Dice, all: RawConfig) => void,
): Edit {
  return (dashboard, roll) => {
    const places = listsOf(dashboard, key).flatMap((list) => list.map((item) => ({ item, list })));
    const place = places[roll(places.length || 1)];
    if (place) edit(place.item, place.list, roll, dashboard);
  };
}

const remove = (item: RawConfig, list: RawConfig[]): unknown => list.splice(list.indexOf(item), 1);
const fresh = (roll: Dice): string => `new_${roll(1_000_000)}`;
const newTile = (roll: Dice): RawConfig => ({ type: 'tile', entity: `light.${fresh(roll)}` });

const moving = (key: string): Edit =>
  ofOne(key, (item, list, roll, dashboard) => {
    remove(item, list);
    const lists = key === 'cards' ? listsOf(dashboard, key) : [list];
    const target = lists[roll(lists.length)] ?? list;
    target.splice(roll(target.length + 1), 0, item);
  });

const addingTo = (key: string): Edit =>
  ofOne(key, (item, _, roll) => listsOf(item, 'cards')[0]?.unshift(newTile(roll)));

/** After any one of these, every view, section and card is still there. */
export const KEEPING_EDITS: Record<string, Edit> = {
  renameView: ofOne('views', (view, _, roll) => (view.title = fresh(roll))),
  changeIcon: ofOne('views', (view, _, roll) => (view.icon = `mdi:${fresh(roll)}`)),
  changePath: ofOne('views', (view, _, roll) => (view.path = fresh(roll))),
  dropPath: ofOne('views', (view) => delete view.path),
  moveView: moving('views'),
  addView: ofOne('views', (_, list, roll) => list.unshift({ title: fresh(roll), cards: [newTile(roll)] })),
  addToView: addingTo('views'),
  addToSection: addingTo('sections'),
  moveSection: moving('sections'),
  renameSection: ofOne('sections', (section, _, roll) => {
    const heading = listsOf(section, 'cards')[0]?.find(({ type }) => type === 'heading');
    if (heading) heading.heading = fresh(roll);
  }),
  renameCard: ofOne('cards', (card, _, roll) => (card.name = fresh(roll))),
  setOption: ofOne('cards', (card, _, roll) => (card.color = fresh(roll))),
  reorderCard: ofOne('cards', (card, list, roll) => {
    remove(card, list);
    list.splice(roll(list.length + 1), 0, card);
  }),
};

export const ALL_EDITS: Record<string, Edit> = {
  ...KEEPING_EDITS,
  moveCard: moving('cards'),
  deleteView: ofOne('views', remove),
  deleteSection: ofOne('sections', remove),
  deleteCard: ofOne('cards', remove),
  takeOverName: ofOne('views', (gone, list, roll) => {
    remove(gone, list);
    const heir = list[roll(list.length || 1)];
    const name = roll(2) ? 'path' : 'title';
    if (heir) heir[name] = gone[name];
  }),
  replaceCard: ofOne('cards', (card, list, roll) => {
    if (card.entity)
      list[list.indexOf(card)] = { ...JSON.parse(JSON.stringify(card)), entity: newTile(roll).entity };
  }),
};

export function edited(dashboard: RawConfig, edits: Edit[], roll: Dice): RawConfig {
  const copy = withIds(dashboard);
  edits.forEach((edit) => edit(copy, roll));
  return withIds(copy);
}
