import { inventoryOf, isPrimary, type Item } from '@/entities/inventory';
import { groups } from '@/libraries/d3-array';
import type { Home } from '@/snapshot/home';
import { columnsView, emptyView, grid, heading, OWN_NAME } from '../configs';
import { isBackstage } from '../domains';
import type { Strategy } from '../strategy';

const isListed = (item: Item): boolean =>
  !!item.device && !isBackstage(item) && item.display?.platform !== 'hassio';

/** The main entities of the devices that are in no area. */
export function unplacedItems(home: Home): Item[] {
  return inventoryOf(home)
    .inArea(undefined)
    .filter((item) => isListed(item) && isPrimary(item));
}

export const otherDevicesView: Strategy = (_, env) => {
  const listed = inventoryOf(env.home).inArea(undefined).filter(isListed);
  const sections = groups(listed, ({ device }) => device).flatMap(([device, items]) => {
    const entities = items.filter(isPrimary).map(({ id }) => ({ entity: id, name: OWN_NAME }));
    const name = device?.name ?? env.locale.t('generated.heading.unnamedDevice');
    return entities.length > 0 ? [grid([heading(name), { type: 'entities', entities }])] : [];
  });
  return sections.length > 0 ? columnsView(sections) : emptyView(env, 'otherDevices', 'mdi:check-all');
};
