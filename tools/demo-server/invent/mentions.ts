import { uniqBy } from '@/libraries/es-toolkit';
import { deviceKinds } from '@/demo/devices';
import { isEntityId } from '@/demo/model/names';
import { literally, shapeIn, type Shape } from './shapes';

/** What a config expects of an entity. */
export interface Expectations {
  attributes: Map<string, Shape>;
  /** Values that the state is compared with. */
  states: Set<string>;
  isNumeric?: boolean;
  range?: [min: number, max: number];
  /** Statistics that are asked of it, such as `mean` or `change`. */
  statistics: Set<string>;
}

export interface Mentions {
  entities: Map<string, Expectations>;
  /** Ids with a gap that is filled in later, such as `sensor.[[room]]_humidity`. */
  patterns: RegExp[];
  areaIds: Set<string>;
}

const DOMAINS = Object.keys(deviceKinds).join('|');
const ID = `((?:${DOMAINS})\\.[a-z0-9_]+)`;
const GAP = String.raw`\[\[\w+\]\]|\$\{[^}]*\}|\{\{[^}]*\}\}`;
const QUOTED = `['"]([^'"]+)['"]`;
const global = (source: string): RegExp => new RegExp(source, 'g');

const WHOLE_ID = global(String.raw`(?:^|[^\w./-]|states\.)${ID}(?![\w*(]|${GAP})`);
const GLOB = new RegExp(String.raw`^(?:${DOMAINS})\.[a-z0-9_]*\*[a-z0-9_*]*$`);
const GAPPED_ID = new RegExp(String.raw`^(?:[a-z0-9_.]|${GAP})+$`);
const JOINED_ID = global(String.raw`['"]((?:${DOMAINS})\.[a-z0-9_]*)['"]\s*[~+]`);
const ATTRIBUTE_USES = [
  global(String.raw`state_attr\(\s*(?:['"]${ID}['"]|(?:config\.)?entity)\s*,\s*${QUOTED}\s*\)?`),
  global(String.raw`(?:(?:states\.)?${ID}(?:['"]\])?|entity)\??\.attributes\??(?:\.|\[['"])(\w+)(?:['"]\])?`),
];
const STATE_USES = [
  global(String.raw`is_state\(\s*(?:['"]${ID}['"]|(?:config\.)?entity)\s*,\s*${QUOTED}`),
  global(String.raw`states\(\s*(?:['"]${ID}['"]|(?:config\.)?entity)\s*\)\s*[=!]=\s*${QUOTED}`),
];
const NUMERIC_USE = global(String.raw`${ID}['"]\s*\)\s*\|\s*(?:float|int|round)`);

const SERVICE_KEYS = ['service', 'perform_action', 'action'];
const NOT_ATTRIBUTES =
  /^(state|name|last[_-](changed|updated)|(area|device|floor)_name|remaining_time|install_status)$/;
const NUMERIC_TYPES = /gauge|statistic|mini-graph|apexcharts|bar-card|^sensor$/;
const GLOB_FILLERS = ['kitchen', 'bedroom', 'office'];

const textsIn = (value: unknown): string[] => [value].flat().filter((item) => typeof item === 'string');

function expectAttribute(expected: Expectations | undefined, name: string, shape?: Shape): void {
  expected?.attributes.set(name, expected.attributes.get(name) ?? shape);
}

/** Reads any JSON by the names of its keys alone, so it needs to know no card. */
export function findMentions(config: unknown): Mentions {
  const mentions: Mentions = { entities: new Map(), patterns: [], areaIds: new Set() };

  function expectationsOf(id: string | undefined): Expectations | undefined {
    if (!isEntityId(id)) return undefined;
    const known = mentions.entities.get(id) ?? {
      attributes: new Map(),
      states: new Set(),
      statistics: new Set(),
    };
    mentions.entities.set(id, known);
    return known;
  }

  function expectNumber(id: string | undefined): void {
    const expected = expectationsOf(id);
    if (expected) expected.isNumeric = true;
  }

  function readText(text: string, subject: string | undefined, isNumeric: boolean): void {
    for (const [, id] of text.matchAll(WHOLE_ID)) (isNumeric ? expectNumber : expectationsOf)(id);
    for (const [, id] of text.matchAll(NUMERIC_USE)) expectNumber(id);
    const usesOf = (uses: RegExp[]): RegExpExecArray[] => uses.flatMap((use) => [...text.matchAll(use)]);
    for (const [, id = subject, state = ''] of usesOf(STATE_USES)) expectationsOf(id)?.states.add(state);
    for (const [use, id = subject, name = ''] of uniqBy(usesOf(ATTRIBUTE_USES), ([whole]) => whole))
      expectAttribute(expectationsOf(id), name, shapeIn(text, String.raw`${literally(use)}(?!\w)`));
    if (GLOB.test(text)) GLOB_FILLERS.forEach((filler) => expectationsOf(fillGlob(text, filler)));
    for (const [, start = ''] of text.matchAll(JOINED_ID)) mentions.patterns.push(patternOf([start, '']));
    const fixedParts = text.length < 200 && GAPPED_ID.test(text) ? text.split(new RegExp(GAP)) : [];
    if (fixedParts.length > 1 && /\w/.test(fixedParts.join('')))
      mentions.patterns.push(patternOf(fixedParts));
  }

  function readOptions(options: Record<string, unknown>, expected: Expectations): void {
    const { attribute, state_content, state, state_not, min, max } = options;
    [...textsIn(attribute), ...textsIn(state_content)]
      .filter((name) => /^\w+$/.test(name) && !NOT_ATTRIBUTES.test(name))
      .forEach((name) => expectAttribute(expected, name));
    if (attribute !== undefined) return;
    [...textsIn(state), ...textsIn(state_not)].forEach((value) => expected.states.add(value));
    if ('above' in options || 'below' in options) expected.isNumeric = true;
    if (typeof max === 'number') expected.range = [typeof min === 'number' ? min : 0, max];
  }

  function visit(value: unknown, outerSubject: string | undefined, wasNumeric: boolean): void {
    if (typeof value === 'string') return readText(value, outerSubject, wasNumeric);
    if (Array.isArray(value)) return value.forEach((item) => visit(item, outerSubject, wasNumeric));
    if (typeof value !== 'object' || value === null) return;
    const options = value as Record<string, unknown>;
    const subject = [options.entity, options.entity_id].find(isEntityId) ?? outerSubject;
    const isNumeric = wasNumeric || NUMERIC_TYPES.test(textsIn(options.type).join());
    const expected = expectationsOf(subject);
    if (expected) readOptions(options, expected);
    for (const type of textsIn(options.stat_type ?? options.stat_types))
      for (const id of [subject, ...textsIn(options.entities)]) expectationsOf(id)?.statistics.add(type);
    for (const [key, item] of Object.entries(options)) {
      if (key === 'area' || key === 'area_id') textsIn(item).forEach((id) => mentions.areaIds.add(id));
      // A service looks like an entity id, and is one only where it names a script.
      const isService = SERVICE_KEYS.includes(key) && typeof item === 'string';
      if (isService && !/^script\.(?!turn_o|toggle$|reload$)/.test(item)) continue;
      readText(key, subject, false);
      visit(item, subject, isNumeric);
    }
  }

  visit(config, undefined, false);
  return mentions;
}

const patternOf = (fixedParts: string[]): RegExp =>
  new RegExp(`^${fixedParts.map((part) => part.replace(/\./g, '\\.')).join('.+')}$`);

const fillGlob = (glob: string, filler: string): string =>
  glob
    .replace('*', `_${filler}_`)
    .replace(/\*/g, '')
    .replace(/_+/g, '_')
    .replace(/(\.)_|_$/g, '$1');
