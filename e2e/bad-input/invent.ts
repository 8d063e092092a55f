import { groupBy } from 'es-toolkit';
import type { RawConfig } from '@/cards/core/card';
import { featureTypes } from '@/cards/features/draw-feature';
import { badgeTypes, cardTypes, rowTypes } from '@/cards/registry';
import { houseEntities } from '@/demo/house';
import { domainOf } from '@/home-assistant/entity';
import type { Dice } from './dice';
import { ODD_NAMES, ODD_NUMBERS, oddValue } from './odd-values';
import { attributeNames, declaredKinds, demoRecords, optionsOf, wordsNear } from './vocabulary';

export const entityIds = houseEntities().map(({ id }) => id);
const idsByDomain = groupBy(entityIds, domainOf);

const DEEPEST = 4;
/** Without these most kinds draw nothing, and with the rare ones they are hidden. */
const USUAL = /^(entity|entities|cards?|series|content|image|area|chips|elements|filter|include|sections)$/;
const RARE = /^(visibility|disabled|hidden|template|strategy|eval_js|service)$/;
const PLAUSIBLE_TEXTS = ['Hall', 'mdi:lamp', 'red', '#ff8800', '50%', '24px', '16:9', '12h', '07:30', '20'];
const SCRIPTS = ['{{ 4000 + 2 }}', '{{ [1, {"a": 2}] }}', '{{ none }}', '{{ 1 + }}', '[[[ return 1 ]]]'];

/**
 * Makes configs whose options come into being as the product reads them. So they have the names that each
 * kind really uses, at any depth, and `JSON.stringify` gives what was read.
 */
export class Inventor {
  private readonly density: number;
  private readonly oddness: number;
  private isSettled = false;

  constructor(private readonly dice: Dice) {
    this.density = dice.pick([0.15, 0.3, 0.6]);
    this.oddness = dice.pick([0.05, 0.15, 0.4]);
  }

  config(given: RawConfig, depth: number = 0, subject: string = String(given.type)): RawConfig {
    const decided = new Set(Object.keys(given));
    const decide = (target: RawConfig, key: string | symbol): void => {
      if (typeof key !== 'string' || this.isSettled || decided.has(key) || key in target) return;
      decided.add(key);
      const share = USUAL.test(key) ? 0.9 : RARE.test(key) ? 0.05 : this.density;
      if (key !== 'toJSON' && this.dice.chance(share)) target[key] = this.option(key, depth, subject);
    };
    return new Proxy<RawConfig>(
      { ...given },
      {
        get: (target, key) => (decide(target, key), Reflect.get(target, key)),
        has: (target, key) => (decide(target, key), Reflect.has(target, key)),
        // A kind that copies its config reads the copy, so the options must be there by then.
        ownKeys(target) {
          if (depth < 2) optionsOf(subject).forEach((key) => decide(target, key));
          return Reflect.ownKeys(target);
        },
      },
    );
  }

  /** Plain JSON of what has been read. */
  settled<T>(config: T): T {
    this.isSettled = true;
    return JSON.parse(JSON.stringify(config)) as T;
  }

  private option(key: string, depth: number, subject: string): unknown {
    const { dice } = this;
    if (dice.chance(USUAL.test(key) ? this.oddness / 3 : this.oddness)) return oddValue(dice);
    if (depth >= DEEPEST) return this.scalar(key, subject);
    const typed = (types: string[]) => () => this.config({ type: dice.pick(types) }, depth + 1);
    const nested = (): RawConfig => this.config({}, depth + 1, `${subject} ${key}`);
    const entry = (): unknown => (dice.chance(0.4) ? this.entity(subject) : nested());
    if (key === 'grid_options' && dice.chance(0.6)) return { columns: dice.below(13), rows: dice.below(5) };
    if (key === 'card') return typed(cardTypes())();
    if (key === 'cards') return dice.some(3, typed(dice.chance(0.5) ? cardTypes() : ['tile', 'button']));
    if (key === 'features') return dice.some(3, typed(featureTypes()));
    if (key === 'badges') return dice.some(3, typed(badgeTypes()));
    if (key === 'entities') return dice.some(4, dice.chance(0.15) ? typed(rowTypes()) : entry);
    const kind = dice.pick([...declaredKinds(key), ...(dice.chance(0.1) ? ['raw'] : [])]) ?? 'raw';
    if (kind === 'flag') return dice.chance(0.6);
    if (kind === 'number') return dice.chance(0.4) ? dice.pick(ODD_NUMBERS) : dice.below(30);
    if (kind === 'list' || kind === 'array')
      return dice.some(4, dice.chance(0.6) ? nested : () => this.scalar(key, subject));
    if (kind === 'record' || kind === 'object' || (kind === 'raw' && dice.chance(0.35))) return nested();
    if (kind === 'raw' && /s$/.test(key) && dice.chance(0.5)) return dice.some(3, nested);
    return this.scalar(key, subject);
  }

  private scalar(key: string, subject: string): unknown {
    const { dice } = this;
    if (/entit|sensor|camera_image/.test(key)) return this.entity(`${key} ${subject}`);
    if (key === 'attribute') return dice.pick(attributeNames);
    const shown = demoRecords.flatMap((record) => (Object.hasOwn(record, key) ? [record[key]] : []));
    const words = wordsNear(key);
    const isPhrase = /^(name|title|heading|label|content|text|primary|secondary)$/.test(key);
    if (isPhrase && dice.chance(0.4)) return dice.pick([...ODD_NAMES, ...SCRIPTS]);
    if (shown.length > 0 && dice.chance(0.4)) return dice.pick(shown);
    if (words.length > 0 && dice.chance(0.65)) return dice.pick(words);
    return dice.pick([...PLAUSIBLE_TEXTS, ...SCRIPTS, dice.below(100), true, false]);
  }

  /** Mostly one of a domain that the kind or the option is named after. */
  entity(subject: string): string {
    const { dice } = this;
    const name = subject.replaceAll('-', '_').replace(/thermostat|temperature/, 'climate');
    const named = Object.keys(idsByDomain).filter((domain) => name.includes(domain.split('_')[0] ?? ''));
    const likely = named.length > 0 ? named : ['sensor', 'sensor', 'light', ...Object.keys(idsByDomain)];
    const isChart = /graph|chart|gauge|statistic|bar/.test(name);
    const domain = isChart && dice.chance(0.7) ? 'sensor' : dice.pick(likely);
    return dice.pick(dice.chance(0.85) ? (idsByDomain[domain] ?? entityIds) : entityIds);
  }
}
