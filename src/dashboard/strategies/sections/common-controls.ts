import { flagField, listField, numberField, rawField, recordField, textField } from '@/cards/core/fields';
import { namedItems, type Item } from '@/entities/inventory';
import { sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Home } from '@/snapshot/home';
import { commonControls } from '@/snapshot/resources/common-controls';
import { grid, heading, remark } from '../configs';
import { favoriteCard } from '../entity-cards';
import { defineStrategy, type Strategy } from '../strategy';

const schema = v.object({
  heading: recordField,
  title: textField,
  icon: textField,
  // The frontend's own spelling.
  title_visibilty: rawField,
  limit: numberField,
  include_entities: listField(v.string()),
  exclude_entities: listField(v.string()),
  hide_empty: flagField,
});

/** A camera's picture is as large as two tiles. */
const slotsOf = ({ domain }: Item): number => (domain === 'camera' ? 2 : 1);

/** Fills what the named entities leave of the limit with those that the user tends to control. */
export function withSuggestions(
  home: Home,
  named: Item[],
  limit: number = 8,
  excluded: string[] = [],
): Item[] {
  let free = limit - sumBy(named, slotsOf);
  if (free <= 0) return named;
  const taken = new Set([...excluded, ...named.map(({ id }) => id)]);
  const chosen = [...named];
  for (const item of namedItems(home, home.read(commonControls))) {
    if (item.hidden || taken.has(item.id) || slotsOf(item) > free) continue;
    chosen.push(item);
    free -= slotsOf(item);
  }
  return chosen;
}

export const commonControlsSection: Strategy = defineStrategy(schema, (options, env) => {
  const { title, icon, title_visibilty: visibility } = options;
  const head = options.heading ?? (!!title && heading(title, { icon, visibility }));
  const named = namedItems(env.home, options.include_entities);
  const items = withSuggestions(env.home, named, options.limit, options.exclude_entities);
  if (items.length > 0) return grid([head, ...items.map(favoriteCard)]);
  const excuse = remark(env, env.home.failure(commonControls) ? 'noPrediction' : 'noHabits');
  return grid([head, excuse], { disabled: options.hide_empty });
});
