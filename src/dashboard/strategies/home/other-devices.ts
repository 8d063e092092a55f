import { inArea, isPrimary, type Listed } from '@/entities/inventory';
import { deviceWith } from '@/entities/place';
import { groups } from '@/libraries/d3-array';
import type { Home } from '@/snapshot/home';
import { columnsView, emptyView, grid, heading, OWN_NAME } from '../configs';
import { isBackstage } from '../domains';
import type { Strategy } from '../strategy';

const isListed = (item: Listed): boolean =>
  !!item.deviceId && !isBackstage(item) && item.platform !== 'hassio';

/** Whether a device that is in no area has a main entity. */
export function hasUnplacedDevices(home: Home): boolean {
  return inArea(home, undefined).some((item) => isListed(item) && isPrimary(item));
}

export const otherDevicesView: Strategy = (_, env) => {
  const listed = inArea(env.home, undefined).filter(isListed);
  const sections = groups(listed, (item) => deviceWith(env.home, item)).flatMap(([device, items]) => {
    const entities = items.filter(isPrimary).map(({ id }) => ({ entity: id, name: OWN_NAME }));
    const name = device?.name ?? env.locale.t('generated.heading.unnamedDevice');
    return entities.length > 0 ? [grid([heading(name), { type: 'entities', entities }])] : [];
  });
  return sections.length > 0 ? columnsView(sections) : emptyView(env, 'otherDevices', 'mdi:check-all');
};
