import { domainOf, isEntityId, type EntityState } from '@/home-assistant/entity';
import { domainIcons } from '@/snapshot/resources/icons';
import { translations } from '@/snapshot/resources/translations';
import type { Environment } from './environment';

/**
 * An entity that is about to be shown. Its words and icons are declared along with it, which saves
 * a round trip and has them at hand for whichever state a tap leads to.
 */
export function readEntity({ home, locale }: Environment, entityId: string): EntityState | undefined {
  if (!isEntityId(entityId)) return undefined;
  home.display(entityId);
  home.read(translations(locale, 'entity_component', domainOf(entityId)));
  home.read(domainIcons(domainOf(entityId)));
  return home.state(entityId);
}
