import type { RawConfig } from '@/cards/core/card';
import { LeftToServer } from '@/cards/core/left-to-server';
import { compares } from '@/cards/custom/shared/comparison';
import { merged } from '@/cards/custom/shared/merged';
import { regexTest } from '@/cards/custom/shared/pattern';
import { hasScript, UNKNOWN } from '@/cards/custom/shared/scripted';
import type { EntityState } from '@/home-assistant/entity';
import { omitBy } from '@/libraries/es-toolkit';
import { statesOf } from './templates';

/** Each option of a state that changes what is shown, with the flag that shows it and that flag's default. */
const CONTENT: [option: string, flag: string, byDefault: boolean][] = [
  ['name', 'show_name', true],
  ['icon', 'show_icon', true],
  ['label', 'show_label', false],
  ['state_display', 'show_state', false],
  ['entity_picture', 'show_entity_picture', false],
  ['custom_fields', '', true],
];

/** A state has no say in any other option, such as the tap. */
const STATE_OPTIONS = [...CONTENT.map(([option]) => option), 'styles', 'spinner'];

/** The options among these that the button shows. */
export function shownOptions(config: RawConfig): string[] {
  return CONTENT.filter(([, flag, byDefault]) => config[flag] ?? byDefault).map(([option]) => option);
}

/** The config with its first matching state laid over it. A script that only picks a style is passed over. */
export function inState(config: RawConfig, entity: EntityState | undefined): RawConfig {
  const states = statesOf(config);
  const fallback = states.filter(({ operator }) => operator === 'default').slice(-1);
  const tested = states.filter(({ operator }) => operator !== 'default');
  const isScripted = ({ operator, value }: RawConfig): boolean => operator === 'template' || hasScript(value);
  const at = tested.findIndex((state) => !isScripted(state) && entity && matches(state, entity.state));
  const rivals = (at < 0 ? tested : tested.slice(0, at)).filter(isScripted);
  const chosen = tested[at] ?? (entity || rivals.length > 0 ? fallback[0] : undefined) ?? {};
  const changesContent = (state: RawConfig): boolean => shownOptions(config).some((option) => state[option]);
  if (rivals.length > 0 && [...rivals, chosen].some(changesContent)) throw new LeftToServer();
  // Which style holds is the script's to say, so none does. Nor is it known whether a spinner blocks the tap.
  if (rivals.length > 0)
    return [...rivals, chosen].some(({ spinner }) => spinner) ? { ...config, spinner: UNKNOWN } : config;
  const changes = omitBy(chosen, (value, option) => !value || !STATE_OPTIONS.includes(option));
  return merged(config, chosen.color ? { ...changes, colorOfState: chosen.color } : changes);
}

/** As JavaScript compares a text: with a number or a flag as numbers, and with another text letter by letter. */
function matches({ operator, value }: RawConfig, state: string): boolean {
  if (operator === 'regex') return regexTest(String(value))(state);
  const sign = String(operator || '==');
  const text = String(value);
  const asNumbers = typeof value === 'number' || typeof value === 'boolean';
  const order = asNumbers ? Number(state) - Number(value) : Number(state > text) - Number(state < text);
  return sign !== '=' && compares(value == null ? NaN : order, sign, 0);
}
