import { attempt } from 'es-toolkit';
import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { featureTypes } from '@/cards/features/draw-feature';
import { badgeTypes, cardTypes, rowTypes } from '@/cards/registry';
import { nodesOf, testContext, testEntity, testHome } from '@/cards/testing';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import { generatedView } from '@/dashboard/sections';
import { laidOut } from '@/dashboard/testing';
import { viewsOf } from '@/dashboard/views';
import type { SceneNode } from '@/scene/nodes';
import { createTestHome } from '../../tools/demo-server/test-home';
import { Dice } from './dice';
import { entityIds, Inventor } from './invent';
import { ODD_NUMBERS, oddText, oddValue } from './odd-values';
import { attributeNames, demoRecords, recordsIn, strategyTypes } from './vocabulary';

export interface Trial {
  view: RawConfig;
  /** Laid over the demo home's states, by entity id. */
  states?: Record<string, { state?: string; attributes?: RawConfig }>;
  /** What every template renders as, in place of its real result. */
  rendering?: unknown;
  /** `380x500` unless it says otherwise. */
  size?: string;
  cover?: boolean;
  fontScale?: number;
  language?: string;
}

type ViewMaker = (inventor: Inventor, dice: Dice) => RawConfig;

const SIZES = ['110x48', '180x110', '250x180', '380x100', '120x600', '380x500', '748x720', '1280x800'];
const VIEW_TYPES = [
  'sections',
  'masonry',
  'panel',
  'sidebar',
  'custom:grid-layout',
  'custom:vertical-layout',
];
const CONDITIONS = 'state numeric_state screen time location user view_columns and or not sun'.split(' ');
const CARDS_IN_TRIAL = 3;

const demo = createTestHome({ now: () => Date.parse('2026-06-17T12:00:00Z') });
export const entities = entityIds.map((id) =>
  testEntity(id, demo.state(id)?.state ?? '', demo.state(id)?.attributes),
);
const demoCards = demoRecords.filter(({ type }) => cardTypes().includes(String(type)) && type !== 'grid');

function viewOf(dice: Dice, card: () => unknown): RawConfig {
  const cards = Array.from({ length: CARDS_IN_TRIAL }, card);
  return dice.chance(0.6) ? { sections: [{ cards }] } : { cards };
}

/** Most first attempts at some kinds lack an option, and would try nothing but the error card. */
function drawable(type: string, inventor: Inventor, dice: Dice): RawConfig {
  const config = inventor.config({ type });
  const marks = nodesOf(drawn({ cards: [config] }), 'group').map(({ card }) => card?.drawn);
  return marks.includes('native') || dice.chance(0.15) ? config : drawable(type, inventor, dice);
}

/** Drawing a view is what makes its options exist. The trial itself shows what the product does with them. */
function drawn(view: RawConfig): SceneNode[] {
  const draw = (): SceneNode[] =>
    laidOut(generatedView(view, testContext({ entities })), { home: { entities } }).flatMap((placed) =>
      placed.card.draw(placed),
    );
  return attempt(draw)[1] ?? [];
}

/** A copy in which a few options, at any depth, are gone or odd. */
function mutated(config: RawConfig, dice: Dice): RawConfig {
  const copy = structuredClone(config);
  for (const record of dice.some(3, () => dice.pick(recordsIn(copy)))) {
    const key = dice.pick(Object.keys(record).filter((each) => record !== copy || each !== 'type')) ?? 'name';
    record[key] = typeof record[key] === 'number' ? dice.pick(ODD_NUMBERS) : oddValue(dice);
  }
  return copy;
}

const eachOf = (family: string, types: string[], maker: (type: string) => ViewMaker): [string, ViewMaker][] =>
  types.map((type) => [`${family} ${type}`, maker(type)]);

const makers = new Map<string, ViewMaker>([
  ...eachOf(
    'card',
    cardTypes(),
    (type) => (inventor, dice) => viewOf(dice, () => drawable(type, inventor, dice)),
  ),
  ...eachOf(
    'feature',
    featureTypes(),
    (type) => (inventor, dice) =>
      viewOf(dice, () => ({
        type: type === 'area-controls' ? 'area' : 'tile',
        area: 'kitchen',
        entity: inventor.entity(type),
        features_position: dice.pick(['bottom', 'inline']),
        features: [inventor.config({ type })],
      })),
  ),
  ...eachOf('row', rowTypes(), (type) => (inventor, dice) => ({
    cards: [{ type: 'entities', entities: dice.some(6, () => inventor.config({ type })) }],
  })),
  ...eachOf('badge', badgeTypes(), (type) => (inventor, dice) => ({
    badges: dice.some(6, () => inventor.config({ type })),
  })),
  ...eachOf('view', VIEW_TYPES, (type) => (inventor) => inventor.config({ type })),
  ...eachOf('view strategy', strategyTypes('view'), (type) => (inventor) => ({
    strategy: inventor.config({ type }, 0, 'strategies'),
  })),
  ...eachOf('section strategy', strategyTypes('section'), (type) => (inventor) => ({
    sections: [{ strategy: inventor.config({ type }, 0, 'strategies') }],
  })),
  ...eachOf('condition', CONDITIONS, (condition) => (inventor, dice) => ({
    sections: dice.some(4, () => ({
      visibility: [inventor.config({ condition }, 1, condition)],
      cards: [demoCards[0]],
    })),
  })),
  ...eachOf(
    'mutated',
    [...new Set(demoCards.map(({ type }) => String(type)))],
    (type) => (_, dice) =>
      viewOf(dice, () => mutated(dice.pick(demoCards.filter((card) => card.type === type)), dice)),
  ),
  [
    'any JSON',
    (_, dice) => ({ [dice.pick(['cards', 'sections', 'badges'])]: dice.some(8, () => oddValue(dice)) }),
  ],
]);

export const subjects = [...makers.keys()];

export function trialOf(subject: string, round: number): Trial {
  const dice = new Dice([...subject].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) | 0, round));
  const inventor = new Inventor(dice);
  const unread = (makers.get(subject) as ViewMaker)(inventor, dice);
  drawn(unread);
  attempt(() => viewsOf({ views: [unread] }, testHome()));
  const view = inventor.settled(unread);
  const named = mentionedEntities(view).filter((id) => entityIds.includes(id) && dice.chance(0.5));
  return {
    view,
    states: Object.fromEntries(named.map((id) => [id, oddState(id, dice)])),
    rendering: dice.chance(0.3) ? oddValue(dice) : undefined,
    size: dice.pick(SIZES),
    cover: dice.chance(0.15),
    fontScale: dice.pick([1, 1, 1, 0.85, 1.3, 2]),
    language: dice.pick(['en-US', 'en-US', 'de-DE', 'ar-EG']),
  };
}

function oddState(entityId: string, dice: Dice): NonNullable<Trial['states']>[string] {
  const own = demo.state(entityId)?.attributes ?? {};
  const attributes = dice.some(6, () => {
    const name = dice.pick(dice.chance(0.7) ? Object.keys(own) : attributeNames);
    const value = own[name];
    if (typeof value === 'number' && dice.chance(0.6)) return [name, dice.pick(ODD_NUMBERS)];
    return [name, isRecord(value) ? mutated(value, dice) : oddValue(dice)];
  });
  const state = dice.chance(0.5) ? String(dice.pick(ODD_NUMBERS)) : oddText(dice).slice(0, 255);
  return { state: dice.chance(0.5) ? state : undefined, attributes: Object.fromEntries(attributes) };
}
