import type { CardKind } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import { linkControl } from '@/cards/kit/actions/link';
import { blockCard } from '@/cards/kit/layout/block-card';
import { flow } from '@/cards/kit/layout/flow';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { ITEM_GAP } from './arrangement';
import { groundColor, isLit, litColor, washed } from './colors';
import { optionText } from './details';
import { capsuleItem } from './items';
import { declared } from './upstream';

/** The frontend fixes these to the foot of the screen. Here they wrap, at the foot of every page. */
export const buttonsStack: CardKind = declared({ followed: '*' }, (config, context) => {
  const { home, theme } = context;
  const numbers: number[] = [];
  while (config[`${numbers.length + 1}_link`]) numbers.push(numbers.length + 1);
  const buttons = numbers.map((number) => {
    const option = (name: string): string | undefined =>
      v.parse(textField, config[`${number}_${name}`]) || undefined;
    const stateOf = (entityId?: string): ReturnType<typeof home.state> =>
      entityId ? home.state(entityId) : undefined;
    const [light, sensor] = [
      stateOf(option('entity')),
      config.auto_order ? stateOf(option('pir_sensor')) : undefined,
    ];
    const [link = '', icon] = [option('link'), optionText(context, option('icon'))];
    const label = optionText(context, option('name')) ?? (icon ? undefined : link);
    const fill = light && isLit(light) ? washed(theme, litColor(theme, light)) : groundColor(theme);
    return {
      number,
      isOccupied: sensor?.state === 'on',
      changedAt: sensor ? Date.parse(sensor.lastUpdated) : 0,
      item: capsuleItem(theme, { icon, label, fill, control: linkControl(context, link, label ?? link) }),
    };
  });
  if (buttons.length === 0) return null;
  const ordered = sortBy(buttons, [(each) => Number(!each.isOccupied), (each) => -each.changedAt, 'number']);
  const items = ordered.map(({ item }) => item);
  const card = blockCard(context, {
    bare: true,
    layOut: (width) => flow(items, width, { gap: ITEM_GAP, alignment: 'center' }),
  });
  return { ...card, role: 'bar' };
});
